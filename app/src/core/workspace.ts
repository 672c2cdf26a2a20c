import type {Membership} from '@crewline/domain';
import type {QueryClient} from '@tanstack/react-query';
import {persistQueryClientRestore} from '@tanstack/react-query-persist-client';
import {createApi, type Api} from '../api/createApi';
import {createLive, type Live} from '../api/live/createLive';
import type {Runtime} from '../api/runtime';
import type {Session} from './people/createSession';
import type {SignedIn} from './people/sessionState';
import {createStore, type Watched} from '../api/store';
import type {Device, Unsubscribe} from '../device/ports';
import {createOutbox, type Outbox} from './outbox/createOutbox';
import type {Drafts} from './outbox/drafts/createDrafts';
import {cachePrefix, createCachePersister} from './cache/cachePersister';
import {dropUnreadable} from './cache/dropUnreadable';
import {EVERYTHING, followServer} from './cache/followServer';
import {keepEssentials} from './cache/keepEssentials';
import {applyReceipt} from './cache/applyReceipt';
import {persistCache} from './cache/persistCache';
import {createQueryClient} from './cache/queryClient';
import {createRefresher} from './cache/refresher';

type WorkspaceDevice = Pick<
  Device,
  'storage' | 'cache' | 'files' | 'photos' | 'instances' | 'network' | 'upload'
>;

/** All that belongs to one member's sign-in. The next person gets a new one. */
export interface Workspace {
  api: Api;
  outbox: Outbox;
  /** This one, and those of the person's other organisations. */
  outboxes: Outbox[];
  drafts: Drafts;
  live: Live;
  queryClient: QueryClient;
  /** True until the stored cache has been read. */
  restoring: Watched<boolean>;
  /** Nothing is read, sent or timed before this. */
  start(): Unsubscribe;
  /** The app has come to the front. */
  resume(): void;
}

export function createWorkspace(
  device: WorkspaceDevice,
  session: Session,
  first: SignedIn,
  runtime: Runtime,
): Workspace {
  const {signIn, serverUrl} = first;
  const {orgId, memberId} = first.membership;
  const {api, outbox, drafts} = partsFor(first.membership);
  // What this person queued in another of their organisations must not wait for their return to it.
  const outboxes = first.me.memberships.map(held =>
    held.memberId === memberId ? outbox : partsFor(held).outbox,
  );
  const live = createLive(signIn, orgId, runtime);
  const queryClient = createQueryClient();
  const refresh = createRefresher(queryClient, runtime);
  const restoring = createStore(true);

  function partsFor(
    held: Membership,
  ): Pick<Workspace, 'api' | 'outbox' | 'drafts'> {
    const owner = {serverUrl, orgId: held.orgId, memberId: held.memberId};
    const api = createApi(signIn, held.orgId, device.upload, runtime);
    return {
      api,
      ...createOutbox({device, owner, api, runtime, now: session.now}),
    };
  }

  function sendNow(): void {
    for (const each of outboxes) void each.sendNow();
  }

  function present(): SignedIn | null {
    const state = session.get();
    const mine =
      state.status === 'signedIn' &&
      state.signIn === signIn &&
      state.membership.memberId === memberId;
    return mine ? state : null;
  }

  function catchUp(): void {
    sendNow();
    if (live.get() !== 'live') refresh(EVERYTHING);
  }

  function followNetwork(): Unsubscribe {
    let wasOnline = true;
    return device.network.watch(serverUrl, online => {
      live.setOnline(online);
      if (online && !wasOnline) catchUp();
      wasOnline = online;
    });
  }

  function keepCacheFresh(): Unsubscribe[] {
    return [
      followServer(queryClient, refresh, live, runtime),
      keepEssentials(queryClient, api, memberId, session.refreshMe),
      dropUnreadable(queryClient, refresh, {
        get: () => ({
          id: memberId,
          roles: (present() ?? first).membership.roles,
        }),
        subscribe: session.subscribe,
      }),
    ];
  }

  function start(): Unsubscribe {
    let running = true;
    const persister = createCachePersister(
      device,
      cachePrefix(signIn.id, memberId),
      () => present() !== null,
    );
    const stops = [
      outbox.onReceipt(receipt => {
        const {me, membership} = present() ?? first;
        applyReceipt(queryClient, refresh, receipt, {
          email: me.email,
          phone: membership.phone,
        });
      }),
      live.onEvent(({type}) => type === 'refetch' && sendNow()),
      ...outboxes.map(each => each.start()),
      live.start(),
      followNetwork(),
    ];

    void persistQueryClientRestore({
      queryClient,
      persister,
      maxAge: Infinity,
    }).finally(() => {
      if (!running) return;
      stops.push(
        persistCache(queryClient, persister, runtime),
        ...keepCacheFresh(),
      );
      restoring.set(false);
    });
    return () => {
      running = false;
      stops.forEach(stop => stop());
    };
  }

  return {
    api,
    outbox,
    outboxes,
    drafts,
    live,
    queryClient,
    restoring,
    start,
    resume() {
      live.check();
      catchUp();
    },
  };
}
