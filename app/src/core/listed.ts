import {
  isFiled,
  isFound,
  isSerious,
  mayRespond,
  OPEN_STATUSES,
  parseSearch,
  priorityRank,
  shownStatus,
  type SubmissionFilters,
} from '@crewline/domain';
import {dayOf} from '../lib/zonedTime';
import type {ShownRecord, Viewer} from './shownRecord';

// The server's rules for a list, for what it has not received and for when it cannot be asked.

export interface ListViewer extends Viewer {
  /** The organisation's, in which date filters count their days. */
  timeZone: string | undefined;
}

type Values = Required<SubmissionFilters>;
type Tests = {[Name in keyof Values]: (value: Values[Name]) => boolean};

function testsOf(row: ShownRecord, {me, chart, timeZone}: ListViewer): Tests {
  const isHandled =
    row.handlerId !== null && OPEN_STATUSES.some(open => open === row.status);
  const isUnder = (unitId: string, topId: string): boolean =>
    chart?.pathUp(unitId).some(({id}) => id === topId) ?? false;
  return {
    view(view) {
      if (view !== 'needsAction') return view === 'all' || isHandled;
      return row.waiting && !!chart && mayRespond(chart, me, row.unitId);
    },
    stage: stage => row.waiting || (stage === 'unresolved' && isHandled),
    q: typed => isFound(parseSearch(typed), row),
    status: status => status === row.status || status === shownStatus(row),
    templateId: id => id === row.templateId,
    unitId: id => isUnder(row.originUnitId, id) || isUnder(row.unitId, id),
    originUnitId: id => id === row.originUnitId,
    authorId: id => id === row.authorId,
    handlerId: id => id === row.handlerId,
    priority: priority => priority === row.priority,
    serious: wanted => String(isSerious(row.priority)) === wanted,
    filed: wanted => String(isFiled(row)) === wanted,
    // Only the server knows what it counted.
    counted: () => false,
    from: day => day <= dayOf(row.submittedAt, timeZone),
    to: day => dayOf(row.submittedAt, timeZone) <= day,
  };
}

export function isListed(
  row: ShownRecord,
  filters: Partial<Values>,
  viewer: ListViewer,
): boolean {
  const tests = testsOf(row, viewer);
  function passes<Name extends keyof Values>(name: Name): boolean {
    const value = filters[name];
    return !value || tests[name](value);
  }
  return (Object.keys(tests) as (keyof Values)[]).every(passes);
}

/** Otherwise a list is newest first. */
export function isUrgentFirst({
  view = 'all',
  stage,
}: SubmissionFilters): boolean {
  return view !== 'all' || stage !== undefined;
}

export function inListOrder<Row extends ShownRecord>(
  rows: readonly Row[],
  filters: SubmissionFilters,
): Row[] {
  const {number} = parseSearch(filters.q ?? '');
  const named = (row: Row): number => Number(!!number && row.number === number);
  const urgency = (row: Row): number =>
    isUrgentFirst(filters) ? priorityRank(row.priority) : 0;
  return rows.toSorted(
    (a, b) =>
      named(b) - named(a) ||
      urgency(b) - urgency(a) ||
      Date.parse(b.submittedAt) - Date.parse(a.submittedAt),
  );
}
