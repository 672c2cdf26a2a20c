import type {Template, Unit} from '@crewline/domain';
import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  SMALL_PHONE,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import type {TestPerson} from '../support/organisation';
import {boxOf, errorBeside} from '../support/steps/account';
import {confirm, rowTitled, selectOf} from '../support/steps/admin';
import {
  addQuestion,
  chooseType,
  giveToUnit,
  openQuestion,
  publishForm,
  startForm,
  startFromExample,
} from '../support/steps/builder';
import {tap} from '../support/steps/forms';

async function formNamed(admin: TestPerson, name: string): Promise<Template> {
  const {items} = await ok(admin.org.get('/templates'));
  const forms = items.filter((form: Template) => form.name === name);
  expect(forms).toHaveLength(1);
  return forms[0];
}

test('each bad value gets a message beside its cause, and nothing typed is lost', async ({
  openInstalled,
  company,
}) => {
  const page = await openInstalled(company.admin, {
    viewport: SMALL_PHONE,
    path: 'admin/forms',
  });
  async function expectProblem(
    box: string,
    message: string | RegExp,
  ): Promise<void> {
    await expect(errorBeside(boxOf(page, box))).toHaveText(message);
    await expect(errorBeside(boxOf(page, box))).toBeInViewport();
  }
  await tap(page, 'Build a form');

  await test.step('no name, no unit, no question', async () => {
    await tap(page, 'Publish');
    await expectProblem('Form name', 'This is required');
    await boxOf(page, 'Form name').fill('Cold store');
    await expect(errorBeside(selectOf(page, 'Units'))).toHaveText(
      'Choose at least one unit to publish',
    );
    await giveToUnit(page, 'HQ');
    await tap(page, 'Publish');
    await expect(page.getByText('Add at least one question')).toBeInViewport();
  });

  await test.step('no label, no options, then a pasted list', async () => {
    await addQuestion(page, {label: ' ', type: 'Multi choice'});
    await expectProblem('Question', 'This is required');
    await expectProblem('Options', 'Add at least one option');
    await expectAccessible(page);
    await boxOf(page, 'Question').fill('Gear worn');
    await boxOf(page, 'Options').fill('• Hat\n\n•\tGloves, lined \n• Hat');
    await expectProblem('Options', '“Hat” is in the list twice');
    await tap(page, 'Dismiss');
    await tap(page, 'Keep editing');
    await boxOf(page, 'Options').fill('• Hat\n\n•\tGloves, lined \n');
    await tap(page, 'Add');
  });

  await test.step('limits that are no numbers, or the wrong way round', async () => {
    await tap(page, 'Add a question');
    await boxOf(page, 'Question').fill('Temperature');
    await chooseType(page, 'Number');
    await boxOf(page, 'Minimum').fill('30');
    await boxOf(page, 'Maximum').fill('4 degrees');
    await tap(page, 'Add');
    await expectProblem('Maximum', /Enter a number/);
    await boxOf(page, 'Maximum').fill('4,5');
    await expectProblem('Minimum', 'The minimum cannot be above the maximum');
    await boxOf(page, 'Minimum').fill(' −30');
    await tap(page, 'Add');
  });

  await test.step('going back, reloading and saving with no signal', async () => {
    await tap(page, 'Back');
    await tap(page, 'Keep editing');
    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => location.reload()));
    await (await asked).dismiss();
    await cutNetwork(page);
    await tap(page, 'Save draft');
    await expect(page.getByRole('alert')).toContainText(
      'cannot reach the server',
    );
    await restoreNetwork(page);
    await tap(page, 'Save draft');
    await expect(page.getByText('Draft saved')).toBeVisible();
    await tap(page, 'Back');
  });

  await expect(rowTitled(page, 'Cold store')).toContainText(
    '2 questions • HQDraft',
  );
  expect((await formNamed(company.admin, 'Cold store')).fields).toMatchObject([
    {label: 'Gear worn', options: ['Hat', 'Gloves, lined']},
    {label: 'Temperature', min: -30, max: 4.5},
  ]);
});

test("a unit's admin is told which rule an edit would break, then confirms and archives", async ({
  openAs,
  company,
}) => {
  const admin = await company.addPerson('Sam Okoro', [
    ['admin', company.units.region],
  ]);
  const page = await openAs(admin, {path: 'admin/forms'});
  const row = rowTitled(page, 'Pre-start check');
  await expect(
    page.getByRole('heading', {name: 'Build your first form'}),
  ).toBeVisible();
  await startFromExample(page, 'Pre-start check');
  await giveToUnit(page, 'North Region');
  await publishForm(page);

  const first = await formNamed(admin, 'Pre-start check');
  const {label} = first.fields.find(({key}) => key === 'safe')!;
  await company.addRule({
    templateId: first.id,
    condition: {kind: 'equals', fieldKey: 'safe', value: 'no'},
    priority: 'high',
    channels: ['email'],
    recipientMemberIds: [company.leader.id, company.baseManager.id],
  });
  await row.click();
  await openQuestion(page, label);
  await chooseType(page, 'Text');
  await expect(page.getByText('this becomes a new question')).toBeVisible();
  await tap(page, 'Done');
  await tap(page, 'Publish');
  const sentence = page.getByRole('dialog').getByRole('status');
  await expect(sentence).toContainText(label);
  await expect(sentence).toContainText(
    'alert Jo Park and 1 person outside your units by email',
  );
  await expectAccessible(page);

  await tap(page, 'Go back');
  await tap(page, 'Back');
  await expect(row).toContainText('Unpublished editsVersion 1');
  await expectAccessible(page);
  await row.click();
  await tap(page, 'Publish');
  await tap(page, 'Publish anyway');
  await expect(row).toContainText('Version 2');
  const {fields} = await formNamed(admin, 'Pre-start check');
  expect(
    fields.filter(({key}, place) => key !== first.fields[place]!.key),
  ).toMatchObject([{label, type: 'text'}]);

  await row.click();
  await tap(page, 'Archive');
  await confirm(page, 'Archive');
  await tap(page, 'Back');
  await expect(row).toContainText('Archived');
});

test('two admins edit one form, and neither loses anything', async ({
  openAs,
  company,
}) => {
  const {admin, hazard} = company;
  const page = await openAs(admin, {
    viewport: DESK,
    path: `admin/forms/${hazard.id}`,
  });
  const path = `/templates/${hazard.id}`;
  await addQuestion(page, {label: 'Who saw it?'});
  await openQuestion(page, 'Photos');
  await boxOf(page, 'Question').fill('Pictures');
  await tap(page, 'Done');
  await boxOf(page, 'Description').fill('Anything that could hurt');

  // Theirs arrives while this one is on its way.
  await page.route(
    `**${path}`,
    async route => {
      const fields = [
        {key: 'what', label: 'What is it?', type: 'longText'},
        {key: 'where', label: 'Where is it?', type: 'text'},
      ];
      await ok(admin.org.patch(path, {name: 'Danger', fields}));
      await ok(admin.org.post(`${path}/publish`, {}));
      await route.continue();
    },
    {times: 1},
  );
  await tap(page, 'Publish');
  await expect(boxOf(page, 'Form name')).toHaveValue('Danger');
  await tap(page, 'Compare changes');
  await expect(page.getByRole('dialog')).toContainText(
    'TheirsRemovedYoursPictures',
  );
  await expectAccessible(page);
  await tap(page, 'Keep mine');
  await expect(
    page.getByText('They are shown here with yours'),
  ).toBeInViewport();

  await publishForm(page);
  expect(await formNamed(admin, 'Danger')).toMatchObject({
    version: 3,
    description: 'Anything that could hurt',
    fields: [
      {label: 'What is it?'},
      {label: 'Pictures', key: expect.not.stringMatching('photos')},
      {label: 'Who saw it?'},
      {label: 'Where is it?'},
    ],
  });
});

test('a lost reply makes one form or unit, a repeated name is warned of, and drafts can be discarded', async ({
  openAs,
  company,
}) => {
  const {admin, hazard} = company;
  await ok(admin.org.patch(`/templates/${hazard.id}`, {description: 'Oops'}));
  const page = await openAs(admin, {path: 'admin/forms'});
  async function loseReply(path: string, button: string): Promise<void> {
    await page.route(`**/orgs/*${path}`, async route => {
      if (route.request().method() !== 'POST') return route.continue();
      await ok(admin.org.post(path, route.request().postDataJSON()));
      await route.abort();
    });
    await tap(page, button);
    await expect(page.getByRole('alert')).toContainText('cannot reach');
    await page.unrouteAll({behavior: 'wait'});
  }

  await startForm(page, ' hazard');
  await expect(page.getByText('Another form already has')).toBeInViewport();
  await boxOf(page, 'Form name').fill('Spill');
  await loseReply('/templates', 'Save draft');
  await tap(page, 'Save draft');
  await expect(page.getByText('Draft saved')).toBeVisible();
  const spill = await formNamed(admin, 'Spill');

  await test.step('one that someone else discards can still be saved', async () => {
    await boxOf(page, 'Description').fill('Fuel or oil');
    await ok(admin.org.delete(`/templates/${spill.id}`));
    await expect(page.getByText('This form has been discarded')).toBeVisible();
    await tap(page, 'Save draft');
    await expect(page).not.toHaveURL(`admin/forms/${spill.id}`);
    expect((await formNamed(admin, 'Spill')).description).toBe('Fuel or oil');
  });

  await boxOf(page, 'Description').fill('Not saved');
  await tap(page, 'Discard this form');
  await confirm(page, 'Discard');
  await rowTitled(page, 'Hazard').click();
  await tap(page, 'Discard these edits');
  await confirm(page, 'Discard');
  await expect(rowTitled(page, 'Hazard')).not.toContainText('Unpublished');
  expect((await ok(admin.org.get('/templates'))).items).toMatchObject([
    {name: 'Hazard', version: 1, unpublished: null},
  ]);

  const addRule = () =>
    company.addRule({
      condition: {kind: 'always'},
      priority: 'low',
      channels: ['email'],
      recipientRoles: ['leader'],
    });
  await addRule();
  await page.goto(`admin/alert-rules/${await addRule()}`);
  await expect(page.getByText('Another rule already says')).toBeInViewport();

  await page.goto(`admin/units/${company.units.region}`);
  await rowTitled(page, 'Add a unit under it').click();
  await boxOf(page, 'Unit name').fill('crew 4');
  await expect(page.getByText('A unit here already has')).toBeInViewport();
  await loseReply('/units', 'Save');
  await boxOf(page, 'Unit name').fill('Crew 5');
  await confirm(page, 'Save');
  const {items} = await ok(admin.org.get('/units'));
  expect(items.map(({name}: Unit) => name).sort()).toEqual([
    'Crew 4',
    'Crew 5',
    'HQ',
    'North Region',
  ]);
});
