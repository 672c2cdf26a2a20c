import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import {answers, cut, only, working} from '../support/link';
import {drained, setScene, settled} from '../support/scene';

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
