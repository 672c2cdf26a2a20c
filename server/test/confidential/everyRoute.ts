import type {FastifyInstance, InjectOptions, RouteOptions} from 'fastify';
import * as z from 'zod';
import type {TestPerson} from '../../../test/support/organisation';
import {sheetsOf} from '../../../test/support/workbook';
import type {Row} from '../http/routeTable';

export interface Probe extends Pick<Row, 'query' | 'body'> {
  /** Its route, and what sets it apart from that route's other probes. */
  name: string;
  method: string;
  url: string;
  /** It ought to change nothing, so its answers at two times can be compared. */
  repeats: boolean;
  /** One of the many ways to filter a route. */
  isFilter: boolean;
}

interface Aim {
  orgId: string;
  /** For each id in the route table, what to ask about in its place. */
  ids: Map<string, string>;
  /** Values for the query parameters that have no list of their own. */
  values: Record<string, string[]>;
}

/** Fills itself as the server starts. `~` stands for `/orgs/:orgId`. */
export function listRoutes(): {
  routes: Map<string, RouteOptions>;
  beforeRoutes(app: FastifyInstance): void;
} {
  const routes = new Map<string, RouteOptions>();
  return {
    routes,
    beforeRoutes: app =>
      app.addHook('onRoute', route => {
        const name = `${route.method} ${route.url.replace('/orgs/:orgId', '~')}`;
        if (route.method !== 'HEAD') routes.set(name, route);
      }),
  };
}

function filtersOf({schema}: RouteOptions, {values}: Aim): Row['query'][] {
  if (!schema?.querystring) return [];
  const {properties = {}} = z.toJSONSchema(schema.querystring as z.ZodType, {
    io: 'input',
  });
  return Object.entries(properties).flatMap(([key, property]) => {
    const listed = typeof property === 'object' ? property.enum : undefined;
    const tried = listed ?? values[key];
    if (!tried) throw new Error(`There are no values to try for ?${key}`);
    return tried.map(one => ({[key]: String(one)}));
  });
}

/** Each route's usual request, the same aimed at other ids, and for a read, each of its filters. */
export function probesOf(
  routes: Map<string, RouteOptions>,
  table: Record<string, Row>,
  aim: Aim,
): Probe[] {
  return [...routes].flatMap(([name, route]) => {
    const usual = table[name];
    if (!usual) throw new Error(`The route table has no row for ${name}`);
    const method = String(route.method);
    const isRead = method === 'GET';
    const probe = (row: Row, how: string, repeats: boolean): Probe => {
      const params: Row['params'] = {orgId: aim.orgId, ...row.params};
      const url = route.url.replace(/:(\w+)/g, (_, key) => params[key]!);
      const {query, body} = row;
      const isFilter = how.startsWith('?');
      return {
        name: `${name} ${how}`,
        method,
        url,
        query,
        body,
        repeats,
        isFilter,
      };
    };

    const json = JSON.stringify(usual);
    const aimedJson = json.replace(
      /[\da-f-]{36}/g,
      id => aim.ids.get(id) ?? id,
    );
    const aimed: Row = JSON.parse(aimedJson);
    if (usual.body instanceof FormData) aimed.body = usual.body;
    return [
      // With no failures of their own to send again, these only count.
      probe(usual, 'as usual', isRead || name.includes('/deliveries/')),
      ...(aimedJson === json ? [] : [probe(aimed, 'aimed', true)]),
      ...(isRead ? filtersOf(route, aim) : []).map(query =>
        probe({...aimed, query}, `?${new URLSearchParams(query)}`, true),
      ),
    ];
  });
}

/** The status, tag and body of each probe's answer, by its name. */
export async function answersTo(
  app: FastifyInstance,
  person: TestPerson,
  probes: Probe[],
): Promise<Record<string, string>> {
  const answers: Record<string, string> = {};
  const headers = {authorization: `Bearer ${person.accessToken()}`};
  for (const {name, method, url, query, body} of probes) {
    const reply = await app.inject({
      method: method as InjectOptions['method'],
      url,
      query,
      body,
      headers,
    });
    const isWorkbook = url.endsWith('.xlsx') && reply.statusCode === 200;
    const text = isWorkbook
      ? JSON.stringify(await sheetsOf(reply.rawPayload))
      : reply.body;
    answers[name] = `${reply.statusCode} ${reply.headers.etag} ${text}`;
  }
  return answers;
}
