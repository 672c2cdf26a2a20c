import {covers, type Member, type OrgChart} from '@crewline/domain';

/** The stored unit stands while the member can report for it. Otherwise that of their oldest role takes its place. */
export function withPrimaryUnit(chart: OrgChart, member: Member): Member {
  // It then says whose admins look after them.
  if (member.roles.length === 0) return member;
  const primaryUnitId = [
    member.primaryUnitId,
    ...member.roles.map(({unitId}) => unitId),
  ].find(
    id => id !== null && !chart.unit(id)?.archived && covers(chart, member, id),
  );
  return {...member, primaryUnitId: primaryUnitId ?? null};
}
