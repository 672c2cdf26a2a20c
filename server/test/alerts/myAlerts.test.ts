import {afterAll, beforeAll, beforeEach, expect, it} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive} from '../../../test/support/live';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {act, addRule, expectArrival, readAllPages} from './story';

let server: TestServer;
let company: Company;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  company = await addCompany(server);
  await addRule(company, {
    priority: 'medium',
    channels: ['email', 'push'],
    recipientRoles: [],
    recipientMemberIds: [company.regionManager.id],
  });
});

const unacknowledged = () =>
  readAllPages(company.regionManager, '/alerts?view=unacknowledged');

it('lists one row an occasion, newest first', async () => {
  const record = await company.submit();
  await ok(act(company.leader, record, 'escalate'));
  const shared = {
    submissionId: record.id,
    templateName: 'Hazard',
    unitName: 'Crew 4',
    status: 'escalated',
  };

  expect(
    await readAllPages(company.regionManager, '/alerts?limit=1'),
  ).toMatchObject([
    {...shared, kind: 'hop', priority: 'high'},
    {...shared, kind: 'arrival', priority: 'medium'},
  ]);
  expect(await readAllPages(company.baseManager, '/alerts')).toEqual([]);
});

it('keeps my newest alert on a record unacknowledged for as long as it waits', async () => {
  const {leader, regionManager} = company;
  const record = await ok(act(leader, await company.submit(), 'escalate'));
  expect(await unacknowledged()).toMatchObject([{kind: 'hop'}]);
  expect(await ok(regionManager.org.get('/alerts/count'))).toEqual({count: 1});

  await ok(act(regionManager, record, 'take'));
  expect(await unacknowledged()).toEqual([]);
  expect(await ok(regionManager.org.get('/alerts/count'))).toEqual({count: 0});
});

it('gives unacknowledged alerts and unread news as one list', async () => {
  const {leader, regionManager} = company;
  const own = await company.submit({by: regionManager});
  await ok(act(leader, own, 'close'));
  await ok(act(leader, await company.submit(), 'acknowledge'));
  const waiting = await company.submit();
  const pending = () =>
    readAllPages(regionManager, '/alerts?view=pending&limit=1');

  expect(await pending()).toMatchObject([
    {submissionId: waiting.id, exactKind: 'arrival'},
    {submissionId: own.id, exactKind: 'closed'},
  ]);
  await ok(regionManager.org.post('/alerts/read', {submissionId: own.id}));
  expect(await pending()).toMatchObject([{submissionId: waiting.id}]);
});

it('marks an alert read without clearing it, or hiding a failure', async () => {
  const {id, org} = company.regionManager;
  await ok(org.patch(`/members/${id}`, {phone: null}));
  await ok(
    company.admin.org.patch(`/members/${company.leader.id}`, {active: false}),
  );
  await addRule(company, {channels: ['sms'], recipientMemberIds: [id]});
  const record = await company.submit();
  await expectArrival(company, record, [{state: 'sent'}, {state: 'failed'}]);
  await ok(
    company.regionManager.org.post('/alerts/read', {submissionId: record.id}),
  );

  expect(await unacknowledged()).toMatchObject([{read: true, waiting: true}]);
  await expectArrival(company, record, [{state: 'read'}, {state: 'failed'}]);
});

it('alerts a named member without letting them open the record', async () => {
  const firstAider = await company.addPerson('Sam Lee', [
    ['worker', company.units.crew],
  ]);
  await addRule(company, {recipientMemberIds: [firstAider.id]});
  const device = await connectLive(server, company.id, firstAider);
  const record = await company.submit();

  expect(await device.next('alert.delivered')).toMatchObject({
    submissionId: record.id,
  });
  expect((await firstAider.org.get(`/submissions/${record.id}`)).status).toBe(
    403,
  );

  await ok(act(company.leader, record, 'acknowledge'));
  expect(await readAllPages(firstAider, '/alerts')).toMatchObject([
    {waiting: false, handlerName: null},
  ]);
  expect(await readAllPages(company.regionManager, '/alerts')).toMatchObject([
    {handlerName: 'Jo Park'},
  ]);
});
