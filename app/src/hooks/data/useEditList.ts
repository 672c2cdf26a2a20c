import {useQueryClient, type QueryKey} from '@tanstack/react-query';

/** Shows a saved change in a cached list at once. */
export function useEditList<Item>(
  queryKey: QueryKey,
): (edit: (items: Item[]) => Item[]) => void {
  const queryClient = useQueryClient();
  return edit => {
    queryClient.setQueryData<Item[]>(queryKey, items => items && edit(items));
    // A fetch that is under way may have been answered before the change.
    void queryClient.invalidateQueries({queryKey, fetchStatus: 'fetching'});
  };
}
