import {isLeaderless, type Unit} from '@crewline/domain';
import {useOrgChart} from '../../../hooks/data/useOrganisation';

/** Goes by my contacts, since a unit's admin does not see the members above it. */
export function useIsLeaderless(): (unit: Unit) => boolean {
  const chart = useOrgChart();
  return ({id, archived}) =>
    chart !== undefined && !archived && isLeaderless(chart, id);
}
