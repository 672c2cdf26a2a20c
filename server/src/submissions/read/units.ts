import {
  coveredUnits,
  mayRespond,
  READING_ROLES,
  type Member,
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

// Each revision of a directory has its own member objects, so an entry never goes stale.
const reaches = new WeakMap<Member, Reach>();

/** The units whose records the caller reads, and those whose records they act on. */
export function reachOf({member, directory: {chart}}: Caller): Reach {
  let reach = reaches.get(member);
  if (!reach) {
    const read = coveredUnits(chart, member, READING_ROLES);
    reach = {
      reads: asUnits(chart, read),
      responds: asUnits(
        chart,
        read.filter(unit => mayRespond(chart, member, unit.id)),
      ),
    };
    reaches.set(member, reach);
  }
  return reach;
}
