import {pushMessageSchema} from '@crewline/domain';
import notifee, {EventType, type Notification} from '@notifee/react-native';
import type {Notifications, OpenedNotification} from '../ports';
import {ANSWER_BUTTON, type OnNotificationEvent} from './notificationEvents';

const openedSchema = pushMessageSchema.pick({
  orgId: true,
  submissionId: true,
  taskId: true,
});

/** Listens from now on, and holds a tap until the app is ready to hear it. */
export function listenForTaps(
  onEvent: OnNotificationEvent,
): Notifications['onOpen'] {
  const listeners = new Set<(opened: OpenedNotification) => void>();
  // The tap that starts the app comes twice: as an event, and as the initial notification.
  const tappedIds = new Set<string | undefined>();
  let unheard: OpenedNotification | undefined;

  function report(): void {
    const opened = unheard;
    if (!opened || listeners.size === 0) return;
    unheard = undefined;
    listeners.forEach(listener => listener(opened));
  }

  function onTap({id, data}: Notification = {}): void {
    tappedIds.add(id);
    unheard = openedSchema.safeParse({
      submissionId: null,
      ...data,
      ...(data?.taskId === '' && {taskId: null}),
    }).data;
    report();
  }

  onEvent(async ({type, detail}) => {
    if (type === EventType.PRESS) onTap(detail.notification);
  });

  return listener => {
    listeners.add(listener);
    queueMicrotask(report);
    // Not sooner: Android reads it from the activity, which a background start does not have.
    void notifee.getInitialNotification().then(initial => {
      if (!initial || tappedIds.has(initial.notification.id)) return;
      // The library also keeps a press of a button, which opened nothing.
      if (initial.pressAction?.id !== ANSWER_BUTTON)
        onTap(initial.notification);
    });
    return () => void listeners.delete(listener);
  };
}
