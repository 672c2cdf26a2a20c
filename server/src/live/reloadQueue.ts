import type {ServerMessage} from '@crewline/domain';
import type {Peer} from './peer';

const TICK_MS = 100;
const SOCKETS_PER_TICK = 20;

type ReloadMessage = Extract<
  ServerMessage,
  {type: 'organisation.changed' | 'refetch'}
>;

/** Spreads out the messages that make an app reload. A socket gets only the latest of each type. */
export interface ReloadQueue {
  sendSoon(peer: Peer, message: ReloadMessage): void;
  sendNow(peer: Peer, message: ReloadMessage): void;
  stop(): void;
}

export function startReloadQueue(): ReloadQueue {
  const waiting = new Map<Peer, Map<string, ReloadMessage>>();

  const timer = setInterval(() => {
    let allowance = SOCKETS_PER_TICK;
    for (const [peer, messages] of waiting) {
      waiting.delete(peer);
      for (const message of messages.values()) peer.send(message);
      if (peer.isOpen && --allowance === 0) break;
    }
  }, TICK_MS).unref();

  return {
    sendSoon(peer, message) {
      const messages = waiting.get(peer) ?? new Map<string, ReloadMessage>();
      waiting.set(peer, messages.set(message.type, message));
    },
    sendNow(peer, message) {
      waiting.get(peer)?.delete(message.type);
      peer.send(message);
    },
    stop: () => clearInterval(timer),
  };
}
