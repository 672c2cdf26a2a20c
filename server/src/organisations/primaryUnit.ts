import {covers, type Member, type OrgChart} from '@crewline/domain';

/** The stored unit stands while the member can report for it. Otherwise that of their oldest role takes its place. */
export function withPrimaryUnit(chart: OrgChart, member: Member): Member {
  const primaryUnitId = [
    member.primaryUnitId,
    ...member.roles.map(({unitId}) => unitId),
  ].find(
    id => id !== null && !chart.unit(id)?.archived && covers(chart, member, id),
  );
  return {...member, primaryUnitId: primaryUnitId ?? null};
}
