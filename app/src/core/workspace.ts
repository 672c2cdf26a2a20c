import type {Api} from '../api/createApi';
import {createLive, type Live} from '../api/live/createLive';
import type {Cancel, Runtime} from '../api/runtime';
import {createStore, ignore, stopAll, type Watched} from '../api/store';
import type {Device} from '../device/ports';
import {applyReceipt} from './cache/applyReceipt';
import {createCache, evict} from './cache/createCache';
import {dropUnreadable} from './cache/dropUnreadable';
import {followServer} from './cache/followServer';
import {keepEssentials} from './cache/keepEssentials';
import {keys} from './cache/keys';
import {
  cachePrefix,
  createPersister,
  type CacheDevice,
} from './cache/persister';
import type {Cache} from './cache/queries';
import {createRefresher} from './cache/refresher';
import type {Outbox} from './outbox/createOutbox';
import type {Drafts} from './outbox/drafts/createDrafts';
import type {Session, SignedIn} from './people/session';

const SAVE_AFTER_MS = 100;

/** What runs for each membership of a sign-in, with or without a screen. */
export interface MemberParts {
  api: Api;
  outbox: Outbox;
  drafts: Drafts;
}

/** What screens need beyond that. It runs for the member on screen alone. */
export interface Workspace extends MemberParts {
  live: Live;
  cache: Cache;
  /** True until the stored cache has been read. */
  restoring: Watched<boolean>;
  /** Checks that the server is still heard. */
  catchUp(): void;
  stop(): void;
}

export type WorkspaceDevice = CacheDevice & Pick<Device, 'network'>;

export function createWorkspace(
  device: WorkspaceDevice,
  runtime: Runtime,
  session: Session,
  {signInId, serverUrl, membership: {orgId, memberId}}: SignedIn,
  member: MemberParts,
): Workspace {
  const live = createLive(member.api, orgId, runtime);
  const cache = createCache(member.api);
  const {queryClient} = cache;
  const refresh = createRefresher(queryClient, runtime);
  const following = followServer(queryClient, refresh, live, runtime);
  const prefix = cachePrefix(signInId, memberId);
  const persister = createPersister(cache, device, prefix, () => running);
  const restoring = createStore(true);
  let running = true;
  let cancelSave: Cancel | null = null;

  function saveSoon(): void {
    cancelSave ??= runtime.after(SAVE_AFTER_MS, () => {
      evict(cache, memberId);
      cancelSave = null;
      persister.save().catch(ignore);
    });
  }

  const stops = [
    following.stop,
    member.outbox.onReceipt(receipt => applyReceipt(cache, refresh, receipt)),
    live.start(),
    device.network.watch(serverUrl, online => {
      if (online && live.get() === 'offline') following.pollSoon();
      live.setOnline(online);
    }),
    () => (running = false),
  ];

  void persister.restore().then(() => {
    if (!running) return;
    stops.push(
      queryClient.getQueryCache().subscribe(({type}) => {
        if (['updated', 'removed', 'observerRemoved'].includes(type))
          saveSoon();
      }),
      cache.records.subscribe(saveSoon),
      keepEssentials(cache, memberId, session.refreshMe),
      dropUnreadable(cache, refresh, session),
    );
    restoring.set(false);
  });

  return {
    ...member,
    live,
    cache,
    restoring,
    catchUp() {
      live.check();
      following.pollSoon();
      // No revision of this organisation tells of joining another.
      refresh({queryKey: keys.me, stale: true});
    },
    stop: stopAll(stops),
  };
}
