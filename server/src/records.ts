import {
  canRead,
  coveredUnits,
  isHiddenFrom,
  READING_ROLES,
  type RecordState,
} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from './db/database';
import type {Caller} from './http/authentication';
import {accessDenied, notFound} from './http/errors';
import type {SubmissionRow} from './submissions/tables';

// What both `submissions/` and `alerts/` need of a stored record.

export type {SubmissionRow};
export type {TaskEventRow, TaskRow} from './submissions/tasks/tables';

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

type Reader = Pick<Caller, 'member' | 'directory'>;

/** Another organisation's record is unknown here, as is a confidential one to an outsider, so an id tells nothing about them. */
export function requireReadable(
  {member, directory: {chart}}: Reader,
  row: SubmissionRow | undefined,
): SubmissionRow {
  if (row?.orgId !== member.orgId || isHiddenFrom(chart, member, row))
    throw notFound('submission');
  if (!canRead(chart, member, row)) throw accessDenied();
  return row;
}

export async function findReadableSubmission(
  db: Db,
  caller: Reader,
  id: string,
): Promise<SubmissionRow> {
  const row = await db
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return requireReadable(caller, row);
}

/** For a table with a `submission_id`: the opposite of `isHiddenFrom`. */
export function mayKnowOfRecord({
  member,
  directory: {chart},
}: Reader): RawBuilder<boolean> {
  const read = coveredUnits(chart, member, READING_ROLES).map(({id}) => id);
  if (read.length === chart.units.length) return sql`true`;
  // As a value it is looked up by id. As a join it could be planned as a scan of every record.
  return sql`(
    select not confidential or author_id = ${member.id} or array[origin_unit_id, unit_id] && ${read}
    from submissions where submissions.id = submission_id
  ) is not false`;
}
