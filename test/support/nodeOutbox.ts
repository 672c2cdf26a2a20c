import {WebSocket as NodeSocket} from 'ws';
import {systemRuntime, type Runtime} from '../../app/src/api/runtime';
import type {Core} from '../../app/src/core/createCore';
import type {Session, SignedIn} from '../../app/src/core/people/session';
import type {MemberParts, Workspace} from '../../app/src/core/workspace';

/** Node 20 has no `WebSocket` of its own. */
export const nodeRuntime: Runtime = {
  ...systemRuntime,
  openSocket: url => new NodeSocket(url) as unknown as WebSocket,
};

export function signedIn(session: Session): SignedIn {
  const state = session.get();
  if (state.status !== 'signedIn')
    throw new Error(`The session is ${state.status}`);
  return state;
}

/** The outbox and drafts of whoever is signed in. */
export function memberOf({session, member}: Core): MemberParts {
  const {signInId, membership} = signedIn(session);
  return member(signInId, membership.memberId)!;
}

/** Starts the cache and `/live`, as opening the screens does. */
export function workspaceOf({foreground, resume}: Core): Workspace {
  if (!foreground.get().workspace) resume();
  return foreground.get().workspace!;
}
