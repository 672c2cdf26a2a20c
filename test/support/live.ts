import {EventEmitter, once} from 'node:events';
import type {ServerMessage} from '@crewline/domain';
import {WebSocket, type ClientOptions} from 'ws';

const WAIT_MS = 15_000;

type MessageType = ServerMessage['type'];
type MessageOf<Type extends MessageType> = ServerMessage & {type: Type};

export interface LiveClient {
  socket: WebSocket;
  /** Everything so far, in order. */
  messages: ServerMessage[];
  /** Resolves when the socket closes, whichever side closed it. */
  closed: Promise<{code: number; reason: string}>;
  send(message: unknown): void;
  received<Type extends MessageType>(type: Type): MessageOf<Type>[];
  /** The oldest message of this type that `next` has not given yet. Waits for one if need be. */
  next<Type extends MessageType>(type: Type): Promise<MessageOf<Type>>;
  /** A round trip: whatever the server had sent before it has now arrived. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

/** An open `/live` socket that has not said hello. */
export async function openSocket(
  server: {url: string},
  options?: ClientOptions,
): Promise<LiveClient> {
  const socket = new WebSocket(`${server.url}/live`, options);
  const messages: ServerMessage[] = [];
  const taken = new Set<ServerMessage>();
  const activity = new EventEmitter();

  socket.on('error', () => undefined);
  socket.on('close', () => activity.emit('change'));
  socket.on('message', (data: Buffer) => {
    messages.push(JSON.parse(data.toString()) as ServerMessage);
    activity.emit('change');
  });

  const client: LiveClient = {
    socket,
    messages,
    closed: new Promise(resolve =>
      socket.on('close', (code, reason) =>
        resolve({code, reason: reason.toString()}),
      ),
    ),
    send: message => socket.send(JSON.stringify(message)),
    received: <Type extends MessageType>(type: Type) =>
      messages.filter(
        (message): message is MessageOf<Type> => message.type === type,
      ),

    async next(type) {
      const signal = AbortSignal.timeout(WAIT_MS);
      for (;;) {
        const message = client.received(type).find(one => !taken.has(one));
        if (message) {
          taken.add(message);
          return message;
        }
        if (socket.readyState === socket.CLOSED) {
          const {code, reason} = await client.closed;
          throw new Error(`Closed before "${type}": ${code} ${reason}`);
        }
        await once(activity, 'change', {signal}).catch(() => {
          throw new Error(`No "${type}" among ${JSON.stringify(messages)}`);
        });
      }
    },

    async flush() {
      client.send({type: 'ping'});
      messages.splice(messages.indexOf(await client.next('pong')), 1);
    },

    async close() {
      socket.close();
      await client.closed;
    },
  };
  await once(socket, 'open');
  return client;
}

/** A socket that has been answered `ready`. Moving the server's clock past the token's 15 minutes closes it. */
export async function connectLive(
  server: {url: string},
  orgId: string,
  person: {accessToken(): string},
  pushToken?: string,
): Promise<LiveClient> {
  const client = await openSocket(server);
  client.send({
    type: 'hello',
    accessToken: person.accessToken(),
    orgId,
    pushToken,
  });
  await client.next('ready');
  return client;
}
