import {
  canMoveUnit,
  coveredUnits,
  hasLiveChildren,
  holdsAnyRole,
  placementProblem,
  type NewUnit,
  type OrgChart,
  type Unit,
  type UnitChange,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied, ApiError, notFound, refuseFields} from '../http/errors';
import {changeOrganisation} from './changeOrganisation';
import {deleteUnusedInvites, endUnauthorisedInvites} from './endInvites';
import {requireAdminOf} from './guards';
import {unitsInLine} from './people';

/**
 * The units that are or were in line with the member's roles, since drafts, queued reports and
 * histories outlast a move. An admin needs them all: their rights depend on the whole tree.
 */
export async function unitsNeededBy(
  db: Db,
  {member, directory: {chart}}: Caller,
  besides: readonly Unit[] = [],
): Promise<Unit[]> {
  if (holdsAnyRole(member, ['admin'])) return [...chart.units];
  const idsOf = (units: Unit[]): string[] => units.map(({id}) => id);
  const inLine = unitsInLine(chart, member);
  const {rows} = await sql<{id: string; wasCovered: boolean}>`
    select unit_id as id, true as was_covered from role_assignments
    where org_id = ${member.orgId} and member_id = ${member.id} and unit_id is not null
    union
    select unit_id, true from unit_moves where from_parent_id = any(${idsOf(coveredUnits(chart, member))})
    union
    select from_parent_id, false from unit_moves where unit_id = any(${idsOf(inLine)})`.execute(
    db,
  );
  const former = rows.flatMap(({id, wasCovered}) => [
    ...chart.pathUp(id),
    ...(wasCovered ? chart.subtree(id) : []),
  ]);
  const needed = new Set([...inLine, ...former, ...besides]);
  return chart.units.filter(unit => needed.has(unit));
}

function checkPlacement(
  chart: OrgChart,
  unitId: string | null,
  parentId: string | null,
): void {
  const problem = placementProblem(chart, unitId, parentId);
  if (problem) throw refuseFields({parentId: problem});
}

/** A live unit never sits under an archived one. */
function checkArchiving(chart: OrgChart, {id, parentId, archived}: Unit): void {
  if (archived && hasLiveChildren(chart, id)) {
    throw new ApiError(
      'conflict',
      'This unit has live units under it. Move or archive them first.',
      {fields: {archived: 'has_live_children'}},
    );
  }
  if (!archived && parentId && chart.unit(parentId)?.archived) {
    throw new ApiError(
      'conflict',
      'The unit above is archived. Restore it first, or move this one.',
      {fields: {parentId: 'archived'}},
    );
  }
}

/** A repeat of the same id changes nothing, and gives the unit as it now is. */
export function addUnit(db: Db, admin: Caller, unit: NewUnit): Promise<Unit> {
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const repeated = unit.id && caller.directory.chart.unit(unit.id);
    if (repeated) {
      requireAdminOf(caller, repeated.id);
      return repeated;
    }
    checkPlacement(caller.directory.chart, null, unit.parentId);
    requireAdminOf(caller, unit.parentId);
    return transaction
      .insertInto('units')
      .values({...unit, orgId: caller.member.orgId})
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new ApiError('id_taken', 'This id has been used.'),
      );
  });
}

export function changeUnit(
  db: Db,
  admin: Caller,
  id: string,
  change: UnitChange,
): Promise<Unit> {
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const {chart} = caller.directory;
    const unit = chart.unit(id);
    if (!unit) throw notFound('unit');
    requireAdminOf(caller, id);

    const changed = {...unit, ...change};
    const {name, parentId, archived} = changed;
    if (parentId !== unit.parentId) {
      checkPlacement(chart, id, parentId);
      if (!canMoveUnit(chart, caller.member, unit, parentId))
        throw accessDenied(
          'To move a unit, you must run both its old and its new parent.',
        );
    }
    checkArchiving(chart, changed);

    await transaction
      .updateTable('units')
      .set({name, parentId, archived})
      .where('id', '=', id)
      .execute();
    const {orgId} = unit;
    if (archived) await deleteUnusedInvites(transaction, {orgId, unitId: id});
    if (parentId !== unit.parentId)
      await endUnauthorisedInvites(transaction, orgId);
    return changed;
  });
}
