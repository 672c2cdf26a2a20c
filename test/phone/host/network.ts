import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {WebSocket} from 'ws';
import type {AppProcess} from './process';
import {EMITTER, ignore, inert} from './standIn';
import type {PhoneState} from './state';

interface Request {
  method: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data: {string?: string};
  responseType: string;
}

interface BlobPart {
  blobId: string;
  offset: number;
  size: number;
  type: string;
}

export interface Reply {
  status: number;
  headers: Record<string, string>;
  body: Buffer;
}

/** No library may call a host of its own. */
function canReach(state: PhoneState, app: AppProcess, url: string): boolean {
  const isLocal = new URL(url).hostname === '127.0.0.1';
  if (!isLocal) app.reportError(`The app called ${url}`);
  return isLocal && state.online;
}

/** A real request. Undefined when it gets no answer. */
export function exchange(
  state: PhoneState,
  app: AppProcess,
  url: string,
  request: RequestInit,
): Promise<Reply | undefined> {
  async function send(): Promise<Reply | undefined> {
    if (!canReach(state, app, url)) return undefined;
    const response = await fetch(url, request);
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: Buffer.from(await response.arrayBuffer()),
    };
  }
  return app.track(send().catch(() => undefined));
}

/** React Native's requests and sockets, carried by Node's, and NetInfo. */
export function createNetwork(state: PhoneState, app: AppProcess) {
  const blobs = new Map<string, Buffer>();
  const sockets = new Map<number, WebSocket>();
  let requestCount = 0;

  function keepBlob({body, headers}: Reply): BlobPart {
    const blobId = randomUUID();
    blobs.set(blobId, body);
    const type = headers['content-type'] ?? '';
    return {blobId, offset: 0, size: body.length, type};
  }

  async function send(id: number, request: Request): Promise<void> {
    const {method, url, headers, data, responseType} = request;
    const body = data.string;
    const reply = await exchange(state, app, url, {method, headers, body});
    if (reply) {
      const content =
        responseType === 'blob' ? keepBlob(reply) : reply.body.toString();
      app.emit('didReceiveNetworkResponse', [id, reply.status, reply.headers]);
      app.emit('didReceiveNetworkData', [id, content]);
    }
    app.emit('didCompleteNetworkResponse', [id, reply ? null : 'No answer']);
  }

  const sendRequest = {
    android: (
      method: string,
      url: string,
      id: number,
      headers: Request['headers'],
      data: Request['data'],
      responseType: string,
    ) => void send(id, {method, url, headers, data, responseType}),
    ios(request: Request, giveId: (id: number) => void) {
      giveId(++requestCount);
      void send(requestCount, request);
    },
  }[state.platform];

  function connect(
    url: string,
    _protocols: null,
    _options: object,
    id: number,
  ) {
    const fail = () => app.emit('websocketFailed', {id, message: 'No answer'});
    if (!canReach(state, app, url)) return queueMicrotask(fail);
    const socket = new WebSocket(url)
      .on('open', () => app.emit('websocketOpen', {id}))
      .on('message', data =>
        app.emit('websocketMessage', {id, type: 'text', data: String(data)}),
      )
      .on('error', fail)
      .on('close', (code, reason) =>
        app.emit('websocketClosed', {id, code, reason: String(reason)}),
      );
    sockets.set(id, socket);
    void app.track(once(socket, 'open').catch(ignore));
  }

  const cutSockets = () => sockets.forEach(socket => socket.terminate());
  app.ended.addEventListener('abort', cutSockets);

  const netInfo = () => ({
    type: state.online ? 'wifi' : 'none',
    isConnected: state.online,
  });

  return {
    /** Call it after changing `state.online`. */
    noteSignal(): void {
      if (!state.online) cutSockets();
      app.emit('netInfo.networkStatusDidChange', netInfo());
    },
    modules: {
      // JavaScript ignores the answer to a request that it has aborted.
      Networking: {...EMITTER, sendRequest, abortRequest: ignore},
      WebSocketModule: {
        ...EMITTER,
        connect,
        send: (text: string, id: number) => sockets.get(id)?.send(text),
        close: (code: number, reason: string, id: number) =>
          sockets.get(id)?.close(code, reason),
      },
      BlobModule: inert(),
      FileReaderModule: {
        readAsDataURL: async ({blobId, offset, size, type}: BlobPart) =>
          `data:${type};base64,${blobs.get(blobId)!.toString('base64', offset, offset + size)}`,
      },
      RNCNetInfo: {
        ...EMITTER,
        configure: ignore,
        getCurrentState: async () => netInfo(),
      },
    },
  };
}
