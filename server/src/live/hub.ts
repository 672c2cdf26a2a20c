import {LIMITS} from '@crewline/domain';
import {sql} from 'kysely';
import type {Signal} from '../db/signals';
import {ApiError} from '../http/errors';
import type {Push} from '../senders';
import type {Services} from '../services';
import {startReloadQueue} from './reloadQueue';
import type {Identity, Peer} from './peer';
import {PeerGroups} from './peerGroups';
import {ownedPushTokens} from './pushTokens';
import {
  createOrganisationSockets,
  type OrganisationSockets,
} from './organisationSockets';

/** Carries the database's signals to this process's sockets. */
export interface Hub {
  /** Called before a hello is checked, so that no signal can slip between the check and `ready`. */
  join(peer: Peer, identity: Identity): OrganisationSockets;
  leave(peer: Peer): void;
  stop(): void;
}

export function startHub(services: Services): Hub {
  const {db, directories, listener, log} = services;
  const reloads = startReloadQueue();
  const peers = new PeerGroups();
  const organisations = new Map<string, OrganisationSockets>();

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
    const {orgId} = message;
    // A member's account never changes, so any copy will do.
    const member =
      directories.peek(orgId)?.chart.person(memberId) ??
      (await directories.current(orgId)).chart.person(memberId);
    const open = member ? peers.of(member.authUserId) : [];
    const named = open.flatMap(peer => peer.pushToken ?? []);
    for (const token of await ownedPushTokens(db, memberId, named)) {
      for (const peer of open)
        if (peer.admitted && peer.pushToken === token) peer.send(message);
    }
  }

  function onSignal(signal: Signal): void {
    if (signal.type === 'record') {
      void organisations.get(signal.orgId)?.announce(signal);
    } else if (signal.type === 'task') {
      void organisations.get(signal.orgId)?.announceTask(signal);
    } else if (signal.type === 'organisation') {
      void organisations.get(signal.orgId)?.revise(signal.revision);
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
    for (const sockets of organisations.values()) void sockets.resume();
  }

  listener.events.on('signal', onSignal).on('resumed', onResumed);

  return {
    join(peer, {orgId, userId}) {
      const others = peers.of(userId).filter(one => one !== peer && one.isOpen);
      if (others.length >= LIMITS.socketsPerAccount)
        throw new ApiError(
          'busy',
          `An account can have ${LIMITS.socketsPerAccount} sockets open. Close one, then try again.`,
        );
      const sockets =
        organisations.get(orgId) ??
        createOrganisationSockets(services, reloads, orgId);
      organisations.set(orgId, sockets);
      sockets.peers.add(userId, peer);
      peers.add(userId, peer);
      return sockets;
    },

    leave(peer) {
      if (!peer.identity) return;
      const {orgId, userId} = peer.identity;
      const sockets = organisations.get(orgId);
      peers.remove(userId, peer);
      sockets?.peers.remove(userId, peer);
      if (sockets?.peers.isEmpty) organisations.delete(orgId);
    },

    stop() {
      listener.events.off('signal', onSignal).off('resumed', onResumed);
      reloads.stop();
    },
  };
}
