import {
  canRead,
  COUNT_CAP,
  covers,
  LIMITS,
  runsWholeOrganisation,
  whyNotSend,
  type FailureGroup,
  type FailureGroupKey,
  type PlannedMessage,
  type RecordPlace,
  type RecordState,
} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied, notFound} from '../http/errors';
import {mayKnowOfRecord} from '../records';
import type {Services} from '../services';
import {formOf} from '../templates/formOf';
import type {VersionKey} from '../templates/versions';
import {NEWS} from './occasions';

function isListedFor(caller: Caller): RawBuilder<boolean> {
  return sql`org_id = ${caller.member.orgId} and state = 'failed' and not dismissed and ${mayKnowOfRecord(caller)}`;
}

/** An admin of part of the tree looks after the members who hold a role in it. */
function looksAfter({
  member,
  directory: {chart},
}: Caller): (memberId: string) => boolean {
  if (runsWholeOrganisation(chart, member)) return () => true;
  return memberId =>
    (chart.person(memberId)?.roles ?? []).some(({unitId}) =>
      covers(chart, member, unitId, ['admin']),
    );
}

const NAMED_RECORDS = 5;

type GroupHead = Omit<FailureGroup, 'memberName' | 'count' | 'records'>;
type FailedRecord = RecordPlace &
  VersionKey & {id: string; number: number | null; submittedAt: string};

function failuresOf(caller: Caller): RawBuilder<unknown> {
  return sql`
    select member_id, channel, cause, at as latest_at, last_error, submission_id from deliveries
    where ${isListedFor(caller)}`;
}

/** The groups that this admin looks after, the most recent first. */
async function readGroupHeads(db: Db, caller: Caller): Promise<GroupHead[]> {
  const failures = failuresOf(caller);
  const last = sql`order by member_id desc, channel desc, cause desc, at desc limit 1`;
  // Skips through the index from one group's newest row to the next's, however large they have grown.
  const {rows} = await sql<GroupHead>`
    with recursive head as (
      (${failures} ${last})
      union all
      select next.* from head, lateral (
        ${failures} and (member_id, channel, cause) < (head.member_id, head.channel, head.cause) ${last}
      ) next
    )
    select * from head order by latest_at desc`.execute(db);
  const isMine = looksAfter(caller);
  return rows.filter(({memberId}) => isMine(memberId));
}

/** Failed deliveries by member, channel and cause, each group with its newest records that the admin reads. */
export async function listFailureGroups(
  services: Services,
  caller: Caller,
): Promise<FailureGroup[]> {
  const {chart} = caller.directory;
  const heads = await readGroupHeads(services.db, caller);
  const {rows} = await sql<
    GroupHead & {count: number; records: FailedRecord[]}
  >`
    select head.*, counted.* from json_to_recordset(${JSON.stringify(heads.slice(0, LIMITS.pageRows))})
      as head ("memberId" uuid, channel text, cause text, "lastError" text, "latestAt" timestamptz),
    lateral (
      with capped as (
        ${failuresOf(caller)} and (member_id, channel, cause) = ("memberId", head.channel, head.cause)
        order by at desc limit ${COUNT_CAP}
      ), record as (
        select id, number, org_id as "orgId", template_id as "templateId", template_version as "templateVersion",
          author_id as "authorId", origin_unit_id as "originUnitId", unit_id as "unitId", submitted_at as "submittedAt"
        from submissions where id = any(array(select submission_id from capped))
      )
      select (select count(*) from capped),
        (select coalesce(json_agg(record order by "submittedAt" desc), '[]') from record) as records
    ) counted`.execute(services.db);

  const nameRecord = async (record: FailedRecord) => ({
    id: record.id,
    number: record.number,
    templateName: (await formOf(services, record)).name,
    unitName: chart.unit(record.originUnitId)?.name ?? '',
    submittedAt: new Date(record.submittedAt).toISOString(),
  });
  return Promise.all(
    rows.map(async group => ({
      ...group,
      memberName: chart.person(group.memberId)?.name ?? '',
      records: await Promise.all(
        group.records
          .filter(record => canRead(chart, caller.member, record))
          .slice(0, NAMED_RECORDS)
          .map(nameRecord),
      ),
    })),
  );
}

/** The listed failures of one group, or of all that the admin looks after. */
async function inGroups(
  db: Db,
  caller: Caller,
  group?: FailureGroupKey,
): Promise<RawBuilder<boolean>> {
  if (group && !caller.directory.chart.person(group.memberId))
    throw notFound('member');
  if (group && !looksAfter(caller)(group.memberId)) throw accessDenied();
  const groups = group ? [group] : await readGroupHeads(db, caller);
  return sql`${isListedFor(caller)} and (member_id, channel, cause) in (
    select * from json_to_recordset(${JSON.stringify(groups)}) as wanted ("memberId" uuid, channel text, cause text)
  )`;
}

/**
 * Puts the newest failure for each person, channel and subject back in the queue, with a full set of
 * attempts, if it is still needed. The others leave the list, and stay failed in their histories.
 */
export async function resendFailures(
  {db, clock}: Services,
  caller: Caller,
  group?: FailureGroupKey,
): Promise<{count: number}> {
  const now = clock.now();
  const wanted = await inGroups(db, caller, group);
  return db.transaction().execute(async transaction => {
    const {rows: newest} = await sql<
      PlannedMessage & RecordState & {id: string; submissionId: string | null}
    >`
      with listed as (
        update deliveries set dismissed = true
        where id = any(array(select id from deliveries where ${wanted} order by id for update))
        returning *, kind in ${NEWS} as is_news, coalesce(submission_id, task_id) as subject
      )
      select distinct on (subject, member_id, channel, is_news)
        listed.id, submission_id, member_id, channel, rule_id, kind, status, confidential,
        record.priority, record.unit_id, origin_unit_id, author_id, handler_id, waiting_since is not null as waiting
      from listed left join submissions record on record.id = submission_id
      where not exists (
        select from deliveries other
        where (submission_id, member_id, channel) = (listed.submission_id, listed.member_id, listed.channel)
          and state = 'pending' and (other.kind in ${NEWS}) = is_news
      )
      order by subject, member_id, channel, is_news, occasion desc, day desc`.execute(
      transaction,
    );
    // What is not about a record is judged when it is sent.
    const ids = newest
      .filter(
        one => !one.submissionId || !whyNotSend(caller.directory, one, one),
      )
      .map(({id}) => id);
    await sql`
      update deliveries set state = 'pending', attempts = 0, cause = null, last_error = null, may_pass = false,
        dismissed = false, offered_at = null, tried_at = ${now}, due_at = ${now}
      where id = any(${ids})`.execute(transaction);
    return {count: ids.length};
  });
}

/** The deliveries stay failed in their records' histories. */
export async function dismissFailures(
  db: Db,
  caller: Caller,
  group: FailureGroupKey,
): Promise<{count: number}> {
  const {numUpdatedRows} = await db
    .updateTable('deliveries')
    .set({dismissed: true})
    .where(await inGroups(db, caller, group))
    .executeTakeFirstOrThrow();
  return {count: Number(numUpdatedRows)};
}
