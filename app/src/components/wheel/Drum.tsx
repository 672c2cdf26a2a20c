import {memo, useLayoutEffect, useRef, useState, type ReactNode} from 'react';
import {
  Pressable,
  ScrollView,
  View,
  type NativeScrollEvent,
} from 'react-native';
import {Text} from '../basics/Text';
import {nearestRow, rowsFrom, type Column} from './columns';

export const ROW_HEIGHT = 48;

interface RowProps {
  row: number;
  label: string;
  chosen: boolean;
  onPress(row: number): void;
}

const Row = memo(function Row({row, label, chosen, onPress}: RowProps) {
  return (
    <Pressable
      tabIndex={-1}
      className="h-12 items-center justify-center active:opacity-60 web:select-none web:snap-center"
      onPress={() => onPress(row)}>
      <Text
        variant={chosen ? 'heading' : 'body'}
        tone={chosen ? 'action' : 'soft'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.8}>
        {label}
      </Text>
    </Pressable>
  );
});

interface DrumProps {
  column: Column;
  /** How many rows show above the chosen one, and below it. */
  reach: number;
  /** Must keep its identity, or every row renders on every turn. */
  onPress(row: number): void;
}

/** Only the rows in view. It cannot scroll, so the page scrolls over it. */
export function RestingDrum({
  column: {first, last, chosen, labelOf},
  reach,
  empty,
  onPress,
}: DrumProps & {empty: boolean}): ReactNode {
  return rowsFrom(chosen - reach, chosen + reach).map(row => {
    const exists = row >= first && row <= last;
    const label = empty && row === chosen ? '– –' : exists && labelOf(row);
    return (
      <Row
        key={row}
        row={exists ? row : chosen}
        label={label || ''}
        chosen={!empty && row === chosen}
        onPress={onPress}
      />
    );
  });
}

/** Scrolls and snaps. The row in the middle is the chosen one at every moment. */
export function TurningDrum({
  column,
  reach,
  onPress,
  onTurn,
}: DrumProps & {onTurn(row: number): void}): ReactNode {
  const {first, last, chosen, labelOf} = column;
  const y = (chosen - first) * ROW_HEIGHT;
  const scroller = useRef<ScrollView>(null);
  const scrolledTo = useRef<number>(null);
  const [start] = useState({x: 0, y});

  useLayoutEffect(() => {
    if (scrolledTo.current === y) return;
    scrolledTo.current = y;
    scroller.current?.scrollTo({y, animated: false});
  }, [y]);

  function follow({contentOffset, layoutMeasurement}: NativeScrollEvent): void {
    // In a browser a last event can come after the drum is hidden or gone, and it reads as the first row.
    if (layoutMeasurement.height === 0) return;
    const row = nearestRow(
      column,
      first + Math.round(contentOffset.y / ROW_HEIGHT),
    );
    const rowY = (row - first) * ROW_HEIGHT;
    if (scrolledTo.current === rowY) return;
    scrolledTo.current = rowY;
    onTurn(row);
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={-1}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentOffset={start}
      snapToInterval={ROW_HEIGHT}
      scrollEventThrottle={16}
      className="web:snap-y web:snap-mandatory web:overscroll-contain"
      onContentSizeChange={() =>
        scroller.current?.scrollTo({y, animated: false})
      }
      onScroll={({nativeEvent}) => follow(nativeEvent)}>
      <View style={{paddingVertical: reach * ROW_HEIGHT}}>
        {rowsFrom(first, last).map(row => (
          <Row
            key={row - first}
            row={row}
            label={labelOf(row)}
            chosen={row === chosen}
            onPress={onPress}
          />
        ))}
      </View>
    </ScrollView>
  );
}
