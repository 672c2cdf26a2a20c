import type {Locator, Page} from '@playwright/test';
import {expect, expectAccessible, test} from '../support/browser';
import {
  answerBox,
  EVERY_FIELD,
  onlyReportOf,
  openForm,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';

const ROW_PX = 48;
/** How far a finger moves before Chromium starts to scroll. */
const TOUCH_SLOP_PX = 15;

function drum(wheel: Locator, name: string): Locator {
  return wheel.getByRole('spinbutton', {name});
}

function expectAt(column: Locator, text: string): Promise<void> {
  return expect(column).toHaveAttribute('aria-valuetext', text);
}

/** A real touch gesture that starts on the target and stops dead. */
async function swipeUp(target: Locator, distancePx: number): Promise<void> {
  const page = target.page();
  const {x, y, width, height} = (await target.boundingBox())!;
  const devTools = await page.context().newCDPSession(page);
  const startS = Date.now() / 1000;
  const steps = [
    ['touchStart', 0],
    ['touchMove', TOUCH_SLOP_PX + distancePx / 2],
    ['touchMove', TOUCH_SLOP_PX + distancePx],
    ['touchEnd', TOUCH_SLOP_PX + distancePx],
  ] as const;
  for (const [index, [type, up]] of steps.entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{x: x + width / 2, y: y + height / 2 - up}],
      timestamp: startS + index / 10,
    });
  }
}

async function jumpTo(
  wheel: Locator,
  year: string,
  month: string,
): Promise<void> {
  await wheel.getByRole('button', {name: 'another month or year'}).click();
  const offered = wheel.getByRole('button', {name: year, exact: true});
  await wheel.getByRole('button', {name: 'Earlier years'}).waitFor();
  while (!(await offered.isVisible())) await tap(wheel, 'Earlier years');
  await offered.click();
  await tap(wheel, month);
}

let page: Page;
test.beforeEach(async ({openAs, company}) => {
  await company.addForm({
    name: 'Near miss',
    unitIds: [company.units.hq],
    fields: EVERY_FIELD,
  });
  page = await openAs(company.worker, {hasTouch: true});
  await openForm(page, 'Near miss');
});

test('an inline wheel turns after a tap, and never when the page is scrolled over it', async () => {
  const when = question(page, 'When did it happen?');
  const minute = drum(when, 'Minute');
  const top = async (): Promise<number> => (await when.boundingBox())!.y;

  const start = await top();
  await swipeUp(minute, 60);
  await expect.poll(top).toBeLessThan(start);
  await expectAt(minute, 'Not set');
  await expect(page.getByText('Saves as you go')).toBeVisible();

  await when.getByText('Yesterday').tap();
  await expectAt(drum(when, 'Day'), 'Yesterday');
  await minute.press('Home');
  await swipeUp(minute, 3.2 * ROW_PX);
  await expectAt(minute, '03');
  await expect(minute.getByText('02').locator('..')).toBeInViewport({
    ratio: 0.95,
  });
  await minute.getByText('04').tap();
  await minute.press('ArrowUp');
  await expectAt(minute, '05');

  await swipeUp(question(page, 'How are you feeling?'), 40);
  await expect(when).toContainText('Tap to change');
  await swipeUp(minute, 2 * ROW_PX);
  await expectAt(minute, '05');
  await tap(when, 'Clear');
  await expectAt(minute, 'Not set');
});

test('a far date is a few taps away, and a skipped time gets a message', async ({
  company,
}) => {
  const dialog = page.getByRole('dialog');
  await tap(page, 'Date of birth: Choose a date');
  await expectAccessible(page);
  await tap(dialog, 'Dismiss');
  await tap(page, 'Date of birth: Choose a date');
  await jumpTo(dialog, '1985', 'Jan');
  await drum(dialog, 'Day').press('End');
  await drum(dialog, 'Month').press('ArrowUp');
  await expectAt(drum(dialog, 'Day'), '28');
  await drum(dialog, 'Month').press('ArrowUp');
  await tap(dialog, 'Done');
  await expect(question(page, 'Date of birth')).toContainText('31 Mar 1985');

  const when = question(page, 'When did it happen?');
  await jumpTo(when, '2024', 'Sep');
  await drum(when, 'Day').getByText('Sun 29 Sep').tap();
  await drum(when, 'Minute').pressSequentially('30');
  await drum(when, 'Hour').pressSequentially('2');
  await expect(when.getByRole('alert')).toContainText(
    'The clocks went forward',
  );
  await drum(when, 'Hour').press('ArrowUp');
  await expect(when.getByRole('alert')).toBeHidden();

  await answerBox(page, 'What happened?').fill('Found in an old notebook');
  await submitForm(page);
  expect((await onlyReportOf(company.worker)).answers).toEqual({
    longText: 'Found in an old notebook',
    date: '1985-03-31',
    dateTime: '2024-09-29T03:30:00+13:00',
  });
});
