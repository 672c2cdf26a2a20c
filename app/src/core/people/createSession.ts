import {
  meSchema,
  type Me,
  type Membership,
  type Tokens,
} from '@crewline/domain';
import {signInEnded} from '../../api/http/apiError';
import type {Client} from '../../api/http/client';
import {sameJson} from '../../api/json';
import type {Runtime} from '../../api/runtime';
import {createStore, ignore, type Watched} from '../../api/store';
import type {Device} from '../../device/ports';
import {createCollection} from '../collection';
import {correctTime, type ClockReading} from './serverClock';
import {
  BLANK,
  recordSchema,
  withMe,
  withoutAccount,
  type Issued,
  type SessionRecord,
  type StoredAccount,
} from './sessionRecord';
import {createTokenKeeper, type TokenKeeper} from './tokens';

const REVOKE_RETRY_MS = 60_000;

/** A person who is signed in. Whatever was built on their client stops working when that ends. */
export interface Account {
  signInId: string;
  serverUrl: string;
  me: Me;
  client: Client;
}

export interface SignedIn extends Account {
  status: 'signedIn';
  membership: Membership;
}

export type SessionState =
  | {status: 'starting'}
  /** Storage could not be read, so nobody knows who is signed in. `reload` tries again. */
  | {status: 'storageFailed'}
  | {
      status: 'signedOut';
      /** Null on a phone that has not been given one. */
      serverUrl: string | null;
      /** The server ended the last sign-in. */
      expired: boolean;
    }
  /** Also the state of a person with no active membership. */
  | ({status: 'choosingOrganisation'} & Account)
  | SignedIn;

/** Who is signed in on this device. It opens from storage with no signal, and follows other tabs. */
export interface Session extends Watched<SessionState> {
  reload(): Promise<void>;
  /** The device's time in milliseconds, corrected by the last known server offset. */
  now(): number;
  /** Throws when nobody is signed in. */
  account(): Account;
  /** Where a phone signs in next. Takes a `url` from `readServerAddress`. */
  setServerUrl(serverUrl: string): Promise<void>;
  /** Signs this person in, and anyone else out. If they already are, only `me` is taken. */
  begin(serverUrl: string, tokens: Tokens, me: Me): Promise<void>;
  chooseOrganisation(orgId: string): Promise<void>;
  refreshMe(): Promise<void>;
  /** Works offline. The server is told as soon as it can be. */
  signOut(): Promise<void>;
}

export type SessionDevice = Pick<
  Device,
  'fixedServerUrl' | 'storage' | 'secrets' | 'instances'
>;

export function createSession(
  device: SessionDevice,
  runtime: Runtime,
): Session {
  const state = createStore<SessionState>({status: 'starting'});
  const stored = createCollection(device, 'session', recordSchema);
  const keepers = new Map<string, TokenKeeper>();
  const revoking = new Set<string>();
  let clock: ClockReading | null = null;
  let shown: unknown;
  let meAsked = 0;
  let meAnswered = 0;

  async function change(
    edit: (record: SessionRecord) => SessionRecord,
  ): Promise<void> {
    await stored.change('', (record = BLANK) => {
      const next = edit(record);
      return sameJson(next, record) ? undefined : next;
    });
  }

  /** Does nothing once that sign-in has ended. */
  function changeAccount(
    id: string,
    edit: (account: StoredAccount) => StoredAccount | 'expired',
  ): Promise<void> {
    return change(record => {
      if (record.account?.id !== id) return record;
      const account = edit(record.account);
      return account === 'expired'
        ? {...withoutAccount(record), expired: true}
        : {...record, account};
    });
  }

  function keeperOf(issued: Issued): TokenKeeper {
    const keeper =
      keepers.get(issued.id) ??
      createTokenKeeper(issued, {
        ...device,
        runtime,
        onClockReading(reading) {
          clock = reading;
          change(record => ({...record, clock})).catch(ignore);
        },
        onExpired: () =>
          void changeAccount(issued.id, () => 'expired').catch(ignore),
      });
    keepers.set(issued.id, keeper);
    return keeper;
  }

  async function revoke(issued: Issued): Promise<void> {
    try {
      await keeperOf(issued).revoke();
      await change(record => ({
        ...record,
        toRevoke: record.toRevoke.filter(({id}) => id !== issued.id),
      }));
    } catch {
      runtime.after(REVOKE_RETRY_MS, () => void revoke(issued));
    }
  }

  function stateOf({account, serverUrl, expired}: SessionRecord): SessionState {
    if (!account) {
      const nextUrl = device.fixedServerUrl ?? serverUrl;
      return {status: 'signedOut', serverUrl: nextUrl, expired};
    }
    const {id: signInId, orgId, ...rest} = account;
    const common = {...rest, signInId, client: keeperOf(account).client};
    const membership = rest.me.memberships.find(held => held.orgId === orgId);
    return membership
      ? {status: 'signedIn', membership, ...common}
      : {status: 'choosingOrganisation', ...common};
  }

  function present(): Account | undefined {
    const now = state.get();
    return 'me' in now ? now : undefined;
  }

  function follow(): void {
    const record = stored.get('') ?? BLANK;
    const {account, serverUrl, expired, toRevoke} = record;
    clock ??= record.clock;

    const last = present()?.signInId;
    if (last && last !== account?.id) keepers.get(last)?.end();
    for (const issued of toRevoke.filter(({id}) => !revoking.has(id))) {
      revoking.add(issued.id);
      void revoke(issued);
    }

    const {id, me, orgId} = account ?? {};
    const visible = [id, me, orgId, serverUrl, expired];
    if (sameJson(visible, shown)) return;
    shown = visible;
    state.set(stateOf(record));
  }

  function requireAccount(): Account {
    const account = present();
    if (!account) throw signInEnded();
    return account;
  }

  stored.onChange(follow);
  stored.followOthers();
  return {
    get: state.get,
    subscribe: state.subscribe,
    account: requireAccount,
    now: () => correctTime(runtime.now(), clock),
    reload: () =>
      stored.read('').then(follow, () => {
        if (shown === undefined) state.set({status: 'storageFailed'});
      }),
    setServerUrl: serverUrl => change(record => ({...record, serverUrl})),
    async begin(serverUrl, tokens, me) {
      const last = present();
      if (last?.serverUrl === serverUrl && last.me.email === me.email)
        return changeAccount(last.signInId, account => withMe(account, me));
      const issued = {id: runtime.newId(), serverUrl};
      await keeperOf(issued).keep(tokens);
      const account = withMe({...issued, orgId: null}, me);
      await change(record => ({...withoutAccount(record), serverUrl, account}));
    },
    chooseOrganisation: async orgId =>
      changeAccount(requireAccount().signInId, held => ({...held, orgId})),
    async refreshMe() {
      const {signInId, client} = requireAccount();
      const turn = ++meAsked;
      const me = await client.get({schema: meSchema, path: '/me'});
      if (turn < meAnswered) return;
      meAnswered = turn;
      await changeAccount(signInId, account => withMe(account, me));
    },
    signOut: () => change(withoutAccount),
  };
}
