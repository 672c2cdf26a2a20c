import {
  coveredUnits,
  mayRespond,
  READING_ROLES,
  type OrgChart,
  type Unit,
} from '@crewline/domain';
import type {Caller} from '../../http/authentication';

/** `all` lets a query skip its unit test. */
export type Units = readonly string[] | 'all';

interface Reach {
  reads: Units;
  responds: Units;
}

export function asUnits(chart: OrgChart, units: readonly Unit[]): Units {
  return units.length > 0 && units.length === chart.units.length
    ? 'all'
    : units.map(unit => unit.id);
}

export function intersect(one: Units, other: Units): Units {
  if (one === 'all') return other;
  if (other === 'all') return one;
  const inOther = new Set(other);
  return one.filter(id => inOther.has(id));
}

// A chart never changes, so what is worked out from it holds for as long as it lives.
const reachesByChart = new WeakMap<OrgChart, Map<string, Reach>>();

/** The units whose records the caller reads, and those whose records they act on. */
export function reachOf({member, directory: {chart}}: Caller): Reach {
  const reaches = reachesByChart.get(chart) ?? new Map<string, Reach>();
  let reach = reaches.get(member.id);
  if (!reach) {
    const read = coveredUnits(chart, member, READING_ROLES);
    reach = {
      reads: asUnits(chart, read),
      responds: asUnits(
        chart,
        read.filter(unit => mayRespond(chart, member, unit.id)),
      ),
    };
    reachesByChart.set(chart, reaches.set(member.id, reach));
  }
  return reach;
}
