import {expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {
  buttonOf,
  historyOf,
  openList,
  rowOf,
  progressOf,
} from '../support/steps/submissions';

test('Acceptance check 8: Escalate moves a record up a unit and a priority, and is logged', async ({
  company,
  openAs,
}) => {
  const {leader, units} = company;
  const {id} = await company.submit();
  const page = await openAs(leader);
  await openList(page);
  await rowOf(page, 'Washout').click();

  await buttonOf(page, 'Escalate').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('group')).toHaveText([
    /Goes to.*North Region/,
    /Who is told.*Ravi Nair/,
    /New priority.*Low.*Medium/,
  ]);
  await expectAccessible(page);
  await buttonOf(dialog, 'Escalate').click();

  await expect(historyOf(page)).toContainText(
    'Jo Park escalated it from Crew 4 to North Region',
  );
  await expect(progressOf(page, 'With North Region')).toBeVisible();
  await expect(buttonOf(page, 'Escalate')).toBeHidden();
  expect(await ok(leader.org.get(`/submissions/${id}`))).toMatchObject({
    status: 'escalated',
    unitId: units.region,
    priority: 'medium',
    events: [
      {to: 'submitted'},
      {from: 'submitted', to: 'escalated', byMemberId: leader.id},
    ],
  });
});
