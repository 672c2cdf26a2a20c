import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {addRecords, listedIds} from '../../server/test/lists/records';
import {undoSearch} from '../support/beforeSearch';
import {addCompany} from '../support/company';
import {ok} from '../support/http';
import {createDeployment} from '../support/serverProcess';

const RECORDS = 1600;

test('older records are numbered in order of arrival and indexed, through a kill and by two processes', async () => {
  const deployment = await createDeployment();
  onTestFinished(() => deployment.stop());
  const {db} = deployment.database;
  const server = await deployment.startServer();
  const [company, other] = [await addCompany(server), await addCompany(server)];
  const {leader} = company;
  const theirs = await addRecords(server, other, [{}, {}]);
  const ids = await addRecords(server, company, Array(RECORDS).fill({}));
  const post = (path: string, body: object) =>
    ok(
      leader.org.post(`/submissions/${ids[0]}/${path}`, {
        id: randomUUID(),
        ...body,
      }),
    );
  await post('events', {action: 'acknowledge', note: 'Cones are out'});
  await server.stop();
  await (
    await undoSearch(db)
  )();

  // This lock stops the work part of the way through its second batch.
  await db.transaction().execute(async transaction => {
    await sql`select from submissions where id = ${ids.at(-700)} for update`.execute(
      transaction,
    );
    await server.start();
    await server.process.printed(`"total":${RECORDS},"done":500`);

    const fresh = await company.submit({answers: {what: 'Loose rock'}});
    expect(fresh.number).toBe(RECORDS + 1);
    ids.push(fresh.id);
    await post('comments', {text: 'Forklift'});
    const task = {text: 'Fit a guard', ownerId: leader.id, dueOn: '2099-01-01'};
    await ok(
      leader.org.put(`/submissions/${ids[0]}/tasks/${randomUUID()}`, task),
    );
    expect(
      await ok(leader.org.get('/submissions?q=rock&limit=2')),
    ).toMatchObject({
      items: [{number: RECORDS + 1}, {number: RECORDS}],
      indexing: true,
    });
    const download = await leader.org.get('/submissions.csv?q=rock');
    expect(download.body.error.code).toBe('indexing');
    await server.stop('SIGKILL');
  });

  await Promise.all([server.start(), deployment.startServer()]);
  await expect
    .poll(() => db.selectFrom('searchBacklogs').selectAll().execute(), {
      timeout: 30_000,
    })
    .toEqual([]);

  for (const [orgId, inOrder] of [
    [company.id, ids],
    [other.id, theirs],
  ] as const) {
    const records = db.selectFrom('submissions').where('orgId', '=', orgId);
    expect(
      await records.select(['id', 'number']).orderBy('number').execute(),
    ).toEqual(inOrder.map((id, index) => ({id, number: index + 1})));
  }
  expect(await listedIds(leader, {q: 'rock', limit: '200'})).toEqual(
    ids.toReversed(),
  );
  expect(
    await ok(leader.org.get('/submissions?q=cones+forklift+guard&view=open')),
  ).toMatchObject({
    items: [{number: 1}],
    indexing: false,
  });
  // The functions that take a whole record must not stand in a later migration's way.
  await sql`alter table submissions add later integer not null default 0`.execute(
    db,
  );
});
