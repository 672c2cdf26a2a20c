import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {choose} from '../support/steps/admin';
import {
  notificationsOn,
  waitUntilRegistered,
  WITH_PUSH,
} from '../support/steps/alerts';
import {
  giveToUnit,
  publishForm,
  startFromExample,
} from '../support/steps/builder';
import {
  answerBox,
  loseSignal,
  onlyReportOf,
  openForm,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';
import {
  actElsewhere,
  actWithNote,
  buttonOf,
  historyOf,
  progressOf,
  rowOf,
} from '../support/steps/submissions';

test('“Which conveyor?” reaches the worker, whose answer reaches the leader', async ({
  company,
  openAs,
}) => {
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'medium',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  const record = await company.submit({answers: {what: 'A guard is off'}});
  await actElsewhere(company.leader, record, 'acknowledge');
  const [worker, leader] = await Promise.all([
    openAs(company.worker),
    openAs(company.leader, {viewport: DESK, path: `submissions/${record.id}`}),
  ]);

  await expect(
    leader.getByText('Tama Reed is told, and can read this and reply.'),
  ).toBeVisible();
  await leader.getByLabel('Add a comment').fill('Which conveyor?');
  await tap(leader, 'Send comment');
  await expect(historyOf(leader)).toContainText('Tama Reed was told');

  await expect(worker.getByRole('tab', {name: /Alerts.*1/})).toBeVisible();
  const asked = rowOf(worker, 'Jo Park: Which conveyor?');
  await expect(asked).toContainText('Reply');
  await expectAccessible(worker);
  await asked.click();
  await worker.getByLabel('Add a comment').fill('Number 2');
  await tap(worker, 'Send comment');
  await expect(historyOf(leader)).toContainText(/Jo Park was told.*Number 2/s);

  await worker.goBack();
  await expect(
    worker.getByRole('tab', {name: 'Alerts', exact: true}),
  ).toBeVisible();
  await expect(asked).toBeHidden();
  await actWithNote(leader, 'Close', 'Guard refitted');
  await expect(rowOf(worker, 'Jo Park: Guard refitted')).toContainText(
    'Closed',
  );
  await worker.getByRole('tab', {name: 'Alerts'}).click();
  await expect(rowOf(worker, 'Your report was closed')).toBeVisible();
  await expect(rowOf(worker, 'New comment on your report')).toBeVisible();
});

test('a region manager’s Escalate goes above them, with no signal too', async ({
  company,
  openInstalled,
}) => {
  const {id} = await company.submit();
  const page = await openInstalled(company.regionManager, {
    path: `submissions/${id}`,
  });
  await tap(page, 'Escalate');
  await cutNetwork(page);

  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('radio', {name: 'HQ'})).toBeChecked();
  await dialog.getByRole('radio', {name: 'North Region'}).click();
  await expect(dialog).toContainText('North Region is not above you.');
  await dialog.getByRole('radio', {name: 'HQ'}).click();
  await expect(dialog).toContainText(/Who is toldMere HallNew priority/);
  await expectAccessible(page);
  await tap(dialog, 'Escalate');
  await expect(progressOf(page, 'Not sent yet')).toBeVisible();
  await expect(buttonOf(page, 'I have this')).toBeHidden();

  await restoreNetwork(page);
  await expect(progressOf(page, 'With HQ')).toBeVisible();
  await expect(historyOf(page)).toContainText(
    /Ravi Nair escalated it from Crew 4 to HQ.*Medium.*Mere Hall \(HQ\) alerted/s,
  );
});

test('a complaint about a leader goes round them, and stays off Home and the lock screen', async ({
  company,
  server,
  openAs,
  openInstalled,
}) => {
  const team = await company.addUnit('People', company.units.hq);
  const dana = await company.addPerson('Dana Ruiz', [['manager', team]]);
  const everyone = /Dana Ruiz.*Mere Hall.*Alex Moore/;
  const secrets = /Speak up|shouts/;

  await test.step('the example leads the admin to choose who gets it', async () => {
    const admin = await openAs(company.admin, {
      viewport: DESK,
      path: 'admin/forms',
    });
    await startFromExample(admin, 'Speak up');
    await giveToUnit(admin, 'HQ');
    await tap(admin, 'Publish');
    await expect(
      admin.getByText('Choose the unit that gets these reports'),
    ).toBeInViewport();
    await choose(admin, 'Send reports to', 'People');
    await expect(admin.getByText('Who can read them').locator('..')).toHaveText(
      everyone,
    );
    await publishForm(admin);
  });

  const [worker, reader] = await Promise.all([
    openInstalled(company.worker),
    openInstalled(dana, {viewport: DESK, ...WITH_PUSH}),
  ]);
  await waitUntilRegistered(server, dana);

  await test.step('with no signal, the worker sees every reader before writing', async () => {
    await loseSignal(worker);
    await openForm(worker, 'Speak up');
    const readers = worker.getByRole('group', {
      name: 'Who can read this report',
    });
    await expect(readers).toBeInViewport({ratio: 1});
    await expect(readers).toHaveText(everyone);
    await expect(readers).not.toContainText(/Jo Park|Ravi Nair/);
    await expectAccessible(worker);
    await answerBox(worker, 'What happened?').fill('Jo shouts at us');
    await tap(worker, 'Back');
    await worker.getByRole('tab', {name: 'Home'}).click();
    const draft = rowOf(worker, 'Confidential report');
    await expect(draft).toContainText('1 of 5 answered');
    await expect(worker.getByText(secrets).filter({visible: true})).toHaveCount(
      0,
    );

    await draft.click();
    await question(worker, 'Is anyone at risk today?')
      .getByRole('radio', {name: 'Yes'})
      .click();
    await submitForm(worker);
    await expect(buttonOf(worker, 'Call Dana Ruiz')).toBeVisible();
    await expect(worker.getByText(secrets).filter({visible: true})).toHaveCount(
      0,
    );
  });

  await test.step('only its readers hear of it, and neither Home names it', async () => {
    await restoreNetwork(worker);
    await expect(worker.getByText(/Dana Ruiz.* alerted/)).toBeVisible();
    await expect
      .poll(() => notificationsOn(reader))
      .toEqual([expect.stringContaining('Confidential report')]);
    await expect(rowOf(reader, 'Confidential report')).toHaveCount(3);
    for (const page of [worker, reader])
      await expect(page.getByText(secrets).filter({visible: true})).toHaveCount(
        0,
      );
    await rowOf(reader, 'Confidential report').first().click();
    await expect(reader.getByText('Jo shouts at us')).toBeVisible();

    const {id} = await onlyReportOf(company.worker);
    const {org} = company.leader;
    expect((await ok(org.get('/submissions'))).items).toEqual([]);
    expect((await org.get(`/submissions/${id}`)).status).toBe(404);
  });
});
