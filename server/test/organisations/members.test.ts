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

const change = (member: TestPerson, body: object, by = member) =>
  by.org.patch(`/members/${member.id}`, body);

async function namesSeenBy(viewer: TestPerson, path: string) {
  const {items} = await ok(viewer.org.get(path));
  return items.map(({name}: {name: string}) => name);
}

describe('a profile', () => {
  it('changes only in the parts that are given', async () => {
    const {worker} = company;
    await ok(
      change(worker, {name: 'Tama R', language: 'es', optIn: {sms: false}}),
    );
    const changed = await ok(change(worker, {optIn: {push: false}}));
    expect(changed).toMatchObject({
      name: 'Tama R',
      language: 'es',
      phone: worker.phone,
      optIn: {email: true, sms: false, push: false},
    });
    expect((await ok(worker.org.get('/members'))).items).toEqual([changed]);
  });

  it('can be sent back whole, by the member or by an admin', async () => {
    const {worker, admin} = company;
    for (const [member, edit, by] of [
      [worker, {name: 'Tama R'}, worker],
      [admin, {language: 'es'}, admin],
      [worker, {active: false}, admin],
    ] as const) {
      const whole = {...(await ok(change(member, {}))), ...edit};
      expect(await ok(change(member, whole, by))).toEqual(whole);
    }
  });

  it('stores a phone number as E.164, however it is typed', async () => {
    for (const [typed, phone] of [
      ['(021) 555-0199', '+64215550199'],
      ['+64 (0)21 555 0199', '+64215550199'],
      ['\u202a+64\u00a021\u00a0555\u20110199\u202c', '+64215550199'],
      ['0034 612.34.56.78', '+34612345678'],
      ['+1 555 555 0100', '+15555550100'],
      ['+683 4002', '+6834002'],
      [' ', null],
    ]) {
      expect(await ok(change(company.worker, {phone: typed}))).toMatchObject({
        phone,
      });
    }
  });

  it('refuses a number that no text could reach', async () => {
    await ok(company.admin.org.patch('', {country: 'us'}));
    for (const phone of [
      '12',
      'ask Jo',
      '+64 21 555',
      '+64 21 555 0101 0101',
      '+64 21 555 0199 0199 0199',
      '202 555 0143 ext. 4',
      '021 555 0199',
    ]) {
      expect(await change(company.worker, {phone})).toMatchObject(
        refusal(422, {phone: 'invalid_phone'}),
      );
    }
  });

  it('is the member’s own, while their membership is the admin’s', async () => {
    const {worker, leader, admin, units} = company;
    for (const reply of [
      await change(worker, {phone: '021 555 0199'}, admin),
      await change(worker, {active: false}, leader),
      await change(worker, {primaryUnitId: units.region}),
      await change(leader, {}, worker),
    ]) {
      expect(reply.status).toBe(403);
    }
  });
});

describe('deactivating', () => {
  it('takes effect on the next request, and can be undone', async () => {
    const {worker, admin} = company;
    await ok(change(worker, {active: false}, admin));
    expect((await worker.org.get('/units')).status).toBe(403);
    expect((await ok(worker.http.get('/me'))).memberships).toEqual([]);
    await ok(change(worker, {active: true}, admin));
    expect((await worker.org.get('/units')).status).toBe(200);
  });

  it('needs a scope that covers every role of the member', async () => {
    const {hq, region, crew} = company.units;
    const local = await company.addPerson('Lee Chan', [['admin', region]]);
    const ofTop = await company.addPerson('Kim Shaw', [
      ['worker', crew],
      ['admin', hq],
    ]);
    expect((await change(ofTop, {active: false}, local)).status).toBe(403);
    expect((await change(company.admin, {active: false}, ofTop)).status).toBe(
      403,
    );
    expect((await change(company.worker, {active: false}, local)).status).toBe(
      200,
    );
  });
});

describe('a member with no role', () => {
  const roleOn = ({id}: TestPerson, unitId: string) =>
    `/members/${id}/roles/${unitId}`;

  it('stays with the admins of their last unit, who can finish moving them', async () => {
    const {worker, units} = company;
    const local = await company.addPerson('Lee Chan', [
      ['admin', units.region],
    ]);
    const next = await company.addUnit('Crew 5', units.region);
    for (let tries = 0; tries < 2; tries++)
      await ok(local.org.delete(roleOn(worker, units.crew)));

    expect(await namesSeenBy(local, '/members')).toContain(worker.name);
    for (const active of [false, true])
      await ok(change(worker, {active}, local));
    expect(
      await ok(local.org.put(roleOn(worker, next), {role: 'worker'})),
    ).toMatchObject({primaryUnitId: next});
  });

  it('is not seen, changed or taken by another unit’s admin', async () => {
    const {admin, regionManager, units} = company;
    const below = await company.addPerson('Kim Shaw', [['admin', units.crew]]);
    await ok(change(regionManager, {primaryUnitId: units.crew}, admin));
    await ok(admin.org.delete(roleOn(regionManager, units.region)));

    for (const member of [
      regionManager,
      await company.addPerson('Sam Lee', []),
    ]) {
      expect(await namesSeenBy(below, '/members')).not.toContain(member.name);
      for (const reply of [
        await change(member, {active: false}, below),
        await below.org.put(roleOn(member, units.crew), {role: 'worker'}),
        await below.org.delete(roleOn(member, units.crew)),
      ])
        expect(reply.status).toBe(403);
      await ok(change(member, {active: false}, admin));
    }
  });
});

describe('who sees whom', () => {
  it('lists members by scope', async () => {
    const {worker, leader, regionManager, admin} = company;
    expect(await namesSeenBy(worker, '/members')).toEqual(['Tama Reed']);
    expect(await namesSeenBy(leader, '/members')).toEqual([
      'Jo Park',
      'Tama Reed',
    ]);
    expect(await namesSeenBy(regionManager, '/members')).toEqual([
      'Jo Park',
      'Ravi Nair',
      'Tama Reed',
    ]);
    expect(await namesSeenBy(admin, '/members')).toHaveLength(5);
  });

  it('gives a worker their active chain, with the numbers of leaders and managers only', async () => {
    const {worker, leader, regionManager, baseManager, admin, units} = company;
    const otherCrew = await company.addUnit('Crew 5', units.region);
    await company.addPerson('Lee Chan', [['leader', otherCrew]]);
    await ok(change(regionManager, {active: false}, admin));

    const contact = (
      {id, name, phone}: TestPerson,
      role: string,
      unitId: string | null,
    ) => ({id, name, phone, active: true, roles: [{role, unitId}]});
    expect((await ok(worker.org.get('/contacts'))).items).toEqual([
      {...contact(admin, 'admin', null), phone: null},
      contact(leader, 'leader', units.crew),
      contact(baseManager, 'manager', units.hq),
    ]);
    expect(await namesSeenBy(baseManager, '/contacts')).toContain('Lee Chan');
  });
});
