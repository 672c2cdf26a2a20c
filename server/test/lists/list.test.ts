import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {addRecords, exportedIds, listedIds, type Given} from './records';

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (company = await addCompany(server)));
afterAll(() => server.stop());

const add = (...records: Given[]) => addRecords(server, company, records);

describe('the list', () => {
  test('a row says what a leader needs at a glance', async () => {
    const sent = await company.submit();
    const page = await ok(company.leader.org.get('/submissions'));
    expect(page).toEqual({items: [sent], nextCursor: null});
    expect(page.items[0]).toMatchObject({
      templateName: 'Hazard',
      unitName: 'Crew 4',
      authorName: 'Tama Reed',
      excerpt: 'Washout on the access road',
      waiting: true,
    });
  });

  test('a region’s pages are whole, however many records of other regions lie between', async () => {
    const {regionManager, units} = company;
    for (const name of ['Crew 5', 'Crew 6'])
      await company.addUnit(name, units.region);
    const south = await company.addUnit('South Region', units.hq);
    const gaps = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 0, 0, 7, 0, 6, 20, 0];
    const places = gaps.flatMap(gap => [units.crew, ...Array(gap).fill(south)]);
    const ids = await add(...places.map(originUnitId => ({originUnitId})));
    const north = ids.filter((_, index) => places[index] !== south).reverse();

    for (const view of ['all', 'needsAction'])
      for (const limit of ['1', '2', '3', '6', '7'])
        expect(await listedIds(regionManager, {view, limit})).toEqual(north);
  });

  test('pages through equal times while new rows arrive, with none repeated or missed', async () => {
    const submittedAt = '2026-03-01T01:02:03.456Z';
    const ids = await add(...Array(23).fill({submittedAt}));
    const seen = await listedIds(company.leader, {limit: '4'}, company.submit);
    expect(seen).toEqual(ids.toSorted().toReversed());
  });

  test('someone who reads most units gets every record, also past a long run from elsewhere', async () => {
    const older = await add({}, {}, {});
    await add(...Array(30).fill({originUnitId: company.units.hq}));
    const newer = await add({}, {}, {});
    expect(await listedIds(company.regionManager, {limit: '2'})).toEqual(
      [...older, ...newer].toReversed(),
    );
  });

  test('a record held in one region, whose crew is now in another, is found through either', async () => {
    const south = await company.addUnit('South Region', company.units.hq);
    const southManager = await company.addPerson('Sam Okoro', [
      ['manager', south],
    ]);
    const [split] = await add(
      {status: 'escalated', unitId: south},
      {},
      {originUnitId: south},
    );
    expect(await listedIds(company.regionManager, {unitId: south})).toEqual([
      split,
    ]);
    expect(await listedIds(southManager, {unitId: company.units.crew})).toEqual(
      [split],
    );
  });

  test('a full last page has no cursor', async () => {
    await add({}, {});
    const page = await ok(company.leader.org.get('/submissions?limit=2'));
    expect(page.items).toHaveLength(2);
    expect(page.nextCursor).toBeNull();
  });

  test.each([
    [
      'an ordinary day',
      '2026-03-01',
      '2026-02-28',
      '2026-03-02',
      '+13:00',
      '+13:00',
    ],
    [
      'a 25-hour day',
      '2026-04-05',
      '2026-04-04',
      '2026-04-06',
      '+13:00',
      '+12:00',
    ],
    [
      'a 23-hour day',
      '2026-09-27',
      '2026-09-26',
      '2026-09-28',
      '+12:00',
      '+13:00',
    ],
  ])(
    "%s in the organisation's zone is the same in list, export and trends",
    async (_kind, day, dayBefore, dayAfter, morning, evening) => {
      const [, early, late] = await add(
        {submittedAt: `${dayBefore}T23:59:59.999${morning}`},
        {submittedAt: `${day}T00:10:00${morning}`},
        {submittedAt: `${day}T23:50:00${evening}`},
        {submittedAt: `${dayAfter}T00:00:00${evening}`},
        {submittedAt: `${dayAfter}T00:10:00${evening}`},
      );
      const {regionManager} = company;
      const range = {from: day, to: day};
      expect(await listedIds(regionManager, range)).toEqual([late, early]);
      expect(await exportedIds(regionManager, range)).toEqual([late, early]);
      const trends = await ok(
        regionManager.org.get(`/trends?from=${day}&to=${day}`),
      );
      expect(trends.total).toBe(2);
    },
  );

  test.each([
    ['comes twice', 'America/Havana', '2026-11-01T00:00:00-04:00'],
    ['is skipped', 'America/Havana', '2026-03-08T01:00:00-04:00'],
    ['is an hour late', 'America/Santiago', '2026-04-05T00:00:00-04:00'],
    ['is an hour early', 'America/Nuuk', '2026-03-29T00:00:00-01:00'],
  ])(
    'a day whose midnight %s starts at its first moment',
    async (_kind, timeZone, start) => {
      await ok(company.admin.org.patch('', {timeZone}));
      const [before, first] = await add(
        {submittedAt: new Date(Date.parse(start) - 1).toISOString()},
        {submittedAt: start},
      );
      const from = start.slice(0, 10);
      const to = new Date(Date.parse(from) - 1).toISOString().slice(0, 10);
      expect(await listedIds(company.leader, {from})).toEqual([first]);
      expect(await listedIds(company.leader, {to})).toEqual([before]);
    },
  );

  test.each([
    ['limit=201', 'limit'],
    ['limit=0', 'limit'],
    ['status=lost', 'status'],
    ['unitId=7', 'unitId'],
    ['from=2026-02-30', 'from'],
    ['from=0000-01-01', 'from'],
    ['from=2026-03-02&to=2026-03-01', 'from'],
    ['cursor=not-a-cursor', 'cursor'],
  ])('%s is refused, naming %s', async (query, field) => {
    const {status, body} = await company.leader.org.get(
      `/submissions?${query}`,
    );
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toEqual([field]);
  });
});

describe('needs action', () => {
  test('holds what waits for me, most urgent first, across pages', async () => {
    const waitingSince = server.clock.now().toISOString();
    const [critical, olderLow, high, newerLow, escalated] = await add(
      {priority: 'critical'},
      {},
      {priority: 'high'},
      {},
      {
        status: 'escalated',
        unitId: company.units.region,
        priority: 'medium',
        waitingSince,
      },
      {status: 'acknowledged', priority: 'critical'},
    );
    const view = {view: 'needsAction', limit: '1'};
    expect(await listedIds(company.leader, view)).toEqual([
      critical,
      high,
      newerLow,
      olderLow,
    ]);
    expect(await listedIds(company.baseManager, view)).toEqual([
      critical,
      high,
      escalated,
      newerLow,
      olderLow,
    ]);
    expect(await listedIds(company.worker, view)).toEqual([]);
  });

  test('an admin has only the records that no leader or manager is above', async () => {
    const depot = await company.addUnit('Depot');
    const [stranded] = await add({originUnitId: depot}, {});
    expect(await listedIds(company.admin, {view: 'needsAction'})).toEqual([
      stranded,
    ]);
    expect(await ok(company.admin.org.get('/submissions/count'))).toEqual({
      count: 1,
      seriousUnresolved: 0,
      seriousWaiting: 0,
      filedToday: 0,
      today: expect.any(String),
    });
  });

  test('the count stops at 100', async () => {
    await add(...Array(130).fill({}));
    expect(await ok(company.leader.org.get('/submissions/count'))).toEqual({
      count: 100,
      seriousUnresolved: 0,
      seriousWaiting: 0,
      filedToday: 0,
      today: expect.any(String),
    });
  });
});

describe('the detail', () => {
  test('has the form, the history in order, and how to reach the author', async () => {
    const {leader, worker, regionManager, units} = company;
    const path = `/submissions/${(await company.submit()).id}`;
    await ok(
      leader.org.post(`${path}/comments`, {
        id: randomUUID(),
        text: 'On my way',
      }),
    );
    await ok(
      leader.org.post(`${path}/events`, {
        id: randomUUID(),
        action: 'escalate',
        fromUnitId: units.crew,
        note: 'Needs a digger',
      }),
    );

    const detail = await ok(leader.org.get(path));
    expect(detail).toMatchObject({
      unitName: 'North Region',
      originUnitName: 'Crew 4',
      fields: [{key: 'what'}, {key: 'photos'}],
      events: [
        {
          action: 'submit',
          from: 'queued',
          to: 'submitted',
          byName: worker.name,
        },
        {
          action: 'escalate',
          byName: leader.name,
          note: 'Needs a digger',
          toUnitId: units.region,
        },
      ],
      comments: [{text: 'On my way', authorName: leader.name}],
      authorContact: {email: worker.email, phone: worker.phone},
    });
    expect(detail.deliveries[0].memberName).toBe(regionManager.name);
  });

  test('is denied to another worker, and unknown under an id that nobody sent', async () => {
    const {id} = await company.submit();
    const mate = await company.addPerson('Li Wen', [
      ['worker', company.units.crew],
    ]);
    expect((await mate.org.get(`/submissions/${id}`)).status).toBe(403);
    expect((await mate.org.get(`/submissions/${randomUUID()}`)).status).toBe(
      404,
    );
  });
});
