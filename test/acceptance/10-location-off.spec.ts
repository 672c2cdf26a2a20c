import {expect, expectAccessible, test} from '../support/browser';
import {
  answerBox,
  onlyReportOf,
  openForm,
  question,
  submitForm,
} from '../support/steps/forms';

test('Acceptance check 10: with location denied the form says so, and an optional location can stay blank', async ({
  openAs,
  company,
}) => {
  await company.addForm({
    name: 'Spill',
    unitIds: [company.units.hq],
    fields: [
      {key: 'what', label: 'What was spilt?', type: 'text', required: true},
      {key: 'where', label: 'Where?', type: 'location'},
    ],
  });
  // Chromium denies every permission that is not listed.
  const page = await openAs(company.worker, {permissions: []});
  await openForm(page, 'Spill');

  await expect(
    question(page, 'Where?').getByText('Location off'),
  ).toBeVisible();
  await expectAccessible(page);
  await answerBox(page, 'What was spilt?').fill('Diesel');
  await submitForm(page);

  const report = await onlyReportOf(company.worker);
  expect(report.answers).toEqual({what: 'Diesel'});
  expect(report).toMatchObject({status: 'submitted', location: null});
});
