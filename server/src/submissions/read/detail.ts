import {mediaKeysOf, type SubmissionDetail} from '@crewline/domain';
import {readAlertHistory} from '../../alerts/history';
import {findSmallCopies} from '../../media/store';
import type {Directory} from '../../organisations/directory';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import {presentComment, presentEvent, presentSubmission} from '../present';
import type {SubmissionRow} from '../tables';
import {readRecordTasks} from '../tasks/read';

/** Reads from the pool, so call it after a transaction has ended. */
export async function readSubmissionDetail(
  services: Services,
  directory: Directory,
  row: SubmissionRow,
): Promise<SubmissionDetail> {
  const {db} = services;
  // One query after another, so that a read's turn holds one connection.
  const form = await formOf(services, row);
  const events = await db
    .selectFrom('statusEvents')
    .selectAll()
    .where('submissionId', '=', row.id)
    .orderBy('position')
    .execute();
  const comments = await db
    .selectFrom('comments')
    .selectAll()
    .where('submissionId', '=', row.id)
    .orderBy('position')
    .execute();
  const alertHistory = await readAlertHistory(services, directory, row);
  const author = directory.chart.person(row.authorId);

  return {
    ...presentSubmission(directory, form, row),
    ...alertHistory,
    fields: form.fields,
    smallCopies: await findSmallCopies(
      db,
      mediaKeysOf(form.fields, row.answers),
    ),
    events: events.map(event => presentEvent(directory, event)),
    comments: comments.map(comment => presentComment(directory, comment)),
    authorHasLeft: !author?.active,
    tasks: await readRecordTasks(services, directory, row),
    authorContact: {email: author?.email ?? '', phone: author?.phone ?? null},
  };
}
