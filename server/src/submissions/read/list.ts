import {
  COUNT_CAP,
  type Page,
  type Submission,
  type SubmissionFilters,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import {presentSubmission} from '../present';
import {leadingIds} from './leadingIds';
import {cursorAt, orderOf, positionOf} from './order';

type ListQuery = SubmissionFilters & {limit: number; cursor?: string};

export async function listSubmissions(
  services: Services,
  caller: Caller,
  {limit, cursor, ...filters}: ListQuery,
): Promise<Page<Submission>> {
  const {db} = services;
  const after = cursor ? positionOf(cursor) : undefined;
  // One row more than asked for tells whether there is a next page.
  const ids = await leadingIds(db, caller, filters, limit + 1, after);
  const rows = await db
    .selectFrom('submissions')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .orderBy(orderOf(filters).descending)
    .execute();

  const page = rows.slice(0, limit);
  const last = page.at(-1);
  return {
    items: await Promise.all(
      page.map(async row =>
        presentSubmission(caller.directory, await formOf(services, row), row),
      ),
    ),
    nextCursor: last && rows.length > limit ? cursorAt(last) : null,
  };
}

/** How many rows a list has, up to a cap. */
export async function countSubmissions(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
  cap = COUNT_CAP,
): Promise<number> {
  return (await leadingIds(db, caller, filters, cap)).length;
}
