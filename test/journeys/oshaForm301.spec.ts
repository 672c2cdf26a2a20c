import type {Page} from '@playwright/test';
import {DESK, expect, PHONE, test} from '../support/browser';
import {
  addQuestion,
  giveToUnit,
  publishForm,
  startForm,
} from '../support/steps/builder';
import {
  answerBox,
  openForm,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';
import {
  exportRows,
  openList,
  printRecord,
  rowOf,
  showAll,
} from '../support/steps/submissions';

const NAME = 'Injury and Illness Incident Report';

function cellOf(type: string, answer: string): unknown {
  if (!answer) return null;
  // A time of day is a time on the spreadsheet's day zero.
  if (type === 'Time') return new Date(`1899-12-30T${answer}Z`);
  return type === 'Date' ? new Date(answer) : answer;
}

/** The 18 items of Form 301, by the U.S. Occupational Safety and Health Administration, with a made-up case. */
const ITEMS = (
  [
    ['Text', 'Full name', 'José Peña'],
    [
      'Long text',
      'Street, city, state and ZIP',
      '12 Alder St\nBangor, ME 04401',
    ],
    ['Date', 'Date of birth', '1984-11-23'],
    ['Date', 'Date hired', '2019-04-15'],
    ['Single choice', 'Sex', 'Male', 'Male\nFemale'],
    [
      'Text',
      'Name of physician or other health care professional',
      'Dr. Ann O’Neil',
    ],
    [
      'Long text',
      'If treatment was given away from the worksite, where was it given?',
      'Riverside Clinic\n4 Mill Rd, Bangor, ME 04401',
    ],
    ['Yes or no', 'Was employee treated in an emergency room?', 'Yes'],
    [
      'Yes or no',
      'Was employee hospitalized overnight as an in-patient?',
      'No',
    ],
    ['Text', 'Case number from the Log', 'C-014'],
    ['Date', 'Date of injury or illness', '2024-10-28'],
    ['Time', 'Time employee began work', '06:30'],
    ['Time', 'Time of event (blank if it cannot be determined)', '14:45'],
    [
      'Long text',
      'What was the employee doing just before the incident occurred?',
      'Unhooking a 20" log from the grapple.',
    ],
    ['Long text', 'What happened?', 'The log rolled, and pinned his hand.'],
    [
      'Long text',
      'What was the injury or illness?',
      'Two broken fingers, left hand.',
    ],
    [
      'Text',
      'What object or substance directly harmed the employee?',
      'Spruce log',
    ],
    ['Date', 'If the employee died, when did death occur?', ''],
  ] as const
).map(([type, label, answer, options], index) => ({
  type,
  label: `${index + 1}) ${label}`,
  answer,
  options,
}));

async function fillIn(
  page: Page,
  {type, label, answer}: (typeof ITEMS)[number],
): Promise<void> {
  if (type === 'Text' || type === 'Long text')
    return answerBox(page, label).fill(answer);
  if (type === 'Yes or no' || type === 'Single choice')
    return question(page, label)
      .getByRole('radio', {name: answer, exact: true})
      .click();

  await question(page, label).getByRole('button', {name: 'Choose a'}).click();
  const drums = type === 'Date' ? ['Year', 'Month', 'Day'] : ['Hour', 'Minute'];
  for (const [index, digits] of answer.split(/\D/).entries())
    await page
      .getByRole('spinbutton', {name: drums[index]})
      .pressSequentially(digits);
  await tap(page, 'Done');
}

test('OSHA Form 301 is built, filled, exported and printed', async ({
  company,
  openAs,
}) => {
  test.slow();
  const officer = await company.addPerson('Lee Carter', [
    ['admin', null],
    ['manager', company.units.hq],
  ]);
  const page = await openAs(officer, {viewport: DESK, path: 'admin/forms'});
  await startForm(page, NAME);
  await giveToUnit(page, 'HQ');
  for (const item of ITEMS) await addQuestion(page, item);
  await publishForm(page);
  await tap(page, 'Back');

  await page.setViewportSize(PHONE);
  await tap(page, 'Back');
  await openForm(page, NAME);
  for (const item of ITEMS.filter(({answer}) => answer))
    await fillIn(page, item);
  await submitForm(page);

  await page.setViewportSize(DESK);
  await openList(page);
  await showAll(page);
  await rowOf(page, NAME).click();
  await expect(page.getByRole('list', {name: 'History'})).toContainText(
    'Received',
  );
  expect(await exportRows(page)).toMatchObject([
    Object.fromEntries(
      ITEMS.map(({type, label, answer}) => [label, cellOf(type, answer)]),
    ),
  ]);

  const pdf = await printRecord(page, async () => {
    await page.emulateMedia({media: 'print'});
    for (const {type, label, answer} of ITEMS) {
      const shown = type === 'Date' ? answer.slice(0, 4) : answer;
      await expect(question(page, label)).toContainText(
        shown || 'Not answered',
      );
    }
  });
  await test
    .info()
    .attach('form-301.pdf', {body: pdf, contentType: 'application/pdf'});
});
