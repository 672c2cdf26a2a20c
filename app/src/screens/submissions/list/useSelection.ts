import {isSerious, type Action} from '@crewline/domain';
import {useCallback, type Dispatch, type SetStateAction} from 'react';
import type {Held} from '../../../lib/holdOrder';
import type {ShownRecord} from '../../../core/shownRecord';
import {useRights} from '../actions/useRights';

/** A row as it was when it was chosen. It may change out of sight while others are. */
export type Chosen = Pick<ShownRecord, 'id' | 'updatedAt'>;

export interface SelectingOffer {
  start(): void;
}

export interface Selection {
  active: boolean;
  /** The low and medium rows that I can act on. */
  eligible: ShownRecord[];
  /** The chosen rows that allow this now. One that has turned serious drops out. */
  targets(action: Action): ShownRecord[];
  choiceOf(id: string): 'chosen' | 'unchosen' | 'barred' | undefined;
  toggle(id: string, updatedAt: string): void;
  /** Null ends the selection. */
  choose(rows: Chosen[] | null): void;
}

/** `rows` are those that the list shows, so nothing that it holds back can be chosen. */
export function useSelection(
  rows: readonly Held<ShownRecord>[],
  chosen: Chosen[] | null,
  choose: Dispatch<SetStateAction<Chosen[] | null>>,
): Selection {
  const {may} = useRights();
  const toggle = useCallback(
    (id: string, updatedAt: string) =>
      choose(before =>
        before?.some(row => row.id === id)
          ? before.filter(row => row.id !== id)
          : [...(before ?? []), {id, updatedAt}],
      ),
    [choose],
  );
  const chosenAt = new Map(chosen?.map(row => [row.id, row.updatedAt]));
  const eligible = rows.filter(
    row => !row.left && !isSerious(row.priority) && may(row, 'close'),
  );
  const eligibleIds = new Set(eligible.map(({id}) => id));

  return {
    active: chosen !== null,
    eligible,
    targets: action =>
      eligible.flatMap(row => {
        const updatedAt = chosenAt.get(row.id);
        return updatedAt && may(row, action) ? {...row, updatedAt} : [];
      }),
    choiceOf(id) {
      if (chosen === null) return undefined;
      if (!eligibleIds.has(id)) return 'barred';
      return chosenAt.has(id) ? 'chosen' : 'unchosen';
    },
    toggle,
    choose,
  };
}
