import {canRead} from '@crewline/domain';
import {useLayoutEffect, useReducer, useRef} from 'react';
import {useSteadyArea} from '../../../components/layout/SteadyArea';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import type {PagedList} from '../../../hooks/data/usePagedList';
import type {ShownRecord} from '../../../core/shownRecord';
import {
  hasShifted,
  holdOrder,
  type Steady,
  type SteadyRows,
} from './steadyRows';

interface SteadyList extends SteadyRows<ShownRecord> {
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
  const {aiming, noteShift} = useSteadyArea();
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  const onScreen = useRef<Steady<ShownRecord>[]>([]);

  // A row that I may no longer read goes at once, whatever that moves. So does a discarded report.
  const mayStay = (row: ShownRecord): boolean =>
    (row.status !== 'queued' && chart && canRead(chart, self, row)) ||
    rows.some(({id}) => id === row.id);
  const steady =
    busy || aiming
      ? holdOrder(onScreen.current.filter(mayStay), rows, hasMore)
      : {rows, withheld: []};

  useLayoutEffect(() => {
    if (hasShifted(onScreen.current, steady.rows)) noteShift();
    onScreen.current = steady.rows;
  });

  function catchUp(): void {
    onScreen.current = rows;
    renderAgain();
  }
  return {...steady, catchUp};
}
