import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {makeJpeg} from '../support/images';
import {
  answerBox,
  attachPhotos,
  openForm,
  submitForm,
} from '../support/steps/forms';
import {
  actWithNote,
  buttonOf,
  expectConnection,
  historyOf,
  openList,
  rowOf,
  progressOf,
} from '../support/steps/submissions';

const WHAT = 'Power line down across the skid';

test('a report made with no signal goes from the field to the leader and on to the manager above', async ({
  company,
  server,
  openAs,
  openInstalled,
}) => {
  await company.addRule({
    templateId: company.hazard.id,
    condition: {kind: 'always'},
    priority: 'high',
    channels: ['email', 'sms', 'push'],
    recipientRoles: ['leader'],
  });
  const [worker, leader, manager] = await Promise.all([
    openInstalled(company.worker),
    openInstalled(company.leader, {permissions: ['notifications']}),
    openAs(company.regionManager, {viewport: DESK}),
  ]);
  for (const page of [leader, manager]) {
    await openList(page);
    await expectConnection(page, 'Live');
  }

  await test.step('the worker submits offline, and can open the queued report', async () => {
    await openForm(worker, 'Hazard');
    await cutNetwork(worker);
    await answerBox(worker, 'What is the hazard?').fill(WHAT);
    await attachPhotos(worker, [await makeJpeg()]);
    await submitForm(worker);
    await openList(worker);
    await expect(worker.getByRole('radio')).toHaveCount(0);
    await expect(rowOf(worker, WHAT)).toContainText('Not sent yet');
    await rowOf(worker, WHAT).click();
    await expect(
      progressOf(worker, 'Nobody has been told yet. It is saved'),
    ).toBeVisible();
    await expect(buttonOf(worker, 'Photo 1')).toBeVisible();
    await expectAccessible(worker);
    await expect(rowOf(leader, WHAT)).toHaveCount(0);
  });

  await test.step('signal returns: the row appears and the leader is alerted', async () => {
    await restoreNetwork(worker);
    await expect(rowOf(leader, WHAT)).toHaveText(/High.*Waiting/);
    await expect(leader.getByRole('tab', {name: 'Alerts, 1'})).toBeVisible();
    await expect(historyOf(worker)).toContainText(
      /Jo Park \(Crew 4\) alerted.*Email sent • Push sent • Text sent/s,
    );
    await expect(historyOf(worker)).toContainText(
      'Ravi Nair (North Region) will be alerted',
    );
    await expect(buttonOf(worker, 'Photo 1')).toBeVisible();
    await expect(buttonOf(worker, 'Withdraw')).toBeVisible();
    expect(
      server.smsSender.sent.filter(({to}) => to === company.leader.phone),
    ).toHaveLength(1);
  });

  await test.step('the leader acknowledges, then escalates', async () => {
    await rowOf(leader, WHAT).click();
    await expect(buttonOf(leader, 'Photo 1')).toBeVisible();
    await buttonOf(leader, 'Acknowledge').click();
    await expect(progressOf(worker, 'Jo Park has it')).toBeVisible();
    await expect(buttonOf(worker, 'Withdraw')).toBeHidden();
    await expect(worker.getByLabel('Add a comment')).toBeHidden();
    await actWithNote(leader, 'Escalate', 'The lines company must isolate it');
  });

  await test.step('the manager closes it, and the worker reads what was done', async () => {
    await expect(rowOf(manager, WHAT)).toHaveText(
      /Critical.*With North Region/,
    );
    await rowOf(manager, WHAT).click();
    await actWithNote(manager, 'Close', 'Line isolated and lifted');
    await expect(progressOf(worker, 'Closed by Ravi Nair')).toBeVisible();
    await expect(historyOf(worker)).toContainText('Line isolated and lifted');
  });

  await test.step('a second report, sent by mistake, is withdrawn', async () => {
    await company.submit({answers: {what: 'Sent twice'}});
    await expect(rowOf(manager, 'Sent twice')).toBeVisible();
    await buttonOf(worker, 'Back').click();
    await rowOf(worker, 'Sent twice').click();
    await actWithNote(worker, 'Withdraw');
    await expect(historyOf(worker)).toContainText('Tama Reed withdrew it');
    await expect(rowOf(manager, 'Sent twice')).toBeHidden();
  });
});
