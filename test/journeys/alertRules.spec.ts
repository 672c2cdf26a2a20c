import {exampleForm} from '@crewline/domain';
import type {Locator, Page} from '@playwright/test';
import {DESK, expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {
  notificationsOn,
  waitUntilRegistered,
  WITH_PUSH,
} from '../support/steps/alerts';
import {tap} from '../support/steps/forms';
import {rowOf} from '../support/steps/submissions';

const group = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('group', {name, exact: true});
const pick = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', {name, exact: true}).click();
const tick = (page: Page, name: string): Promise<void> =>
  page.getByRole('checkbox', {name}).click();

async function select(page: Page, label: string, name: string): Promise<void> {
  await page.getByRole('button', {name: `${label}:`}).click();
  await pick(page, name);
}

test('an admin writes a rule, sees who it reaches, and it alerts just those people', async ({
  server,
  company,
  openAs,
}) => {
  const {admin, leader, units} = company;
  const form = await company.addForm({
    ...exampleForm('wellbeing', 'en'),
    unitIds: [units.hq],
  });
  const nurse = await company.addPerson('Ana Ruiz', [['worker', units.hq]], {
    phone: null,
  });
  const page = await openAs(admin, {path: 'admin/alert-rules', viewport: DESK});
  await expect(
    page.getByRole('heading', {name: 'No alert rules yet'}),
  ).toBeVisible();
  await tap(page, 'New rule');
  await select(page, 'Form', 'Wellbeing check-in');
  await pick(page, 'Answer equals');
  for (const name of ['Leader', 'Email', 'Push']) await tick(page, name);
  await tap(page, 'Save rule');
  await expect(page.getByRole('alert')).toContainText([
    'This is required',
    'Choose a role, or name a member',
    'Choose at least one channel',
  ]);
  await expectAccessible(page);

  await tick(page, 'Leader');
  await tick(page, 'Text');
  await expect(group(page, 'Jo Park')).toContainText(
    'No text: the priority is below high',
  );
  await expect(
    page.getByText('From Crew 4, this rule reaches nobody'),
  ).toBeVisible();
  await pick(page, 'High');
  await expect(page.getByText('this rule reaches nobody')).toBeHidden();
  await tick(page, 'Email');
  await tap(page, 'Named members: None');
  await tick(page, 'Ana Ruiz');
  await tap(page, 'Done');
  await expect(group(page, 'Jo Park')).toContainText('Email • Text');
  await expect(group(page, 'Ana Ruiz')).toContainText(
    /no phone number.*Cannot open the report/,
  );

  await select(page, 'Question', 'Hours of sleep in the last day');
  await page.getByRole('textbox', {name: 'Answer'}).fill('4abc');
  await tap(page, 'Save rule');
  await expect(page.getByText('Enter a number')).toBeVisible();
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await page.getByRole('textbox', {name: 'Answer'}).fill(' 4,5 ');
  await expectAccessible(page);
  await select(page, 'For a report from', 'HQ');
  await expect(group(page, 'Jo Park')).toBeHidden();
  await expect(group(page, 'Mere Hall')).toContainText(
    /Email • Text • Push.*so included at high or critical/,
  );
  await tap(page, 'Save rule');
  await rowOf(
    page,
    'answers “4.5” to “Hours of sleep in the last day”',
  ).click();

  await pick(page, 'Scale at most');
  await page.setViewportSize({width: 320, height: 568});
  await expect(page.getByRole('tab', {name: 'Home'})).toBeHidden();
  const placeOf = (name: string) =>
    page.getByRole('radio', {name}).boundingBox();
  expect((await placeOf('5 Great'))!.y).toBe((await placeOf('1 Awful'))!.y);
  await page.setViewportSize(DESK);
  await tap(page, 'Save rule');
  const rule = group(
    page,
    'When any “Wellbeing check-in” scores 2 or lower on a wellbeing scale, alert leaders and Ana Ruiz by email and text, at high priority.',
  );
  await expect(rule).toBeVisible();
  await expectAccessible(page);
  const {id} = await company.submit({form, answers: {feeling: 2}});
  await expect
    .poll(() =>
      [...server.mailer.sent, ...server.smsSender.sent]
        .filter(({text}) => text.includes(id))
        .map(({to}) => to)
        .sort(),
    )
    .toEqual([leader.phone, nurse.email, leader.email]);

  await rule.getByRole('switch', {name: 'On'}).click();
  await expect(rule.getByRole('switch', {name: 'Off'})).not.toBeChecked();
  expect((await company.submit({form, answers: {feeling: 1}})).priority).toBe(
    'low',
  );
});

test('an admin changes the times and channels of the chase', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.admin, {path: 'admin/alert-rules'});
  await tap(page, 'Change times and channels');
  const minutes = page.getByRole('textbox', {
    name: 'Minutes between critical steps',
  });
  await minutes.fill('0');
  await page.getByRole('switch', {name: 'Chase high reports'}).click();
  await tick(page, 'Push');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('This is too low');
  await expectAccessible(page);
  await minutes.fill('2.5');
  await tap(page, 'Save');

  await expect(page.getByText('Every 2.5 min')).toBeVisible();
  await expect(page.getByText('Not chased')).toBeVisible();
  expect(await ok(company.admin.org.get(''))).toMatchObject({
    chaseSeconds: {critical: 150, high: null},
    chainChannels: ['email', 'sms'],
  });
});

test('an admin learns of failed deliveries, resends one group, dismisses another and tests each channel', async ({
  server,
  company,
  openInstalled,
}) => {
  const {admin, leader, regionManager} = company;
  const setPhone = (phone: string | null): Promise<unknown> =>
    ok(leader.org.patch(`/members/${leader.id}`, {phone}));
  await setPhone(null);
  for (const {id, org} of [admin, regionManager])
    await ok(org.patch(`/members/${id}`, {phone: null}));
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'high',
    channels: ['email', 'sms', 'push'],
    recipientRoles: ['leader'],
    recipientMemberIds: [regionManager.id],
  });
  const page = await openInstalled(admin, WITH_PUSH);
  await waitUntilRegistered(server, admin);
  await company.submit();
  await company.submit();

  await expect(rowOf(page, '4 failed deliveries')).toBeVisible();
  await expectAccessible(page);
  await rowOf(page, '4 failed deliveries').click();
  const texts = group(page, 'Jo Park • Text • No phone number');
  await expect(texts).toContainText('2 alerts');
  for (const channel of ['Email', 'Text', 'Push'])
    await tap(group(page, channel), 'Test');
  await expect(group(page, 'Email')).toContainText('Test sent');
  await expect(group(page, 'Text')).toContainText(
    'Your test failed. No phone number.',
  );
  await expect(group(page, 'Push')).toContainText('Test sent');
  expect(await notificationsOn(page)).toEqual(['Crewline test']);
  expect(server.mailer.sent.filter(({to}) => to === admin.email)).toHaveLength(
    1,
  );
  await expectAccessible(page);

  await setPhone('+64215550123');
  await tap(texts, 'Resend');
  await expect
    .poll(() => server.smsSender.sent.filter(({to}) => to === '+64215550123'))
    .toHaveLength(2);
  await expect(texts).toBeHidden();
  await tap(group(page, /Ravi Nair • Text/), 'Dismiss');
  await expect(
    page.getByRole('heading', {name: 'No failed deliveries'}),
  ).toBeVisible();
  await tap(page, 'Back');
  await expect(rowOf(page, 'failed deliver')).toBeHidden();
});

test('rules and deliveries are closed to a leader', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.leader);
  for (const path of ['alert-rules', 'alert-rules/new', 'deliveries']) {
    await page.goto(`admin/${path}`);
    await expect(
      page.getByRole('heading', {name: 'Access denied'}),
    ).toBeVisible();
  }
});
