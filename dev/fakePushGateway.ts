import type {Priority, PushMessage} from '@crewline/domain';
import {NIL, v4 as uuid} from 'uuid';
import type {Device} from '../app/src/device/ports';

/**
 * Puts a fake PushGateway beside the device's real one, so real pushes still arrive.
 * It registers a fake token, and `testPush('critical')` in the debugger's console emits a test message.
 */
export function withFakePushGateway(device: Device): Device {
  const listeners = new Set<(push: PushMessage) => void>();

  function testPush(priority: Priority = 'high'): void {
    const push: PushMessage = {
      type: 'push',
      deliveryId: uuid(),
      orgId: NIL,
      submissionId: null,
      priority,
      title: `Test push (${priority})`,
      body: 'This came from the fake push gateway.',
    };
    listeners.forEach(listener => listener(push));
  }
  Object.assign(globalThis, {testPush});

  return {
    ...device,
    createPushGateway(source) {
      const real = device.createPushGateway(source);
      return {
        async register() {
          const token = await real.register();
          return token && `fake-${token}`;
        },
        onMessage(listener) {
          listeners.add(listener);
          const stopReal = real.onMessage(listener);
          return () => {
            listeners.delete(listener);
            stopReal();
          };
        },
      };
    },
  };
}
