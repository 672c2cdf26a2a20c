import {LIVE_CLOSE, type Tokens} from '@crewline/domain';
import {pino} from 'pino';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {secondsAfter} from '../../server/src/clock';
import {
  fetchCode,
  inviteCodeOf,
  joinCrew,
  mailsTo,
  newAddress,
  PASSWORD,
  signedIn,
} from '../../server/test/accounts/steps';
import {addCompany, type Company} from '../support/company';
import {ok} from '../support/http';
import {uploadImage} from '../support/images';
import {connectLive} from '../support/live';
import {refusal} from '../support/refusal';
import {startTestServer, type TestServer} from '../support/server';

const HOUR = 3600;
const YEAR = 365 * 24 * HOUR;
const FAST = [
  ['a year fast', YEAR],
  ['13 hours fast', 13 * HOUR],
] as const;
const SLOW = [
  ['a year slow', -YEAR],
  ['13 hours slow', -13 * HOUR],
] as const;

let server: TestServer;
let company: Company;

beforeEach(async () => {
  server = await startTestServer({log: pino({level: 'silent'})});
  company = await addCompany(server);
});
afterEach(() => server.stop());

const setClockBy = (seconds: number) =>
  server.clock.set(secondsAfter(server.clock.now(), seconds));
const refresh = ({refreshToken}: Tokens) =>
  server.anonymous.post('/auth/refresh', {refreshToken});
const login = (email: string, password: string) =>
  server.anonymous.post('/auth/login', {email, password});
const useCode = (email: string, code: string) =>
  server.anonymous.post('/auth/code/verify', {email, code});

/** A server purges as it starts, and finishes that before it stops. */
async function restartAndPurge(): Promise<void> {
  await server.restart();
  await server.restart();
}

async function invitePath(): Promise<string> {
  const email = newAddress();
  await ok(
    company.admin.org.post('/invites', {email, role: 'admin', unitId: null}),
  );
  await expect.poll(() => mailsTo(server, email)).toHaveLength(1);
  return `/invites/${inviteCodeOf(server, email)}`;
}

describe.each([...FAST, ...SLOW])('a clock that is %s', (_, error) => {
  test('deletes nothing, however often the server starts under it', async () => {
    const person = await joinCrew(server, company, {});
    const code = await fetchCode(server, person.email);
    const invite = await invitePath();
    const photo = await uploadImage(company.worker, company.id);

    await server.restart(() => setClockBy(error));
    for (let start = 0; start < 3; start++) await server.restart();
    setClockBy(-error);
    await restartAndPurge();

    await ok(refresh(person));
    await ok(useCode(person.email, code));
    await company.submit({answers: {what: 'Slip', photos: [photo]}});
    server.clock.advance({days: 13, hours: 23});
    expect((await server.anonymous.get(invite)).status).toBe(200);
  });

  test('signs nobody out, and what was made meanwhile outlasts it', async () => {
    let tokens: Tokens = await joinCrew(server, company, {});

    setClockBy(error);
    tokens = await ok(refresh(tokens));
    await restartAndPurge();
    tokens = await ok(refresh(tokens));
    await ok(signedIn(server, tokens).get('/me'));
    const invite = await invitePath();
    const photo = await uploadImage(company.worker, company.id);
    setClockBy(-error);
    await restartAndPurge();

    tokens = await ok(refresh(tokens));
    expect((await signedIn(server, tokens).get('/me')).status).toBe(200);
    await ok(server.anonymous.get(invite));
    await company.submit({answers: {what: 'Slip', photos: [photo]}});
  });
});

describe.each(FAST)('once a clock that was %s is put right', (_, error) => {
  test('the limits that were reached lock nobody out, now or later', async () => {
    const {email} = await joinCrew(server, company);
    setClockBy(error);
    for (let guess = 0; guess < 10; guess++) await login(email, 'a bad guess');
    expect((await login(email, PASSWORD)).status).toBe(429);

    setClockBy(-error);
    expect((await login(email, PASSWORD)).status).toBe(200);

    await restartAndPurge();
    server.clock.advance({seconds: error});
    expect((await login(email, PASSWORD)).status).toBe(200);
  });

  test('nothing that it stamped lives longer than it should', async () => {
    setClockBy(error);
    const person = await joinCrew(server, company, {});
    const code = await fetchCode(server, person.email);
    const invite = await invitePath();
    const live = await connectLive(server, company.id, company.leader);

    setClockBy(-error);
    expect((await signedIn(server, person).get('/me')).status).toBe(401);
    expect(await useCode(person.email, code)).toMatchObject({
      body: {error: {code: 'bad_code'}},
    });
    server.clock.advance({minutes: 15});
    expect((await live.closed).code).toBe(LIVE_CLOSE.unauthenticated);

    await restartAndPurge();
    server.clock.advance({days: 15});
    expect(await server.anonymous.get(invite)).toMatchObject(
      refusal(409, 'invite_expired'),
    );
    server.clock.advance({days: 76});
    expect((await refresh(person)).status).toBe(401);
  });
});

test('a leap is believed once the clock has kept to it for 14 days', async () => {
  const [early, late] = [
    await joinCrew(server, company, {}),
    await joinCrew(server, company, {}),
  ];
  // An earlier leap, from a weekend switched off, does not count towards the next.
  await server.restart(() => setClockBy(60 * HOUR));
  await server.restart();
  server.clock.advance({days: 13});
  await server.restart(() => setClockBy(YEAR));
  await server.restart();

  server.clock.advance({days: 13});
  await restartAndPurge();
  const renewed = await ok(refresh(early));

  server.clock.advance({days: 1});
  expect((await refresh(late)).status).toBe(401);
  expect((await refresh(renewed)).status).toBe(200);
});
