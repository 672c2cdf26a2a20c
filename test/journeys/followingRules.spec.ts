import {exampleForm, exampleRules} from '@crewline/domain';
import {DESK, expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {boxOf, headingOf} from '../support/steps/account';
import {
  choose,
  confirm,
  openAdmin,
  rowTitled,
  selectOf,
} from '../support/steps/admin';
import {openQuestion, publishForm} from '../support/steps/builder';
import {openForm, submitForm, tap} from '../support/steps/forms';

test('a rule and a worker’s draft follow an option that is reworded and moved at once', async ({
  company,
  openAs,
}) => {
  const {admin, units} = company;
  const form = await company.addForm({
    name: 'Injury',
    unitIds: [units.hq],
    fields: [
      {
        key: 'care',
        label: 'Care needed',
        type: 'singleChoice',
        options: ['None', 'First aid', 'Hospital'],
      },
    ],
  });
  await company.addRule({
    templateId: form.id,
    condition: {kind: 'equals', fieldKey: 'care', value: 'Hospital'},
    priority: 'critical',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  const phone = await openAs(company.worker);
  await openForm(phone, 'Injury');
  await phone.getByRole('radio', {name: 'Hospital'}).click();

  const desk = await openAs(admin, {
    viewport: DESK,
    path: `admin/forms/${form.id}`,
  });
  await openQuestion(desk, 'Care needed');
  await boxOf(desk, 'Options').fill('Admitted\nNone\nFirst aid');
  await boxOf(desk, 'Options').fill('Admitted\nNone\nDoctor');
  await expect(selectOf(desk, 'What became of “Hospital”')).toHaveText(
    'Reworded to “Admitted”',
  );
  await choose(desk, 'What became of “First aid”', 'Removed');
  await expectAccessible(desk);
  await tap(desk, 'Done');
  await publishForm(desk);
  expect(
    (await ok(admin.org.get(`/templates/${form.id}`))).fields,
  ).toMatchObject([{optionIds: ['Hospital', 'None', 'Doctor']}]);
  await openAdmin(desk, 'Alert rules');
  await expect(
    desk.getByText('answers “Admitted” to “Care needed”'),
  ).toBeVisible();

  await phone.getByRole('button', {name: /^Restart/}).click();
  await phone
    .getByRole('dialog')
    .getByRole('button', {name: /^Restart/})
    .click();
  await expect(phone.getByRole('radio', {name: 'Admitted'})).toBeChecked();
  await submitForm(phone);
  await company.submit({form, answers: {care: 'Hospital'}});
  await expect
    .poll(async () => (await ok(admin.org.get('/submissions'))).items)
    .toMatchObject([{priority: 'critical'}, {priority: 'critical'}]);
});

test('a rule whose question has gone names it, and is deleted after a question', async ({
  company,
  openAs,
}) => {
  const {org} = company.admin;
  const hazard = {...exampleForm('hazard', 'en'), unitIds: [company.units.hq]};
  const {id} = await ok(
    org.post('/templates', {
      ...hazard,
      alertRules: exampleRules('hazard', 'en'),
    }),
  );
  const [rule] = (await ok(org.get('/alert-rules'))).items;
  await ok(org.post(`/templates/${id}/publish`, {}));
  await ok(org.patch(`/templates/${id}`, {fields: hazard.fields.slice(0, 1)}));
  await ok(org.post(`/templates/${id}/publish`, {confirmRuleIds: [rule.id]}));

  const page = await openAs(company.admin, {path: 'admin/alert-rules'});
  const words = 'answers “Yes” to “Is anyone in danger now?”';
  await expect(page.getByRole('group', {name: words})).toContainText(
    'does not have this question',
  );
  await page.getByRole('button', {name: words}).click();
  await expect(
    page.getByText('“Is anyone in danger now?” is no longer asked'),
  ).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Delete rule');
  await expect(page.getByRole('dialog')).toContainText(words);
  await expectAccessible(page);
  await confirm(page, 'Cancel');
  expect((await ok(org.get('/alert-rules'))).items).toHaveLength(1);
  await tap(page, 'Delete rule');
  await confirm(page, 'Delete');
  await expect(headingOf(page, 'No alert rules yet')).toBeVisible();
  expect((await ok(org.get('/alert-rules'))).items).toEqual([]);
});

test('a rule on any form tests the question that was chosen, and not another with its key', async ({
  company,
  openAs,
}) => {
  const form = await company.addForm({
    name: 'Near miss',
    unitIds: [company.units.hq],
    fields: [{key: 'what', label: 'What happened?', type: 'longText'}],
  });
  const page = await openAs(company.admin, {path: 'admin/alert-rules/new'});
  await page.getByRole('radio', {name: 'Answer equals'}).click();
  await selectOf(page, 'Question').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    'What is the hazard?Hazard',
    'What happened?Near miss',
  ]);
  await page.getByRole('radio', {name: 'What happened?'}).click();
  await boxOf(page, 'Answer').fill('Fire');
  await tap(page, 'Save rule');
  await expect(rowTitled(page, 'When any report')).toContainText(
    '“Fire” to “What happened?”',
  );

  const answers = {what: 'Fire'};
  expect((await company.submit({form, answers})).priority).toBe('medium');
  expect((await company.submit({answers})).priority).toBe('low');
});
