import {DESK, expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {
  actWithNote,
  buttonOf,
  expectConnection,
  historyOf,
  openList,
  rowOf,
  progressOf,
} from '../support/steps/submissions';

test('a record climbs from crew to region to HQ, and three windows follow by themselves', async ({
  company,
  openAs,
}) => {
  const windows = await Promise.all([
    openAs(company.leader),
    openAs(company.regionManager),
    openAs(company.baseManager, {viewport: DESK}),
  ]);
  const [crew, region, base] = windows;
  for (const page of windows) {
    await openList(page);
    await expectConnection(page, 'Live');
  }

  await company.submit();
  for (const page of windows)
    await expect(rowOf(page, 'Washout')).toContainText('Waiting');

  await test.step('the crew hands it to the region', async () => {
    await rowOf(crew, 'Washout').click();
    await actWithNote(crew, 'Escalate', 'We have no grader');
    for (const page of [region, base])
      await expect(rowOf(page, 'Washout')).toHaveText(
        /Medium.*With North Region/,
      );
    await rowOf(region, 'Washout').click();
    await expect(historyOf(region)).toContainText('We have no grader');
    await expect
      .poll(
        async () => (await ok(company.regionManager.org.get('/alerts'))).items,
      )
      .toMatchObject([{kind: 'hop', read: true}]);
    await buttonOf(region, 'I have this').click();
    await expect(progressOf(crew, 'Ravi Nair has it')).toBeVisible();
    await expect(rowOf(base, 'Washout')).toBeHidden();
  });

  await test.step('the region hands it to HQ, where it can go no higher', async () => {
    await actWithNote(region, 'Escalate');
    await expect(progressOf(crew, 'With HQ')).toBeVisible();
    await expect(rowOf(base, 'Washout')).toHaveText(/High.*With HQ/);
    await rowOf(base, 'Washout').click();
    await expect(buttonOf(base, 'Escalate')).toBeDisabled();
    await expect(base.getByText('HQ is the top unit')).toBeVisible();
    await expect(historyOf(base)).toContainText(
      /Mere Hall \(HQ\) will be reminded in \d+ min/,
    );
    await expectAccessible(base);
  });

  await test.step('the crew still has a say, until HQ closes it', async () => {
    const comment = crew.getByLabel('Add a comment');
    await comment.fill('The road is coned off');
    await buttonOf(crew, 'Send comment').click();
    await expect(historyOf(base)).toContainText('The road is coned off');
    await comment.fill('One more thing');
    await actWithNote(base, 'Close', 'Culvert replaced');
    for (const page of windows)
      await expect(progressOf(page, 'Closed by Mere Hall')).toBeVisible();
    await expect(comment).toHaveValue('One more thing');
  });

  await expect(historyOf(crew).getByRole('listitem')).toHaveText([
    /Received from Tama Reed/,
    /Nobody was alerted.*Below high priority only a rule/,
    /Jo Park escalated it from Crew 4 to North Region.*Medium/,
    /Ravi Nair \(North Region\) alerted.*Email sent/s,
    /Ravi Nair took it on/,
    /Ravi Nair escalated it from North Region to HQ.*High/,
    /Mere Hall \(HQ\) alerted.*Email sent • Text sent$/s,
    /Jo Park commented/,
    /Mere Hall closed it.*\sTama Reed was told.*Culvert replaced/,
  ]);

  await test.step('words begun before the close still arrive, as late', async () => {
    await buttonOf(crew, 'Send comment').click();
    await expect(historyOf(base)).toContainText(/Arrived late.*One more thing/);
    await expect(buttonOf(crew, 'Send comment')).toBeHidden();
  });
});
