import notifee, {
  AndroidCategory,
  AndroidImportance,
  EventType,
} from '@notifee/react-native';
import {loadI18n, preferredLanguage} from '../../i18n';
import type {Device, DutyService} from '../ports';
import {ANSWER_BUTTON, type OnNotificationEvent} from './notificationEvents';
import {
  ANDROID_LOOK,
  dismissWhere,
  DUTY_PREFIX,
  notificationOf,
} from './notifications';
import type {Spec} from './specs/NativeDuty';

const {LOW, HIGH} = AndroidImportance;

/** The first two have one notification each, of the same id. */
const CHANNELS = {
  status: {id: `${DUTY_PREFIX}status`, importance: LOW, badge: false},
  ended: {id: `${DUTY_PREFIX}ended`, importance: HIGH, sound: 'default'},
  alarm: {id: `${DUTY_PREFIX}alarm`, importance: HIGH, sound: 'default'},
};

/** An Android foreground service, whose type is in the manifest. Call it as the bundle loads. */
export function createDutyService(
  phone: Spec,
  {permissions, languages}: Pick<Device, 'permissions' | 'languages'>,
  onEvent: OnNotificationEvent,
): DutyService {
  const finishers: (() => void)[] = [];
  const sounding = new Set<string>();
  let running = false;

  // Android runs JavaScript's timers for as long as this task lasts. It can begin after a stop.
  notifee.registerForegroundService(async () => {
    if (running) await new Promise<void>(finish => finishers.push(finish));
  });

  async function openChannel(name: keyof typeof CHANNELS): Promise<string> {
    const {t} = await loadI18n(preferredLanguage(languages()));
    return notifee.createChannel({
      ...CHANNELS[name],
      name: t(`duty.channel.${name}`, {ns: 'alerts'}),
    });
  }

  /** Without its notification, nobody could tell why the phone rings, or stop it. */
  async function canSound(): Promise<boolean> {
    return (
      (await permissions.check('notifications')) === 'granted' &&
      !(await notifee.isChannelBlocked(await openChannel('alarm')))
    );
  }

  return {
    async run(status) {
      running = true;
      const id = await openChannel('status');
      await notifee.displayNotification({
        ...status,
        id,
        android: {
          ...ANDROID_LOOK,
          channelId: id,
          importance: LOW,
          asForegroundService: true,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
        },
      });
      phone.keepAwake(true);
      await notifee.cancelDisplayedNotifications([CHANNELS.ended.id]);
    },
    async stop(notice) {
      running = false;
      sounding.clear();
      phone.ring(false);
      try {
        await dismissWhere(id => id.startsWith(DUTY_PREFIX));
        if (!notice) return;
        const id = await openChannel('ended');
        const android = {...ANDROID_LOOK, channelId: id};
        await notifee.displayNotification({...notice, id, android});
      } finally {
        // Last, since the phone may sleep at once. Stopping the service does not end its task.
        await notifee.stopForegroundService();
        finishers.splice(0).forEach(finish => finish());
        phone.keepAwake(false);
      }
    },
    async sound(push, button) {
      if (!(await canSound())) throw new Error('Alarms are off');
      await notifee.displayNotification({
        ...notificationOf(push),
        id: DUTY_PREFIX + push.deliveryId,
        android: {
          ...ANDROID_LOOK,
          channelId: CHANNELS.alarm.id,
          category: AndroidCategory.ALARM,
          importance: HIGH,
          ongoing: true,
          // It would be the time of the latest repeat.
          showTimestamp: false,
          actions: button
            ? [{title: button, pressAction: {id: ANSWER_BUTTON}}]
            : [],
        },
      });
      sounding.add(push.deliveryId);
      phone.ring(true);
    },
    async silence(deliveryId) {
      sounding.delete(deliveryId);
      phone.ring(sounding.size > 0);
      await notifee.cancelDisplayedNotifications([DUTY_PREFIX + deliveryId]);
    },
    dismiss: id => notifee.cancelDisplayedNotifications([id]),
    onAnswer: listener =>
      onEvent(async ({type, detail}) => {
        const submissionId = detail.notification?.data?.submissionId;
        if (typeof submissionId !== 'string') return;
        if (type === EventType.PRESS) await listener(submissionId, 'tap');
        if (type === EventType.ACTION_PRESS)
          await listener(submissionId, 'button');
      }),
    async findObstacle() {
      if (!(await canSound())) return 'notifications';
      return (await notifee.isBatteryOptimizationEnabled()) ? 'battery' : null;
    },
    openSettings: obstacle =>
      obstacle === 'battery'
        ? notifee.openBatteryOptimizationSettings()
        : notifee.openNotificationSettings(),
  };
}
