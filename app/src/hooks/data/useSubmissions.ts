import type {RecordCounts, Submission} from '@crewline/domain';
import {
  hashKey,
  useIsFetching,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useShallow} from 'zustand/react/shallow';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {
  recordCountsQuery,
  submissionsQuery,
  type ListQuery,
  type PageNotes,
} from '../../core/cache/queries';
import {usePagedList, type PagedList} from './usePagedList';
import {useWatchedPart} from './useWatched';

/** As the server has them. The list with only `authorId` set to me is always kept for use offline. */
export function useSubmissions(
  filters: ListQuery,
  enabled = true,
): PagedList<Submission> & {notes: PageNotes[]} {
  const {cache} = useWorkspace();
  const query = submissionsQuery(cache, filters);
  // Searches go one at a time, so a weak link skips whatever is typed over meanwhile.
  const searchesAhead = useIsFetching({
    queryKey: keys.searches,
    predicate: ({queryHash}) =>
      Boolean(filters.q) && queryHash !== hashKey(query.queryKey),
  });
  const list = usePagedList(query, enabled && searchesAhead === 0);
  const select = useShallow(() => cache.records.rowsOf(list.rows));
  return {...list, rows: useWatchedPart(cache.records, select)};
}

/** Every figure about records comes in one request. */
export function useRecordCounts(enabled = true): UseQueryResult<RecordCounts> {
  return useQuery({...recordCountsQuery(useWorkspace().cache), enabled});
}
