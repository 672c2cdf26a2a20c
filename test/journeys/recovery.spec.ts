import type {Page} from '@playwright/test';
import {
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  signIn,
  test,
} from '../support/browser';
import {saveState} from '../support/earlierState';
import {ok} from '../support/http';
import {headingOf} from '../support/steps/account';
import {answerBox, onlyReportOf, submitForm, tap} from '../support/steps/forms';
import {actElsewhere, buttonOf, rowOf} from '../support/steps/submissions';

const WHAT = {
  key: 'what',
  label: 'What is the hazard?',
  type: 'longText',
} as const;

async function report(
  page: Page,
  text: string,
  form = 'Hazard',
): Promise<void> {
  await tap(page, form);
  await answerBox(page, WHAT.label).fill(text);
  await submitForm(page);
}

async function reportOffline(page: Page, text: string): Promise<void> {
  await buttonOf(page, 'Hazard').waitFor();
  await cutNetwork(page);
  await report(page, text);
}

test('a worker takes back a report that was queued by mistake', async ({
  company,
  openInstalled,
}) => {
  const page = await openInstalled(company.worker, {
    viewport: {width: 360, height: 568},
  });
  await reportOffline(page, 'Wrong site');
  await report(page, 'Wrong day');
  const unsent = rowOf(page, 'Not sent yet');
  await unsent.last().click();
  await tap(page, 'Take back');
  await expectAccessible(page);
  await tap(page.getByRole('dialog'), 'Take back');
  await expect(page.getByText('Taken back as a draft')).toBeVisible();
  await expect(
    page.getByRole('heading', {name: '1 report in your outbox'}),
  ).toBeInViewport({ratio: 1});

  await expect(unsent).toHaveCount(1);
  await unsent.click();
  await tap(page, 'Outbox');
  await expect(page).toHaveTitle('Outbox • Crewline');
  await tap(page, 'Take back');
  await tap(page.getByRole('dialog'), 'Take back');
  await expect(rowOf(page, '1 of 2 answered')).toHaveCount(2);
  await expect(unsent).toHaveCount(0);

  await restoreNetwork(page);
  await rowOf(page, 'Wrong site').click();
  await expect(answerBox(page, WHAT.label)).toHaveValue('Wrong site');
  await answerBox(page, WHAT.label).fill('Right site');
  await submitForm(page);
  await expect(rowOf(page, 'Your report has arrived')).toContainText(
    'No alert was due',
  );
  expect((await onlyReportOf(company.worker)).answers.what).toBe('Right site');

  await test.step('one that may have left says so once, on its record and in the outbox', async () => {
    await page.context().route('**/submissions/*', route => route.abort());
    await Promise.all([
      page.waitForEvent('requestfailed', tried => tried.method() === 'PUT'),
      report(page, 'Wrong crew'),
    ]);
    await cutNetwork(page);
    await unsent.filter({hasText: 'Wrong crew'}).click();
    await tap(page, 'Take back');
    await tap(page.getByRole('dialog'), 'Take back');
    const pending = page.getByText('Being taken back').filter({visible: true});
    await expect(pending).toHaveCount(1);
    await expect(buttonOf(page, 'Take back')).toHaveCount(0);
    await tap(page, 'Outbox');
    await expect(headingOf(page, 'Outbox')).toBeVisible();
    await expect(pending).toHaveCount(1);
  });
});

test('Home names who was reached, and says when nobody was', async ({
  company,
  openAs,
  server,
}) => {
  await company.addForm({
    name: 'Injury',
    defaultPriority: 'critical',
    unitIds: [company.units.hq],
    fields: [WHAT],
  });
  const page = await openAs(company.worker);
  await report(page, 'Cut hand', 'Injury');
  await expect(rowOf(page, 'Jo Park was alerted')).toContainText(
    /Injury #1 • (Text|Email) sent \d\d:\d\d/,
  );

  const senders = [server.mailer, server.smsSender];
  for (const sender of senders)
    sender.handOver = () => Promise.reject(new Error('Down'));
  await report(page, 'Crushed foot', 'Injury');
  await expect(headingOf(page, 'Nobody has been reached')).toBeVisible();
  await expect(buttonOf(page, 'Call Jo Park')).toBeVisible();
  await expectAccessible(page);
  const {items} = await ok(company.leader.org.get('/submissions'));
  await actElsewhere(company.leader, items[0], 'acknowledge');
  for (const sender of senders) sender.handOver = async () => {};
  await expect(headingOf(page, 'Jo Park has seen your report')).toBeVisible();
});

test('a deactivated worker copies a refused report, and an admin hears of it', async ({
  company,
  openAs,
  openInstalled,
}) => {
  const {admin, worker} = company;
  const setActive = (active: boolean) =>
    ok(admin.org.patch(`/members/${worker.id}`, {active}));
  const desk = await openAs(admin);
  const page = await openInstalled(worker, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await reportOffline(page, 'Fumes in the pump shed');
  await setActive(false);
  await restoreNetwork(page);
  await expect(page.getByText('Its admins were told')).toBeVisible();
  await page.reload();
  await tap(page, 'Share or copy the words');
  await expect(page.getByText('Copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Hazard • Tama Reed • .+\n\nWhat is the hazard\?\nFumes in the pump shed$/,
  );
  await expectAccessible(page);

  await expect(headingOf(desk, '1 report was refused')).toBeVisible();
  await expect(rowOf(desk, 'Tama Reed')).toContainText('Hazard • Today');
  await expectAccessible(desk);
  await setActive(true);
  await tap(page, 'Check again');
  await expect(headingOf(page, 'Your report has arrived')).toBeVisible();
  await expect(headingOf(desk, '1 report was refused')).toBeHidden();
});

test('after a restore one report goes again, and one moves off a version that was lost', async ({
  company,
  openAs,
  server,
}) => {
  const {admin, worker, hazard} = company;
  const restore = await saveState(server);
  const page = await openAs(worker);
  await report(page, 'Washout');
  await expect(headingOf(page, 'Your report has arrived')).toBeVisible();
  const fields = [WHAT, {key: 'done', label: 'What did you do?', type: 'text'}];
  await ok(
    admin.org.patch(`/templates/${hazard.id}`, {name: 'Site hazard', fields}),
  );
  await ok(admin.org.post(`/templates/${hazard.id}/publish`, {}));
  await tap(page, 'Site hazard');
  await answerBox(page, WHAT.label).fill('Rockfall');
  await answerBox(page, 'What did you do?').fill('Closed the track');
  await submitForm(page);
  const arrived = async (): Promise<string[]> =>
    (await ok(worker.org.get('/submissions'))).items.map(
      ({excerpt}: {excerpt: string}) => excerpt,
    );
  await expect.poll(arrived).toHaveLength(2);

  await restore();
  // It takes the app two tries to learn this, and a slow stop has spread its tries out.
  await expect(page.getByText('Your sign-in has ended')).toBeVisible({
    timeout: 60_000,
  });
  await signIn(page, server, worker);
  await expect(page.getByText('The server has lost 1 report')).toBeVisible();
  await expect.poll(arrived).toEqual(['Washout']);
  await tap(page, 'Open outbox');
  await expect(
    page.getByText('The server no longer has this version'),
  ).toBeVisible();
  await tap(page, 'Reopen as a draft');
  await tap(page, 'Move to the current version');
  await expect(page.getByRole('dialog')).toContainText(
    /What did you do\?\s*Closed the track/,
  );
  await expectAccessible(page);
  await tap(page.getByRole('dialog'), 'Move');
  await submitForm(page);
  await expect.poll(arrived).toEqual(['Rockfall', 'Washout']);
  await expect(page.getByText('this device has sent it again')).toBeVisible();
  await tap(page, 'Got it');
  await expect(page.getByText('this device has sent it again')).toBeHidden();
});

test('a report whose form and unit a restore took moves to ones that are there', async ({
  company,
  openInstalled,
  server,
}) => {
  const {admin, worker, units} = company;
  const restore = await saveState(server);
  const yard = await company.addUnit('Yard', units.crew);
  await company.addForm({
    name: 'Yard check',
    unitIds: [yard],
    fields: [{...WHAT, key: 'other'}],
  });
  const page = await openInstalled(worker);
  await buttonOf(page, 'Yard check').waitFor();
  await cutNetwork(page);
  await report(page, 'Oil by the gate', 'Yard check');
  await restore();
  await restoreNetwork(page);
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  await signIn(page, server, worker);

  await tap(page, 'Open outbox');
  await tap(page, 'Reopen as a draft');
  await tap(page, 'Move to another form');
  await page.getByRole('radio', {name: 'Hazard'}).click();
  await expect(page.getByRole('dialog')).toContainText(
    /All your answers carry over.*will be for Crew 4/,
  );
  await tap(page.getByRole('dialog'), 'Move');
  await submitForm(page);
  await expect(headingOf(page, 'Your report has arrived')).toBeVisible();
  expect(await onlyReportOf(admin)).toMatchObject({
    templateName: 'Hazard',
    unitId: units.crew,
    answers: {what: 'Oil by the gate'},
  });
});
