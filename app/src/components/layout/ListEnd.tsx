import type {ReactNode} from 'react';
import type {PagedList} from '../../hooks/data/usePagedList';
import {NotLoaded} from '../feedback/NotLoaded';

/** Stands for the rows that are not here: all of them, or the next page. */
export function ListEnd({list}: {list: PagedList<unknown>}): ReactNode {
  if (!list.isKnown) return <NotLoaded queries={[list]} />;
  return (
    list.hasMore && (
      <NotLoaded queries={[{error: list.error, refetch: list.loadMore}]} />
    )
  );
}
