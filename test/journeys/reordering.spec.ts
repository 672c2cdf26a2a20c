import {LIMITS, type FieldInput} from '@crewline/domain';
import {expect, PHONE, test} from '../support/browser';
import {handleOf, questionRows} from '../support/steps/builder';
import {buttonOf} from '../support/steps/submissions';

test('in a form of 200 questions a finger drags past the edge of the screen, and a keyboard moves a question too', async ({
  openAs,
  company,
}) => {
  const form = await company.addForm({
    name: 'Audit',
    unitIds: [company.units.hq],
    fields: Array.from(
      {length: LIMITS.fieldsPerForm},
      (_, index): FieldInput => ({
        key: `item${index}`,
        label: `Item ${index}${index % 3 === 2 ? ', which has enough words to need a second line' : ''}`,
        type: 'yesNo',
      }),
    ),
  });
  const page = await openAs(company.admin, {
    hasTouch: true,
    path: `admin/forms/${form.id}`,
  });
  const placeOf = async (label: string): Promise<number> =>
    (
      await page.locator('[aria-label="Questions"] > *').allTextContents()
    ).indexOf(`${label}Yes or no`);
  await expect(page.getByText('200 questions at most')).toBeAttached();

  const devTools = await page.context().newCDPSession(page);
  await questionRows(page, 'Item 0').evaluate(row =>
    row.scrollIntoView({block: 'center'}),
  );
  const {x, y} = await handleOf(page, 'Item 0');
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', at: number) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{x, y: at}],
    });
  const neighbour = page.getByText('Item 1', {exact: true});
  await touch('touchStart', y);
  await touch('touchMove', y + 40);
  await touch('touchMove', PHONE.height - 40);
  await expect
    .poll(async () => (await neighbour.boundingBox())!.y)
    .toBeLessThan(-PHONE.height);
  await touch('touchMove', y);
  await touch('touchEnd', y);
  await expect.poll(() => placeOf('Item 0')).toBeGreaterThan(12);
  await expect(page.getByText('Item 0', {exact: true})).toBeInViewport();

  const dropped = await placeOf('Item 0');
  await page.getByRole('checkbox', {name: 'Arrows'}).click();
  await buttonOf(page, 'Move up: Item 0').focus();
  for (let steps = 1; steps <= 8; steps++) {
    await page.keyboard.press('Enter');
    await expect.poll(() => placeOf('Item 0')).toBe(dropped - steps);
  }
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await page.keyboard.press('Enter');
  await expect.poll(() => placeOf('Item 0')).toBe(dropped - 6);
  await expect(page.getByText('Item 0', {exact: true})).toBeInViewport();
});
