import {isKnown, PRIORITIES, type PushMessage} from '@crewline/domain';
import {ignore} from '../api/store';
import type {Notifications, PushGateway, Unsubscribe} from '../device/ports';

interface PushParts {
  gateway: Pick<PushGateway, 'onMessage'>;
  notifications: Omit<Notifications, 'onOpen'>;
  confirm(deliveryId: string): void;
  stillSignedIn(): boolean;
}

/** Confirms only what the device showed. The server offers the rest again on the next connection. */
export function showPushes({
  gateway,
  notifications,
  confirm,
  stillSignedIn,
}: PushParts): Unsubscribe {
  const shown = new Set<string>();

  /** The next person to pick up the device must not find them. */
  function clearIfSignedOut(): void {
    if (!stillSignedIn()) notifications.dismissAll().catch(ignore);
  }

  async function receive(push: PushMessage): Promise<void> {
    if (!stillSignedIn()) return;
    // A device has no channel for a priority that is newer than this app.
    const priority = isKnown(PRIORITIES, push.priority)
      ? push.priority
      : 'high';
    if (!shown.has(push.deliveryId))
      await notifications.show({...push, priority});
    shown.add(push.deliveryId);
    if (stillSignedIn()) confirm(push.deliveryId);
    clearIfSignedOut();
  }

  const stop = gateway.onMessage(push => void receive(push).catch(ignore));
  return () => {
    stop();
    clearIfSignedOut();
  };
}
