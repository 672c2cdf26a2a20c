import {canRead, type RecordState} from '@crewline/domain';
import type {Db} from './db/database';
import type {Caller} from './http/authentication';
import {accessDenied, notFound} from './http/errors';
import type {SubmissionRow} from './submissions/tables';

// What both `submissions/` and `alerts/` need of a stored record.

export type {SubmissionRow};

/** As the rules in `domain` take it. */
export function withWaiting<Row extends Pick<SubmissionRow, 'waitingSince'>>(
  row: Row,
): Row & Pick<RecordState, 'waiting'> {
  return {...row, waiting: row.waitingSince !== null};
}

/** Another organisation's record is unknown here, so an id tells nothing about it. */
export async function findReadableSubmission(
  db: Db,
  {member, directory}: Pick<Caller, 'member' | 'directory'>,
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
