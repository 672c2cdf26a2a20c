import {canRead, type RecordState} from '@crewline/domain';
import type {Db} from './db/database';
import type {Caller} from './http/authentication';
import {accessDenied, notFound} from './http/errors';
import type {SubmissionRow} from './submissions/tables';

// What both `submissions/` and `alerts/` need of a stored record.

export type {SubmissionRow};

const CLOCK_SKEW_MS = 5000;

/** As the rules in `domain` take it. */
export function withWaiting<Row extends Pick<SubmissionRow, 'waitingSince'>>(
  row: Row,
): Row & Pick<RecordState, 'waiting'> {
  return {...row, waiting: row.waitingSince !== null};
}

/** Each change is stamped after the one before, so that `seenAt` parts what was seen from what was not. */
export function timeOfChange(
  {updatedAt}: Pick<SubmissionRow, 'updatedAt'>,
  now: Date,
): Date {
  const next = new Date(Date.parse(updatedAt) + 1);
  // Further ahead than servers' clocks differ, the earlier stamp came from a wrong one.
  const isJustAhead = next > now && +next - +now < CLOCK_SKEW_MS;
  return isJustAhead ? next : now;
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
