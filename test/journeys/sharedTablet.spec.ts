import {
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  signIn,
  test,
} from '../support/browser';
import {ok} from '../support/http';
import {boxOf, headingOf, openProfile, signOut} from '../support/steps/account';
import {
  answerBox,
  onlyReportOf,
  openForm,
  submitForm,
  tap,
} from '../support/steps/forms';
import {expectConnection} from '../support/steps/submissions';

test('on a shared tablet, a queued report waits for its author and nobody else', async ({
  company,
  server,
  openAs,
}) => {
  const {worker, leader} = company;
  const tablet = await openAs(worker);
  await openForm(tablet, 'Hazard');
  await cutNetwork(tablet);
  await answerBox(tablet, 'What is the hazard?').fill('Frayed winch rope');
  await submitForm(tablet);

  await openProfile(tablet);
  await tap(tablet, 'Sign out');
  await expect(tablet.getByRole('dialog')).toContainText(
    '1 item in your outbox has not been sent',
  );
  await expectAccessible(tablet);
  await tap(tablet, 'Sign out anyway');
  await expect(boxOf(tablet, 'Email address')).toHaveValue('');
  await restoreNetwork(tablet);

  await signIn(tablet, server, leader);
  await expect(headingOf(tablet, 'Home')).toBeVisible();
  await expectConnection(tablet, 'Live');
  await expect(
    tablet.getByText('Reports from your units show here'),
  ).toBeVisible();
  await expect(tablet.getByText(/in your outbox|Frayed winch/)).toHaveCount(0);
  await openProfile(tablet);
  await signOut(tablet);
  expect((await ok(leader.org.get('/submissions'))).items).toEqual([]);

  await signIn(tablet, server, worker);
  expect(await onlyReportOf(leader)).toMatchObject({
    authorId: worker.id,
    answers: {what: 'Frayed winch rope'},
  });
});
