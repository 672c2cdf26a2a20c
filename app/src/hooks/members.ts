import type {Member} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useWorkspace} from '../contexts/WorkspaceContext';

const keys = {all: ['members']} as const;

/** For admins. */
export function useMembers(): UseQueryResult<Member[]> {
  const {api} = useWorkspace();
  return useQuery({queryKey: keys.all, queryFn: api.members.list});
}
