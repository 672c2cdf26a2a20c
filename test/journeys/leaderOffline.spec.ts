import {
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {question} from '../support/steps/forms';
import {
  actElsewhere,
  actWithNote,
  buttonOf,
  expectConnection,
  historyOf,
  openList,
  rowOf,
  progressOf,
} from '../support/steps/submissions';

test('a leader with no signal acts in order, and keeps their note when they lose a race', async ({
  company,
  openInstalled,
}) => {
  const {leader, regionManager} = company;
  const won = await company.submit({answers: {what: 'Frayed strop'}});
  const lost = await company.submit({answers: {what: 'Hung-up tree'}});
  const page = await openInstalled(leader);
  await openList(page);
  await rowOf(page, 'Frayed strop').waitFor();
  await cutNetwork(page);
  await expectConnection(page, 'Offline');

  await test.step('a record that was never opened can be read and worked', async () => {
    await rowOf(page, 'Frayed strop').click();
    await expect(question(page, 'What is the hazard?')).toContainText(
      'Frayed strop',
    );
    await buttonOf(page, 'Acknowledge').dblclick();
    await page.getByLabel('Add a comment').fill('Tagged out');
    await buttonOf(page, 'Send comment').click();
    await actWithNote(page, 'Close', 'Replaced');
    await expect(historyOf(page).getByRole('listitem')).toHaveText([
      /Received/,
      /You acknowledged it.*Not sent yet/,
      /You commented.*Not sent yet.*Tagged out/,
      /You closed it.*Not sent yet.*Replaced/,
    ]);
    await buttonOf(page, 'Back').click();
    await expect(rowOf(page, 'Frayed strop')).toContainText('Not sent yet');
  });

  await rowOf(page, 'Hung-up tree').click();
  await actWithNote(page, 'Escalate', 'Needs the big winch');
  await actElsewhere(regionManager, lost, 'escalate');
  await restoreNetwork(page);

  const refusal = page.getByRole('alert');
  await expect(refusal).toHaveText(
    /Ravi Nair escalated this first.*Needs the big winch/,
  );
  await expect(progressOf(page, 'With North Region')).toBeVisible();
  await expectAccessible(page);
  await buttonOf(refusal, 'Add as a comment').click();
  await expect(historyOf(page)).toContainText(
    /Jo Park commented.*\sTama Reed was told.*Needs the big winch/,
  );
  await expect(refusal).toBeHidden();

  await expect
    .poll(() => ok(leader.org.get(`/submissions/${won.id}`)))
    .toMatchObject({
      events: [
        {action: 'submit'},
        {action: 'acknowledge'},
        {action: 'close', note: 'Replaced'},
      ],
      comments: [{text: 'Tagged out'}],
    });
});

test('a manager whose dialog is overtaken neither moves the record a second level nor closes it unseen', async ({
  company,
  openAs,
}) => {
  const record = await company.submit();
  const page = await openAs(company.regionManager);
  await openList(page);
  await rowOf(page, 'Washout').click();
  await buttonOf(page, 'Escalate').click();

  await actElsewhere(company.leader, record, 'escalate');
  await buttonOf(page, 'I have this').waitFor();
  await buttonOf(page.getByRole('dialog'), 'Escalate').click();

  await expect(page.getByRole('alert')).toContainText(
    'Jo Park escalated this first',
  );
  expect(
    await ok(company.leader.org.get(`/submissions/${record.id}`)),
  ).toMatchObject({unitId: company.units.region, priority: 'medium'});
  await buttonOf(page, 'Got it').click();

  const dialog = page.getByRole('dialog');
  await buttonOf(page, 'Close').click();
  await dialog.getByRole('textbox').fill('Graded');
  await ok(
    company.worker.org.post(`/submissions/${record.id}/comments`, {
      id: crypto.randomUUID(),
      text: 'It is worse than I said',
      seenAt: record.updatedAt,
    }),
  );
  await buttonOf(dialog, 'Close').click();
  await expect(page.getByRole('alert')).toHaveText(
    /Since you last saw it.*Tama Reed commented.*Arrived late.*It is worse.*Graded/,
  );
  await expectAccessible(page);
  await buttonOf(page, 'Close anyway').click();
  await buttonOf(dialog, 'Close').click();
  await expect(historyOf(page)).toContainText(
    /Ravi Nair closed it.*\sTama Reed was told.*Graded/,
  );
  await expect(page.getByRole('alert')).toBeHidden();
});
