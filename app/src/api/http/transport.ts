import axios, {type AxiosResponse} from 'axios';
import * as z from 'zod';
import {parseJson} from '../json';
import type {Runtime} from '../runtime';
import {failureOf, unreachable} from './apiError';
import {loose, survives} from './loose';
import {cancelIfStalled} from './watchdog';

export type Query = Record<string, string | number | undefined>;
export type AuthHeaders = Record<string, string>;

export interface Call {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Query;
  body?: unknown;
  headers?: AuthHeaders;
}

export interface Tagged<Reply> {
  value: Reply;
  etag?: string;
}

/** HTTP to one server. Every failure is an `ApiError`. */
export interface Transport {
  serverUrl: string;
  urlOf(path: string, query?: Query): string;
  send<Reply>(schema: z.ZodType<Reply>, call: Call): Promise<Reply>;
  /** Null when the reply would be the one that `etag` came with. */
  sendIfChanged<Reply>(
    schema: z.ZodType<Reply>,
    call: Call,
    etag: string | undefined,
  ): Promise<Tagged<Reply> | null>;
  getImage(path: string, headers: AuthHeaders): Promise<Blob>;
}

/** The schema of a 204. */
export const noContent = z.void();

/** A success that does not fit its schema even loosely came from something else on the way, so it is not data. */
export function readReply<Reply>(
  schema: z.ZodType<Reply>,
  {status, body}: {status: number; body: string},
): Reply {
  if (status < 200 || status >= 300) throw failureOf(status, body);
  const value = status === 204 ? undefined : (parseJson(z.any(), body) ?? null);
  const parsed = loose(schema).safeParse(value);
  if (!parsed.success) throw unreachable(status);
  return parsed.data;
}

export function createTransport(
  serverUrl: string,
  runtime: Runtime,
): Transport {
  const http = axios.create({
    baseURL: serverUrl,
    adapter: runtime.httpAdapter,
    allowAbsoluteUrls: false,
    maxRedirects: 0,
    validateStatus: null,
  });

  function exchange<Body>(
    {method, path, query, body, headers}: Call,
    responseType: 'text' | 'blob',
  ): Promise<AxiosResponse<Body>> {
    return cancelIfStalled(runtime, (signal, moved) =>
      http.request<Body>({
        method,
        url: path,
        params: query,
        data: body,
        headers,
        responseType,
        signal,
        onUploadProgress: moved,
        onDownloadProgress: moved,
      }),
    );
  }

  async function send<Reply>(
    schema: z.ZodType<Reply>,
    call: Call,
  ): Promise<Reply> {
    const {status, data} = await exchange<string>(call, 'text');
    return readReply(schema, {status, body: data});
  }

  return {
    serverUrl,
    urlOf: (path, query) => http.getUri({url: path, params: query}),
    send,
    async sendIfChanged(schema, call, etag) {
      const {status, data, headers} = await exchange<string>(
        etag
          ? {...call, headers: {...call.headers, 'If-None-Match': etag}}
          : call,
        'text',
      );
      if (etag && status === 304) return null;
      const value = readReply(schema, {status, body: data});
      // A copy with a row or a setting left out must not pass as current once the app is updated.
      const isWhole = survives(JSON.parse(data), value);
      return {value, etag: isWhole ? headers.etag : undefined};
    },
    async getImage(path, headers) {
      const call: Call = {method: 'GET', path, headers};
      const reply = await exchange<Blob>(call, 'blob');
      const type = String(reply.headers['content-type']);
      if (reply.status === 200 && type.startsWith('image/'))
        return reply.data.slice(0, reply.data.size, type);
      // React Native's Blob has no `text()`, so the refusal is asked for again as text.
      return send(z.never(), call);
    },
  };
}
