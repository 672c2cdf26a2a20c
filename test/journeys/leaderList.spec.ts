import type {Priority} from '@crewline/domain';
import {DESK, expect, expectAccessible, PHONE, test} from '../support/browser';
import type {Company} from '../support/company';
import {ok} from '../support/http';
import type {TestForm} from '../support/organisation';
import {
  actElsewhere,
  buttonOf,
  expectConnection,
  openList,
  rowOf,
  showAll,
} from '../support/steps/submissions';

function addInjuryForm(
  company: Company,
  defaultPriority: Priority,
): Promise<TestForm> {
  return company.addForm({
    name: 'Injury',
    unitIds: [company.units.hq],
    defaultPriority,
    fields: [{key: 'what', label: 'What happened?', type: 'text'}],
  });
}

test('a long list scrolls on, and live changes move nothing that the reader is looking at', async ({
  company,
  openAs,
}) => {
  const submit = (what: string) => company.submit({answers: {what}});
  const records = [];
  for (let number = 0; number < 55; number++)
    records.push(await submit(`Rut ${number}.`));
  const page = await openAs(company.leader);
  await openList(page);
  await expectConnection(page, 'Live');

  const reading = rowOf(page, 'Rut 50.');
  await rowOf(page, 'Rut 53.').hover();
  await page.mouse.wheel(0, 200);
  await expect(rowOf(page, 'Rut 54.')).not.toBeInViewport();
  await reading.hover();
  const place = await reading.boundingBox();

  await actElsewhere(company.regionManager, records[51]!, 'acknowledge');
  await submit('Fresh slip');
  await expect(rowOf(page, 'Rut 51.')).toContainText('Left this list');
  await expect(buttonOf(page, '1 new submission')).toBeVisible();
  expect(await reading.boundingBox()).toEqual(place);

  await buttonOf(page, '1 new submission').click();
  await expect(rowOf(page, 'Fresh slip')).toBeInViewport();
  await expect(rowOf(page, 'Rut 51.')).toBeHidden();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(rowOf(page, 'Rut 0.')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
});

test('routine records are acknowledged and closed together, and serious ones are left out', async ({
  company,
  openAs,
}) => {
  const injury = await addInjuryForm(company, 'high');
  await company.submit({form: injury, answers: {what: 'Cut hand'}});
  for (const what of ['Rut 1', 'Rut 2', 'Rut 3'])
    await company.submit({answers: {what}});
  const page = await openAs(company.leader);
  await openList(page);
  const choice = (name: string) => page.getByRole('checkbox', {name});

  await buttonOf(page, 'Select').click();
  await expect(choice('Cut hand')).toBeDisabled();
  await choice('Rut 1').click();
  await choice('Rut 2').click();
  await expectAccessible(page);
  await buttonOf(page, 'Acknowledge 2').click();
  await expect(page.getByRole('radio', {name: 'Needs action 2'})).toBeVisible();

  await showAll(page);
  await expect(rowOf(page, 'Rut')).toHaveText([
    /Waiting/,
    /Jo Park has it/,
    /Jo Park has it/,
  ]);
  await buttonOf(page, 'Select').click();
  await choice('Rut 1').click();
  await buttonOf(page, 'Close 1').click();
  const note = page.getByLabel('What was done?');
  await note.fill('Meant for another batch');
  // As when a tablet is turned.
  await page.setViewportSize(DESK);
  await expect(note).toBeHidden();
  await buttonOf(page, 'Select').click();
  await choice('Rut 1').click();
  await buttonOf(page, 'Close 1').click();
  await expect(note).toHaveValue('Meant for another batch');
  await buttonOf(page, 'Cancel').click();
  await buttonOf(page, 'Stop selecting').click();

  await buttonOf(page, 'Select').click();
  await company.submit({answers: {what: 'Never shown'}});
  await expect(page.getByText('More are not shown yet')).toBeVisible();
  await buttonOf(page, 'Select all').click();
  await buttonOf(page, 'Close 3').click();
  await expect(note).toHaveValue('');
  await note.fill('x'.repeat(2001));
  await buttonOf(page, 'Close').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Use 2,000 characters or fewer',
  );
  await note.fill('Road graded');
  await buttonOf(page, 'Close').click();

  await expect(rowOf(page, 'Closed by Jo Park')).toHaveCount(3);
  for (const text of ['Cut hand', 'Never shown'])
    await expect(rowOf(page, text)).toContainText('Waiting');
  const {items} = await ok(
    company.leader.org.get('/submissions?status=closed'),
  );
  for (const {id} of items) {
    const {events} = await ok(company.leader.org.get(`/submissions/${id}`));
    expect(events.at(-1).note).toBe('Road graded');
  }
});

test('closing every row spares one that changed after it was ticked, and hides no arrival', async ({
  company,
  openAs,
}) => {
  const injury = await addInjuryForm(company, 'critical');
  for (let rut = 0; rut < 6; rut++)
    await company.submit({answers: {what: 'Rut'}});
  const slip = await company.submit({answers: {what: 'Slip'}});
  const page = await openAs(company.regionManager);
  await openList(page);
  await buttonOf(page, 'Select').click();
  await buttonOf(page, 'Select all').click();
  const ticked = page.getByRole('checkbox', {name: 'Slip'});
  await page
    .getByRole('checkbox')
    .last()
    .evaluate(row => row.scrollIntoView());
  await actElsewhere(company.leader, slip, 'escalate');
  await expect(ticked).toContainText('With North Region');
  await buttonOf(page, 'Close 7').click();
  await buttonOf(page, 'Close').click();

  await expect(rowOf(page, 'Slip')).toContainText('Needs attention');
  await expect(rowOf(page, 'Left this list')).toHaveCount(6);
  await company.submit({form: injury, answers: {what: 'Crushed foot'}});
  await buttonOf(page, '1 new submission').click();
  await expect(rowOf(page, 'Crushed foot')).toBeInViewport({ratio: 1});
});

for (const viewport of [PHONE, DESK])
  test(`at ${viewport.width} px, a critical report is announced in a scrolled list whose every row was closed`, async ({
    company,
    openAs,
  }) => {
    const injury = await addInjuryForm(company, 'critical');
    for (let rut = 0; rut < 10; rut++)
      await company.submit({answers: {what: 'Rut'}});
    const page = await openAs(company.leader, {viewport, path: 'submissions'});
    await expectConnection(page, 'Live');
    await buttonOf(page, 'Select').click();
    await buttonOf(page, 'Select all').click();
    const ruts = page.getByRole('checkbox', {name: 'Rut'});
    await ruts.nth(2).evaluate(row => row.scrollIntoView());
    await expect(ruts.first()).not.toBeInViewport();
    await buttonOf(page, 'Close 10').click();
    await buttonOf(page, 'Close').click();
    await expect(rowOf(page, 'Left this list')).toHaveCount(10);

    await company.submit({form: injury, answers: {what: 'Crushed foot'}});
    const notice = buttonOf(page, '1 new submission');
    await expect(notice).toBeInViewport({ratio: 1});
    await notice.click();
    await expect(rowOf(page, 'Crushed foot')).toBeInViewport({ratio: 1});
  });

test('a dialog stays with its screen through Back and Forward', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.leader);
  const critical = page.getByRole('radio', {name: 'Critical'});
  await openList(page);
  await buttonOf(page, 'Filter').click();
  await critical.click();

  await page.goBack();
  await expect(page).toHaveTitle('Home • Crewline');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goForward();
  await expect(page).toHaveTitle('Submissions • Crewline');
  await expect(critical).toBeChecked();
});
