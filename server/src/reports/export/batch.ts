import type {SubmissionFilters} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {
  allOf,
  IS_WAITING,
  isListed,
  type Condition,
} from '../../submissions/read/conditions';
import {orderOf} from '../../submissions/read/order';
import {matchingIds} from '../../submissions/search/findIds';
import type {SubmissionRow} from '../../submissions/tables';

export const FIRST_BATCH_ROWS = 25;
const MOST_BATCH_ROWS = 1000;
const BATCH_BYTES = 1024 * 1024;

const STORED_COLUMNS = [
  'id',
  'number',
  'templateId',
  'templateVersion',
  'status',
  'priority',
  'unitId',
  'originUnitId',
  'authorId',
  'handlerId',
] as const;

/** The four times are on the organisation's clocks. */
export type ExportRow = Pick<SubmissionRow, (typeof STORED_COLUMNS)[number]> &
  Record<'written' | 'received' | 'responded' | 'closed', string | null> & {
    waiting: boolean;
    position: string;
    answersJson: string;
  };

/** Each batch is a short query of its own, so no connection waits on the reader. */
export async function readBatch(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  size: number,
  after?: ExportRow,
): Promise<ExportRow[]> {
  const {timeZone} = caller.directory.organisation;
  const {descending, follows} = orderOf(filters);
  const local = (column: keyof SubmissionRow): RawBuilder<string | null> =>
    sql`to_char(${sql.ref(column)} at time zone ${timeZone}, 'YYYY-MM-DD HH24:MI:SS')`;

  const position = after && {...after, submittedAt: after.position};
  const isNext: Condition = filters.q
    ? sql`id = any(${await matchingIds(db, caller, filters, size, position)})`
    : allOf(isListed(caller, filters), position && follows(position));

  return db
    .selectFrom('submissions')
    .select(STORED_COLUMNS)
    .select([
      // It only goes back to PostgreSQL, as the start of the next batch, so it is not parsed.
      sql<string>`submitted_at::text`.as('position'),
      sql<string>`answers::text`.as('answersJson'),
      sql<boolean>`${IS_WAITING}`.as('waiting'),
      local('filledAt').as('written'),
      local('submittedAt').as('received'),
      local('respondedAt').as('responded'),
      local('closedAt').as('closed'),
    ])
    .where(isNext)
    .orderBy(descending)
    .limit(size)
    .execute();
}

/** A record can be a few bytes or a megabyte, so a batch is sized by what the last one weighed. */
export function sizeAfter(rows: ExportRow[]): number {
  const bytes = rows.reduce((sum, row) => sum + row.answersJson.length, 0);
  return Math.min(
    Math.ceil((BATCH_BYTES * rows.length) / bytes),
    MOST_BATCH_ROWS,
  );
}
