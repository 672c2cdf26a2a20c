import type {Trends, TrendsQuery} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';

const keys = {of: (query: TrendsQuery) => ['trends', query]} as const;

/** For managers and admins. No event says when the figures change, so each visit asks again. */
export function useTrends(query: TrendsQuery): UseQueryResult<Trends> {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: keys.of(query),
    queryFn: () => api.reports.trends(query),
    staleTime: 0,
  });
}
