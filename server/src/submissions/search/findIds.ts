import {
  PRIORITIES,
  type Search,
  type SubmissionFilters,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {
  allOf,
  inOrganisation,
  isListed,
  passesFilters,
  stagesOf,
} from '../read/conditions';
import type {Position} from '../read/order';
import {meetsSearch} from './query';

/** Goes from shelf to shelf, passing over those with no records, until it has enough. */
async function findNewest(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  search: Search,
  count: number,
  after?: Position,
): Promise<string[]> {
  const inDates = allOf(
    passesFilters(caller, {from: filters.from, to: filters.to}),
    after && sql`submitted_at <= ${after.submittedAt}`,
  );
  const isCandidate = allOf(
    meetsSearch(caller, filters, search, sql`shelf.name`),
    inDates,
    sql`shelf_start(submitted_at) = shelf.start`,
    after &&
      sql`(submitted_at, submission_id) < (${after.submittedAt}, ${after.id})`,
  );
  // Each "offset 0" keeps its step apart, so entries are sorted first, and only the newest have their record read.
  const {rows} = await sql<{ids: string[]}>`
    with recursive walk (reached, ids) as (
      select timestamptz 'infinity', '{}'::uuid[]
      union all
      select shelf.start, ids || array(
        select submission_id from (
          select submission_id, submitted_at from search_entries where ${isCandidate}
          order by submitted_at desc, submission_id desc offset 0
        ) as candidate, lateral (
          select from submissions where id = submission_id and ${isListed(caller, filters)} offset 0
        ) as listed
        order by submitted_at desc, submission_id desc limit ${sql.lit(count)} - cardinality(ids)
      )
      from walk, lateral (
        select shelf_start(submitted_at) as start, shelf_name(org_id, submitted_at) as name from submissions
        where ${allOf(inOrganisation(caller), inDates)} and submitted_at < reached
        order by submitted_at desc limit 1
      ) as shelf
      where cardinality(ids) < ${sql.lit(count)}
    )
    select ids::text[] from walk order by reached limit 1`.execute(db);
  return rows[0]?.ids ?? [];
}

/** The ids of a search's first rows, or of those after a position, in the list's order. */
export async function findIds(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  search: Search,
  count: number,
  after?: Position,
): Promise<string[]> {
  if (!stagesOf(filters))
    return findNewest(db, caller, filters, search, count, after);

  const ids: string[] = [];
  const levels = PRIORITIES.toReversed();
  for (const priority of levels.slice(
    after && levels.indexOf(after.priority),
  )) {
    if (ids.length === count) break;
    if (filters.priority && filters.priority !== priority) continue;
    const found = await findNewest(
      db,
      caller,
      {...filters, priority},
      search,
      count - ids.length,
      after?.priority === priority ? after : undefined,
    );
    ids.push(...found);
  }
  return ids;
}
