import {expect, expectAccessible, test} from '../support/browser';
import {ALL_PASS, PIN_FAILS, PRE_START} from '../support/preStart';
import {question} from '../support/steps/forms';
import {
  buttonOf,
  expectConnection,
  openList,
  printRecord,
  progressOf,
  rowOf,
} from '../support/steps/submissions';

test('of 40 checks, only the one that failed needs the leader', async ({
  company,
  openAs,
}) => {
  const form = await company.addForm({
    ...PRE_START,
    unitIds: [company.units.hq],
  });
  const sam = await company.addPerson('Sam Okoro', [
    ['worker', company.units.crew],
  ]);
  const page = await openAs(company.leader);
  await openList(page);
  await expectConnection(page, 'Live');
  for (let number = 1; number <= 40; number++)
    await company.submit(
      number === 7
        ? {form, by: sam, answers: PIN_FAILS}
        : {form, answers: {...ALL_PASS, machine: `LD-${number}`}},
    );
  const rows = rowOf(page, 'Excavator pre-start');
  await expect(buttonOf(page, '39 clean checks filed today')).toBeVisible();
  await expect(rows).toHaveText([/Quick hitch safety pin: Fail/]);
  await expectAccessible(page);

  await test.step('its record and its print lead with the failure', async () => {
    await rows.click();
    await expect(
      page.getByRole('heading', {name: '1 of 7 flagged'}),
    ).toBeVisible();
    await expect(question(page, 'What is wrong?')).toContainText(
      'Pin is missing',
    );
    await expect(question(page, 'Machine')).toContainText('EX-07');
    await expect(question(page, 'Horn')).toBeHidden();
    await buttonOf(page, 'Show all answers').click();
    await expect(page.getByRole('heading', {name: 'Cab'})).toBeVisible();
    await expectAccessible(page);
    await printRecord(page, async () => {
      const sheet = page.locator('.print-sheet');
      await expect(sheet).toContainText(
        /1 of 7 flagged.*pinFail.*Pin is missing.*Answers.*Boom and bucket.*Cab/,
      );
      await expect(sheet).toContainText('MirrorsPassHistory');
    });
    await buttonOf(page, 'Back').click();
  });

  await test.step('the worker is promised nothing, and a comment brings a filed check to the leader', async () => {
    const worker = await openAs(company.worker);
    await expect(
      worker.getByText('Nothing was flagged, so nobody was alerted'),
    ).toBeVisible();
    await rowOf(worker, /pre-start.*Filed/)
      .first()
      .click();
    await expect(progressOf(worker, 'Filed')).toBeVisible();
    await worker.getByRole('textbox').fill('The brakes feel soft');
    await buttonOf(worker, 'Send comment').click();
    await expect(progressOf(worker, 'Waiting')).toBeVisible();
    await expect(rowOf(page, 'LD-40')).toContainText('Waiting');
  });

  await buttonOf(page, '38 clean checks filed today').click();
  await expect(rows.first()).toContainText(/LD-39.*Filed/);
});

test('the day’s count starts again at midnight, with no report to prompt it', async ({
  server,
  company,
  openAs,
}) => {
  const form = await company.addForm({
    ...PRE_START,
    unitIds: [company.units.hq],
  });
  await company.submit({form, answers: ALL_PASS});
  const page = await openAs(company.leader);
  await page.clock.install();
  await page.reload();
  await expect(buttonOf(page, '1 Filed today')).toBeVisible();
  await expectConnection(page, 'Live');
  // A new token would put the device's clock right.
  await page.route('**/auth/refresh', () => {});
  await page.clock.setSystemTime(server.clock.now().getTime() + 25 * 3600_000);
  await page.clock.runFor(20_000);
  await expect(buttonOf(page, '0 Filed today')).toBeVisible();
});
