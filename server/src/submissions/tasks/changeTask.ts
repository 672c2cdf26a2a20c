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
  overtakenBy,
  readPastEvents,
  withNoteAdded,
  type Actor,
} from '../write/refusals';
import {ownUploads} from '../write/storeRecords';
import {checkOwner, mayNotManage} from './addTask';
import {findTask, readTaskEvents, requireVisible} from './read';
import type {TaskEventRow, TaskRow} from './tables';

const LATE_EVENTS_PER_MEMBER = 5;

/** What someone else may have done, unseen, that a change must not undo. */
const CLASHES: Record<TaskAction, readonly TaskEventRow['action'][]> = {
  done: ['reopen'],
  reopen: ['done', 'cancel'],
  redate: ['redate', 'reopen'],
  reassign: ['reassign', 'reopen'],
  cancel: ['reopen'],
};

/** A task whose record is locked, with its events oldest first. */
interface Found {
  record: SubmissionRow;
  task: TaskRow;
  events: TaskEventRow[];
}

/** `overtaken`: it is the caller's kind of change, but the task or its record has moved past it. */
function judgeChange(
  {member, directory: {chart}}: Actor,
  {record, task, events}: Found,
  {action, seenAt}: TaskChange,
): 'allowed' | 'overtaken' | 'not_permitted' {
  const clashes = events.some(
    event =>
      !event.late &&
      event.byMemberId !== member.id &&
      CLASHES[action].includes(event.action) &&
      isUnseen({record: task, seenAt}, event),
  );
  if (allowedTaskActions(chart, member, task, record).includes(action))
    return clashes ? 'overtaken' : 'allowed';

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
  ) {
    const past = await readPastEvents(transaction, record.id);
    const last = past.find(({action}) => action !== 'take');
    return overtakenBy(caller, last, 'The record has moved.');
  }
  const last = events.findLast(({late}) => !late);
  if (!last?.byMemberId || last.action === 'add')
    return new ApiError(
      'conflict',
      'That cannot be done to the task as it stands.',
    );
  const byName = chart.person(last.byMemberId)?.name ?? '';
  return new ApiError(
    'already_handled',
    `${byName} has already changed this task.`,
    {
      details: {
        actedFirst: {byName, action: `task_${last.action}`, at: last.at},
      },
    },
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
