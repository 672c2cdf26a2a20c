import {
  createOrgChart,
  organisationSchema,
  type Contact,
  type NewUnit,
  type Organisation,
  type OrganisationChange,
  type OrgChart,
  type RoleHolder,
  type Unit,
  type UnitChange,
} from '@crewline/domain';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {CONTACTS, organisationQuery, UNITS} from '../../core/cache/queries';
import {useList, useListChanges} from './useList';

export function useOrganisation(): UseQueryResult<Organisation> {
  return useQuery(organisationQuery(useWorkspace().cache));
}

export function useChangeSettings(): (
  change: OrganisationChange,
) => Promise<void> {
  const {api, queryClient} = useWorkspace().cache;
  return async change => {
    const saved = await api.patch(organisationSchema, '', change);
    queryClient.setQueryData(keys.settings, saved);
    void queryClient.invalidateQueries({queryKey: keys.me});
  };
}

/** Mine, with those above and below them. An admin has the whole tree. */
export function useUnits(): UseQueryResult<Unit[]> {
  return useList(UNITS);
}

export function useUnitChanges(): {
  add(unit: NewUnit): Promise<Unit>;
  change(id: string, change: UnitChange): Promise<Unit>;
} {
  const {save} = useListChanges(UNITS);
  return {
    add: unit => save('post', '', unit),
    change: (id, change) => save('patch', `/${id}`, change),
  };
}

export function useContacts(): UseQueryResult<Contact[]> {
  return useList(CONTACTS);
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
