import {expect, expectAccessible, PASSWORD, test} from '../support/browser';
import {lockOut} from '../support/lockOut';
import {
  boxOf,
  enterPassword,
  headingOf,
  oneTimeCodeFor,
  signInLinkFor,
} from '../support/steps/account';
import {tap} from '../support/steps/forms';
import {
  choosePin,
  startSharing,
  switchPerson,
  waitUntilLocked,
} from '../support/steps/people';
import {ok} from '../support/http';

const LONG_CODE = /^(\d{4}\s?){8}$/;

test('people whom a stranger has locked out get in by the email’s link, also on a shared device', async ({
  company,
  server,
  openApp,
}) => {
  const {leader, worker, admin} = company;
  const inbox = server.mailer.sent;
  const {id} = await company.submit();
  const page = await openApp({path: `submissions/${id}`});
  const box = boxOf(page, 'Six-digit code');

  async function mailLink(email: string): Promise<string> {
    const before = inbox.length;
    await ok(server.anonymous.post('/auth/code/request', {email}));
    await expect.poll(() => inbox.length).toBeGreaterThan(before);
    return signInLinkFor(inbox, email);
  }

  await test.step('each refusal says how long, and the link leads on to the alert', async () => {
    await lockOut(server, leader.email);
    await enterPassword(page, leader.email, PASSWORD);
    await expect(page.getByRole('alert')).toContainText(
      'Ask for a code by email, or try again in 15 min.',
    );
    await tap(page, 'Email me a code');
    await box.fill(await oneTimeCodeFor(inbox, leader.email));
    await box.press('Enter');
    await expect(page.getByRole('alert')).toContainText(
      'refused for 24 h. The link in the email still works',
    );

    await page.goto(await signInLinkFor(inbox, leader.email));
    await expect(headingOf(page, 'Sign in to Crewline')).toBeVisible();
    await expectAccessible(page);
    await tap(page, 'Sign in on this device');
    await expect(
      page.getByRole('group', {name: 'What is the hazard?'}),
    ).toContainText('Washout');
    expect(page.url()).not.toContain('#');
  });

  await test.step('with no more emails to be had, a link that opens over the dialog still sets a password', async () => {
    for (let count = 0; count < 5; count++) await mailLink(leader.email);
    await page.goto('profile');
    await tap(page, 'Set a password');
    await tap(page, 'Email me a code');
    await boxOf(page, 'New password').fill(PASSWORD);

    // As a phone hands a link to the running app.
    await page.evaluate(
      newURL => dispatchEvent(new HashChangeEvent('hashchange', {newURL})),
      await signInLinkFor(inbox, leader.email),
    );
    await headingOf(page, 'You are already signed in here').waitFor();
    await expect(page.getByRole('dialog')).toBeHidden();
    await tap(page, "Show this link's code");
    const code = await page.getByText(LONG_CODE).innerText();
    await tap(page, 'Continue');
    await box.fill(code);
    await tap(page.getByRole('dialog'), 'Save');
    await expect(page.getByText('Password saved')).toBeVisible();
  });

  await test.step('opening a link spends nothing, and its code can be typed into a shared device', async () => {
    await page.goto('home');
    await startSharing(page, '7391');
    await tap(page, 'Add someone');
    await boxOf(page, 'Email address').fill(worker.email);
    await tap(page, 'Email me a code');

    const phone = await openApp({
      path: await signInLinkFor(inbox, worker.email),
    });
    await tap(phone, 'Use another device');
    await box.fill(await phone.getByText(LONG_CODE).innerText());
    await box.press('Enter');
    await choosePin(page, '2580');
    await headingOf(page, 'Home').waitFor();

    await tap(phone, 'Sign in on this device');
    await expect(headingOf(phone, 'This link no longer works')).toBeVisible();
    await tap(phone, 'Continue');
    await expect(boxOf(phone, 'Password')).toBeVisible();
    expect(phone.url()).not.toContain('#');
  });

  await test.step('one that is opened there adds its person, and signs nobody out', async () => {
    await page.clock.install();
    await page.goto(await mailLink(admin.email));
    await tap(page, 'Sign in on this device');
    await choosePin(page, '4817');
    await switchPerson(page);
    for (const {name} of [leader, worker, admin])
      await expect(page.getByRole('button', {name})).toBeVisible();
  });

  await test.step('one that is left open there is cleared', async () => {
    await page.goto(await mailLink(company.baseManager.email));
    await headingOf(page, 'Sign in to Crewline').waitFor();
    await page.clock.fastForward('05:01');
    await waitUntilLocked(page);
    expect(page.url()).not.toContain('#');
  });
});
