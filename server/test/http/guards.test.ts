import {randomUUID} from 'node:crypto';
import {FIELD_TYPES, LIMITS} from '@crewline/domain';
import fc from 'fast-check';
import type {InjectOptions, RouteOptions} from 'fastify';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import type * as z from 'zod';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {fileForm, makeJpeg} from '../../../test/support/images';
import {reportOf} from '../../../test/support/organisation';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {
  hugeTexts,
  hugeValues,
  placesIn,
  valueAt,
  withJsonAt,
} from './hugeValues';
import {CALLERS, setUpRouteTable, type Caller, type Row} from './routeTable';
import {ODD_TEXTS, withOneOddValue} from './oddValues';

const HUGE_RUNS = Number(process.env.HUGE_RUNS ?? 1);
const HUGE_SEED = Number(process.env.HUGE_SEED ?? 1);
const REPLY_KEY = randomUUID();

const registered = new Map<string, RouteOptions>();
let server: TestServer;
let company: Company;
let rival: Company;
let table: Record<string, Row>;
let tokens: Record<Caller, string>;

beforeAll(async () => {
  server = await startTestServer({
    textReplyKey: REPLY_KEY,
    beforeRoutes: app =>
      app.addHook('onRoute', route => {
        const name = `${route.method} ${route.url.replace('/orgs/:orgId', '~')}`;
        if (route.method !== 'HEAD') registered.set(name, route);
      }),
  });
  rival = await addCompany(server);
});
beforeEach(async () => {
  ({company, table} = await setUpRouteTable(server));
  const unitAdmin = await company.addPerson('Claire Dunn', [
    ['admin', company.units.region],
  ]);
  tokens = {
    anyone: '',
    outsider: rival.admin.accessToken(),
    worker: company.worker.accessToken(),
    leader: company.leader.accessToken(),
    manager: company.baseManager.accessToken(),
    unitAdmin: unitAdmin.accessToken(),
    admin: company.admin.accessToken(),
  };
});
afterAll(() => server.stop());

type Change = Pick<Row, 'params' | 'query'> & {
  token?: string;
  headers?: Record<string, string>;
  body?: object | string;
};

/** The route's own request, changed in one way. Like many clients, it says JSON even when it has no body. */
async function statusOf(route: string, change: Change = {}): Promise<number> {
  const row = table[route]!;
  const {token = tokens[row.needs], body = row.body} = change;
  const params: Row['params'] = {
    orgId: company.id,
    ...row.params,
    ...change.params,
  };
  const {method, url} = registered.get(route)!;
  const reply = await server.app.inject({
    method: method as InjectOptions['method'],
    url: url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]!)),
    query: {...row.query, ...change.query},
    headers: {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(!(body instanceof FormData) && {'content-type': 'application/json'}),
      ...change.headers,
    },
    body,
  });
  if (reply.statusCode >= 400)
    expect(reply.json(), route).toHaveProperty('error.code');
  return reply.statusCode;
}

const routesNeeding = (caller: Caller): string[] =>
  Object.keys(table).filter(
    route => CALLERS.indexOf(table[route]!.needs) >= CALLERS.indexOf(caller),
  );
const writes = (): string[] =>
  Object.keys(table).filter(route => !route.startsWith('GET'));
const takingJson = (): string[] =>
  writes().filter(route => route !== 'POST /texts/incoming');

async function expectEach(
  routes: string[],
  change: Change,
  ...allowed: number[]
): Promise<void> {
  expect(routes).not.toHaveLength(0);
  for (const route of routes)
    expect.soft(await statusOf(route, change), route).toBeOneOf(allowed);
}

test('the table has a row for every route', () => {
  expect(Object.keys(table).sort()).toEqual([...registered.keys()].sort());
});

test('each request succeeds for the caller whom its row names', () =>
  expectEach(routesNeeding('worker'), {}, 200, 201, 204));

test('no token, or one that was tampered with, is 401', async () => {
  await expectEach(routesNeeding('outsider'), {token: ''}, 401);
  const [header, , signature] = tokens.worker.split('.');
  const token = [header, tokens.admin.split('.')[1], signature].join('.');
  await expectEach(routesNeeding('outsider'), {token}, 401);
});

test('the token of a sign-in that has ended is 401', async () => {
  await server.database.db
    .deleteFrom('sessions')
    .where('userId', '=', company.worker.userId)
    .execute();
  await expectEach(routesNeeding('outsider'), {token: tokens.worker}, 401);
});

test.each(CALLERS.slice(1, -1))('a route beyond the %s is 403', caller =>
  expectEach(
    routesNeeding(CALLERS[CALLERS.indexOf(caller) + 1]!),
    {token: tokens[caller]},
    403,
  ),
);

test('another organisation’s admin cannot reach our things through their own address', () =>
  expectEach(
    Object.keys(table).filter(route => /~.*:id/.test(route)),
    {token: tokens.outsider, params: {orgId: rival.id}},
    403,
    404,
  ));

test('a deactivated member is 403, whatever roles they held', async () => {
  const {hq, crew} = company.units;
  const leaver = await company.addPerson('Sam Gone', [
    ['admin', null],
    ['manager', hq],
    ['leader', crew],
  ]);
  for (const person of [leaver, company.worker]) {
    await ok(company.admin.org.patch(`/members/${person.id}`, {active: false}));
    await expectEach(
      routesNeeding('worker'),
      {token: person.accessToken()},
      403,
    );
  }
});

test('a malformed body is 400', async () => {
  for (const body of ['{"name": ', '{"__proto__": {"active": true}}'])
    await expectEach(takingJson(), {body}, 400);
  const takeBodies = writes().filter(route => table[route]!.body);
  for (const body of ['[]', '"text"', '['.repeat(8000) + ']'.repeat(8000)])
    await expectEach(takeBodies, {body}, 400);
});

test.each(['application/x-www-form-urlencoded', 'text/plain'])(
  'as %s, only an empty body passes',
  async type => {
    const archive = (body: string) =>
      server.app.inject({
        method: 'POST',
        url: `/orgs/${company.id}/templates/${company.hazard.id}/archive`,
        headers: {
          authorization: `Bearer ${tokens.admin}`,
          'content-type': type,
        },
        body,
      });
    expect((await archive('a=1')).json().error.message).toContain(
      'application/json',
    );
    expect((await archive('')).statusCode).toBe(200);
  },
);

test('an oversized body or image is 413', async () => {
  await expectEach(
    takingJson(),
    {body: `"${'x'.repeat(LIMITS.jsonBodyBytes)}"`},
    413,
  );

  const heavy = Buffer.concat([
    await makeJpeg(),
    Buffer.alloc(LIMITS.photoBytes),
  ]);
  // A small file whose frame header claims 60,000 pixels each way.
  const vast = await makeJpeg();
  const frame = vast.indexOf(Buffer.from([0xff, 0xc0]));
  for (const offset of [5, 7]) vast.writeUInt16BE(60_000, frame + offset);
  for (const image of [heavy, vast])
    await expectEach(['POST /media'], {body: fileForm(image)}, 413);
});

/** What a request needs to get further than its row does. Its ids are new, or it would count as a repeat. */
async function furtherRequests(): Promise<(route: string) => Change> {
  const form = await company.addForm({
    name: 'Everything',
    unitIds: [company.units.crew],
    fields: FIELD_TYPES.map(type => ({
      key: type,
      label: type,
      type,
      options: type.endsWith('Choice') ? ['A', 'B'] : undefined,
    })),
  });
  const blanks = Object.fromEntries(FIELD_TYPES.map(type => [type, undefined]));
  return route => {
    const {body} = table[route]!;
    if (route === 'PUT /submissions/:id')
      return {
        params: {id: randomUUID()},
        body: reportOf(form, company.units.crew, blanks),
      };
    if (route === 'POST /texts/incoming')
      return {
        query: {key: REPLY_KEY},
        headers: {'x-kannel-from': company.leader.phone},
        body: '1234',
      };
    return {body: body && 'id' in body ? {...body, id: randomUUID()} : body};
  };
}

/** Each place in a route's request with each kind of huge value, as the changes that put one there. */
function* hugeChanges(
  route: string,
  usual: () => Change,
): Generator<[place: string, changes: fc.Arbitrary<Change>]> {
  const {url, method, schema} = registered.get(route)!;
  const {body = {}, headers} = usual();
  const names = {
    params: url.match(/(?<=:)\w+/g) ?? [],
    query: Object.keys((schema?.querystring as z.ZodObject)?.shape ?? {}),
    headers: Object.keys(headers ?? {authorization: ''}),
  };
  for (const part of ['params', 'query', 'headers'] as const)
    for (const name of names[part])
      for (const texts of hugeTexts(table[route]!.query?.[name]))
        yield [
          name,
          texts.map(text => ({
            ...usual(),
            [part]: {...usual()[part], [name]: text},
          })),
        ];

  if (body instanceof FormData) {
    const file = body.get('file') as File;
    for (const texts of hugeTexts(file.name))
      yield [
        'parts',
        fc.tuple(texts, fc.constantFrom(0, 1, 2000)).map(([text, others]) => {
          const parts = new FormData();
          for (let count = 0; count < others; count++)
            parts.append(`a[${count}]`, '1');
          parts.append('file', file, text);
          return {body: parts};
        }),
      ];
  } else if (method !== 'GET') {
    for (const path of placesIn(schema?.body as z.ZodType, body))
      for (const values of hugeValues(valueAt(body, path), 150_000))
        yield [
          ['body', ...path].join('.'),
          values.map(json => ({
            ...usual(),
            body: withJsonAt(usual().body ?? {}, path, json),
          })),
        ];
  }
}

test(
  'no wide, deep or long value, at any place in any request, is a server error',
  {timeout: 120_000 * HUGE_RUNS},
  async ({annotate}) => {
    const further = await furtherRequests();
    const statuses: number[] = [];
    let seed = HUGE_SEED * 100_000;
    for (const route of registered.keys())
      for (const [place, changes] of hugeChanges(route, () => further(route)))
        for (const change of fc.sample(changes, {
          seed: seed++,
          numRuns: HUGE_RUNS,
          unbiased: true,
        })) {
          const status = await statusOf(route, change);
          statuses.push(status);
          expect.soft(status, `${route}, ${place}`).toBeLessThan(500);
        }
    await annotate(`${statuses.length} requests to ${registered.size} routes`);
    // They get past the first checks, and some past them all.
    expect([...new Set(statuses)]).toEqual(
      expect.arrayContaining([200, 201, 400, 413, 422]),
    );
  },
);

test('an odd value in a path is refused', async () => {
  for (const [route, {url}] of registered) {
    for (const [, name] of url.matchAll(/:(\w+)/g)) {
      for (const value of ODD_TEXTS)
        await expectEach([route], {params: {[name!]: value}}, 400, 404);
    }
  }
});

test('no odd value in a query or a body is a server error', async () => {
  for (const [route, {schema}] of registered) {
    const names = Object.keys(
      (schema?.querystring as z.ZodObject)?.shape ?? {},
    );
    const {body} = table[route]!;
    const changes: Change[] = [
      ...names.flatMap(name =>
        [...ODD_TEXTS, randomUUID()].map(value => ({query: {[name]: value}})),
      ),
      ...(body instanceof FormData ? [] : withOneOddValue(body)).map(odd => ({
        body: JSON.stringify(odd),
      })),
    ];
    for (const change of changes) {
      const params =
        route === 'PUT /submissions/:id' ? {id: randomUUID()} : undefined;
      const what = `${route} ${JSON.stringify(change).slice(0, 300)}`;
      expect
        .soft(await statusOf(route, {...change, params}), what)
        .toBeLessThan(500);
    }
  }
}, 180_000);
