import {DESK, expect, expectAccessible, test} from '../support/browser';
import {addOrganisation} from '../support/organisation';
import {answerBox, tap} from '../support/steps/forms';
import {rowOf} from '../support/steps/submissions';

test('a new organisation is shown its first steps', async ({
  server,
  openAs,
}) => {
  const organisation = await addOrganisation(server);
  const page = await openAs(
    await organisation.addPerson('Alex Moore', [['admin', null]]),
  );
  await expect(rowOf(page, 'Build your first form')).toBeVisible();
  await expectAccessible(page);
  await rowOf(page, 'Create your first unit').click();
  await expect(page).toHaveURL(/admin\/units$/);
});

test('a draft shows its progress, opens, and is discarded only after a question', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.worker);
  await tap(page, 'Hazard');
  await answerBox(page, 'What is the hazard?').fill('Hung-up tree');
  await tap(page, 'Back');

  const draft = rowOf(page, '1 of 2 answered');
  await tap(page, 'Discard the draft of Hazard');
  await tap(page, 'Cancel');
  await expectAccessible(page);
  await draft.click();
  await expect(answerBox(page, 'What is the hazard?')).toHaveValue(
    'Hung-up tree',
  );
  await tap(page, 'Back');
  await tap(page, 'Discard the draft of Hazard');
  await tap(page, 'Discard');
  await expect(draft).toBeHidden();
});

test("a new alert is counted at once, and does not take the place of the row under a leader's pointer", async ({
  company,
  openAs,
}) => {
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'medium',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  const injury = await company.addForm({
    name: 'Injury report',
    unitIds: [company.units.hq],
    defaultPriority: 'critical',
    fields: [{key: 'what', label: 'What happened?', type: 'text'}],
  });
  await company.submit();
  const page = await openAs(company.leader, {viewport: DESK});
  const alerts = rowOf(page, 'New at Crew 4');
  await expect(alerts).toHaveText([/Hazard/]);

  // Moved from inside the page, so that a slow machine leaves no pause between moves.
  const wiggle = await alerts.evaluate(row => {
    const move = (): boolean =>
      row.dispatchEvent(new PointerEvent('pointermove', {bubbles: true}));
    move();
    return window.setInterval(move, 100);
  });
  await company.submit({form: injury});
  await expect(
    page.getByRole('button', {name: '2 Unacknowledged alerts'}),
  ).toBeVisible();
  await expect(
    page.getByRole('button', {name: '2 Reports need action'}),
  ).toBeVisible();
  await expectAccessible(page);
  await expect(alerts).toHaveText([/Hazard/]);

  await page.evaluate(timer => clearInterval(timer), wiggle);
  await expect(alerts).toHaveText([/Injury report.*Critical/, /Hazard/]);
  await alerts.first().click();
  await expect(
    page.getByRole('heading', {name: 'Injury report', level: 1}),
  ).toBeVisible();
});
