import {
  inBroadTerms,
  isNews,
  nextChaseStep,
  nextQuietReminder,
  RESPONDING_ROLES,
  type ExactDelivery,
  type NextAlert,
  type Reminded,
  type SubmissionDetail,
} from '@crewline/domain';
import type {Db} from '../db/database';
import {sendSignals} from '../db/signals';
import type {Directory} from '../organisations/directory';
import type {Services} from '../services';
import {quietCountOf, waitOf} from './chase/timers';
import {recordSignal} from './occasions';
import {withWaiting, type SubmissionRow} from '../records';
import type {DeliveryRow} from './tables';

export function presentDelivery<State>(
  {chart}: Directory,
  row: Omit<DeliveryRow, 'state'> & {state: State},
): Omit<ExactDelivery, 'state'> & {state: State} {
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
    deliveredAt: row.deliveredAt,
  };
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

function morningAlert(
  directory: Directory,
  record: SubmissionRow,
  quiet: Reminded | null,
  nowMs: number,
): NextAlert | null {
  const {chart} = directory;
  const {atMs, memberIds} = nextQuietReminder(
    directory,
    withWaiting(record),
    quiet ?? {atMs: nowMs, steps: 0},
    nowMs,
  );
  if (memberIds.length === 0) return null;
  const nearest = chart
    .pathUp(record.unitId)
    .find(unit =>
      chart
        .holders(unit.id, RESPONDING_ROLES)
        .some(({id}) => memberIds.includes(id)),
    );
  return {
    at: new Date(atMs).toISOString(),
    kind: 'reminder',
    unitName: nearest?.name ?? null,
    memberNames: memberIds.flatMap(id => chart.person(id)?.name ?? []),
  };
}

async function readNextAlert(
  {db, clock}: Services,
  directory: Directory,
  record: SubmissionRow,
  deliveries: DeliveryRow[],
): Promise<NextAlert | null> {
  if (record.waitingSince === null) return null;
  const timer = await db
    .selectFrom('alertTimers')
    .selectAll()
    .where('submissionId', '=', record.id)
    .executeTakeFirst();
  const wait = waitOf(timer, deliveries);
  if (typeof wait === 'string')
    return morningAlert(directory, record, quietCountOf(timer), +clock.now());
  const step = wait && nextChaseStep(directory, withWaiting(record), wait);
  if (!step) return null;

  const memberIds = new Set(step.messages.map(({memberId}) => memberId));
  return {
    at: new Date(step.atMs).toISOString(),
    kind: step.kind,
    unitName: step.level.unit?.name ?? null,
    memberNames: step.level.people
      .filter(({id}) => memberIds.has(id))
      .map(({name}) => name),
  };
}

/** Who was told of a record, oldest first, why it had to wait anew, and who is next. */
export async function readAlertHistory(
  services: Services,
  directory: Directory,
  record: SubmissionRow,
): Promise<
  Pick<
    SubmissionDetail,
    'deliveries' | 'skipped' | 'news' | 'reassignments' | 'nextAlert'
  >
> {
  const {db} = services;
  const {chart} = directory;
  const rows = await readDeliveries(db, record.id);
  const all = rows.map(row => presentDelivery(directory, row));
  const alerts = all.filter(({kind}) => !isNews(kind));
  const reassignments = await db
    .selectFrom('reassignments')
    .selectAll()
    .where('submissionId', '=', record.id)
    .orderBy('position')
    .execute();
  return {
    deliveries: alerts.flatMap(({state, ...one}) =>
      state === 'skipped' ? [] : inBroadTerms({...one, state}),
    ),
    skipped: alerts.filter(({state}) => state === 'skipped'),
    news: all.filter(({kind}) => isNews(kind)),
    reassignments: reassignments.map(row => ({
      kind: row.kind,
      at: row.at,
      inherited: row.inherited,
      memberName: row.memberId && (chart.person(row.memberId)?.name ?? ''),
      fromUnitName: chart.unit(row.fromUnitId)?.name ?? '',
      toUnitName: chart.unit(row.toUnitId)?.name ?? '',
    })),
    nextAlert: await readNextAlert(services, directory, record, rows),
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
