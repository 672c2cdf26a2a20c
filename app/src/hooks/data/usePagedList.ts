import {useInfiniteQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {rowsOf} from '../../core/cache/pages';
import type {PagedQuery} from '../../core/cache/queries';

export interface PagedList<Row> {
  rows: Row[];
  /** Nothing is known yet, from the cache or the server. */
  isPending: boolean;
  /** False when `rows` is empty only because the list could not be fetched. */
  isKnown: boolean;
  /** Of the last fetch. Cached rows stay beside it. */
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

export function usePagedList<Row extends {id: string}, Notes>(
  query: PagedQuery<Row, Notes>,
  enabled = true,
): PagedList<Row> & {notes: Notes[]} {
  const {
    data,
    isPending,
    error,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({...query, enabled});
  const rows = useMemo(() => rowsOf(data), [data]);
  const pageCount = data?.pages.length;

  const loadMore = useCallback(() => {
    if (!hasNextPage) return;
    // Cancelling a live refetch would lose its news, so the next page waits for it.
    const options = {cancelRefetch: false};
    void fetchNextPage(options).then(after => {
      if (after.isSuccess && after.data.pages.length === pageCount)
        void fetchNextPage(options);
    });
  }, [fetchNextPage, hasNextPage, pageCount]);

  return {
    rows,
    notes: data?.pages ?? [],
    isPending,
    isKnown: data !== undefined,
    error,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore,
    refetch,
  };
}
