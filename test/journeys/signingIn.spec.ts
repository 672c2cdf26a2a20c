import {
  cutNetwork,
  expect,
  expectAccessible,
  PASSWORD,
  restoreNetwork,
  signIn,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {
  boxOf,
  enterPassword,
  errorBeside,
  headingOf,
  inviteCodeFor,
  inviteLinkFor,
  newAddress,
  oneTimeCodeFor,
  openProfile,
  signOut,
} from '../support/steps/account';
import {confirm} from '../support/steps/admin';
import {tap} from '../support/steps/forms';

test('an address invited with capitals and a space signs in by password and by code', async ({
  company,
  server,
  openApp,
}) => {
  const email = newAddress('ana');
  const asTyped = `${email.toUpperCase()} `;
  const inbox = server.mailer.sent;
  await ok(
    company.admin.org.post('/invites', {
      email: asTyped,
      role: 'worker',
      unitId: company.units.crew,
    }),
  );
  const page = await openApp();

  await test.step('a mistyped invite code can be corrected', async () => {
    const code = (await inviteCodeFor(inbox, email)).toLowerCase();
    const box = boxOf(page, 'Invite code or link');
    await tap(page, 'I have an invite code');
    await box.fill(code.slice(0, -1));
    await box.press('Enter');
    await expect(errorBeside(box)).toContainText('No invite has this code');
    await expect(box).toHaveValue(code.slice(0, -1).toUpperCase());
    await expectAccessible(page);
    await box.fill(code.replaceAll('-', ' '));
    await box.press('Enter');
  });

  await test.step('an impossible phone number loses nothing', async () => {
    const phone = boxOf(page, 'Mobile number');
    await boxOf(page, 'Your name').fill('Ana Ruiz');
    await phone.fill('021 5');
    await boxOf(page, 'Choose a password').fill(PASSWORD);
    await tap(page, 'Accept invite');
    await expect(errorBeside(phone)).toContainText('not a possible phone');
    await expect(phone).toHaveValue('021 5');
    await phone.fill('(021) 555-0101');
    await tap(page, 'Accept invite');
    await openProfile(page);
    await expect(
      page.getByText(`Ana Ruiz${email}+64 21 555 0101`),
    ).toBeVisible();
    await signOut(page);
  });

  await test.step('a wrong password, then the right one with no signal', async () => {
    const password = boxOf(page, 'Password');
    await enterPassword(page, asTyped, 'not my password');
    await expect(errorBeside(password)).toContainText('do not match');
    await expect(password).toHaveAttribute('type', 'password');
    await tap(page, 'Show password');
    await expect(password).not.toHaveAttribute('type', 'password');

    await cutNetwork(page);
    await enterPassword(page, asTyped, PASSWORD);
    await expect(page.getByRole('alert')).toContainText('cannot reach');
    await expectAccessible(page);
    await restoreNetwork(page);
    await tap(page, 'Try again');
    await openProfile(page);
    await signOut(page);
  });

  await test.step('a wrong code, then the right one', async () => {
    const box = boxOf(page, 'Six-digit code');
    await boxOf(page, 'Email address').fill(asTyped);
    await tap(page, 'Email me a code');
    const code = await oneTimeCodeFor(inbox, email);
    await box.fill(code.slice(1));
    await box.press('Enter');
    await expect(errorBeside(box)).toContainText('wrong or has expired');
    await expectAccessible(page);
    await box.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await box.press('Enter');
    await openProfile(page);
  });

  await test.step('a forgotten password is replaced with a second code', async () => {
    const password = 'a new one to remember';
    await tap(page, 'Change password');
    await boxOf(page, 'Current password').fill('a guess');
    await boxOf(page, 'New password').fill(password);
    await tap(page, 'Save');
    await expect(errorBeside(boxOf(page, 'Current password'))).toHaveText(
      'This is not correct',
    );
    await expectAccessible(page);

    const spent = await oneTimeCodeFor(inbox, email);
    await tap(page, 'Forgot it? Email me a code');
    await expect.poll(() => oneTimeCodeFor(inbox, email)).not.toBe(spent);
    await boxOf(page, 'Six-digit code').fill(
      await oneTimeCodeFor(inbox, email),
    );
    await confirm(page, 'Save');
    await ok(server.anonymous.post('/auth/login', {email, password}));
  });
});

test('a used invite and an expired one each say what to do', async ({
  company,
  server,
  openApp,
}) => {
  const [used, expired] = [newAddress('used'), newAddress('expired')];
  const inbox = server.mailer.sent;
  for (const email of [used, expired])
    await ok(
      company.admin.org.post('/invites', {
        email,
        role: 'worker',
        unitId: company.units.crew,
      }),
    );
  await ok(
    server.anonymous.post(
      `/invites/${await inviteCodeFor(inbox, used)}/accept`,
      {name: 'Li Wen'},
    ),
  );
  await server.database.db
    .updateTable('invites')
    .set({expiresAt: server.clock.now()})
    .where('email', '=', expired)
    .execute();

  const page = await openApp({path: await inviteLinkFor(inbox, used)});
  await expect(
    headingOf(page, 'This invite has already been used'),
  ).toBeVisible();
  await tap(page, 'Back to Sign in');

  const box = boxOf(page, 'Invite code or link');
  await tap(page, 'I have an invite code');
  await box.fill('https://elsewhere.example/app/invite/ABCD');
  await tap(page, 'Continue');
  await expect(errorBeside(box)).toContainText('for another server');
  await box.fill(` <${await inviteLinkFor(inbox, expired)}>. `);
  await tap(page, 'Continue');
  await expect(headingOf(page, 'This invite has expired')).toBeVisible();
});

test('when a sign-in has ended, Sign in says so, and an alert’s link still opens afterwards', async ({
  company,
  server,
  openAs,
}) => {
  const {leader} = company;
  const {id} = await company.submit();
  const page = await openAs(leader);
  await page.goto('about:blank');
  await server.database.db
    .deleteFrom('sessions')
    .where('userId', '=', leader.userId)
    .execute();

  await page.goto(`submissions/${id}`);
  await expect(page.getByRole('status')).toContainText(
    'Your sign-in has ended',
  );
  await signIn(page, server, leader);
  await expect(
    page.getByRole('group', {name: 'What is the hazard?'}),
  ).toContainText('Washout');
});
