import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {createOrganisation} from '../../src/accounts/createOrganisation';
import {inviteCodeOf, newAddress, signedIn} from '../accounts/steps';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

const create = (details = {}) =>
  createOrganisation(
    {db: server.database.db, clock: server.clock, publicUrl: server.url},
    {name: 'Rimu Roading', email: newAddress(), ...details},
  );

async function accept(code: string) {
  return signedIn(
    server,
    await ok(
      server.anonymous.post(`/invites/${code}/accept`, {name: 'Sam Lee'}),
    ),
  );
}

describe('a new organisation', () => {
  it('gets from its first invite to a worker with no forms yet', async () => {
    const {orgId, inviteCode, inviteLink} = await create({
      timeZone: 'europe/madrid',
      country: 'es',
    });
    expect(inviteLink).toBe(`${server.url}/app/invite/${inviteCode}`);
    const admin = await accept(inviteCode);
    const org = `/orgs/${orgId}`;
    expect((await ok(admin.get('/me'))).memberships).toMatchObject([
      {orgId, primaryUnitId: null, roles: [{unitId: null, role: 'admin'}]},
    ]);
    expect(await ok(admin.get(org))).toMatchObject({
      timeZone: 'Europe/Madrid',
      country: 'ES',
      chaseSeconds: {high: 1800, critical: 300},
      chainChannels: ['email', 'sms', 'push'],
    });

    const hq = await ok(admin.post(`${org}/units`, {name: 'HQ'}));
    const site = await ok(
      admin.post(`${org}/units`, {name: 'Site A', parentId: hq.id}),
    );
    const {email} = await ok(
      admin.post(`${org}/invites`, {
        email: newAddress(),
        role: 'worker',
        unitId: site.id,
      }),
    );
    const worker = await accept(inviteCodeOf(server, email));
    expect(await ok(worker.get(`${org}/templates`))).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  it('is made once, and asking again replaces a lost link', async () => {
    const email = newAddress();
    const both = await Promise.all([
      create({email, country: 'nz'}),
      create({email, country: 'nz'}),
    ]);
    expect(both.map(({isNew}) => isNew).sort()).toEqual([false, true]);
    server.clock.advance({days: 20});
    const again = await create({
      name: ' rimu  Roading',
      email: email.toUpperCase(),
      timeZone: 'Pacific/Auckland',
    });
    for (const {orgId, inviteCode} of both) {
      expect(orgId).toBe(again.orgId);
      expect(
        (await server.anonymous.get(`/invites/${inviteCode}`)).status,
      ).toBe(404);
    }
    expect((await create()).orgId).not.toBe(again.orgId);

    const admin = await accept(again.inviteCode);
    expect(await ok(admin.get(`/orgs/${again.orgId}`))).toMatchObject({
      country: 'NZ',
      timeZone: 'Pacific/Auckland',
    });
    await expect(create({email})).rejects.toThrow('already exists');
  });

  it('names a bad value', async () => {
    await expect(create({name: ' '})).rejects.toThrow('name is required');
    await expect(create({email: 'nobody'})).rejects.toThrow(
      'not an email address',
    );
    await expect(create({timeZone: 'Mars/Base'})).rejects.toThrow('time zone');
    await expect(create({country: 'Spain'})).rejects.toThrow('country');
  });
});

describe('settings', () => {
  it('change one at a time, and a null time switches a chase off', async () => {
    const {admin, worker} = company;
    await ok(
      admin.org.patch('', {name: 'Kauri Group', chaseSeconds: {high: null}}),
    );
    const changed = await ok(
      admin.org.patch('', {chainChannels: ['sms', 'sms']}),
    );
    expect(changed).toMatchObject({
      name: 'Kauri Group',
      country: 'NZ',
      chaseSeconds: {high: null, critical: 300},
      chainChannels: ['sms'],
    });
    expect(await ok(worker.org.get(''))).toEqual(changed);
  });

  it('take a time zone as typed', async () => {
    for (const [typed, timeZone] of [
      [' america/new york ', 'America/New_York'],
      ['ASIA/KOLKATA', 'Asia/Kolkata'],
      ['utc', 'UTC'],
    ]) {
      expect(
        await ok(company.admin.org.patch('', {timeZone: typed})),
      ).toMatchObject({timeZone});
    }
  });

  it('refuse a time zone that PostgreSQL and JavaScript would read differently', async () => {
    for (const timeZone of [
      '+05:30',
      'UTC+3',
      'CET',
      'posix/Europe/Paris',
      '',
    ]) {
      expect(await company.admin.org.patch('', {timeZone})).toMatchObject(
        refusal(422, {timeZone: 'invalid'}),
      );
    }
  });

  it('need an admin whose scope is the whole organisation', async () => {
    const {units, baseManager} = company;
    const ofRegion = await company.addPerson('Lee Chan', [
      ['admin', units.region],
    ]);
    const ofTop = await company.addPerson('Kim Shaw', [['admin', units.hq]]);
    const change = {name: 'Renamed'};
    expect((await baseManager.org.patch('', change)).status).toBe(403);
    expect((await ofRegion.org.patch('', change)).status).toBe(403);
    expect((await ofTop.org.patch('', change)).status).toBe(200);
  });
});
