import {createStore} from 'zustand/vanilla';
import type {InstallWay, Installer, KeyValueStore} from '../ports';

const DECLINED_KEY = 'installDeclined';

/** Chromium's `beforeinstallprompt`. */
interface InstallPrompt extends Event {
  prompt(): Promise<unknown>;
}

/** Some browsers, such as WebKitGTK, have no `navigator.storage`. */
async function ask(question: 'persist' | 'persisted'): Promise<boolean> {
  return (await navigator.storage?.[question]?.().catch(() => false)) ?? false;
}

/** A browser may erase a site's storage unless it has agreed to keep it, as it does for an installed app. */
export function keepStorage(store: KeyValueStore): {
  storage: KeyValueStore;
  installer: Installer;
} {
  const offer = createStore<InstallWay | null>(() => null);
  // Only Apple's browsers have `standalone`. An iPad calls itself a Mac, but a Mac has no touch screen.
  const isIos = 'standalone' in navigator && navigator.maxTouchPoints > 0;
  let settled = matchMedia('(display-mode: standalone)').matches;
  let prompt: InstallPrompt | undefined;
  let asked: Promise<void> | undefined;

  async function review(): Promise<void> {
    const declined = await store.get(DECLINED_KEY).catch(() => null);
    const lasts = await ask('persisted');
    const byHand = isIos ? 'homeScreen' : 'menu';
    const way = prompt ? 'prompt' : byHand;
    offer.setState(settled || lasts || declined ? null : way, true);
  }

  window.addEventListener('beforeinstallprompt', event => {
    event.preventDefault();
    prompt = event as InstallPrompt;
    void review();
  });
  window.addEventListener('appinstalled', () => {
    settled = true;
    void ask('persist').then(review);
  });
  void review();

  return {
    storage: {
      ...store,
      set(key, value) {
        // Some browsers ask the person, so this waits until there is something to keep.
        if (!asked) asked = ask('persist').then(review);
        return store.set(key, value);
      },
    },
    installer: {
      get: offer.getState,
      subscribe: offer.subscribe,
      async prompt() {
        // Each can be shown once.
        const shown = prompt;
        prompt = undefined;
        await shown?.prompt().catch(() => undefined);
        await review();
      },
      decline() {
        settled = true;
        offer.setState(null, true);
        store.set(DECLINED_KEY, 'true').catch(() => undefined);
      },
    },
  };
}
