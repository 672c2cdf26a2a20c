import {readdirSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import type {Locator, Page} from '@playwright/test';
import {DESK, expect, test} from '../support/browser';
import type {Company} from '../support/company';
import {ok} from '../support/http';
import {
  ADMIN_TOUR,
  MANAGER_TOUR,
  WORKER_TOUR,
  type Tour,
} from '../support/steps/dialogTours';
import {EVERY_FIELD} from '../support/steps/forms';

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

/** Gives the id of the one record that there is. */
async function takeTour(
  tour: Tour,
  company: Company,
  open: () => Promise<Page>,
): Promise<string> {
  test.slow();
  const {id: formId} = await company.addForm({
    name: 'Check-in',
    unitIds: [company.units.hq],
    fields: EVERY_FIELD.filter(({type}) =>
      ['scale', 'yesNo', 'date', 'photo', 'signature'].includes(type),
    ),
  });
  await company.addRule({
    templateId: formId,
    condition: {kind: 'equals', fieldKey: 'yesNo', value: 'yes'},
    priority: 'high',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  const {id: recordId} = await company.submit();
  const page = await open();
  await page.clock.install();

  // The dialog that is on top comes last in the page.
  const controlNamed = (name: string | RegExp): Locator =>
    page
      .getByRole('button', {name, exact: true})
      .or(page.getByRole('radio', {name, exact: true}))
      .last();
  for (const [dialogs, steps] of Object.entries(tour))
    await test.step(dialogs, async () => {
      for (const step of steps)
        await (typeof step === 'function'
          ? step({page, company, formId, recordId})
          : doubleTap(controlNamed(step)));
      await expect(page.getByRole('dialog')).toBeHidden();
    });
  return recordId;
}

test('every file that draws a dialog is on a tour', () => {
  const frames = ['ConfirmDialog', 'Dialog', 'Overlay'];
  const notInBrowsers = ['ServerDialog', 'cameraLayout'];
  const toured = [WORKER_TOUR, MANAGER_TOUR, ADMIN_TOUR]
    .flatMap(tour => Object.keys(tour))
    .flatMap(names => names.split(' '));
  const drawsOne = new RegExp(`<(Modal|${frames.join('|')})\\b`);
  const files = readdirSync('app/src', {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith('.tsx'))
    .filter(file => drawsOne.test(readFileSync(join('app/src', file), 'utf8')));

  expect(new Set(files.map(file => basename(file, '.tsx')))).toEqual(
    new Set([...frames, ...notInBrowsers, ...toured]),
  );
});

test('a worker’s double taps answer and file nothing, and withdraw once', async ({
  company,
  openAs,
}) => {
  const {worker} = company;
  const id = await takeTour(WORKER_TOUR, company, () =>
    openAs(worker, {hasTouch: true}),
  );
  expect((await ok(worker.org.get('/submissions'))).items).toMatchObject([
    {id, status: 'withdrawn'},
  ]);
});

test('a manager’s double clicks act once, and a serious record is not closed without its note', async ({
  company,
  openAs,
}) => {
  const {baseManager} = company;
  const id = await takeTour(MANAGER_TOUR, company, () =>
    openAs(baseManager, {viewport: DESK, permissions: []}),
  );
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

test('an admin’s double taps add, invite and publish once', async ({
  company,
  openAs,
}) => {
  const {admin} = company;
  await ok(admin.org.patch('', {settingUp: true}));
  await takeTour(ADMIN_TOUR, company, () => openAs(admin, {hasTouch: true}));

  const listed = async (path: string) => (await ok(admin.org.get(path))).items;
  expect(await listed('/units')).toHaveLength(4);
  expect(await listed('/invites')).toHaveLength(1);
  expect(await listed('/templates')).toMatchObject([
    {name: 'Hazard'},
    {name: 'Mine', version: 2},
  ]);
});
