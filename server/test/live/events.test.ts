import {randomUUID} from 'node:crypto';
import {LIVE_CLOSE} from '@crewline/domain';
import {sql} from 'kysely';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {uploadImage} from '../../../test/support/images';
import {connectLive} from '../../../test/support/live';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {recordSignal} from '../../src/alerts/occasions';
import {sendSignal} from '../../src/db/signals';
import {renewRevision} from '../../src/organisations/changeOrganisation';
import {listedIds} from '../lists/records';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

const watch = (person: TestPerson) => connectLive(server, company.id, person);

test('a leader follows a record after escalating it, and only the receiver is alerted', async () => {
  const {leader, regionManager, units} = company;
  const [crew, region] = [await watch(leader), await watch(regionManager)];
  const {id: submissionId} = await company.submit();
  const path = `/submissions/${submissionId}`;
  await ok(
    leader.org.post(`${path}/events`, {
      id: randomUUID(),
      action: 'escalate',
      fromUnitId: units.crew,
    }),
  );
  await ok(
    regionManager.org.post(`${path}/comments`, {
      id: randomUUID(),
      text: 'Digger booked',
    }),
  );

  expect(await region.next('alert.delivered')).toMatchObject({submissionId});
  await crew.next('submission.comment');
  expect(
    crew.messages.filter(({type}) => type !== 'submission.alerts'),
  ).toEqual([
    {type: 'ready', revision: expect.any(String)},
    {type: 'submission.created', submissionId},
    {type: 'submission.status', submissionId},
    {type: 'submission.comment', submissionId},
  ]);
});

test('a named member is told of their alert, and nothing of a record that they cannot read', async () => {
  const medic = await company.addPerson('Ana Ruiz', [
    ['worker', company.units.hq],
  ]);
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'medium',
    channels: ['email'],
    recipientMemberIds: [medic.id],
  });
  const client = await watch(medic);
  const record = await company.submit();
  await client.next('alert.delivered');

  // An occasion with more members than a signal can carry is read from the deliveries.
  const {deliveries} = await ok(
    company.leader.org.get(`/submissions/${record.id}`),
  );
  const alerted = {occasion: deliveries[0].occasion, memberIds: null};
  await sendSignal(
    server.database.db,
    Object.assign(recordSignal('submission.alerts', record), {alerted}),
  );
  await client.next('alert.delivered');
  expect(client.messages.map(({type}) => type)).toEqual([
    'ready',
    'alert.delivered',
    'alert.delivered',
  ]);
});

test('a deactivated member is cut off at once', async () => {
  const client = await watch(company.leader);
  await ok(
    company.admin.org.patch(`/members/${company.leader.id}`, {active: false}),
  );
  await company.submit();
  expect((await client.closed).code).toBe(LIVE_CLOSE.accessDenied);
  expect(client.messages).toEqual([
    {type: 'ready', revision: expect.any(String)},
  ]);
});

test('an event right behind a role change goes by the new roles', async () => {
  const [leader, manager] = [
    await watch(company.leader),
    await watch(company.regionManager),
  ];
  const record = await company.submit();
  await server.database.db.transaction().execute(async transaction => {
    await transaction
      .updateTable('roleAssignments')
      .set({role: 'worker'})
      .where('memberId', '=', company.leader.id)
      .execute();
    await renewRevision(transaction, company.id);
    await sendSignal(transaction, recordSignal('submission.comment', record));
  });

  await manager.next('submission.comment');
  await leader.flush();
  expect(leader.received('organisation.changed')).toHaveLength(1);
  expect(leader.received('submission.comment')).toEqual([]);
});

test('when a crew moves between regions, its records and events change managers', async () => {
  const {admin, regionManager: loser, units} = company;
  const south = await company.addUnit('South Region', units.hq);
  const gainer = await company.addPerson('Sam Okoro', [['manager', south]]);
  const [losing, gaining] = [await watch(loser), await watch(gainer)];
  const photo = await uploadImage(company.worker, company.id);
  const earlier = await company.submit({
    answers: {what: 'Slip', photos: [photo]},
  });
  await losing.next('submission.created');
  const accessOf = async (person: TestPerson) => ({
    list: await listedIds(person),
    detail: (await person.org.get(`/submissions/${earlier.id}`)).status,
    photo: (await person.http.get(`/media/${photo}`)).status,
  });
  const all = {list: [earlier.id], detail: 200, photo: 200};
  const none = {list: [], detail: 403, photo: 403};
  expect([await accessOf(loser), await accessOf(gainer)]).toEqual([all, none]);

  await ok(admin.org.patch(`/units/${units.crew}`, {parentId: south}));
  expect([await accessOf(loser), await accessOf(gainer)]).toEqual([none, all]);
  await losing.next('organisation.changed');
  await gaining.next('organisation.changed');

  const later = await company.submit();
  expect((await gaining.next('submission.created')).submissionId).toBe(
    later.id,
  );
  await losing.flush();
  expect(losing.received('submission.created')).toHaveLength(1);
});

test('after a gap in the signals, clients refetch and missed changes take effect', async () => {
  const {leader, worker, regionManager} = company;
  const [staying, deactivated, signedOut] = [
    await watch(worker),
    await watch(leader),
    await watch(regionManager),
  ];
  const {db} = server.database;
  await db
    .updateTable('members')
    .set({active: false})
    .where('id', '=', leader.id)
    .execute();
  await sql`update organisations set revision = default where id = ${company.id}`.execute(
    db,
  );
  await db
    .deleteFrom('sessions')
    .where('userId', '=', regionManager.userId)
    .execute();

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'crewline listener'`.execute(
    db,
  );

  await staying.next('refetch');
  expect((await deactivated.closed).code).toBe(LIVE_CLOSE.accessDenied);
  expect((await signedOut.closed).code).toBe(LIVE_CLOSE.unauthenticated);
  const {id} = await company.submit();
  expect((await staying.next('submission.created')).submissionId).toBe(id);
});
