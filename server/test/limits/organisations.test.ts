import {expect, onTestFinished, test} from 'vitest';
import type {Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import type {RecordingSender} from '../../../test/support/recordingSenders';
import {refusal} from '../../../test/support/refusal';
import {addRule, settled} from '../alerts/story';
import {setScene, tally, times} from './scene';

const scene = setScene();

/** Keeps each message in the gateway's hands until the test lets it go. */
function holdMessages<Message extends {to: string}>(
  sender: RecordingSender<Message>,
): {to: string; accept(): void}[] {
  const held: {to: string; accept(): void}[] = [];
  sender.handOver = ({to}) => new Promise(accept => held.push({to, accept}));
  onTestFinished(() => {
    sender.handOver = () => Promise.resolve();
    for (const {accept} of held) accept();
    return settled(scene.server);
  });
  return held;
}

/** Forty critical alerts. */
async function raiseStorm(company: Company, channel: 'sms' | 'email') {
  await addRule(company, {
    channels: [channel],
    recipientRoles: [],
    recipientMemberIds: [
      company.leader,
      company.regionManager,
      company.baseManager,
      company.admin,
    ].map(({id}) => id),
  });
  await Promise.all(times(10, () => company.submit()));
}

test('a critical text goes at once while another organisation’s fill the gateway', async () => {
  const {server, greedy, other} = scene;
  await addRule(other, {channels: ['sms']});
  const texts = holdMessages(server.smsSender);
  await raiseStorm(greedy, 'sms');
  await expect.poll(() => texts).toHaveLength(9);

  await other.submit();
  await expect.poll(() => texts[9]?.to).toBe(other.leader.phone);
});

test('the next free mail connection goes to the organisation that has had none', async () => {
  const {server, greedy, other} = scene;
  await addRule(other);
  Object.assign(server.mailer, {connections: 1});
  const mails = holdMessages(server.mailer);
  await raiseStorm(greedy, 'email');
  await expect.poll(() => mails).toHaveLength(1);
  await Promise.all(times(2, () => other.submit()));

  for (let count = 1; count < 5; count++) {
    mails.at(-1)?.accept();
    await expect.poll(() => mails).toHaveLength(count + 1);
  }
  expect(mails.map(({to}) => to === other.leader.email)).toEqual([
    false,
    true,
    false,
    true,
    false,
  ]);
});

test('sixty trends are counted one at a time, and another organisation’s beside them', async () => {
  const {greedy, other} = scene;
  await other.submit();
  const calls = await scene.whileLocked('templates', async () => {
    const many = times(60, () => greedy.baseManager.org.get('/trends'));
    await scene.arrived(61);
    await expect.poll(scene.stuckQueries).toBe(1);
    await ok(other.leader.org.get('/submissions'));

    const one = other.baseManager.org.get('/trends');
    await expect.poll(scene.stuckQueries).toBe(2);
    return [...many, one];
  });
  expect(await tally(calls)).toEqual({200: 61});
});

test('a member who renames themselves in a loop is stopped for a while, and no other change is', async () => {
  const {worker, admin, units} = scene.greedy;
  const path = `/members/${worker.id}`;
  const rename = () => worker.org.patch(path, {name: crypto.randomUUID()});
  expect(await tally(times(60, rename))).toEqual({200: 60});
  expect(await rename()).toMatchObject(refusal(429, 'too_many_tries'));
  await ok(admin.org.patch(path, {primaryUnitId: units.crew}));

  scene.server.clock.advance({minutes: 10});
  await ok(rename());
});
