import type {Submission, SubmissionFilters} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useShallow} from 'zustand/react/shallow';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {countQuery, submissionsQuery} from '../../core/cache/queries';
import {usePagedList, type PagedList} from './usePagedList';
import {useWatchedPart} from './useWatched';

/** As the server has them. The list with only `authorId` set to me is always kept for use offline. */
export function useSubmissions(
  filters: SubmissionFilters,
  enabled = true,
): PagedList<Submission> {
  const {cache} = useWorkspace();
  const list = usePagedList(submissionsQuery(cache, filters), enabled);
  const select = useShallow(() => cache.records.rowsOf(list.rows));
  return {...list, rows: useWatchedPart(cache.records, select)};
}

export function useNeedsActionCount(enabled = true): UseQueryResult<number> {
  const query = countQuery(
    useWorkspace().cache,
    keys.count,
    '/submissions/count',
  );
  return useQuery({...query, enabled});
}
