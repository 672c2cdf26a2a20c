import {useLayoutEffect, useMemo, useRef, useState} from 'react';
import type {ScrollView, ViewStyle} from 'react-native';
import {
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import {landingPlace, sumOf} from './places';

/** A row in the air. */
export interface Lift {
  from: number;
  to: number;
  heights: number[];
}

/** Stays the same between renders, so that rows which hold it need not render again. */
export interface Reorder {
  scroll: AnimatedRef<ScrollView>;
  scrolledPx: SharedValue<number>;
  /** The handle that is held, and the pointer's height plus the scroll at that moment. */
  grip: SharedValue<{key: string; startY: number} | null>;
  pointerY: SharedValue<number>;
  setHeight(key: string, height: number): void;
  lift(key: string): void;
  hover(to: number): void;
  drop(key: string, travelPx: number): void;
  /** One place up or down. The page follows, so the row stays under the pointer and in view. */
  step(key: string, by: -1 | 1): void;
}

export function useReorder(
  keys: readonly string[],
  scroll: AnimatedRef<ScrollView>,
  /** Gives the keys in their new order, unless the row could not move. */
  onMove: (from: number, to: number) => string[] | undefined,
): [Reorder, Lift | undefined] {
  const scrolledPx = useScrollOffset(scroll);
  const grip = useSharedValue<Reorder['grip']['value']>(null);
  const pointerY = useSharedValue(0);
  const [heightOf] = useState(() => new Map<string, number>());
  const [lift, setLift] = useState<Lift>();
  const latest = useRef({keys, onMove});
  useLayoutEffect(() => {
    latest.current = {keys, onMove};
  });

  const reorder = useMemo((): Reorder => {
    const heightsOf = (rowKeys: readonly string[]): number[] =>
      rowKeys.map(key => heightOf.get(key) ?? 0);
    const allHeights = (): number[] => heightsOf(latest.current.keys);
    const locate = (key: string): Omit<Lift, 'to'> => ({
      from: latest.current.keys.indexOf(key),
      heights: allHeights(),
    });
    return {
      scroll,
      scrolledPx,
      grip,
      pointerY,
      setHeight(key, height) {
        heightOf.set(key, height);
        // A drag can start before the end of a long list has been laid out.
        setLift(now => now && {...now, heights: allHeights()});
      },
      lift(key) {
        const {from, heights} = locate(key);
        setLift({from, to: from, heights});
      },
      hover: to => setLift(now => now && {...now, to}),
      drop(key, travelPx) {
        const {from, heights} = locate(key);
        const to = landingPlace(heights, from, travelPx);
        setLift(undefined);
        if (from >= 0 && to !== from) latest.current.onMove(from, to);
      },
      step(key, by) {
        const {from, heights} = locate(key);
        const order = latest.current.onMove(from, from + by);
        if (!order) return;
        const above = order.slice(0, order.indexOf(key));
        const travelPx =
          sumOf(heightsOf(above)) - sumOf(heights.slice(0, from));
        scroll.current?.scrollTo({
          y: scrolledPx.get() + travelPx,
          animated: false,
        });
      },
    };
  }, [scroll, scrolledPx, grip, pointerY, heightOf]);

  return [reorder, lift];
}

/** The lifted row leaves a gap, and the rows that it has passed stand aside. */
export function makeWay(
  place: number,
  lift: Lift | undefined,
): ViewStyle | undefined {
  if (!lift) return undefined;
  const {from, to, heights} = lift;
  if (place === from) return {opacity: 0};
  if (place < Math.min(from, to) || place > Math.max(from, to))
    return undefined;
  return {
    transform: [{translateY: Math.sign(from - to) * (heights[from] ?? 0)}],
  };
}
