import {
  allowedActions,
  canRead,
  holdsAnyRole,
  isFound,
  isSerious,
  oversees,
  parseSearch,
  PRIORITIES,
  priorityRank,
  READING_ROLES,
  SHOWN_STATUSES,
  shownStatus,
} from '@crewline/domain';
import fc from 'fast-check';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {connectLive, type LiveClient} from '../../../test/support/live';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {recordSignal} from '../../src/alerts/occasions';
import {sendSignals} from '../../src/db/signals';
import {
  buildWorld,
  choice,
  DAYS,
  pick,
  worldPlans,
  type Person,
  type World,
  type WorldRecord,
} from './randomWorld';
import {exportedIds, listedIds} from './records';

let server: TestServer;
let rival: Company;
let rivalSocket: LiveClient;
beforeAll(async () => {
  server = await startTestServer();
  rival = await addCompany(server);
  rivalSocket = await connectLive(server, rival.id, rival.admin);
});
afterAll(() => server.stop());

type Query = Record<string, string>;

const sometimes = <Value>(values: fc.Arbitrary<Value>) =>
  fc.oneof({arbitrary: fc.constant(undefined), weight: 3}, values);
const filterPlans = fc.record({
  view: sometimes(fc.constantFrom('needsAction', 'open')),
  stage: sometimes(fc.constantFrom('waiting', 'unresolved')),
  serious: sometimes(fc.constant('true')),
  handlerId: sometimes(sometimes(choice)),
  status: sometimes(fc.constantFrom(...SHOWN_STATUSES)),
  priority: sometimes(fc.constantFrom(...PRIORITIES)),
  from: sometimes(fc.constantFrom(...DAYS.slice(0, 2))),
  to: sometimes(fc.constantFrom(...DAYS.slice(1))),
  templateId: sometimes(choice),
  unitId: sometimes(choice),
  authorId: sometimes(choice),
});

const searches = fc.constantFrom(
  ...[
    'grua',
    'FORK',
    'fork grú',
    'ex07',
    'injury f',
    'person',
    'person 1',
    '3',
    '#3',
    'gate 1',
  ],
);

function queryFrom(
  {chart, formIds}: World,
  plan: Record<string, string | number | undefined>,
): Query {
  const choices: Record<string, string[]> = {
    templateId: formIds,
    unitId: chart.units.map(({id}) => id),
    authorId: chart.people.map(({id}) => id),
    handlerId: chart.people.map(({id}) => id),
  };
  const query: Query = {};
  for (const [name, value] of Object.entries(plan)) {
    if (value !== undefined)
      query[name] =
        typeof value === 'number' ? pick(choices[name] ?? [], value) : value;
  }
  return query;
}

/** The list by `domain`'s rules alone. */
function expectedIds(
  {chart, records}: World,
  person: Person,
  query: Query = {},
): string[] {
  const {
    view,
    stage,
    serious,
    q,
    unitId,
    from = '0',
    to = '9',
    ...equalities
  } = query;
  const isHeld = ({handlerId, status}: WorldRecord) =>
    handlerId !== null && status !== 'closed';
  const onlyHeld = view === 'open' || query.handlerId;
  const under = (id: string) =>
    chart.pathUp(id).some(unit => unit.id === unitId);
  const needsMe = (record: WorldRecord) =>
    record.waiting &&
    allowedActions(chart, person, record).some(action => action !== 'withdraw');
  const sortKey = (record: WorldRecord) =>
    `${view || stage || onlyHeld ? priorityRank(record.priority) : ''} ${record.submittedAt} ${record.id}`;

  return records
    .filter(
      record =>
        canRead(chart, person, record) &&
        (view !== 'needsAction' || needsMe(record)),
    )
    .filter(record => !onlyHeld || isHeld(record))
    .filter(
      record =>
        !stage || record.waiting || (stage === 'unresolved' && isHeld(record)),
    )
    .filter(record => !serious || isSerious(record.priority))
    .filter(record => !q || isFound(parseSearch(q), record))
    .filter(
      record => !unitId || under(record.originUnitId) || under(record.unitId),
    )
    .filter(
      ({submittedAt}) => submittedAt >= from && submittedAt.slice(0, 10) <= to,
    )
    .filter(record =>
      Object.entries(equalities).every(
        ([name, value]) =>
          record[name as keyof WorldRecord] === value ||
          (name === 'status' && shownStatus(record) === value),
      ),
    )
    .sort((one, other) => (sortKey(one) < sortKey(other) ? 1 : -1))
    .map(({id}) => id);
}

async function checkLists(
  world: World,
  person: Person,
  queries: Query[],
): Promise<void> {
  for (const query of queries) {
    const expected = expectedIds(world, person, query);
    const named = world.records.find(({number}) => `${number}` === query.q)?.id;
    expect(await listedIds(person, {...query, limit: '3'})).toEqual([
      ...expected.filter(id => id === named),
      ...expected.filter(id => id !== named),
    ]);
    expect(await exportedIds(person, query)).toEqual(expected);
  }
  for (const {id: unitId} of world.chart.units)
    expect(await listedIds(person, {unitId})).toEqual(
      expectedIds(world, person, {unitId}),
    );

  const count = (query: Query) => expectedIds(world, person, query).length;
  expect(await ok(person.org.get('/submissions/count'))).toMatchObject({
    count: count({view: 'needsAction'}),
    seriousUnresolved: count({stage: 'unresolved', serious: 'true'}),
    seriousWaiting: count({stage: 'waiting', serious: 'true'}),
  });

  if (!holdsAnyRole(person, ['manager', 'admin'])) return;
  const {total} = await ok(person.org.get(`/trends?to=${DAYS.at(-1)}`));
  const counted = world.records.filter(
    record =>
      record.status !== 'withdrawn' &&
      oversees(world.chart, person, record, READING_ROLES),
  );
  expect(total).toBe(counted.length);
}

async function checkRecords(
  {chart, records}: World,
  person: Person,
): Promise<void> {
  for (const record of records) {
    const status = canRead(chart, person, record) ? 200 : 403;
    expect((await person.org.get(`/submissions/${record.id}`)).status).toBe(
      status,
    );
    expect((await person.http.get(`/media/${record.photo}`)).status).toBe(
      status,
    );
  }
}

async function checkEvents(world: World): Promise<void> {
  const {orgId, chart, records} = world;
  const sockets = await Promise.all(
    chart.people.map(person => connectLive(server, orgId, person)),
  );
  // Events keep their order, so one last event for each person shows that no more are coming.
  await sendSignals(server.database.db, [
    ...records.map(record => recordSignal('submission.status', record)),
    ...chart.people.map(({id}) =>
      recordSignal('submission.comment', {...pick(records, 0), authorId: id}),
    ),
  ]);
  for (const [index, socket] of sockets.entries()) {
    await socket.next('submission.comment');
    const heard = socket
      .received('submission.status')
      .map(event => event.submissionId);
    expect(heard.sort()).toEqual(
      expectedIds(world, pick(chart.people, index)).sort(),
    );
    await socket.close();
  }
}

async function checkRival({orgId, records}: World): Promise<void> {
  const {admin} = rival;
  const {id, photo, unitId, authorId, templateId} = pick(records, 0);
  for (const query of [
    {},
    {unitId},
    {authorId},
    {templateId},
    {q: 'fork'},
    {q: '#1'},
  ] as Query[]) {
    expect(await listedIds(admin, query)).toEqual([]);
    expect(await exportedIds(admin, query)).toEqual([]);
  }
  expect((await admin.org.get(`/submissions/${id}`)).status).toBe(404);
  expect(
    (await admin.http.get(`/orgs/${orgId}/submissions/${id}`)).status,
  ).toBe(403);
  expect((await admin.http.get(`/media/${photo}`)).status).toBe(403);
  expect((await ok(admin.org.get(`/trends?to=${DAYS.at(-1)}`))).total).toBe(0);
  await rivalSocket.flush();
  expect(rivalSocket.messages).toEqual([
    {type: 'ready', revision: expect.any(String)},
  ]);
}

test(
  'list, search, export, trends, detail, photos and live events agree on who reads what',
  {timeout: 180_000},
  () =>
    fc.assert(
      fc.asyncProperty(
        worldPlans,
        fc.array(filterPlans, {minLength: 3, maxLength: 3}),
        searches,
        async (plan, filters, q) => {
          const world = await buildWorld(server, plan);
          const queries: Query[] = [
            {},
            {view: 'needsAction'},
            {stage: 'unresolved'},
            {q},
            {q, stage: 'unresolved'},
            ...filters.map(filter => queryFrom(world, filter)),
            // Every author has this name, so the filters alone decide.
            queryFrom(world, {...filters[0], q: 'person'}),
          ];
          await Promise.all(
            world.chart.people.flatMap(person => [
              checkLists(world, person, queries),
              checkRecords(world, person),
            ]),
          );
          await checkEvents(world);
          await checkRival(world);
        },
      ),
      {seed: 4, numRuns: 15, endOnFailure: true},
    ),
);
