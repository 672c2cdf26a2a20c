import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {renewRevision} from '../../src/organisations/changeOrganisation';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => {
  company = await addCompany(server);
  await company.addRule({
    condition: {kind: 'always'},
    priority: 'medium',
    channels: ['push'],
    recipientRoles: ['leader'],
  });
});
afterAll(() => server.stop());

const device = (person: TestPerson, token: string = randomUUID()) =>
  connectLive(server, company.id, person, token);

async function pushState(submissionId: string): Promise<string> {
  const {deliveries} = await ok(
    company.leader.org.get(`/submissions/${submissionId}`),
  );
  return deliveries[0].state;
}

test('a push goes to sockets with a token, and is sent once a device confirms', async () => {
  const phone = await device(company.leader);
  const desk = await connectLive(server, company.id, company.leader);
  const {id} = await company.submit();

  const push = await phone.next('push');
  expect(push).toMatchObject({submissionId: id, priority: 'medium'});
  expect(await pushState(id)).toBe('pending');
  phone.send({type: 'push.received', deliveryId: push.deliveryId});
  await phone.close();
  await expect.poll(() => pushState(id)).toBe('sent');
  await desk.flush();
  expect(desk.received('push')).toEqual([]);
});

test('a device that was away gets its push on the next hello', async () => {
  const token = randomUUID();
  await (await device(company.leader, token)).close();
  const {id} = await company.submit();
  await expect
    .poll(() =>
      server.pushSender.sent.some(({message}) => message.submissionId === id),
    )
    .toBe(true);

  const phone = await device(company.leader, token);
  expect((await phone.next('push')).submissionId).toBe(id);
});

test("a shared device gets none of the first person's pushes once another has registered it", async () => {
  const shared = randomUUID();
  const leftOpen = await device(company.leader, shared);
  const ownPhone = await device(company.leader);
  const nextPerson = await device(company.worker, shared);

  await company.submit();
  await ownPhone.next('push');
  for (const client of [
    leftOpen,
    nextPerson,
    await device(company.worker, shared),
  ]) {
    await client.flush();
    expect(client.received('push')).toEqual([]);
  }
});

test('a push reaches a device that has its other organisation open, and events do not', async () => {
  const {db} = server.database;
  const {id: orgId} = await addCompany(server);
  await db
    .insertInto('members')
    .values({orgId, userId: company.leader.userId, name: 'Jo Park'})
    .execute();
  await renewRevision(db, orgId);
  const phone = await connectLive(server, orgId, company.leader, randomUUID());

  const {id} = await company.submit();
  expect(await phone.next('push')).toMatchObject({
    orgId: company.id,
    submissionId: id,
  });
  expect(phone.received('submission.created')).toEqual([]);
});

test('a device that stops reading is dropped, and one that reads goes on', async () => {
  const [stuck, reading] = [
    await device(company.leader),
    await device(company.leader),
  ];
  const {id} = await company.submit();
  const message = {...(await reading.next('push')), body: 'x'.repeat(7000)};
  const push = () =>
    server.pushSender.send({
      memberId: company.leader.id,
      message: {...message, deliveryId: crypto.randomUUID()},
    });

  stuck.socket.pause();
  // A paused socket learns that it was dropped only when it writes.
  for (
    let round = 0;
    round < 500 && stuck.socket.readyState === stuck.socket.OPEN;
    round++
  ) {
    await Promise.all(Array.from({length: 10}, push));
    for (let heard = 0; heard < 10; heard++) await reading.next('push');
    stuck.send({type: 'ping'});
  }
  stuck.socket.resume();
  expect((await stuck.closed).code).toBe(1006);
  await reading.flush();
  expect(await pushState(id)).toBe('pending');
});
