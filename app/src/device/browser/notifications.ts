import {isSerious} from '@crewline/domain';
import type {Notifications, OpenedNotification} from '../ports';
import {tapOfQuery} from './notificationTaps';

/** Through the service worker, since phones' browsers show them no other way and a tap can come after the page has gone. */
export function createNotifications(): Notifications {
  // Some private windows have no service workers.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const listeners = new Set<(opened: OpenedNotification) => void>();

  let unheard = tapOfQuery(location.search);
  if (unheard) history.replaceState(null, '', location.pathname);

  function report(): void {
    const opened = unheard;
    if (!opened || listeners.size === 0) return;
    unheard = null;
    listeners.forEach(listener => listener(opened));
  }

  workers?.addEventListener('message', event => {
    unheard = tapOfQuery(String(event.data));
    report();
  });

  return {
    async show({
      deliveryId,
      orgId,
      submissionId,
      taskId,
      priority,
      title,
      body,
    }) {
      if (!workers || !(await workers.getRegistration()))
        throw new Error('This browser cannot show notifications');
      const registration = await workers.ready;
      await registration.showNotification(title, {
        body,
        tag: deliveryId,
        icon: new URL('icon-192.png', registration.scope).href,
        requireInteraction: isSerious(priority),
        data: {orgId, submissionId, taskId} satisfies OpenedNotification,
      });
    },
    onOpen(listener) {
      listeners.add(listener);
      queueMicrotask(report);
      return () => void listeners.delete(listener);
    },
    async dismissAll() {
      const registration = await workers?.getRegistration();
      if (!registration || !('Notification' in window)) return;
      for (const shown of await registration.getNotifications()) shown.close();
    },
  };
}
