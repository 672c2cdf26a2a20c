import {randomUUID} from 'node:crypto';
import type {Submission} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok, type Reply} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {act, addRule, detailOf, pass, settled, toldOf} from '../alerts/story';

let server: TestServer;
let company: Company;
let record: Submission;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  record = await company.submit();
});

function comment(by: TestPerson, more = {}): Promise<Reply> {
  const body = {id: randomUUID(), text: 'Which conveyor?', ...more};
  return by.org.post(`/submissions/${record.id}/comments`, body);
}

async function emailedNews(): Promise<string[]> {
  await settled(server);
  return (await detailOf(company, record)).news
    .filter(({channel, sentAt}) => channel === 'email' && sentAt)
    .map(({occasion, kind, memberName}) => `${occasion} ${kind} ${memberName}`)
    .sort()
    .map(line => line.replace(/^\d+ /, ''));
}

test('the author hears of a question without its words, can then reply until it is closed, and the handler hears', async () => {
  const {leader, worker} = company;
  const phone = await connectLive(server, company.id, worker, randomUUID());
  await ok(act(leader, record, 'acknowledge'));
  expect((await comment(worker)).status).toBe(409);

  const question = {id: randomUUID()};
  await ok(comment(leader, question));
  await ok(comment(leader, question));
  await phone.next('alert.delivered');
  const push = await phone.next('push');
  expect(push).toMatchObject({title: 'New comment: Hazard #1'});
  expect((await ok(worker.org.get('/alerts'))).items).toMatchObject([
    {
      submissionId: record.id,
      exactKind: 'comment',
      kind: 'arrival',
      read: false,
    },
  ]);

  expect((await ok(comment(worker))).late).toBe(false);
  expect(await emailedNews()).toEqual(['comment Tama Reed', 'reply Jo Park']);
  expect(JSON.stringify([push, server.mailer.sent])).not.toMatch(
    /conveyor|Washout/,
  );

  await ok(act(leader, record, 'close'));
  expect((await comment(worker)).status).toBe(409);
  expect(await emailedNews()).toHaveLength(2);
  await phone.close();
});

test('a run of comments is told once, and again after a look, a reply or an hour', async () => {
  const {leader, worker} = company;
  const toldAfter = async (step: () => unknown): Promise<number> => {
    await step();
    await ok(comment(leader));
    return (await emailedNews()).filter(line => line.includes('Tama')).length;
  };
  const look = () => worker.org.post('/alerts/read', {submissionId: record.id});

  expect(await toldAfter(() => comment(leader))).toBe(1);
  expect(await toldAfter(look)).toBe(2);
  expect(await toldAfter(() => comment(worker))).toBe(3);
  expect(await toldAfter(() => server.clock.advance({minutes: 61}))).toBe(4);
});

test('with no handler a reply goes to whoever asked, and once they have left to the unit', async () => {
  const {regionManager, worker, admin} = company;
  await ok(comment(worker));
  expect(await emailedNews()).toEqual([]);
  await ok(comment(regionManager));
  await ok(comment(worker));
  await settled(server);
  await ok(admin.org.patch(`/members/${regionManager.id}`, {active: false}));
  await ok(comment(worker));
  expect(await emailedNews()).toEqual([
    'comment Tama Reed',
    'reply Ravi Nair',
    'reply Jo Park',
  ]);
});

test('closing above low is told, and an opt-out holds even when the record is critical', async () => {
  const {leader, units} = company;
  await addRule(company);
  record = await company.submit();
  await ok(act(leader, record, 'close'));
  expect(await emailedNews()).toEqual(['closed Tama Reed']);

  const by = await company.addPerson('Kim Wu', [['worker', units.crew]], {
    optIn: {email: false, sms: true, push: false},
  });
  record = await company.submit({by});
  await ok(act(leader, record, 'close'));
  await settled(server);
  expect((await detailOf(company, record)).news).toMatchObject([
    {channel: 'email', cause: 'opted_out'},
    {channel: 'push', cause: 'opted_out'},
  ]);
  expect((await ok(by.org.get('/alerts'))).items).toMatchObject([
    {exactKind: 'closed', priority: 'critical'},
  ]);
});

test('a conversation on a record that waits leaves its chase and its counts as they were', async () => {
  const {regionManager, leader, worker} = company;
  await addRule(company, {priority: 'high'});
  const quiet = await company.submit();
  record = await company.submit();
  for (const by of [leader, worker, regionManager, worker])
    await ok(comment(by));

  const counts = [leader, regionManager, worker].map(
    async ({org}) => (await ok(org.get('/alerts/count'))).count,
  );
  expect(await Promise.all(counts)).toEqual([2, 0, 0]);
  await pass(server, {minutes: 65});
  expect(await toldOf(company, record)).toEqual(await toldOf(company, quiet));
  expect(await toldOf(company, record)).toContain(
    'chase Ravi Nair: email push sms',
  );
});
