import type {SubmissionFilters} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../../http/authentication';
import {
  allOf,
  filteredUnits,
  HAS_MOVED,
  inOrganisation,
  IS_WAITING,
  isAmong,
  isReadable,
  passesFilters,
  touches,
  type Condition,
  type UnitColumn,
} from './conditions';
import {orderOf, type Position} from './order';
import {intersect, reachOf, type Units} from './units';

/** A share of a list that one index gives in order: as a whole, or unit by unit. */
interface Branch {
  where?: Condition;
  each?: {column: UnitColumn; unitIds: readonly string[]};
}

/** Branches that add up to `isListed`. As one OR, it makes PostgreSQL walk or sort a whole history. */
function branchesOf(caller: Caller, filters: SubmissionFilters): Branch[] {
  const {reads, responds} = reachOf(caller);
  const named = filteredUnits(caller, filters);
  const by = (column: UnitColumn, units: Units, where?: Condition): Branch =>
    units === 'all'
      ? {where: allOf(inOrganisation(caller), where)}
      : {where, each: {column, unitIds: units}};

  if (filters.view === 'needsAction')
    return [by('unitId', responds, allOf(IS_WAITING, touches(named)))];
  if (filters.authorId) {
    return caller.directory.chart.person(filters.authorId)
      ? [{where: allOf(isReadable(caller), touches(named))}]
      : [{where: sql`false`}];
  }

  const both = intersect(reads, named);
  const byOrigin = by('originUnitId', both);
  if (both === 'all') return [byOrigin];
  const byHolder = by('unitId', both, HAS_MOVED);
  if (reads === 'all' || (named !== 'all' && named.length === both.length))
    return [byOrigin, byHolder];

  const own = {
    where: allOf(sql`author_id = ${caller.member.id}`, touches(named)),
  };
  if (named === 'all' || reads.length === both.length)
    return both.length === 0 ? [own] : [byOrigin, byHolder, own];

  // A moved record can be read through one of its two units and pass the filter through the other.
  const [fewer, more] =
    reads.length < named.length ? [reads, named] : [named, reads];
  return [
    byOrigin,
    byHolder,
    own,
    by('unitId', fewer, allOf(HAS_MOVED, isAmong('originUnitId', more))),
    by('originUnitId', fewer, allOf(HAS_MOVED, isAmong('unitId', more))),
  ];
}

/** A query for the ids of a list's first rows, or of those that follow a position. */
export function leadingIds(
  caller: Caller,
  filters: SubmissionFilters,
  count: number,
  after?: Position,
): RawBuilder<{id: string}> {
  const {columns, descending, follows} = orderOf(filters);
  const shared = allOf(passesFilters(caller, filters), after && follows(after));
  const first = (rows: number): RawBuilder<unknown> =>
    sql`order by ${descending} limit ${sql.lit(rows)}`;

  function queryFor({where, each}: Branch): RawBuilder<unknown> {
    const matches = sql`select ${columns} from submissions where ${allOf(shared, where)}`;
    if (!each) return sql`(${matches} ${first(count)})`;

    const inUnit = sql`${matches} and ${sql.ref(each.column)} = place`;
    const everyUnit = sql`unnest(${each.unitIds}::uuid[]) as place`;
    // Only the units with the best single rows can have a share in the page.
    const bestUnits = sql`(
      select place from ${everyUnit}, lateral (${inUnit} ${first(1)}) as best ${first(count)}
    ) as places`;
    return sql`(
      select ${columns} from ${each.unitIds.length > count ? bestUnits : everyUnit},
        lateral (${inUnit} ${first(count)}) as found
      ${first(count)}
    )`;
  }

  const branches = branchesOf(caller, filters).map(queryFor);
  return sql`select id from (${sql.join(branches, sql` union `)}) as branches ${first(count)}`;
}
