import {sql, type RawBuilder} from 'kysely';
import {START_TIMERS} from '../../alerts/chase/timers';
import {OCCASION_QUERIES, recordSignal} from '../../alerts/occasions';
import type {Database} from '../../db/database';
import {signalExpression} from '../../db/signals';
import {insertEntries} from '../search/entries';
import type {PlannedRecord} from './planRecord';

/** Those of the images that the member has uploaded. Each part is a value, or a reference to one. */
export function ownUploads(
  mediaKeys: unknown,
  orgId: unknown,
  memberId: unknown,
): RawBuilder<{key: string}> {
  // Looked up key by key, so that a plan made while the table was small still uses its index.
  // The lock keeps the purge of unused uploads off them.
  return sql`
    select upload.key from unnest(${mediaKeys}::uuid[]) wanted, lateral (
      select key from media
      where key = wanted and org_id = ${orgId} and uploader_id = ${memberId}
      for key share
    ) upload`;
}

// Inserted in the order of their ids, so that two statements with the same reports cannot deadlock.
const WRITES = sql`
  inserted as (
    insert into submissions (
      id, number, org_id, template_id, template_version, unit_id, origin_unit_id, author_id,
      created_at, filled_at, submitted_at, updated_at, waiting_since, filed_itself,
      priority, status, clock_suspect, confidential, wellbeing, content_hash, answers
    )
    select id, "recordNumber", "orgId", "templateId", "templateVersion", "unitId", "originUnitId", "authorId",
      "createdAt", "filledAt", "submittedAt", "submittedAt", "waitingSince", "filedItself",
      priority, 'submitted', "clockSuspect", confidential, wellbeing, decode("contentHash", 'hex'), answers
    from plan
    where cardinality("mediaKeys") =
      (select count(*) from (${ownUploads(sql`"mediaKeys"`, sql`"orgId"`, sql`"authorId"`)}) own)
    order by id
    on conflict (id) do nothing
    returning submissions as stored, id, org_id, author_id, priority, submitted_at, waiting_since
  ),
  record as (
    select inserted.*, words, "mediaKeys", occasion, timer, signal from inserted join plan using (id)
  ),
  logged as (
    insert into status_events (id, submission_id, action, from_status, to_status, priority, by_member_id, at)
    select id, id, 'submit', 'queued', 'submitted', priority, author_id, submitted_at from record
  ),
  linked as (
    insert into submission_media (media_key, submission_id) select unnest("mediaKeys"), id from record
  ),
  indexed as (${insertEntries(sql`record`)}),
  ${OCCASION_QUERIES},
  chased as (${START_TIMERS})`;

/**
 * Writes each record with its first event, image links, search entry, alerts and signal, all in one
 * statement, and gives their numbers by id. One is left out when its id is taken or an image is missing.
 * No two may share an id.
 */
export async function storeRecords(
  {prepared}: Database,
  records: readonly PlannedRecord[],
): Promise<Map<string, number>> {
  const plans = records.map(({row, words, mediaKeys, occasion, timer}) => ({
    words,
    mediaKeys,
    occasion,
    timer,
    signal: recordSignal('submission.created', row, occasion),
    // Last, since adding to a spread object is several times slower.
    ...row,
    contentHash: row.contentHash.toString('hex'),
  }));
  const statement = sql<{id: string; number: number}>`
    with plan as (
      select *, nextval(record_numbers("orgId")) as "recordNumber"
      from json_to_recordset(${JSON.stringify(plans)}) as plan (
        id uuid, "orgId" uuid, "templateId" uuid, "templateVersion" integer,
        "unitId" uuid, "originUnitId" uuid, "authorId" uuid,
        "createdAt" timestamptz, "filledAt" timestamptz, "submittedAt" timestamptz,
        "waitingSince" timestamptz, "filedItself" boolean,
        priority priority, "clockSuspect" boolean, confidential boolean,
        wellbeing real, "contentHash" text, answers jsonb,
        words text, "mediaKeys" uuid[], occasion json, timer json, signal text
      )
    ), ${WRITES}
    select id, (stored).number, ${signalExpression(sql`signal`)} from record`;
  const {rows} = await statement.execute(prepared);
  return new Map(rows.map(({id, number}) => [id, number]));
}
