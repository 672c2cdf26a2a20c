import {
  planChaseStep,
  type Delivery,
  type NextAlert,
  type PastDelivery,
} from '@crewline/domain';
import {secondsAfter} from '../clock';
import type {Db} from '../db/database';
import {sendSignals} from '../db/signals';
import type {Directory} from '../organisations/directory';
import type {Services} from '../services';
import type {SubmissionRow} from '../submissions/tables';
import {recordSignal} from './occasions';
import type {DeliveryRow} from './tables';

export function presentDelivery(
  {chart}: Directory,
  row: DeliveryRow,
): Delivery {
  return {
    id: row.id,
    ruleId: row.ruleId,
    submissionId: row.submissionId,
    memberId: row.memberId,
    memberName: chart.person(row.memberId)?.name ?? '',
    occasion: row.occasion,
    kind: row.kind,
    channel: row.channel,
    priority: row.priority,
    state: row.state,
    attempts: row.attempts,
    cause: row.cause,
    lastError: row.lastError,
    at: row.at,
    sentAt: row.sentAt,
  };
}

export function deliveriesFrom<Past extends PastDelivery>(
  deliveries: Past[],
  firstOccasion: number,
): Past[] {
  return deliveries.filter(({occasion}) => occasion >= firstOccasion);
}

export function readDeliveries(
  db: Db,
  submissionId: string,
): Promise<DeliveryRow[]> {
  return db
    .selectFrom('deliveries')
    .selectAll()
    .where('submissionId', '=', submissionId)
    .orderBy('occasion')
    .orderBy('memberId')
    .orderBy('channel')
    .execute();
}

async function readNextAlert(
  db: Db,
  directory: Directory,
  record: SubmissionRow,
  deliveries: DeliveryRow[],
): Promise<NextAlert | null> {
  if (record.waitingSince === null) return null;
  const chase = await db
    .selectFrom('chases')
    .selectAll()
    .where('submissionId', '=', record.id)
    .executeTakeFirst();
  const seconds = chase && directory.organisation.chaseSeconds[chase.priority];
  if (!seconds) return null;

  const past = deliveriesFrom(deliveries, chase.firstOccasion);
  const step = planChaseStep(directory, record, past);
  if (!step) return null;
  const memberIds = new Set(step.notices.map(({memberId}) => memberId));
  return {
    at: secondsAfter(new Date(chase.since), seconds).toISOString(),
    kind: step.kind,
    unitName: step.level.unit?.name ?? null,
    memberNames: step.level.people
      .filter(({id}) => memberIds.has(id))
      .map(({name}) => name),
  };
}

/** Who was told of a record, oldest first, and who is next. */
export async function readAlertHistory(
  {db}: Services,
  directory: Directory,
  record: SubmissionRow,
): Promise<{deliveries: Delivery[]; nextAlert: NextAlert | null}> {
  const rows = await readDeliveries(db, record.id);
  return {
    deliveries: rows.map(row => presentDelivery(directory, row)),
    nextAlert: await readNextAlert(db, directory, record, rows),
  };
}

/** Tells open screens that these deliveries have moved on. */
export async function signalHistories(
  db: Db,
  changed: readonly {submissionId: string}[],
): Promise<void> {
  if (changed.length === 0) return;
  const ids = [...new Set(changed.map(({submissionId}) => submissionId))];
  const records = await db
    .selectFrom('submissions')
    .select(['id', 'orgId', 'authorId', 'originUnitId', 'unitId'])
    .where(({eb, fn, val}) => eb('id', '=', fn.any(val(ids))))
    .execute();
  await sendSignals(
    db,
    records.map(record => recordSignal('submission.alerts', record)),
  );
}
