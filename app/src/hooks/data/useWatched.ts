import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import type {Watched} from '../../api/store';

const COVERED_LAG_MS = 250;

/** A covered screen hears of a change a moment later, so that the one on top shows it first. */
export function useWatched<Value>({subscribe, get}: Watched<Value>): Value {
  const screen = useContext(NavigationContext);
  const listen = useCallback(
    (onChange: () => void) =>
      subscribe(() => {
        if (screen && !screen.isFocused()) setTimeout(onChange, COVERED_LAG_MS);
        else onChange();
      }),
    [screen, subscribe],
  );
  return useSyncExternalStore(listen, get);
}

/** Renders again only when the selected part changes. `select` must not build a new object. */
export function useWatchedPart<Value, Part>(
  {subscribe, get}: Watched<Value>,
  select: (value: Value) => Part,
): Part {
  return useSyncExternalStore(subscribe, () => select(get()));
}
