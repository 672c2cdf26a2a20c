import {
  holdsAnyRole,
  READING_ROLES,
  RESPONDING_ROLES,
  type SubmissionFilters,
} from '@crewline/domain';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useSetListParams} from '../../../navigation/listAddress';
import {readListParams} from './readListParams';

type ListView = NonNullable<SubmissionFilters['view']>;
export type Filters = Omit<SubmissionFilters, 'view' | 'authorId'>;

export interface ListChoices {
  /** Undefined for a worker, who has one list. */
  view: ListView | undefined;
  /** What the view asks of the server, before any filter. */
  scope: SubmissionFilters;
  filters: Filters;
  isFiltered: boolean;
  setView(view: ListView): void;
  setFilters(filters: Filters): void;
}

export function useListChoices(params: object | undefined): ListChoices {
  const self = useSelf();
  const {view: chosenView, ...filters} = readListParams(params);
  const setParams = useSetListParams();
  const usualView = holdsAnyRole(self, RESPONDING_ROLES)
    ? 'needsAction'
    : 'all';
  const view = holdsAnyRole(self, READING_ROLES)
    ? (chosenView ?? usualView)
    : undefined;

  return {
    view,
    scope: view ? {view} : {authorId: self.id},
    filters,
    isFiltered: Object.values(filters).some(Boolean),
    setView: next => setParams({...filters, view: next}),
    setFilters: next => setParams({...next, view: chosenView}),
  };
}
