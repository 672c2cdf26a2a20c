import {DESK, expect, signIn, test} from '../support/browser';
import {ok} from '../support/http';
import {uploadImage} from '../support/images';
import {question} from '../support/steps/forms';
import {
  actElsewhere,
  buttonOf,
  expectConnection,
  openList,
  rowOf,
  showAll,
  progressOf,
} from '../support/steps/submissions';

test('on a desk each record has an address, Back retraces them, and covered ones cost nothing', async ({
  company,
  server,
  openApp,
}) => {
  const gate = await company.submit({answers: {what: 'Broken gate'}});
  const ford = await company.submit({answers: {what: 'Flooded ford'}});
  const page = await openApp({viewport: DESK, path: `submissions/${gate.id}`});
  await signIn(page, server, company.baseManager);
  const comment = page.getByLabel('Add a comment');

  async function expectOpen({id, excerpt}: typeof gate): Promise<void> {
    await expect(page).toHaveURL(
      ({pathname}) => pathname === `/app/submissions/${id}`,
    );
    await expect(question(page, 'What is the hazard?')).toContainText(excerpt!);
    await expect(rowOf(page, excerpt!)).toHaveAttribute('aria-current', 'true');
  }

  await expectOpen(gate);
  await showAll(page);
  await comment.fill('Half a thought');
  for (const record of [ford, gate]) {
    await rowOf(page, record.excerpt!).click();
    await expectOpen(record);
  }
  await expect(comment).toHaveValue('Half a thought');
  await page.goBack();
  await expectOpen(ford);
  await expect(comment).toHaveValue('');
  await page.goForward();
  await expectOpen(gate);

  await expectConnection(page, 'Live');
  const asked: string[] = [];
  page.on('request', request => asked.push(request.url()));
  await actElsewhere(company.leader, ford, 'acknowledge');
  await actElsewhere(company.leader, gate, 'acknowledge');
  await expect(progressOf(page, 'Jo Park has it')).toBeVisible();
  await expect(rowOf(page, 'Flooded ford')).toContainText('Jo Park has it');
  expect(asked.filter(url => url.includes(ford.id))).toEqual([]);
  await expect(page.getByText('What is the hazard?')).toHaveCount(1);

  await page.reload();
  await expect(comment).toHaveValue('Half a thought');
  await openList(page);
  await expect(page).toHaveURL('submissions?view=all');
  await expect(
    page.getByRole('heading', {name: 'Choose a submission'}),
  ).toBeVisible();
});

test('when a crew moves between regions, one watching manager loses its records and the other gains them', async ({
  company,
  openAs,
}) => {
  const {units, worker} = company;
  const south = await company.addUnit('South Region', units.hq);
  const southManager = await company.addPerson('Li Wen', [['manager', south]]);
  const photos = [await uploadImage(worker, company.id)];
  await company.submit({answers: {what: 'Washout', photos}});
  await company.submit({answers: {what: 'Rockfall'}});
  const [loses, gains] = await Promise.all([
    openAs(company.regionManager, {viewport: DESK}),
    openAs(southManager, {viewport: DESK}),
  ]);
  for (const page of [loses, gains]) {
    await openList(page);
    await expectConnection(page, 'Live');
  }
  await rowOf(loses, 'Washout').click();
  // Selecting holds rows in place, which must not keep these ones.
  await buttonOf(loses, 'Select').click();
  await buttonOf(loses, 'Photo 1').click();
  await expect(
    loses.getByRole('dialog').getByRole('img', {name: 'Photos'}),
  ).toBeVisible();

  await ok(company.admin.org.patch(`/units/${units.crew}`, {parentId: south}));

  await expect(
    loses.getByRole('heading', {name: 'Access denied'}),
  ).toBeVisible();
  await expect(loses.getByText(/Washout|Rockfall/)).toHaveCount(0);
  await expect(loses.locator('img')).toHaveCount(0);
  await rowOf(gains, 'Washout').click();
  await expect(buttonOf(gains, 'Photo 1')).toBeVisible();
});
