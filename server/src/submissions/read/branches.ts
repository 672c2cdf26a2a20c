import type {SubmissionFilters} from '@crewline/domain';
import {sql} from 'kysely';
import type {Caller} from '../../http/authentication';
import {
  allOf,
  filteredUnits,
  HAS_MOVED,
  inOrganisation,
  isAmong,
  isReadable,
  passesOrigin,
  SERIOUS,
  stagesOf,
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

/** Lists that add up to this one. An index gives one stage or one priority in order, but not two at once. */
export function slicesOf(filters: SubmissionFilters): SubmissionFilters[] {
  const stages = stagesOf(filters);
  if (stages && stages.length > 1)
    return [
      {...filters, stage: 'waiting'},
      {...filters, view: 'open'},
    ];
  return filters.serious === 'true' && !stages && !filters.priority
    ? SERIOUS.map(priority => ({...filters, priority, serious: undefined}))
    : [filters];
}

function branchesByUnit(caller: Caller, filters: SubmissionFilters): Branch[] {
  const {reads, responds} = reachOf(caller);
  const named = filteredUnits(caller, filters);
  const by = (column: UnitColumn, units: Units, where?: Condition): Branch =>
    units === 'all'
      ? {where: allOf(inOrganisation(caller), where)}
      : {where, each: {column, unitIds: units}};

  if (filters.view === 'needsAction')
    return [by('unitId', responds, touches(named))];
  if (filters.authorId === caller.member.id) return [{where: touches(named)}];
  // Each of these has an index of its own. Another organisation's id finds nothing.
  const id = filters.authorId ?? filters.handlerId ?? filters.originUnitId;
  if (id) {
    const {chart} = caller.directory;
    return (chart.person(id) ?? chart.unit(id))
      ? [{where: allOf(isReadable(caller), touches(named))}]
      : [{where: sql`false`}];
  }

  const both = intersect(reads, named);
  if (both === 'all') return [{where: inOrganisation(caller)}];
  // Unresolved records are indexed by the unit that holds them, the rest by origin, and moved ones by both.
  const [byOrigin, byHolder] = stagesOf(filters)
    ? [by('originUnitId', both, HAS_MOVED), by('unitId', both)]
    : [by('originUnitId', both), by('unitId', both, HAS_MOVED)];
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

/** Branches that add up to `isListed`. As one OR, it makes PostgreSQL walk or sort a whole history. */
export function branchesOf(
  caller: Caller,
  filters: SubmissionFilters,
): Branch[] {
  const origin = passesOrigin(caller, filters);
  return branchesByUnit(caller, filters).map(({where, each}) => ({
    where: allOf(where, origin),
    each,
  }));
}
