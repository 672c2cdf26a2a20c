import type {Peer} from './peer';

const TICK_MS = 100;
const SOCKETS_PER_TICK = 20;

type Notice = 'organisation.changed' | 'refetch';

/** Spreads out notices that make a client reload, and merges those that wait for the same socket. */
export interface Pacer {
  add(peer: Peer, notice: Notice): void;
  stop(): void;
}

export function startPacer(): Pacer {
  const waiting = new Map<Peer, Set<Notice>>();

  const timer = setInterval(() => {
    let allowance = SOCKETS_PER_TICK;
    for (const [peer, notices] of waiting) {
      waiting.delete(peer);
      for (const type of notices) peer.send({type});
      if (peer.isOpen && --allowance === 0) break;
    }
  }, TICK_MS).unref();

  return {
    add(peer, notice) {
      waiting.set(peer, (waiting.get(peer) ?? new Set<Notice>()).add(notice));
    },
    stop: () => clearInterval(timer),
  };
}
