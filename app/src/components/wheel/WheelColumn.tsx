import {useCallback, useLayoutEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Column} from './columns';
import {RestingDrum, TurningDrum} from './Drum';
import {useSpinControls} from './useSpinControls';

interface WheelColumnProps {
  column: Column;
  reach: number;
  empty: boolean;
  turning: boolean;
  onTurn(row: number): void;
}

export function WheelColumn({
  column,
  reach,
  empty,
  turning,
  onTurn,
}: WheelColumnProps): ReactNode {
  const {t} = useTranslation('forms');
  const controls = useSpinControls(column, onTurn);
  const frame = useRef<View>(null);
  const latestOnTurn = useRef(onTurn);
  useLayoutEffect(() => {
    latestOnTurn.current = onTurn;
  });
  const onPress = useCallback((row: number) => {
    frame.current?.focus();
    latestOnTurn.current(row);
  }, []);
  const drum = {column, reach, onPress};

  return (
    <View
      ref={frame}
      aria-label={t(`wheel.${column.part}`)}
      aria-valuemin={column.first}
      aria-valuemax={column.last}
      aria-valuenow={column.chosen}
      aria-valuetext={empty ? t('wheel.notSet') : column.labelOf(column.chosen)}
      className={`rounded-xl ${column.wide ? 'flex-[2.6]' : 'flex-1'}`}
      {...controls}>
      <View aria-hidden className="flex-1">
        {turning ? (
          <TurningDrum {...drum} onTurn={onTurn} />
        ) : (
          <RestingDrum {...drum} empty={empty} />
        )}
      </View>
    </View>
  );
}
