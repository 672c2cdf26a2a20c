import {randomUUID} from 'node:crypto';
import type {ServerResponse} from 'node:http';
import {LIMITS} from '@crewline/domain';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {ok} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';
import {refusal} from '../../../test/support/refusal';
import {act, readAllPages} from '../alerts/story';
import {addRecords} from '../lists/records';
import {setScene, tally, times} from './scene';

const scene = setScene();

test('a member’s comments on a record are limited, and leave room for others’', async () => {
  const {worker, leader, baseManager, submit} = scene.greedy;
  const record = await submit();
  const comment = ({org}: TestPerson, id: string = randomUUID()) =>
    org.post(`/submissions/${record.id}/comments`, {id, text: 'Still there'});
  const first = await ok(comment(worker));

  expect(await tally(times(105, () => comment(worker)))).toEqual({
    201: 99,
    409: 6,
  });
  expect((await comment(worker, first.id)).status).toBe(200);
  await ok(comment(leader));

  await sql`
    insert into comments (id, submission_id, author_id, text, at)
    select gen_random_uuid(), ${record.id}, ${baseManager.id}, 'Noted', now() from generate_series(1, 399)
  `.execute(scene.server.database.db);
  expect(await comment(leader)).toMatchObject(refusal(409, 'comments_full'));
  await ok(act(baseManager, record, 'acknowledge'));
  const late = {note: 'Sent twice', seenAt: record.updatedAt};
  expect((await act(worker, record, 'withdraw', late)).body.error).toEqual({
    code: 'already_handled',
    message: expect.any(String),
    details: {actedFirst: expect.objectContaining({byName: baseManager.name})},
  });
  await ok(act(leader, record, 'close', {note: 'Filled in'}));
});

test('two people cannot take a record from each other without end, and it can still be dealt with', async () => {
  const {leader, regionManager, submit} = scene.greedy;
  const record = await submit();
  await ok(act(leader, record, 'acknowledge'));
  for (let events = 2; events < LIMITS.eventsForTakeOver; events += 2)
    for (const taker of [regionManager, leader])
      await ok(act(taker, record, 'take'));

  expect(await act(regionManager, record, 'take')).toMatchObject(
    refusal(409, 'history_full'),
  );
  await ok(act(leader, record, 'escalate'));
  await ok(act(regionManager, record, 'take'));
  await ok(act(regionManager, record, 'close'));
});

test('a member who reads no answers is made only 16, and can still report', async () => {
  const {server, greedy} = scene;
  const {id} = await greedy.submit();
  const path = `/orgs/${greedy.id}/submissions/${id}?unread`;
  // The system's buffers would take these answers whole, so the server's side of the link is stopped.
  const unread: ServerResponse[] = [];
  server.app.server.prependListener('request', ({url, socket}, response) => {
    if (url !== path) return;
    socket._write = socket._writev = () => undefined;
    unread.push(response);
  });
  const made = (status: number) =>
    unread.filter(one => one.headersSent && one.statusCode === status).length;

  const sockets = times(520, () =>
    scene.start({
      line: `GET ${path}`,
      accessToken: greedy.worker.accessToken(),
    }),
  );
  await expect.poll(() => [made(200), made(429)]).toEqual([16, 4]);
  await ok(greedy.leader.org.get(`/submissions/${id}`));
  await greedy.submit();
  expect(made(200)).toBe(16);

  for (const socket of sockets) socket.destroy();
  for (const {socket} of unread) socket?.destroy();
  await expect
    .poll(() => greedy.worker.org.get('/units'))
    .toMatchObject({status: 200});
});

test('a page of long records ends early, and the next ones hold the rest', async () => {
  const {server, greedy} = scene;
  const answers = {what: '🌲'.repeat(5000)};
  const ids = await addRecords(
    server,
    greedy,
    times(150, () => ({answers})),
  );
  const path = '/submissions?limit=200';

  expect((await ok(greedy.leader.org.get(path))).items).toHaveLength(100);
  const listed = await readAllPages(greedy.leader, path);
  expect(listed.map(({id}) => id).sort()).toEqual(ids.toSorted());
});

test('500 reports sent at once are all taken', async () => {
  const sent = await Promise.all(times(500, () => scene.greedy.submit()));
  expect(new Set(sent.map(({id}) => id)).size).toBe(500);
});
