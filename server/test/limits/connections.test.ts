import {expect, test} from 'vitest';
import {addCompany} from '../../../test/support/company';
import {ok, type Reply} from '../../../test/support/http';
import {uploadImage} from '../../../test/support/images';
import {connectLive} from '../../../test/support/live';
import {headOf} from '../../../test/support/rawRequest';
import {POOL_SIZE, RESERVED_CONNECTIONS} from '../../src/db/database';
import {mailsTo} from '../accounts/steps';
import {addRule} from '../alerts/story';
import {setScene, tally, times} from './scene';

const scene = setScene();

test('one organisation’s blocked reads leave room for another’s', async () => {
  const {greedy, other} = scene;
  const {id} = await greedy.submit();
  const reads = await scene.whileLocked('comments', async () => {
    const stuck = [greedy.worker, greedy.leader, greedy.admin].flatMap(
      ({org}) => times(8, () => org.get(`/submissions/${id}`)),
    );
    await scene.arrived(25);
    await expect.poll(scene.stuckQueries).toBe(8);
    await ok(other.leader.org.get('/submissions'));
    return stuck;
  });
  expect(await tally(reads)).toEqual({200: 24});
});

test('a report with a photo arrives and alerts while all other work is blocked', async () => {
  const {server, greedy, other} = scene;
  await addRule(other);
  const askers: (() => Promise<Reply>)[] = [];
  for (const company of [greedy, await addCompany(server)]) {
    const path = `/submissions/${(await company.submit()).id}`;
    for (const {org} of [company.worker, company.leader])
      askers.push(
        () => org.get(path),
        () =>
          org.post(`${path}/comments`, {id: crypto.randomUUID(), text: 'Hi'}),
      );
  }

  const calls = await scene.whileLocked('comments', async () => {
    const stuck = askers.flatMap(ask => times(4, ask));
    await scene.arrived(34);
    await expect
      .poll(scene.stuckQueries)
      .toBe(POOL_SIZE - RESERVED_CONNECTIONS);

    const live = await connectLive(server, other.id, other.leader);
    const photos = [await uploadImage(other.worker, other.id)];
    const {id} = await other.submit({answers: {what: 'Fall', photos}});
    expect((await live.next('submission.created')).submissionId).toBe(id);
    await expect
      .poll(() => mailsTo(server, other.leader.email))
      .toHaveLength(1);
    await ok(server.anonymous.get('/health'));
    return stuck;
  });
  expect(await tally(calls)).toEqual({200: 16, 201: 16});
});

test('hanging up frees a place in line, but not a turn whose work goes on', async () => {
  const {id, admin, submit} = scene.greedy;
  const path = `/submissions/${(await submit()).id}`;
  const read = {
    line: `GET /orgs/${id}${path}`,
    accessToken: admin.accessToken(),
  };

  await scene.whileLocked('comments', async () => {
    for (const round of [1, 2]) {
      const sockets = times(10, () => scene.start(read));
      // More on the same connection, without waiting for an answer.
      sockets[0]?.write(headOf(read).repeat(20));
      await scene.arrived(round * 31);
      for (const socket of sockets) socket.destroy();
      await ok(scene.greedy.worker.org.get('/units'));
    }
    await expect.poll(scene.stuckQueries).toBe(4);
  });
  const again = await scene.whileLocked('comments', async () => {
    const reads = times(20, () => admin.org.get(path));
    await expect.poll(scene.stuckQueries).toBe(4);
    return reads;
  });
  expect(await tally(again)).toEqual({200: 20});
});

test('refused requests give their turns back', async () => {
  const {org} = scene.greedy.worker;
  const path = `/submissions/${crypto.randomUUID()}`;
  const comment = {id: crypto.randomUUID(), text: 'Hi'};
  const calls = times(20, () => [
    org.get(path),
    org.post(`${path}/comments`, comment),
  ]);
  expect(await tally(calls.flat())).toEqual({404: 40});
});
