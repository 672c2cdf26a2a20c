import {memo, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  clamp,
  measure,
  scrollTo,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {landingPlace, sumOf} from './places';
import type {Lift, Reorder} from './useReorder';

/** Within this of the page's top or bottom the page scrolls, and faster the further the pointer goes. */
const EDGE_PX = 56;
const SCROLL_PER_MS = 0.015;
const LONGEST_FRAME_MS = 64;

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});

interface LiftedRowProps extends Omit<Lift, 'to'> {
  reorder: Reorder;
  children: ReactNode;
}

/** The copy that follows the pointer. It is the one animated view, however long the list. */
export const LiftedRow = memo(function LiftedRow({
  from,
  heights,
  reorder,
  children,
}: LiftedRowProps): ReactNode {
  const {scroll, scrolledPx, grip, pointerY, hover} = reorder;
  const abovePx = sumOf(heights.slice(0, from));
  const belowPx = sumOf(heights.slice(from + 1));
  const travelPx = useSharedValue(0);
  const place = useSharedValue(from);

  useFrameCallback(({timeSincePreviousFrame}) => {
    const held = grip.get();
    const page = measure(scroll);
    if (!held || !page) return;
    const y = pointerY.get();
    const travel = clamp(y + scrolledPx.get() - held.startY, -abovePx, belowPx);
    travelPx.set(travel);

    const landing = landingPlace(heights, from, travel);
    if (landing !== place.get()) {
      place.set(landing);
      scheduleOnRN(hover, landing);
    }

    const pastEdgePx =
      y - clamp(y, page.pageY + EDGE_PX, page.pageY + page.height - EDGE_PX);
    const hasRoom = pastEdgePx < 0 ? travel > -abovePx : travel < belowPx;
    if (pastEdgePx === 0 || !hasRoom) return;
    const frameMs = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    scrollTo(
      scroll,
      0,
      scrolledPx.get() + pastEdgePx * frameMs * SCROLL_PER_MS,
      false,
    );
  });

  const position = useAnimatedStyle(() => ({
    transform: [{translateY: abovePx + travelPx.get()}],
  }));
  return (
    <Animated.View aria-hidden style={[styles.floating, position]}>
      {children}
    </Animated.View>
  );
});
