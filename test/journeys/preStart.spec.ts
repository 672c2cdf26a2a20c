import type {FieldInput} from '@crewline/domain';
import {
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {
  answerBox,
  loseSignal,
  onlyReportOf,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';
import {actElsewhere} from '../support/steps/submissions';

const ADVICE = 'Do not operate. Tag it out.';
const ITEMS = Array.from({length: 20}, (_, index): FieldInput => ({
  key: `item${index + 1}`,
  label: `Item ${index + 1}`,
  type: 'singleChoice',
  required: true,
  options: ['Pass', 'Fail', 'N/A'],
  flagged: ['Fail'],
  advice: ADVICE,
  section: index === 0 ? 'Walk round' : undefined,
}));

test('with no signal, a failed check gives its advice, asks what is wrong, and still says so after Submit', async ({
  openInstalled,
  company,
}) => {
  await company.addForm({
    name: 'Pre-start',
    unitIds: [company.units.hq],
    fields: [
      ...ITEMS,
      {
        key: 'fault',
        label: 'What is wrong?',
        help: 'Name the part.',
        type: 'text',
        required: true,
        showIf: {kind: 'flagged'},
      },
    ],
  });
  const page = await openInstalled(company.worker);
  const choose = (label: string, name: string): Promise<void> =>
    question(page, label).getByRole('radio', {name}).click();
  const fault = question(page, 'What is wrong?');
  const submit = page.getByRole('button', {name: /^Submit/});
  await loseSignal(page);
  await tap(page, 'Pre-start');

  const [top, last, header, footer] = await Promise.all(
    [
      page.getByRole('heading', {name: 'Walk round'}),
      question(page, 'Item 20'),
      page.getByRole('button', {name: 'Unit: Crew 4'}),
      submit,
    ].map(part => part.boundingBox()),
  );
  const screenHeight = footer!.y - header!.y;
  expect((last!.y + last!.height - top!.y) / screenHeight).toBeLessThan(3);

  await choose('Item 1', 'Fail');
  await expect(question(page, 'Item 1').getByRole('alert')).toHaveText(ADVICE);
  await expect(submit).toHaveText('Submit with 1 flagged');
  await expect(fault).toContainText('Name the part.');
  await answerBox(page, 'What is wrong?').fill('Pin is missing');
  await page.keyboard.press('Enter');
  await choose('Item 1', 'Pass');
  await expect(fault).toBeHidden();
  await expect(page.getByText('1 of 20 • Draft saved')).toBeVisible();

  await tap(page, 'Back');
  const draft = page.getByRole('button', {name: '1 of 20 answered'});
  await expect(draft).not.toContainText('Pin is missing');
  await page.reload();
  await draft.click();
  await submit.click();
  await expect(page.getByText('19 answers need your attention')).toBeVisible();
  await expect(question(page, 'Item 2')).toBeFocused();
  await choose('Item 2', 'Fail');
  await expect(answerBox(page, 'What is wrong?')).toHaveValue('Pin is missing');
  await expectAccessible(page);
  for (const {label} of ITEMS.slice(2)) await choose(label, 'Pass');
  await submitForm(page);

  const advice = page.getByRole('button', {name: ADVICE});
  await expect(advice).toContainText('Pre-start • Item 2');
  await expect(advice).toBeInViewport({ratio: 1});
  await advice.click();
  await expect(
    page.getByRole('heading', {name: '1 of 20 flagged'}),
  ).toBeVisible();
  await expect(page.getByText(ADVICE).filter({visible: true})).toHaveCount(1);
  await tap(page, 'Back');
  await restoreNetwork(page);
  const report = await onlyReportOf(company.worker);
  expect(report.answers).toMatchObject({
    item2: 'Fail',
    fault: 'Pin is missing',
  });
  await expect(advice).toBeVisible();
  await actElsewhere(company.leader, report, 'acknowledge');
  await actElsewhere(company.leader, report, 'close', 'Pin fitted');
  await expect(advice).toBeHidden();
});

test('at 320 px, a long unit name leaves the header alone, and the wellbeing scale keeps to one row', async ({
  openAs,
  company,
}) => {
  const unit = await company.addUnit(
    'Cuadrilla de mantenimiento de la planta norte',
    company.units.hq,
  );
  const ana = await company.addPerson('Ana Ruiz', [['worker', unit]], {
    language: 'es',
  });
  const form = await company.addForm({
    name: 'Bienestar',
    unitIds: [unit],
    fields: [{key: 'mood', label: '¿Cómo estás?', type: 'scale'}],
  });
  const page = await openAs(ana, {
    path: `forms/${form.id}`,
    viewport: {width: 320, height: 568},
  });
  const worst = await page.getByRole('radio', {name: '1 Fatal'}).boundingBox();
  const best = await page.getByRole('radio', {name: '5 Genial'}).boundingBox();
  expect(best!.y).toBe(worst!.y);
  expect(best!.width).toBeGreaterThanOrEqual(48);
  const underHeader = await page
    .getByRole('progressbar', {name: 'Preguntas respondidas'})
    .boundingBox();
  expect(underHeader!.y).toBeLessThan(90);
});
