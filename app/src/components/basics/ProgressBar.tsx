import type {ReactNode} from 'react';
import {View} from 'react-native';

export interface Progress {
  /** For screen readers. */
  label: string;
  done: number;
  total: number;
}

export function ProgressBar({label, done, total}: Progress): ReactNode {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      className="h-1.5 rounded-full bg-line">
      <View
        className="h-full rounded-full bg-action"
        style={{width: `${(100 * done) / Math.max(1, total)}%`}}
      />
    </View>
  );
}
