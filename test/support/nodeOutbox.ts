import {WebSocket as NodeSocket} from 'ws';
import {createApi, type Api} from '../../app/src/api/createApi';
import {systemRuntime, type Runtime} from '../../app/src/api/runtime';
import type {Session} from '../../app/src/core/people/createSession';
import type {SignedIn} from '../../app/src/core/people/sessionState';
import {
  createOutbox,
  type Outbox,
} from '../../app/src/core/outbox/createOutbox';
import type {Drafts} from '../../app/src/core/outbox/drafts/createDrafts';
import type {NodeDevice} from './nodeDevice';

/** Node 20 has no `WebSocket` of its own. */
export const nodeRuntime: Runtime = {
  ...systemRuntime,
  openSocket: url => new NodeSocket(url) as unknown as WebSocket,
};

export interface NodeOutbox {
  api: Api;
  outbox: Outbox;
  drafts: Drafts;
}

export function signedIn(session: Session): SignedIn {
  const state = session.get();
  if (state.status !== 'signedIn')
    throw new Error(`The session is ${state.status}`);
  return state;
}

/** The app's own outbox for whoever is signed in, without the cache and `/live`. Not yet started. */
export function createNodeOutbox(
  device: NodeDevice,
  session: Session,
  runtime: Runtime,
): NodeOutbox {
  const {signIn, serverUrl, membership} = signedIn(session);
  const {orgId, memberId} = membership;
  const api = createApi(signIn, orgId, device.upload, runtime);
  const owner = {serverUrl, orgId, memberId};
  return {
    api,
    ...createOutbox({device, owner, api, runtime, now: session.now}),
  };
}
