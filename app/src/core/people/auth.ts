import {
  invitePreviewSchema,
  meSchema,
  tokensSchema,
  type InviteAcceptance,
  type InvitePreview,
  type Me,
  type PasswordChange,
  type Tokens,
} from '@crewline/domain';
import {isRefusal, unreachable} from '../../api/http/apiError';
import {
  createTransport,
  noContent,
  type AuthHeaders,
  type Call,
  type Transport,
} from '../../api/http/transport';
import {sameJson} from '../../api/json';
import type {Runtime} from '../../api/runtime';
import {ignore} from '../../api/store';
import type {Session} from './session';
import {bearer, post} from './tokens';

/** The ways in which a person proves who they are. */
export interface Auth {
  signInWithPassword(login: {email: string; password: string}): Promise<Me>;
  requestCode(email: string): Promise<void>;
  /** `serverUrl` is for a link that names another server, once the person has confirmed it. */
  signInWithCode(
    proof: {email: string; code: string},
    serverUrl?: string,
  ): Promise<Me>;
  previewInvite(code: string, serverUrl?: string): Promise<InvitePreview>;
  /** Signs the invited person in. If they already are, it adds the membership and stays in the present organisation. */
  acceptInvite(
    code: string,
    acceptance: InviteAcceptance,
    serverUrl?: string,
  ): Promise<Me>;
  changePassword(change: PasswordChange): Promise<void>;
}

function invitePath(code: string): string {
  return `/invites/${encodeURIComponent(code.trim())}`;
}

export function createAuth(session: Session, runtime: Runtime): Auth {
  let unfinished: {proof: unknown; tokens: Tokens} | null = null;

  function transportTo(serverUrl?: string): Transport {
    const state = session.get();
    const url = serverUrl ?? ('serverUrl' in state && state.serverUrl);
    if (!url) throw unreachable();
    return createTransport(url, runtime);
  }

  /** A code works once, so its tokens are held for a retry until the whole sign-in has succeeded. */
  async function enter(
    call: Call,
    singleUse?: unknown,
    otherServerUrl?: string,
  ): Promise<Me> {
    const {send, serverUrl} = transportTo(otherServerUrl);
    const proof = [serverUrl, singleUse];
    const state = session.get();
    const obtain = (headers?: AuthHeaders): Promise<Tokens> =>
      send(tokensSchema, {...call, headers});
    const tokens =
      unfinished && sameJson(unfinished.proof, proof)
        ? unfinished.tokens
        : await ('me' in state && state.serverUrl === serverUrl
            ? state.client.credentials.authorised(obtain)
            : obtain());
    unfinished = singleUse ? {proof, tokens} : null;

    const headers = bearer(tokens.accessToken);
    try {
      const me = await send(meSchema, {method: 'GET', path: '/me', headers});
      await session.begin(serverUrl, tokens, me);
      unfinished = null;
      return me;
    } catch (error) {
      if (isRefusal(error)) unfinished = null;
      throw error;
    }
  }

  return {
    signInWithPassword: login => enter(post('/auth/login', login)),
    requestCode: async email =>
      transportTo().send(noContent, post('/auth/code/request', {email})),
    signInWithCode: (proof, serverUrl) =>
      enter(post('/auth/code/verify', proof), proof, serverUrl),
    previewInvite: async (code, serverUrl) =>
      transportTo(serverUrl).send(invitePreviewSchema, {
        method: 'GET',
        path: invitePath(code),
      }),
    acceptInvite: (code, acceptance, serverUrl) =>
      enter(post(`${invitePath(code)}/accept`, acceptance), code, serverUrl),
    async changePassword(change) {
      await session.account().client.put(noContent, '/me/password', change);
      await session.refreshMe().catch(ignore);
    },
  };
}
