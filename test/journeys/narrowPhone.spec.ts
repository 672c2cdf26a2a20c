import {cutNetwork, expect, test} from '../support/browser';
import {ok} from '../support/http';
import {makeJpeg} from '../support/images';
import {openProfile} from '../support/steps/account';
import {
  answerBox,
  attachPhotos,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';
import {openList, rowOf} from '../support/steps/submissions';

test('at 320 px, a worker who is moved and loses signal is told only what is so', async ({
  company,
  openInstalled,
}) => {
  const {admin, worker, units} = company;
  await company.addForm({
    name: 'Load check',
    unitIds: [units.hq],
    fields: [
      {key: 'kg', label: 'Weight', type: 'number', min: -1000, max: 25000},
      {key: 'before', label: 'Before', type: 'photo'},
      {key: 'after', label: 'After', type: 'photo'},
    ],
  });
  for (let count = 0; count < 5; count++) await company.submit();
  const yard = await company.addUnit('Yard', units.hq);
  const page = await openInstalled(worker, {
    viewport: {width: 320, height: 568},
  });
  const shortcut = page.getByRole('button', {name: 'Load check', exact: true});
  await expect(page.getByText(/^Waiting/)).toHaveCount(5);
  await shortcut.evaluate(button => button.scrollIntoView());
  await shortcut.click();

  await answerBox(page, 'Weight').fill('900');
  await expect(
    question(page, 'Weight').getByText('From -1000 to 25000'),
  ).toBeInViewport({ratio: 1});
  await attachPhotos(page, Array(10).fill(await makeJpeg()));
  await expect(question(page, 'Before')).toContainText('10 of 10');
  await expect(question(page, 'After')).toHaveText(
    /^AfterA report holds 10 photos, and other questions have them all/,
  );

  const readers = page.getByText('will be able to read this');
  await expect(readers).toContainText('Jo Park and 3 others');
  const roles = `/members/${worker.id}/roles`;
  await ok(admin.org.put(`${roles}/${yard}`, {role: 'worker'}));
  await ok(admin.org.delete(`${roles}/${units.crew}`));
  await expect(readers).toContainText(
    'The leaders, managers and admins of Crew 4',
  );
  await readers.scrollIntoViewIfNeeded();

  await cutNetwork(page);
  await submitForm(page);
  await expect(
    page.getByRole('heading', {name: '1 report in your outbox'}),
  ).toBeInViewport({ratio: 1});

  await openList(page);
  await tap(page, 'Filter');
  await tap(page, 'Export spreadsheet');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeInViewport({
    ratio: 0.7,
  });
});

test('at 320 px, a leader’s actions keep to their rows, and stay in view', async ({
  company,
  openAs,
}) => {
  await company.submit();
  const {id} = await company.submit();
  const page = await openAs(company.leader, {
    path: `submissions/${id}`,
    viewport: {width: 320, height: 568},
  });
  const placeOf = (name: string) =>
    page.getByRole('button', {name, exact: true}).boundingBox();
  const {y} = (await placeOf('Close'))!;
  for (const name of ['Acknowledge', 'Escalate'])
    expect(await placeOf(name)).toMatchObject({y, height: 56});

  await test.step('Select covers no row, and its bar takes the tab bar’s place', async () => {
    await tap(page, 'Back');
    await openList(page);
    const select = (await placeOf('Select'))!;
    const firstRow = (await rowOf(page, 'Washout').first().boundingBox())!;
    expect(select.y + select.height).toBeLessThan(firstRow.y);
    await tap(page, 'Select');
    await expect(page.getByRole('tablist')).toBeHidden();
    for (const [left, right] of [
      ['Stop selecting', 'Select all'],
      ['Close 0', 'Acknowledge 0'],
    ] as const)
      expect((await placeOf(left))!.y).toBe((await placeOf(right))!.y);
    await tap(page, 'Stop selecting');
    await expect(page.getByRole('tablist')).toBeVisible();
  });

  await test.step('a PIN’s keys and the way out need no scrolling', async () => {
    await openProfile(page);
    await page.getByRole('button', {name: /^Switch person/}).click();
    for (const words of ['Choose a PIN', 'Cancel'])
      await expect(page.getByText(words)).toBeInViewport({ratio: 1});
  });
});
