import type {OrgChart} from '../orgChart';
import type {RecordState} from '../status';
import type {Contact} from '../wire/organisations';
import {
  chainLevels,
  noticesFor,
  type Chain,
  type ChainLevel,
  type Notice,
} from './recipients';

/** Who is told when a record is escalated to this unit. */
export function hopRecipients<Person extends Contact>(
  chart: OrgChart<Person>,
  toUnitId: string,
  escalatedById: string,
): ChainLevel<Person> {
  const [nearest] = chainLevels(
    chart,
    toUnitId,
    person => person.id !== escalatedById,
  );
  return nearest ?? {unit: null, people: []};
}

/** `record` is as the hop leaves it. */
export function planHop(
  {chart, organisation}: Chain,
  record: Pick<RecordState, 'unitId' | 'priority'>,
  escalatedById: string,
): Notice[] {
  return hopRecipients(chart, record.unitId, escalatedById).people.flatMap(
    member => noticesFor(member, organisation.chainChannels, record.priority),
  );
}
