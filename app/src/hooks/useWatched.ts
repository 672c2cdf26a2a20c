import {useSyncExternalStore} from 'react';
import type {Watched} from '../api/store';

export function useWatched<Value>({subscribe, get}: Watched<Value>): Value {
  return useSyncExternalStore(subscribe, get);
}

/** Renders again only when the selected part changes. `select` must not build a new object. */
export function useWatchedPart<Value, Part>(
  {subscribe, get}: Watched<Value>,
  select: (value: Value) => Part,
): Part {
  return useSyncExternalStore(subscribe, () => select(get()));
}
