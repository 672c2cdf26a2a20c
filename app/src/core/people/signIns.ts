import {meSchema, type Me, type Tokens} from '@crewline/domain';
import type {Device} from '../../device/ports';
import {createClient} from '../../api/http/client';
import {createTransport, type Transport} from '../../api/http/transport';
import {sameJson} from '../../api/json';
import type {Runtime} from '../../api/runtime';
import {createStore, ignore, type Watched} from '../../api/store';
import {bearer, createCredentials} from './credentials';
import {createRefreshToken} from './refreshToken';
import {correctTime, type ClockReading} from './serverClock';
import {
  createSessionStorage,
  withMe,
  withoutAccount,
  type Issued,
  type SessionRecord,
  type SessionStorage,
} from './sessionRecord';
import type {SessionState, SignIn} from './sessionState';

export type SessionDevice = Pick<
  Device,
  'fixedServerUrl' | 'storage' | 'secrets' | 'instances'
>;

const REVOKE_RETRY_MS = 60_000;

export interface SignIns extends Omit<SessionStorage, 'read'> {
  state: Watched<SessionState>;
  reload(): Promise<void>;
  now(): number;
  whoHolds(transport: Transport, tokens: Tokens): Promise<Me>;
  /** Signs this person in, and whoever was signed in out. */
  begin(serverUrl: string, tokens: Tokens, me: Me): Promise<void>;
}

/** Turns the stored record into the session's state, and begins and ends sign-ins to match it. */
export function createSignIns(
  device: SessionDevice,
  runtime: Runtime,
): SignIns {
  const state = createStore<SessionState>({status: 'starting'});
  const storage = createSessionStorage(device, follow);
  const revoking = new Set<string>();
  let signIn: SignIn | null = null;
  let justIssued: {id: string; accessToken: string} | null = null;
  let clock: ClockReading | null = null;
  let shown: unknown;

  function open(issued: Issued): SignIn {
    const {id, serverUrl} = issued;
    const transport = createTransport(serverUrl, runtime);
    const credentials = createCredentials({
      refreshToken: createRefreshToken(issued, device, runtime),
      runtime,
      onClockReading(reading) {
        clock = reading;
        storage.change(record => ({...record, clock})).catch(ignore);
      },
      onExpired: () =>
        void storage
          .change(record =>
            record.account?.id === id
              ? {...withoutAccount(record), expired: true}
              : record,
          )
          .catch(ignore),
    });
    if (justIssued?.id === id) credentials.hold(justIssued.accessToken);
    const client = createClient(transport, credentials);
    return {id, transport, credentials, client};
  }

  async function revoke(issued: Issued): Promise<void> {
    revoking.add(issued.id);
    try {
      await createRefreshToken(issued, device, runtime).revoke();
      await storage.change(record => ({
        ...record,
        toRevoke: record.toRevoke.filter(({id}) => id !== issued.id),
      }));
    } catch {
      runtime.after(REVOKE_RETRY_MS, () => void revoke(issued));
    }
  }

  function stateOf({account, serverUrl, expired}: SessionRecord): SessionState {
    if (!account || !signIn) {
      return {
        status: 'signedOut',
        serverUrl: device.fixedServerUrl ?? serverUrl,
        expired,
      };
    }
    const {me, orgId} = account;
    const common = {serverUrl: account.serverUrl, me, signIn};
    const membership = me.memberships.find(held => held.orgId === orgId);
    return membership
      ? {status: 'signedIn', membership, ...common}
      : {status: 'choosingOrganisation', ...common};
  }

  function follow(record: SessionRecord): void {
    const {account, serverUrl, expired, toRevoke} = record;
    clock ??= record.clock;
    if (signIn?.id !== account?.id) {
      signIn?.credentials.end();
      signIn = account && open(account);
    }
    for (const issued of toRevoke) {
      if (!revoking.has(issued.id)) void revoke(issued);
    }

    const visible = [
      account?.id,
      account?.me,
      account?.orgId,
      serverUrl,
      expired,
    ];
    if (sameJson(visible, shown)) return;
    shown = visible;
    state.set(stateOf(record));
  }

  return {
    state,
    change: storage.change,
    followOthers: storage.followOthers,
    reload: () =>
      storage.read().catch(() => {
        if (shown === undefined) state.set({status: 'storageFailed'});
      }),
    now: () => correctTime(runtime.now(), clock),
    whoHolds: (transport, {accessToken}) =>
      transport.send(meSchema, {
        method: 'GET',
        path: '/me',
        headers: bearer(accessToken),
      }),

    async begin(serverUrl, {accessToken, refreshToken}, me) {
      const issued = {id: runtime.newId(), serverUrl};
      await createRefreshToken(issued, device, runtime).keep(refreshToken);
      justIssued = {id: issued.id, accessToken};
      await storage
        .change(record => ({
          ...withoutAccount(record),
          serverUrl,
          account: withMe({...issued, orgId: null}, me),
        }))
        .finally(() => (justIssued = null));
    },
  };
}
