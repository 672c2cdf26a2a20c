import {canRead, type SubmissionFilters} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {allOf, inOrganisation, passesFilters} from './conditions';
import {orderOf, type Position} from './order';
import {reachOf} from './units';

const LEAST_SHARE = 0.25;
/** Looks through this many times the records that should hold the page. */
const MARGIN = 2;

/** Nought for someone who reads it all, since their list needs no short cut. */
function shareOfTree(caller: Caller): number {
  const {reads} = reachOf(caller);
  const {units} = caller.directory.chart;
  return reads === 'all' ? 0 : reads.length / Math.max(units.length, 1);
}

/**
 * A short cut to `leadingIds` for someone who reads much of the tree: their page is nearly always
 * among the organisation's newest few. Undefined when it is not, and each unit must be asked.
 */
export async function findAmongNewest(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  count: number,
  after?: Position,
): Promise<string[] | undefined> {
  const {view, unitId, authorId} = filters;
  const share = shareOfTree(caller);
  if (view === 'needsAction' || unitId || authorId || share < LEAST_SHARE)
    return undefined;

  const {descending, follows} = orderOf(filters);
  const most = Math.ceil((count * MARGIN) / share);
  const newest = await db
    .selectFrom('submissions')
    .select(['id', 'authorId', 'originUnitId', 'unitId'])
    .where(inOrganisation(caller))
    .where(allOf(passesFilters(caller, filters), after && follows(after)))
    .orderBy(descending)
    .limit(most)
    .execute();
  const ids = newest
    .filter(record => canRead(caller.directory.chart, caller.member, record))
    .slice(0, count)
    .map(({id}) => id);
  return ids.length === count || newest.length < most ? ids : undefined;
}
