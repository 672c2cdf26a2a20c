import {isSerious, type Action} from '@crewline/domain';
import {useCallback, useState} from 'react';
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

export function useSelection(rows: readonly ShownRecord[]): Selection {
  const {may} = useRights();
  const [ids, choose] = useState<string[] | null>(null);
  const toggle = useCallback(
    (id: string) => choose(before => toggled(before ?? [], id)),
    [],
  );
  const chosenIds = new Set(ids);
  const eligible = rows.filter(
    row => !isSerious(row.priority) && may(row, 'close'),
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
