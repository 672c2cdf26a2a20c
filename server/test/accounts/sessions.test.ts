import {
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {purgeAccounts} from '../../src/accounts/purge';
import {startListener} from '../../src/db/listener';
import type {Signal} from '../../src/db/signals';
import {
  fetchCode,
  inviteCodeOf,
  joinCrew,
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

const refresh = ({refreshToken}: {refreshToken: string}) =>
  server.anonymous.post('/auth/refresh', {refreshToken});
const logout = ({refreshToken}: {refreshToken: string}) =>
  server.anonymous.post('/auth/logout', {refreshToken});

describe('refreshing', () => {
  it('replaces an access token, which lasts 15 minutes', async () => {
    const first = await joinCrew(server, company, {});
    server.clock.advance({minutes: 14});
    expect((await signedIn(server, first).get('/me')).status).toBe(200);
    server.clock.advance({minutes: 1});
    expect((await signedIn(server, first).get('/me')).status).toBe(401);

    const second = await ok(refresh(first));
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await signedIn(server, second).get('/me')).status).toBe(200);
  });

  it('survives a lost reply, and ends old tokens once a later one is used', async () => {
    const first = await joinCrew(server, company, {});
    const lost = await ok(refresh(first));
    server.clock.advance({days: 30});
    const second = await ok(refresh(first));
    const third = await ok(refresh(second));

    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(lost)).status).toBe(401);
    expect((await refresh(third)).status).toBe(200);
  });

  it.each([0, 2, 4])(
    'five times at once signs nobody out, keeping reply %i',
    async kept => {
      const first = await joinCrew(server, company, {});
      const replies = await Promise.all(
        Array.from({length: 5}, () => ok(refresh(first))),
      );
      expect((await refresh(replies[kept])).status).toBe(200);
    },
  );

  it('works for 90 days from a token’s last use', async () => {
    const tokens = await joinCrew(server, company, {});
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      server.clock.advance({days});
      expect((await refresh(tokens)).status).toBe(status);
    }
  });
});

describe('signing out', () => {
  it('ends that sign-in with its push token, and tells every process', async () => {
    const {db} = server.database;
    const phone = await joinCrew(server, company);
    const session = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .select(['sessions.id as sessionId', 'userId'])
      .where('email', '=', phone.email)
      .executeTakeFirstOrThrow();
    await db
      .insertInto('pushTokens')
      .values({token: 'phone', ...session})
      .execute();
    const laptop = await ok(
      server.anonymous.post('/auth/login', {
        email: phone.email,
        password: PASSWORD,
      }),
    );
    const listener = await startListener(server.database, server.app.log);
    onTestFinished(() => listener.stop());
    const signals: Signal[] = [];
    listener.events.on('signal', signal => signals.push(signal));

    expect((await logout(phone)).status).toBe(204);

    expect((await refresh(phone)).status).toBe(401);
    expect((await signedIn(server, phone).get('/me')).status).toBe(401);
    expect((await signedIn(server, laptop).get('/me')).status).toBe(200);
    expect(await db.selectFrom('pushTokens').selectAll().execute()).toEqual([]);
    await expect
      .poll(() => signals)
      .toContainEqual({type: 'sessionsEnded', userId: session.userId});
    expect((await logout(phone)).status).toBe(204);
  });

  it('leaves no token alive when refreshes race it', async () => {
    const tokens = await joinCrew(server, company, {});
    const replies = await Promise.all(
      [refresh, refresh, logout, refresh, refresh].map(call => call(tokens)),
    );
    for (const {status, body} of replies) {
      expect([200, 204, 401]).toContain(status);
      expect((await refresh(status === 200 ? body : tokens)).status).toBe(401);
    }
  });
});

describe('the purge', () => {
  const purge = () => purgeAccounts(server.database.db, server.clock.now());

  it('keeps what still works', async () => {
    const person = await joinCrew(server, company, {});
    server.clock.advance({days: 60});
    const tokens = await ok(refresh(person));
    server.clock.advance({days: 60});
    const code = await fetchCode(server, person.email);
    const email = newAddress();
    await ok(
      company.admin.org.post('/invites', {email, role: 'admin', unitId: null}),
    );

    await purge();

    expect((await refresh(tokens)).status).toBe(200);
    await ok(
      server.anonymous.post('/auth/code/verify', {email: person.email, code}),
    );
    await ok(server.anonymous.get(`/invites/${inviteCodeOf(server, email)}`));
  });

  it('deletes what has expired', async () => {
    const {db} = server.database;
    const {email} = await joinCrew(server, company, {});
    await fetchCode(server, email);
    server.clock.advance({days: 105});

    await purge();

    for (const table of [
      'refreshTokens',
      'oneTimeCodes',
      'attempts',
      'invites',
    ] as const) {
      expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
    }
    const sessions = db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .select('sessions.id')
      .where('email', '=', email);
    expect(await sessions.execute()).toEqual([]);
  });
});
