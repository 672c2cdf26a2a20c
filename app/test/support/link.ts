import axios, {type AxiosAdapter} from 'axios';
import {WebSocket as NodeSocket} from 'ws';
import {never} from '../../../test/support/nodeDevice';
import type {Upload, UploadRequest} from '../../src/device/ports';

interface Exchange {
  /** Such as `PUT /submissions/…`, without the query. */
  line: string;
  url: string;
  authorization: string | undefined;
  upload?: UploadRequest;
  /** Lets the request through to the server. */
  pass(): Promise<Answer>;
}

interface Answer {
  status: number;
  body: string;
  etag?: string;
}

export type Carrier = (exchange: Exchange) => Promise<Answer>;

export const working: Carrier = ({pass}) => pass();
export const cut: Carrier = () => Promise.reject(new Error('No signal'));
export const losesReply: Carrier = exchange =>
  exchange.pass().then(() => cut(exchange));

export function answers(status: number, body: unknown = ''): Carrier {
  return async () => ({
    status,
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

export function refuses(status: number, code: string): Carrier {
  return answers(status, {error: {code, message: 'Refused.'}});
}

/** Lets requests reach the server, and keeps their replies until they are released. */
export function holdReplies(): {
  carrier: Carrier;
  answered: Promise<void>;
  release(): void;
} {
  let release = (): void => {};
  let onAnswer = (): void => {};
  const released = new Promise<void>(resolve => (release = resolve));
  const answered = new Promise<void>(resolve => (onAnswer = resolve));
  const carrier: Carrier = ({pass}) =>
    pass()
      .finally(onAnswer)
      .finally(() => released);
  return {carrier, answered, release};
}

/** Gives the requests whose line holds this text to the carrier, and the rest to `others`. */
export function only(
  text: string,
  carrier: Carrier,
  others = working,
): Carrier {
  return exchange =>
    (exchange.line.includes(text) ? carrier : others)(exchange);
}

/** Everything between the app and the real server. */
export interface Link {
  carrier: Carrier;
  /** `silent` sockets stay open and bring nothing. */
  sockets: 'working' | 'silent';
  seen: Exchange[];
  /** What the sockets brought. */
  heard: string[];
  lines(text?: string): string[];
  httpAdapter: AxiosAdapter;
  upload: Upload;
  openSocket(url: string): WebSocket;
  dropSockets(): void;
  /** Nothing more gets out. */
  close(): void;
}

export function createLink(realUpload: Upload): Link {
  const realAdapter = axios.getAdapter('http');
  const opened: NodeSocket[] = [];
  let closed = false;

  function carry(
    method: string,
    exchange: Omit<Exchange, 'line'>,
  ): Promise<Answer> {
    if (closed) return never();
    const line = `${method.toUpperCase()} ${new URL(exchange.url).pathname}`;
    link.seen.push({...exchange, line});
    return link.carrier({...exchange, line});
  }

  class LinkedSocket extends NodeSocket {
    override emit(event: string, ...details: unknown[]): boolean {
      if (event === 'message' && link.sockets === 'silent') return false;
      if (event === 'message') link.heard.push(String(details[0]));
      return super.emit(event, ...details);
    }
  }

  const link: Link = {
    carrier: working,
    sockets: 'working',
    seen: [],
    heard: [],
    lines: (text = '') =>
      link.seen.map(({line}) => line).filter(line => line.includes(text)),
    async httpAdapter(config) {
      const {status, body, etag} = await carry(config.method ?? '', {
        url: axios.getUri(config),
        authorization: config.headers.get('Authorization')?.toString(),
        async pass() {
          const reply = await realAdapter(config);
          return {
            status: reply.status,
            body: reply.data,
            etag: reply.headers.etag,
          };
        },
      });
      return {status, data: body, statusText: '', headers: {etag}, config};
    },
    upload: upload =>
      carry('POST', {
        url: upload.url,
        authorization: upload.headers.Authorization,
        upload,
        pass: () => realUpload(upload),
      }),
    openSocket(url) {
      const socket = new LinkedSocket(url);
      opened.push(socket);
      return socket as unknown as WebSocket;
    },
    dropSockets: () => opened.splice(0).forEach(socket => socket.terminate()),
    close() {
      closed = true;
      link.dropSockets();
    },
  };
  return link;
}
