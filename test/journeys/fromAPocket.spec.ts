import type {Page} from '@playwright/test';
import {expect, restoreNetwork, signIn, test} from '../support/browser';
import {callStore} from '../support/browser/storedData';
import {makePhoto} from '../support/images';
import {
  loseSignal,
  onlyReportOf,
  reportHazard,
  tap,
} from '../support/steps/forms';
import {rowOf} from '../support/steps/submissions';

const cardOf = (page: Page) => rowOf(page, '1 report in your outbox');

async function queuedKeys(page: Page): Promise<string[]> {
  const keys = await callStore<string[]>(page, 'storage', 'getAllKeys');
  return keys.filter(key => key.includes('/outbox/'));
}

test('a report with a photo goes with every page closed, and its author stays signed in', async ({
  company,
  openInstalled,
}) => {
  const page = await openInstalled(company.worker);
  await loseSignal(page);
  await reportHazard(page, 'Slip across the track', [await makePhoto('near')]);
  await expect(cardOf(page)).toContainText('tries only a few times');
  await expect(page.getByText('Keep Crewline open')).toHaveCount(0);

  await page.close();
  await restoreNetwork(page);
  expect(await onlyReportOf(company.leader)).toMatchObject({
    authorId: company.worker.id,
    answers: {what: 'Slip across the track'},
    photoKeys: [expect.any(String)],
  });
  expect(page.context().pages()).toEqual([]);

  // A page of the site that runs no app sees the full-size photo go too.
  const later = await page.context().newPage();
  await later.goto('/health');
  await expect.poll(() => queuedKeys(later)).toEqual([]);
  await later.goto('');
  await expect(rowOf(later, 'Hazard').getByText('Submitted')).toBeVisible();
});

test('a page that is frozen in the middle of sending leaves it to the worker', async ({
  company,
  openInstalled,
}) => {
  const page = await openInstalled(company.worker);
  // Holds the page's first upload, and until then keeps the worker from sending it instead.
  const upload = await page.evaluateHandle(async lockName => {
    const state: {letThrough?(): void} = {};
    const release = await new Promise<() => void>(granted =>
      navigator.locks.request(
        lockName,
        {mode: 'shared'},
        () => new Promise<void>(done => granted(done)),
      ),
    );
    const send = window.fetch;
    window.fetch = async (url, init) => {
      if (init?.body instanceof FormData && !state.letThrough) {
        release();
        await new Promise<void>(resolve => (state.letThrough = resolve));
      }
      return send(url, init);
    };
    return state;
  }, 'sending on screen');
  await reportHazard(page, 'Frayed strop', [await makePhoto('near')]);
  await expect
    .poll(() => upload.evaluate(state => 'letThrough' in state))
    .toBe(true);

  // Playwright keeps each page visible, and Chromium freezes no visible page. So the page is only told so.
  const become = (hidden: boolean, events: string[]) =>
    page.evaluate(
      ([value, types]) => {
        Object.defineProperty(document, 'hidden', {value, configurable: true});
        for (const type of types) document.dispatchEvent(new Event(type));
      },
      [hidden, events] as const,
    );
  await become(true, ['visibilitychange', 'freeze']);
  const {id} = await onlyReportOf(company.leader);

  await become(false, ['resume', 'visibilitychange']);
  await upload.evaluate(state => state.letThrough!());
  await expect(cardOf(page)).toBeHidden();
  await expect.poll(() => queuedKeys(page)).toEqual([]);
  expect(await onlyReportOf(company.leader)).toMatchObject({id});
});

test('with Background Sync blocked, or missing, Home says to keep Crewline open', async ({
  browser,
  company,
  openInstalled,
  server,
}) => {
  const page = await openInstalled(company.worker);
  const session = await page.context().newCDPSession(page);
  const {targetInfo} = await session.send('Target.getTargetInfo');
  const settings = await browser.newBrowserCDPSession();
  const allow = (setting: 'granted' | 'denied') =>
    settings.send('Browser.setPermission', {
      permission: {name: 'background-sync'},
      setting,
      origin: server.url,
      browserContextId: targetInfo.browserContextId,
    });

  await allow('denied');
  await loseSignal(page);
  await reportHazard(page, 'Washout');
  await expect(cardOf(page)).toContainText('Keep Crewline open');

  await allow('granted');
  await page.reload();
  await expect(cardOf(page)).toContainText('tries only a few times');

  await page.addInitScript('delete ServiceWorkerRegistration.prototype.sync');
  await page.reload();
  await expect(cardOf(page)).toContainText('Keep Crewline open');
  await rowOf(page, 'Not sent yet').click();
  await expect(page.getByText('is signal. Keep Crewline open.')).toBeVisible();
});

test('a queued report outlives the clearing of site data under its page, and its lost photo is told', async ({
  company,
  openInstalled,
  server,
}) => {
  const page = await openInstalled(company.worker);
  await loseSignal(page);
  await reportHazard(page, 'Hung-up tree', [await makePhoto('near')]);
  await expect(cardOf(page)).toBeVisible();

  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', {
    origin: server.url,
    storageTypes: 'all',
  });
  // The page puts it back unasked, so it can be closed straight away.
  // Chromium never answers a listing that meets the erasure, so that one is given up.
  await expect
    .poll(() =>
      page.evaluate(() =>
        Promise.race([
          indexedDB.databases(),
          new Promise(resolve => setTimeout(resolve, 2000, [])),
        ]),
      ),
    )
    .toContainEqual({name: 'crewline-storage', version: 1});
  await page.goto('about:blank');
  await restoreNetwork(page);
  await page.goto('');

  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await signIn(page, server, company.worker);
  await tap(page, 'Open outbox');
  await tap(page, 'Send without that picture');
  expect(await onlyReportOf(company.leader)).toMatchObject({
    answers: {what: 'Hung-up tree'},
  });
});
