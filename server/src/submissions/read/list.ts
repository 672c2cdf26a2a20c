import {
  COUNT_CAP,
  dayIn,
  parseSearch,
  type RecordCounts,
  type SubmissionFilters,
  type SubmissionPage,
} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import type {LazyBody} from '../../http/replies';
import type {Services} from '../../services';
import {formOf} from '../../templates/formOf';
import {namesIn, presentSubmission} from '../present';
import {hasBacklog} from '../search/backlog';
import {findIds, matchingIds} from '../search/findIds';
import {readMatches} from '../search/passages';
import {cursorAt, orderOf, positionOf, TOP} from './order';

type ListQuery = SubmissionFilters & {limit: number; cursor?: string};

/** The answers never change, and the content hash stands for them. */
const ROW_DIGEST = sql<string>`encode(sha256(record_send(
  jsonb_populate_record(submissions, '{"answers": null}')
)), 'base64')`;

/** A record can be a few bytes or a megabyte, so a page ends early once its answers weigh this much. */
const PAGE_BYTES = 2e6;

async function readPage(
  services: Services,
  {directory}: Caller,
  query: ListQuery,
  ids: string[],
  firstId?: string,
): Promise<SubmissionPage> {
  const {descending} = orderOf(query);
  const order = firstId ? sql`id = ${firstId} desc, ${descending}` : descending;
  const bytesBefore = sql<number>`coalesce(sum(octet_length(answers::text)) over (
    order by ${order} rows between unbounded preceding and 1 preceding
  ), 0)`;
  const page = await services.database.prepared
    .selectFrom(({selectFrom}) =>
      selectFrom('submissions')
        .selectAll()
        .select(bytesBefore.as('bytesBefore'))
        .where('id', '=', sql<string>`any(${ids})`)
        .as('weighed'),
    )
    .selectAll()
    .where('bytesBefore', '<', PAGE_BYTES)
    .orderBy(order)
    .limit(query.limit)
    .execute();

  const last = page.at(-1);
  return {
    items: await Promise.all(
      page.map(async row =>
        presentSubmission(directory, await formOf(services, row), row),
      ),
    ),
    nextCursor:
      last && ids.length > page.length
        ? cursorAt(last.id === firstId ? TOP : last)
        : null,
    matches: query.q
      ? await readMatches(services, parseSearch(query.q), page)
      : undefined,
  };
}

/** The record that a search names by its number. It leads the first page, and is on no other. */
async function findNumbered(
  db: Db,
  caller: Caller,
  filters: SubmissionFilters,
): Promise<string | undefined> {
  const search = parseSearch(filters.q ?? '');
  if (search.number === null || search.numberOnly) return undefined;
  const byNumber = {...search, numberOnly: true};
  return (await findIds(db, caller, filters, byNumber, 1))[0];
}

/** One value of these may keep a few rows and another most of them, so each gets a plan of its own. */
const UNEVEN_FILTERS = [
  'status',
  'templateId',
  'priority',
  'unitId',
  'originUnitId',
  'counted',
  'from',
  'to',
  'cursor',
] as const;

/** Lazy, because every app asks again after each reconnect, and nearly always has the page already. */
export async function listSubmissions(
  services: Services,
  caller: Caller,
  query: ListQuery,
): Promise<LazyBody<SubmissionPage>> {
  const after = query.cursor ? positionOf(query.cursor) : undefined;
  const {db, prepared} = services.database;
  // Asked first, since the last batch may end while the search runs.
  const indexing = query.q
    ? await hasBacklog(db, caller.member.orgId)
    : undefined;
  const firstId = await findNumbered(db, caller, query);
  // One row more than asked for tells whether there is a next page.
  const wanted = query.limit + (firstId ? 2 : 1);
  const inOrder = await matchingIds(db, caller, query, wanted, after);
  const ids = firstId
    ? sql`array_remove(${inOrder}, ${firstId}::uuid) || ${after ? [] : [firstId]}::uuid[]`
    : inOrder;
  const isUneven = UNEVEN_FILTERS.some(name => query[name]);
  const rows = await (isUneven ? db : prepared)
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
    sources: [
      query.q,
      indexing,
      rows.map(row => [row.digest, namesIn(caller.directory, row)]),
    ],
    async make() {
      const found = rows.map(({id}) => id);
      const page = await readPage(services, caller, query, found, firstId);
      return {...page, indexing};
    },
  };
}

/** How many rows each list has, up to a cap. One after another, so that a read's turn holds one connection. */
export async function countSubmissions<Name extends string>(
  db: Db,
  caller: Caller,
  lists: Record<Name, SubmissionFilters>,
  cap = COUNT_CAP,
): Promise<Record<Name, number>> {
  const counts = [];
  for (const name in lists) {
    const ids = await matchingIds(db, caller, lists[name], cap);
    counts.push(sql<number>`cardinality(${ids})`.as<string>(name));
  }
  return db.selectNoFrom(counts).executeTakeFirstOrThrow() as Promise<
    Record<Name, number>
  >;
}

/** The figures on Home. */
export async function readCounts(
  {database, clock}: Services,
  caller: Caller,
): Promise<RecordCounts> {
  const {timeZone} = caller.directory.organisation;
  const today = dayIn(timeZone, clock.now().getTime());
  const counts = await countSubmissions(database.prepared, caller, {
    count: {view: 'needsAction'},
    seriousUnresolved: {stage: 'unresolved', serious: 'true'},
    seriousWaiting: {stage: 'waiting', serious: 'true'},
    filedToday: {status: 'filed', from: today, to: today},
  });
  return {...counts, today};
}
