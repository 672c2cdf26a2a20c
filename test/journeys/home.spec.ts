import {randomUUID} from 'node:crypto';
import {homePaths} from '../../bench/live/reload';
import {addRecords} from '../../server/test/lists/records';
import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {addOrganisation} from '../support/organisation';
import {answerBox, tap} from '../support/steps/forms';
import {
  actElsewhere,
  expectConnection,
  rowOf,
  searchBox,
} from '../support/steps/submissions';

test('a new organisation is shown its first steps', async ({
  server,
  openAs,
}) => {
  const organisation = await addOrganisation(server);
  const page = await openAs(
    await organisation.addPerson('Alex Moore', [['admin', null]]),
  );
  await expect(rowOf(page, 'Build your first form')).toBeVisible();
  await expectAccessible(page);
  await rowOf(page, 'Create your first unit').click();
  await expect(page).toHaveURL(/admin\/units$/);
});

test('a draft shows its progress, opens, and is discarded only after a question', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.worker);
  await tap(page, 'Hazard');
  await answerBox(page, 'What is the hazard?').fill('Hung-up tree');
  await tap(page, 'Back');

  const draft = rowOf(page, '1 of 2 answered');
  await tap(page, 'Discard the draft of Hazard');
  await tap(page, 'Cancel');
  await expectAccessible(page);
  await draft.click();
  await expect(answerBox(page, 'What is the hazard?')).toHaveValue(
    'Hung-up tree',
  );
  await tap(page, 'Back');
  await tap(page, 'Discard the draft of Hazard');
  await tap(page, 'Discard');
  await expect(draft).toBeHidden();
});

test("a new alert is counted at once, and does not take the place of the row under a leader's pointer", async ({
  company,
  openAs,
}) => {
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'medium',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  const injury = await company.addForm({
    name: 'Injury report',
    unitIds: [company.units.hq],
    defaultPriority: 'critical',
    fields: [{key: 'what', label: 'What happened?', type: 'text'}],
  });
  await company.submit();
  const page = await openAs(company.leader, {viewport: DESK});
  const alerts = rowOf(page, 'New at Crew 4');
  await expect(alerts).toHaveText([/Hazard/]);

  // Moved from inside the page, so that a slow machine leaves no pause between moves.
  const wiggle = await alerts.evaluate(row => {
    const move = (): boolean =>
      row.dispatchEvent(new PointerEvent('pointermove', {bubbles: true}));
    move();
    return window.setInterval(move, 100);
  });
  await company.submit({form: injury});
  await expect(
    page.getByRole('button', {name: '2 Unacknowledged alerts'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: '2 Need action'})).toBeVisible();
  await expectAccessible(page);
  await expect(alerts).toHaveText([/Hazard/]);

  await page.evaluate(timer => clearInterval(timer), wiggle);
  await expect(alerts).toHaveText([/Injury report.*Critical/, /Hazard/]);
  await alerts.first().click();
  await expect(
    page.getByRole('heading', {name: 'Injury report', level: 1}),
  ).toBeVisible();
});

test('Home keeps what is serious in sight until it is closed, and each figure opens its list', async ({
  server,
  company,
  openAs,
  openInstalled,
}) => {
  const {leader, baseManager} = company;
  const leadingAdmin = await company.addPerson('Claire Dunn', [
    ['admin', null],
    ['leader', await company.addUnit('Workshop', company.units.hq)],
  ]);
  const weekAgo = new Date(server.clock.now().getTime() - 8.5 * 86_400_000);
  const [crushed = '', ankle] = await addRecords(server, company, [
    {priority: 'critical', answers: {what: 'Crushed leg'}},
    {
      priority: 'high',
      status: 'acknowledged',
      handlerId: leader.id,
      submittedAt: weekAgo.toISOString(),
      answers: {what: 'Twisted ankle'},
    },
    {answers: {what: 'Rut at gate 3'}},
    {filedItself: true, waitingSince: null, answers: {what: 'Clean check'}},
  ]);
  const page = await openInstalled(baseManager, {viewport: DESK});
  const serious = page
    .getByRole('group', {name: 'Serious and open'})
    .getByRole('button');
  const rows = rowOf(page, /#\d/);
  const goHome = () => page.getByRole('tab', {name: 'Home'}).click();
  await expect(serious).toHaveText([
    /Crushed leg#1 • Crew 4.*Waiting/,
    /Twisted ankle#2.*Quiet for 8 days/,
  ]);
  await expect(rowOf(page, 'Rut at gate 3')).toContainText('Hazard #3');
  await expect(rowOf(page, 'Clean check')).toBeHidden();
  await expectAccessible(page);

  await test.step('an admin who also leads has it as a figure', async () => {
    const theirs = await openAs(leadingAdmin);
    await tap(theirs, '1 Serious and waiting');
    await expect(rowOf(theirs, /#\d/)).toHaveText([/Crushed leg/]);
  });

  await test.step('an admin sees it only while it waits', async () => {
    const admins = await openAs(company.admin);
    const title = admins.getByText('Serious and waiting');
    await expect(
      admins
        .getByRole('group', {name: 'Serious and waiting'})
        .getByRole('button'),
    ).toHaveText([/Crushed leg/]);
    await expect(title).toHaveCount(1);
    await actElsewhere(
      leader,
      {id: crushed, unitId: company.units.crew},
      'acknowledge',
    );
    await expect(rowOf(admins, 'Crushed leg')).toHaveText([/Acknowledged/]);
    await expect(title).toBeHidden();
    await expect(serious.first()).toContainText('Jo Park has it');
  });

  await test.step('a comment ends a quiet spell', async () => {
    const comment = {id: randomUUID(), text: 'Physio is booked'};
    await ok(leader.org.post(`/submissions/${ankle}/comments`, comment));
    await expect(serious.last()).toContainText('Jo Park has it');
  });

  await searchBox(page).fill('ankle');
  await page.keyboard.press('Enter');
  await expect(rows).toHaveText([/Twisted ankle/]);
  for (const [figure, listed] of [
    ['2 Serious and open', [/Crushed leg/, /Twisted ankle/]],
    ['1 Needs action', [/Rut at gate 3/]],
    ['1 Filed today', [/Clean check/]],
  ] as const) {
    await goHome();
    await tap(page, figure);
    await expect(rows).toHaveText(listed);
    await expect(searchBox(page)).toHaveValue('');
  }

  await test.step('a reconnect asks for just what the benchmark does', async () => {
    await goHome();
    await cutNetwork(page);
    await expectConnection(page, 'Offline');
    const asked = new Set<string>();
    page.on('request', request =>
      asked.add(request.url().split(company.id)[1] ?? ''),
    );
    await restoreNetwork(page);
    await expect
      .poll(() => asked)
      .toEqual(new Set(homePaths({id: baseManager.id, role: 'manager'})));
  });
});
