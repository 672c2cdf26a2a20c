import {
  cleanText,
  LIMITS,
  pageOf,
  taskOwnerSchema,
  type TaskOwner,
} from '@crewline/domain';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {keys} from '../../core/cache/keys';
import {listAt} from '../../core/cache/queries';
import {useList} from './useList';
import {useContacts} from './useOrganisation';

const PATH = '/task-owners';
/** A crew and its neighbours. Anyone further is found by asking the server. */
const NEAREST = 100;
const pageSchema = pageOf(taskOwnerSchema);

/** The members nearest to a unit, which the device keeps so that a task can be given with no signal. */
export function useNearestOwners(
  unitId: string,
  enabled = true,
): TaskOwner[] | undefined {
  const list = listAt(PATH, taskOwnerSchema, [...keys.taskOwners, unitId], {
    query: {unitId, limit: NEAREST},
    staleTime: Infinity,
  });
  return useList(list, enabled).data;
}

interface FoundOwners {
  /** Nearest first. They have yet to be matched against the search. */
  owners: TaskOwner[];
  /** Whether the server has had its say on who else matches. */
  rest: 'known' | 'asking' | 'unknown';
}

export function useTaskOwners(unitId: string, search: string): FoundOwners {
  const {api, cache} = useWorkspace();
  const nearest = useNearestOwners(unitId);
  const contacts = useContacts().data ?? [];
  const q = cleanText(search).slice(0, LIMITS.name);
  const enabled = !nearest || (q !== '' && nearest.length >= NEAREST);
  const found = useQuery({
    queryKey: ['ownerSearch', unitId, q],
    queryFn: () =>
      api.get({schema: pageSchema, path: PATH, query: {q, unitId}}),
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const standIns = (): TaskOwner[] => [
    ...cache.queryClient
      .getQueriesData<TaskOwner[]>({queryKey: keys.taskOwners})
      .flatMap(([, others = []]) => others),
    ...contacts
      .filter(({active}) => active)
      .map(({id, name}) => ({
        id,
        name,
        unitName: null,
        role: null,
        email: null,
      })),
  ];
  const all = [...(nearest ?? standIns()), ...(found.data?.items ?? [])];
  const owners = all.filter(
    (owner, index) => all.findIndex(({id}) => id === owner.id) === index,
  );
  if (found.isFetching) return {owners, rest: 'asking'};
  return {owners, rest: enabled && found.isError ? 'unknown' : 'known'};
}
