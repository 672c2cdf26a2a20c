import {LIVE_CLOSE, type ServerMessage} from '@crewline/domain';
import type {WebSocket} from 'ws';
import type {Clock} from '../clock';

const HELLO_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const MOST_UNSENT_BYTES = 256 * 1024;

/** Whose socket it is. The account and organisation never change, and the session can at a renewal. */
export interface Identity {
  orgId: string;
  userId: string;
  sessionId: string;
}

/** One open socket, with its deadlines. They count elapsed time, so setting the clock moves none. */
export class Peer {
  identity: Identity | null = null;
  /** Nothing about the organisation is sent until a hello has been checked against the database. */
  admitted = false;
  pushToken: string | null = null;
  /** When the hello is due, and after it when the access token expires. */
  private expiresAtMs: number;
  private nextPingAtMs: number;
  private owesPong = false;

  constructor(
    private readonly socket: WebSocket,
    private readonly clock: Clock,
  ) {
    const nowMs = clock.elapsedMs();
    this.expiresAtMs = nowMs + HELLO_MS;
    this.nextPingAtMs = nowMs + HEARTBEAT_MS;
    socket.on('pong', () => (this.owesPong = false));
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  identify(identity: Identity, expiresAt: Date): void {
    this.identity = identity;
    const leftMs = expiresAt.getTime() - this.clock.now().getTime();
    this.expiresAtMs = this.clock.elapsedMs() + leftMs;
  }

  send(message: ServerMessage): void {
    this.closeIfExpired(this.clock.elapsedMs());
    if (!this.isOpen) return;
    // A client this far behind does better to reconnect and refetch.
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  }

  close(cause: keyof typeof LIVE_CLOSE, reason: string): void {
    if (this.isOpen) this.socket.close(LIVE_CLOSE[cause], reason);
  }

  checkDeadlines(nowMs: number): void {
    this.closeIfExpired(nowMs);
    if (!this.isOpen || nowMs < this.nextPingAtMs) return;
    if (this.owesPong) return this.socket.terminate();
    this.owesPong = true;
    this.nextPingAtMs = nowMs + HEARTBEAT_MS;
    this.socket.ping();
  }

  private closeIfExpired(nowMs: number): void {
    if (nowMs < this.expiresAtMs) return;
    if (this.identity)
      this.close('unauthenticated', 'The access token has expired.');
    else this.close('malformed', 'No hello arrived within 10 seconds.');
  }
}
