import {setImmediate as settle} from 'node:timers/promises';
import type {PushMessage} from '@crewline/domain';
import {expect, test} from 'vitest';
import {createEmitter} from '../../src/api/store';
import {showPushes} from '../../src/lib/showPushes';

const PUSH: PushMessage = {
  type: 'push',
  deliveryId: 'delivery',
  orgId: 'org',
  submissionId: 'report',
  priority: 'high',
  title: 'High priority: Hazard',
  body: 'New report from Crew 4.',
};

function openDevice() {
  const pushes = createEmitter<PushMessage>();
  const device = {
    signedIn: true,
    tray: [] as string[],
    confirmed: [] as string[],
  };
  const stop = showPushes({
    gateway: {onMessage: pushes.on},
    notifications: {
      async show({title}) {
        await Promise.resolve();
        device.tray.push(title);
      },
      dismissAll: async () => void (device.tray = []),
    },
    confirm: id => device.confirmed.push(id),
    stillSignedIn: () => device.signedIn,
  });
  return {device, receive: pushes.emit, stop};
}

test('a push that is offered again is confirmed again, and does not sound twice', async () => {
  const {device, receive} = openDevice();
  receive(PUSH);
  await settle();
  receive(PUSH);
  await settle();
  expect(device).toMatchObject({
    tray: [PUSH.title],
    confirmed: ['delivery', 'delivery'],
  });
});

test('a push that appears just after sign-out is taken down and not confirmed', async () => {
  const {device, receive, stop} = openDevice();
  receive(PUSH);
  device.signedIn = false;
  stop();
  await settle();
  expect(device).toMatchObject({tray: [], confirmed: []});
});

test('a change of organisation leaves notifications up', async () => {
  const {device, receive, stop} = openDevice();
  receive(PUSH);
  await settle();
  stop();
  expect(device.tray).toEqual([PUSH.title]);
});
