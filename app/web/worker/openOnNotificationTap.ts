/// <reference lib="webworker" />
import {queryOfTap} from '../../src/device/browser/notificationTaps';
import type {OpenedNotification} from '../../src/device/ports';

declare const self: ServiceWorkerGlobalScope;

async function open(tap: OpenedNotification): Promise<void> {
  const {scope} = self.registration;
  const windows = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  const app = windows.find(({url}) => url.startsWith(scope));
  if (app) {
    app.postMessage(queryOfTap(tap));
    await app.focus();
  } else {
    await self.clients.openWindow(scope + queryOfTap(tap));
  }
}

export function openOnNotificationTap(): void {
  self.addEventListener('notificationclick', event => {
    event.notification.close();
    event.waitUntil(open(event.notification.data as OpenedNotification));
  });
}
