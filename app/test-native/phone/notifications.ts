import type {AndroidChannel, Notification} from '@notifee/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {phoneState} from './state';
import {runHeadlessTask} from './system';

const EVENT = 'app.notifee.notification-event';
const EVENT_TYPES = {dismiss: 0, tap: 1};

export const shade = phoneState(() => ({
  shown: new Map<string | undefined, Notification>(),
  channels: new Map<string, AndroidChannel>(),
  blockedChannels: new Set<string>(),
  /** The notification whose tap started the app. */
  initial: null as Notification | null,
}));

export const NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  createChannel: async (channel: AndroidChannel) =>
    void shade.channels.set(channel.id, channel),
  isChannelBlocked: async (id: string) => shade.blockedChannels.has(id),
  displayNotification: async (notification: Notification) =>
    void shade.shown.set(notification.id, notification),
  cancelDisplayedNotifications: async () => shade.shown.clear(),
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
