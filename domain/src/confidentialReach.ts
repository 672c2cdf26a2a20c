import {waitingUnitId} from './alerts/reassignment';
import {chainLevels, type ChainLevel} from './alerts/recipients';
import type {OrgChart} from './orgChart';
import {holdersAtOrAbove, READING_ROLES} from './scope';
import type {Contact} from './wire/organisations';

export interface ReachChange {
  /** They could not read its reports, and then can, old ones too. */
  newReaders: Contact[];
  /** Who gets them once the unit's own people no longer do. Null if that does not change. */
  fallTo: Contact[] | null;
}

function firstTold(
  chart: OrgChart,
  unitId: string,
): ChainLevel<Contact> | undefined {
  const waitsAt = waitingUnitId(chart, {unitId, originUnitId: unitId, hops: 0});
  return chainLevels(chart, waitsAt, () => true)[0];
}

/** What a change to the tree or its people does to the reports that are sent to a unit. */
export function reachChange(
  before: OrgChart,
  after: OrgChart,
  unitId: string,
): ReachChange {
  const readersIn = (chart: OrgChart): Contact[] =>
    holdersAtOrAbove(chart, unitId, READING_ROLES);
  const known = new Set(readersIn(before).map(({id}) => id));
  const next = firstTold(after, unitId);
  const isGivenUp =
    firstTold(before, unitId)?.unit?.id === unitId && next?.unit?.id !== unitId;
  return {
    newReaders: readersIn(after).filter(({id}) => !known.has(id)),
    fallTo: isGivenUp ? (next?.people ?? []) : null,
  };
}
