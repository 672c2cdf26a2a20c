import type {Page} from '@playwright/test';
import {cutNetwork, expect, restoreNetwork, test} from '../support/browser';
import {ok} from '../support/http';
import {makeJpeg} from '../support/images';
import {
  answerBox,
  attachPhotos,
  onlyReportOf,
  openForm,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';

const WHAT = 'What is the hazard?';
const MONTH_MS = 31 * 24 * 60 * 60_000;

/** Every write then fails as it does on a full disk. */
async function fillStorage(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(`
    window.workingPut = IDBObjectStore.prototype.put;
    void (IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    })`);
  return () =>
    page.evaluate('void (IDBObjectStore.prototype.put = workingPut)');
}

test('a draft begins with the first answer, outlives the app, and can be discarded', async ({
  openAs,
  company,
}) => {
  const page = await openAs(company.worker);
  const resume = page.getByRole('button', {name: 'Continue draft'});
  await openForm(page, 'Hazard');
  await tap(page, 'Back');
  await page.reload();
  await expect(page.getByRole('button', {name: 'Hazard'})).toBeVisible();
  await expect(resume).toBeHidden();

  // The app ends while the camera is open.
  await openForm(page, 'Hazard');
  await answerBox(page, WHAT).fill('Loose guard');
  await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Camera')]);
  await page.reload();
  await expect(answerBox(page, WHAT)).toHaveValue('Loose guard');

  // No ordinary save gets through before the page goes.
  await fillStorage(page);
  await answerBox(page, WHAT).fill('Loose guard on the saw');
  await page.reload();
  await expect(answerBox(page, WHAT)).toHaveValue('Loose guard on the saw');

  await tap(page, 'Discard draft');
  await tap(page, 'Discard');
  await page.getByRole('tab', {name: 'New form'}).click();
  await expect(page.getByRole('button', {name: 'Hazard'})).toBeVisible();
  await expect(resume).toBeHidden();
});

test('a draft of an archived form opens, and a double tap sends it once', async ({
  openAs,
  company,
}) => {
  const page = await openAs(company.worker);
  await openForm(page, 'Hazard');
  await answerBox(page, WHAT).fill('Wasp nest');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await ok(
    company.admin.org.post(`/templates/${company.hazard.id}/archive`, {}),
  );
  await page.reload();
  await expect(page.getByText('This form is no longer offered')).toBeVisible();
  const address = page.url();

  await page.getByRole('button', {name: 'Submit'}).dblclick();

  await expect(
    page.getByRole('button', {name: /Hazard.*Submitted/}),
  ).toBeVisible();
  await page.goto(address);
  await expect(page.getByText('This form is not available')).toBeVisible();
  await tap(page, 'Choose another form');
  await expect(
    page.getByRole('heading', {name: 'No forms assigned yet'}),
  ).toBeVisible();
  expect((await onlyReportOf(company.worker)).answers).toEqual({
    what: 'Wasp nest',
  });
});

test('two tabs on one draft keep both sets of answers, and send one report', async ({
  openAs,
  company,
}) => {
  const first = await openAs(company.worker);
  await openForm(first, 'Hazard');
  await answerBox(first, WHAT).fill('Cracked');
  await expect(first.getByText('Draft saved')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(answerBox(second, WHAT)).toHaveValue('Cracked');

  await answerBox(first, WHAT).fill('Cracked step');
  await attachPhotos(second, [await makeJpeg()]);
  await expect(question(first, 'Photos')).toContainText('1 of 10');
  await expect(answerBox(second, WHAT)).toHaveValue('Cracked step');
  await submitForm(second);

  await expect(first.getByText('in another tab')).toBeVisible();
  await tap(first, 'Back');
  await expect(first.getByRole('button', {name: 'Hazard'})).toBeVisible();
  await expect(
    first.getByRole('button', {name: 'Continue draft'}),
  ).toBeHidden();
  expect((await onlyReportOf(company.worker)).answers).toEqual({
    what: 'Cracked step',
    photos: [expect.any(String)],
  });
});

test('with storage full the form stays open and says so, and nothing is lost', async ({
  openAs,
  company,
}) => {
  const page = await openAs(company.worker);
  await openForm(page, 'Hazard');
  const freeSpace = await fillStorage(page);

  await answerBox(page, WHAT).fill('Blocked fire exit');
  await expect(page.getByRole('alert')).toContainText(
    'cannot save your answers',
  );
  await tap(page, 'Submit');
  await expect(page.getByRole('alert')).toContainText('Not submitted');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');

  await freeSpace();
  await submitForm(page);
  expect((await onlyReportOf(company.worker)).answers).toEqual({
    what: 'Blocked fire exit',
  });
});

test('a cold start with no signal, a month later, opens forms and queues a report', async ({
  openInstalled,
  company,
  server,
}) => {
  const earlier = await openInstalled(company.worker);
  const device = earlier.context();
  await openForm(earlier, 'Hazard');
  await cutNetwork(earlier);
  const page = await device.newPage();
  // The forms are written to the device a moment after they arrive.
  await expect(async () => {
    await page.goto('forms');
    await page.getByRole('button', {name: 'Hazard'}).waitFor({timeout: 3000});
  }).toPass();
  await earlier.close();

  server.clock.set(new Date(Date.now() + MONTH_MS));
  try {
    await device.clock.setSystemTime(server.clock.now());
    await page.goto('');
    await openForm(page, 'Hazard');
    await expect(page.getByText('Jo Park and 3 others will')).toBeVisible();
    await answerBox(page, WHAT).fill('Bridge washed out');
    await Promise.all([
      page.getByText('Report saved, not sent yet').waitFor(),
      submitForm(page),
    ]);
    await expect(
      page.getByRole('heading', {name: '1 report in your outbox'}),
    ).toBeVisible();

    await restoreNetwork(page);
    expect((await onlyReportOf(company.worker)).answers).toEqual({
      what: 'Bridge washed out',
    });
  } finally {
    server.clock.set(new Date());
  }
});
