import {isSerious, type Priority, type PushMessage} from '@crewline/domain';
import notifee, {
  AndroidImportance,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {loadI18n, preferredLanguage} from '../../i18n';
import palettes from '../../themes/palettes.json';
import type {Device, Notifications} from '../ports';
import type {OnNotificationEvent} from './notificationEvents';
import {listenForTaps} from './notificationTaps';

/** Begins the id of each notification that On duty looks after. */
export const DUTY_PREFIX = 'duty/';

export const ANDROID_LOOK: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: palettes.light.action,
  showTimestamp: true,
  // Without this, a tap does not open the app.
  pressAction: {id: 'default'},
};

/** One Android channel a priority. Once a phone has a channel, only its owner can raise the importance. */
const IMPORTANCE: Record<Priority, AndroidImportance> = {
  low: AndroidImportance.LOW,
  medium: AndroidImportance.DEFAULT,
  high: AndroidImportance.HIGH,
  critical: AndroidImportance.HIGH,
};

/** On Android, notifee reads a title or body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

export function notificationOf({
  deliveryId,
  orgId,
  submissionId,
  taskId,
  priority,
  title,
  body,
}: PushMessage): Notification {
  return {
    id: deliveryId,
    title: asPlainText(title),
    body: asPlainText(body),
    // The library takes no null.
    data: {
      orgId,
      ...(submissionId && {submissionId}),
      ...(taskId !== undefined && {taskId: taskId ?? ''}),
    },
    android: {
      ...ANDROID_LOOK,
      channelId: priority,
      importance: IMPORTANCE[priority],
      onlyAlertOnce: true,
    },
    ios: {
      ...(priority !== 'low' && {sound: 'default'}),
      interruptionLevel: isSerious(priority) ? 'timeSensitive' : 'active',
    },
  };
}

export async function dismissWhere(
  test: (id: string) => boolean,
): Promise<void> {
  const shown = await notifee.getDisplayedNotifications();
  await notifee.cancelDisplayedNotifications(
    shown.flatMap(({id}) => id ?? []).filter(test),
  );
}

export function createNotifications(
  {permissions, languages}: Pick<Device, 'permissions' | 'languages'>,
  onEvent: OnNotificationEvent,
): Notifications {
  async function openChannel(priority: Priority): Promise<void> {
    // The name shows in the system's settings, so it takes the system's language.
    const {t} = await loadI18n(preferredLanguage(languages()));
    await notifee.createChannel({
      id: priority,
      name: t(`priority.${priority}`),
      importance: IMPORTANCE[priority],
      sound: 'default',
    });
    if (await notifee.isChannelBlocked(priority))
      throw new Error(`Notifications of ${priority} priority are off`);
  }

  return {
    // Both systems drop a forbidden notification silently, and the server would count it as sent.
    async show(push) {
      if ((await permissions.check('notifications')) !== 'granted')
        throw new Error('Notifications are off');
      if (Platform.OS === 'android') await openChannel(push.priority);
      await notifee.displayNotification(notificationOf(push));
    },
    onOpen: listenForTaps(onEvent),
    dismissAll: () => dismissWhere(id => !id.startsWith(DUTY_PREFIX)),
  };
}
