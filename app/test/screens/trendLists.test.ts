import {
  PRIORITIES,
  type SubmissionFilters,
  type Trends,
  type TrendsQuery,
} from '@crewline/domain';
import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import type {SubmissionRow} from '../../../server/src/submissions/tables';
import {
  listedIds,
  storeRecords,
  type Given,
} from '../../../server/test/lists/records';
import {addCompany} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import type {TestPerson} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {listsBehind} from '../../src/screens/trends/listsBehind';

// In Auckland: both sides of a range's first day, of a week in which the clocks went back, and of its last day.
const ARRIVALS = [
  '2025-01-01T12:00:00+13:00',
  '2026-03-31T23:59:59+13:00',
  '2026-04-01T00:00:00+13:00',
  '2026-04-05T23:59:59+12:00',
  '2026-04-06T00:00:00+12:00',
  '2026-04-08T23:59:59+12:00',
  '2026-04-09T00:00:00+12:00',
];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2026-04-13T08:00:00+12:00');
});
afterAll(() => server.stop());

const asQuery = (filters: object): Record<string, string> =>
  JSON.parse(JSON.stringify(filters));

function medianSeconds(
  rows: SubmissionRow[],
  until: 'respondedAt' | 'closedAt',
): number | null {
  const spans = rows
    .map(row => (Date.parse(row[until]!) - Date.parse(row.submittedAt)) / 1000)
    .sort((a, b) => a - b);
  const middle = (spans.length - 1) / 2;
  return rows.length === 0
    ? null
    : (spans[Math.floor(middle)]! + spans[Math.ceil(middle)]!) / 2;
}

async function expectAgreement(
  person: TestPerson,
  query: TrendsQuery,
  stored: SubmissionRow[],
): Promise<Trends> {
  const trends: Trends = await ok(
    person.org.get(`/trends?${new URLSearchParams(asQuery(query))}`),
  );
  const behind = listsBehind(query, trends);
  async function rowsOf(filters: SubmissionFilters): Promise<SubmissionRow[]> {
    const ids = await listedIds(person, asQuery({...filters, view: 'all'}));
    return stored.filter(({id}) => ids.includes(id));
  }

  const counts = [
    [behind.total, trends.total] as const,
    [behind.open, trends.backlog.open] as const,
    [behind.waiting, trends.backlog.waiting] as const,
    ...trends.weeks.map(({week, count}) => [behind.week(week), count] as const),
    ...trends.byTemplate.map(
      ({id, count}) => [behind.form(id), count] as const,
    ),
    ...trends.byUnit.map(({id, count}) => [behind.unit(id), count] as const),
    ...trends.byPriority.map(
      ({priority, count}) => [behind.priority(priority), count] as const,
    ),
  ];
  for (const [filters, count] of counts)
    expect((await rowsOf(filters)).length, JSON.stringify(filters)).toBe(count);

  expect(medianSeconds(await rowsOf(behind.responded), 'respondedAt')).toBe(
    trends.medianSecondsToAcknowledge,
  );
  expect(medianSeconds(await rowsOf(behind.closed), 'closedAt')).toBe(
    trends.medianSecondsToClose,
  );
  for (const {week, wellbeing} of trends.weeks) {
    if (wellbeing === null) continue;
    const rows = await rowsOf(behind.wellbeing(week));
    const sum = rows.reduce((all, row) => all + (row.wellbeing ?? NaN), 0);
    expect(sum / rows.length).toBeCloseTo(wellbeing, 1);
  }
  return trends;
}

test('each figure of Trends opens just the records that it was taken from', async () => {
  const company = await addCompany(server);
  const {units, worker, leader, admin, baseManager, regionManager} = company;
  const injury = await company.addForm({name: 'Injury'});
  const people = [worker, leader, admin, baseManager, regionManager];
  const places = [units.hq, units.region, units.crew];
  const plans = fc.record({
    authorId: fc.constantFrom(...people.map(({id}) => id)),
    templateId: fc.constantFrom(company.hazard.id, injury.id),
    originUnitId: fc.constantFrom(...places),
    unitId: fc.constantFrom(...places),
    priority: fc.constantFrom(...PRIORITIES),
    wellbeing: fc.constantFrom(null, null, 1, 2, 5),
    submittedAt: fc.constantFrom(...ARRIVALS),
  });
  const stored = await storeRecords(
    server,
    fc.sample(fc.noBias(plans), {seed: 19, numRuns: 210}).map((plan, index) => {
      const after = (minutes: number): string =>
        new Date(Date.parse(plan.submittedAt) + minutes * 60_000).toISOString();
      const taken = {handlerId: baseManager.id, respondedAt: after(index)};
      const closed = {
        ...taken,
        status: 'closed',
        closedAt: after(3 * index),
      } as const;
      const states: Given[] = [
        {},
        {status: 'withdrawn'},
        {status: 'acknowledged', ...taken},
        {status: 'escalated', waitingSince: after(1), respondedAt: after(1)},
        {filedItself: true, waitingSince: null},
        closed,
        {filedItself: true, ...closed},
      ];
      return {...plan, ...states[index % states.length], orgId: company.id};
    }),
  );

  const days = {from: '2026-04-01', to: '2026-04-08'};
  for (const person of [baseManager, regionManager]) {
    const {weeks} = await expectAgreement(person, days, stored);
    expect(weeks.map(({wellbeing}) => wellbeing)).not.toContain(null);
    const narrowed = {unitId: units.region, templateId: injury.id};
    const {total} = await expectAgreement(person, narrowed, stored);
    expect(total).toBeGreaterThan(20);
  }
});
