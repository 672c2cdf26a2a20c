import {covers, type Member, type OrgChart} from '@crewline/domain';

/** The stored unit while the member can still report for it, and otherwise that of their oldest role. */
export function primaryUnitOf(chart: OrgChart, member: Member): string | null {
  const candidates = [
    member.primaryUnitId,
    ...member.roles.map(({unitId}) => unitId),
  ];
  return (
    candidates.find(
      id =>
        id !== null && !chart.unit(id)?.archived && covers(chart, member, id),
    ) ?? null
  );
}
