import {
  COUNT_CAP,
  type Page,
  type Submission,
  type SubmissionFilters,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import type {LazyBody} from '../../http/replies';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import {namesIn, presentSubmission} from '../present';
import {leadingIds} from './leadingIds';
import {cursorAt, orderOf, positionOf} from './order';

type ListQuery = SubmissionFilters & {limit: number; cursor?: string};

const ROW_DIGEST = sql<string>`encode(sha256(convert_to(submissions::text, 'UTF8')), 'base64')`;

/** A record can be a few bytes or a megabyte, so a page ends early once its answers weigh this much. */
const PAGE_BYTES = 2e6;

async function readPage(
  services: Services,
  {directory}: Caller,
  query: ListQuery,
  ids: string[],
): Promise<Page<Submission>> {
  const {descending} = orderOf(query);
  const bytesBefore = sql<number>`coalesce(sum(octet_length(answers::text)) over (
    order by ${descending} rows between unbounded preceding and 1 preceding
  ), 0)`;
  const page = await services.db
    .selectFrom(({selectFrom}) =>
      selectFrom('submissions')
        .selectAll()
        .select(bytesBefore.as('bytesBefore'))
        .where('id', '=', sql<string>`any(${ids})`)
        .as('weighed'),
    )
    .selectAll()
    .where('bytesBefore', '<', PAGE_BYTES)
    .orderBy(descending)
    .limit(query.limit)
    .execute();

  const last = page.at(-1);
  return {
    items: await Promise.all(
      page.map(async row =>
        presentSubmission(directory, await formOf(services, row), row),
      ),
    ),
    nextCursor: last && ids.length > page.length ? cursorAt(last) : null,
  };
}

/** Lazy, because every app asks again after each reconnect, and nearly always has the page already. */
export async function listSubmissions(
  services: Services,
  caller: Caller,
  query: ListQuery,
): Promise<LazyBody<Page<Submission>>> {
  const after = query.cursor ? positionOf(query.cursor) : undefined;
  const {db} = services;
  // One row more than asked for tells whether there is a next page.
  const ids = await leadingIds(db, caller, query, query.limit + 1, after);
  const rows = await db
    .selectFrom('submissions')
    .select([
      'id',
      'unitId',
      'originUnitId',
      'authorId',
      'handlerId',
      ROW_DIGEST.as('digest'),
    ])
    .where('id', '=', sql<string>`any(${ids})`)
    .orderBy('id')
    .execute();
  return {
    sources: rows.map(row => [row.digest, namesIn(caller.directory, row)]),
    make: () =>
      readPage(
        services,
        caller,
        query,
        rows.map(({id}) => id),
      ),
  };
}

/** How many rows a list has, up to a cap. */
export async function countSubmissions(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  cap = COUNT_CAP,
): Promise<number> {
  const ids = await leadingIds(db, caller, filters, cap);
  const {count} = await db
    .selectNoFrom(sql<number>`cardinality(${ids})`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
