import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {LIVE_CLOSE} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive, openSocket} from '../../../test/support/live';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

const helloFrom = (person: TestPerson) => ({
  type: 'hello',
  accessToken: person.accessToken(),
  orgId: company.id,
});

async function closeCodeAfter(message: unknown): Promise<number> {
  const client = await openSocket(server);
  client.send(message);
  const {code} = await client.closed;
  expect(client.messages).toEqual([]);
  return code;
}

test('a bad opening is closed with its reason', async () => {
  const hello = helloFrom(company.leader);
  const outsider = (await addCompany(server)).admin;
  const openings = [
    ['hello', LIVE_CLOSE.malformed],
    [{...hello, orgId: 'mine'}, LIVE_CLOSE.malformed],
    [{type: 'push.received', deliveryId: randomUUID()}, LIVE_CLOSE.malformed],
    [{...hello, accessToken: 'not a token'}, LIVE_CLOSE.unauthenticated],
    [{...hello, orgId: randomUUID()}, LIVE_CLOSE.accessDenied],
    [helloFrom(outsider), LIVE_CLOSE.accessDenied],
    [{...hello, padding: 'x'.repeat(5000)}, 1009],
  ];
  for (const [message, code] of openings)
    expect(await closeCodeAfter(message)).toBe(code);
});

test('a socket that never says hello hears nothing, and is closed after 10 seconds', async () => {
  const silent = await openSocket(server);
  await company.submit();
  server.clock.advance({seconds: 10});
  expect((await silent.closed).code).toBe(LIVE_CLOSE.malformed);
  expect(silent.messages).toEqual([]);
});

test('a socket ends with its token, unless a second hello renews it', async () => {
  const lapsing = await connectLive(server, company.id, company.leader);
  const renewed = await connectLive(server, company.id, company.leader);
  server.clock.advance({minutes: 10});
  renewed.send(helloFrom(company.leader));
  await renewed.next('ready');

  server.clock.advance({minutes: 6});
  const {id} = await company.submit();
  expect((await renewed.next('submission.created')).submissionId).toBe(id);
  await renewed.flush();
  expect(renewed.received('submission.created')).toHaveLength(1);
  expect((await lapsing.closed).code).toBe(LIVE_CLOSE.unauthenticated);
  expect(lapsing.received('submission.created')).toEqual([]);
});

test('a renewal cannot change whose socket it is', async () => {
  const client = await connectLive(server, company.id, company.leader);
  client.send(helloFrom(company.worker));
  expect((await client.closed).code).toBe(LIVE_CLOSE.malformed);
});

test("signing out closes that device's socket and no other", async () => {
  const {email} = company.leader;
  await ok(server.anonymous.post('/auth/code/request', {email}));
  const findCode = () =>
    server.mailer.sent
      .find(({to}) => to === email)
      ?.text.match(/\b\d{6}\b/)?.[0];
  await expect.poll(findCode).toBeDefined();
  const {accessToken, refreshToken} = await ok(
    server.anonymous.post('/auth/code/verify', {email, code: findCode()}),
  );
  const tablet = await connectLive(server, company.id, {
    accessToken: () => accessToken,
  });
  const phone = await connectLive(server, company.id, company.leader);

  await ok(server.anonymous.post('/auth/logout', {refreshToken}));
  expect((await tablet.closed).code).toBe(LIVE_CLOSE.unauthenticated);
  expect(
    await closeCodeAfter({...helloFrom(company.leader), accessToken}),
  ).toBe(LIVE_CLOSE.unauthenticated);
  const {id} = await company.submit();
  expect((await phone.next('submission.created')).submissionId).toBe(id);
});

test('a client that stops answering the heartbeat is dropped', async () => {
  const vanished = await openSocket(server, {autoPong: false});
  vanished.send(helloFrom(company.leader));
  await vanished.next('ready');
  const present = await connectLive(server, company.id, company.leader);

  server.clock.advance({seconds: 30});
  await Promise.all(
    [vanished, present].map(({socket}) => once(socket, 'ping')),
  );
  await present.flush();
  server.clock.advance({seconds: 30});
  expect((await vanished.closed).code).toBe(1006);
  await present.flush();
});

test('a burst of messages is answered in order', async () => {
  const client = await openSocket(server);
  client.send(helloFrom(company.leader));
  for (let count = 0; count < 200; count++) client.send({type: 'ping'});
  await expect.poll(() => client.messages.length).toBe(201);
  expect(client.messages[0]).toEqual({
    type: 'ready',
    revision: expect.any(String),
  });
  client.send({type: 'ping'});
  await expect.poll(() => client.messages.length).toBe(202);
});

test('a restart closes sockets, and does not wait for a client that has gone deaf', async () => {
  const client = await connectLive(server, company.id, company.leader);
  const deaf = await connectLive(server, company.id, company.worker);
  deaf.socket.pause();
  await server.restart();
  deaf.socket.terminate();
  expect((await client.closed).code).toBe(LIVE_CLOSE.stopping);

  const again = await connectLive(server, company.id, company.leader);
  const {id} = await company.submit();
  expect((await again.next('submission.created')).submissionId).toBe(id);
});
