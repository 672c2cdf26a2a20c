import type {Page} from '@crewline/domain';
import type {InfiniteData, Query, QueryClient} from '@tanstack/query-core';

export type Pages<Row> = InfiniteData<Page<Row>, unknown>;

export function isPaged(data: unknown): data is Pages<{id: string}> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function firstPageOnly(data: unknown): unknown {
  if (!isPaged(data) || data.pages.length === 1) return data;
  return {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
}

/** Each row once: one can move between pages as they load. */
export function rowsOf<Row extends {id: string}>(
  data: Pages<Row> | undefined,
): Row[] {
  const rows = data?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(rows.map(row => [row.id, row])).values()];
}

export function mapPages<Row>(
  data: Pages<Row>,
  edit: (rows: Row[], pageIndex: number) => Row[],
): Pages<Row> {
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: edit(page.items, index),
  }));
  return {...data, pages};
}

/** Changes what a query holds without making it count as freshly fetched. */
export function editCached<Data>(
  queryClient: QueryClient,
  query: Query,
  edit: (data: Data) => Data,
): void {
  const {data, dataUpdatedAt, isInvalidated} = query.state;
  const edited = data === undefined ? data : edit(data as Data);
  if (edited === data) return;
  queryClient.setQueryData(query.queryKey, edited, {updatedAt: dataUpdatedAt});
  if (isInvalidated) query.invalidate();
}
