import {
  coveredUnits,
  mayRespond,
  READING_ROLES,
  type OrgChart,
  type Unit,
} from '@crewline/domain';
import pg from 'pg';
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

const packedLists = new WeakMap<readonly string[], Buffer>();

/** A `uuid[]` in PostgreSQL's binary form. Writing and parsing a wide scope as text takes longer than its query. */
export function packed(unitIds: readonly string[]): Buffer {
  let list = packedLists.get(unitIds);
  if (!list) {
    const int32 = (value: number): string =>
      value.toString(16).padStart(8, '0');
    // One dimension, no nulls, the items' type, their count and the first index.
    const header = [1, 0, pg.types.builtins.UUID, unitIds.length, 1].map(int32);
    const items = unitIds.map(id => int32(16) + id.replaceAll('-', ''));
    list = Buffer.from([...header, ...items].join(''), 'hex');
    packedLists.set(unitIds, list);
  }
  return list;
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
