import {isDeepStrictEqual} from 'node:util';
import {
  canManageTasks,
  LIMITS,
  mayRespond,
  oversees,
  RESPONDING_ROLES,
  type NewTask,
} from '@crewline/domain';
import {sql} from 'kysely';
import {reviewAlerts} from '../../alerts/chase/review';
import {storeTaskEvent} from '../../alerts/followUp/taskEvents';
import type {Db} from '../../db/database';
import {accessDenied, ApiError, refuseFields} from '../../http/errors';
import type {Services} from '../../services';
import {addWords} from '../search/entries';
import {lockReadableRecord} from '../write/lockRecord';
import {overtakenBy, readPastEvents, type Actor} from '../write/refusals';

export function checkOwner({directory}: Actor, ownerId: string): void {
  const owner = directory.chart.person(ownerId);
  if (!owner?.active)
    throw refuseFields({ownerId: owner ? 'deactivated' : 'not_found'});
}

export function mayNotManage(): ApiError {
  return accessDenied(
    'This needs a leader or manager at or above the unit that holds the record.',
  );
}

/** Names whoever took the record out of the caller's reach. */
export async function recordHasMoved(
  transaction: Db,
  caller: Actor,
  recordId: string,
): Promise<ApiError> {
  const past = await readPastEvents(transaction, recordId);
  const last = past.find(
    ({action}) => action !== 'take' && action !== 'acknowledge',
  );
  return overtakenBy(caller, last, 'The record is not open, or has moved.');
}

/** Compared with the task as it was added, since it may have been changed before a repeat arrives. */
async function isRepeat(
  transaction: Db,
  {member}: Actor,
  {id, submissionId}: {id: string; submissionId: string},
  {text, ownerId, dueOn}: NewTask,
): Promise<boolean> {
  // The record's lock does not cover the same id arriving for another record.
  await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(
    transaction,
  );
  const added = await transaction
    .selectFrom('tasks')
    .innerJoin('taskEvents as event', join =>
      join.onRef('event.id', '=', 'tasks.id').onRef('taskId', '=', 'tasks.id'),
    )
    .select(['submissionId', 'text', 'byMemberId'])
    .select(['event.ownerId', 'event.dueOn'])
    .where('tasks.id', '=', id)
    .executeTakeFirst();
  const given = {submissionId, text, byMemberId: member.id, ownerId, dueOn};
  if (added && !isDeepStrictEqual({...added}, given))
    throw new ApiError('id_taken', 'This id already holds another task.');
  return added !== undefined;
}

async function refuseIfFull(transaction: Db, recordId: string): Promise<void> {
  const {count} = await transaction
    .selectFrom('tasks')
    .select(({fn}) => fn.countAll<number>().as('count'))
    .where('submissionId', '=', recordId)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.tasksPerRecord)
    throw new ApiError(
      'tasks_full',
      `A record holds ${LIMITS.tasksPerRecord} tasks at most.`,
    );
}

/** Adds a task, once for each id. False when it was there already. */
export function addTask(
  {db, clock, log}: Services,
  caller: Actor,
  ids: {id: string; submissionId: string},
  task: NewTask,
): Promise<boolean> {
  const {member, directory} = caller;
  const {id, submissionId} = ids;
  return db.transaction().execute(async transaction => {
    const record = await lockReadableRecord(transaction, caller, submissionId);
    if (await isRepeat(transaction, caller, ids, task)) return false;

    const {chart} = directory;
    if (!canManageTasks(chart, member, record)) {
      const onceCould =
        mayRespond(chart, member, record.unitId) ||
        oversees(chart, member, record, RESPONDING_ROLES);
      throw onceCould
        ? await recordHasMoved(transaction, caller, submissionId)
        : mayNotManage();
    }
    checkOwner(caller, task.ownerId);
    await refuseIfFull(transaction, submissionId);

    const review = {transaction, directory, record, now: clock.now(), log};
    const changed = await storeTaskEvent(
      review,
      null,
      {...task, id, state: 'open', givenById: member.id},
      {id, action: 'add', byMemberId: member.id},
    );
    await addWords(transaction, submissionId, task.text);
    await reviewAlerts({...review, record: changed});
    return true;
  });
}
