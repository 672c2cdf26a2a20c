/** A page holds it, shared, while it is on screen with something to send. The worker leaves the sending to it. */
export const SENDING_ON_SCREEN = 'sending on screen';

interface SyncRegistration extends ServiceWorkerRegistration {
  sync: {register(tag: string): Promise<void>};
}

/**
 * Chromium gives a tag three tries, and registering it again gives none back. So each request has a
 * tag of its own. Rejects without Background Sync, when that is blocked, and when no page is open.
 */
export async function requestSync(
  registration: ServiceWorkerRegistration,
): Promise<void> {
  await (registration as SyncRegistration).sync.register(
    `outbox ${Date.now()}`,
  );
}
