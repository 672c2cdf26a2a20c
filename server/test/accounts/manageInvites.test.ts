import {beforeAll, beforeEach, describe, expect, it, vi} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {inviteCodeOf, mailsTo, newAddress} from './steps';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

const invite = (details = {}, by = company.admin) =>
  by.org.post('/invites', {
    email: newAddress(),
    role: 'worker',
    unitId: company.units.crew,
    ...details,
  });
const listed = async (by = company.admin) =>
  (await ok(by.org.get('/invites'))).items;
const preview = (code: string) => server.anonymous.get(`/invites/${code}`);

describe('an admin’s invites', () => {
  it('are listed until used, and never show their code', async () => {
    const email = newAddress();
    const {status, body} = await invite({email});
    expect(status).toBe(201);
    expect(body).toEqual({
      id: expect.any(String),
      orgId: company.id,
      email,
      role: 'worker',
      unitId: company.units.crew,
      emailed: true,
      sending: false,
      ended: false,
      expiresAt: expect.any(String),
      usedAt: null,
    });
    expect(await listed()).toEqual([body]);

    await ok(
      server.anonymous.post(`/invites/${inviteCodeOf(server, email)}/accept`, {
        name: 'Sam',
      }),
    );
    expect(await listed()).toEqual([]);
  });

  it('can be resent after they expire, which ends the old code', async () => {
    const {id, email} = await ok(invite());
    const oldCode = inviteCodeOf(server, email);
    server.clock.advance({days: 20});
    expect(
      await ok(company.admin.org.post(`/invites/${id}/resend`)),
    ).toMatchObject({id, emailed: true});
    expect((await preview(oldCode)).status).toBe(404);
    expect((await preview(inviteCodeOf(server, email))).status).toBe(200);
  });

  it('are replaced by a second invite to the same unit', async () => {
    const {id, email} = await ok(invite());
    await ok(invite({email, role: 'leader'}));
    expect(await listed()).toMatchObject([{id, role: 'leader'}]);
  });

  it('can be revoked, but not from another organisation', async () => {
    const {id, email} = await ok(invite());
    const other = await addCompany(server);
    expect((await other.admin.org.delete(`/invites/${id}`)).status).toBe(404);
    expect((await company.admin.org.delete(`/invites/${id}`)).status).toBe(204);
    expect((await preview(inviteCodeOf(server, email))).status).toBe(404);
  });

  it('stay within a unit admin’s subtree', async () => {
    const {units} = company;
    const local = await company.addPerson('Lee Chan', [
      ['admin', units.region],
    ]);
    const above = await ok(invite({unitId: units.hq}));
    const own = await ok(invite({}, local));

    expect(await listed(local)).toEqual([own]);
    for (const reply of [
      await invite({unitId: units.hq}, local),
      await invite({role: 'admin', unitId: null}, local),
      await invite({}, company.baseManager),
      await local.org.post(`/invites/${above.id}/resend`),
      await local.org.delete(`/invites/${above.id}`),
    ]) {
      expect(reply.status).toBe(403);
    }
  });

  it('name the cause of a refusal', async () => {
    const {admin, worker, leader} = company;
    const closed = await company.addUnit('Old yard');
    await ok(admin.org.patch(`/units/${closed}`, {archived: true}));
    await ok(admin.org.patch(`/members/${leader.id}`, {active: false}));

    for (const [details, status, fields] of [
      [{email: 'sam at example.com'}, 422, {email: 'invalid_email'}],
      [{unitId: null}, 422, {unitId: 'required'}],
      [{unitId: crypto.randomUUID()}, 422, {unitId: 'not_found'}],
      [{unitId: closed}, 422, {unitId: 'archived'}],
      [{email: worker.email}, 409, {email: 'already_member'}],
      [{email: leader.email}, 409, {email: 'deactivated'}],
    ] as const) {
      expect(await invite(details)).toMatchObject(refusal(status, fields));
    }
  });
});

describe('the invite email', () => {
  it('is in the admin’s language, unless the reader has their own', async () => {
    const admin = await company.addPerson('Ana Ruiz', [['admin', null]], {
      language: 'es',
    });
    const {email} = await ok(invite({}, admin));
    await ok(invite({email: company.leader.email}, admin));
    expect(mailsTo(server, email)[0]?.text).toContain(
      'Tu rol: trabajador, Crew 4.',
    );
    expect(mailsTo(server, company.leader.email)[0]?.subject).toBe(
      'Join Kauri Forestry on Crewline',
    );
  });

  it('is shown as unsent when the mail server refuses it', async () => {
    vi.spyOn(server.mailer, 'handOver').mockRejectedValueOnce(
      new Error('550 No such user'),
    );
    const unsent = await ok(invite());
    expect(unsent.emailed).toBe(false);
    expect(await listed()).toEqual([unsent]);

    await ok(company.admin.org.post(`/invites/${unsent.id}/resend`));
    expect(await listed()).toMatchObject([{emailed: true}]);
  });

  it('is shown as unsent until a stalled mail server takes it', async () => {
    let release = () => {};
    vi.spyOn(server.mailer, 'handOver').mockReturnValueOnce(
      new Promise(resolve => (release = resolve)),
    );
    expect(await ok(invite())).toMatchObject({emailed: false});
    release();
    await expect.poll(() => listed()).toMatchObject([{emailed: true}]);
  });
});
