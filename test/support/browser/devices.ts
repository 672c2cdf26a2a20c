import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  Page,
} from '@playwright/test';
import {openNetworkLink, type NetworkLink} from './networkLink';

export const SMALL_PHONE = {width: 360, height: 740};
export const PHONE = {width: 390, height: 844};
export const DESK = {width: 1280, height: 800};

/** What Chromium itself prints about a refused or failed request. */
const FAILED_REQUEST =
  /^Failed to load resource|^WebSocket connection to .* failed|when fetching the script\.$|^Error while trying to use the following icon/;

const links = new WeakMap<BrowserContext, NetworkLink>();

/** A browser context stands for one device: its own storage, permissions and network. */
export async function openDevice(
  browser: Browser,
  options: BrowserContextOptions,
  onError: (error: string) => void,
): Promise<BrowserContext> {
  const link = await openNetworkLink();
  const context = await browser.newContext({
    viewport: PHONE,
    locale: 'en-NZ',
    timezoneId: 'Pacific/Auckland',
    ...options,
    proxy: {server: link.proxyUrl},
  });
  links.set(context, link);
  context.on('close', () => link.close());
  context.on('weberror', thrown =>
    onError(thrown.error().stack || String(thrown.error())),
  );
  context.on('console', message => {
    if (message.type() === 'error' && !FAILED_REQUEST.test(message.text()))
      onError(message.text());
  });
  return context;
}

/** Drops the device's connections. With `unnoticed`, the browser goes on saying that it is online. */
export async function cutNetwork(
  page: Page,
  {unnoticed = false} = {},
): Promise<void> {
  links.get(page.context())!.cut();
  if (!unnoticed) await page.context().setOffline(true);
}

export async function restoreNetwork(page: Page): Promise<void> {
  links.get(page.context())!.restore();
  await page.context().setOffline(false);
}

/** Resolves once the app could start with no network. */
export async function waitUntilInstalled(page: Page): Promise<void> {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
}
