import type {PushMessage} from '@crewline/domain';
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
    if (!shown.has(push.deliveryId)) await notifications.show(push);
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
