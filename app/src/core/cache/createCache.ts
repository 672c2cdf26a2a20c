import {QueryClient} from '@tanstack/query-core';
import type {Api} from '../../api/createApi';
import {createEtags} from './etags';
import {isUnder, keys} from './keys';
import {editCached, firstPageOnly, rowsOf, type Pages} from './pages';
import type {Cache} from './queries';
import {createRecords, refsIn, type RecordRef} from './records';

/** Beyond those that are in use, searches, and the histories of the member's own records. */
export const IDLE_QUERIES_KEPT = 150;

export function createQueryClient(): QueryClient {
  // The network flag can be wrong, so it never holds a request back.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      // A finished mutation holds what was typed, passwords included.
      mutations: {networkMode, gcTime: 1000},
      queries: {
        networkMode,
        staleTime: 30_000,
        // A month offline must lose nothing. `evict` bounds the cache by count.
        gcTime: Infinity,
        // `followServer` decides when to ask again.
        retry: false,
        refetchOnWindowFocus: false,
      },
    },
  });
}

export function createCache(api: Api): Cache {
  const queryClient = createQueryClient();
  const records = createRecords();
  return {api, queryClient, records, etags: createEtags(records)};
}

/** Lets go of what was fetched longest ago, and then of the records that nothing refers to. */
export function evict({queryClient, records}: Cache, authorId: string): void {
  const queries = queryClient.getQueryCache();
  const own = rowsOf(
    queryClient.getQueryData<Pages<RecordRef>>(keys.list({authorId})),
  ).map(({id}) => keys.history(id));
  const idle = queries
    .findAll({fetchStatus: 'idle'})
    .filter(
      query =>
        !query.getObserversCount() &&
        !isUnder(query.queryKey, keys.searches, ...own),
    )
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of idle.splice(IDLE_QUERIES_KEPT)) queries.remove(query);
  for (const query of idle) editCached(queryClient, query, firstPageOnly);

  // A list that is still loading does not refer to its first pages yet.
  if (queryClient.isFetching({queryKey: keys.lists}) > 0) return;
  const refs = queries
    .getAll()
    .flatMap(({queryKey, state}) => refsIn(queryKey, state.data));
  const used = new Set(refs.map(({id}) => id));
  records.drop(({id}) => !used.has(id));
}
