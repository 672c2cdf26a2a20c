import {
  allowedTaskActions,
  applyTaskChange,
  canManageTasks,
  LIMITS,
  mayRespond,
  oversees,
  READING_ROLES,
  RESPONDING_ROLES,
  type TaskAction,
  type TaskChange,
} from '@crewline/domain';
import {reviewAlerts} from '../../alerts/chase/review';
import {storeTaskEvent} from '../../alerts/followUp/taskEvents';
import type {Db} from '../../db/database';
import {
  accessDenied,
  ApiError,
  notFound,
  refuseFields,
} from '../../http/errors';
import type {Services} from '../../services';
import {addWords} from '../search/entries';
import type {SubmissionRow} from '../tables';
import {lockRecord} from '../write/lockRecord';
import {isUnseen} from '../write/oldView';
import {
  asChange,
  overtakenBy,
  withNoteAdded,
  type Actor,
} from '../write/refusals';
import {ownUploads} from '../write/storeRecords';
import {checkOwner, mayNotManage, recordHasMoved} from './addTask';
import {findTask, readTaskEvents, requireVisible} from './read';
import type {TaskEventRow, TaskRow} from './tables';

const LATE_EVENTS_PER_MEMBER = 5;

/** A task whose record is locked, with its events oldest first. */
interface Found {
  record: SubmissionRow;
  task: TaskRow;
  events: TaskEventRow[];
}

/** Whether the change would undo what someone else has done since its sender looked. */
function undoesUnseen(
  {member}: Actor,
  {task, events}: Found,
  change: TaskChange,
): boolean {
  const after = applyTaskChange(task, change);
  const opposites =
    change.action === 'reopen' ? ['done', 'cancel'] : ['reopen'];
  // By the terms and not the action, since a new owner may come with a new day.
  const terms = (['ownerId', 'dueOn'] as const).filter(
    term => after[term] !== task[term],
  );
  return events.some(
    (event, index) =>
      !event.late &&
      asChange(event) &&
      event.byMemberId !== member.id &&
      isUnseen({record: task, seenAt: change.seenAt}, event) &&
      (opposites.includes(event.action) ||
        terms.some(term => event[term] !== events[index - 1]?.[term])),
  );
}

/** `overtaken`: it is the caller's kind of change, but the task or its record has moved past it. */
function judgeChange(
  caller: Actor,
  found: Found,
  change: TaskChange,
): 'allowed' | 'overtaken' | 'not_permitted' {
  const {member} = caller;
  const {chart} = caller.directory;
  const {record, task, events} = found;
  const {action, seenAt} = change;
  if (allowedTaskActions(chart, member, task, record).includes(action))
    return undoesUnseen(caller, found, change) ? 'overtaken' : 'allowed';

  const onceCould =
    oversees(chart, member, record, RESPONDING_ROLES) ||
    (action === 'done' && events.some(({ownerId}) => ownerId === member.id));
  const isTheirs =
    mayRespond(chart, member, record.unitId) ||
    (action === 'done' && task.ownerId === member.id);
  return isTheirs || (seenAt && onceCould) ? 'overtaken' : 'not_permitted';
}

/** Names whoever got there first. What became of the record is told only to its leaders. */
async function overtaken(
  transaction: Db,
  caller: Actor,
  {record, events}: Found,
): Promise<ApiError> {
  const {member, directory} = caller;
  const {chart} = directory;
  if (
    oversees(chart, member, record, READING_ROLES) &&
    !canManageTasks(chart, member, record)
  )
    return recordHasMoved(transaction, caller, record.id);
  const last = events.findLast(({late}) => !late);
  return overtakenBy(
    caller,
    last && asChange(last),
    'That cannot be done to the task as it stands.',
  );
}

/** A task is read whole, so its history is bounded. It can always be finished. */
function refuseIfFull(
  {member}: Actor,
  {events}: Found,
  action: TaskAction,
  late: boolean,
): void {
  const alike = events.filter(
    event => event.late === late && (!late || event.byMemberId === member.id),
  );
  const isFull = late
    ? alike.length >= LATE_EVENTS_PER_MEMBER
    : alike.length >= LIMITS.eventsPerTask &&
      action !== 'done' &&
      action !== 'cancel';
  if (isFull)
    throw new ApiError(
      'history_full',
      `A task holds ${LIMITS.eventsPerTask} changes, and ${LATE_EVENTS_PER_MEMBER} late ones from one member. An open one can still be done or cancelled.`,
    );
}

/** The record holds them, so its readers can open them and the purge leaves them. */
async function holdPhotos(
  transaction: Db,
  {member}: Actor,
  submissionId: string,
  keys: string[],
): Promise<void> {
  if (keys.length === 0) return;
  const own = await ownUploads(keys, member.orgId, member.id).execute(
    transaction,
  );
  if (own.rows.length < keys.length)
    throw refuseFields({photoKeys: 'media_missing'}, 'media_missing');
  await transaction
    .insertInto('submissionMedia')
    .values(keys.map(mediaKey => ({mediaKey, submissionId})))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/**
 * Changes a task, once for each event id. One that was overtaken changes nothing, but its note and photos
 * join the history as late. For `done` that is a success, since its sender has nothing left to decide.
 */
export async function changeTask(
  {db, clock, log}: Services,
  caller: Actor,
  taskId: string,
  change: TaskChange,
): Promise<void> {
  const {member, directory} = caller;
  const {id, action} = change;
  const note = change.note || null;
  const photoKeys = [...new Set(change.photoKeys)];
  const {submissionId} = await findTask(db, caller, taskId);

  async function store(
    transaction: Db,
    found: Found,
  ): Promise<{late: boolean}> {
    const {record, task} = found;
    const verdict = judgeChange(caller, found, change);
    if (verdict === 'not_permitted')
      throw action === 'done' ? accessDenied() : mayNotManage();
    const late = verdict === 'overtaken';
    const isWorthKeeping = action === 'done' || note || photoKeys.length > 0;
    if (late && !(change.seenAt && isWorthKeeping))
      throw await overtaken(transaction, caller, found);

    const after = {...(late ? task : applyTaskChange(task, change))};
    if (after.ownerId !== task.ownerId) {
      checkOwner(caller, after.ownerId);
      after.givenById = member.id;
    }
    refuseIfFull(caller, found, action, late);
    await holdPhotos(transaction, caller, record.id, photoKeys);

    const review = {transaction, directory, record, now: clock.now(), log};
    const event = {id, action, byMemberId: member.id, note, photoKeys, late};
    const changed = await storeTaskEvent(review, task, after, event);
    if (note) await addWords(transaction, submissionId, note);
    await reviewAlerts({...review, record: changed});
    return event;
  }

  const refusal = await db.transaction().execute(async transaction => {
    const record = await lockRecord(transaction, caller, submissionId);
    if (!record) throw notFound('task');
    const task = await findTask(transaction, caller, taskId);
    const events = await readTaskEvents(transaction, [task]);
    const found = {record, task, events};
    requireVisible(caller, found);
    const earlier = events.find(event => event.id === id);
    if (
      earlier &&
      (earlier.byMemberId !== member.id || earlier.action !== action)
    )
      throw new ApiError('id_taken', 'This id already holds another change.');

    const {late} = earlier ?? (await store(transaction, found));
    // Returned, because throwing it here would roll the note back.
    return late && action !== 'done' && overtaken(transaction, caller, found);
  });
  if (refusal) throw withNoteAdded(refusal);
}
