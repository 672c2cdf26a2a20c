import {isSerious, type Action} from '@crewline/domain';
import {useCallback, type Dispatch, type SetStateAction} from 'react';
import type {Held} from '../../../lib/holdOrder';
import {toggled} from '../../../lib/lists';
import type {ShownRecord} from '../../../core/shownRecord';
import {useRights} from '../actions/useRights';

export interface Selection {
  active: boolean;
  /** The low and medium rows that I can act on. */
  eligible: ShownRecord[];
  /** The chosen rows that allow this now. One that has turned serious drops out. */
  targets(action: Action): ShownRecord[];
  choiceOf(id: string): 'chosen' | 'unchosen' | 'barred' | undefined;
  toggle(id: string): void;
  /** Null ends the selection. */
  choose(ids: string[] | null): void;
}

/** `rows` are those that the list shows, so nothing that it holds back can be chosen. */
export function useSelection(
  rows: readonly Held<ShownRecord>[],
  ids: string[] | null,
  choose: Dispatch<SetStateAction<string[] | null>>,
): Selection {
  const {may} = useRights();
  const toggle = useCallback(
    (id: string) => choose(before => toggled(before ?? [], id)),
    [choose],
  );
  const chosenIds = new Set(ids);
  const eligible = rows.filter(
    row => !row.left && !isSerious(row.priority) && may(row, 'close'),
  );
  const eligibleIds = new Set(eligible.map(({id}) => id));

  return {
    active: ids !== null,
    eligible,
    targets: action =>
      eligible.filter(row => chosenIds.has(row.id) && may(row, action)),
    choiceOf(id) {
      if (ids === null) return undefined;
      if (!eligibleIds.has(id)) return 'barred';
      return chosenIds.has(id) ? 'chosen' : 'unchosen';
    },
    toggle,
    choose,
  };
}
