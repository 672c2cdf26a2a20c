import notifee, {type Event} from '@notifee/react-native';

type Listener = (event: Event) => Promise<void>;
export type OnNotificationEvent = (listener: Listener) => void;

/** The id of an alarm's button. */
export const ANSWER_BUTTON = 'answer';

/** The library keeps only one handler for the background, so ours share it. */
export function listenToNotifications(): OnNotificationEvent {
  const listeners: Listener[] = [];

  async function tell(event: Event): Promise<void> {
    await Promise.allSettled(listeners.map(listener => listener(event)));
  }

  notifee.onBackgroundEvent(tell);
  notifee.onForegroundEvent(tell);
  return listener => void listeners.push(listener);
}
