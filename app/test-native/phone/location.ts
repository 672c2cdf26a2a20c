import type {
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';
import {DeviceEventEmitter} from 'react-native';
import {phoneState} from './state';

type Found = (position: GeolocationResponse) => void;

export const receiver = phoneState(() => ({
  watching: false,
  singleRequests: [] as Found[],
}));

export const RNCGeolocation = {
  setConfiguration: jest.fn(),
  startObserving: () => void (receiver.watching = true),
  stopObserving: () => void (receiver.watching = false),
  getCurrentPosition(
    {timeout = 600_000}: GeolocationOptions,
    found: Found,
    failed: (error: object) => void,
  ) {
    setTimeout(() => failed({code: 3, message: 'Timed out'}), timeout);
    receiver.singleRequests.push(found);
  },
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

function position(accuracy: number, ageMs: number): GeolocationResponse {
  return {
    coords: {
      latitude: -36.85,
      longitude: 174.76,
      accuracy,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
    timestamp: Date.now() - ageMs,
  };
}

export function sendSatelliteFix(accuracyM: number, ageMs = 0): void {
  DeviceEventEmitter.emit('geolocationDidChange', position(accuracyM, ageMs));
}

export function sendRoughFix(accuracyM: number, ageMs = 0): void {
  receiver.singleRequests
    .splice(0)
    .forEach(found => found(position(accuracyM, ageMs)));
}

export function refuseSatellites(): void {
  DeviceEventEmitter.emit('geolocationError', {
    code: 2,
    message: 'No location provider available.',
  });
}
