import {clientsClaim} from 'workbox-core';
import {createHandlerBoundToURL, precacheAndRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {openOnNotificationTap} from './openOnNotificationTap';

declare const self: ServiceWorkerGlobalScope;

// Only the app's own files are kept here. Records and photos belong to a member, so the app stores them.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

// An open page already holds the whole of its release, so a new one need not wait for it to close.
void self.skipWaiting();
clientsClaim();

openOnNotificationTap();
