import {canRead, type SubmissionFilters} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {allOf, inOrganisation, passesFilters} from './conditions';
import {orderOf, type Position} from './order';
import {reachOf} from './units';

const PAGES_TO_LOOK_THROUGH = 4;

function readsMostUnits(caller: Caller): boolean {
  const {reads} = reachOf(caller);
  const {units} = caller.directory.chart;
  return reads !== 'all' && reads.length > units.length / 2;
}

/**
 * A short cut to `leadingIds` for someone who reads most of the tree: their page is nearly always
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
  if (view === 'needsAction' || unitId || authorId || !readsMostUnits(caller))
    return undefined;

  const {descending, follows} = orderOf(filters);
  const most = count * PAGES_TO_LOOK_THROUGH;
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
