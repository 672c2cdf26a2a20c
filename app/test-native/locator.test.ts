import {Platform} from 'react-native';
import {createLocator} from '../src/device/native/locator';
import {
  receiver,
  refuseSatellites,
  RNCGeolocation,
  sendRoughFix,
  sendSatelliteFix,
} from './phone/location';

const WAIT_MS = 15_000;
const HOUR_MS = 3_600_000;
const {locate} = createLocator();

beforeEach(() => jest.useFakeTimers());

test('prefers the satellites, without Play Services, and then lets the receiver go', async () => {
  const locating = locate(WAIT_MS);
  sendRoughFix(900);
  sendSatelliteFix(8);

  expect(await locating).toEqual({
    lat: -36.85,
    lng: 174.76,
    accuracyM: 8,
    takenAtMs: Date.now(),
  });
  expect(receiver.watching).toBe(false);
  expect(RNCGeolocation.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      locationProvider: 'android',
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
});

test('two fields that ask at once both get the fix', async () => {
  const both = Promise.all([locate(WAIT_MS), locate(WAIT_MS)]);
  sendSatelliteFix(8);
  expect(await both).toMatchObject([{accuracyM: 8}, {accuracyM: 8}]);
  expect(receiver.watching).toBe(false);
});

test('gives up in time when only an old fix comes', async () => {
  const locating = locate(WAIT_MS);
  (Platform.OS === 'ios' ? sendSatelliteFix : sendRoughFix)(8, HOUR_MS);
  jest.advanceTimersByTime(WAIT_MS);

  await expect(locating).rejects.toThrow('No fresh location');
  expect(receiver.watching).toBe(false);
});

if (Platform.OS === 'ios') {
  test('waits past a remembered fix and "location unknown" for a new fix', async () => {
    const locating = locate(WAIT_MS);
    refuseSatellites();
    sendSatelliteFix(5, HOUR_MS);
    sendSatelliteFix(12);
    expect(await locating).toMatchObject({accuracyM: 12});
  });
} else {
  test.each([
    ['indoors', () => jest.advanceTimersByTime(WAIT_MS)],
    ['with only an approximate location allowed', refuseSatellites],
  ])('settles for a rough fix %s', async (_where, loseSatellites) => {
    const locating = locate(WAIT_MS);
    sendRoughFix(900);
    loseSatellites();
    expect(await locating).toMatchObject({accuracyM: 900});
  });

  test('a new fix counts as new on a phone whose clock is hours fast', async () => {
    const locating = locate(WAIT_MS);
    sendSatelliteFix(8, 3 * HOUR_MS);
    expect(await locating).toMatchObject({takenAtMs: Date.now()});
  });
}
