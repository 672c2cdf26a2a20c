import {sql} from 'kysely';
import type {Db} from '../../db/database';
import type {Api} from '../../http/api';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import type {SubmissionRow} from '../tables';
import {indexRecords} from './entries';
import {readLaterWords, wordsOnArrival} from './passages';

const BATCH_ROWS = 500;
const BATCH_BYTES = 4e6;
const LONGEST_BATCH_MS = 20_000;
const LOG_EVERY_ROWS = 20_000;

interface Progress {
  orgId: string;
  total: number;
  before: number;
  done: number;
}

type OldRecord = Pick<
  SubmissionRow,
  'id' | 'orgId' | 'templateId' | 'templateVersion' | 'submittedAt' | 'answers'
>;

/** Some of the organisation's older records have no number yet, and no search finds them. */
export async function hasBacklog(db: Db, orgId?: string): Promise<boolean> {
  const backlogs = db.selectFrom('searchBacklogs').select('orgId').limit(1);
  const query = orgId ? backlogs.where('orgId', '=', orgId) : backlogs;
  return (await query.executeTakeFirst()) !== undefined;
}

/** Undefined when other processes are at work on all that is left. */
async function indexBatch(
  services: Services,
  transaction: Db,
): Promise<Progress | undefined> {
  const backlog = await transaction
    .selectFrom('searchBacklogs')
    .selectAll()
    .orderBy('reachedAt', 'desc')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!backlog) return undefined;
  const {orgId, total, remaining, reachedAt} = backlog;

  // This locks them, so a comment is either read below, or waits and then finds its entry.
  // Asked for "number is null" on the new column, PostgreSQL would expect few rows and sort them all.
  const {rows} = await sql<OldRecord>`
    with next as (
      select id, row_number() over newest as place,
        sum(octet_length(answers::text)) over newest as bytes
      from submissions
      where org_id = ${orgId} and submitted_at <= ${reachedAt} and coalesce(number, 0) < 1
      window newest as (order by submitted_at desc, id desc rows unbounded preceding)
      order by submitted_at desc, id desc limit ${sql.lit(BATCH_ROWS)}
    ), numbered as (
      update submissions set number = ${remaining}::bigint + 1 - place
      from next where submissions.id = next.id and (place = 1 or bytes < ${BATCH_BYTES})
      returning next.id, org_id, template_id, template_version, submitted_at, answers
    )
    select * from numbered order by submitted_at`.execute(transaction);

  const later = await readLaterWords(
    transaction,
    rows.map(({id}) => id),
  );
  const records = rows.map(async row => ({
    id: row.id,
    ...wordsOnArrival(await formOf(services, row), row.answers),
    ...later.get(row.id),
  }));
  await indexRecords(transaction, await Promise.all(records));

  const [oldest] = rows;
  const left = oldest ? remaining - rows.length : 0;
  await (oldest && left > 0
    ? transaction
        .updateTable('searchBacklogs')
        .set({remaining: left, reachedAt: oldest.submittedAt})
        .where('orgId', '=', orgId)
        .execute()
    : transaction
        .deleteFrom('searchBacklogs')
        .where('orgId', '=', orgId)
        .execute());
  return {orgId, total, before: total - remaining, done: total - left};
}

/** Numbers and indexes the records that an upgrade found, a committed batch at a time, while the server serves. */
export function registerSearchBacklog(_api: Api, services: Services): void {
  const {database, log, loops} = services;
  const db = database.allowing(LONGEST_BATCH_MS);
  let isOver = false;

  loops.create(
    {name: 'number and index older records', everyMs: 10_000},
    async () => {
      isOver ||= !(await hasBacklog(db));
      if (isOver) return false;
      const progress = await db
        .transaction()
        .execute(transaction => indexBatch(services, transaction));
      if (!progress) return false;

      const {before, ...facts} = progress;
      const {done, total} = facts;
      if (done === total)
        log.info(facts, 'Numbered and indexed all older records');
      else if (before === 0 || done % LOG_EVERY_ROWS < done - before)
        log.info(facts, 'Numbering and indexing older records');
      return true;
    },
  );
}
