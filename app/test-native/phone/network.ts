import {DeviceEventEmitter, Platform} from 'react-native';
import {phoneState} from './state';

export const link = phoneState(() => ({
  isConnected: true,
  reachesInternet: true,
}));

function currentState(): object {
  return {
    type: link.isConnected ? 'wifi' : 'none',
    isConnected: link.isConnected,
    ...(Platform.OS === 'android' && {
      isInternetReachable: link.isConnected && link.reachesInternet,
    }),
  };
}

export const RNCNetInfo = {
  getCurrentState: async () => currentState(),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export function changeLink(change: Partial<typeof link>): void {
  Object.assign(link, change);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', currentState());
}
