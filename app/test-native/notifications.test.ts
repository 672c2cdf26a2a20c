import {randomUUID} from 'node:crypto';
import {PRIORITIES, type PushMessage} from '@crewline/domain';
import {AndroidImportance} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createDutyService} from '../src/device/native/dutyService';
import {listenToNotifications} from '../src/device/native/notificationEvents';
import {createNotifications} from '../src/device/native/notifications';
import {createPermissions} from '../src/device/native/permissions';
import {openStore} from '../src/device/native/stores';
import type {DutyService, Notifications} from '../src/device/ports';
import {
  CrewlineDuty,
  NotifeeApiModule,
  shade,
  touchNotification,
} from './phone/notifications';
import {changeAllInSettings} from './phone/permissions';
import {settle} from './support/settle';

const deliveryId = randomUUID();
const record = {orgId: randomUUID(), submissionId: randomUUID()};
const push: PushMessage = {
  type: 'push',
  deliveryId,
  ...record,
  priority: 'critical',
  title: 'Critical: Injury report',
  body: 'Crew 4',
};
const opened = jest.fn();
let notifications: Notifications;
let duty: DutyService;

beforeEach(async () => {
  const permissions = createPermissions(openStore('storage'));
  await permissions.request('notifications');
  const device = {permissions, languages: () => ['es-MX']};
  const onEvent = listenToNotifications();
  notifications = createNotifications(device, onEvent);
  duty = createDutyService(CrewlineDuty, device, onEvent);
});

test('one delivery is one notification, until all are dismissed', async () => {
  await notifications.show(push);
  await notifications.show(push);
  expect([...shade.shown.values()]).toMatchObject([
    {title: push.title, body: push.body},
  ]);

  await notifications.dismissAll();
  expect(shade.shown.size).toBe(0);
});

test('a notification that the system would drop is a failure', async () => {
  changeAllInSettings(false);
  await expect(notifications.show(push)).rejects.toThrow('are off');
});

test("a form's name stays text", async () => {
  await notifications.show({...push, title: 'Load <b>5 t & up'});
  expect(shade.shown.get(deliveryId)?.title).toBe(
    Platform.select({
      android: 'Load &lt;b>5 t &amp; up',
      ios: 'Load <b>5 t & up',
    }),
  );
});

test.each(['foreground', 'background'] as const)(
  'a tap opens the record from the %s, and a swipe does not',
  async appIsIn => {
    notifications.onOpen(opened);
    await notifications.show({...push, deliveryId: appIsIn});
    await touchNotification('dismiss', appIsIn, appIsIn);
    expect(opened).not.toHaveBeenCalled();

    await touchNotification('tap', appIsIn, appIsIn);
    expect(opened.mock.calls).toEqual([[record]]);
  },
);

test.each([
  {asEvent: true, asInitial: false},
  {asEvent: false, asInitial: true},
  {asEvent: true, asInitial: true},
])(
  'the tap that started the app is reported once: %j',
  async ({asEvent, asInitial}) => {
    await notifications.show(push);
    if (asInitial) shade.initial = shade.shown.get(deliveryId)!;
    if (asEvent) await touchNotification('tap', deliveryId, 'background');

    for (let mount = 0; mount < 2; mount++) {
      const stop = notifications.onOpen(opened);
      await settle();
      stop();
    }
    expect(opened.mock.calls).toEqual([[record]]);
  },
);

test('a notification that is shown again opens its record again', async () => {
  notifications.onOpen(opened);
  for (let time = 0; time < 2; time++) {
    await notifications.show(push);
    await touchNotification('tap', deliveryId, 'background');
  }
  expect(opened.mock.calls).toEqual([[record], [record]]);
});

test('a test message opens no record', async () => {
  notifications.onOpen(opened);
  await notifications.show({...push, submissionId: null});
  await touchNotification('tap', deliveryId, 'background');
  expect(opened.mock.calls).toEqual([[{...record, submissionId: null}]]);
});

async function showEachPriority(): Promise<void> {
  for (const priority of PRIORITIES)
    await notifications.show({...push, deliveryId: priority, priority});
}

if (Platform.OS === 'android') {
  test("each priority has its channel, named in the system's language", async () => {
    await showEachPriority();
    const {LOW, DEFAULT, HIGH} = AndroidImportance;
    const channels = [...shade.shown.values()].map(({android}) =>
      shade.channels.get(android!.channelId!)!,
    );
    expect(channels.map(({id}) => id)).toEqual(PRIORITIES);
    expect(channels.map(({importance}) => importance)).toEqual([
      LOW,
      DEFAULT,
      HIGH,
      HIGH,
    ]);
    expect(channels[0]?.name).toBe('Baja');
  });

  test('a blocked channel is a failure', async () => {
    shade.blockedChannels.add('critical');
    await expect(notifications.show(push)).rejects.toThrow(
      'critical priority are off',
    );
  });

  test('the service keeps its task and the processor until it stops, and then leaves only its notice', async () => {
    await duty.run({title: 'On duty', body: 'Connected'});
    const finished = jest.fn();
    void shade.serviceTask!.then(finished);
    await duty.sound(push);
    await notifications.dismissAll();
    expect(shade.shown.size).toBe(2);
    expect(finished).not.toHaveBeenCalled();
    expect(CrewlineDuty.keepAwake.mock.calls).toEqual([[true]]);

    await duty.stop({title: 'Not on duty', body: 'No alarms'});
    await settle();
    expect([...shade.shown.values()]).toMatchObject([{title: 'Not on duty'}]);
    expect(finished).toHaveBeenCalled();
    expect(NotifeeApiModule.stopForegroundService).toHaveBeenCalled();
    expect(CrewlineDuty.keepAwake).toHaveBeenLastCalledWith(false);
    expect(CrewlineDuty.ring).toHaveBeenLastCalledWith(false);
  });

  test('the phone rings until the last alarm is silenced, and a button opens no record', async () => {
    const answered = jest.fn();
    duty.onAnswer(answered);
    await duty.sound(push, 'Acknowledge');
    await duty.sound({...push, deliveryId: 'second'});
    await touchNotification('button', `duty/${deliveryId}`, 'background');
    notifications.onOpen(opened);
    await settle();
    expect(answered.mock.calls).toEqual([[record.submissionId, 'button']]);
    expect(opened).not.toHaveBeenCalled();

    await duty.silence(deliveryId);
    expect(CrewlineDuty.ring).toHaveBeenLastCalledWith(true);
    await duty.silence('second');
    expect(CrewlineDuty.ring).toHaveBeenLastCalledWith(false);
    expect(shade.shown.size).toBe(0);
  });

  test('an alarm that could not be seen does not ring, and is the first obstacle', async () => {
    expect(await duty.findObstacle()).toBe('battery');
    shade.blockedChannels.add('duty/alarm');
    expect(await duty.findObstacle()).toBe('notifications');
    await expect(duty.sound(push)).rejects.toThrow('are off');
    expect(CrewlineDuty.ring).not.toHaveBeenCalled();
  });
} else {
  test('serious alerts break through Focus, and low ones are silent', async () => {
    await showEachPriority();
    expect(
      [...shade.shown.values()].map(({ios}) => [
        ios?.interruptionLevel,
        ios?.sound,
      ]),
    ).toEqual([
      ['active', undefined],
      ['active', 'default'],
      ['timeSensitive', 'default'],
      ['timeSensitive', 'default'],
    ]);
  });
}
