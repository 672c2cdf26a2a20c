import {act, fireEvent, screen} from '@testing-library/react-native';
import {createCamera} from '../src/device/native/camera/createCamera';
import {createPermissions} from '../src/device/native/permissions';
import {openStore} from '../src/device/native/stores';
import {cameraLayout} from '../src/screens/camera/cameraLayout';
import {camera} from './phone/camera';
import {contentsAt, disk} from './phone/disk';
import {changeAllInSettings, consent, RNPermissions} from './phone/permissions';
import {moveApp} from './phone/system';
import {renderThemed} from './support/renderThemed';

const {capture, CameraHost} = createCamera(
  createPermissions(openStore('storage')),
);
/** Hears the photo's contents, or null. */
const captured = jest.fn();

async function openCamera(): Promise<void> {
  renderThemed(<CameraHost layout={cameraLayout} />);
  await act(
    async () =>
      void capture().then(image => captured(image && contentsAt(image.uri))),
  );
}

async function press(name: string, role = 'button'): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, {name})));
}

test('takes a photo and closes', async () => {
  await openCamera();
  await press('Flash', 'switch');
  await press('Take photo');

  expect(captured).toHaveBeenCalledWith('photo, flash on');
  expect(camera.running).toBe(false);
});

test('closing gives no photo', async () => {
  await openCamera();
  await press('Close the camera');
  expect(captured).toHaveBeenCalledWith(null);
});

test('nobody is left waiting when the host goes', async () => {
  await openCamera();
  await act(async () => screen.unmount());
  expect(captured).toHaveBeenCalledWith(null);
  await expect(capture()).rejects.toThrow('not mounted');
});

test('a failed capture says so, and can be tried again', async () => {
  await openCamera();
  disk.full = true;
  await press('Take photo');
  expect(screen.getByText(/did not work/)).toBeOnTheScreen();

  disk.full = false;
  await press('Take photo');
  expect(captured).toHaveBeenCalledWith('photo, flash off');
});

test('the camera is let go in the background', async () => {
  await openCamera();
  await act(async () => moveApp('background'));
  expect(camera.running).toBe(false);
  await act(async () => moveApp('active'));
  expect(camera.running).toBe(true);
});

test('a refusal leads to the settings, and the camera starts on return', async () => {
  consent.allows = () => false;
  await openCamera();
  await press('Open Settings');
  expect(RNPermissions.openSettings).toHaveBeenCalled();
  expect(camera.running).toBe(false);

  changeAllInSettings(true);
  await act(async () => moveApp('active'));
  expect(camera.running).toBe(true);
});

test('a tablet with no camera is pointed to the gallery, once that is known', async () => {
  let finishLoading = (): void => {};
  camera.loaded = new Promise(resolve => (finishLoading = resolve));
  camera.lenses = [];
  await openCamera();
  expect(screen.getByLabelText('Starting the camera')).toBeOnTheScreen();
  expect(screen.queryByText('No camera found')).toBeNull();

  await act(async () => finishLoading());
  expect(screen.getByText('No camera found')).toBeOnTheScreen();
});
