import {
  isFailure,
  isNews,
  planAlerts,
  routeOf,
  whyNotSend,
  type AlertPlan,
  type FailureCause,
  type Opening,
} from '@crewline/domain';
import type {FastifyBaseLogger} from 'fastify';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import {sendSignal} from '../../db/signals';
import type {Directory} from '../../organisations/directory';
import {followUp} from '../followUp/followUp';
import {readDeliveries} from '../history';
import {
  ARRIVAL,
  queueOccasion,
  recordSignal,
  refreshUnacknowledged,
} from '../occasions';
import {timeOfChange, withWaiting, type SubmissionRow} from '../../records';
import type {DeliveryRow} from '../tables';
import {quietCountOf, timerFor, waitOf} from './timers';

/** A record whose lock the transaction holds, and the directory as it was read before that began. */
export interface Review {
  transaction: Db;
  directory: Directory;
  record: SubmissionRow;
  now: Date;
  log: FastifyBaseLogger;
}

/** Someone has just acted on the record, which this unit held. */
interface Action {
  byMemberId: string;
  unitId: string;
}

/** The share lock makes a change to the organisation either show here, or wait and then see our writes. */
function readFacts({
  transaction,
  record,
}: Review): Promise<{revision: string; hops: number}> {
  return transaction
    .selectFrom('organisations')
    .select([
      'revision',
      sql<number>`(
        select coalesce(sum(1 + levels_skipped), 0) from status_events
        where submission_id = ${record.id} and action = 'escalate'
      )`.as('hops'),
    ])
    .where('id', '=', record.orgId)
    .forShare()
    .executeTakeFirstOrThrow();
}

async function updateRecord(
  {transaction, record, now}: Review,
  {reassignment, overdue, isDormant}: AlertPlan,
): Promise<SubmissionRow> {
  if (!reassignment && overdue === record.overdue) return record;
  if (reassignment) {
    await transaction
      .insertInto('reassignments')
      .values({
        submissionId: record.id,
        kind: reassignment.kind,
        memberId: record.handlerId,
        fromUnitId: record.unitId,
        toUnitId: reassignment.unitId,
        inherited: isDormant,
        at: now,
      })
      .execute();
  }
  const waitsAnew = reassignment && {
    unitId: reassignment.unitId,
    handlerId: null,
    waitingSince: now,
    updatedAt: timeOfChange(record, now),
  };
  return transaction
    .updateTable('submissions')
    .set({overdue, ...waitsAnew})
    .where('id', '=', record.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Calls off what is no longer needed, and keeps only the latest of the rounds between steps, so that a
 * long outage does not fill the history. A locked row is left to its sender, who judges it alike.
 */
async function tidyDeliveries(
  {transaction, directory, record}: Review,
  deliveries: DeliveryRow[],
  {occasion}: AlertPlan,
): Promise<boolean> {
  const renewed = new Set(occasion?.messages.map(routeOf));
  const whyNot = (one: DeliveryRow): FailureCause | null =>
    renewed.has(routeOf(one)) && !isNews(one.kind)
      ? 'replaced'
      : whyNotSend(directory, withWaiting(record), one);
  const calledOff = deliveries
    .filter(({state, cause}) => state === 'pending' && cause !== 'no_carrier')
    .map(one => ({id: one.id, cause: whyNot(one)}))
    .filter(({cause}) => cause && !isFailure(cause));
  const spent = deliveries
    .filter(({kind, state}) => kind === 'retry' && state === 'failed')
    .filter(one => renewed.has(routeOf(one)) && one.allowance === null);
  if (calledOff.length + spent.length === 0) return false;

  const free = (
    rows: {id: string}[],
    state: string,
  ) => sql`deliveries.id = any(array(
    select id from deliveries where id = any(${rows.map(({id}) => id)}) and state = ${state}
    for update skip locked
  ))`;
  await sql`
    with spent as (delete from deliveries where ${free(spent, 'failed')})
    update deliveries set state = 'skipped', cause = off.cause, last_error = null, may_pass = false, due_at = null
    from json_to_recordset(${JSON.stringify(calledOff)}) as off (id uuid, cause text)
    where off.id = deliveries.id and ${free(calledOff, 'pending')}`.execute(
    transaction,
  );
  return true;
}

/** Asks `planAlerts`, and then `planFollowUp`, what is due for a stored record, and carries that out. */
export async function reviewAlerts(
  review: Review,
  action?: Action,
): Promise<SubmissionRow> {
  const {transaction, directory, record: found, now, log} = review;
  const {id: submissionId, orgId, priority} = found;
  const {revision, hops} = await readFacts(review);
  // Taken before the deliveries are read, so that an outcome which comes later wakes it again.
  const timer = await transaction
    .selectFrom('alertTimers')
    .selectAll()
    .where('submissionId', '=', submissionId)
    .forUpdate()
    .executeTakeFirst();
  const deliveries = await readDeliveries(transaction, submissionId);

  const hop: Opening | undefined =
    action && action.unitId !== found.unitId
      ? {kind: 'hop', byMemberId: action.byMemberId}
      : undefined;
  const plan = planAlerts(
    directory,
    {...withWaiting(found), hops},
    hop ?? waitOf(timer, deliveries),
    now.getTime(),
  );

  const {record, plan: following} = await followUp(
    {...review, record: await updateRecord(review, plan)},
    {quiet: quietCountOf(timer), isDormant: plan.isDormant},
  );
  const tidied = await tidyDeliveries({...review, record}, deliveries, plan);
  const number = (deliveries.at(-1)?.occasion ?? ARRIVAL) + 1;
  const occasion = plan.occasion && {
    ...plan.occasion,
    number,
    unitId: (plan.occasion.kind === 'hop' && action?.unitId) || record.unitId,
    at: now.toISOString(),
  };
  if (occasion) await queueOccasion(transaction, record, occasion);

  const isStale = revision !== directory.revision;
  const setting = isStale
    ? {dueAt: now, chain: ''}
    : timerFor(directory, plan, following);
  if (setting) {
    const next = {
      ...setting,
      // A morning's reminders wait behind every chase.
      priority: plan.wait || isStale ? priority : ('low' as const),
      since: new Date(plan.wait?.sinceMs ?? now),
      firstOccasion: hop || plan.reassignment ? number : timer?.firstOccasion,
      hasStepped: plan.wait?.hasStepped,
      reachedNobody: plan.reachedNobody,
      dormancy: plan.isDormant ? ('dormant' as const) : null,
      quietSince: following.quiet && new Date(following.quiet.atMs),
      quietSteps: following.quiet?.steps ?? 0,
    };
    await transaction
      .insertInto('alertTimers')
      .values({submissionId, orgId, ...next})
      .onConflict(conflict => conflict.column('submissionId').doUpdateSet(next))
      .execute();
  } else if (timer) {
    await transaction
      .deleteFrom('alertTimers')
      .where('submissionId', '=', submissionId)
      .execute();
  }

  if (plan.reachedNobody && !timer?.reachedNobody)
    log.error(
      {orgId, submissionId, priority},
      'A serious alert has reached nobody',
    );
  if (action || occasion || tidied || record !== found) {
    const event =
      action || plan.reassignment ? 'submission.status' : 'submission.alerts';
    await refreshUnacknowledged(
      transaction,
      submissionId,
      withWaiting(record).waiting,
    );
    await sendSignal(transaction, recordSignal(event, record, occasion));
  }
  return record;
}
