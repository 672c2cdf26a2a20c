import {expect, expectAccessible, test} from '../support/browser';
import {ok} from '../support/http';
import {makeJpeg} from '../support/images';
import {
  answerBox,
  attachPhotos,
  onlyReportOf,
  openForm,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';

test('Acceptance check 11: a draft stays on version 1, with an offer to restart on version 2', async ({
  openAs,
  company,
}) => {
  const page = await openAs(company.worker);
  const what = answerBox(page, 'What is the hazard?');
  await openForm(page, 'Hazard');
  await what.fill('Frayed winch rope');
  await attachPhotos(page, [await makeJpeg()]);
  await tap(page, 'Back');

  const template = `/templates/${company.hazard.id}`;
  const fields = [
    {key: 'what', label: 'What is the hazard?', type: 'longText'},
    {key: 'safe', label: 'Is it made safe?', type: 'yesNo', required: true},
  ];
  await ok(company.admin.org.patch(template, {fields}));
  await ok(company.admin.org.post(`${template}/publish`, {}));

  await tap(page, 'Continue draft');
  await expect(page.getByText('This draft is on version 1.')).toBeVisible();
  await expect(what).toHaveValue('Frayed winch rope');
  await expect(question(page, 'Photos')).toContainText('1 of 10');
  await expect(question(page, 'Is it made safe?')).toBeHidden();

  await tap(page, 'Restart on version 2');
  await expect(page.getByRole('dialog')).toContainText(
    /will not carry over.*Photos/,
  );
  await expectAccessible(page);
  await tap(page, 'Restart');

  await expect(question(page, 'Photos')).toBeHidden();
  await page.getByRole('radio', {name: 'Yes'}).click();
  await submitForm(page);
  const report = await onlyReportOf(company.worker);
  expect(report.templateVersion).toBe(2);
  expect(report.answers).toEqual({what: 'Frayed winch rope', safe: true});
});
