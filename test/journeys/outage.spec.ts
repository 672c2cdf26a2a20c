import {SendFailure} from '../../server/src/alerts/channels/sendFailure';
import {expect, expectAccessible, test} from '../support/browser';
import {tap} from '../support/steps/forms';
import {historyOf} from '../support/steps/submissions';

test('Deliveries shows a mail fault and its records, and Resend all sends them once it is mended', async ({
  server: {mailer, clock},
  company,
  openAs,
}) => {
  const {admin, leader} = company;
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'medium',
    channels: ['email', 'push'],
    recipientRoles: ['leader'],
  });
  const page = await openAs(admin, {path: 'admin/deliveries'});
  const email = page.getByRole('group', {name: 'Email', exact: true});
  const failed = page.getByRole('group', {name: /^Jo Park/});
  await expect(email).toContainText('Ready');

  const {handOver} = mailer;
  mailer.handOver = () => Promise.reject(new SendFailure('tls'));
  try {
    await company.submit();
    await company.submit();
    await expect(email).toContainText('Failing (No secure connection');
    await expect(async () => {
      clock.advance({minutes: 30});
      await expect(failed).toContainText('2 alerts', {timeout: 3000});
    }).toPass({timeout: 45_000});
  } finally {
    mailer.handOver = handOver;
  }
  await expect(failed).toContainText('certificate');
  await expect(failed.getByRole('link')).toHaveText([
    /Hazard #2 • Crew 4/,
    /Hazard #1 • Crew 4/,
  ]);
  await expectAccessible(page);

  await failed.getByRole('link').first().click();
  await expect(historyOf(page)).toContainText(
    /Jo Park \(Crew 4\) could not be reached.*Email failed.*Push not sent \(No device/s,
  );
  await expectAccessible(page);
  await tap(page, 'Back');

  await tap(email, 'Test');
  await expect(email).toContainText(/Ready.*Test sent/);
  await tap(page, 'Resend all');
  await expect(page.getByText('2 alerts queued')).toBeVisible();
  await expect(failed).toBeHidden();
  await expect
    .poll(() => mailer.sent.filter(({to}) => to === leader.email))
    .toHaveLength(2);
});
