import type {Locator, Page} from '@playwright/test';
import {
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {callStore} from '../support/browser/storedData';
import {ok} from '../support/http';
import {makeJpeg} from '../support/images';
import {headingOf} from '../support/steps/account';
import {
  answerBox,
  loseSignal,
  onlyReportOf,
  reportHazard,
  submitForm,
  tap,
} from '../support/steps/forms';
import {
  actElsewhere,
  actWithNote,
  buttonOf,
  rowOf,
} from '../support/steps/submissions';

const entry = (page: Page, text: string): Locator =>
  page.getByRole('group').filter({hasText: text});

test('a worker follows a report from the outbox to the person who has it', async ({
  company,
  openInstalled,
}) => {
  const {leader, worker} = company;
  await ok(leader.org.patch(`/members/${leader.id}`, {phone: null}));
  const page = await openInstalled(worker);
  await loseSignal(page);
  await reportHazard(page, 'Slip above the landing', [
    await makeJpeg(),
    await makeJpeg(),
  ]);

  const card = rowOf(page, '1 report in your outbox');
  await expect(card).toContainText('Nobody has been told yet');
  await expect(buttonOf(page, 'Call Ravi Nair')).toBeVisible();
  await expect(rowOf(page, 'Not sent yet')).toContainText('Queued');
  await expectAccessible(page);
  await tap(page, 'Send now');
  await expect(page.getByText('That try did not get through')).toBeVisible();

  await card.click();
  await expect(entry(page, 'Slip above')).toContainText(
    /Queued.*Next try in <?1 min/,
  );
  await expectAccessible(page);

  let uploads = 0;
  const secondUpload = new Promise<() => unknown>(resolve =>
    page.route('**/media?*', route =>
      ++uploads === 2 ? resolve(() => route.continue()) : route.continue(),
    ),
  );
  await restoreNetwork(page);
  const letThrough = await secondUpload;
  await expect(
    page.getByRole('progressbar', {name: 'Picture 2 of 2'}),
  ).toHaveAttribute('aria-valuenow', '50');
  await expectAccessible(page);

  await tap(page, 'Back');
  await expect(card).toContainText('Sending now');
  const shortcutWas = await buttonOf(page, 'Hazard').boundingBox();
  await letThrough();
  await expect(headingOf(page, 'Your report has arrived')).toBeVisible();
  expect(await buttonOf(page, 'Hazard').boundingBox()).toEqual(shortcutWas);

  await actElsewhere(leader, await onlyReportOf(worker), 'acknowledge');
  await expect(rowOf(page, 'Jo Park has it')).toContainText('Acknowledged');
  await expectAccessible(page);
});

test('a lost photo, a refusal and a damaged entry each have a way out', async ({
  company,
  openInstalled,
}) => {
  const page = await openInstalled(company.worker);
  await loseSignal(page);
  await reportHazard(page, 'Cut short');
  const key = (await callStore<string[]>(page, 'storage', 'getAllKeys')).find(
    stored => stored.includes('/outbox/'),
  )!;
  const whole = await callStore<string>(page, 'storage', 'get', key);
  await callStore(page, 'storage', 'put', whole.slice(0, -5), key);
  await reportHazard(page, 'Photo gone', [await makeJpeg(), await makeJpeg()]);
  const [fileId] = await callStore<string[]>(page, 'files', 'getAllKeys');
  await callStore(page, 'files', 'delete', fileId!);
  await reportHazard(page, 'Turned down');
  let error: object = {code: 'access_denied', message: 'Denied'};
  await page.route('**/submissions/*', route =>
    route.request().postData()?.includes('Turned down')
      ? route.fulfill({status: 422, json: {error}})
      : route.continue(),
  );
  await restoreNetwork(page);

  await expect(rowOf(page, '3 items in your outbox')).toContainText(
    'Nobody has been told yet. 3 need your attention',
  );
  await expectAccessible(page);
  await tap(page, 'Open outbox');
  await expect(entry(page, 'Photo gone')).toContainText(
    '“Photos”: 1 picture cannot be sent',
  );
  error = {
    code: 'invalid_answers',
    message: 'Invalid',
    fields: {what: 'too_long'},
  };
  await tap(page, 'Try again');
  await expect(entry(page, 'Turned down')).toContainText(
    '“What is the hazard?”: This is too long',
  );
  await expectAccessible(page);

  await tap(page, 'Send without that picture');
  expect((await onlyReportOf(company.worker)).photoKeys).toHaveLength(1);
  await expect(entry(page, 'Photo gone')).toBeHidden();

  await rowOf(page, 'Damaged entry: Hazard').click();
  await expect(page.getByRole('dialog')).toContainText('Cut short');
  await expectAccessible(page);
  await tap(page.getByRole('dialog'), 'Discard');

  await expect(buttonOf(page, 'Try again')).toBeHidden();
  await tap(page, 'Reopen as a draft');
  await expect(answerBox(page, 'What is the hazard?')).toHaveValue(
    'Turned down',
  );
  await answerBox(page, 'What is the hazard?').fill('Mended');
  await submitForm(page);
  await expect(rowOf(page, 'Submitted')).toHaveCount(2);
});

test('an unsent action is not called a report, and an unreadable outbox is not called empty', async ({
  company,
  openInstalled,
}) => {
  const report = await company.submit();
  const page = await openInstalled(company.leader, {
    path: `submissions/${report.id}`,
  });
  await buttonOf(page, 'Close').waitFor();
  await cutNetwork(page);
  await actWithNote(page, 'Close', 'Filled it in');
  await tap(page, 'Back');
  await expect(rowOf(page, '1 item in your outbox')).toContainText(
    'Nobody else can see your actions',
  );
  await expect(rowOf(page, 'Call')).toBeHidden();
  await expectAccessible(page);

  await actElsewhere(company.regionManager, report, 'close', 'Road closed');
  await page.addInitScript(() => {
    const {get} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (String(key).includes('/outbox/') && !sessionStorage.mended)
        throw new Error('Read failed');
      return get.call(this, key);
    };
  });
  await page.reload();
  await expect(headingOf(page, 'Your outbox cannot be read')).toBeVisible();
  await expectAccessible(page);
  await restoreNetwork(page);
  await rowOf(page, 'Closed by Ravi Nair').waitFor();
  await headingOf(page, 'Your outbox cannot be read').click();
  await tap(page, 'Try again');
  await expect(page.getByText('still cannot be read')).toBeVisible();
  await page.evaluate(() => (sessionStorage.mended = 'yes'));
  await page.reload();

  await expect(entry(page, 'Filled it in')).toContainText(
    'Ravi Nair closed this first',
  );
  await tap(page, 'Discard');
  await expectAccessible(page);
  await tap(page.getByRole('dialog'), 'Discard');
  await expect(headingOf(page, 'Your outbox is empty')).toBeVisible();
});
