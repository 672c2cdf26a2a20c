import {DESK, expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {boxOf, errorBeside} from '../support/steps/account';
import {
  addUnit,
  choose,
  confirm,
  openAdmin,
  rowTitled,
  selectOf,
} from '../support/steps/admin';
import {tap} from '../support/steps/forms';
import {buttonOf} from '../support/steps/submissions';

test('an admin adds, renames, moves, archives and restores units', async ({
  company: {admin, units, addForm},
  openAs,
}) => {
  await addForm({
    name: 'Pre-start',
    unitIds: [units.region],
    fields: [{key: 'ok', label: 'All well?', type: 'yesNo'}],
  });
  const page = await openAs(admin, {viewport: DESK});
  await openAdmin(page, 'Units');
  await addUnit(page, 'Sawmill', 'Top of the tree');
  await expect(rowTitled(page, 'Sawmill')).toContainText('No leader');
  await expect(rowTitled(page, 'Crew 4')).toHaveText('Crew 42 members');
  await expectAccessible(page);

  await test.step('a unit cannot go under itself, and the new name is kept', async () => {
    await rowTitled(page, 'North Region').click();
    await expect(rowTitled(page, 'Ravi Nair')).toContainText('Manager');
    await expect(
      page.getByText('Move or archive the units under it'),
    ).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Rename or move');
    await boxOf(page, 'Unit name').fill('Northland');
    await choose(page, 'Sits under', 'Crew 4');
    await tap(page, 'Save');
    await expect(errorBeside(selectOf(page, 'Sits under'))).toHaveText(
      'A unit cannot move under itself',
    );
    await expectAccessible(page);
    await choose(page, 'Sits under', 'Sawmill');
    await expect(page.getByRole('dialog')).toContainText(
      'Ravi Nair, Jo Park, Tama Reed will no longer be able to fill in: Hazard.',
    );
    await confirm(page, 'Save');
    await tap(page, 'Back');
    await expect(rowTitled(page, 'Northland')).toBeVisible();
    await tap(page, 'Units under Sawmill');
    await expect(rowTitled(page, 'Northland')).toBeHidden();
  });

  await test.step('a search looks inside closed branches', async () => {
    await boxOf(page, 'Search units').fill('crew');
    await expect(rowTitled(page, 'Crew 4')).toContainText('Under Northland');
    await rowTitled(page, 'Crew 4').click();
  });

  await tap(page, 'Archive');
  await expect(page.getByRole('dialog')).toContainText(
    'Jo Park, Tama Reed will no longer be able to fill in: Pre-start.',
  );
  await confirm(page, 'Archive');
  await tap(page, 'Back');
  await expect(page.getByText('Nothing matches “crew”')).toBeVisible();
  await page.getByRole('checkbox', {name: 'Archived'}).click();
  await rowTitled(page, 'Crew 4').click();
  await tap(page, 'Restore');
  await confirm(page, 'Restore');
  expect((await ok(admin.org.get('/units'))).items).toContainEqual(
    expect.objectContaining({id: units.crew, archived: false}),
  );

  await test.step('the organisation’s settings', async () => {
    await page.getByRole('tab', {name: 'Admin'}).click();
    await expectAccessible(page);
    await tap(page, 'Edit the organisation');
    await boxOf(page, 'Time zone').fill('america/new york');
    await boxOf(page, 'Country').fill('USA');
    await tap(page, 'Save');
    await expect(errorBeside(boxOf(page, 'Country'))).toContainText(
      'two-letter',
    );
    await boxOf(page, 'Country').fill('us');
    await confirm(page, 'Save');
    await expect(page.getByText('America/New_York')).toBeVisible();
  });
});

test('the admin of one unit is offered only what they may do', async ({
  company,
  openAs,
}) => {
  const {crew, hq} = company.units;
  const admin = await company.addPerson('Li Wen', [['admin', crew]]);
  await company.addPerson('Sam Okoro', [
    ['worker', crew],
    ['worker', hq],
  ]);
  const page = await openAs(admin, {viewport: DESK, path: 'admin'});
  await rowTitled(page, 'Units').click();
  await expect(rowTitled(page, 'Crew 4')).toContainText('Under North Region');
  await expect(rowTitled(page, 'HQ')).toBeHidden();

  await rowTitled(page, 'Crew 4').click();
  await tap(page, 'Rename');
  await boxOf(page, 'Unit name').fill('Crew 5');
  await expect(selectOf(page, 'Sits under')).toBeHidden();
  await confirm(page, 'Save');

  await rowTitled(page, 'Sam Okoro').click();
  await expect(page.getByText('roles outside your units')).toBeVisible();
  await expect(rowTitled(page, 'Crew 5')).toBeVisible();
  await expect(rowTitled(page, 'HQ')).toBeHidden();
  await expect(buttonOf(page, 'Deactivate')).toBeHidden();

  await page.getByRole('tab', {name: 'Admin'}).click();
  await expect(rowTitled(page, 'Forms')).toBeVisible();
  await expect(rowTitled(page, 'Alert rules')).toBeHidden();
  await expect(buttonOf(page, 'Edit the organisation')).toBeHidden();
});
