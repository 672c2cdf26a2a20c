import type {Query, QueryClient, QueryFilters} from '@tanstack/query-core';
import type {Runtime} from '../../api/runtime';
import {ignore} from '../../api/store';
import {isPaged} from './pages';

const PAUSE_PER_CHANGE_MS = 80;
const PAUSE_PER_FURTHER_PAGE_MS = 1000;
/** Leaves time for the fetch itself, so that a change shows within 5 s. */
const LONGEST_PAUSE_MS = 2000;

export type Refresh = (filters: QueryFilters) => void;

/** The busier the organisation and the longer the list, the longer the pause. */
function pauseMs({state: {data}}: Query, changes: number): number {
  const furtherPages = isPaged(data) ? data.pages.length - 1 : 0;
  return Math.min(
    changes * PAUSE_PER_CHANGE_MS + furtherPages * PAUSE_PER_FURTHER_PAGE_MS,
    LONGEST_PAUSE_MS,
  );
}

/** Refetches a query at once for a first change, and once more for all that follow within a pause. */
export function createRefresher(
  queryClient: QueryClient,
  runtime: Runtime,
): Refresh {
  /** Changes heard of since each query's last fetch began. */
  const unfetched = new Map<Query, number>();

  async function catchUp(query: Query): Promise<void> {
    while (unfetched.get(query)) {
      // A fetch that is under way may have been answered before the change.
      while (query.promise) await query.promise.catch(ignore);
      const changes = unfetched.get(query) ?? 0;
      unfetched.set(query, 0);
      await queryClient.invalidateQueries({
        predicate: other => other === query,
      });
      await new Promise<void>(resume =>
        runtime.after(pauseMs(query, changes), resume),
      );
    }
    unfetched.delete(query);
  }

  return filters => {
    for (const query of queryClient.getQueryCache().findAll(filters)) {
      if (!query.isActive() && !query.promise) {
        query.invalidate();
        continue;
      }
      const heard = unfetched.get(query);
      unfetched.set(query, (heard ?? 0) + 1);
      if (heard === undefined) void catchUp(query);
    }
  };
}
