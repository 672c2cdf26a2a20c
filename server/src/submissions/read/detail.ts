import {canRead, type SubmissionDetail} from '@crewline/domain';
import {readAlertHistory} from '../../alerts/history';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {accessDenied, notFound} from '../../http/errors';
import type {Directory} from '../../organisations/directory';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import {presentComment, presentEvent, presentSubmission} from '../present';
import type {SubmissionRow} from '../tables';

/** Another organisation's record is unknown here, so an id tells nothing about it. */
export async function findReadableSubmission(
  db: Db,
  {member, directory}: Caller,
  id: string,
): Promise<SubmissionRow> {
  const row = await db
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (row?.orgId !== member.orgId) throw notFound('submission');
  if (!canRead(directory.chart, member, row)) throw accessDenied();
  return row;
}

/** Reads from the pool, so call it after a transaction has ended. */
export async function readSubmissionDetail(
  services: Services,
  directory: Directory,
  row: SubmissionRow,
): Promise<SubmissionDetail> {
  const {db} = services;
  const [form, events, comments, alertHistory] = await Promise.all([
    formOf(services, row),
    db
      .selectFrom('statusEvents')
      .selectAll()
      .where('submissionId', '=', row.id)
      .orderBy('position')
      .execute(),
    db
      .selectFrom('comments')
      .selectAll()
      .where('submissionId', '=', row.id)
      .orderBy('position')
      .execute(),
    readAlertHistory(services, directory, row),
  ]);
  const author = directory.chart.person(row.authorId);

  return {
    ...presentSubmission(directory, form, row),
    ...alertHistory,
    fields: form.fields,
    events: events.map(event => presentEvent(directory, event)),
    comments: comments.map(comment => presentComment(directory, comment)),
    authorContact: {email: author?.email ?? '', phone: author?.phone ?? null},
  };
}
