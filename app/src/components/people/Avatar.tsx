import type {ReactNode} from 'react';
import {Text, View} from 'react-native';

export function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

export function Avatar({
  name,
  on = 'card',
}: {
  name: string;
  on?: 'card' | 'gradient';
}): ReactNode {
  return (
    <View
      aria-hidden
      className={`size-12 items-center justify-center rounded-full ${on === 'card' ? 'bg-page' : 'bg-card'}`}>
      {/* A picture rather than reading matter, so it keeps its size. */}
      <Text
        allowFontScaling={false}
        className="font-rubik-medium text-[16px] text-text">
        {initialsOf(name)}
      </Text>
    </View>
  );
}
