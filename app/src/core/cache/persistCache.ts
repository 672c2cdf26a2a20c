import type {Query, QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientSave,
  type Persister,
} from '@tanstack/react-query-persist-client';
import type {Cancel, Runtime} from '../../api/runtime';
import {ignore} from '../../api/store';
import type {Unsubscribe} from '../../device/ports';
import {
  alertKeys,
  organisationKeys,
  submissionKeys,
  templateKeys,
} from './keys';
import {editCached, firstPageOnly} from './pages';

const SAVE_AFTER_MS = 100;
/** Beyond those that a screen or `keepEssentials` is using. */
export const IDLE_QUERIES_KEPT = 150;

const STORED_ROOTS: unknown[] = [
  organisationKeys,
  templateKeys,
  submissionKeys,
  alertKeys,
].map(keys => keys.all[0]);

function shouldDehydrateQuery({queryKey, state}: Query): boolean {
  return state.data !== undefined && STORED_ROOTS.includes(queryKey[0]);
}

/** Bounds the cache and saves it, shortly after each change. */
export function persistCache(
  queryClient: QueryClient,
  persister: Persister,
  runtime: Runtime,
): Unsubscribe {
  const cache = queryClient.getQueryCache();
  let cancelSave: Cancel | null = null;

  function save(): void {
    const idle = cache
      .findAll({
        fetchStatus: 'idle',
        predicate: query => query.getObserversCount() === 0,
      })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
    for (const query of idle.splice(IDLE_QUERIES_KEPT)) cache.remove(query);
    for (const query of idle) editCached(queryClient, query, firstPageOnly);
    cancelSave = null;
    persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {shouldDehydrateQuery},
    }).catch(ignore);
  }

  const stopWatching = cache.subscribe(({type}) => {
    if (type === 'updated' || type === 'removed' || type === 'observerRemoved')
      cancelSave ??= runtime.after(SAVE_AFTER_MS, save);
  });
  return () => {
    stopWatching();
    cancelSave?.();
  };
}
