import {cutNetwork, expect, restoreNetwork, test} from '../support/browser';
import {ok} from '../support/http';
import {makePhoto} from '../support/images';
import {
  answerBox,
  attachPhotos,
  onlyReportOf,
  openForm,
  submitForm,
  tap,
} from '../support/steps/forms';

test('Acceptance check 4: a report with two photos queues offline, outlives a reload, and reaches the leader', async ({
  openAs,
  openInstalled,
  company,
}) => {
  const page = await openInstalled(company.worker);
  await openForm(page, 'Hazard');
  await cutNetwork(page);
  await answerBox(page, 'What is the hazard?').fill('Slip across the track');
  await attachPhotos(page, [await makePhoto('near'), await makePhoto('far')]);
  await submitForm(page);

  const outbox = page.getByRole('heading', {name: '1 report in your outbox'});
  await expect(outbox).toBeVisible();
  await expect(
    page.getByRole('button', {name: /Hazard.*Queued/}),
  ).toBeVisible();
  await page.reload();
  await expect(outbox).toBeVisible();
  expect((await ok(company.leader.org.get('/submissions'))).items).toEqual([]);

  await restoreNetwork(page);

  await expect(
    page.getByRole('button', {name: /Hazard.*Submitted/}),
  ).toBeVisible({timeout: 60_000});
  await expect(outbox).toBeHidden();
  const report = await onlyReportOf(company.leader);
  expect(new Set(report.photoKeys).size).toBe(2);
  const leader = await openAs(company.leader, {
    path: `submissions/${report.id}`,
  });
  const photos = leader.getByRole('button', {name: /Photo/}).locator('img');
  await expect(photos).toHaveCount(2);
  for (const name of ['Photo 1', 'Photo 2']) {
    await tap(leader, name);
    const viewer = leader.getByRole('dialog');
    await expect(viewer.locator('img')).toHaveJSProperty('naturalWidth', 1600);
    await tap(viewer, 'Dismiss');
  }
});
