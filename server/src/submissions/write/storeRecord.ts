import {isSerious} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import {startChaseQuery} from '../../alerts/chase/startChase';
import {occasionQueries, recordSignal} from '../../alerts/occasions';
import type {Database} from '../../db/database';
import {signalExpression} from '../../db/signals';
import type {PlannedRecord} from './planRecord';

/** Those of the record's images that its author has uploaded. */
export function ownUploads({
  row,
  mediaKeys,
}: PlannedRecord): RawBuilder<{key: string}> {
  // Looked up key by key, so that a plan made while the table was small still uses its index.
  // The lock keeps the purge of unused uploads off them.
  return sql`
    select upload.key from unnest(${mediaKeys}::uuid[]) wanted, lateral (
      select key from media
      where key = wanted and org_id = ${row.orgId} and uploader_id = ${row.authorId}
      for key share
    ) upload`;
}

/**
 * Writes the record, its first event, its image links, its alerts and the signal in one statement.
 * False, with nothing written, when the id is taken, an image is missing or `guard` does not hold.
 */
export async function storeRecord(
  {prepared}: Database,
  plan: PlannedRecord,
  guard: RawBuilder<unknown> = sql`true`,
): Promise<boolean> {
  const {row, mediaKeys, arrival} = plan;
  const hasMedia = mediaKeys.length > 0;
  const mediaIsThere = hasMedia
    ? sql`(select count(*) from (${ownUploads(plan)}) own) = ${mediaKeys.length}`
    : sql`true`;

  const queries = [
    sql`
    record as (
      insert into submissions (
        id, org_id, template_id, template_version, unit_id, origin_unit_id, author_id,
        created_at, filled_at, submitted_at, updated_at, waiting_since,
        priority, status, clock_suspect, wellbeing, content_hash, answers
      )
      select ${row.id}, ${row.orgId}, ${row.templateId}, ${row.templateVersion},
        ${row.unitId}, ${row.originUnitId}, ${row.authorId},
        ${row.createdAt}, ${row.filledAt}, arrived, arrived, arrived,
        ${row.priority}, 'submitted', ${row.clockSuspect}, ${row.wellbeing},
        ${row.contentHash}, ${JSON.stringify(row.answers)}
      from (select ${row.submittedAt}::timestamptz as arrived) clock
      where ${guard} and ${mediaIsThere}
      on conflict (id) do nothing
      returning id, org_id, author_id, priority, waiting_since
    ),
    logged as (
      insert into status_events (id, submission_id, action, from_status, to_status, priority, by_member_id, at)
      select id, id, 'submit', 'queued', 'submitted', priority, author_id, waiting_since from record
    )`,
  ];
  if (hasMedia) {
    queries.push(sql`
      linked as (
        insert into submission_media (media_key, submission_id)
        select unnest(${mediaKeys}::uuid[]), id from record
      )`);
  }
  if (arrival.notices.length > 0) queries.push(occasionQueries(arrival));
  if (isSerious(row.priority))
    queries.push(sql`chased as (${startChaseQuery(arrival.number)})`);

  const signal = recordSignal('submission.created', row, arrival);
  const statement = sql`with ${sql.join(queries)} select ${signalExpression(signal)} from record`;
  // It has no names to turn into snake case, and walking it for them would slow every report.
  const {rows} = await statement.execute(prepared.withoutPlugins());
  return rows.length > 0;
}
