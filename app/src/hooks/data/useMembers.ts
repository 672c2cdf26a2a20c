import {
  createOrgChart,
  heldRecordsSchema,
  memberSchema,
  type Member,
  type MemberChange,
  type OrgChart,
  type RoleAssignment,
} from '@crewline/domain';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useSession} from '../../contexts/SessionContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {listAt, listQuery} from '../../core/cache/queries';
import {useErrorWords} from '../words/useErrorWords';
import {useList, useListChanges} from './useList';
import {useUnits} from './useOrganisation';

const MEMBERS = listAt('/members', memberSchema, keys.members);

/** For admins. */
export function useMembers(): UseQueryResult<Member[]> {
  return useList(MEMBERS);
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

/** The open records that a member has, by unit. Asked afresh each time, and not kept. */
export function useHeldRecords(
  id: string,
): UseQueryResult<{unitId: string; count: number}[]> {
  const held = listAt(`/members/${id}/held`, heldRecordsSchema, ['held', id]);
  return useQuery({
    ...listQuery(useWorkspace().cache, held),
    staleTime: 0,
    gcTime: 0,
  });
}

interface MemberChanges {
  change(change: MemberChange): Promise<void>;
  setRole(assignment: RoleAssignment): Promise<void>;
  /** A null unit is the admin role above the tree. */
  removeRole(unitId: string | null): Promise<void>;
}

export function useMemberChanges(id: string): MemberChanges {
  const {session} = useSession();
  const {memberId} = useWorkspace().membership;
  const members = useListChanges(MEMBERS);
  const rolePath = (unitId: string | null): string =>
    `/${id}/roles/${unitId ?? 'organisation'}`;

  async function save(...call: Parameters<typeof members.save>): Promise<void> {
    await members.save(...call);
    if (id === memberId) await session.refreshMe();
  }
  return {
    change: change => save('patch', `/${id}`, change),
    setRole: ({unitId, role}) => save('put', rolePath(unitId), {role}),
    removeRole: unitId => save('delete', rolePath(unitId)),
  };
}

interface MemberSetting {
  save(change: MemberChange): void;
  /** The change that is on its way, to show meanwhile. */
  saving: MemberChange | undefined;
  error: string | undefined;
}

/** For a control that saves as soon as it is touched. Quick taps are sent in turn, so the last one stands. */
export function useMemberSetting(id: string): MemberSetting {
  const words = useErrorWords();
  const {mutate, isPending, variables, error} = useMutation({
    mutationFn: useMemberChanges(id).change,
    scope: {id},
  });
  return {
    save: mutate,
    saving: isPending ? variables : undefined,
    error: error ? words.error(error) : undefined,
  };
}
