import {pushMessageSchema} from '@crewline/domain';
import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {Notifications, OpenedNotification} from '../ports';

const openedSchema = pushMessageSchema.pick({orgId: true, submissionId: true});

/** Listens from now on, and holds a tap until the app is ready to hear it. */
export function listenForTaps(): Notifications['onOpen'] {
  const listeners = new Set<(opened: OpenedNotification) => void>();
  // The tap that starts the app comes twice: as an event, and as the initial notification.
  const tappedIds = new Set<string>();
  let unheard: OpenedNotification | undefined;

  function report(): void {
    const opened = unheard;
    if (!opened || listeners.size === 0) return;
    unheard = undefined;
    listeners.forEach(listener => listener(opened));
  }

  function onTap({id, data}: Notification = {}): void {
    if (!id || tappedIds.has(id)) return;
    tappedIds.add(id);
    unheard = openedSchema.safeParse({submissionId: null, ...data}).data;
    report();
  }

  async function onEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) onTap(detail.notification);
  }

  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent(onEvent);

  return listener => {
    listeners.add(listener);
    queueMicrotask(report);
    // Not sooner: Android reads it from the activity, which a background start does not have.
    void notifee
      .getInitialNotification()
      .then(initial => onTap(initial?.notification));
    return () => void listeners.delete(listener);
  };
}
