import {submissionDetailSchema, type Submission} from '@crewline/domain';
import type {Query, QueryKey} from '@tanstack/query-core';
import {shallow} from 'zustand/vanilla/shallow';
import {loose} from '../../api/http/loose';
import {ignore} from '../../api/store';
import type {Device} from '../../device/ports';
import {isUnder, keys} from './keys';
import {firstPageOnly, isPaged, mapPages, type Pages} from './pages';
import type {Cache} from './queries';
import {refsIn, rowsIn, type RecordRef} from './records';

export type CacheDevice = Pick<Device, 'cache' | 'instances'>;

/** One answer as the server gave it, records included, so that it opens by itself. */
interface StoredQuery {
  queryKey: QueryKey;
  state: {data: unknown; dataUpdatedAt: number};
  etag?: string;
}

/** What a stored text was made from. While each is the same object, it need not be written again. */
type Sources = [answer: object, etag: string | undefined, ...Submission[]];

const LOCK = 'cache';
const STORED = [
  keys.organisation,
  keys.templates,
  keys.submissions,
  keys.tasks,
  keys.alerts,
];

function answerIn(data: unknown): object {
  return (isPaged(data) ? data.pages[0] : data) as object;
}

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
  const written = new Map<string, Sources>();

  function sourcesOf({queryKey, state}: Query): Sources {
    const data = firstPageOnly(state.data);
    const answer = answerIn(data);
    const rows = records.rowsOf(refsIn(queryKey, data));
    return [answer, cache.etags.get(answer), ...rows];
  }

  function pack(
    {queryKey, state}: Query,
    [answer, etag, ...rows]: Sources,
  ): StoredQuery {
    let data = firstPageOnly(state.data);
    if (isUnder(queryKey, keys.lists))
      data = mapPages(data as Pages<RecordRef>, () => rows);
    if (isUnder(queryKey, keys.histories)) data = {...rows[0], ...answer};
    return {queryKey, state: {data, dataUpdatedAt: state.dataUpdatedAt}, etag};
  }

  async function read(key: string): Promise<void> {
    const text = (await store.get(key)) ?? '';
    const {queryKey, state, etag} = JSON.parse(text) as StoredQuery;
    let {data} = state;
    if (isUnder(queryKey, keys.lists))
      data = mapPages(data as Pages<RecordRef>, page =>
        records.hold(page as Submission[]),
      );
    if (isUnder(queryKey, keys.histories))
      data = records.holdDetail(loose(submissionDetailSchema).parse(data));
    const rows = rowsIn(queryKey, answerIn(state.data));
    cache.etags.set(answerIn(data), etag, rows);

    const query = queryClient.getQueryCache().build(queryClient, {queryKey});
    if (query.state.data !== undefined) return;
    query.setData(data, {updatedAt: state.dataUpdatedAt, manual: true});
    query.invalidate();
    written.set(key, sourcesOf(query));
  }

  async function write(): Promise<void> {
    if (!isOpen()) return;
    const queries = queryClient.getQueryCache().findAll({
      predicate: ({queryKey, state}) =>
        state.data !== undefined &&
        isUnder(queryKey, ...STORED) &&
        !isUnder(queryKey, keys.searches),
    });
    const gone = new Set(written.keys());
    const changed = queries.flatMap(query => {
      const key = prefix + query.queryHash;
      const sources = sourcesOf(query);
      gone.delete(key);
      if (shallow(written.get(key), sources)) return [];
      return {key, sources, text: JSON.stringify(pack(query, sources))};
    });
    for (const key of gone)
      await store.remove(key).then(() => written.delete(key), ignore);
    for (const {key, sources, text} of changed)
      await store.set(key, text).then(() => written.set(key, sources), ignore);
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
