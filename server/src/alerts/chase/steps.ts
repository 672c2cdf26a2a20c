import {planChaseStep, type ChaseStep} from '@crewline/domain';
import {sql} from 'kysely';
import pLimit from 'p-limit';
import type {Db} from '../../db/database';
import {sendSignal} from '../../db/signals';
import type {Services} from '../../services';
import type {SubmissionRow} from '../../submissions/tables';
import {lockRecord} from '../../submissions/write/lockRecord';
import {deliveriesFrom, readDeliveries} from '../history';
import {
  addOccasion,
  ARRIVAL,
  recordSignal,
  refreshUnacknowledged,
} from '../occasions';

const BATCH = 50;
/** The rest of the pool stays free for requests. */
const STEPS_AT_ONCE = 2;

interface DueChase {
  submissionId: string;
  orgId: string;
  revision: string;
  since: string;
}

async function alertStep(
  transaction: Db,
  record: SubmissionRow,
  {kind, notices}: Pick<ChaseStep, 'kind' | 'notices'>,
  now: Date,
): Promise<void> {
  const {id, unitId} = record;
  const at = now.toISOString();
  const occasion = await addOccasion(transaction, id, {
    kind,
    unitId,
    at,
    notices,
  });
  await refreshUnacknowledged(transaction, id, true);
  await sendSignal(
    transaction,
    recordSignal('submission.alerts', record, occasion),
  );
}

/** The extra step for a report whose alerts have all failed. The timed steps keep their times. */
export async function stepAfterFailedArrival(
  {db, directories, clock}: Services,
  orgId: string,
  submissionId: string,
): Promise<void> {
  const directory = await directories.current(orgId);
  await db.transaction().execute(async transaction => {
    const record = await lockRecord(transaction, orgId, submissionId);
    const past = await readDeliveries(transaction, submissionId);
    const movedOn = past.some(({occasion}) => occasion !== ARRIVAL);
    if (record.status !== 'submitted' || movedOn) return;
    const step = planChaseStep(directory, record, past);
    // Even when it can only try the same people again, it uses up none of the reminders.
    if (step)
      await alertStep(
        transaction,
        record,
        {...step, kind: 'chase'},
        clock.now(),
      );
  });
}

async function takeTimedStep(
  {db, directories, clock}: Services,
  {submissionId, orgId, revision, since}: DueChase,
): Promise<void> {
  const directory = await directories.at(orgId, revision);
  await db.transaction().execute(async transaction => {
    const record = await lockRecord(transaction, orgId, submissionId);
    const now = clock.now();
    // No row means that someone responded, or another process took this step, in the meantime.
    const chase = await transaction
      .updateTable('chases')
      .set({since: now, stalledIn: null})
      .where('submissionId', '=', submissionId)
      .where('since', '=', since)
      .returning('firstOccasion')
      .executeTakeFirst();
    if (!chase) return;

    const deliveries = await readDeliveries(transaction, submissionId);
    const past = deliveriesFrom(deliveries, chase.firstOccasion);
    const step = planChaseStep(directory, record, past);
    const overdue = step?.everyoneTold ?? true;
    if (overdue !== record.overdue) {
      await transaction
        .updateTable('submissions')
        .set({overdue})
        .where('id', '=', submissionId)
        .execute();
    }
    if (step) return alertStep(transaction, record, step, now);

    await transaction
      .updateTable('chases')
      .set({stalledIn: directory.revision})
      .where('submissionId', '=', submissionId)
      .execute();
    if (!record.overdue)
      await sendSignal(transaction, recordSignal('submission.alerts', record));
  });
}

/** Takes the steps whose time has come, critical first and stalled chases last. True when there may be more. */
export async function takeDueSteps(services: Services): Promise<boolean> {
  const timeHasCome = sql`
    select submission_id, since, stalled_in from chases
    where org_id = organisations.id and priority = setting.priority
      and since <= ${services.clock.now()}::timestamptz - seconds * interval '1 second'`;
  const {rows} = await sql<DueChase>`
    select submission_id, organisations.id as org_id, revision, since
    from organisations,
      lateral (values ('critical'::priority, chase_critical_seconds), ('high', chase_high_seconds))
        setting (priority, seconds),
      lateral (
        (${timeHasCome} and stalled_in is null order by since limit ${BATCH})
        union all
        (${timeHasCome} and stalled_in <> revision order by since limit ${BATCH})
      ) due
    order by stalled_in is not null, setting.priority desc, since
    limit ${BATCH}`.execute(services.db);

  const inTurn = pLimit(STEPS_AT_ONCE);
  const results = await Promise.allSettled(
    rows.map(chase => inTurn(takeTimedStep, services, chase)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) throw failure.reason;
  return rows.length === BATCH;
}
