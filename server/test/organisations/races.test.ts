import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {createHttpClient, ok, type Reply} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {openDatabase} from '../../src/db/database';
import {renewRevision} from '../../src/organisations/changeOrganisation';
import {inviteCodeOf, newAddress} from '../accounts/steps';

let server: TestServer;
/** A second server on the same database, with its own pool and copies. */
let twin: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  const database = openDatabase(server.database.url);
  const {jwtSecret, mailer} = server;
  twin = await startTestServer({database, jwtSecret, mailer});
  return async () => {
    await twin.stop();
    await database.db.destroy();
    await server.stop();
  };
});
beforeEach(async () => {
  company = await addCompany(server);
});

const onTwin = (person: TestPerson) =>
  createHttpClient(`${twin.url}/orgs/${company.id}`, person.accessToken);

async function statusesOf(...calls: Promise<Reply>[]) {
  return (await Promise.all(calls)).map(({status}) => status).sort();
}

describe('on two servers at once', () => {
  it('two units cannot move under each other', async () => {
    const {admin} = company;
    for (let round = 0; round < 5; round++) {
      const [a, b] = [await company.addUnit('A'), await company.addUnit('B')];
      expect(
        await statusesOf(
          admin.org.patch(`/units/${a}`, {parentId: b}),
          onTwin(admin).patch(`/units/${b}`, {parentId: a}),
        ),
      ).toEqual([200, 422]);
    }
  });

  it('a unit cannot both be archived and gain a child', async () => {
    const {admin, units} = company;
    expect([
      [200, 422],
      [201, 409],
    ]).toContainEqual(
      await statusesOf(
        admin.org.patch(`/units/${units.crew}`, {archived: true}),
        onTwin(admin).post('/units', {name: 'Yard', parentId: units.crew}),
      ),
    );
  });

  it('the last two admins cannot both step down', async () => {
    const {admin} = company;
    const other = await company.addPerson('Lee Chan', [['admin', null]]);
    expect(
      await statusesOf(
        admin.org.patch(`/members/${admin.id}`, {active: false}),
        onTwin(other).delete(`/members/${other.id}/roles/organisation`),
      ),
    ).toEqual([200, 409]);
  });

  it('the last two admins cannot remove each other', async () => {
    const {admin} = company;
    const other = await company.addPerson('Lee Chan', [['admin', null]]);
    expect(
      await statusesOf(
        admin.org.patch(`/members/${other.id}`, {active: false}),
        onTwin(other).delete(`/members/${admin.id}/roles/organisation`),
      ),
    ).toEqual([200, 403]);
  });

  it('two publishes each get a version', async () => {
    const {admin, hazard} = company;
    const published = await Promise.all(
      [admin.org, onTwin(admin)].map(http =>
        ok(http.post(`/templates/${hazard.id}/publish`, {})),
      ),
    );
    expect(published.map(({version}) => version).sort()).toEqual([2, 3]);
  });

  it('an invite is accepted once', async () => {
    const email = newAddress();
    await ok(
      company.admin.org.post('/invites', {email, role: 'admin', unitId: null}),
    );
    const path = `/invites/${inviteCodeOf(server, email)}`;
    const calls = [server, twin, server, twin].map(({anonymous}) =>
      anonymous.post(`${path}/accept`, {name: 'Sam Lee'}),
    );
    expect(await statusesOf(...calls)).toEqual([200, 409, 409, 409]);
    expect(await server.anonymous.get(path)).toMatchObject(
      refusal(409, 'invite_used'),
    );
  });
});

describe('a server that missed several changes', () => {
  it('catches up to what a fresh one reads', async () => {
    const {admin, worker, leader, regionManager, baseManager, units} = company;
    const before = await ok(onTwin(admin).get('/members'));
    await ok(admin.org.delete(`/members/${leader.id}/roles/${units.crew}`));
    await ok(admin.org.patch(`/members/${regionManager.id}`, {active: false}));
    await ok(worker.org.patch(`/members/${worker.id}`, {name: 'Aaron Reed'}));
    await ok(
      admin.org.put(`/members/${baseManager.id}/roles/${units.crew}`, {
        role: 'leader',
      }),
    );
    await company.addPerson('Lee Chan', [['worker', units.crew]]);

    const after = await ok(onTwin(admin).get('/members'));
    await server.restart();
    expect(after).toEqual(await ok(admin.org.get('/members')));
    expect(after).not.toEqual(before);
  });
});

describe('behind a slow change', () => {
  it('forty more wait their turn, and a report still gets in', async () => {
    const {admin} = company;
    const waiting: Promise<Reply>[] = [];
    await server.database.db.transaction().execute(async slowChange => {
      await renewRevision(slowChange, company.id);
      while (waiting.length < 40) {
        waiting.push(admin.org.post('/units', {name: 'Yard'}));
        await ok(admin.org.get(''));
      }
      expect(await company.submit()).toMatchObject({status: 'submitted'});
    });
    expect(await statusesOf(...waiting)).toEqual(Array(40).fill(201));
  });
});
