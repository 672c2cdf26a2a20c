import {
  meSchema,
  type InviteAcceptance,
  type InvitePreview,
  type Me,
  type PasswordChange,
  type Tokens,
} from '@crewline/domain';
import type {Unsubscribe} from '../../device/ports';
import {createAuthCalls, type AuthCalls} from '../../api/accounts/authCalls';
import {isRefusal, signInEnded, unreachable} from '../../api/http/apiError';
import {
  createTransport,
  noContent,
  type Transport,
} from '../../api/http/transport';
import {sameJson} from '../../api/json';
import type {Runtime} from '../../api/runtime';
import {ignore, type Watched} from '../../api/store';
import {withMe, withoutAccount, type StoredAccount} from './sessionRecord';
import type {SessionState, SignIn} from './sessionState';
import {createSignIns, type SessionDevice} from './signIns';

export interface Session extends Watched<SessionState> {
  /** Opens from storage, with no need of a signal, and follows other tabs. */
  start(): Unsubscribe;
  /** Reads storage again. */
  reload(): Promise<void>;
  /** The device's time in milliseconds, corrected by the last known server offset. */
  now(): number;
  /** Where a phone signs in next. Takes a `url` from `readServerAddress`. */
  setServerUrl(serverUrl: string): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<Me>;
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<Me>;
  /** `serverUrl` is for a link that names another server, once the person has confirmed it. */
  previewInvite(code: string, serverUrl?: string): Promise<InvitePreview>;
  /** Signs the invited person in. If they already are, it adds the membership and stays in the present organisation. */
  acceptInvite(
    code: string,
    acceptance: InviteAcceptance,
    serverUrl?: string,
  ): Promise<Me>;
  chooseOrganisation(orgId: string): Promise<void>;
  refreshMe(): Promise<void>;
  changePassword(change: PasswordChange): Promise<void>;
  /** Works offline. The server is told as soon as it can be. */
  signOut(): Promise<void>;
}

export function createSession(
  device: SessionDevice,
  runtime: Runtime,
): Session {
  const signIns = createSignIns(device, runtime);
  const {state} = signIns;
  let unfinished: {proof: unknown; tokens: Tokens} | null = null;
  let meAsked = 0;
  let meAnswered = 0;

  function transportTo(serverUrl?: string): Transport {
    const present = state.get();
    const url = serverUrl ?? ('serverUrl' in present && present.serverUrl);
    if (!url) throw unreachable();
    return createTransport(url, runtime);
  }

  function accountOn({serverUrl}: Transport): {me: Me; signIn: SignIn} | null {
    const present = state.get();
    return 'me' in present && present.serverUrl === serverUrl ? present : null;
  }

  function presentSignIn(): SignIn {
    const present = state.get();
    if (!('signIn' in present)) throw signInEnded();
    return present.signIn;
  }

  function changeAccount(
    {id}: SignIn,
    edit: (account: StoredAccount) => StoredAccount,
  ): Promise<void> {
    return signIns.change(record =>
      record.account?.id === id
        ? {...record, account: edit(record.account)}
        : record,
    );
  }

  /** A code works once, so its tokens are held for a retry until the whole sign-in has succeeded. */
  async function enter(
    transport: Transport,
    obtain: (auth: AuthCalls) => Promise<Tokens>,
    singleUse?: string[],
  ): Promise<Me> {
    const proof = [transport.serverUrl, singleUse];
    const tokens =
      unfinished && sameJson(unfinished.proof, proof)
        ? unfinished.tokens
        : await obtain(createAuthCalls(transport));
    unfinished = singleUse ? {proof, tokens} : null;

    const me = await signIns
      .whoHolds(transport, tokens)
      .catch((error: unknown) => {
        if (isRefusal(error)) unfinished = null;
        throw error;
      });
    const present = accountOn(transport);
    if (present?.me.email === me.email)
      await changeAccount(present.signIn, account => withMe(account, me));
    else await signIns.begin(transport.serverUrl, tokens, me);
    unfinished = null;
    return me;
  }

  async function refreshMe(): Promise<void> {
    const signIn = presentSignIn();
    const turn = ++meAsked;
    const me = await signIn.client.get(meSchema, '/me');
    if (turn < meAnswered) return;
    meAnswered = turn;
    await changeAccount(signIn, account => withMe(account, me));
  }

  return {
    get: state.get,
    subscribe: state.subscribe,
    reload: signIns.reload,
    now: signIns.now,
    refreshMe,
    start() {
      void signIns.reload();
      return signIns.followOthers();
    },
    setServerUrl: serverUrl =>
      signIns.change(record => ({...record, serverUrl})),
    signInWithPassword: async (email, password) =>
      enter(transportTo(), auth => auth.login(email, password)),
    requestCode: async email =>
      createAuthCalls(transportTo()).requestCode(email),
    signInWithCode: async (email, code) =>
      enter(transportTo(), auth => auth.verifyCode(email, code), [email, code]),
    previewInvite: async (code, serverUrl) =>
      createAuthCalls(transportTo(serverUrl)).previewInvite(code),
    async acceptInvite(code, acceptance, serverUrl) {
      const transport = transportTo(serverUrl);
      const credentials = accountOn(transport)?.signIn.credentials;
      const accept = (auth: AuthCalls): Promise<Tokens> =>
        credentials?.authorised(headers =>
          auth.acceptInvite(code, acceptance, headers),
        ) ?? auth.acceptInvite(code, acceptance);
      return enter(transport, accept, [code]);
    },
    chooseOrganisation: async orgId =>
      changeAccount(presentSignIn(), account => ({...account, orgId})),
    async changePassword(change) {
      await presentSignIn().client.put(noContent, '/me/password', change);
      await refreshMe().catch(ignore);
    },
    signOut: () => signIns.change(withoutAccount),
  };
}
