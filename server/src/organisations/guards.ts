import {administers, type Member, type OrgChart} from '@crewline/domain';
import type {Caller} from '../http/authentication';
import {accessDenied, ApiError, notFound, refuseFields} from '../http/errors';

/** A null unit is the organisation itself. */
export function requireAdminOf(
  {directory, member}: Caller,
  unitId: string | null,
): void {
  if (!administers(directory.chart, member, unitId))
    throw accessDenied('That is outside the units that you run.');
}

/** `field` is the part of the request that named the unit. */
export function requireLiveUnit(
  chart: OrgChart,
  unitId: string | null,
  field: string,
): void {
  if (unitId === null) return;
  const unit = chart.unit(unitId);
  if (!unit) throw refuseFields({[field]: 'not_found'});
  if (unit.archived) throw refuseFields({[field]: 'archived'});
}

export function requireMember(chart: OrgChart<Member>, id: string): Member {
  const member = chart.person(id);
  if (!member) throw notFound('member');
  return member;
}

/** Only an admin above the tree can appoint another, so one must always remain. */
export function refuseLastAdmin(
  chart: OrgChart,
  memberId: string,
  field: string,
): void {
  const admins = chart.holders(null, ['admin']);
  if (admins.length === 1 && admins[0]?.id === memberId) {
    throw new ApiError(
      'last_admin',
      'This is the last admin of the whole organisation. Appoint another first.',
      {fields: {[field]: 'last_admin'}},
    );
  }
}
