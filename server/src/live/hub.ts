import {sql} from 'kysely';
import type {Signal} from '../db/signals';
import type {Push} from '../senders';
import type {Services} from '../services';
import {startPacer} from './pacer';
import type {Identity, Peer} from './peer';
import {PeerGroups} from './peerGroups';
import {pushTokensOf} from './pushTokens';
import {openRoom, type Room} from './room';

/** Carries the database's signals to this process's sockets. */
export interface Hub {
  /** Called before a hello is checked, so that no signal can slip between the check and `ready`. */
  join(peer: Peer, identity: Identity): Room;
  leave(peer: Peer): void;
  stop(): void;
}

export function startHub(services: Services): Hub {
  const {db, listener, log} = services;
  const pacer = startPacer();
  const peers = new PeerGroups();
  const rooms = new Map<string, Room>();

  async function closeEndedSessions(suspects: Peer[]): Promise<void> {
    if (suspects.length === 0) return;
    const sessionIds = suspects.map(peer => peer.identity?.sessionId);
    try {
      const sessions = await db
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', sql<string>`any(${sessionIds})`)
        .execute();
      const living = new Set<string | undefined>(sessions.map(({id}) => id));
      suspects.forEach((peer, index) => {
        if (!living.has(sessionIds[index]))
          peer.close('unauthenticated', 'This sign-in has ended.');
      });
    } catch (error) {
      log.error({err: error}, 'Could not check the sign-ins of open sockets');
      for (const peer of suspects)
        peer.close('tryAgain', 'The sign-in could not be checked.');
    }
  }

  // A device belongs to an account, so it gets a push whichever organisation it has open.
  async function passOn({memberId, message}: Push): Promise<void> {
    if (peers.isEmpty) return;
    for (const {userId, token} of await pushTokensOf(db, memberId)) {
      for (const peer of peers.of(userId))
        if (peer.admitted && peer.pushToken === token) peer.send(message);
    }
  }

  function onSignal(signal: Signal): void {
    if (signal.type === 'record') {
      void rooms.get(signal.orgId)?.announce(signal);
    } else if (signal.type === 'organisation') {
      void rooms.get(signal.orgId)?.revise(signal.revision);
    } else if (signal.type === 'sessionsEnded') {
      void closeEndedSessions(peers.of(signal.userId));
    } else if (signal.type === 'push') {
      passOn(signal).catch((error: unknown) =>
        log.error({err: error}, 'Could not pass a push on. It stays pending.'),
      );
    }
  }

  function onResumed(): void {
    void closeEndedSessions(peers.all());
    for (const room of rooms.values()) void room.resume();
  }

  listener.events.on('signal', onSignal).on('resumed', onResumed);

  return {
    join(peer, {orgId, userId}) {
      const room = rooms.get(orgId) ?? openRoom(services, pacer, orgId);
      rooms.set(orgId, room);
      room.peers.add(userId, peer);
      peers.add(userId, peer);
      return room;
    },

    leave(peer) {
      if (!peer.identity) return;
      const {orgId, userId} = peer.identity;
      const room = rooms.get(orgId);
      peers.remove(userId, peer);
      room?.peers.remove(userId, peer);
      if (room?.peers.isEmpty) rooms.delete(orgId);
    },

    stop() {
      listener.events.off('signal', onSignal).off('resumed', onResumed);
      pacer.stop();
    },
  };
}
