import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {isRefusal} from '../../api/http/apiError';
import type {WriteMethod} from '../../api/http/client';
import {noContent} from '../../api/http/transport';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {listQuery, type List} from '../../core/cache/queries';
import {withItem} from '../../lib/lists';

export function useList<Item>(
  list: List<Item>,
  enabled = true,
): UseQueryResult<Item[]> {
  return useQuery({...listQuery(useWorkspace().cache, list), enabled});
}

interface ListChanges<Item> {
  /** Sends a change to a path under the list's. The item that comes back shows in the list at once. */
  save(method: WriteMethod, path: string, body?: unknown): Promise<Item>;
  remove(id: string, query?: string): Promise<void>;
  edit(change: (items: Item[]) => Item[]): void;
}

export function useListChanges<Item extends {id: string}>(
  list: List<Item>,
): ListChanges<Item> {
  const {api, queryClient} = useWorkspace().cache;
  const {queryKey} = list;

  function edit(change: (items: Item[]) => Item[]): void {
    queryClient.setQueryData<Item[]>(queryKey, items => items && change(items));
    // A fetch that is under way may have been answered before the change.
    void queryClient.invalidateQueries({queryKey, fetchStatus: 'fetching'});
  }

  /** Whoever is told to look again must have something new to look at. */
  async function catchUp(error: unknown): Promise<never> {
    if (isRefusal(error, 'conflict', 'not_found'))
      await queryClient.invalidateQueries({queryKey});
    throw error;
  }

  return {
    edit,
    async save(method, path, body) {
      const saved = await api[method](list.item, list.path + path, body).catch(
        catchUp,
      );
      edit(items => withItem(items, saved));
      return saved;
    },
    async remove(id, query = '') {
      await api.delete(noContent, `${list.path}/${id}${query}`).catch(catchUp);
      edit(items => items.filter(item => item.id !== id));
    },
  };
}
