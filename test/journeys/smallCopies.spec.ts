import {
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {makePhoto} from '../support/images';
import {headingOf} from '../support/steps/account';
import {
  answerBox,
  attachPhotos,
  onlyReportOf,
  openForm,
  submitForm,
  tap,
} from '../support/steps/forms';
import {buttonOf, printRecord} from '../support/steps/submissions';

test('a leader sees small copies at once, marked on screen and paper until the full sizes have come', async ({
  openAs,
  company,
}) => {
  const page = await openAs(company.worker);
  let letPartsThrough = (): void => {};
  const passable = new Promise<void>(resolve => (letPartsThrough = resolve));
  await page.context().route('**/full?offset=*', async route => {
    if (!route.request().url().endsWith('=0')) await passable;
    await route.continue();
  });
  await openForm(page, 'Hazard');
  await answerBox(page, 'What is the hazard?').fill('Slip across the track');
  await attachPhotos(page, [await makePhoto('near'), await makePhoto('far')]);
  await submitForm(page);
  const report = await onlyReportOf(company.leader);

  await page.goto('outbox');
  await expect(page.getByText('No report is waiting. 2 photos')).toBeVisible();
  await expect(
    page.getByRole('progressbar', {name: 'Full-size photo 1 of 2'}),
  ).toBeVisible();
  await expectAccessible(page);

  const leader = await openAs(company.leader, {
    path: `submissions/${report.id}`,
  });
  await expect(
    leader.getByText('2 small copies. Their full sizes are still to come.'),
  ).toBeVisible();
  await expectAccessible(leader);
  await printRecord(leader, async () => {
    await expect(leader.locator('.print-sheet')).toContainText(
      'The full size had not been received',
    );
  });
  await tap(leader, 'Photo 1: Small copy');
  const viewer = leader.getByRole('dialog');
  await expect(viewer).toContainText('The full size is still to come');
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 320);

  letPartsThrough();
  await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 1600);
  await expect(viewer).not.toContainText('full size');
  await tap(viewer, 'Dismiss');
  await expect(buttonOf(leader, 'Photo 2')).toBeVisible();
  await expect(headingOf(page, 'Your outbox is empty')).toBeVisible();
});

test('when a proxy turns pictures away, the worker is told so and can send without them', async ({
  openAs,
  company,
}) => {
  const page = await openAs(company.worker);
  await page
    .context()
    .route('**/media?*', route =>
      route.fulfill({status: 413, body: '<h1>Request Entity Too Large</h1>'}),
    );
  await openForm(page, 'Hazard');
  await answerBox(page, 'What is the hazard?').fill('Slip across the track');
  await attachPhotos(page, [await makePhoto()]);
  await submitForm(page);

  await tap(page, 'Open outbox');
  await expect(page.getByText(/the server answers.*HTTP 413/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Send without that picture');
  expect((await onlyReportOf(company.leader)).photoKeys).toEqual([]);
});

test('a line of reports shows what is going and how far it has got, and a blocked full size can be skipped', async ({
  openInstalled,
  company,
}) => {
  const page = await openInstalled(company.worker);
  await buttonOf(page, 'Hazard').waitFor();
  await cutNetwork(page);
  for (const what of ['Slip', 'Rockfall', 'Washout']) {
    await tap(page, 'Hazard');
    await answerBox(page, 'What is the hazard?').fill(what);
    if (what === 'Slip') await attachPhotos(page, [await makePhoto()]);
    await submitForm(page);
  }
  await headingOf(page, '3 reports in your outbox').click();
  await page
    .context()
    .route('**/full?offset=*', route => route.fulfill({status: 413}));
  const lastReport = new Promise<() => unknown>(resolve =>
    page
      .context()
      .route('**/submissions/*', route =>
        route.request().postData()?.includes('Washout')
          ? resolve(() => route.continue())
          : route.continue(),
      ),
  );
  await restoreNetwork(page);

  const letThrough = await lastReport;
  await expect(
    page.getByRole('progressbar', {name: '2 of 3 sent'}),
  ).toBeVisible();
  await expect(page.getByRole('group', {name: 'Hazard'}).first()).toContainText(
    /Sending.*Washout/,
  );
  await letThrough();
  await tap(page, 'Skip the full size');
  await tap(page.getByRole('dialog'), 'Discard');
  await expect(headingOf(page, 'Your outbox is empty')).toBeVisible();
});
