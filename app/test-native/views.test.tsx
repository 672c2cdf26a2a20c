import {fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {Marker} from 'react-native-maps';
import {createNativeDevice} from '../src/device/native';
import {registerApp} from '../src/device/native/registerApp';
import type {Device, DeviceViews} from '../src/device/ports';
import {launch} from './support/launch';
import {renderThemed} from './support/renderThemed';

async function viewsOfBuild(hasMapsKey: boolean): Promise<DeviceViews> {
  const App = jest.fn((_props: {device: Device}) => null);
  registerApp(App, {device: createNativeDevice()});
  await launch({hasMapsKey});
  return App.mock.calls[0]![0].device.views;
}

test('with no maps key, only iOS has a map', async () => {
  const {MapPin} = await viewsOfBuild(false);
  expect(Boolean(MapPin)).toBe(Platform.OS === 'ios');
});

test('with a key, the map pins the position', async () => {
  const MapPin = (await viewsOfBuild(true)).MapPin!;
  renderThemed(<MapPin position={{lat: -36.85, lng: 174.76, accuracyM: 8}} />);
  fireEvent(screen.UNSAFE_getAllByProps({liteMode: true}).at(-1)!, 'mapReady');

  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({
    latitude: -36.85,
    longitude: 174.76,
  });
});

if (Platform.OS === 'ios')
  test("the system's wheel reports the time that it is turned to", async () => {
    const DateWheel = (await viewsOfBuild(false)).DateWheel!;
    const onChange = jest.fn();
    renderThemed(
      <DateWheel
        mode="dateTime"
        value={new Date(0)}
        language="en"
        scheme="light"
        textColor="black"
        onChange={onChange}
      />,
    );

    const wheel = screen.UNSAFE_getByProps({
      mode: 'datetime',
      displayIOS: 'spinner',
    });
    fireEvent(wheel, 'change', {nativeEvent: {timestamp: 60_000}});
    expect(onChange).toHaveBeenCalledWith(new Date(60_000));
  });
else
  test("Android is left to the app's own wheel", async () => {
    expect((await viewsOfBuild(false)).DateWheel).toBeUndefined();
  });
