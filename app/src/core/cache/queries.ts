import {
  contactSchema,
  countSchema,
  organisationSchema,
  pageOf,
  recordCountsSchema,
  submissionDetailSchema,
  submissionPageSchema,
  templateSchema,
  unitSchema,
  type Organisation,
  type Page,
  type RecordCounts,
  type SubmissionFilters,
  type SubmissionPage,
} from '@crewline/domain';
import {
  replaceEqualDeep,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/query-core';
import type * as z from 'zod';
import type {Api} from '../../api/createApi';
import type {Read} from '../../api/http/client';
import type {Etags} from './etags';
import {keys} from './keys';
import {rowsIn, type History, type RecordRef, type Records} from './records';

/** What the server has told one member. */
export interface Cache {
  api: Api;
  queryClient: QueryClient;
  records: Records;
  etags: Etags;
}

export interface PlainQuery<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
  staleTime?: number;
  structuralSharing?: false;
}

/** `Notes` is what a page says besides its rows. */
export interface PagedQuery<Row, Notes = unknown> extends Omit<
  PlainQuery<Row>,
  'queryFn'
> {
  queryFn(context: {pageParam: string | null}): Promise<Page<Row> & Notes>;
  gcTime?: number;
  initialPageParam: string | null;
  getNextPageParam(last: Page<Row>): string | null;
}

/** A list that is held whole. */
export interface List<Item> extends Read<Page<Item>> {
  queryKey: QueryKey;
  item: z.ZodType<Item>;
  staleTime?: number;
}

export function listAt<Item>(
  path: string,
  item: z.ZodType<Item>,
  queryKey: QueryKey,
  options?: Pick<List<Item>, 'query' | 'staleTime'>,
): List<Item> {
  return {path, item, schema: pageOf(item), queryKey, ...options};
}

/** Many components read these, and `/live` says when they change. */
const staleTime = 10 * 60_000;

export const UNITS = listAt('/units', unitSchema, keys.units, {
  query: {view: 'mine'},
  staleTime,
});
export const CONTACTS = listAt('/contacts', contactSchema, keys.contacts, {
  staleTime,
});
export const TEMPLATES = listAt('/templates', templateSchema, keys.templates);

/** A short page comes quickly on a weak link. It is kept for a change of mind, and no longer. */
const SEARCH = {rows: 15, keptMs: 60_000};

/** Answers with `held` itself when the server's answer is the same. */
async function fetchIfChanged<Reply, Data extends object>(
  cache: Cache,
  queryKey: QueryKey,
  read: Read<Reply>,
  held: Data | undefined,
  keep: (reply: Reply, askedAt: number) => Data,
): Promise<Data> {
  const askedAt = cache.records.now();
  const etag = held && cache.etags.get(held);
  const reply = await cache.api.getIfChanged(read, etag);
  if (!reply) return held as Data;
  // Done here and not by the query, whose own copy would have no tag.
  const data = replaceEqualDeep(held, keep(reply.value, askedAt));
  cache.etags.set(data, reply.etag, rowsIn(queryKey, reply.value));
  return data;
}

export function taggedQuery<Reply, Data extends object>(
  cache: Cache,
  queryKey: QueryKey,
  read: Read<Reply>,
  keep: (reply: Reply, askedAt: number) => Data,
): PlainQuery<Data> {
  const held = (): Data | undefined => cache.queryClient.getQueryData(queryKey);
  const queryFn = (): Promise<Data> =>
    fetchIfChanged(cache, queryKey, read, held(), keep);
  return {queryKey, queryFn, structuralSharing: false};
}

export function listQuery<Item>(
  cache: Cache,
  list: List<Item>,
): PlainQuery<Item[]> {
  const {schema, path, query, ...options} = list;
  async function queryFn(): Promise<Item[]> {
    let cursor: string | undefined;
    const keep = (page: Page<Item>): Item[] => {
      cursor = page.nextCursor ?? undefined;
      return page.items;
    };
    const {queryKey} = options;
    const held = cache.queryClient.getQueryData<Item[]>(queryKey);
    const first = {schema, path, query};
    let items = await fetchIfChanged(cache, queryKey, first, held, keep);
    while (cursor) {
      const next = {schema, path, query: {...query, cursor}};
      items = [...items, ...keep(await cache.api.get(next))];
    }
    return items;
  }
  return {...options, queryFn, structuralSharing: false};
}

export function pagedQuery<Reply extends Page<unknown>, Kept>(
  cache: Cache,
  queryKey: QueryKey,
  read: Read<Reply>,
  keep: (rows: Reply['items'], askedAt: number) => Kept[],
): PagedQuery<Kept, Omit<Reply, 'items'>> {
  type Held = InfiniteData<Page<Kept> & Omit<Reply, 'items'>>;
  return {
    queryKey,
    queryFn({pageParam}) {
      const data = cache.queryClient.getQueryData<Held>(queryKey);
      return fetchIfChanged(
        cache,
        queryKey,
        {...read, query: {...read.query, cursor: pageParam ?? undefined}},
        data?.pages[data.pageParams.indexOf(pageParam)],
        (page, askedAt) => ({...page, items: keep(page.items, askedAt)}),
      );
    },
    structuralSharing: false,
    initialPageParam: null,
    getNextPageParam: last => last.nextCursor,
  };
}

export function countQuery(
  {api}: Cache,
  queryKey: QueryKey,
  path: string,
): PlainQuery<number> {
  const read = {schema: countSchema, path};
  return {queryKey, queryFn: async () => (await api.get(read)).count};
}

export function organisationQuery(cache: Cache): PlainQuery<Organisation> {
  const read = {schema: organisationSchema, path: ''};
  return {...taggedQuery(cache, keys.settings, read, same => same), staleTime};
}

export function recordCountsQuery(cache: Cache): PlainQuery<RecordCounts> {
  const read = {schema: recordCountsSchema, path: '/submissions/count'};
  return taggedQuery(cache, keys.count, read, same => same);
}

export type ListQuery = SubmissionFilters & {limit?: number};
export type PageNotes = Omit<SubmissionPage, 'items'>;

export function submissionsQuery(
  cache: Cache,
  filters: ListQuery,
): PagedQuery<RecordRef, PageNotes> {
  // One list has one key, whether or not it spells out the default view.
  const view = filters.view === 'all' ? undefined : filters.view;
  const query = filters.q ? {limit: SEARCH.rows, ...filters} : filters;
  const list = pagedQuery(
    cache,
    keys.list({...filters, view}),
    {schema: submissionPageSchema, path: '/submissions', query},
    cache.records.hold,
  );
  return filters.q ? {...list, gcTime: SEARCH.keptMs} : list;
}

export function historyQuery(cache: Cache, id: string): PlainQuery<History> {
  // An id can come from a link.
  const path = `/submissions/${encodeURIComponent(id)}`;
  const read = {schema: submissionDetailSchema, path};
  return taggedQuery(cache, keys.history(id), read, cache.records.holdDetail);
}
