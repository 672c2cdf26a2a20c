import {beforeAll, beforeEach, expect, test, vi} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {lockOut} from '../../../test/support/lockOut';
import {refusal} from '../../../test/support/refusal';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {SendFailure} from '../../src/alerts/channels/sendFailure';
import {pass} from '../alerts/story';
import {
  fetchCode,
  joinCrew,
  longCodeOf,
  mailsTo,
  newAddress,
  PASSWORD,
  signedIn,
} from './steps';

const BAD_CODE = refusal(400, 'bad_code');

let server: TestServer;
let company: Company;
let email: string;

beforeAll(async () => {
  server = await startTestServer();
  return () => server.stop();
});
beforeEach(async () => {
  company = await addCompany(server);
  email = company.leader.email;
});

const request = () => server.anonymous.post('/auth/code/request', {email});
const verify = (code: string, address = email) =>
  server.anonymous.post('/auth/code/verify', {email: address, code});

async function fetchCodes(): Promise<{short: string; long: string}> {
  const short = await fetchCode(server, email);
  return {short, long: longCodeOf(server, email)};
}

test('a stranger who uses up every limit leaves the owner a way in, and each refusal says how long it lasts', async () => {
  ({email} = await joinCrew(server, company));
  const first = await fetchCodes();
  for (let count = 0; count < 4; count++) await ok(request());
  server.clock.advance({minutes: 58});
  await lockOut(server, email);

  for (const [reply, limit, minutes, words] of [
    [
      await server.anonymous.post('/auth/login', {email, password: PASSWORD}),
      'wrongPassword',
      15,
      'code, or try again in 15 minutes',
    ],
    [
      await verify(first.short),
      'wrongCode',
      24 * 60,
      'link in the email, or try again in 24 hours',
    ],
    [
      await request(),
      'codeRequest',
      2,
      'newest email, or try again in 2 minutes',
    ],
  ] as const) {
    const {message, details} = reply.body.error;
    expect(reply).toMatchObject(refusal(429, 'too_many_tries'));
    expect(message).toContain(words);
    expect(details.limit).toBe(limit);
    expect(Math.ceil(details.retryAfterSeconds / 60)).toBe(minutes);
    expect(reply.headers.get('retry-after')).toBe(
      `${details.retryAfterSeconds}`,
    );
  }

  const phone = signedIn(server, await ok(verify(first.long)));
  expect(await ok(phone.get('/me'))).toMatchObject({email});

  // Having used a link, they can have another. Guessing is still locked.
  const next = await fetchCodes();
  expect((await verify(next.short)).status).toBe(429);
  await ok(phone.put('/me/password', {password: PASSWORD, code: next.long}));
});

test('after a mail outage the newest email still goes, while its link works', async () => {
  const outage = vi
    .spyOn(server.mailer, 'handOver')
    .mockRejectedValue(new SendFailure('unreachable'));
  for (let count = 0; count < 5; count++) await ok(request());
  await pass(server, {minutes: 15});
  outage.mockRestore();
  await pass(server, {minutes: 25});

  expect((await request()).status).toBe(429);
  expect(mailsTo(server, email)).toHaveLength(1);
  await ok(verify(longCodeOf(server, email)));
});

test('the link keeps its secret in the fragment, outlasts being fetched, and signs in once', async () => {
  const {long} = await fetchCodes();
  const link = `${server.url}/app/sign-in#email=${encodeURIComponent(email)}&code=${long}`;
  expect(long).toMatch(/^\d{32}$/);
  expect(mailsTo(server, email)[0]!.text).toContain(`\n${link}\n`);
  await (await fetch(link)).text();

  expect(await verify(long, company.admin.email)).toMatchObject(BAD_CODE);
  const inFours = long.replace(/\d{4}/g, '$& ');
  const replies = await Promise.all([1, 2, 3].map(() => verify(inFours)));
  expect(replies.map(({status}) => status).sort()).toEqual([200, 400, 400]);
});

test.each([
  ['short', 'long'],
  ['long', 'short'],
] as const)(
  'using an email’s %s code ends its %s one, and no other email’s link',
  async (used, other) => {
    const [earlier, latest] = [await fetchCodes(), await fetchCodes()];
    await ok(verify(latest[used]));
    expect(await verify(latest[other])).toMatchObject(BAD_CODE);
    await ok(verify(earlier.long));
  },
);

test('a link ends after an hour, or with a change of password', async () => {
  const old = await fetchCodes();
  server.clock.advance({hours: 1});
  expect(await verify(old.long)).toMatchObject(BAD_CODE);

  const [unused, {short}] = [await fetchCodes(), await fetchCodes()];
  await ok(
    company.leader.http.put('/me/password', {password: PASSWORD, code: short}),
  );
  expect(await verify(unused.long)).toMatchObject(BAD_CODE);
});

test('a wrong long code is no guess at the short one, uses nothing up, and tells nothing of the account', async () => {
  const {short} = await fetchCodes();
  const padded = short.padEnd(32, '0');
  const unknown = await verify(padded, newAddress());
  expect(unknown).toMatchObject(BAD_CODE);
  for (let guess = 0; guess < 12; guess++)
    expect((await verify(padded)).body).toEqual(unknown.body);
  await ok(verify(short));

  await lockOut(server, email);
  const spaced = (await fetchCodes()).short.padEnd(32);
  expect((await verify(spaced)).status).toBe(429);
});
