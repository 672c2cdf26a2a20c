import {withPlainDigits} from '@crewline/domain';
import {useRef} from 'react';
import {Platform, type ViewProps} from 'react-native';
import {nearestRow, rowsFrom, type Column} from './columns';

const TYPING_PAUSE_MS = 1000;
const STEPS: Record<string, number> = {
  ArrowUp: 1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  Home: -Infinity,
  End: Infinity,
  Enter: 0,
  ' ': 0,
  increment: 1,
  decrement: -1,
  activate: 0,
};
const ACTIONS = [{name: 'increment'}, {name: 'decrement'}, {name: 'activate'}];

interface KeyPress {
  key: string;
  timeStamp: number;
  ctrlKey: boolean;
  metaKey: boolean;
  altKey: boolean;
  preventDefault(): void;
}

/** Turns a column by screen reader on a phone, and by keyboard in a browser, where typing "1984" also goes there. */
export function useSpinControls(
  column: Column,
  onTurn: (row: number) => void,
): ViewProps {
  const typed = useRef({text: '', atMs: 0});

  function rowAfter(command: string): number | undefined {
    const step = STEPS[command];
    return step === undefined ? step : nearestRow(column, column.chosen + step);
  }

  function rowTyped({key, timeStamp}: KeyPress): number | undefined {
    if (key.length > 1) return undefined;
    const goesOn = timeStamp - typed.current.atMs < TYPING_PAUSE_MS;
    const text =
      (goesOn ? typed.current.text : '') + withPlainDigits(key).toLowerCase();
    typed.current = {text, atMs: timeStamp};
    return rowsFrom(column.first, column.last).find(row => {
      const label = column.labelOf(row).toLowerCase();
      return /^\d+$/.test(text) ? row === Number(text) : label.startsWith(text);
    });
  }

  if (Platform.OS !== 'web') {
    return {
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityActions: ACTIONS,
      onAccessibilityAction({nativeEvent}) {
        const row = rowAfter(nativeEvent.actionName);
        if (row !== undefined) onTurn(row);
      },
    };
  }
  const keyboard: object = {
    onKeyDown(press: KeyPress): void {
      if (press.ctrlKey || press.metaKey || press.altKey) return;
      const row = rowAfter(press.key) ?? rowTyped(press);
      if (row === undefined) return;
      press.preventDefault();
      onTurn(row);
    },
  };
  return {role: 'spinbutton', tabIndex: 0, ...keyboard};
}
