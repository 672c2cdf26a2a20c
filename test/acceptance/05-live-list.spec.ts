import {expect, expectAccessible, test} from '../support/browser';
import {expectConnection, openList, rowOf} from '../support/steps/submissions';

test("Acceptance check 5: a submission appears in the leader's open list by itself", async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.leader);
  await openList(page);
  await expect(
    page.getByRole('heading', {name: 'Nothing needs you'}),
  ).toBeVisible();
  await expectConnection(page, 'Live');

  await company.submit({answers: {what: 'Washout at gate 3'}});

  const row = rowOf(page, 'Washout at gate 3');
  await expect(row).toBeVisible({timeout: 5000});
  await expect(row).toHaveText(/Hazard.*Low.*Crew 4 • Tama Reed.*Waiting/);
  await expect(page.getByRole('radio', {name: 'Needs action 1'})).toBeChecked();
  await expectAccessible(page);
});
