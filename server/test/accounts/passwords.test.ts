import {beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {fetchCode, joinCrew, newAddress, PASSWORD, signedIn} from './steps';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
});

const login = (email: string, password: string) =>
  server.anonymous.post('/auth/login', {email, password});

describe('signing in with a password', () => {
  it('gives tokens that open my memberships', async () => {
    const {email} = await joinCrew(server, company);
    const tokens = await ok(login(email, PASSWORD));
    expect(await ok(signedIn(server, tokens).get('/me'))).toEqual({
      email,
      hasPassword: true,
      memberships: [
        {
          orgId: company.id,
          orgName: 'Kauri Forestry',
          memberId: expect.any(String),
          name: 'Sam Lee',
          phone: null,
          language: 'en',
          optIn: {email: true, sms: true, push: true},
          primaryUnitId: company.units.crew,
          roles: [{unitId: company.units.crew, role: 'worker'}],
        },
      ],
    });
  });

  it('stores the password as argon2id', async () => {
    const {email} = await joinCrew(server, company);
    const user = await server.database.db
      .selectFrom('users')
      .select('passwordHash')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });

  it('answers alike for a wrong password, no password and no account', async () => {
    const {email} = await joinCrew(server, company);
    const wrong = await login(email, 'not my password');
    expect(wrong).toMatchObject({
      status: 400,
      body: {error: {code: 'bad_credentials'}},
    });
    for (const other of [company.worker.email, newAddress()]) {
      expect((await login(other, 'not my password')).body).toEqual(wrong.body);
    }
  });

  it('takes an accented password from any keyboard', async () => {
    const password = 'contraseña difícil';
    const {email} = await joinCrew(server, company, {password});
    expect((await login(email, password.normalize('NFD'))).status).toBe(200);
  });

  it('allows ten wrong tries in 15 minutes, in parallel and across a restart', async () => {
    const {email} = await joinCrew(server, company);
    for (const address of [email, newAddress()]) {
      const replies = await Promise.all(
        Array.from({length: 14}, (_, n) => login(address, `typo ${n}`)),
      );
      expect(replies.map(({status}) => status).sort()).toEqual([
        ...Array(10).fill(400),
        ...Array(4).fill(429),
      ]);
    }
    await server.restart();
    expect((await login(email, PASSWORD)).status).toBe(429);

    const code = await fetchCode(server, email);
    await ok(server.anonymous.post('/auth/code/verify', {email, code}));
    server.clock.advance({minutes: 15});
    expect((await login(email, PASSWORD)).status).toBe(200);
  });

  it('does not count successes', async () => {
    const {email} = await joinCrew(server, company);
    const replies = await Promise.all(
      Array.from({length: 12}, () => login(email, PASSWORD)),
    );
    expect(replies.map(({status}) => status)).toEqual(Array(12).fill(200));
  });
});

describe('setting a password', () => {
  const password = 'a brand new password';

  it('takes the current one, and ends the other sign-ins only', async () => {
    const phone = await joinCrew(server, company);
    const laptop = await ok(login(phone.email, PASSWORD));
    const reply = await signedIn(server, phone).put('/me/password', {
      password,
      currentPassword: PASSWORD,
    });
    expect(reply.status).toBe(204);

    expect((await signedIn(server, laptop).get('/me')).status).toBe(401);
    expect((await server.anonymous.post('/auth/refresh', laptop)).status).toBe(
      401,
    );
    expect((await signedIn(server, phone).get('/me')).status).toBe(200);
    expect((await login(phone.email, PASSWORD)).status).toBe(400);
    expect((await login(phone.email, password)).status).toBe(200);
  });

  it('takes a fresh code, once', async () => {
    const {email, http} = company.worker;
    const code = await fetchCode(server, email);
    await ok(http.put('/me/password', {password, code}));
    expect((await login(email, password)).status).toBe(200);
    expect((await http.put('/me/password', {password, code})).status).toBe(400);
  });

  it.each([
    [{password}, 422, {currentPassword: 'required'}],
    [{password, currentPassword: 'wrong'}, 400, {currentPassword: 'incorrect'}],
    [{password, code: '123456'}, 400, {code: 'incorrect'}],
    [
      {password: 'too short', currentPassword: PASSWORD},
      422,
      {password: 'password_too_short'},
    ],
    [
      {password: '🦺🦺🦺🦺🦺', currentPassword: PASSWORD},
      422,
      {password: 'password_too_short'},
    ],
  ])('refuses %j', async (body, status, fields) => {
    const person = await joinCrew(server, company);
    expect(
      await signedIn(server, person).put('/me/password', body),
    ).toMatchObject({status, body: {error: {fields}}});
    expect((await login(person.email, PASSWORD)).status).toBe(200);
  });
});
