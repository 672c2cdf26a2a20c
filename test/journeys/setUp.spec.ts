import type {Page} from '@playwright/test';
import {DESK, expect, expectAccessible, test as base} from '../support/browser';
import {clientFolder} from '../support/builds';
import {ok} from '../support/http';
import {addOrganisation} from '../support/organisation';
import {startTestServer} from '../support/server';
import {boxOf, headingOf, newAddress} from '../support/steps/account';
import {addUnit, confirm, invite, rowTitled} from '../support/steps/admin';
import {
  giveToUnit,
  publishForm,
  startFromExample,
} from '../support/steps/builder';
import {tap} from '../support/steps/forms';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async server({}, provide) {
    const server = await startTestServer({clientFolder, smsSender: null});
    await provide(server);
    await server.stop();
  },
});

const goHome = (page: Page): Promise<void> =>
  page.getByRole('tab', {name: 'Home'}).click();

test('Home leads a new organisation to a test alert, on a server with no text gateway', async ({
  server,
  openAs,
}) => {
  const organisation = await addOrganisation(server);
  const admin = await organisation.addPerson('Alex Moore', [['admin', null]]);
  const page = await openAs(admin, {viewport: DESK});

  await rowTitled(page, 'Create your first unit').click();
  await addUnit(page, 'HQ');
  await goHome(page);
  await expect(rowTitled(page, 'Create your first unit')).toContainText('Done');

  await rowTitled(page, 'Build your first form').click();
  await startFromExample(page, 'Hazard');
  await expect(
    page.getByRole('switch', {
      name: 'When any “Hazard” answers “Yes” to “Is anyone in danger now?”, alert leaders by email, text and push, at critical priority.',
    }),
  ).toBeChecked();
  await expectAccessible(page);
  await giveToUnit(page, 'HQ');
  await publishForm(page);
  expect((await ok(admin.org.get('/alert-rules'))).items).toMatchObject([
    {condition: {fieldKey: 'danger'}, priority: 'critical'},
  ]);

  await goHome(page);
  await rowTitled(page, 'Invite your people').click();
  await invite(page, newAddress('jo'), 'Leader', 'HQ');
  await goHome(page);

  await rowTitled(page, 'Send a test alert').click();
  await tap(page, 'Send test');
  await expect(page.getByRole('group', {name: 'Email'})).toContainText(
    'Test sent',
  );
  await expect(page.getByRole('group', {name: 'Text'})).toContainText(
    'Not set up',
  );
  expect(server.mailer.sent.filter(({to}) => to === admin.email)).toHaveLength(
    1,
  );
  await expectAccessible(page);
  await confirm(page, 'Done');

  await tap(page, 'Finish set-up');
  await expect(headingOf(page, 'Set up Kauri Forestry')).toBeHidden();
  const phone = await openAs(admin);
  await expect(headingOf(phone, 'Report something')).toBeVisible();
  await expect(headingOf(phone, 'Set up Kauri Forestry')).toBeHidden();
});

test('set-up can be skipped, and does not return when the last form is archived', async ({
  company,
  openAs,
}) => {
  const {admin, hazard} = company;
  await ok(admin.org.patch('', {settingUp: true}));
  const page = await openAs(admin);
  await tap(page, 'Skip the rest');
  await expect(headingOf(page, 'Set up Kauri Forestry')).toBeHidden();

  await ok(admin.org.post(`/templates/${hazard.id}/archive`, {}));
  await expect(headingOf(page, 'No form is in use')).toBeVisible();
  await expect(rowTitled(page, 'Get a form out to your units')).toBeVisible();
  await expect(rowTitled(page, 'Send a test alert')).toBeHidden();
});

test('an example and the rules left on are added once, through a lost reply and a double tap', async ({
  company,
  openAs,
}) => {
  const {org} = company.admin;
  const page = await openAs(company.admin, {path: 'admin/forms'});
  await startFromExample(page, 'Near miss');
  await giveToUnit(page, 'HQ');
  await page.getByRole('switch', {name: '“Serious injury”'}).click();

  await page.route('**/templates', async route => {
    if (route.request().method() !== 'POST') return route.continue();
    await ok(org.post('/templates', route.request().postDataJSON()));
    return route.abort();
  });
  await tap(page, 'Publish');
  await expect(page.getByRole('alert')).toContainText(
    'cannot reach the server',
  );
  await expect(page.getByRole('switch', {name: '“Fatal”'})).toBeDisabled();
  await page.unroute('**/templates');
  await boxOf(page, 'Form name').fill('Close call');
  await page.getByRole('button', {name: 'Publish'}).dblclick();
  await headingOf(page, 'Forms').waitFor();

  expect((await ok(org.get('/templates'))).items).toMatchObject([
    {name: 'Close call', version: 1},
    {name: 'Hazard'},
  ]);
  expect((await ok(org.get('/alert-rules'))).items).toMatchObject([
    {condition: {value: 'Fatal'}},
  ]);
});
