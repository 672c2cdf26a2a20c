import {expect} from '../support/browser';
import {testWithSmtp as test} from '../support/browser/withSmtp';
import {ok} from '../support/http';
import {
  addWellbeingRule,
  checkIn,
  deliveriesOf,
  notificationsOn,
  waitUntilRegistered,
  WITH_PUSH,
} from '../support/steps/alerts';

test('Acceptance check 7: a leader who opted out of text gets the push and the email only', async ({
  server,
  smtp,
  company,
  openAs,
  openInstalled,
}) => {
  const {leader, worker} = company;
  await addWellbeingRule(company, 'medium');
  await ok(leader.org.patch(`/members/${leader.id}`, {optIn: {sms: false}}));
  const leaderPage = await openInstalled(leader, WITH_PUSH);
  await waitUntilRegistered(server, leader);

  const report = await checkIn(await openAs(worker), worker, /1.*Awful/);

  await expect
    .poll(() => deliveriesOf(leader, report.id))
    .toEqual(['email sent', 'push sent']);
  await expect
    .poll(() => notificationsOn(leaderPage))
    .toEqual(['High priority: Wellbeing check-in #1']);
  expect(smtp.received.filter(({to}) => to === leader.email)).toHaveLength(1);
  expect(server.smsSender.sent.filter(({to}) => to === leader.phone)).toEqual(
    [],
  );
});
