import {expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {
  answerBox,
  EVERY_FIELD,
  onlyReportOf,
  openForm,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';

const ERROR_RED = 'rgb(194, 31, 47)';

test('Acceptance check 3: an empty required field blocks Submit and is highlighted', async ({
  openAs,
  company,
}) => {
  await company.addForm({
    name: 'Near miss',
    unitIds: [company.units.hq],
    fields: [
      ...EVERY_FIELD.toReversed(),
      {key: 'hurt', label: 'Was anyone hurt?', type: 'yesNo', required: true},
    ],
  });
  const page = await openAs(company.worker);
  await openForm(page, 'Near miss');
  const first = question(page, 'What happened?');
  await answerBox(page, 'What happened?').fill('  ');
  await question(page, 'Your signature').scrollIntoViewIfNeeded();
  await expect(first).not.toBeInViewport();

  await tap(page, 'Submit');

  await expect(first).toBeInViewport({ratio: 1});
  await expect(first).toBeFocused();
  await expect(first).toHaveCSS('border-top-color', ERROR_RED);
  await expect(first.getByRole('alert')).toHaveText('This answer is required');
  await expect(page.getByText('2 answers need your attention')).toBeVisible();
  expect((await ok(company.worker.org.get('/submissions'))).items).toEqual([]);
  await expectAccessible(page);

  await answerBox(page, 'What happened?').fill('A log rolled');
  await expect(first).not.toHaveCSS('border-top-color', ERROR_RED);
  await question(page, 'Was anyone hurt?')
    .getByRole('radio', {name: 'No'})
    .click();
  await submitForm(page);
  expect((await onlyReportOf(company.worker)).answers).toEqual({
    longText: 'A log rolled',
    hurt: false,
  });
});
