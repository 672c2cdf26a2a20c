import {expect, expectAccessible, signIn, test} from '../support/browser';
import {buttonOf, openList} from '../support/steps/submissions';

test("Acceptance check 9: a direct link to another worker's submission is denied", async ({
  company,
  server,
  openApp,
}) => {
  const {id} = await company.submit();
  const crewmate = await company.addPerson('Ana Ruiz', [
    ['worker', company.units.crew],
  ]);

  const page = await openApp({path: `submissions/${id}`});
  await signIn(page, server, crewmate);

  await expect(
    page.getByRole('heading', {name: 'Access denied'}),
  ).toBeVisible();
  await expect(page.getByText('Washout')).toHaveCount(0);
  await expectAccessible(page);

  await buttonOf(page, 'Back').click();
  await openList(page);
  await expect(
    page.getByRole('heading', {name: 'No submissions yet'}),
  ).toBeVisible();
});
