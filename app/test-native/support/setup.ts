import {NativeModules, Platform} from 'react-native';
import {nativeModules, resetPhone} from '../phone';

// The libraries' own JavaScript runs on top of these.
Object.assign(NativeModules, nativeModules);
jest
  .spyOn(Platform, 'Version', 'get')
  .mockReturnValue(Platform.OS === 'ios' ? '18.0' : 35);

// These three are native views, so their stand-ins replace the whole library.
jest.mock(
  'react-native-vision-camera',
  () => jest.requireActual('../phone/camera').visionCamera,
);
jest.mock('react-native-webview', () =>
  jest.requireActual('../phone/signaturePage'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React Native's own, which has no `timeout`, `any`, `reason` or `throwIfAborted`.
const {AbortController, AbortSignal} = jest.requireActual('abort-controller');
Object.assign(globalThis, {AbortController, AbortSignal});

beforeEach(() => {
  jest.useRealTimers();
  resetPhone();
});
