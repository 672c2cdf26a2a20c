import {expect, expectAccessible, signIn, test} from '../support/browser';
import {addCompany} from '../support/company';
import {ok} from '../support/http';
import {addOrganisation} from '../support/organisation';
import {
  boxOf,
  headingOf,
  inviteLinkFor,
  openProfile,
} from '../support/steps/account';
import {confirm, rowTitled} from '../support/steps/admin';
import {answerBox, openForm, submitForm, tap} from '../support/steps/forms';
import {buttonOf} from '../support/steps/submissions';

test('a contractor joins a second organisation and moves between the two', async ({
  company,
  server,
  openAs,
}) => {
  const {worker, leader} = company;
  const quarry = await addOrganisation(server, 'Rimu Quarry');
  const quarryAdmin = await quarry.addPerson('Sam Okoro', [['admin', null]]);
  await ok(
    quarryAdmin.org.post('/invites', {
      email: worker.email,
      role: 'leader',
      unitId: await quarry.addUnit('Pit 2'),
    }),
  );
  const page = await openAs(leader, {
    path: await inviteLinkFor(server.mailer.sent, worker.email),
  });

  await test.step('the invite waits while one person signs out and its owner in', async () => {
    await expect(
      headingOf(page, 'This invite is for another account'),
    ).toBeVisible();
    await tap(page, 'Sign out and continue');
    await tap(page.getByRole('dialog'), 'Sign out');
    await tap(page, 'Sign in to accept');
    await expect(boxOf(page, 'Email address')).toHaveValue(worker.email);
    await signIn(page, server, worker);
    await expect(boxOf(page, 'Your name')).toHaveValue('Tama Reed');
    await expect(boxOf(page, 'Choose a password')).toBeHidden();
    await tap(page, 'Accept invite');
    await expect(headingOf(page, 'No forms assigned yet')).toBeVisible();
  });

  await test.step('a link to a record opens in its own organisation', async () => {
    await page.goto(`submissions/${(await company.submit()).id}`);
    await expect(
      page.getByRole('group', {name: 'What is the hazard?'}),
    ).toContainText('Washout');
    await tap(page, 'Back');
  });

  await test.step('a new number is offered to both', async () => {
    await openProfile(page);
    await tap(page, 'Edit name and phone');
    await expect(boxOf(page, 'Mobile number')).toHaveValue(/^\+64 21 \d+ \d+$/);
    await boxOf(page, 'Mobile number').fill('(+33) 6 12 34 56 78');
    await expect(
      page.getByRole('switch', {name: /other organisations too Rimu Quarry/}),
    ).toBeChecked();
    await confirm(page, 'Save');
    await expect(page.getByText('+33 6 12 34 56 78')).toBeVisible();
    expect((await ok(worker.http.get('/me'))).memberships).toMatchObject(
      Array(2).fill({phone: '+33612345678'}),
    );
    await tap(page, 'Back');
  });

  await test.step('signing out of one warns of what is queued in the other', async () => {
    await page.route(`${server.url}/submissions/*`, route => route.abort());
    await openForm(page, 'Hazard');
    await answerBox(page, 'What is the hazard?').fill('Loose rock');
    await submitForm(page);
    await openProfile(page);
    await tap(page, 'Switch organisation');
    await expect(rowTitled(page, 'Kauri Forestry')).toContainText('Current');
    await rowTitled(page, 'Rimu Quarry').click();
    await openProfile(page);
    await tap(page, 'Sign out');
    await expect(page.getByRole('dialog')).toContainText(
      '1 item in your outbox',
    );
    await tap(page, 'Sign out anyway');
  });

  await signIn(page, server, worker);
  await expect(rowTitled(page, 'Rimu Quarry')).toContainText('Leader');
  await expectAccessible(page);
  await rowTitled(page, 'Kauri Forestry').click();
  await expect(headingOf(page, '1 report in your outbox')).toBeVisible();
});

test('a member accepts a further role where they already are', async ({
  company: {admin, worker, units},
  server,
  openAs,
}) => {
  await ok(
    admin.org.post('/invites', {
      email: worker.email,
      role: 'manager',
      unitId: units.region,
    }),
  );
  const page = await openAs(worker, {
    path: await inviteLinkFor(server.mailer.sent, worker.email),
  });
  await tap(page, 'Accept invite');
  await openProfile(page);
  await expect(buttonOf(page, 'Trends')).toBeVisible();
});

test('another organisation’s link in a second tab leaves the first tab’s builder alone', async ({
  company: {admin, hazard},
  server,
  openAs,
}) => {
  const other = await addCompany(server);
  await ok(
    other.admin.org.post('/invites', {
      email: admin.email,
      role: 'leader',
      unitId: other.units.crew,
    }),
  );
  const code = (await inviteLinkFor(server.mailer.sent, admin.email))
    .split('/')
    .at(-1);
  await ok(admin.http.post(`/invites/${code}/accept`, {name: admin.name}));
  const first = await openAs(admin);
  const mine = rowTitled(first, 'Kauri Forestry').filter({hasText: 'Admin'});
  await mine.click();
  await headingOf(first, 'Home').waitFor();
  await first.goto(`admin/forms/${hazard.id}`);
  const description = boxOf(first, 'Description');
  await description.fill('Half a thought');

  const second = await first.context().newPage();
  const {id} = await other.submit();
  await second.goto(`submissions/${id}`);
  await expect(buttonOf(second, 'Acknowledge')).toBeVisible();

  await tap(first, 'Save draft');
  await expect(first.getByText('Draft saved')).toBeVisible();
  await first.reload();
  await expect(description).toHaveValue('Half a thought');

  await test.step('and its notification, in the same tab, sets the work aside', async () => {
    await description.fill('A whole thought');
    await first.evaluate(
      data =>
        navigator.serviceWorker.dispatchEvent(
          new MessageEvent('message', {data}),
        ),
      `?tappedOrg=${other.id}&tappedSubmission=${id}`,
    );
    await buttonOf(first, 'Acknowledge').waitFor();
    await tap(first, 'Back');
    await openProfile(first);
    await tap(first, 'Switch organisation');
    await mine.click();
    await expect(description).toHaveValue('A whole thought');
  });
});
