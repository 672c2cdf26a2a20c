import {
  cutNetwork,
  expect,
  expectAccessible,
  restoreNetwork,
  signIn,
  test,
} from '../support/browser';
import {boxOf, headingOf, openProfile} from '../support/steps/account';
import {
  answerBox,
  onlyReportOf,
  openForm,
  submitForm,
  tap,
} from '../support/steps/forms';
import {expectConnection} from '../support/steps/submissions';

test('a report that is queued at sign-out goes under its author, unseen by the next person', async ({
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
  await expect(tablet.getByText(/in your outbox/)).toHaveCount(0);
  expect(await onlyReportOf(leader)).toMatchObject({
    authorId: worker.id,
    answers: {what: 'Frayed winch rope'},
  });
});
