import {
  parseSearch,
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
import {leadingIds, type Ids} from '../read/leadingIds';
import {orderOf, type Position} from '../read/order';
import {lookUp, meetsTerms, wantedBy, type Wanted} from './query';

const ROWS_TO_TEST = 200;

/** Goes from shelf to shelf, passing over those with no records, until it has enough. */
async function findNewest(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  terms: Wanted[],
  count: number,
  after?: Position,
): Promise<string[]> {
  const inDates = allOf(
    passesFilters(caller, {from: filters.from, to: filters.to}),
    after && sql`submitted_at <= ${after.submittedAt}`,
  );
  const isCandidate = allOf(
    lookUp(sql`shelf.name`, terms, caller, filters),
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

async function findOnShelves(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  terms: Wanted[],
  count: number,
  after: Position,
): Promise<string[]> {
  if (!stagesOf(filters))
    return findNewest(db, caller, filters, terms, count, after);

  const ids: string[] = [];
  const levels = PRIORITIES.toReversed();
  for (const priority of levels.slice(levels.indexOf(after.priority))) {
    if (ids.length === count) break;
    if (filters.priority && filters.priority !== priority) continue;
    const found = await findNewest(
      db,
      caller,
      {...filters, priority},
      terms,
      count - ids.length,
      after.priority === priority ? after : undefined,
    );
    ids.push(...found);
  }
  return ids;
}

/**
 * The ids of a search's first rows, or of those after a position, in the list's order. Testing the list's
 * next rows settles a common word or a short list, and the index is asked from there on.
 */
export async function findIds(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  search: Search,
  count: number,
  after?: Position,
): Promise<string[]> {
  const next = await leadingIds(db, caller, filters, ROWS_TO_TEST, after);
  const terms = wantedBy(caller, search);
  if (terms.length === 0) return [];
  const {rows} = await sql<Position & {found: boolean | null}>`
    select priority, submitted_at, id, (
      select ${meetsTerms(sql`shelf_name(org_id, submitted_at)`, terms)}
      from search_entries where submission_id = id
    ) as found
    from submissions where id = any(${next}) order by ${orderOf(filters).descending}`.execute(
    db,
  );

  const ids = rows.flatMap(({id, found}) => (found ? id : [])).slice(0, count);
  const last = rows[ROWS_TO_TEST - 1];
  const missing = count - ids.length;
  return last && missing > 0
    ? ids.concat(await findOnShelves(db, caller, filters, terms, missing, last))
    : ids;
}

/** `leadingIds`, for filters that may hold a search. */
export async function matchingIds(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  count: number,
  after?: Position,
): Promise<Ids> {
  if (!filters.q) return leadingIds(db, caller, filters, count, after);
  const search = parseSearch(filters.q);
  return sql`${await findIds(db, caller, filters, search, count, after)}::uuid[]`;
}
