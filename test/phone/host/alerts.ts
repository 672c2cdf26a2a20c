import type {AppProcess} from './process';
import {EMITTER, ignore} from './standIn';
import type {PhoneState, ShownNotification} from './state';

/** notifee, and on Android the app's own module for On duty. */
export function createAlertModules(state: PhoneState, app: AppProcess): object {
  const {notifications} = state;
  let serviceId: string | undefined;

  const cancel = async (ids: string[]) =>
    ids.forEach(id => notifications.delete(id));

  return {
    NotifeeApiModule: {
      ...EMITTER,
      ANDROID_API_LEVEL: 35,
      createChannel: async () => {},
      isChannelBlocked: async () => false,
      isBatteryOptimizationEnabled: async () => true,
      async displayNotification(notification: ShownNotification) {
        notifications.set(notification.id, notification);
        if (serviceId || !notification.android?.asForegroundService) return;
        serviceId = notification.id;
        app.startHeadlessTask('app.notifee.foreground-service-headless-task', {
          notification,
        });
      },
      async stopForegroundService() {
        if (serviceId) notifications.delete(serviceId);
        serviceId = undefined;
      },
      getDisplayedNotifications: async () => [...notifications.values()],
      cancelAllNotificationsWithIds: cancel,
      cancelDisplayedNotificationsWithIds: cancel,
      getInitialNotification: async () => null,
    },
    ...(state.platform === 'android' && {
      CrewlineDuty: {
        keepAwake: ignore,
        ring: (on: boolean) => void (state.ringing = on),
      },
    }),
  };
}
