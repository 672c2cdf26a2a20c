import type {
  NewUnit,
  OrganisationChange,
  Unit,
  UnitChange,
} from '@crewline/domain';
import {useQueryClient} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {withItem} from '../../lib/lists';
import {meKey, organisationKeys} from '../../core/cache/keys';
import {useEditList} from './useEditList';

export function useChangeSettings(): (
  change: OrganisationChange,
) => Promise<void> {
  const {api} = useWorkspace();
  const queryClient = useQueryClient();
  return async change => {
    queryClient.setQueryData(
      organisationKeys.settings,
      await api.organisation.update(change),
    );
    void queryClient.invalidateQueries({queryKey: meKey});
  };
}

interface UnitChanges {
  add(unit: NewUnit): Promise<Unit>;
  change(id: string, change: UnitChange): Promise<Unit>;
}

export function useUnitChanges(): UnitChanges {
  const {api} = useWorkspace();
  const editList = useEditList<Unit>(organisationKeys.units);

  function keep(saved: Unit): Unit {
    editList(units => withItem(units, saved));
    return saved;
  }
  return {
    add: unit => api.units.create(unit).then(keep),
    change: (id, change) => api.units.update(id, change).then(keep),
  };
}
