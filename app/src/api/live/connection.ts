import {
  LIVE_CLOSE,
  serverMessageSchema,
  type ClientMessage,
  type ServerMessage,
} from '@crewline/domain';
import {loose} from '../http/loose';
import {parseJson, sameJson} from '../json';
import type {Cancel, Runtime} from '../runtime';
import type {Client} from '../http/client';
import {ignore} from '../store';

const HEARTBEAT_MS = 20_000;
const ANSWER_WITHIN_MS = 10_000;

export interface Connection {
  send(message: ClientMessage): void;
  /** Checks now that the server still answers, and tells it of a changed token. */
  probe(): void;
  close(): void;
}

interface ConnectionParts {
  client: Client;
  orgId: string;
  runtime: Runtime;
  pushToken(): string | null;
  onMessage(message: ServerMessage): void;
  /** Called once, and never after `close`. */
  onLost(closeCode?: number): void;
}

/** One socket, from its hello until it closes or falls silent. */
export function openConnection({
  client: {transport, credentials},
  orgId,
  runtime,
  pushToken,
  onMessage,
  onLost,
}: ConnectionParts): Connection {
  const socket = runtime.openSocket(
    `${transport.serverUrl.replace(/^http/, 'ws')}/live`,
  );
  let hello: Extract<ClientMessage, {type: 'hello'}> | undefined;
  let closed = false;
  let cancelBeat: Cancel = ignore;
  // Opening takes several round trips, and perhaps a token refresh.
  let cancelDeadline: Cancel | null = runtime.after(HEARTBEAT_MS, lose);

  function close(): void {
    closed = true;
    cancelBeat();
    cancelDeadline?.();
    socket.close();
  }

  function lose(closeCode?: number): void {
    if (closed) return;
    close();
    if (hello && closeCode === LIVE_CLOSE.unauthenticated)
      credentials.forget(hello.accessToken);
    onLost(closeCode);
  }

  function isOpen(): boolean {
    return !closed && socket.readyState === socket.OPEN;
  }

  function send(message: ClientMessage): void {
    if (isOpen()) socket.send(JSON.stringify(message));
  }

  async function greet(): Promise<void> {
    const accessToken = await credentials.accessToken();
    const previous = hello;
    hello = {type: 'hello', accessToken, orgId, pushToken: pushToken()};
    if (!sameJson(hello, previous)) send(hello);
  }

  function probe(): void {
    if (!hello || !isOpen()) return;
    cancelDeadline ??= runtime.after(ANSWER_WITHIN_MS, lose);
    send({type: 'ping'});
    greet().catch(ignore);
  }

  socket.onopen = () => void greet().catch(() => lose());
  socket.onclose = ({code}) => lose(code);
  socket.onerror = () => lose();
  socket.onmessage = ({data}) => {
    // A newer server may send kinds of message that this app does not know.
    const message = parseJson(loose(serverMessageSchema), String(data));
    if (closed || !message) return;
    if (cancelDeadline) {
      cancelDeadline();
      cancelDeadline = null;
      cancelBeat();
      cancelBeat = runtime.after(HEARTBEAT_MS, probe);
    }
    onMessage(message);
  };

  return {send, probe, close};
}
