import {
  COUNT_CAP,
  covers,
  LIMITS,
  runsWholeOrganisation,
  type FailureGroup,
  type FailureGroupKey,
} from '@crewline/domain';
import {sql, type Updateable} from 'kysely';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied, notFound} from '../http/errors';
import type {AlertTables} from './tables';

const isListed = sql<boolean>`state = 'failed' and not dismissed`;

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

/** Failed deliveries by member, channel and cause, the most recent group first. */
export async function listFailureGroups(
  db: Db,
  caller: Caller,
): Promise<FailureGroup[]> {
  const {orgId} = caller.member;
  const failures = sql`
    select member_id, channel, cause, at as latest_at, last_error from deliveries
    where org_id = ${orgId} and ${isListed}`;
  const last = sql`order by member_id desc, channel desc, cause desc, at desc limit 1`;
  // Skips through the index from one group's newest row to the next's, however large they have grown.
  const {rows: heads} = await sql<Omit<FailureGroup, 'memberName' | 'count'>>`
    with recursive head as (
      (${failures} ${last})
      union all
      select next.* from head, lateral (
        ${failures} and (member_id, channel, cause) < (head.member_id, head.channel, head.cause) ${last}
      ) next
    )
    select * from head order by latest_at desc`.execute(db);

  const isMine = looksAfter(caller);
  const groups = heads
    .filter(({memberId}) => isMine(memberId))
    .slice(0, LIMITS.pageRows);
  const {rows: counts} = await sql<{count: number}>`
    select (
      select count(*) from (
        ${failures} and (member_id, channel, cause) = ("memberId", wanted.channel, wanted.cause)
        order by at desc limit ${COUNT_CAP}
      ) capped
    )
    from json_to_recordset(${JSON.stringify(groups)}) as wanted ("memberId" uuid, channel text, cause text)`.execute(
    db,
  );
  return groups.map((group, index) => ({
    ...group,
    memberName: caller.directory.chart.person(group.memberId)?.name ?? '',
    count: counts[index]?.count ?? 0,
  }));
}

async function changeGroup(
  db: Db,
  caller: Caller,
  {memberId, channel, cause}: FailureGroupKey,
  change: Updateable<AlertTables['deliveries']>,
): Promise<{count: number}> {
  if (!caller.directory.chart.person(memberId)) throw notFound('member');
  if (!looksAfter(caller)(memberId)) throw accessDenied();
  const {numUpdatedRows} = await db
    .updateTable('deliveries')
    .set(change)
    .where(({and}) =>
      and({orgId: caller.member.orgId, memberId, channel, cause}),
    )
    .where(isListed)
    .executeTakeFirstOrThrow();
  return {count: Number(numUpdatedRows)};
}

/** Puts a group back in the queue, with a full set of attempts. */
export function resendFailures(
  db: Db,
  caller: Caller,
  group: FailureGroupKey,
  now: Date,
): Promise<{count: number}> {
  return changeGroup(db, caller, group, {
    state: 'pending',
    attempts: 0,
    cause: null,
    lastError: null,
    offeredAt: null,
    dueAt: now,
  });
}

/** The deliveries stay failed in their records' histories. */
export function dismissFailures(
  db: Db,
  caller: Caller,
  group: FailureGroupKey,
): Promise<{count: number}> {
  return changeGroup(db, caller, group, {dismissed: true});
}
