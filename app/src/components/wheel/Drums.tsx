import {dayNumberOf, type WallTime, type WheelMode} from '@crewline/domain';
import {useLayoutEffect, useRef, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {sameJson} from '../../api/json';
import {columnsOf, lastDayFor, withinMonth, type Column} from './columns';
import {ROW_HEIGHT} from './Drum';
import {useWheelWords} from './useWheelWords';
import {WheelColumn} from './WheelColumn';

interface DrumsProps {
  mode: WheelMode;
  wall: WallTime;
  today: WallTime;
  reach: number;
  empty: boolean;
  turning: boolean;
  onChange(wall: WallTime): void;
}

/** The app's own wheel: its columns, side by side over the band that marks the choice. */
export function Drums({
  mode,
  wall,
  today,
  onChange,
  ...look
}: DrumsProps): ReactNode {
  const words = useWheelWords();
  const [heldLastDay, holdLastDay] = useState<number>();
  const lastDay = lastDayFor(
    dayNumberOf(wall),
    dayNumberOf(today),
    heldLastDay,
  );
  if (lastDay !== heldLastDay) holdLastDay(lastDay);

  // Two drums can turn between renders. And rolling from 31 January to March passes February, which must not cost the day.
  const wanted = useRef(wall);
  useLayoutEffect(() => {
    if (!sameJson(withinMonth(wanted.current), wall)) wanted.current = wall;
  });

  function turn(column: Column, row: number): void {
    wanted.current = column.turnTo(wanted.current, row);
    onChange(withinMonth(wanted.current));
  }

  return (
    <View
      className="flex-row"
      style={{height: (2 * look.reach + 1) * ROW_HEIGHT}}>
      <View
        className={`absolute inset-x-0 h-12 rounded-xl border-2 ${look.empty ? 'bg-page' : 'bg-tint'} ${look.turning ? 'border-action' : 'border-transparent'}`}
        style={{top: look.reach * ROW_HEIGHT}}
      />
      {columnsOf(mode, wall, lastDay, words).map(column => (
        <WheelColumn
          key={column.part}
          column={column}
          onTurn={row => turn(column, row)}
          {...look}
        />
      ))}
    </View>
  );
}
