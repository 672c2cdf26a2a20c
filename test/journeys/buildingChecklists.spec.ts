import type {Template} from '@crewline/domain';
import {DESK, expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {boxOf} from '../support/steps/account';
import {choose, rowTitled} from '../support/steps/admin';
import {
  giveToUnit,
  openQuestion,
  publishForm,
  questionRows,
} from '../support/steps/builder';
import {question, tap} from '../support/steps/forms';

const SECTIONS = {
  'Boom and bucket': [
    'Hoses and rams',
    'Quick hitch pin',
    'Bucket teeth',
    'Lifting eye',
    'Pins and bushes',
    'Grease points',
  ],
  'Engine and tracks': [
    'Engine oil',
    'Coolant',
    'Hydraulic oil',
    'Fuel cap',
    'Air filter',
    'Track tension',
    'Rollers',
  ],
  Cab: [
    'Seat belt',
    'Horn',
    'Lights',
    'Mirrors',
    'Travel alarm',
    'Extinguisher',
    'Radio',
  ],
};
const PRE_START = Object.entries(SECTIONS)
  .flatMap(([heading, checks]) => [
    heading,
    ...checks.map((check, place) => `${place + 1}.\t${check}`),
    '',
  ])
  .join('\r\n');

test('a 20-item pre-start is published with its rule, from one paste and 12 taps at most', async ({
  openAs,
  company,
}) => {
  const {org} = company.admin;
  const page = await openAs(company.admin, {path: 'admin/forms/new'});
  await boxOf(page, 'Form name').waitFor();
  const counted = await page.evaluateHandle(() => {
    const count = {taps: 0};
    addEventListener('pointerdown', () => count.taps++, true);
    return count;
  });

  await boxOf(page, 'Form name').click();
  await page.keyboard.insertText('Excavator pre-start');
  await giveToUnit(page, 'HQ');
  await tap(page, 'Paste a list of checks');
  await boxOf(page, 'Checks').click();
  await page.keyboard.insertText(PRE_START);
  await expect(page.getByText('20 checks • 3 sections')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Add 20 checks');
  await publishForm(page);
  expect(await counted.jsonValue()).toEqual({taps: 8});

  const [form]: Template[] = (await ok(org.get('/templates'))).items;
  expect(form).toMatchObject({
    name: 'Excavator pre-start',
    version: 1,
    icon: 'checklist',
    filesItself: true,
  });
  expect(form!.fields).toMatchObject([
    ...Object.values(SECTIONS)
      .flat()
      .map(label => ({label, required: true, flagged: ['Fail']})),
    {label: 'What is wrong?', showIf: {kind: 'flagged', fieldKey: null}},
    {type: 'photo', showIf: {kind: 'flagged', fieldKey: null}},
  ]);
  expect(form!.fields.flatMap(({section}) => section ?? [])).toEqual(
    Object.keys(SECTIONS),
  );
  const rule = {
    condition: {kind: 'flagged', fieldKey: null},
    recipientRoles: ['leader'],
  };
  expect((await ok(org.get('/alert-rules'))).items).toMatchObject([
    {...rule, templateId: form!.id},
  ]);

  await test.step('a copy takes the rule along', async () => {
    await rowTitled(page, 'Excavator pre-start').click();
    await tap(page, 'Duplicate this form');
    await expect(boxOf(page, 'Form name')).toHaveValue(
      'Excavator pre-start (copy)',
    );
    await publishForm(page);
    const [, copy]: Template[] = (await ok(org.get('/templates'))).items;
    expect(copy).toMatchObject({fields: form!.fields, filesItself: true});
    expect((await ok(org.get('/alert-rules'))).items).toMatchObject([
      {...rule, templateId: form!.id},
      {...rule, templateId: copy!.id},
    ]);
  });
});

test('a form in use gains checks, a follow-up that keeps to its answer, and their rule', async ({
  openAs,
  company,
}) => {
  const {admin, hazard} = company;
  const page = await openAs(admin, {
    viewport: DESK,
    path: `admin/forms/${hazard.id}`,
  });
  const followUp = questionRows(page, 'Which guard?');

  await tap(page, 'Paste a list of checks');
  await boxOf(page, 'Checks').fill('Signs\nGuards');
  await page.getByRole('switch', {name: 'What is wrong?'}).click();
  await tap(page, 'Add 2 checks');
  await tap(page, 'Add a question');
  await boxOf(page, 'Question').fill('Which guard?');
  await choose(page, 'Show this question', 'Depending on “Guards”');
  await page.getByRole('radio', {name: 'Answer equals'}).click();
  await tap(page, 'Add');
  await expect(page.getByText('This is required')).toBeInViewport();
  await choose(page, 'Answer', 'Fail');
  await tap(page, 'Add');

  await test.step('rewording, moving and removing', async () => {
    await openQuestion(page, 'Guards');
    await boxOf(page, 'Options').fill('Pass\nMissing\nN/A');
    await expect(page.getByRole('checkbox', {name: 'Missing'})).toBeChecked();
    await tap(page, 'Done');
    await expect(followUp).toContainText(
      'When “Missing” is the answer to “Guards”',
    );

    await tap(page, 'Move up: Which guard?');
    await expect(page.getByText('has to stay below the answer')).toBeVisible();
    await tap(page, 'Move up: Guards');
    await expect(questionRows(page).last()).toContainText('Signs');

    await openQuestion(page, 'Guards');
    await tap(page, 'Duplicate');
    await expect(followUp).toHaveCount(2);
    await openQuestion(page, 'Guards (copy)');
    await boxOf(page, 'Options').fill('Pass\nN/A');
    await tap(page, 'Done');
    await page.getByRole('radio', {name: 'Remove it'}).click();
    await tap(page, 'Change');
    await expect(followUp).toHaveCount(1);
    await expectAccessible(page);
  });

  await test.step('the preview asks it as a worker would be asked', async () => {
    await tap(page, 'Preview');
    await expect(question(page, 'Signs')).toBeVisible();
    await expect(question(page, 'Which guard?')).toBeHidden();
    await question(page, 'Guards')
      .getByRole('radio', {name: 'Missing'})
      .click();
    await expect(page.getByText('Stop, and tell your leader.')).toBeVisible();
    await expect(question(page, 'Which guard?')).toBeVisible();
    await tap(page, 'Close the preview');
  });

  await test.step('the rule is added once, through a lost reply', async () => {
    await expect(
      page.getByRole('switch', {
        name: 'When any “Hazard” has a flagged answer',
      }),
    ).toBeChecked();
    await page.route('**/alert-rules', async route => {
      if (route.request().method() === 'POST')
        await ok(
          admin.org.post('/alert-rules', route.request().postDataJSON()),
        );
      await route.abort();
    });
    await tap(page, 'Publish');
    await expect(page.getByRole('alert')).toContainText('cannot reach');
    await page.unrouteAll({behavior: 'wait'});
    await publishForm(page);
    expect((await ok(admin.org.get('/alert-rules'))).items).toMatchObject([
      {templateId: hazard.id, condition: {kind: 'flagged'}},
    ]);
  });
});

test('taking the last flag off a form that files itself is pointed out before Publish', async ({
  openAs,
  company,
}) => {
  const {admin, units} = company;
  const {id} = await company.addForm({
    name: 'Pre-start',
    filesItself: true,
    unitIds: [units.hq],
    fields: [
      {
        key: 'horn',
        label: 'Horn',
        type: 'singleChoice',
        options: ['Pass', 'Fail'],
        flagged: ['Fail'],
      },
    ],
  });
  const page = await openAs(admin, {path: `admin/forms/${id}`});
  await openQuestion(page, 'Horn');
  await page.getByRole('checkbox', {name: 'Fail'}).click();
  await expect(page.getByText('every answer counts as clean')).toBeVisible();
  await tap(page, 'Done');
  await expect(page.getByText('a failed check can file')).toBeInViewport();
  await tap(page, 'Stop filing');
  await publishForm(page);
  const form: Template = await ok(admin.org.get(`/templates/${id}`));
  expect(form).toMatchObject({version: 2, filesItself: false});
  expect(form.fields[0]).not.toHaveProperty('flagged');
});
