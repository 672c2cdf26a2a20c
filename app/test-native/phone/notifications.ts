import type {AndroidChannel, Notification} from '@notifee/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {phoneState} from './state';
import {runHeadlessTask} from './system';

const EVENT = 'app.notifee.notification-event';
const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const EVENT_TYPES = {dismiss: 0, tap: 1, button: 2};

export const shade = phoneState(() => ({
  shown: new Map<string | undefined, Notification>(),
  channels: new Map<string, AndroidChannel>(),
  blockedChannels: new Set<string>(),
  /** The notification whose tap started the app. */
  initial: null as Notification | null,
  /** Ends with the foreground service's task. */
  serviceTask: null as Promise<void> | null,
}));

export const CrewlineDuty = {keepAwake: jest.fn(), ring: jest.fn()};

async function cancel(ids: string[]): Promise<void> {
  ids.forEach(id => shade.shown.delete(id));
}

export const NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  createChannel: async (channel: AndroidChannel) =>
    void shade.channels.set(channel.id, channel),
  isChannelBlocked: async (id: string) => shade.blockedChannels.has(id),
  async displayNotification(notification: Notification) {
    shade.shown.set(notification.id, notification);
    if (notification.android?.asForegroundService)
      shade.serviceTask ??= runHeadlessTask(SERVICE_TASK, {notification});
  },
  getDisplayedNotifications: async () =>
    [...shade.shown.keys()].map(id => ({id})),
  /** Android's. */
  cancelAllNotificationsWithIds: cancel,
  /** iOS's. */
  cancelDisplayedNotificationsWithIds: cancel,
  stopForegroundService: jest.fn(),
  isBatteryOptimizationEnabled: async () => true,
  getInitialNotification: async () =>
    shade.initial && {notification: shade.initial},
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export async function touchNotification(
  action: keyof typeof EVENT_TYPES,
  id: string,
  appIsIn: 'foreground' | 'background',
): Promise<void> {
  const event = {
    type: EVENT_TYPES[action],
    detail: {notification: shade.shown.get(id)},
  };
  if (appIsIn === 'foreground') DeviceEventEmitter.emit(EVENT, event);
  else if (Platform.OS === 'ios')
    DeviceEventEmitter.emit(`${EVENT}-background`, event);
  else await runHeadlessTask(EVENT, event);
}
