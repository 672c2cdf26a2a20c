import {useEffect, useEffectEvent, useRef, type RefCallback} from 'react';
import type {ScrollView, View} from 'react-native';
import type {AnimatedRef} from 'react-native-reanimated';
import type {Part} from '../mergeForms';
import {CHECKED_PARTS, type FormSaving} from './useFormSaving';

const MARGIN_PX = 16;

/** Gives the ref for a part's view, or for the page that holds them all. */
export type Anchor = (place: Part | 'page') => RefCallback<View>;

/** After each refused save, scrolls to the first part with a problem. */
export function useProblemInView(
  scroll: AnimatedRef<ScrollView>,
  {failure, problemAt}: FormSaving,
): Anchor {
  const views = useRef<Partial<Record<Part | 'page', View | null>>>({});

  const reveal = useEffectEvent(() => {
    const part = CHECKED_PARTS.find(problemAt);
    const {page} = views.current;
    if (!part || !page) return;
    views.current[part]?.measureLayout(page, (_left, top) =>
      scroll.current?.scrollTo({y: Math.max(0, top - MARGIN_PX)}),
    );
  });
  useEffect(() => reveal(), [failure]);

  return place => view => void (views.current[place] = view);
}
