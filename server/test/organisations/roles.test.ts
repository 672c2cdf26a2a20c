import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import type {TestPerson} from '../../../test/support/organisation';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

const give = (
  member: TestPerson,
  role: string,
  place: string,
  by = company.admin,
) => by.org.put(`/members/${member.id}/roles/${place}`, {role});
const end = (member: TestPerson, place: string, by = company.admin) =>
  by.org.delete(`/members/${member.id}/roles/${place}`);
const deactivate = (member: TestPerson, by = member) =>
  by.org.patch(`/members/${member.id}`, {active: false});
const membershipOf = async (member: TestPerson) =>
  (await ok(member.http.get('/me'))).memberships[0];

describe('roles', () => {
  it('are one for each unit, apply at once and stay in the history', async () => {
    const {worker, units} = company;
    await ok(give(worker, 'admin', units.crew));
    expect((await ok(give(worker, 'admin', units.crew))).roles).toEqual([
      {unitId: units.crew, role: 'admin'},
    ]);
    expect((await worker.org.get('/invites')).status).toBe(200);
    expect((await ok(end(worker, units.crew))).roles).toEqual([]);
    expect((await worker.org.get('/invites')).status).toBe(403);

    const history = await server.database.db
      .selectFrom('roleAssignments')
      .select(['role', 'endedAt'])
      .where('memberId', '=', worker.id)
      .orderBy('id')
      .execute();
    expect(history).toEqual(
      ['worker', 'admin'].map(role => ({role, endedAt: expect.any(String)})),
    );
  });

  it('are given by a unit admin only within their subtree', async () => {
    const {worker, baseManager, units} = company;
    const local = await company.addPerson('Lee Chan', [
      ['admin', units.region],
    ]);
    const ofTop = await company.addPerson('Kim Shaw', [['admin', units.hq]]);
    await ok(give(worker, 'leader', units.crew, local));
    for (const reply of [
      await give(local, 'admin', units.hq, local),
      await end(baseManager, units.hq, local),
      await give(ofTop, 'admin', 'organisation', ofTop),
    ]) {
      expect(reply.status).toBe(403);
    }
  });

  it('need a member and a place of this organisation', async () => {
    const {worker, units} = company;
    const other = await addCompany(server);
    expect((await give(other.worker, 'worker', units.crew)).status).toBe(404);
    expect((await give(worker, 'worker', other.units.crew)).status).toBe(404);
    expect(await give(worker, 'leader', 'organisation')).toMatchObject(
      refusal(422, {role: 'invalid'}),
    );
  });
});

describe('the primary unit', () => {
  it('stays put when roles are added or changed, and follows when it is lost', async () => {
    const {worker, admin, units} = company;
    const [yard, mill] = [
      await company.addUnit('Yard', units.hq),
      await company.addUnit('Mill', units.hq),
    ];
    await ok(give(worker, 'worker', yard));
    await ok(give(worker, 'worker', mill));
    expect((await ok(give(worker, 'leader', units.crew))).primaryUnitId).toBe(
      units.crew,
    );
    expect((await ok(end(worker, units.crew))).primaryUnitId).toBe(yard);
    await ok(admin.org.patch(`/units/${yard}`, {archived: true}));
    expect((await membershipOf(worker)).primaryUnitId).toBe(mill);
  });

  it('can be set to any unit that the member’s roles cover', async () => {
    const {regionManager, admin, units} = company;
    const set = (primaryUnitId: string) =>
      admin.org.patch(`/members/${regionManager.id}`, {primaryUnitId});
    expect(await set(units.hq)).toMatchObject(
      refusal(422, {primaryUnitId: 'invalid'}),
    );
    await ok(set(units.crew));
    expect((await membershipOf(regionManager)).primaryUnitId).toBe(units.crew);
  });
});

describe('the last admin', () => {
  it('cannot leave until another is active', async () => {
    const {admin, leader, worker} = company;
    await ok(give(leader, 'admin', 'organisation'));
    await ok(deactivate(leader));
    expect(await deactivate(admin)).toMatchObject(refusal(409, 'last_admin'));
    expect(await end(admin, 'organisation')).toMatchObject(
      refusal(409, 'last_admin'),
    );

    await ok(give(worker, 'admin', 'organisation'));
    expect((await end(admin, 'organisation')).status).toBe(200);
  });
});
