import type {
  Submission,
  SubmissionDetail,
  SubmissionFilters,
} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {submissionKeys} from '../../core/cache/keys';
import {submissionQuery, submissionsQuery} from '../../core/cache/queries';
import {useQueuedReport} from './useOutbox';
import {usePagedList, type PagedList} from './usePagedList';
import {useWatchedPart} from './useWatched';

/** The list with only `authorId` set to me is always kept for use offline. */
export function useSubmissions(
  filters: SubmissionFilters,
  enabled = true,
): PagedList<Submission> {
  return usePagedList(submissionsQuery(useWorkspace().api, filters), enabled);
}

export function useNeedsActionCount(enabled = true): UseQueryResult<number> {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: submissionKeys.count,
    queryFn: api.submissions.countNeedingAction,
    enabled,
  });
}

/**
 * Stays pending while the report is in my outbox. Just after it is sent, the record has no
 * `events`: its history has not been fetched yet.
 */
export function useSubmission(id: string): UseQueryResult<SubmissionDetail> {
  const {api, outbox} = useWorkspace();
  const outboxRead = useWatchedPart(outbox, ({status}) => status !== 'loading');
  const queued = useQueuedReport(id);
  return useQuery({
    ...submissionQuery(api, id.toLowerCase()),
    enabled: outboxRead && !queued,
  });
}
