import {canManageMember, type Member, type Role} from '@crewline/domain';
import type {Caller} from '../http/authentication';
import {accessDenied, ApiError, notFound} from '../http/errors';
import type {Services} from '../services';
import {changeOrganisation} from './changeOrganisation';
import {deleteUnusedInvites, endUnauthorisedInvites} from './endInvites';
import {
  refuseLastAdmin,
  requireAdminOf,
  requireLiveUnit,
  requireMember,
} from './guards';
import {withPrimaryUnit} from './primaryUnit';
import {assignRole} from './roleAssignments';

interface RoleChange {
  memberId: string;
  /** Null is the organisation itself. */
  unitId: string | null;
  /** Null takes the role away. */
  role: Role | null;
}

function checkChange(
  caller: Caller,
  member: Member,
  {unitId, role}: RoleChange,
): void {
  const {chart} = caller.directory;
  if (unitId !== null && !chart.unit(unitId)) throw notFound('unit');
  requireAdminOf(caller, unitId);
  // Whoever gives someone their only role can then deactivate or reactivate them.
  if (
    member.roles.length === 0 &&
    !canManageMember(chart, caller.member, member)
  )
    throw accessDenied(
      'This member is outside your units. Invite them instead.',
    );
  if (role !== null) requireLiveUnit(chart, unitId, 'unitId');
  if (unitId !== null || role === 'admin') return;
  if (role !== null) {
    throw new ApiError(
      'invalid_values',
      'Only the admin role can sit on the organisation itself.',
      {fields: {role: 'invalid'}},
    );
  }
  refuseLastAdmin(chart, member.id, 'role');
}

export function changeRole(
  {db, clock}: Services,
  admin: Caller,
  change: RoleChange,
): Promise<Member> {
  const {memberId, unitId, role} = change;
  return changeOrganisation(db, admin, async (transaction, caller) => {
    const {chart} = caller.directory;
    const member = requireMember(chart, memberId);
    checkChange(caller, member, change);
    const held = member.roles.find(seat => seat.unitId === unitId);
    if ((held?.role ?? null) === role) return withPrimaryUnit(chart, member);

    const {orgId, email} = member;
    await assignRole(transaction, {orgId, memberId, unitId}, role, clock.now());
    // An older invite to this unit would undo the change when accepted.
    await deleteUnusedInvites(transaction, {orgId, email, unitId});
    if (held?.role === 'admin')
      await endUnauthorisedInvites(transaction, orgId);

    const roles = member.roles
      .filter(seat => seat !== held)
      .concat(role ? {unitId, role} : []);
    const primaryUnitId = roles.length > 0 ? member.primaryUnitId : unitId;
    const changed = withPrimaryUnit(chart, {...member, roles, primaryUnitId});
    await transaction
      .updateTable('members')
      .set({primaryUnitId: changed.primaryUnitId})
      .where('id', '=', memberId)
      .execute();
    return changed;
  });
}
