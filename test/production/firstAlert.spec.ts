import {exec} from 'node:child_process';
import {promisify} from 'node:util';
import {DESK, expect, PASSWORD, test as base} from '../support/browser';
import {ROOT} from '../support/builds';
import {createDeployment, type Deployment} from '../support/serverProcess';
import {acceptInvite, headingOf, inviteLinkFor} from '../support/steps/account';
import {addUnit, invite, openAdmin, rowTitled} from '../support/steps/admin';
import {
  addQuestion,
  giveToUnit,
  publishForm,
  startForm,
} from '../support/steps/builder';
import {
  answerBox,
  openForm,
  question,
  submitForm,
  tap,
} from '../support/steps/forms';
import {historyOf} from '../support/steps/submissions';

const test = base.extend<{deployment: Deployment}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async deployment({}, provide) {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.stop();
  },
});

test('from an empty database to a delivered alert, through the screens alone', async ({
  deployment,
  openApp,
}) => {
  test.slow();
  const inbox = deployment.smtp.received;
  const {stdout} = await promisify(exec)(
    'npm run org:create -- --name "Totara Roading" --email pat@example.com',
    {
      cwd: ROOT,
      env: {...process.env, ...deployment.settings},
    },
  );
  const {url} = await deployment.startServer();
  // Links name the public address, where a TLS proxy would stand.
  const direct = (link: string): string => url + new URL(link).pathname;

  await test.step('the first admin sets the organisation up', async () => {
    const desk = await openApp({
      path: direct(stdout.trim().split('\n').at(-1)!),
      viewport: DESK,
    });
    await acceptInvite(desk, 'Pat Lee', PASSWORD);
    await rowTitled(desk, 'Create your first unit').click();
    await addUnit(desk, 'HQ');
    await addUnit(desk, 'Sealing crew', 'HQ');

    await openAdmin(desk, 'Members');
    await invite(desk, 'jo@example.com', 'Leader', 'HQ');
    await invite(desk, 'tama@example.com', 'Worker', 'Sealing crew');

    await openAdmin(desk, 'Forms');
    await startForm(desk, 'Near miss');
    await giveToUnit(desk, 'HQ');
    await addQuestion(desk, {label: 'What happened?', required: true});
    await publishForm(desk);

    await openAdmin(desk, 'Alert rules');
    await tap(desk, 'New rule');
    await tap(desk, 'Save rule');
    await headingOf(desk, 'Alert rules').waitFor();
  });

  const leader = await openApp({
    path: direct(await inviteLinkFor(inbox, 'jo@example.com')),
  });
  await acceptInvite(leader, 'Jo Park');
  const worker = await openApp({
    path: direct(await inviteLinkFor(inbox, 'tama@example.com')),
  });
  await acceptInvite(worker, 'Tama Reed');
  await openForm(worker, 'Near miss');
  await answerBox(worker, 'What happened?').fill('A car ran the stop sign');
  await submitForm(worker);

  await expect
    .poll(() => inbox.slice(2))
    .toMatchObject([
      {to: 'jo@example.com', subject: expect.stringContaining('Near miss')},
    ]);
  await leader.goto(direct(/https:\S+/.exec(inbox[2]!.text)![0]));
  await expect(question(leader, 'What happened?')).toContainText(
    'A car ran the stop sign',
  );
  await expect(historyOf(leader)).toContainText('Email sent');
});
