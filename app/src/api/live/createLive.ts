import {
  LIVE_CLOSE,
  type PushMessage,
  type ServerMessage,
} from '@crewline/domain';
import type {PushSource, Unsubscribe} from '../../device/ports';
import type {Cancel, Runtime} from '../runtime';
import type {Client} from '../http/client';
import {createEmitter, createStore, ignore, type Watched} from '../store';
import {openConnection, type Connection} from './connection';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export type LiveState = 'live' | 'reconnecting' | 'offline';
export type LiveEvent =
  | Exclude<ServerMessage, {type: 'ready' | 'pong' | 'push' | 'refetch'}>
  | {type: 'refetch'; revision?: string; isFirstTry?: boolean};

export interface Live extends Watched<LiveState>, PushSource {
  start(): Unsubscribe;
  /** Each new connection begins with `refetch`, since events may have been missed. */
  onEvent(listener: (event: LiveEvent) => void): Unsubscribe;
  setPushToken(token: string | null): void;
  /** Tells the server that a push was shown. Until then, each new connection brings it again. */
  confirmPush(deliveryId: string): void;
  /** The network flag words the state and starts a check. It never stops the tries. */
  setOnline(online: boolean): void;
  /** Connects now, or checks that the connection still answers. */
  check(): void;
}

export function createLive(
  client: Client,
  orgId: string,
  runtime: Runtime,
): Live {
  const state = createStore<LiveState>('reconnecting');
  const events = createEmitter<LiveEvent>();
  const pushes = createEmitter<PushMessage>();
  let connection: Connection | null = null;
  let cancelRetry: Cancel = ignore;
  let pushToken: string | null = null;
  let running = false;
  let ready = false;
  let online = true;
  let failures = 0;
  let tries = 0;

  function onMessage(message: ServerMessage): void {
    if (message.type === 'ready' && !ready) {
      ready = true;
      failures = 0;
      const {revision} = message;
      events.emit({type: 'refetch', revision, isFirstTry: tries === 1});
    }
    if (ready) state.set('live');
    switch (message.type) {
      case 'ready':
      case 'pong':
        return;
      case 'push':
        return pushes.emit(message);
      default:
        return events.emit(message);
    }
  }

  function onLost(closeCode?: number): void {
    connection = null;
    ready = false;
    state.set(online ? 'reconnecting' : 'offline');
    // Jitter keeps a whole crew from returning to a restarted server at once.
    const spanMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    cancelRetry = runtime.after((spanMs * (1 + runtime.random())) / 2, connect);
    if (closeCode === LIVE_CLOSE.accessDenied)
      events.emit({type: 'organisation.changed'});
  }

  function disconnect(): void {
    cancelRetry();
    connection?.close();
    connection = null;
    ready = false;
  }

  function connect(): void {
    disconnect();
    tries++;
    connection = openConnection({
      client,
      orgId,
      runtime,
      pushToken: () => pushToken,
      onMessage,
      onLost,
    });
  }

  function check(): void {
    if (ready) connection?.probe();
    else if (running) connect();
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    onEvent: events.on,
    onPush: pushes.on,
    check,
    start() {
      running = true;
      connect();
      return () => {
        running = false;
        disconnect();
      };
    },
    setPushToken(token) {
      pushToken = token;
      connection?.probe();
    },
    confirmPush: deliveryId =>
      connection?.send({type: 'push.received', deliveryId}),
    setOnline(flag) {
      if (flag === online) return;
      online = flag;
      // If the flag is wrong, the answer to the check puts the state right.
      if (!online) state.set('offline');
      else if (state.get() === 'offline') state.set('reconnecting');
      check();
    },
  };
}
