import type {Trends} from '@crewline/domain';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {secondsAfter} from '../../src/clock';
import {addRecords, type Given} from '../lists/records';

// In Auckland, the last minutes of one week and the first of the next. In UTC both are Sunday.
const SUNDAY = '2026-06-14T23:50:00+12:00';
const MONDAY = '2026-06-15T00:10:00+12:00';

let server: TestServer;
let company: Company;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2026-06-15T08:00:00+12:00');
});
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

const add = (...records: Given[]) => addRecords(server, company, records);
const trends = (query = ''): Promise<Trends> =>
  ok(company.baseManager.org.get(`/trends?${query}`));

test('with no records there are twelve empty weeks', async () => {
  const {weeks, ...rest} = await trends();
  expect(weeks).toHaveLength(12);
  expect(weeks.at(-1)).toEqual({week: '2026-06-15', count: 0, wellbeing: null});
  expect(rest).toMatchObject({
    from: '2026-03-30',
    to: '2026-06-15',
    total: 0,
    byUnit: [],
    backlog: {open: 0, waiting: 0},
    medianSecondsToAcknowledge: null,
    medianSecondsToClose: null,
  });
});

test('counts go by local week, form, origin and priority, without withdrawn records', async () => {
  const {hq, region, crew} = company.units;
  const injury = await company.addForm({name: 'Injury'});
  await add(
    {submittedAt: SUNDAY},
    {
      submittedAt: MONDAY,
      status: 'escalated',
      unitId: region,
      handlerId: company.regionManager.id,
      priority: 'high',
    },
    {
      submittedAt: MONDAY,
      originUnitId: hq,
      templateId: injury.id,
      status: 'closed',
    },
    {submittedAt: MONDAY, status: 'withdrawn'},
    {submittedAt: '2025-01-01T00:00:00Z'},
  );

  const all = await trends();
  expect(all.weeks.slice(-2).map(({count}) => count)).toEqual([1, 2]);
  expect(all.byPriority.map(({count}) => count)).toEqual([2, 0, 1, 0]);
  expect(all).toMatchObject({
    total: 3,
    byTemplate: [
      {name: 'Hazard', count: 2},
      {name: 'Injury', count: 1},
    ],
    byUnit: [
      {name: 'Crew 4', count: 2},
      {name: 'HQ', count: 1},
    ],
    backlog: {open: 3, waiting: 2},
  });
  expect((await trends(`unitId=${crew}`)).total).toBe(2);
  expect(await trends(`templateId=${injury.id}`)).toMatchObject({
    total: 1,
    backlog: {open: 0},
  });
});

test('medians leave out records that have not got that far', async () => {
  const after = (seconds: number) =>
    secondsAfter(new Date(SUNDAY), seconds).toISOString();
  await add(
    {submittedAt: SUNDAY},
    {submittedAt: SUNDAY, status: 'acknowledged', respondedAt: after(60)},
    {
      submittedAt: SUNDAY,
      status: 'closed',
      respondedAt: after(120),
      closedAt: after(1000),
    },
    {
      submittedAt: SUNDAY,
      status: 'closed',
      respondedAt: after(9000),
      closedAt: after(9000),
    },
  );
  expect(await trends()).toMatchObject({
    medianSecondsToAcknowledge: 120,
    medianSecondsToClose: 5000,
  });
});

test('wellbeing is hidden until five different people have answered that week', async () => {
  const people = await Promise.all(
    ['Ana', 'Li', 'Sam', 'Kai', 'Noor'].map(name =>
      company.addPerson(name, [['worker', company.units.crew]]),
    ),
  );
  const four = people.slice(0, 4);
  await add(
    ...[...four, ...four].map(({id}) => ({
      submittedAt: SUNDAY,
      authorId: id,
      wellbeing: 1,
    })),
    {submittedAt: SUNDAY},
    {submittedAt: SUNDAY, wellbeing: 5, status: 'withdrawn'},
    ...people.map(({id}, index) => ({
      submittedAt: MONDAY,
      authorId: id,
      wellbeing: index ? 4 : 2,
    })),
  );
  const {weeks} = await trends();
  expect(weeks.slice(-2).map(({wellbeing}) => wellbeing)).toEqual([null, 3.6]);
});

test('trends are for managers and admins, over a bounded range', async () => {
  expect((await company.leader.org.get('/trends')).status).toBe(403);
  const {status, body} = await company.admin.org.get('/trends?from=2020-01-01');
  expect([status, body.error.message]).toEqual([
    400,
    'Trends cover 371 days at most.',
  ]);
  expect((await company.admin.org.get('/trends?from=2026-07-01')).status).toBe(
    400,
  );
});

test('my own reports from a unit that I do not oversee are not counted', async () => {
  const {hq, crew} = company.units;
  const yard = await company.addUnit('Yard', hq);
  const manager = await company.addPerson('Li Wen', [
    ['manager', yard],
    ['worker', crew],
  ]);
  await add({authorId: manager.id}, {authorId: manager.id, originUnitId: yard});
  expect(await ok(manager.org.get('/trends'))).toMatchObject({
    total: 1,
    byUnit: [{name: 'Yard', count: 1}],
    backlog: {open: 1, waiting: 1},
  });
});
