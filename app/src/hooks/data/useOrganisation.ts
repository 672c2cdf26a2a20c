import {
  createOrgChart,
  type Contact,
  type Organisation,
  type OrgChart,
  type RoleHolder,
  type Unit,
} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {
  contactsQuery,
  organisationQuery,
  unitsQuery,
} from '../../core/cache/queries';

export function useOrganisation(): UseQueryResult<Organisation> {
  return useQuery(organisationQuery(useWorkspace().api));
}

export function useUnits(): UseQueryResult<Unit[]> {
  return useQuery(unitsQuery(useWorkspace().api));
}

export function useContacts(): UseQueryResult<Contact[]> {
  return useQuery(contactsQuery(useWorkspace().api));
}

/** The tree with my contacts on it. Undefined until both are known. */
export function useOrgChart(): OrgChart | undefined {
  const units = useUnits().data;
  const contacts = useContacts().data;
  return useMemo(
    () => units && contacts && createOrgChart(units, contacts),
    [units, contacts],
  );
}

/** Me, as the rules of scope and status take a person. */
export function useSelf(): RoleHolder {
  const {memberId, roles} = useWorkspace().membership;
  return useMemo(() => ({id: memberId, roles}), [memberId, roles]);
}
