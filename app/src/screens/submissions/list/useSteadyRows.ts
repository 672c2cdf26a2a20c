import {canRead} from '@crewline/domain';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import {useOrgChart, useSelf} from '../../../hooks/organisation';
import type {PagedList} from '../../../hooks/usePagedList';
import type {ShownRecord} from '../../../lib/records/shownRecord';
import {
  hasShifted,
  holdOrder,
  type Steady,
  type SteadyRows,
} from './steadyRows';

const IDLE_AFTER_MS = 1500;
/** Nobody aims at a row this soon after it moves, so such a tap was meant for the one before. */
const REACTION_MS = 350;

/** True for a while after each call. */
function useRecently(spanMs: number): [boolean, () => void] {
  const [recent, setRecent] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const note = useCallback(() => {
    setRecent(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setRecent(false), spanMs);
  }, [spanMs]);
  return [recent, note];
}

interface SteadyList extends SteadyRows<ShownRecord> {
  justShifted: boolean;
  /** A finger or a pointer is on the list. */
  noteAim(): void;
  /** Lets the withheld rows in. */
  catchUp(): void;
}

/** Rows keep their places while the reader is `busy` with the list or aiming at it. */
export function useSteadyRows(
  {rows, hasMore}: PagedList<ShownRecord>,
  busy: boolean,
): SteadyList {
  const chart = useOrgChart();
  const self = useSelf();
  const [aiming, noteAim] = useRecently(IDLE_AFTER_MS);
  const [justShifted, noteShift] = useRecently(REACTION_MS);
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const onScreen = useRef<Steady<ShownRecord>[]>([]);

  const steady =
    busy || aiming
      ? holdOrder(
          // A row that I may no longer read goes at once, whatever that moves.
          onScreen.current.filter(
            row =>
              (chart && canRead(chart, self, row)) ||
              rows.some(({id}) => id === row.id),
          ),
          rows,
          hasMore,
        )
      : {rows, withheld: []};

  useLayoutEffect(() => {
    if (hasShifted(onScreen.current, steady.rows)) noteShift();
    onScreen.current = steady.rows;
  });

  function catchUp(): void {
    onScreen.current = rows;
    renderAgain();
  }
  return {...steady, justShifted, noteAim, catchUp};
}
