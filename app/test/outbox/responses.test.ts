import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {answers, cut, only, working} from '../support/link';
import {drained, setScene, settled, storedKeys} from '../support/scene';
import {openWorkspace, showList} from '../support/screens';

const scene = setScene();

test('a leader’s actions and comments keep their order across a failure and a restart', async () => {
  const record = await scene.company.submit();
  const first = await scene.open(scene.company.leader);
  first.link.carrier = cut;
  const acknowledgement = await first.outbox.act(record, 'acknowledge');
  await first.outbox.comment(record, 'On my way');
  first.kill();

  // The next is queued before storage has been read, on a clock that has gone back.
  const {link, time, member} = await scene.launch(first.disk);
  link.carrier = only('/events', answers(502));
  time.set(0);
  const {outbox} = member();
  await outbox.act(record, 'escalate', 'Needs a digger');
  expect((await settled(outbox)).responses).toHaveLength(3);
  expect(link.lines('/comments')).toEqual([]);

  link.carrier = working;
  await outbox.sendNow();
  await drained(outbox);
  expect(await scene.record(record.id)).toMatchObject({
    unitId: scene.company.units.region,
    comments: [{text: 'On my way'}],
    events: [
      {action: 'submit'},
      {id: acknowledgement},
      {note: 'Needs a digger'},
    ],
  });
});

test('the loser of a race is told who acted first, and keeps their note', async () => {
  const {leader, regionManager} = scene.company;
  const record = await scene.company.submit();
  const close = {id: randomUUID(), action: 'close', note: 'Graded'};
  await ok(regionManager.org.post(`/submissions/${record.id}/events`, close));

  const first = await scene.open(leader);
  await first.outbox.act(record, 'close', 'Coned off');
  await settled(first.outbox);
  first.kill();

  const {outbox} = await scene.reopen(first);
  expect(outbox.get().responses[0]?.item).toMatchObject({
    note: 'Coned off',
    attention: {
      code: 'already_handled',
      details: {actedFirst: {byName: regionManager.name}},
    },
  });
});

test.each(['this release', '1.0.0'])(
  'a Close that %s queued with no signal does not end a chase that began meanwhile',
  async release => {
    const {leader, regionManager} = scene.company;
    const record = await scene.company.submit();
    const first = await scene.open(regionManager);
    first.link.carrier = cut;
    await first.outbox.act(record, 'close', 'Graded');
    first.kill();
    if (release === '1.0.0') {
      const key = storedKeys(first, 'outbox')[0]!;
      const item = {
        ...JSON.parse(first.disk.storage.get(key)!),
        seenAt: undefined,
      };
      first.disk.storage.set(key, JSON.stringify(item));
    }
    scene.server.clock.advance({minutes: 1});
    const hop = {
      id: randomUUID(),
      action: 'escalate',
      fromUnitId: record.unitId,
    };
    await ok(leader.org.post(`/submissions/${record.id}/events`, hop));

    first.link.carrier = working;
    const {outbox} = await scene.reopen(first);
    expect((await settled(outbox)).responses[0]?.item).toMatchObject({
      note: 'Graded',
      attention: {details: {actedFirst: {action: 'escalate'}}},
    });
    expect((await scene.record(record.id)).waiting).toBe(true);
  },
);

test('a receipt needs only its id, and what is behind it follows', async () => {
  const {leader, submit, units} = scene.company;
  const record = await submit();
  const app = await openWorkspace(scene, leader);
  const list = await showList(app);
  app.link.carrier = async ({line, pass}) => {
    const reply = await pass();
    if (line.startsWith('GET')) return reply;
    const bare = JSON.stringify(JSON.parse(reply.body), ['id', 'events']);
    return {...reply, body: bare};
  };

  await app.outbox.act(record, 'acknowledge');
  await app.outbox.comment(record, 'On my way');
  await app.outbox.act(record, 'escalate');
  await scene.queue(app.drafts, 'Another');
  await drained(app.outbox);
  await expect
    .poll(list.rows)
    .toMatchObject([
      {answers: {what: 'Another'}},
      {status: 'escalated', unitId: units.region},
    ]);
});

test('a success that does not name the action or comment is no receipt', async () => {
  const [one, other] = [
    await scene.company.submit(),
    await scene.company.submit(),
  ];
  const {link, outbox} = await scene.open(scene.company.leader);
  link.carrier = cut;
  await outbox.act(one, 'acknowledge');
  await outbox.comment(other, 'On my way');
  await settled(outbox);

  for (const body of [
    '<html>Sign in to Wi-Fi</html>',
    {},
    await scene.record(one.id),
  ]) {
    Object.assign(link, {carrier: answers(200, body), seen: []});
    await outbox.sendNow();
    expect((await settled(outbox)).entries).toMatchObject([
      {state: 'waiting'},
      {state: 'waiting'},
    ]);
    expect(link.lines()).toHaveLength(2);
  }
});
