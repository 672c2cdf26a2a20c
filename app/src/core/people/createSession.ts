import {meSchema, type Me} from '@crewline/domain';
import * as z from 'zod';
import {signInEnded} from '../../api/http/apiError';
import {sameJson} from '../../api/json';
import type {Runtime} from '../../api/runtime';
import {createStore, ignore, stopAll} from '../../api/store';
import type {Device} from '../../device/ports';
import {createCollection} from '../collection';
import {createTabValue} from '../tabValue';
import {createDeviceLock} from './deviceLock';
import {correctTime, type ClockReading} from './serverClock';
import type {
  Account,
  HeldAccount,
  ListedPerson,
  Present,
  Session,
  SessionState,
} from './session';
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
