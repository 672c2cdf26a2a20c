import type {SubmissionFilters} from '@crewline/domain';
import {sql} from 'kysely';
import type {Caller} from '../../http/authentication';
import {
  allOf,
  filteredUnits,
  HAS_MOVED,
  inOrganisation,
  IS_WAITING,
  isAmong,
  isReadable,
  touches,
  type Condition,
  type UnitColumn,
} from './conditions';
import {intersect, reachOf, type Units} from './units';

/** A share of a list that one index gives in order: as a whole, or unit by unit. */
export interface Branch {
  where?: Condition;
  each?: {column: UnitColumn; unitIds: readonly string[]};
}

/** Branches that add up to `isListed`. As one OR, it makes PostgreSQL walk or sort a whole history. */
export function branchesOf(
  caller: Caller,
  filters: SubmissionFilters,
): Branch[] {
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
