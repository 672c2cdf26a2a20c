import {LIMITS} from './limits';
import type {OrgChart, RoleHolder} from './orgChart';
import type {Problem} from './problems';
import {covers, holdsAnyRole, runsWholeOrganisation} from './scope';
import type {Member, Unit} from './wire/organisations';

type Person = Pick<RoleHolder, 'roles'>;

/** Whether this admin runs the unit. Null is the place above the tree, where top units and organisation admins sit. */
export function administers(
  chart: OrgChart,
  admin: Person,
  unitId: string | null,
): boolean {
  return covers(chart, admin, unitId, ['admin']);
}

function administersAll(
  chart: OrgChart,
  admin: Person,
  unitIds: readonly (string | null)[],
): boolean {
  return (
    holdsAnyRole(admin, ['admin']) &&
    unitIds.every(unitId => administers(chart, admin, unitId))
  );
}

/**
 * Deactivating, reactivating and setting the primary unit. The admin's scope must cover every role
 * of the member, or for someone who has none, the unit where they had their last.
 */
export function canManageMember(
  chart: OrgChart,
  admin: Person,
  member: Person & Pick<Member, 'primaryUnitId'>,
): boolean {
  if (member.roles.length === 0)
    return (
      administers(chart, admin, member.primaryUnitId) ||
      runsWholeOrganisation(chart, admin)
    );
  return administersAll(
    chart,
    admin,
    member.roles.map(({unitId}) => unitId),
  );
}

interface GivenToUnits {
  unitIds: readonly string[];
  sendToUnitId?: string | null;
}

function unitsOf({unitIds, sendToUnitId}: GivenToUnits): readonly string[] {
  return sendToUnitId ? [...unitIds, sendToUnitId] : unitIds;
}

/** The admin must run every unit of the live version and of any saved edits, the one that it is sent to included. */
export function canEditForm(
  chart: OrgChart,
  admin: Person,
  form: GivenToUnits & {unpublished?: GivenToUnits | null},
): boolean {
  return administersAll(chart, admin, [
    ...unitsOf(form),
    ...(form.unpublished ? unitsOf(form.unpublished) : []),
  ]);
}

/** A move takes the unit from one parent and gives it to another, so the admin must run both. */
export function canMoveUnit(
  chart: OrgChart,
  admin: Person,
  unit: Unit,
  parentId: string | null,
): boolean {
  return administersAll(chart, admin, [unit.parentId, parentId]);
}

/** Why a unit cannot sit under this parent, or null when it can. A new unit has a null `unitId`. */
export function placementProblem(
  chart: OrgChart,
  unitId: string | null,
  parentId: string | null,
): Problem | null {
  if (parentId === null) return null;
  const above = chart.pathUp(parentId);
  const [parent] = above;
  if (!parent) return 'not_found';
  if (above.some(({id}) => id === unitId)) return 'under_itself';
  if (parent.archived) return 'archived';
  const levels =
    above.length + (unitId === null ? 1 : levelsFrom(chart, unitId));
  return levels > LIMITS.unitLevels ? 'too_deep' : null;
}

function levelsFrom(chart: OrgChart, unitId: string): number {
  return chart
    .childrenOf(unitId)
    .reduce(
      (most, child) => Math.max(most, 1 + levelsFrom(chart, child.id)),
      1,
    );
}

export function hasLiveChildren(chart: OrgChart, unitId: string): boolean {
  return chart.childrenOf(unitId).some(child => !child.archived);
}
