import {NavigationContext} from '@react-navigation/native';
import {
  useContext,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {createStore} from '../../api/store';

const DOUBLE_TAP_MS = 500;
/** A tap made while a slow device was drawing is handled only afterwards. */
const CATCH_UP_MS = 100;
/** How far a gloved finger strays between the halves of a double tap. */
const REACH_PX = 40;

interface Tap {
  controlId: string;
  x: number;
  y: number;
  end(): void;
}

/** Set while it could still be the first half of a double tap. */
let recent: Tap | undefined;
const shielded = createStore<Tap | undefined>(undefined);
const raise = (): void => shielded.set(recent);

/**
 * Gives the function that notes a tap on this control. If the control then goes, is covered, loses
 * its screen or changes its caption, whatever takes its place is shielded from a second tap.
 */
export function useNoteTap(
  caption?: string,
): (event?: GestureResponderEvent) => void {
  const controlId = useId();
  const screen = useContext(NavigationContext);
  useLayoutEffect(
    () => () => {
      if (recent?.controlId === controlId) raise();
    },
    [controlId, caption],
  );

  return event => {
    recent?.end();
    const {pageX: x, pageY: y} = event?.nativeEvent ?? {};
    // A key or a screen reader presses at no place.
    if (!x || !y) return;

    const stopListening = screen?.addListener('blur', raise);
    let timer = setTimeout(() => {
      timer = setTimeout(end, CATCH_UP_MS);
    }, DOUBLE_TAP_MS);
    function end(): void {
      clearTimeout(timer);
      stopListening?.();
      recent = undefined;
      shielded.set(undefined);
    }
    recent = {controlId, x, y, end};
  };
}

const KEEP_FOCUS = {onMouseDown: (event: Event) => event.preventDefault()};

/** An unseen patch that takes the second half of a double tap. It goes last in the app and in each modal. */
export function TapShield(): ReactNode {
  const tap = useSyncExternalStore(shielded.subscribe, shielded.get);
  // A modal that has just opened covers whatever was tapped.
  useLayoutEffect(raise, []);
  if (!tap) return null;
  return (
    <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <View
        testID="tap-shield"
        collapsable={false}
        className="absolute web:touch-manipulation"
        style={{
          left: tap.x - REACH_PX,
          top: tap.y - REACH_PX,
          width: 2 * REACH_PX,
          height: 2 * REACH_PX,
        }}
        {...KEEP_FOCUS}
      />
    </View>
  );
}
