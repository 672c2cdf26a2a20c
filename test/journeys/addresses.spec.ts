import {DESK, expect, PHONE, test} from '../support/browser';
import {ok} from '../support/http';
import {boxOf, headingOf, oneTimeCodeFor} from '../support/steps/account';
import {choose, openAdmin, rowTitled, selectOf} from '../support/steps/admin';
import {question, tap} from '../support/steps/forms';
import {openList, rowOf, showAll} from '../support/steps/submissions';

test('the list keeps its view and filters through reloads and resizes, and Back skips no screen', async ({
  company,
  openAs,
}) => {
  const {hazard, units} = company;
  const {id} = await company.submit();
  await ok(company.admin.org.post(`/templates/${hazard.id}/archive`, {}));
  const officer = await company.addPerson('Lee Carter', [
    ['admin', null],
    ['manager', units.hq],
  ]);
  const page = await openAs(officer, {viewport: DESK});
  const menu = (name: string) => page.getByRole('tab', {name}).click();
  const summary = page
    .getByRole('status')
    .filter({hasText: 'Hazard (archived)'});
  const answer = question(page, 'What is the hazard?');
  async function expectFiltered(): Promise<void> {
    await expect(summary).toBeVisible();
    await expect(
      page.getByRole('radio', {name: 'All', exact: true}),
    ).toBeChecked();
  }

  await test.step('chosen beside a record', async () => {
    await openList(page);
    await rowOf(page, 'Washout').filter({visible: true}).click();
    await showAll(page);
    await tap(page, 'Filter');
    await choose(page, 'Form', 'Hazard');
    await tap(page, 'Show results');
    await expect(page).toHaveURL(
      `submissions/${id}?templateId=${hazard.id}&view=all&tab=submissions`,
    );
  });

  await test.step('the browser’s Back retraces the menu', async () => {
    await menu('Alerts');
    await expect(page).toHaveURL('alerts');
    await openAdmin(page, 'Forms');
    await menu('Home');
    await expect(page).toHaveURL('home');
    for (const heading of ['Forms', 'Admin', 'Alerts']) {
      await page.goBack();
      await expect(headingOf(page, heading)).toBeVisible();
    }
    await page.goBack();
    await expect(answer).toBeVisible();
    await expectFiltered();
  });

  await test.step('a reload, a narrow window and the app’s Back', async () => {
    await page.reload();
    await expectFiltered();
    await page.setViewportSize(PHONE);
    await tap(page, 'Back');
    await expect(page).toHaveURL(
      `submissions?templateId=${hazard.id}&view=all`,
    );
    await page.reload();
    await menu('Home');
    await menu('Submissions');
    await expectFiltered();
  });

  await test.step('Home’s tile opens what it counts', async () => {
    await menu('Home');
    await tap(page, '1 Needs action');
    await expect(
      page.getByRole('radio', {name: 'Needs action 1'}),
    ).toBeChecked();
    await expect(summary).toBeHidden();
  });

  await test.step('Filter shows a bookmark’s form and unit that are no longer offered', async () => {
    const gone = crypto.randomUUID();
    await page.goto(`submissions?templateId=${gone}&unitId=${gone}`);
    await tap(page, 'Filter');
    await expect(selectOf(page, 'Form')).toHaveText('One form');
    await expect(selectOf(page, 'Unit')).toHaveText('One unit');
  });

  await test.step('a screen opened by its address, and a cut-off link', async () => {
    await page.goto(`admin/forms/${hazard.id}`);
    await boxOf(page, 'Form name').waitFor();
    await tap(page, 'Back');
    await expect(rowTitled(page, 'Hazard')).toContainText('Archived');
    await page.goto(`submissions/${id.slice(0, 20)}`);
    await expect(headingOf(page, 'This link is not complete')).toBeVisible();
  });
});

test('an alert’s link and the code step outlast reloads on Sign in', async ({
  company,
  server,
  openApp,
}) => {
  const {email} = company.leader;
  const page = await openApp({
    path: `submissions/${(await company.submit()).id}`,
  });
  await expect(page).toHaveURL('sign-in');
  await page.reload();
  await boxOf(page, 'Email address').fill(email);
  await tap(page, 'Email me a code');
  const code = boxOf(page, 'Six-digit code');
  await code.waitFor();
  await page.reload();
  await code.fill(await oneTimeCodeFor(server.mailer.sent, email));
  await tap(page, 'Sign in');
  await expect(question(page, 'What is the hazard?')).toContainText('Washout');
});
