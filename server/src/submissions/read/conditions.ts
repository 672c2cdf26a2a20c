import {isSerious, PRIORITIES, type SubmissionFilters} from '@crewline/domain';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {Caller} from '../../http/authentication';
import {ApiError} from '../../http/errors';
import {asUnits, packed, reachOf, type Units} from './units';

/** A test on a row of `submissions`. Lists, the export and trends are all built from these. */
export type Condition = RawBuilder<SqlBool>;
export type UnitColumn = 'originUnitId' | 'unitId';
/** An unresolved record either waits, or someone has it. */
type Stage = 'waiting' | 'held';

const ALWAYS: Condition = sql`true`;
const AND = sql` and `;
/** PostgreSQL weighs each id that it can see, which for a long list takes longer than the query. */
const MOST_UNITS_TO_PLAN_FOR = 300;

// Worded as in the partial indexes, or PostgreSQL would not use them.
export const IS_WAITING: Condition = sql`waiting_since is not null`;
const IS_FILED: Condition = sql`status = 'submitted' and waiting_since is null`;
export const HAS_MOVED: Condition = sql`unit_id <> origin_unit_id`;
const AT_STAGE: Record<Stage, Condition> = {
  waiting: IS_WAITING,
  held: sql`handler_id is not null and status <> 'closed'`,
};

/** What each figure of Trends is taken from. Nobody was asked to respond to a check that filed itself. */
export const COUNTED_IN: Record<
  Required<SubmissionFilters>['counted'],
  Condition
> = {
  reports: sql`status <> 'withdrawn'`,
  responded: sql`responded_at is not null and not filed_itself`,
  closed: sql`closed_at is not null and not filed_itself`,
  wellbeing: sql`wellbeing is not null`,
};

export const SERIOUS = PRIORITIES.filter(isSerious);

export function allOf(...parts: (Condition | undefined | '')[]): Condition {
  const tests = parts.filter(part => part && part !== ALWAYS);
  return tests.length > 0 ? sql`(${sql.join(tests, AND)})` : ALWAYS;
}

/** The stages that the filters allow. Undefined when resolved records pass too. */
export function stagesOf({
  view,
  stage,
  handlerId,
}: SubmissionFilters): Stage[] | undefined {
  const waits = view === 'needsAction' || stage === 'waiting';
  if (view === 'open' || handlerId) return waits ? [] : ['held'];
  if (waits) return ['waiting'];
  return stage && ['waiting', 'held'];
}

function agreesWith(
  flag: 'true' | 'false' | undefined,
  condition: Condition,
): Condition | undefined {
  return flag && (flag === 'true' ? condition : sql`not (${condition})`);
}

function isAtAny(stages: Stage[] | undefined): Condition {
  if (!stages) return ALWAYS;
  const each = stages.map(stage => allOf(AT_STAGE[stage]));
  return sql`(${sql.join([sql`false`, ...each], sql` or `)})`;
}

export function isAmong(column: UnitColumn, units: Units): Condition {
  if (units === 'all') return ALWAYS;
  // "is true" keeps the long form a look-up in a hash table, and not a join.
  return units.length <= MOST_UNITS_TO_PLAN_FOR
    ? sql`${sql.ref(column)} = any(${units})`
    : sql`(${sql.ref(column)} in (select unnest(${packed(units)}::uuid[]))) is true`;
}

/** The record came from one of the units, or one of them holds it now. */
export function touches(units: Units): Condition {
  if (units === 'all') return ALWAYS;
  return sql`(${isAmong('originUnitId', units)} or ${allOf(HAS_MOVED, isAmong('unitId', units))})`;
}

export function inOrganisation({member}: Caller): Condition {
  return sql`org_id = ${member.orgId}`;
}

/** `canRead` in SQL, for a record of the caller's organisation. */
export function isReadable(caller: Caller): Condition {
  return sql`(${touches(reachOf(caller).reads)} or author_id = ${caller.member.id})`;
}

/** The units that the `unitId` filter names. */
export function filteredUnits(
  {directory: {chart}}: Caller,
  {unitId}: SubmissionFilters,
): Units {
  return unitId ? asUnits(chart, chart.subtree(unitId)) : 'all';
}

/** Trends goes by where a record came from, and leaves out those that the caller reads only as their author. */
export function passesOrigin(
  caller: Caller,
  filters: SubmissionFilters,
): Condition {
  const {originUnitId, counted} = filters;
  return allOf(
    originUnitId && sql`origin_unit_id = ${originUnitId}`,
    counted && isAmong('originUnitId', filteredUnits(caller, filters)),
    counted && touches(reachOf(caller).reads),
  );
}

/** The filters that have nothing to do with units. */
export function passesFilters(
  {directory: {organisation}}: Caller,
  filters: SubmissionFilters,
): Condition {
  const {status, templateId, authorId, handlerId, priority, from, to} = filters;
  if (from && to && from > to) {
    throw new ApiError('malformed', '"from" is later than "to".', {
      fields: {from: 'above_max'},
    });
  }
  // Of two midnights PostgreSQL takes the second, so the end of the day before is asked for too.
  const startOf = (day: RawBuilder<unknown>): RawBuilder<unknown> => sql`least(
    (${day})::timestamp at time zone ${organisation.timeZone},
    (${day} - interval '1 second') at time zone ${organisation.timeZone} + interval '1 second')`;

  return allOf(
    status === 'filed' ? IS_FILED : status && sql`status = ${status}`,
    templateId && sql`template_id = ${templateId}`,
    authorId && sql`author_id = ${authorId}`,
    handlerId && sql`handler_id = ${handlerId}`,
    isAtAny(stagesOf(filters)),
    priority && sql`priority = ${priority}`,
    agreesWith(filters.serious, sql`priority >= 'high'`),
    agreesWith(filters.filed, IS_FILED),
    filters.counted && allOf(COUNTED_IN.reports, COUNTED_IN[filters.counted]),
    from && sql`submitted_at >= ${startOf(sql`${from}::date`)}`,
    to && sql`submitted_at < ${startOf(sql`${to}::date + 1`)}`,
  );
}

/** What a list holds, as one plain condition. */
export function isListed(
  caller: Caller,
  filters: SubmissionFilters,
): Condition {
  return allOf(
    inOrganisation(caller),
    filters.view === 'needsAction'
      ? isAmong('unitId', reachOf(caller).responds)
      : isReadable(caller),
    touches(filteredUnits(caller, filters)),
    passesOrigin(caller, filters),
    passesFilters(caller, filters),
  );
}
