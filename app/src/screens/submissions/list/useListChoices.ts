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
export type Filters = Omit<
  SubmissionFilters,
  'view' | 'authorId' | 'handlerId' | 'q'
>;

export interface ListChoices {
  /** Undefined for a worker, who has one list. */
  view: ListView | undefined;
  /** Of the open records, only those that I have. */
  onlyMine: boolean;
  typed: string;
  /** What the view and the search ask of the server, before any filter. */
  scope: SubmissionFilters;
  filters: Filters;
  isFiltered: boolean;
  setView(view: ListView): void;
  setOnlyMine(onlyMine: boolean): void;
  setTyped(typed: string): void;
  setFilters(filters: Filters): void;
  /** Set while the view or a filter hides records from a search. */
  searchEverywhere?(): void;
}

export function useListChoices(params: object | undefined): ListChoices {
  const self = useSelf();
  const {view: chosenView, handlerId, q, ...filters} = readListParams(params);
  const setParams = useSetListParams();
  const usualView = holdsAnyRole(self, RESPONDING_ROLES)
    ? 'needsAction'
    : 'all';
  const view = holdsAnyRole(self, READING_ROLES)
    ? (chosenView ?? usualView)
    : undefined;
  const onlyMine = view === 'open' && handlerId === self.id;
  const mine = (wanted: boolean): SubmissionFilters => ({
    handlerId: wanted ? self.id : undefined,
  });
  const kept = {view: chosenView, ...mine(onlyMine), q};
  const isFiltered = Object.values(filters).some(Boolean);
  // A "#" or an opening quotation mark is no search yet.
  const isSearch = /[^#"“«\s]/.test(q ?? '');
  const isNarrowed = isFiltered || (view ?? 'all') !== 'all';

  return {
    view,
    onlyMine,
    typed: q ?? '',
    scope: {
      ...(view ? {view, ...mine(onlyMine)} : {authorId: self.id}),
      q: isSearch ? q : undefined,
    },
    filters,
    isFiltered,
    setView: next => setParams({...filters, view: next, q}),
    setOnlyMine: next => setParams({...filters, ...kept, ...mine(next)}),
    setTyped: next => setParams({...filters, ...kept, q: next || undefined}),
    setFilters: next => setParams({...next, ...kept}),
    searchEverywhere:
      isSearch && isNarrowed
        ? () => setParams({view: view && 'all', q})
        : undefined,
  };
}
