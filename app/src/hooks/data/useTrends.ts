import {trendsSchema, type Trends, type TrendsQuery} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';

/** For managers and admins. No event says when the figures change, so each visit asks again. */
export function useTrends(
  query: TrendsQuery,
  enabled: boolean,
): UseQueryResult<Trends> {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: ['trends', query],
    queryFn: () => api.get({schema: trendsSchema, path: '/trends', query}),
    staleTime: 0,
    enabled,
  });
}
