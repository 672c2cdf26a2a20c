/// <reference lib="webworker" />
import axios from 'axios';
import {systemRuntime, type Runtime} from '../../src/api/runtime';
import {createCore} from '../../src/core/createCore';
import {
  requestSync,
  SENDING_ON_SCREEN,
} from '../../src/device/browser/backgroundSync';
import {createSendingDevice} from '../../src/device/browser/sendingDevice';
import type {CoreDevice} from '../../src/device/ports';

declare const self: ServiceWorkerGlobalScope;

interface SyncEvent extends ExtendableEvent {
  lastChance: boolean;
}

/** Chromium ends a try after three minutes. */
const TRY_MS = 170_000;
/** It starts one at the first sign of a network, which is often before anything can get through. */
const GAPS_MS = [0, 2000, 8000, 20_000, 40_000, 60_000];
const RELEASE_CHECK_MS = 2000;

const runtime: Runtime = {
  ...systemRuntime,
  // To tell of its progress, axios would stream the body, which Chromium refuses over HTTP/1.1.
  httpAdapter: config =>
    axios.getAdapter('fetch')({...config, onUploadProgress: undefined}),
};
let device: CoreDevice | undefined;

const pause = (spanMs: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, spanMs));

/** False when a page stays on screen, still sending, for the whole try. */
async function waitForPages(timeUp: AbortSignal): Promise<boolean> {
  while (!timeUp.aborted) {
    const signal = AbortSignal.timeout(RELEASE_CHECK_MS);
    const isFree = await navigator.locks
      .request(SENDING_ON_SCREEN, {signal}, () => true)
      .catch(() => false);
    if (isFree) return true;
    // It cannot take over until this try has ended. The page then asks it for another.
    if (self.registration.waiting) throw new Error('A new release is waiting');
  }
  return false;
}

/** The core ends with the sending: outside a try, the browser may end the worker at any moment. */
function sendAll(signal: AbortSignal): Promise<boolean> {
  const core = createCore((device ??= createSendingDevice()), runtime);
  return new Promise<boolean>((resolve, reject) => {
    signal.addEventListener('abort', () => resolve(false));
    core.sendAll().then(resolve, reject);
  }).finally(core.stop);
}

async function run(): Promise<'sent' | 'unsent' | 'leftToPage'> {
  const signal = AbortSignal.timeout(TRY_MS);
  const endMs = Date.now() + TRY_MS;
  for (const gapMs of GAPS_MS) {
    if (Date.now() + gapMs >= endMs) break;
    await pause(gapMs);
    if (!(await waitForPages(signal))) return 'leftToPage';
    if (await sendAll(signal)) return 'sent';
  }
  return 'unsent';
}

/** Sends everyone's outbox when the browser finds a network, also with every page closed. */
export function sendOnSync(): void {
  let running: Promise<void> | undefined;
  let isLastTry = false;

  async function runAndRenew(): Promise<void> {
    const outcome = await run();
    if (outcome === 'sent') return;
    // Rejecting asks for the next try.
    if (outcome === 'unsent' && !isLastTry) throw new Error('Not all was sent');
    // Three more, which the browser grants only while a page is open, if only a frozen one.
    await requestSync(self.registration);
  }

  self.addEventListener('sync', event => {
    const sync = event as SyncEvent;
    // Requests that come due together share one run.
    isLastTry = sync.lastChance && (isLastTry || !running);
    running ??= runAndRenew().finally(() => (running = undefined));
    sync.waitUntil(running);
  });
}
