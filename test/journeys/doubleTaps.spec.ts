import type {Locator, Page} from '@playwright/test';
import {DESK, expect, test} from '../support/browser';
import {ok} from '../support/http';
import {makeJpeg} from '../support/images';
import {attachPhotos, EVERY_FIELD} from '../support/steps/forms';
import {buttonOf, progressOf} from '../support/steps/submissions';

const SLOWEST_GAP_MS = 450;
const STEPS = 3;

/** Taps twice at one place, on a stopped clock. The second tap may meet the same control, and no other. */
async function doubleTap(control: Locator): Promise<void> {
  const page = control.page();
  await control.click({trial: true});
  const first = await control.elementHandle();
  const {x, y, nowMs, byTouch} = await control.evaluate(element => {
    const {left, top, width, height} = element.getBoundingClientRect();
    return {
      x: left + width / 2,
      y: top + height / 2,
      nowMs: Date.now(),
      byTouch: navigator.maxTouchPoints > 0,
    };
  });
  const press = (): Promise<void> =>
    byTouch ? page.touchscreen.tap(x, y) : page.mouse.click(x, y);

  await page.clock.pauseAt(nowMs + 3000);
  await press();
  for (let step = 0; step < STEPS; step++)
    await page.clock.runFor(SLOWEST_GAP_MS / STEPS);
  const met = await first!.evaluate(
    (element, place) => {
      const under = document.elementFromPoint(place.x, place.y)!;
      // A busy button lets the pointer through to its parent.
      return element.contains(under) || under === element.parentElement
        ? 'itself'
        : (under.getAttribute('data-testid') ?? under.outerHTML);
    },
    {x, y},
  );
  expect(['itself', 'tap-shield']).toContain(met);
  await press();
  await page.clock.runFor(SLOWEST_GAP_MS);
  await page.clock.resume();
}

/** Opens a dialog and leaves it by each of these buttons in turn, all with double taps. */
async function tryDialog(
  page: Page,
  opener: string | RegExp,
  ...buttons: string[]
): Promise<void> {
  const dialog = page.getByRole('dialog');
  for (const name of buttons) {
    await doubleTap(page.getByRole('button', {name: opener, exact: true}));
    await doubleTap(
      buttonOf(dialog, name).or(dialog.getByRole('radio', {name})),
    );
    await expect(dialog).toBeHidden();
  }
}

test('on a phone, the second half of a double tap answers, files and withdraws nothing', async ({
  company,
  openAs,
}) => {
  const {worker} = company;
  await company.addForm({
    name: 'Check-in',
    unitIds: [company.units.hq],
    fields: EVERY_FIELD.filter(({type}) =>
      ['scale', 'yesNo', 'date', 'photo', 'signature'].includes(type),
    ),
  });
  const sent = await company.submit();
  const page = await openAs(worker, {hasTouch: true});
  await page.clock.install();

  await doubleTap(buttonOf(page, 'Check-in'));
  await expect(page.getByText('Saves as you go')).toBeVisible();
  await tryDialog(page, /^Date of birth/, 'Dismiss', 'Done', 'Clear');
  await tryDialog(page, 'Sign', 'Cancel');
  await attachPhotos(page, [await makeJpeg()]);
  await tryDialog(page, 'Remove photo 1', 'Cancel', 'Remove');
  await tryDialog(page, 'Discard draft', 'Cancel', 'Discard');

  await page.goto(`submissions/${sent.id}`);
  await tryDialog(page, 'Withdraw', 'Dismiss', 'Cancel');
  expect((await ok(worker.org.get('/submissions'))).items).toMatchObject([
    {id: sent.id, status: 'submitted'},
  ]);
  await tryDialog(page, 'Withdraw', 'Withdraw');
  await expect(progressOf(page, 'Withdrawn')).toBeVisible();
});

test('at a desk, double clicks act once, and a serious record is not closed without its note', async ({
  company,
  openAs,
}) => {
  const {baseManager} = company;
  const {id} = await company.submit();
  const page = await openAs(baseManager, {
    viewport: DESK,
    path: `submissions/${id}`,
  });
  const dialog = page.getByRole('dialog');
  await page.clock.install();

  await tryDialog(page, 'Filter', 'Dismiss', 'Show results');
  await tryDialog(page, 'Escalate', 'Cancel', 'Escalate', 'Escalate');
  await tryDialog(page, 'Close', 'Cancel');
  await doubleTap(buttonOf(page, 'Close'));
  await dialog.getByRole('textbox').fill('  ');
  await doubleTap(buttonOf(dialog, 'Close'));
  await expect(dialog.getByRole('alert')).toContainText('Say what was done');
  await dialog.getByRole('textbox').fill('Culvert replaced');
  await doubleTap(buttonOf(dialog, 'Close'));

  await expect
    .poll(() => ok(baseManager.org.get(`/submissions/${id}`)))
    .toMatchObject({
      priority: 'high',
      events: [
        {action: 'submit'},
        {action: 'escalate'},
        {action: 'escalate'},
        {action: 'close', note: 'Culvert replaced'},
      ],
    });
});
