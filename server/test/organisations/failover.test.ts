import {randomUUID} from 'node:crypto';
import {LIVE_CLOSE} from '@crewline/domain';
import {
  afterAll,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive, type LiveClient} from '../../../test/support/live';
import {reportOf} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

/** Gives a function that puts the rows back as they are now, behind the running server's back. */
async function takeBackup(): Promise<() => Promise<void>> {
  const {db} = server.database;
  const {name, revision} = await db
    .selectFrom('organisations')
    .select(['name', 'revision'])
    .where('id', '=', company.id)
    .executeTakeFirstOrThrow();
  const members = await db
    .selectFrom('members')
    .select(['id', 'active'])
    .where('orgId', '=', company.id)
    .execute();

  return () =>
    db.transaction().execute(async transaction => {
      await transaction
        .updateTable('organisations')
        .set({name, revision})
        .where('id', '=', company.id)
        .execute();
      for (const {id, active} of members)
        await transaction
          .updateTable('members')
          .set({active})
          .where('id', '=', id)
          .execute();
    });
}

const setLeaderActive = (active: boolean) =>
  ok(company.admin.org.patch(`/members/${company.leader.id}`, {active}));

async function expectLeaderShutOut(socket: LiveClient): Promise<void> {
  const {leader, hazard, units} = company;
  const {id} = await company.submit();
  const replies = [
    await leader.http.put(
      `/submissions/${randomUUID()}`,
      reportOf(hazard, units.crew, {what: 'Loose rock'}),
    ),
    await leader.org.get('/submissions'),
    await leader.org.get(`/submissions/${id}`),
  ];
  expect(replies.map(({status}) => status)).toEqual([403, 403, 403]);
  expect((await socket.closed).code).toBe(LIVE_CLOSE.accessDenied);
  expect(socket.received('submission.created')).toEqual([]);
}

test.each([1, 2])(
  'a leader is shut out when deactivated after a failover that lost %i changes',
  async lost => {
    const socket = await connectLive(server, company.id, company.leader);
    const failOver = await takeBackup();
    for (let change = 1; change <= lost; change++) {
      await ok(company.admin.org.patch('', {name: `Name ${change}`}));
      await socket.next('organisation.changed');
    }

    await failOver();
    await setLeaderActive(false);
    await expectLeaderShutOut(socket);
  },
);

test('a restore takes effect at once, though no signal tells of it', async () => {
  await setLeaderActive(false);
  const restore = await takeBackup();
  await setLeaderActive(true);
  const socket = await connectLive(server, company.id, company.leader);

  await restore();
  await expectLeaderShutOut(socket);
});

test('a socket is told the revision, which a change after a restore does not repeat', async () => {
  const revisionNow = async () => {
    const socket = await connectLive(server, company.id, company.worker);
    return socket.received('ready')[0]?.revision;
  };
  const admin = await connectLive(server, company.id, company.admin);
  const first = await revisionNow();
  await company.submit();
  expect(await revisionNow()).toBe(first);

  const restore = await takeBackup();
  await ok(company.admin.org.patch('', {name: 'Lost name'}));
  const {revision: second} = await admin.next('organisation.changed');
  expect(await revisionNow()).toBe(second);

  await restore();
  await ok(company.admin.org.patch('', {name: 'Kept name'}));
  expect(new Set([first, second, await revisionNow()]).size).toBe(3);
});

test('a report is checked against the version that replaced a lost one', async () => {
  const {admin, worker, hazard, units} = company;
  const {db} = server.database;
  async function publishAndFill(key: string): Promise<unknown> {
    const path = `/templates/${hazard.id}`;
    await ok(
      admin.org.patch(path, {fields: [{key, label: key, type: 'text'}]}),
    );
    await ok(admin.org.post(`${path}/publish`));
    const report = reportOf(hazard, units.crew, {[key]: 'Gate 3'});
    const {answers} = await ok(
      worker.http.put(`/submissions/${randomUUID()}`, {
        ...report,
        templateVersion: 2,
      }),
    );
    return answers;
  }
  const restore = await takeBackup();
  await publishAndFill('lost');

  await restore();
  await db
    .updateTable('templates')
    .set({version: 1})
    .where('id', '=', hazard.id)
    .execute();
  await db
    .deleteFrom('templateVersions')
    .where(row => row.and({templateId: hazard.id, version: 2}))
    .execute();
  expect(await publishAndFill('kept')).toEqual({kept: 'Gate 3'});
});

test('a restart keeps the revision, unless the text gateway has come or gone', async () => {
  const settings: Parameters<typeof startTestServer>[0] = {};
  const own = await startTestServer(settings);
  onTestFinished(() => own.stop());
  const {id, worker} = await addCompany(own);
  const revisionNow = async () =>
    (await connectLive(own, id, worker)).received('ready')[0]?.revision;

  const first = await revisionNow();
  await own.restart();
  expect(await revisionNow()).toBe(first);
  await own.restart(() => (settings.smsSender = null));
  expect(await ok(worker.org.get(''))).toMatchObject({sendsTexts: false});
  expect(await revisionNow()).not.toBe(first);
});
