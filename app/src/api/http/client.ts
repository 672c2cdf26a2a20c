import type * as z from 'zod';
import type {AuthHeaders, Call, Query, Tagged, Transport} from './transport';

/** The access token of one sign-in. It never hands out another's. */
export interface Credentials {
  accessToken(): Promise<string>;
  /** Runs a request, and once more with a new token if the server turns the first down. */
  authorised<Result>(
    request: (headers: AuthHeaders) => Promise<Result>,
  ): Promise<Result>;
  /** Drops a token that the server has turned down. */
  forget(accessToken: string): void;
}

export interface Read<Reply> {
  schema: z.ZodType<Reply>;
  path: string;
  query?: Query;
}

export type WriteMethod = 'post' | 'put' | 'patch' | 'delete';
type Write = <Reply>(
  schema: z.ZodType<Reply>,
  path: string,
  body?: unknown,
) => Promise<Reply>;

/** Calls as one signed-in person, for as long as that sign-in lasts. */
export interface Client extends Record<WriteMethod, Write> {
  transport: Transport;
  credentials: Credentials;
  get<Reply>(read: Read<Reply>): Promise<Reply>;
  getIfChanged<Reply>(
    read: Read<Reply>,
    etag: string | undefined,
  ): Promise<Tagged<Reply> | null>;
}

export function createClient(
  transport: Transport,
  credentials: Credentials,
  basePath = '',
): Client {
  function signed<Result>(
    call: Call,
    send: (call: Call) => Promise<Result>,
  ): Promise<Result> {
    const path = basePath + call.path;
    return credentials.authorised(headers => send({...call, path, headers}));
  }

  const write =
    (method: Call['method']): Write =>
    (schema, path, body) =>
      signed({method, path, body}, call => transport.send(schema, call));

  return {
    transport,
    credentials,
    post: write('POST'),
    put: write('PUT'),
    patch: write('PATCH'),
    delete: write('DELETE'),
    get: ({schema, ...read}) =>
      signed({...read, method: 'GET'}, call => transport.send(schema, call)),
    getIfChanged: ({schema, ...read}, etag) =>
      signed({...read, method: 'GET'}, call =>
        transport.sendIfChanged(schema, call, etag),
      ),
  };
}
