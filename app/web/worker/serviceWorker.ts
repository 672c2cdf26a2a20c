import '../withoutEval';
import {clientsClaim} from 'workbox-core';
import {createHandlerBoundToURL, precacheAndRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {openOnNotificationTap} from './openOnNotificationTap';
import {sendOnSync} from './sendOnSync';

declare const self: ServiceWorkerGlobalScope;

// Only the app's own files are kept here. Records and photos belong to a member, so the app stores them.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

// A new release does not wait for open pages to close. They hold all that reports and responses need,
// and offer a reload if a part that they fetch on demand has gone.
void self.skipWaiting();
clientsClaim();

openOnNotificationTap();
sendOnSync();
