import type {Page} from '@playwright/test';
import {
  cutNetwork,
  DESK,
  expect,
  expectAccessible,
  restoreNetwork,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {confirm, openAdmin, rowTitled} from '../support/steps/admin';
import {tap} from '../support/steps/forms';
import {
  actElsewhere,
  buttonOf,
  historyOf,
  progressOf,
} from '../support/steps/submissions';

async function takeOver(page: Page, from: string): Promise<void> {
  await buttonOf(page, 'Take over').click();
  await expect(page.getByRole('dialog')).toContainText(
    `Take over from ${from}?`,
  );
  await expectAccessible(page);
  await confirm(page, 'Take over');
}

test('a manager takes a record over, but only from the person whom they saw with it', async ({
  company,
  openInstalled,
}) => {
  const {leader, regionManager, baseManager} = company;
  const report = await company.submit();
  await actElsewhere(leader, report, 'acknowledge');
  const page = await openInstalled(regionManager, {
    path: `submissions/${report.id}`,
  });
  await expect(progressOf(page, 'Jo Park has it')).toBeVisible();
  await buttonOf(page, 'Take over').waitFor();
  await expectAccessible(page);

  await cutNetwork(page);
  await takeOver(page, 'Jo Park');
  await expect(historyOf(page)).toContainText(/You took over.*Not sent yet/);
  await actElsewhere(baseManager, report, 'take');
  await restoreNetwork(page);
  await expect(page.getByRole('alert')).toHaveText(
    /Mere Hall took this on first.*Your “Take over” was not applied/,
  );
  await expect(progressOf(page, 'Mere Hall has it')).toBeVisible();

  await tap(page, 'Got it');
  await takeOver(page, 'Mere Hall');
  await expect(progressOf(page, 'You have it')).toBeVisible();
  await expect(buttonOf(page, 'Take over')).toBeHidden();
  await expect(historyOf(page)).toContainText(
    /Mere Hall took over from Jo Park.*Ravi Nair took over from Mere Hall/,
  );
});

test('an admin first sees what a leader has to let go, and it then waits for the next person', async ({
  company,
  openAs,
}) => {
  const {admin, leader, regionManager} = company;
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'high',
    channels: ['email'],
    recipientRoles: ['leader'],
  });
  const [first, second] = [await company.submit(), await company.submit()];
  await actElsewhere(leader, first, 'acknowledge');
  const manager = await openAs(regionManager, {
    path: `submissions/${first.id}`,
  });
  const page = await openAs(admin, {viewport: DESK});
  const dialog = page.getByRole('dialog');
  await openAdmin(page, 'Members');
  await rowTitled(page, 'Jo Park').click();

  await rowTitled(page, 'Crew 4').click();
  await page.getByRole('radio', {name: 'Worker'}).click();
  await expect(dialog).toContainText('let go of 1 open report');
  await expectAccessible(page);
  await page.getByRole('radio', {name: 'Manager'}).click();
  await expect(dialog).not.toContainText('let go');
  await tap(page, 'Remove this role');
  await expect(dialog).toContainText(
    /Remove this role\?.*let go of 1 open report/,
  );
  await confirm(page, 'Cancel');

  await actElsewhere(leader, second, 'acknowledge');
  await tap(page, 'Deactivate');
  await expect(dialog).toContainText('let go of 2 open reports');
  await expectAccessible(page);
  await confirm(page, 'Deactivate');

  await expect(historyOf(manager)).toContainText(
    /Waiting again at Crew 4: Jo Park could no longer act on it.*Ravi Nair \(North Region\) alerted/,
  );
  await expect(buttonOf(manager, 'Take over')).toBeHidden();
  await expectAccessible(manager);
  await buttonOf(manager, 'Acknowledge').click();
  await expect(progressOf(manager, 'You have it')).toBeVisible();
  expect(await ok(admin.org.get(`/submissions/${second.id}`))).toMatchObject({
    status: 'acknowledged',
    waiting: true,
  });
});
