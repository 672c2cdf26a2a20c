import {SendFailure} from '../../server/src/alerts/channels/sendFailure';
import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {
  boxOf,
  errorBeside,
  headingOf,
  inviteCodeFor,
  newAddress,
} from '../support/steps/account';
import {
  choose,
  confirm,
  openAdmin,
  rowTitled,
  selectOf,
} from '../support/steps/admin';
import {tap} from '../support/steps/forms';

test('a pasted list of addresses gets a result for each', async ({
  company: {admin, worker},
  server: {mailer, anonymous, clock},
  openInstalled,
}) => {
  const [ana, li, sam] = [
    newAddress('ana'),
    newAddress('li'),
    newAddress('sam'),
  ];
  const pasted = `Ruiz, Ana <${ana}>; ${ana.toUpperCase()}\n${li}\t${worker.email}, sam.example.com`;
  const page = await openInstalled(admin, {viewport: DESK});
  const box = boxOf(page, 'Email addresses');
  const results = page.getByRole('dialog').getByRole('group');
  await openAdmin(page, 'Members');
  await tap(page, 'Invite people');
  await box.fill(pasted);
  await tap(page, 'Preview');
  await expect(errorBeside(selectOf(page, 'Unit'))).toHaveText(
    'This is required',
  );
  await expectAccessible(page);
  await choose(page, 'Unit', 'Crew 4');

  const {handOver} = mailer;
  const retryUntil = (outcome: string): Promise<void> =>
    expect(async () => {
      clock.advance({minutes: 2});
      await expect(results.nth(1)).toContainText(outcome, {timeout: 1500});
    }).toPass({timeout: 30_000});
  mailer.handOver = ({to}) =>
    to === li
      ? Promise.reject(new SendFailure('refused', 'Mailbox full', false))
      : Promise.resolve();
  await tap(page, 'Preview');
  await tap(page, 'Send 2 invites');
  await expect(results).toHaveText([
    'sam.example.comThis is not an email address',
    `${li}Waiting to go out. You need not stay here.`,
    `${ana}Invite sent`,
  ]);
  await expectAccessible(page);
  await retryUntil('The email did not go out');
  await tap(results, 'Resend');
  await retryUntil('still has not taken it');
  mailer.handOver = handOver;

  await test.step('what was not sent stays in the box, through a lost signal too', async () => {
    await tap(page, 'Edit the rest');
    await expect(box).toHaveValue('sam.example.com');
    await box.fill(sam);
    await cutNetwork(page);
    await tap(page, 'Send invite');
    await expect(results).toContainText('cannot reach');
    await restoreNetwork(page);
    await tap(page, 'Edit the rest');
    await tap(page, 'Send invite');
    await confirm(page, 'Done');
  });

  await expect(
    page.getByText('The email for 1 invite did not go out'),
  ).toBeVisible();
  await page.getByRole('radio', {name: 'Invited 3'}).click();
  const unsent = page.getByRole('group', {name: li});
  await expect(unsent).toContainText('Not emailed');
  await expectAccessible(page);
  mailer.handOver = () => Promise.reject(new SendFailure('unreachable'));
  await tap(unsent, 'Resend');
  await expect(unsent).toContainText('Sending');
  await expect(page.getByText('did not go out')).toBeHidden();
  await expectAccessible(page);
  mailer.handOver = handOver;
  clock.advance({minutes: 1});
  await expect(unsent).toContainText('Expires');
  for (const email of [ana, li, sam])
    expect(mailer.sent.filter(({to}) => to === email)).toHaveLength(1);

  await tap(page.getByRole('group', {name: sam}), 'Revoke');
  await confirm(page, 'Revoke');
  await expect(page.getByRole('radio', {name: 'Invited 2'})).toBeVisible();
  const revoked = await inviteCodeFor(mailer.sent, sam);
  expect((await anonymous.get(`/invites/${revoked}`)).status).toBe(404);
});

test('a pasted sheet is checked a person at a time, and a mistaken invite is shown', async ({
  company: {admin, leader, units},
  openAs,
}) => {
  const [ana, li, sam, boss] = ['ana', 'li', 'sam', 'boss'].map(name =>
    newAddress(name),
  );
  for (const email of [li, leader.email])
    await ok(
      admin.org.post('/invites', {email, role: 'admin', unitId: units.hq}),
    );
  const heading = 'Name\tEmail\tSite\tRole\tSupervisor';
  const samsRow = `Sam Okoro\t${sam}\tCrew 9\tWorker\t${boss}`;
  const page = await openAs(admin, {path: 'admin/members'});
  const rows = page.getByRole('dialog').getByRole('group');
  await tap(page, 'Invite people');
  await boxOf(page, 'Email addresses').fill(
    [
      'New starters\t\t\t\t',
      heading,
      `Ana Ruiz\t${ana}\tnorth region\tTeam leader\t${boss}`,
      `Li Wen\t${li}\tCrew 4\tWorker\t${boss}`,
      `Jo Park\t${leader.email}\tCrew 4\tWorker\t${boss}`,
      samsRow,
    ].join('\n'),
  );
  await tap(page, 'Preview');
  await expect(rows).toContainText([
    'Already invited as “Admin, HQ”',
    'There is no unit “Crew 9”',
    `Ana Ruiz${ana}Leader, North Region`,
    'Already a member (Leader, Crew 4)',
  ]);
  await expect(rows).toHaveCount(4);
  await expectAccessible(page);
  await tap(page, 'Revoke that invite');
  await tap(page, 'Send 2 invites');
  await expect(headingOf(page, '2 of 3 invites sent')).toBeVisible();
  expect((await ok(admin.org.get('/invites'))).items).toMatchObject([
    {email: ana, role: 'leader', unitId: units.region},
    {email: leader.email, role: 'admin', unitId: units.hq},
    {email: li, role: 'worker', unitId: units.crew},
  ]);
  await tap(page, 'Edit the rest');
  await expect(boxOf(page, 'Email addresses')).toHaveValue(
    `${heading}\n${samsRow}`,
  );
  await confirm(page, 'Cancel');

  await expect(
    page.getByText('1 open invite is to someone who has joined'),
  ).toBeVisible();
  await tap(page, 'Show');
  const mistaken = page.getByRole('group', {name: leader.email});
  await expect(mistaken).toContainText('Already a member as “Leader, Crew 4”');
  await page.getByRole('radio', {name: /^Active/}).click();
  await rowTitled(page, 'Jo Park').click();
  await expect(headingOf(page, 'Open invites')).toBeVisible();
  await tap(mistaken, 'Revoke');
  await confirm(page, 'Revoke');
  await expect(headingOf(page, 'Open invites')).toBeHidden();
});

test('an admin changes roles, deactivates and reactivates, and cannot remove the last admin', async ({
  company: {admin, worker, units},
  openAs,
}) => {
  const page = await openAs(admin, {viewport: DESK});
  const search = boxOf(page, 'Search name, email, role or unit');
  await openAdmin(page, 'Members');
  await search.fill('WORKER crew');
  await expect(page.getByRole('radio', {name: 'Active 1'})).toBeVisible();
  await rowTitled(page, 'Tama Reed').click();

  await tap(page, 'Add a role');
  await choose(page, 'Unit', 'HQ');
  await confirm(page, 'Save');
  await rowTitled(page, 'HQ').click();
  await page.getByRole('radio', {name: 'Leader'}).click();
  await expectAccessible(page);
  await confirm(page, 'Save');
  await rowTitled(page, 'Crew 4').click();
  await tap(page, 'Remove this role');
  await confirm(page, 'Remove');
  await choose(page, 'Primary unit', 'North Region');
  await expect
    .poll(async () => (await ok(worker.http.get('/me'))).memberships[0])
    .toMatchObject({
      roles: [{role: 'leader', unitId: units.hq}],
      primaryUnitId: units.region,
    });
  await expectAccessible(page);

  await test.step('the member’s open app follows', async () => {
    const phone = await openAs(worker);
    await tap(page, 'Deactivate');
    await confirm(page, 'Deactivate');
    await expect(headingOf(phone, 'No active membership')).toBeVisible();
    await expectAccessible(phone);
    await tap(page, 'Reactivate');
    await confirm(page, 'Reactivate');
    await tap(phone, 'Check again');
    await expect(headingOf(phone, 'Home')).toBeVisible();
  });

  await tap(page, 'Back');
  await search.fill('alex');
  await rowTitled(page, 'Alex Moore').click();
  const dialog = page.getByRole('dialog');
  for (const [way, button] of [
    ['Whole organisation', 'Remove'],
    ['Deactivate', 'Deactivate'],
  ] as const) {
    await rowTitled(page, way).click();
    await tap(dialog, button);
    await expect(dialog.getByRole('alert')).toContainText(
      'needs at least one admin',
    );
    await confirm(page, 'Cancel');
  }
});
