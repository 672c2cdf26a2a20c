import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {never} from '../../../test/support/nodeDevice';
import {until} from '../../src/api/store';
import {
  answers,
  cut,
  losesReply,
  only,
  refuses,
  working,
} from '../support/link';
import {drained, setScene, settled, storedKeys} from '../support/scene';
import {HOUR, MINUTE, SECOND} from '../support/steeredTime';

const scene = setScene();

async function arrivedTexts(): Promise<unknown[]> {
  return (await scene.arrived()).map(record => record.answers.what);
}

test('a resend after a lost reply succeeds, and the record stays acknowledged', async () => {
  const {link, drafts, outbox} = await scene.open();
  link.carrier = losesReply;
  const id = await scene.queue(drafts, 'Washout');
  await settled(outbox);
  const event = {id: randomUUID(), action: 'acknowledge'};
  await ok(scene.company.leader.org.post(`/submissions/${id}/events`, event));

  link.carrier = working;
  await outbox.sendNow();
  await drained(outbox);
  expect(await scene.arrived()).toMatchObject([{id, status: 'acknowledged'}]);
});

test('a refused, a failing and a damaged report hold up no other, and all are kept', async () => {
  const first = await scene.open();
  first.link.carrier = cut;
  const ids: string[] = [];
  for (const text of ['refused', 'failing', 'damaged', 'sound'])
    ids.push(await scene.queue(first.drafts, text));
  const [refused = '', failing = '', damaged = ''] = ids;
  await settled(first.outbox);
  first.kill();
  const key = storedKeys(first, 'outbox').find(each => each.endsWith(damaged))!;
  const cutShort = first.disk.storage.get(key)!.slice(0, -40);
  first.disk.storage.set(key, cutShort);

  first.link.carrier = only(
    refused,
    refuses(422, 'invalid_answers'),
    only(failing, refuses(500, 'internal')),
  );
  const app = await scene.reopen(first);
  expect(await settled(app.outbox)).toMatchObject({
    count: 3,
    damaged: [{id: damaged, text: cutShort}],
    entries: [
      {
        state: 'needsAttention',
        item: {id: refused, attention: {code: 'invalid_answers'}},
      },
      {state: 'waiting', item: {id: failing}},
    ],
  });
  expect(await arrivedTexts()).toEqual(['sound']);

  app.link.carrier = working;
  await app.outbox.discard(failing);
  await app.outbox.retry(refused);
  await app.outbox.sendNow();
  await app.outbox.discard(damaged);
  await drained(app.outbox);
  expect(await arrivedTexts()).toEqual(['sound', 'refused', 'failing']);
});

test('only Crewline’s own answer about this report settles it', async () => {
  const other = await scene.company.submit();
  const {link, drafts, outbox, session, time} = await scene.open();
  link.carrier = cut;
  await scene.queue(drafts, 'Washout');

  const impostors = [
    answers(200, other),
    answers(200, '<html>Sign in to Wi-Fi</html>'),
    answers(200, {}),
    answers(204),
    answers(302),
    answers(401, 'Unauthorized'),
    answers(403, '<html>Blocked</html>'),
    answers(404, {message: 'No route'}),
    refuses(429, 'too_many_tries'),
    refuses(503, 'unavailable'),
  ];
  await settled(outbox);
  for (const route of ['/submissions/', '/auth/refresh']) {
    link.seen = [];
    for (link.carrier of impostors) {
      await outbox.sendNow();
      expect((await settled(outbox)).entries).toMatchObject([
        {state: 'waiting'},
      ]);
    }
    expect(link.lines(route)).toHaveLength(impostors.length);
    // The token runs out, so the same answers meet the refresh.
    time.set(time.now() + HOUR);
  }
  expect(session.get().status).toBe('signedIn');
});

test('the gap between tries grows to 15 minutes, and Send now resets it', async () => {
  const {link, drafts, outbox, time, session} = await scene.open();
  link.carrier = cut;
  await scene.queue(drafts, 'Washout');

  async function nextGap(): Promise<number> {
    const [entry] = (await settled(outbox)).entries;
    return Math.round((entry!.nextTryAtMs! - session.now()) / MINUTE);
  }
  for (const minutes of [1, 2, 4, 8, 15, 15]) {
    expect(await nextGap()).toBe(minutes);
    const tries = link.seen.length;
    time.advance(minutes * MINUTE);
    await expect.poll(() => link.seen.length).toBe(tries + 1);
  }
  await settled(outbox);
  await outbox.sendNow();
  expect(await nextGap()).toBe(1);
});

test('the most urgent report goes first, and otherwise the oldest', async () => {
  const injury = await scene.addForm({
    ...scene.hazard,
    name: 'Injury',
    defaultPriority: 'high',
  });
  const {link, drafts, outbox} = await scene.open();
  link.carrier = cut;
  await scene.queue(drafts, 'first');
  await scene.queue(drafts, 'second');
  await scene.queue(drafts, 'urgent', injury);
  await settled(outbox);

  link.carrier = working;
  await outbox.sendNow();
  await drained(outbox);
  expect(await arrivedTexts()).toEqual(['urgent', 'first', 'second']);
});

test('a new urgent report does not wait for a routine one that hangs', async () => {
  const injury = await scene.addForm({
    ...scene.hazard,
    name: 'Injury',
    defaultPriority: 'high',
  });
  const {link, drafts} = await scene.open();
  link.carrier = never;
  const routine = await scene.queue(drafts, 'routine');
  await scene.queue(drafts, 'behind it');
  link.carrier = only(routine, never);

  await scene.queue(drafts, 'urgent', injury);
  await expect.poll(arrivedTexts).toEqual(['urgent']);
});

test('one report that gets through brings the others out of their wait', async () => {
  const {link, drafts, outbox} = await scene.open();
  link.carrier = cut;
  await scene.queue(drafts, 'earlier');
  await settled(outbox);

  link.carrier = working;
  await scene.queue(drafts, 'later');
  await drained(outbox);
  expect(await arrivedTexts()).toEqual(['later', 'earlier']);
});

test('a reconnect during a hanging try is not lost when that try times out', async () => {
  const {link, drafts, outbox, time} = await scene.open();
  link.carrier = never;
  await scene.queue(drafts, 'Washout');
  await expect.poll(() => link.lines('PUT')).toHaveLength(1);

  link.carrier = working;
  await outbox.sendNow();
  time.advance(30 * SECOND);
  await expect.poll(arrivedTexts).toEqual(['Washout']);
});

test.each([
  ['hours fast', (now: number) => now + 9 * HOUR],
  ['at 1970', () => 0],
])(
  'with the clock %s, reports arrive with the right time after one refresh',
  async (_, wrong) => {
    const {link, drafts, outbox, time} = await scene.open();
    time.set(wrong(time.now()));
    await scene.queue(drafts, 'before the server was heard');
    await drained(outbox);
    await scene.queue(drafts, 'after');
    await drained(outbox);

    const [, after] = await scene.arrived();
    expect(after?.clockSuspect).toBe(true);
    expect(
      Math.abs(Date.parse(after!.filledAt) - Date.parse(after!.submittedAt)),
    ).toBeLessThan(MINUTE);
    expect(link.lines('/auth/refresh')).toHaveLength(1);
  },
);

test('a report dated after a slow clock was put right offline is marked, and the next is not', async () => {
  const {link, drafts, outbox, time, session} = await scene.open();
  time.set(time.now() - HOUR);
  await session.refreshMe();
  link.carrier = cut;
  time.set(time.now() + HOUR);
  const unsure = await scene.queue(drafts, 'dated an hour late');
  await settled(outbox);

  // By then its time is no longer in the future, which the server would have noticed.
  scene.server.clock.advance({hours: 2});
  time.set(time.now() + 2 * HOUR);
  link.carrier = working;
  await outbox.sendNow();
  await drained(outbox);
  const sure = await scene.queue(drafts, 'after the server was heard');
  await drained(outbox);

  expect(await scene.record(unsure)).toMatchObject({clockSuspect: true});
  expect(await scene.record(sure)).toMatchObject({clockSuspect: false});
});

test('two tabs send each report once, and both see the outbox empty', async () => {
  const one = await scene.open();
  one.link.carrier = cut;
  const tabs = [one, await scene.reopen(one)];
  await Promise.all(
    tabs.flatMap(({drafts}, tab) =>
      [1, 2, 3].map(n => scene.queue(drafts, `${tab}.${n}`)),
    ),
  );
  for (const {outbox} of tabs) {
    await until(outbox, ({count}) => count === 6);
    await settled(outbox);
  }

  for (const {link, outbox} of tabs) {
    Object.assign(link, {carrier: working, seen: []});
    void outbox.sendNow();
  }
  await Promise.all(tabs.map(({outbox}) => drained(outbox)));
  expect(tabs.flatMap(({link}) => link.lines('PUT'))).toHaveLength(6);
  expect(await scene.arrived()).toHaveLength(6);
});
