import {clientMessageSchema, type ClientMessage} from '@crewline/domain';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import {findCaller, type Caller} from '../http/authentication';
import {ApiError} from '../http/errors';
import {confirmPush, pendingPushes} from '../alerts/queue/receipts';
import type {Services} from '../services';
import type {Hub} from './hub';
import type {Peer} from './peer';
import {
  ownedPushTokens,
  registerPushTokens,
  type Registration,
} from './pushTokens';

/** The rest of the pool stays free for reports. */
const QUERIES_AT_ONCE = 4;
/** After a restart every device says hello at once, so those that come together share their queries. */
const TOGETHER = {
  cache: false,
  maxBatchSize: 100,
  batchScheduleFn: (dispatch: () => void) => setTimeout(dispatch, 10),
};

type Hello = Extract<ClientMessage, {type: 'hello'}>;

/** Neither call rejects: a failure closes the socket, with the reason. */
export interface Conversation {
  answer(peer: Peer, text: string): Promise<void>;
  /** For when pushes may have gone by unheard. */
  resendPushes(peer: Peer): Promise<void>;
}

function readMessage(text: string): ClientMessage {
  try {
    return clientMessageSchema.parse(JSON.parse(text));
  } catch {
    throw new ApiError(
      'malformed',
      'Send a hello, ping or push.received, as JSON.',
    );
  }
}

export function createConversation(services: Services, hub: Hub): Conversation {
  const sparingly = pLimit(QUERIES_AT_ONCE);
  const registrations = new DataLoader(
    (all: readonly Registration[]) =>
      sparingly(registerPushTokens, services.db, all).then(() => all),
    TOGETHER,
  );
  const missedPushes = new DataLoader(
    (userIds: readonly string[]) => sparingly(pendingPushes, services, userIds),
    TOGETHER,
  );

  function fail(peer: Peer, error: unknown): void {
    if (!peer.isOpen) return;
    if (!(error instanceof ApiError)) {
      services.log.error({err: error}, 'A live connection failed');
      peer.close('tryAgain', 'Something went wrong on the server.');
    } else if (error.code === 'unauthenticated') {
      peer.close('unauthenticated', error.message);
    } else if (error.code === 'access_denied') {
      peer.close('accessDenied', error.message);
    } else if (error.code === 'busy') {
      peer.close('tryAgain', error.message);
    } else {
      peer.close('malformed', error.message);
    }
  }

  function callerOf({identity}: Peer): Promise<Caller> {
    if (!identity) throw new ApiError('malformed', 'Open with a hello.');
    return findCaller(services, identity, identity.orgId);
  }

  async function sendPendingPushes(peer: Peer, caller: Caller): Promise<void> {
    for (const push of await missedPushes.load(caller.userId)) peer.send(push);
  }

  async function greet(
    peer: Peer,
    {accessToken, orgId, pushToken}: Hello,
  ): Promise<void> {
    const {expiresAt, ...signIn} = services.accessTokens.verify(accessToken);
    const identity = {...signIn, orgId};
    const first = peer.identity ?? identity;
    if (first.userId !== signIn.userId || first.orgId !== orgId) {
      throw new ApiError(
        'malformed',
        'Open a new socket for another account or organisation.',
      );
    }
    peer.identify(identity, expiresAt);
    const sockets = hub.join(peer, identity);

    const caller = await callerOf(peer);
    if (pushToken) {
      await registrations.load({...signIn, token: pushToken});
      peer.pushToken = pushToken;
    }
    await sockets.admit(peer, signIn.userId);
    if (pushToken) await sendPendingPushes(peer, caller);
  }

  async function answer(peer: Peer, text: string): Promise<void> {
    const message = readMessage(text);
    if (message.type === 'ping') {
      peer.send({type: 'pong'});
    } else if (message.type === 'hello') {
      if (peer.isOpen) await greet(peer, message);
    } else {
      // A receipt counts even when the device has hung up right after sending it.
      await sparingly(async () =>
        confirmPush(services, await callerOf(peer), message.deliveryId),
      );
    }
  }

  async function resendPushes(peer: Peer): Promise<void> {
    if (!peer.isOpen || !peer.admitted || !peer.pushToken) return;
    const caller = await callerOf(peer);
    const owned = await sparingly(
      ownedPushTokens,
      services.db,
      caller.member.id,
      [peer.pushToken],
    );
    if (owned.length > 0) await sendPendingPushes(peer, caller);
  }

  return {
    answer: (peer, text) =>
      answer(peer, text).catch(error => fail(peer, error)),
    resendPushes: peer => resendPushes(peer).catch(error => fail(peer, error)),
  };
}
