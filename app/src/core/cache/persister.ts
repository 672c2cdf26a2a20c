import {submissionDetailSchema, type Submission} from '@crewline/domain';
import type {Query, QueryKey} from '@tanstack/query-core';
import {shallow} from 'zustand/vanilla/shallow';
import {loose} from '../../api/http/loose';
import {ignore} from '../../api/store';
import type {Device} from '../../device/ports';
import {isUnder, keys} from './keys';
import {firstPageOnly, isPaged, mapPages, type Pages} from './pages';
import type {Cache} from './queries';
import {refsIn, type RecordRef} from './records';

export type CacheDevice = Pick<Device, 'cache' | 'instances'>;

/** One answer as the server gave it, records included, so that it opens by itself. */
interface StoredQuery {
  queryKey: QueryKey;
  state: {data: unknown; dataUpdatedAt: number};
  etag?: string;
}

const LOCK = 'cache';
const STORED = [
  keys.organisation,
  keys.templates,
  keys.submissions,
  keys.alerts,
];

/** Raise the version only if a stored answer can no longer be opened. Older caches are then cleared. */
export function cachePrefix(signInId: string, memberId: string): string {
  return `v1/${signInId}/${memberId}/`;
}

export function clearOtherCaches(
  {cache, instances}: CacheDevice,
  keptPrefixes: () => string[],
): Promise<unknown> {
  return instances.exclusive(LOCK, async () => {
    const others = (await cache.keys()).filter(
      key => !keptPrefixes().some(prefix => key.startsWith(prefix)),
    );
    return Promise.all(others.map(key => cache.remove(key)));
  });
}

/** One key a query, so that a save writes only what changed and one bad entry spoils no other. */
export function createPersister(
  cache: Cache,
  {cache: store, instances}: CacheDevice,
  prefix: string,
  isOpen: () => boolean,
): {restore(): Promise<unknown>; save(): Promise<void>} {
  const {queryClient, records} = cache;
  /** The objects that each stored text was made from. */
  const written = new Map<string, unknown[]>();

  function pack({queryKey, state}: Query): [StoredQuery, unknown[]] {
    let data = firstPageOnly(state.data);
    const answer = (isPaged(data) ? data.pages[0] : data) as object;
    const rows = records.rowsOf(refsIn(queryKey, data));
    const etag = cache.etags.get(answer);
    if (isUnder(queryKey, keys.lists))
      data = mapPages(data as Pages<RecordRef>, () => rows);
    if (isUnder(queryKey, keys.histories)) data = {...rows[0], ...answer};
    const {dataUpdatedAt} = state;
    return [
      {queryKey, state: {data, dataUpdatedAt}, etag},
      [answer, etag, ...rows],
    ];
  }

  async function read(key: string): Promise<void> {
    const text = (await store.get(key)) ?? '';
    const {queryKey, state, etag} = JSON.parse(text) as StoredQuery;
    let {data} = state;
    if (isUnder(queryKey, keys.lists))
      data = mapPages(data as Pages<RecordRef>, rows =>
        records.hold(rows as Submission[]),
      );
    if (isUnder(queryKey, keys.histories))
      data = records.holdDetail(loose(submissionDetailSchema).parse(data));
    if (etag)
      cache.etags.set((isPaged(data) ? data.pages[0] : data) as object, etag);

    const query = queryClient.getQueryCache().build(queryClient, {queryKey});
    if (query.state.data !== undefined) return;
    query.setData(data, {updatedAt: state.dataUpdatedAt, manual: true});
    query.invalidate();
    written.set(key, pack(query)[1]);
  }

  async function write(): Promise<void> {
    if (!isOpen()) return;
    const queries = queryClient.getQueryCache().findAll({
      predicate: ({queryKey, state}) =>
        state.data !== undefined && isUnder(queryKey, ...STORED),
    });
    const packed = new Map(
      queries.map(query => [prefix + query.queryHash, pack(query)]),
    );
    for (const key of [...written.keys()].filter(old => !packed.has(old)))
      await store.remove(key).then(() => written.delete(key), ignore);
    for (const [key, [stored, sources]] of packed) {
      if (shallow(written.get(key), sources)) continue;
      await store
        .set(key, JSON.stringify(stored))
        .then(() => written.set(key, sources), ignore);
    }
  }

  return {
    async restore() {
      const stored = await store.keys().catch(() => []);
      return Promise.allSettled(
        stored.filter(key => key.startsWith(prefix)).map(read),
      );
    },
    save: () => instances.exclusive(LOCK, write),
  };
}
