import {createStore} from 'zustand/vanilla';
import type {Background, OnceLeft} from '../ports';
import {requestSync, SENDING_ON_SCREEN} from './backgroundSync';

/** Rejects unless the browser would run the worker. With `needed`, it asks it to. */
async function askBrowser(needed: boolean): Promise<void> {
  const registration = await navigator.serviceWorker.getRegistration();
  const {state} = await navigator.permissions.query({
    name: 'background-sync' as PermissionName,
  });
  if (!registration?.active || !('sync' in registration) || state !== 'granted')
    throw new Error('No Background Sync');
  if (needed) await requestSync(registration);
}

/** A page's side of Background Sync. `web/worker/sendOnSync.ts` is the other. */
export function createBackground(): Background {
  const onceLeft = createStore<OnceLeft>(() => 'waits');
  let needed = false;
  let stepAside = (): void => {};

  function arrange(): void {
    stepAside();
    if (needed && !document.hidden) {
      const left = new Promise<void>(resolve => (stepAside = resolve));
      void navigator.locks.request(
        SENDING_ON_SCREEN,
        {mode: 'shared'},
        () => left,
      );
    }
    review();
  }

  function review(): void {
    askBrowser(needed).then(
      () => onceLeft.setState('tries'),
      () => onceLeft.setState('waits'),
    );
  }

  return {
    get: onceLeft.getState,
    subscribe: onceLeft.subscribe,
    serve({onNeed}) {
      onNeed(next => {
        needed = next;
        arrange();
      });
      document.addEventListener('visibilitychange', arrange);
      void navigator.serviceWorker?.ready.then(review);
      navigator.serviceWorker?.addEventListener('controllerchange', review);
    },
  };
}
