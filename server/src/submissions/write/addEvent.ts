import {applyAction, newsOfClosing, type NewEvent} from '@crewline/domain';
import {reviewAlerts} from '../../alerts/chase/review';
import {tellOfNews} from '../../alerts/news';
import type {Db} from '../../db/database';
import {ApiError} from '../../http/errors';
import {timeOfChange, withWaiting} from '../../records';
import type {Services} from '../../services';
import {addWords} from '../search/entries';
import type {SubmissionRow} from '../tables';
import {findComment, storeComment} from './addComment';
import {refuseEndlessTakeOver} from './historyLimits';
import {findUnseenChange, judgeWords, lockView, type View} from './oldView';
import {overtakenBy, refuseAction, withNoteAdded, type Actor} from './refusals';

/** Gives the record as the action leaves it. */
async function storeEvent(
  transaction: Db,
  {member, directory}: Actor,
  before: View['record'],
  {id, action, note, toUnitId}: NewEvent,
  at: Date,
): Promise<SubmissionRow> {
  const isHop = action === 'escalate';
  const isResponse = action !== 'withdraw';
  const {status, priority, unitId, waiting} = applyAction(
    directory.chart,
    before,
    action,
    toUnitId,
  );
  const [, ...above] = directory.chart.pathUp(before.unitId);
  await transaction
    .insertInto('statusEvents')
    .values({
      id,
      submissionId: before.id,
      action,
      fromStatus: before.status,
      toStatus: status,
      priority,
      byMemberId: member.id,
      at,
      note: note || null,
      fromUnitId: isHop ? before.unitId : null,
      toUnitId: isHop ? unitId : null,
      levelsSkipped: isHop ? above.findIndex(unit => unit.id === unitId) : 0,
    })
    .execute();
  if (note) await addWords(transaction, before.id, note);
  return transaction
    .updateTable('submissions')
    .set({
      status,
      priority,
      unitId,
      waitingSince: waiting ? at : null,
      overdue: false,
      handlerId: isResponse && !waiting ? member.id : null,
      respondedAt: before.respondedAt ?? (isResponse ? at : null),
      closedAt: action === 'close' ? at : null,
      updatedAt: at,
    })
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The note of an overtaken action joins the history, once, where a comment would as a late one. */
async function addLateNote(
  transaction: Db,
  caller: Actor,
  view: View,
  {id, note}: NewEvent,
  now: Date,
): Promise<boolean> {
  const {record} = view;
  const earlier = await findComment(transaction, caller, record.id, id);
  if (earlier) return earlier.text === note;
  if (!note || judgeWords(caller, view, now) !== 'late') return false;
  const comment = await storeComment(
    transaction,
    caller,
    view,
    {id, text: note, late: true},
    now,
  );
  return comment !== undefined;
}

/** Takes an action on a record, once for each event id, and gives the record as it then stands. */
export async function addEvent(
  {db, clock, log}: Services,
  caller: Actor,
  submissionId: string,
  event: NewEvent,
): Promise<SubmissionRow> {
  const {member, directory} = caller;
  const {id, action, seenAt} = event;

  const outcome = await db.transaction().execute(async transaction => {
    const view = await lockView(transaction, caller, submissionId, seenAt);
    const {record: before, past} = view;
    const earlier = past.find(pastEvent => pastEvent.id === id);
    if (earlier?.byMemberId === member.id && earlier.action === action)
      return before;
    if (earlier)
      throw new ApiError('id_taken', 'This id already holds another event.');

    const now = timeOfChange(before, clock.now());
    const unseen = await findUnseenChange(transaction, caller, view);
    const refusal = refuseAction(caller, before, past, event);
    if (refusal) {
      if (
        !unseen ||
        !(await addLateNote(transaction, caller, view, event, now))
      )
        throw refusal;
      // Returned, because throwing it here would roll the note back.
      return withNoteAdded(refusal);
    }
    if (action === 'close' && before.openTasks > 0)
      throw new ApiError(
        'tasks_open',
        'A record closes once its tasks are done or cancelled.',
      );
    // Only closing is final. The other actions leave the record where people will see what was missed.
    if (unseen && action === 'close')
      throw overtakenBy(caller, unseen, 'The record has changed.');
    refuseEndlessTakeOver(before, past.length, action);

    const record = await storeEvent(transaction, caller, before, event, now);
    if (action === 'close') {
      const news = newsOfClosing(directory, withWaiting(record));
      await tellOfNews(transaction, record, news);
    }
    return reviewAlerts(
      {transaction, directory, record, now: clock.now(), log},
      {byMemberId: member.id, unitId: before.unitId},
    );
  });
  if (outcome instanceof ApiError) throw outcome;
  return outcome;
}
