import type {ReactNode} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import type {Reorder} from './useReorder';

/** Less than a page needs to start scrolling, so the handle wins. */
const START_AFTER_PX = 4;

interface DragHandleProps {
  rowKey: string;
  reorder: Reorder;
  children: ReactNode;
}

export function DragHandle({
  rowKey,
  reorder,
  children,
}: DragHandleProps): ReactNode {
  const {grip, pointerY, scrolledPx, lift, drop} = reorder;
  // Each step checks the grip, so a second finger on another handle does nothing.
  const pan = usePanGesture({
    minDistance: START_AFTER_PX,
    activeCursor: 'grabbing',
    onBegin: ({absoluteY}) => {
      'worklet';
      if (grip.get()) return;
      pointerY.set(absoluteY);
      grip.set({key: rowKey, startY: absoluteY + scrolledPx.get()});
    },
    onActivate: () => {
      'worklet';
      if (grip.get()?.key === rowKey) scheduleOnRN(lift, rowKey);
    },
    onUpdate: ({absoluteY}) => {
      'worklet';
      if (grip.get()?.key === rowKey) pointerY.set(absoluteY);
    },
    onFinalize: ({absoluteY, canceled}) => {
      'worklet';
      const held = grip.get();
      if (held?.key !== rowKey) return;
      grip.set(null);
      const travelPx = absoluteY + scrolledPx.get() - held.startY;
      scheduleOnRN(drop, rowKey, canceled ? 0 : travelPx);
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} className="flex-row web:cursor-grab">
        {children}
      </View>
    </GestureDetector>
  );
}
