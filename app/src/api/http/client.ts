import {pageOf} from '@crewline/domain';
import type * as z from 'zod';
import type {Credentials} from '../../core/people/credentials';
import type {Call, Query, Transport} from './transport';

type Write = <Reply>(
  schema: z.ZodType<Reply>,
  path: string,
  body?: unknown,
) => Promise<Reply>;

/** Calls as one signed-in person, for as long as that sign-in lasts. */
export interface Client extends Record<
  'post' | 'put' | 'patch' | 'delete',
  Write
> {
  get<Reply>(
    schema: z.ZodType<Reply>,
    path: string,
    query?: Query,
  ): Promise<Reply>;
  /** The rows of every page of a list. */
  getAll<Item>(item: z.ZodType<Item>, path: string): Promise<Item[]>;
}

export function createClient(
  transport: Transport,
  credentials: Credentials,
): Client {
  function send<Reply>(schema: z.ZodType<Reply>, call: Call): Promise<Reply> {
    return credentials.authorised(headers =>
      transport.send(schema, {...call, headers}),
    );
  }

  const write =
    (method: Call['method']): Write =>
    (schema, path, body) =>
      send(schema, {method, path, body});
  const get: Client['get'] = (schema, path, query) =>
    send(schema, {method: 'GET', path, query});

  return {
    get,
    post: write('POST'),
    put: write('PUT'),
    patch: write('PATCH'),
    delete: write('DELETE'),
    async getAll(item, path) {
      const schema = pageOf(item);
      let page = await get(schema, path);
      const {items} = page;
      while (page.nextCursor !== null) {
        page = await get(schema, path, {cursor: page.nextCursor});
        items.push(...page.items);
      }
      return items;
    },
  };
}
