import {
  meSchema,
  type Me,
  type Membership,
  type Tokens,
} from '@crewline/domain';
import * as z from 'zod';
import {signInEnded} from '../../api/http/apiError';
import type {Client} from '../../api/http/client';
import {sameJson} from '../../api/json';
import type {Runtime} from '../../api/runtime';
import {createStore, ignore, stopAll, type Watched} from '../../api/store';
import type {Device} from '../../device/ports';
import {createCollection} from '../collection';
import {createTabValue} from '../tabValue';
import {createDeviceLock, type DeviceLock} from './deviceLock';
import {correctTime, type ClockReading} from './serverClock';
import {
  accountsIn,
  afterEnd,
  afterExpiry,
  afterSignIn,
  afterSignOut,
  BLANK,
  isSamePerson,
  recordSchema,
  withAccount,
  withMe,
  type Issued,
  type SessionRecord,
  type Sharer,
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

/** `leftAtMs` is set once they have signed out, while their outboxes finish. */
export type HeldAccount = Account & {leftAtMs?: number};

/** The person at the device. */
interface Present extends Account {
  /** On a shared device, no other screen opens while it is `needed`. */
  pin: 'none' | 'needed' | 'set';
  /** Nobody else is listed on the device. */
  isAlone: boolean;
}

/** All that a locked device shows of someone. */
export interface ListedPerson {
  signInId: string;
  serverUrl: string;
  name: string;
  email: string;
  needsSignIn: boolean;
}

export interface SignedIn extends Present {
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
  /** A shared device that nobody is using. */
  | {
      status: 'locked';
      serverUrl: string | null;
      people: ListedPerson[];
      /** Rises each time that it is left alone. */
      timesIdle: number;
    }
  /** Also the state of a person with no active membership. */
  | ({status: 'choosingOrganisation'} & Present)
  | SignedIn;

/** Who is signed in on this device. It opens from storage with no signal, and follows other tabs. */
export interface Session extends Watched<SessionState> {
  reload(): Promise<void>;
  /** The device's time in milliseconds, corrected by the last known server offset. */
  now(): number;
  /** The person at the device. Throws when there is none. */
  account(): Account;
  /** Everyone whose outboxes this device sends. It changes before the state does. */
  accounts: Watched<HeldAccount[]>;
  /** The person at the device, also behind the lock, until they hand it over. It changes before the state does. */
  holder: Watched<Account | undefined>;
  lock: DeviceLock;
  /** Where a phone signs in next. Takes a `url` from `readServerAddress`. */
  setServerUrl(serverUrl: string): Promise<void>;
  /** Signs this person in, and unless the device is shared, anyone else out. If they are at it already, only `me` is taken. */
  begin(serverUrl: string, tokens: Tokens, me: Me): Promise<void>;
  chooseOrganisation(orgId: string): Promise<void>;
  refreshMe(): Promise<void>;
  /** Works offline, by default on the person at the device. What they have queued goes on being sent. */
  signOut(signInId?: string): Promise<void>;
  /** Stops a sign-in for good. Its server is told as soon as it can be. */
  end(signInId: string): Promise<void>;
  /** Follows storage no longer, and sends for nobody. */
  stop(): void;
}

export type SessionDevice = Pick<
  Device,
  'fixedServerUrl' | 'storage' | 'secrets' | 'instances' | 'tab'
>;

function listed({id, serverUrl, me, orgId, pin}: Sharer): ListedPerson {
  const {memberships, email} = me;
  const held = memberships.find(one => one.orgId === orgId) ?? memberships[0];
  const name = held?.name ?? email;
  return {signInId: id, serverUrl, name, email, needsSignIn: !pin};
}

export function createSession(
  device: SessionDevice,
  runtime: Runtime,
): Session {
  const state = createStore<SessionState>({status: 'starting'});
  const stored = createCollection(device, 'session', recordSchema);
  // Each tab keeps its organisation. The stored one is where a new tab starts.
  const opened = createTabValue(
    device,
    'organisation',
    z.object({id: z.string(), orgId: z.string()}),
  );
  const accounts = createStore<HeldAccount[]>([]);
  const holder = createStore<Account | undefined>(undefined);
  const lock = createDeviceLock({stored, runtime, onChange: follow});
  const keepers = new Map<string, TokenKeeper>();
  const revoking = new Set<string>();
  let clock: ClockReading | null = null;
  let shown: unknown;
  let sending: unknown;
  let stopped = false;
  let meAsked = 0;
  let meAnswered = 0;

  const now = (): number => correctTime(runtime.now(), clock);

  async function change(
    edit: (record: SessionRecord) => SessionRecord,
  ): Promise<void> {
    await stored.change('', (record = BLANK) => {
      const next = edit(record);
      return sameJson(next, record) ? undefined : next;
    });
  }

  function takeMe(id: string, me: Me): Promise<void> {
    return change(record => withAccount(record, id, held => withMe(held, me)));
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
          void change(record => afterExpiry(record, issued.id)).catch(ignore),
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
      runtime.after(REVOKE_RETRY_MS, () => stopped || void revoke(issued));
    }
  }

  function accountOf({id, serverUrl, me}: StoredAccount): Account {
    const {client} = keeperOf({id, serverUrl});
    return {signInId: id, serverUrl, me, client};
  }

  function stateOf(record: SessionRecord): SessionState {
    const {sharers, expired} = record;
    const sharer = lock.unlocked();
    const account = record.account ?? sharer;
    if (!account) {
      const serverUrl = device.fixedServerUrl ?? record.serverUrl;
      if (!sharers) return {status: 'signedOut', serverUrl, expired};
      const people = sharers.map(listed);
      return {status: 'locked', serverUrl, people, timesIdle: lock.timesIdle()};
    }
    const common: Present = {
      ...accountOf(account),
      pin: sharer ? (sharer.pin ? 'set' : 'needed') : 'none',
      isAlone: !sharers || sharers.length === 1,
    };
    const kept = opened.get();
    const {orgId} = kept?.id === account.id ? kept : account;
    const membership = account.me.memberships.find(
      held => held.orgId === orgId,
    );
    return membership
      ? {status: 'signedIn', membership, ...common}
      : {status: 'choosingOrganisation', ...common};
  }

  function present(): Account | undefined {
    const now = state.get();
    return 'me' in now ? now : undefined;
  }

  function followAccounts(record: SessionRecord): void {
    const held = accountsIn(record).filter(({expired}) => !expired);
    const next = held.map(({id, me, leftAtMs}) => [id, me, leftAtMs]);
    if (sameJson(next, sending)) return;
    sending = next;
    for (const {signInId} of accounts.get())
      if (!held.some(({id}) => id === signInId)) keepers.get(signInId)?.end();
    accounts.set(
      held.map(one => ({...accountOf(one), leftAtMs: one.leftAtMs})),
    );
  }

  function follow(): void {
    const record = stored.get('') ?? BLANK;
    clock ??= record.clock;

    followAccounts(record);
    const holderId = record.account?.id ?? record.unlockedId;
    holder.set(accounts.get().find(({signInId}) => signInId === holderId));
    for (const issued of record.toRevoke.filter(({id}) => !revoking.has(id))) {
      revoking.add(issued.id);
      void revoke(issued);
    }

    const next = stateOf(record);
    const visible = {...next, client: null};
    if (sameJson(visible, shown)) return;
    shown = visible;
    if (next.status === 'signedIn')
      opened.set({id: next.signInId, orgId: next.membership.orgId});
    state.set(next);
  }

  function requireAccount(): Account {
    const account = present();
    if (!account) throw signInEnded();
    return account;
  }

  const stopFollowing = stopAll([
    stored.onChange(follow),
    stored.followOthers(),
  ]);
  return {
    get: state.get,
    subscribe: state.subscribe,
    account: requireAccount,
    accounts,
    holder,
    lock,
    now,
    reload: () =>
      stored.read('').then(follow, () => {
        if (shown === undefined) state.set({status: 'storageFailed'});
      }),
    setServerUrl: serverUrl => change(record => ({...record, serverUrl})),
    async begin(serverUrl, tokens, me) {
      const last = present();
      if (last && isSamePerson(last, {serverUrl, me}))
        return takeMe(last.signInId, me);
      const issued = {id: runtime.newId(), serverUrl};
      await keeperOf(issued).keep(tokens);
      const account = {...issued, ...withMe({orgId: null}, me)};
      const add = (record: SessionRecord): SessionRecord =>
        afterSignIn(record, account, now());
      // If someone else has unlocked while this was on its way, they must not be asked for its PIN.
      await (state.get().status === 'locked'
        ? lock.admit(issued.id, add)
        : change(add));
    },
    async chooseOrganisation(orgId) {
      const {signInId} = requireAccount();
      await change(record => withAccount(record, signInId, () => ({orgId})));
      opened.set({id: signInId, orgId});
      follow();
    },
    async refreshMe() {
      const {signInId, client} = holder.get() ?? requireAccount();
      const turn = ++meAsked;
      const me = await client.get({schema: meSchema, path: '/me'});
      if (turn < meAnswered) return;
      meAnswered = turn;
      await takeMe(signInId, me);
    },
    signOut: (id = present()?.signInId) =>
      change(record => afterSignOut(record, id, now())),
    stop() {
      stopped = true;
      stopFollowing();
      accounts.set([]);
    },
    end: id => change(record => afterEnd(record, id)),
  };
}
