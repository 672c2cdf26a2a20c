import {expect} from '../support/browser';
import {testWithSmtp as test} from '../support/browser/withSmtp';
import {
  addWellbeingRule,
  checkIn,
  deliveriesOf,
  notificationsOn,
  waitUntilRegistered,
  WITH_PUSH,
} from '../support/steps/alerts';
import {rowOf} from '../support/steps/submissions';

test('Acceptance check 6: a low wellbeing score reaches the leader by push, email and text, at high priority', async ({
  server,
  smtp,
  company,
  openAs,
  openInstalled,
}) => {
  const {leader, worker} = company;
  await addWellbeingRule(company, 'low');
  const leaderPage = await openInstalled(leader, WITH_PUSH);
  await waitUntilRegistered(server, leader);

  const report = await checkIn(await openAs(worker), worker, /2.*Low/);

  expect(report.priority).toBe('high');
  await expect
    .poll(() => deliveriesOf(leader, report.id))
    .toEqual(['email sent', 'push sent', 'sms sent']);
  await expect
    .poll(() => notificationsOn(leaderPage))
    .toEqual(['High priority: Wellbeing check-in #1']);
  const text = expect.stringContaining(
    `${server.url}/app/submissions/${report.id}`,
  );
  expect(smtp.received.filter(({to}) => to === leader.email)).toMatchObject([
    {subject: 'High priority: Wellbeing check-in #1, Crew 4', text},
  ]);
  expect(
    server.smsSender.sent.filter(({to}) => to === leader.phone),
  ).toMatchObject([{text}]);

  await leaderPage.getByRole('tab', {name: 'Alerts, 1'}).click();
  await expect(rowOf(leaderPage, 'Wellbeing check-in')).toHaveText([
    /High.*New at Crew 4.*Waiting/,
  ]);
});
