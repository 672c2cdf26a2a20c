import {renewRevision} from '../../server/src/organisations/changeOrganisation';
import {DESK, expect, expectAccessible, signIn} from '../support/browser';
import {testWithSmtp as test} from '../support/browser/withSmtp';
import {addCompany, type Company} from '../support/company';
import {ok} from '../support/http';
import {openProfile, signOut} from '../support/steps/account';
import {
  deliveriesOf,
  notificationsOn,
  tapNotification,
  waitUntilRegistered,
  WITH_PUSH,
} from '../support/steps/alerts';
import {tap} from '../support/steps/forms';
import {historyOf, rowOf} from '../support/steps/submissions';

const pushToLeaders = (company: Company): Promise<string> =>
  company.addRule({
    condition: {kind: 'always'},
    priority: 'medium',
    channels: ['push'],
    recipientRoles: ['leader'],
  });

test('silence climbs the tree on screen, until someone takes the report', async ({
  server,
  smtp,
  company,
  openAs,
}) => {
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'critical',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  const base = await openAs(company.baseManager, {
    path: 'alerts',
    viewport: DESK,
  });
  const report = await company.submit();
  const worker = await openAs(company.worker, {
    path: `submissions/${report.id}`,
  });
  await expect(historyOf(worker)).toContainText(
    /Jo Park \(Crew 4\) alerted.*North Region\) will be alerted/s,
  );

  server.clock.advance({minutes: 5});
  await expect(historyOf(worker)).toContainText(
    /Ravi Nair \(North Region\) alerted.*HQ\) will be alerted/s,
  );
  await expect(
    base.getByRole('heading', {name: 'No alerts yet'}),
  ).toBeVisible();
  await expectAccessible(base);

  server.clock.advance({minutes: 5});
  const alert = rowOf(base, 'No response at Crew 4');
  await expect(alert).toHaveAccessibleName(
    /Unread Hazard #1 Critical.*Overdue/,
  );
  await expect
    .poll(() => smtp.received.map(({to}) => to))
    .toContain(company.baseManager.email);
  await tap(worker, 'Back');
  await expect(rowOf(worker, 'Overdue')).toBeVisible();
  await expectAccessible(base);

  await alert.click();
  await tap(base, 'Acknowledge');
  await expect(rowOf(worker, 'Mere Hall has it')).toContainText('Acknowledged');
  await base.goBack();
  await expect(alert).toHaveAccessibleName(
    /^Hazard #1 Critical.*Mere Hall has it/,
  );
});

test('a banner stays until push is allowed, and only a push that was shown counts as sent', async ({
  server,
  company,
  openInstalled,
}) => {
  await pushToLeaders(company);
  const page = await openInstalled(company.leader, {
    permissions: [],
    path: 'alerts',
  });
  const banner = page
    .getByRole('status')
    .filter({hasText: 'Email and text alerts still apply'});
  await tap(banner, 'Turn on');
  await expect(page.getByRole('dialog')).toContainText(
    'This browser blocks them',
  );
  await expectAccessible(page);

  await page.context().grantPermissions(['notifications']);
  await tap(page, 'Done');
  await expect(banner).toBeHidden();
  await expect(
    page.getByText('When it is closed, text and email reach you'),
  ).toBeVisible();
  await waitUntilRegistered(server, company.leader);

  const display = await page.evaluateHandle(() => {
    const state = {refused: false};
    ServiceWorkerRegistration.prototype.showNotification = async () => {
      state.refused = true;
      throw new Error('Not shown');
    };
    return state;
  });
  const {id} = await company.submit();
  await expect.poll(() => display.evaluate(({refused}) => refused)).toBe(true);
  await expect(rowOf(page, 'New at Crew 4')).toBeVisible();
  await expectAccessible(page);
  expect(await deliveriesOf(company.leader, id)).toEqual(['push pending']);

  await page.reload();
  await expect
    .poll(() => deliveriesOf(company.leader, id))
    .toEqual(['push sent']);
});

test('notices say only what reaches a leader with her own settings', async ({
  company: {leader},
  openInstalled,
}) => {
  const set = (change: object): Promise<unknown> =>
    ok(leader.org.patch(`/members/${leader.id}`, change));
  const denied = await openInstalled(leader, {permissions: [], path: 'alerts'});
  const allowed = await openInstalled(leader, {...WITH_PUSH, path: 'alerts'});

  for (const [change, withoutPush, whenClosed] of [
    [
      {optIn: {email: false}},
      'Texts still come',
      'only high and critical alerts reach you, by text',
    ],
    [
      {optIn: {sms: false}},
      'With your settings, only critical',
      'only critical alerts reach you',
    ],
    [
      {optIn: {email: true, sms: true}, phone: null},
      'Email alerts still apply',
      'email reaches you',
    ],
  ] as const) {
    await set(change);
    await expect(
      denied
        .getByText(`on this device. ${withoutPush}`)
        .filter({visible: true}),
    ).toBeVisible();
    await expect(
      allowed.getByText(`When it is closed, ${whenClosed}`),
    ).toBeVisible();
  }
  await set({optIn: {email: false, push: false}});
  await expect(
    allowed.getByText('With your settings, only critical alerts reach you.'),
  ).toBeVisible();
  await expectAccessible(allowed);
});

test('a tapped push opens its report, also from a closed app and in another organisation', async ({
  server,
  company,
  openInstalled,
}) => {
  const {db} = server.database;
  const other = await addCompany(server);
  await db
    .updateTable('members')
    .set({userId: company.leader.userId})
    .where('id', '=', other.leader.id)
    .execute();
  await renewRevision(db, other.id);
  await Promise.all([company, other].map(pushToLeaders));
  let page = await openInstalled(company.leader, WITH_PUSH);
  const device = page.context();
  await rowOf(page, 'Kauri Forestry').first().click();
  await waitUntilRegistered(server, company.leader);

  for (const [organisation, what, closed] of [
    [company, 'Loose rock', false],
    [other, 'Oil on the ramp', false],
    [other, 'Frayed rope', true],
    [company, 'Wasp nest', true],
  ] as const) {
    const {id} = await organisation.submit({answers: {what}});
    await expect
      .poll(() => deliveriesOf(organisation.admin, id))
      .toEqual(['push sent']);
    if (closed) await page.close();
    page = await tapNotification(device);
    await expect(
      page.getByRole('group', {name: 'What is the hazard?'}),
    ).toContainText(what);
  }
});

test("the next person on a device sees none of the last one's pushes", async ({
  server,
  company,
  openInstalled,
}) => {
  const {leader, worker} = company;
  await pushToLeaders(company);
  const page = await openInstalled(leader, WITH_PUSH);
  await waitUntilRegistered(server, leader);
  const first = await company.submit();
  await expect
    .poll(() => deliveriesOf(leader, first.id))
    .toEqual(['push sent']);
  expect(await notificationsOn(page)).toHaveLength(1);

  await openProfile(page);
  await signOut(page);
  await expect.poll(() => notificationsOn(page)).toEqual([]);
  await signIn(page, server, worker);
  await waitUntilRegistered(server, worker);

  const second = await company.submit();
  await expect
    .poll(() => ok(leader.org.get(`/submissions/${second.id}`)))
    .toMatchObject({deliveries: [], skipped: [{cause: 'no_device'}]});
  expect(await notificationsOn(page)).toEqual([]);
});
