import {randomUUID} from 'node:crypto';
import {LIMITS} from '@crewline/domain';
import type {InjectOptions, RouteOptions} from 'fastify';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import type * as z from 'zod';
import {addCompany, type Company} from '../../../test/support/company';
import {ok} from '../../../test/support/http';
import {fileForm, makeJpeg} from '../../../test/support/images';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {CALLERS, setUpRouteTable, type Caller, type Row} from './routeTable';
import {ODD_TEXTS, withOneOddValue} from './oddValues';

const registered = new Map<string, RouteOptions>();
let server: TestServer;
let company: Company;
let rival: Company;
let table: Record<string, Row>;
let tokens: Record<Caller, string>;

beforeAll(async () => {
  server = await startTestServer({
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
});
