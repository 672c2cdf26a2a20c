import {LIVE_CLOSE, type Tokens} from '@crewline/domain';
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
import {connectLive} from '../../../test/support/live';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {hashSecret} from '../../src/accounts/hashSecret';
import {purgeAccounts} from '../../src/accounts/purge';
import {startListener} from '../../src/db/listener';
import type {Signal} from '../../src/db/signals';
import {createLog} from '../../src/log';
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
let log: string[] = [];

beforeAll(async () => {
  server = await startTestServer({
    log: createLog({write: line => log.push(line)}),
  });
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
  log = [];
});

const refresh = ({refreshToken}: {refreshToken: string}, deviceId?: string) =>
  server.anonymous.post('/auth/refresh', {refreshToken, deviceId});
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

  it('survives a lost reply', async () => {
    const first = await joinCrew(server, company, {});
    await ok(refresh(first));
    server.clock.advance({days: 30});
    const second = await ok(refresh(first));
    const third = await ok(refresh(second));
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

describe('a superseded token', () => {
  const endings = () => log.filter(line => line.includes('sign-in was ended'));
  const refreshTwice = async (
    tokens: Tokens,
    deviceId?: string,
  ): Promise<Tokens> =>
    ok(refresh(await ok(refresh(tokens, deviceId)), deviceId));

  async function expectEnded(tokens: Tokens): Promise<void> {
    expect((await signedIn(server, tokens).get('/me')).status).toBe(401);
    expect((await refresh(tokens)).status).toBe(401);
    expect(endings().map(line => JSON.parse(line))).toMatchObject([
      {level: 'warn', userId: expect.any(String), reqId: expect.any(String)},
    ]);
  }

  it.each([
    ['refreshes', (owner: Tokens) => refresh(owner), 401],
    ['refreshes from the app', (owner: Tokens) => refresh(owner, 'phone'), 401],
    ['signs out', logout, 204],
  ])(
    'ends its copy, and no other sign-in, when the owner %s',
    async (_, use, status) => {
      const owner = await joinCrew(server, company);
      const login = {email: owner.email, password: PASSWORD};
      const laptop = await ok(server.anonymous.post('/auth/login', login));
      const copy = await refreshTwice(owner);
      const live = await connectLive(server, company.id, {
        accessToken: () => copy.accessToken,
      });

      expect((await use(owner)).status).toBe(status);

      await expectEnded(copy);
      expect((await live.closed).code).toBe(LIVE_CLOSE.unauthenticated);
      expect(log.join()).not.toContain(owner.refreshToken);
      expect((await refresh(laptop)).status).toBe(200);
    },
  );

  it('is known however long its copy has gone on', async () => {
    const owner = await joinCrew(server, company, {});
    let copy: Tokens = owner;
    for (let count = 0; count < 3; count++) {
      copy = await refreshTwice(copy);
      server.clock.advance({days: 60});
      await purgeAccounts(server.database.db, server.clock.now());
    }
    await ok(logout(owner));
    await expectEnded(copy);
  });

  it('is what two holders come to who take turns', async () => {
    const first = await joinCrew(server, company, {});
    const [one, other] = [await ok(refresh(first)), await ok(refresh(first))];
    const [behind, ahead] = [await ok(refresh(one)), await ok(refresh(other))];
    expect((await refresh(behind)).status).toBe(401);
    await expectEnded(ahead);
  });

  it('is only refused when it comes late from the device that moved on', async () => {
    const first = await joinCrew(server, company, {});
    const latest = await refreshTwice(first, 'phone');
    expect((await refresh(first, 'phone')).status).toBe(401);
    expect((await refresh(latest, 'phone')).status).toBe(200);
    expect(log.join()).toContain('late request');
  });

  it('cannot be made up from the sign-in’s id', async () => {
    const first = await joinCrew(server, company, {});
    const latest = await refreshTwice(first);
    const forged = {
      refreshToken: first.refreshToken.replace(/[^.]+$/, 'A'.repeat(43)),
    };
    expect((await refresh(forged)).status).toBe(401);
    await ok(logout(forged));
    expect((await refresh(latest)).status).toBe(200);
  });

  it('is not what a restore makes of a newer one', async () => {
    const dumped = await refreshTwice(await joinCrew(server, company, {}));
    const lost = await ok(refresh(dumped));
    await server.database.db
      .deleteFrom('refreshTokens')
      .where('hash', '=', hashSecret(lost.refreshToken))
      .execute();
    expect((await refresh(lost)).status).toBe(401);
    expect((await refresh(dumped)).status).toBe(200);
    expect(endings()).toEqual([]);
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
      'signInLinks',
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
