import type {OrgChart} from '../orgChart';
import {mayRespond} from '../scope';
import {isFiled, OPEN_STATUSES, type RecordState} from '../status';

export type Custody = Pick<
  RecordState,
  'status' | 'waiting' | 'originUnitId' | 'unitId' | 'handlerId'
> & {
  /** How many levels it has been escalated by. */
  hops: number;
};

/** The live unit on its site's path where a record waits. With none left, it stays where it is. */
export function waitingUnitId(
  chart: OrgChart,
  {
    originUnitId,
    unitId,
    hops,
  }: Omit<Custody, 'status' | 'waiting' | 'handlerId'>,
): string {
  const path = chart.pathUp(originUnitId);
  const place = path.findIndex(({id}) => id === unitId);
  const height = place >= 0 && hops > 0 ? place : hops;
  const candidates = path.slice(Math.min(height, path.length - 1));
  return candidates.find(({archived}) => !archived)?.id ?? unitId;
}

/** Where an open record goes when its handler may no longer act on it, or it waits off its site's path. */
export function reassignmentOf(
  chart: OrgChart,
  record: Custody,
): {kind: 'released' | 'moved'; unitId: string} | null {
  if (!OPEN_STATUSES.includes(record.status) || isFiled(record)) return null;
  const unitId = waitingUnitId(chart, record);
  if (record.handlerId === null)
    return unitId === record.unitId ? null : {kind: 'moved', unitId};

  const handler = chart.person(record.handlerId);
  return handler?.active && mayRespond(chart, handler, record.unitId)
    ? null
    : {kind: 'released', unitId};
}
