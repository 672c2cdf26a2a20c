import {DeviceEventEmitter, Platform} from 'react-native';
import {WebSocket as NodeSocket} from 'ws';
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

// Requests and sockets are real, and fail while there is no link.
const nodeFetch = fetch;
const sockets = new Set<NodeSocket>();

Object.assign(globalThis, {
  async fetch(...request: Parameters<typeof fetch>) {
    if (!link.isConnected) throw new TypeError('Network request failed');
    return nodeFetch(...request);
  },
  WebSocket: function WebSocket(url: string) {
    const socket = new NodeSocket(url).on('error', () => {});
    sockets.add(socket);
    if (!link.isConnected) socket.terminate();
    return socket;
  },
});

export function changeLink(change: Partial<typeof link>): void {
  Object.assign(link, change);
  if (!link.isConnected) sockets.forEach(socket => socket.terminate());
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', currentState());
}
