import type {OrgChart, RoleHolder} from './orgChart';
import {ROLES, type Role} from './wire/common';
import type {Contact, Unit} from './wire/organisations';

/** Roles that read other people's records. */
export const READING_ROLES: readonly Role[] = ['leader', 'manager', 'admin'];
/** Roles that change a record's status, and that hops and chases alert. */
export const RESPONDING_ROLES: readonly Role[] = ['leader', 'manager'];

export interface RecordPlace {
  authorId: string;
  originUnitId: string;
  unitId: string;
  confidential?: boolean;
}

export function outranks(role: Role, other: Role): boolean {
  return ROLES.indexOf(role) > ROLES.indexOf(other);
}

export function holdsAnyRole(
  person: Pick<RoleHolder, 'roles'>,
  roles: readonly Role[],
): boolean {
  return person.roles.some(({role}) => roles.includes(role));
}

/** Whether one of these roles is held on the unit or above it. A null unit is the organisation itself. */
export function covers(
  chart: OrgChart,
  person: Pick<RoleHolder, 'roles'>,
  unitId: string | null,
  roles: readonly Role[] = ROLES,
): boolean {
  const path = unitId === null ? [] : chart.pathUp(unitId);
  if (unitId !== null && path.length === 0) return false;
  return person.roles.some(
    held =>
      roles.includes(held.role) &&
      (held.unitId === null || path.some(unit => unit.id === held.unitId)),
  );
}

/** Every unit, archived ones too, that these roles of the person cover, or else any role. */
export function coveredUnits(
  chart: OrgChart,
  person: Pick<RoleHolder, 'roles'>,
  roles?: readonly Role[],
): Unit[] {
  const held = person.roles.filter(({role}) => roles?.includes(role) ?? true);
  return [...new Set(held.flatMap(({unitId}) => chart.subtree(unitId)))];
}

/** An admin above the tree, or on every top unit of it. */
export function runsWholeOrganisation(
  chart: OrgChart,
  person: Pick<RoleHolder, 'roles'>,
): boolean {
  const tops = chart.childrenOf(null);
  return (
    covers(chart, person, null, ['admin']) ||
    (tops.length > 0 &&
      tops.every(top => covers(chart, person, top.id, ['admin'])))
  );
}

/** The one definition of who reads a record. */
export function canRead(
  chart: OrgChart,
  person: RoleHolder,
  record: RecordPlace,
): boolean {
  return (
    record.authorId === person.id ||
    oversees(chart, person, record, READING_ROLES)
  );
}

/** A record is reached through the unit it came from and through the one that holds it now. */
export function oversees(
  chart: OrgChart,
  person: RoleHolder,
  record: RecordPlace,
  roles: readonly Role[],
): boolean {
  return (
    covers(chart, person, record.originUnitId, roles) ||
    covers(chart, person, record.unitId, roles)
  );
}

/** The unit, each ancestor, then the organisation itself. */
function levelsUp(chart: OrgChart, unitId: string): (string | null)[] {
  return [...chart.pathUp(unitId).map(unit => unit.id), null];
}

/** Active holders of these roles on the unit and above it, nearest first. */
export function holdersAtOrAbove<Person extends Contact>(
  chart: OrgChart<Person>,
  unitId: string,
  roles: readonly Role[],
): Person[] {
  const levels = levelsUp(chart, unitId);
  return [...new Set(levels.flatMap(level => chart.holders(level, roles)))];
}

/** Every active person for whom `canRead` holds, found along the record's paths. */
export function readersOf<Person extends Contact>(
  chart: OrgChart<Person>,
  record: RecordPlace,
): Set<Person> {
  const readers = new Set(
    [...new Set([record.originUnitId, record.unitId])].flatMap(unitId =>
      holdersAtOrAbove(chart, unitId, READING_ROLES),
    ),
  );
  const author = chart.person(record.authorId);
  return author?.active ? readers.add(author) : readers;
}

/** No active leader or manager sits at or above the unit, so its records fall to the admins. */
export function isLeaderless(chart: OrgChart, unitId: string): boolean {
  return levelsUp(chart, unitId).every(
    level => chart.holders(level, RESPONDING_ROLES).length === 0,
  );
}

/** Whether the person changes the status of records that this unit holds. */
export function mayRespond(
  chart: OrgChart,
  person: Pick<RoleHolder, 'roles'>,
  unitId: string,
): boolean {
  return (
    covers(chart, person, unitId, RESPONDING_ROLES) ||
    (covers(chart, person, unitId, ['admin']) && isLeaderless(chart, unitId))
  );
}

/** A form given to a unit reaches its descendants. */
export function formReaches(
  chart: OrgChart,
  formUnitIds: readonly string[],
  unitId: string,
): boolean {
  return chart.pathUp(unitId).some(unit => formUnitIds.includes(unit.id));
}

/** The live units for which this person can fill a form. */
export function fillableUnits(
  chart: OrgChart,
  person: Pick<RoleHolder, 'roles'>,
  formUnitIds: readonly string[],
): Unit[] {
  return coveredUnits(chart, person).filter(
    unit => !unit.archived && formReaches(chart, formUnitIds, unit.id),
  );
}
