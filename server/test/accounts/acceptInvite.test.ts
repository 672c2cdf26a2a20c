import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {
  fetchCode,
  inviteCodeOf,
  joinCrew,
  mailsTo,
  newAddress,
  PASSWORD,
  signedIn,
} from './steps';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

async function invite(
  email: string,
  {admin, units} = company,
  role = 'worker',
) {
  await ok(admin.org.post('/invites', {email, role, unitId: units.crew}));
  return `/invites/${inviteCodeOf(server, email.trim().toLowerCase())}`;
}

const accept = (path: string, details = {}, http = server.anonymous) =>
  http.post(`${path}/accept`, {name: 'Sam Lee', ...details});
const login = (email: string, password: string) =>
  server.anonymous.post('/auth/login', {email, password});

describe('an invite to a new address', () => {
  it('shows the organisation and role, and makes the member', async () => {
    const email = newAddress();
    const path = await invite(email);
    expect(await ok(server.anonymous.get(path))).toEqual({
      email,
      orgName: 'Kauri Forestry',
      role: 'worker',
      unitName: 'Crew 4',
      hasAccount: false,
    });

    const tokens = await ok(
      accept(path, {phone: '021 555 0199', language: 'es'}),
    );
    expect(await ok(signedIn(server, tokens).get('/me'))).toMatchObject({
      hasPassword: false,
      memberships: [{name: 'Sam Lee', phone: '+64215550199', language: 'es'}],
    });
  });

  it('gives one account however the address is capitalised or spaced', async () => {
    const email = 'sam.lee@example.com';
    await ok(
      accept(await invite('Sam.Lee@Example.COM '), {password: PASSWORD}),
    );

    const code = await fetchCode(server, email, ' SAM.lee@example.com');
    const byCode = await ok(
      server.anonymous.post('/auth/code/verify', {
        email: 'sam.LEE@example.com',
        code,
      }),
    );
    const byPassword = await ok(login('SAM.LEE@EXAMPLE.COM\t', PASSWORD));
    const me = await ok(signedIn(server, byCode).get('/me'));
    expect(me.email).toBe(email);
    expect(await ok(signedIn(server, byPassword).get('/me'))).toEqual(me);
  });

  it('takes the code as people type it', async () => {
    const email = newAddress();
    await invite(email);
    const printed = mailsTo(server, email)[0]!.text.match(
      /(\w{4}-){6}\w{4}/,
    )![0];
    for (const typed of [
      printed,
      printed.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]!),
      ` ${printed.toLowerCase().replaceAll('-', ' ')} `,
      printed.replaceAll('-', '–').replaceAll('0', 'O').replaceAll('1', 'l'),
    ]) {
      expect(
        await ok(server.anonymous.get(`/invites/${encodeURIComponent(typed)}`)),
      ).toMatchObject({email});
    }
    expect(await server.anonymous.get('/invites/ABCD')).toMatchObject(
      refusal(404, 'not_found'),
    );
  });

  it('lasts 14 days', async () => {
    const path = await invite(newAddress());
    server.clock.advance({days: 13, hours: 23});
    await ok(server.anonymous.get(path));
    server.clock.advance({hours: 1});
    expect(await accept(path)).toMatchObject(refusal(409, 'invite_expired'));
  });

  it.each([
    [{phone: '12'}, {phone: 'invalid_phone'}],
    [{password: 'short'}, {password: 'password_too_short'}],
    [{name: ' '}, {name: 'required'}],
  ])('is not spent by %j', async (details, fields) => {
    const path = await invite(newAddress());
    expect(await accept(path, details)).toMatchObject(refusal(422, fields));
    expect((await accept(path)).status).toBe(200);
  });

  it('makes one account when two organisations’ invites race', async () => {
    const email = newAddress();
    const paths = [
      await invite(email),
      await invite(email, await addCompany(server)),
    ];
    const replies = await Promise.all(paths.map(path => accept(path)));
    expect(replies.map(({status}) => status).sort()).toEqual([200, 401]);
  });
});

describe('an invite to an existing account', () => {
  it('needs that person signed in, and never sets a password', async () => {
    const person = await joinCrew(server, company);
    const other = await addCompany(server);
    const path = await invite(person.email, other);
    const details = {password: 'another password'};
    expect(await ok(server.anonymous.get(path))).toMatchObject({
      hasAccount: true,
    });
    for (const http of [server.anonymous, other.admin.http]) {
      expect(await accept(path, details, http)).toMatchObject(
        refusal(401, 'sign_in_required'),
      );
    }

    const tokens = await ok(accept(path, details, signedIn(server, person)));
    expect(
      (await ok(signedIn(server, tokens).get('/me'))).memberships,
    ).toHaveLength(2);
    expect((await login(person.email, details.password)).status).toBe(400);
    expect((await login(person.email, PASSWORD)).status).toBe(200);
  });

  it('is not accepted, or spent, by a sign-in that has ended', async () => {
    const person = await joinCrew(server, company, {});
    const path = await invite(person.email, company, 'leader');
    await ok(server.anonymous.post('/auth/logout', person));
    expect((await accept(path, {}, signedIn(server, person))).status).toBe(401);
    expect((await server.anonymous.get(path)).status).toBe(200);
  });

  it('replaces a member’s role on that unit, and keeps their number', async () => {
    const {worker, units} = company;
    await ok(
      accept(
        await invite(worker.email, company, 'leader'),
        {phone: ''},
        worker.http,
      ),
    );
    expect((await ok(worker.http.get('/me'))).memberships).toMatchObject([
      {
        memberId: worker.id,
        phone: worker.phone,
        roles: [{unitId: units.crew, role: 'leader'}],
      },
    ]);
  });

  it('cannot undo a later role change or deactivation', async () => {
    const {admin, worker, units} = company;
    const beforeChange = await invite(worker.email, company, 'admin');
    await ok(
      admin.org.put(`/members/${worker.id}/roles/${units.crew}`, {
        role: 'leader',
      }),
    );
    expect((await accept(beforeChange, {}, worker.http)).status).toBe(404);

    const beforeLeaving = await invite(worker.email, company, 'admin');
    await ok(admin.org.patch(`/members/${worker.id}`, {active: false}));
    expect((await accept(beforeLeaving, {}, worker.http)).status).toBe(404);
  });
});
