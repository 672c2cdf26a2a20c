// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a test states what it expects of a body
type Json = any;

export interface Reply {
  status: number;
  headers: Headers;
  /** Parsed JSON, or else the bytes. */
  body: Json;
}

type Call = (path: string, body?: unknown) => Promise<Reply>;
export type HttpClient = Record<
  'get' | 'post' | 'put' | 'patch' | 'delete',
  Call
>;

export function createHttpClient(
  baseUrl: string,
  accessToken?: () => string,
): HttpClient {
  const call =
    (method: string): Call =>
    async (path, body) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          ...(accessToken && {authorization: `Bearer ${accessToken()}`}),
          ...(isJson && {'content-type': 'application/json'}),
        },
        body: isJson ? JSON.stringify(body) : body,
      });
      const {status, headers} = response;
      const answersJson = headers.get('content-type')?.includes('json');
      return {
        status,
        headers,
        body: answersJson
          ? await response.json()
          : Buffer.from(await response.arrayBuffer()),
      };
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a call that must succeed. */
export async function ok(call: Promise<Reply>): Promise<Json> {
  const {status, body} = await call;
  if (status >= 300)
    throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}
