import {
  createOrgChart,
  type Member,
  type MemberChange,
  type OrgChart,
  type RoleAssignment,
} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSession} from '../../contexts/SessionContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {withItem} from '../../lib/lists';
import {useUnits} from './useOrganisation';
import {useEditList} from './useEditList';

const keys = {all: ['members']} as const;

/** For admins. */
export function useMembers(): UseQueryResult<Member[]> {
  const {api} = useWorkspace();
  return useQuery({queryKey: keys.all, queryFn: api.members.list});
}

/** The tree with every member in my scope on it. Undefined until both are known. */
export function useMemberChart(): {
  chart: OrgChart<Member> | undefined;
  queries: UseQueryResult[];
} {
  const units = useUnits();
  const members = useMembers();
  const chart = useMemo(
    () =>
      units.data && members.data && createOrgChart(units.data, members.data),
    [units.data, members.data],
  );
  return {chart, queries: [units, members]};
}

interface MemberChanges {
  change(change: MemberChange): Promise<void>;
  setRole(assignment: RoleAssignment): Promise<void>;
  removeRole(unitId: string | null): Promise<void>;
}

export function useMemberChanges(id: string): MemberChanges {
  const {session} = useSession();
  const {api, membership} = useWorkspace();
  const editList = useEditList<Member>(keys.all);

  async function keep(saved: Member): Promise<void> {
    editList(members => withItem(members, saved));
    if (id === membership.memberId) await session.refreshMe();
  }
  return {
    change: change => api.members.update(id, change).then(keep),
    setRole: assignment => api.members.setRole(id, assignment).then(keep),
    removeRole: unitId => api.members.removeRole(id, unitId).then(keep),
  };
}
