import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../basics/Text';

/** A value under its label. */
export function Fact({
  label,
  className = '',
  children,
}: {
  label: string;
  className?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View role="group" aria-label={label} className={`gap-0.5 ${className}`}>
      <Text variant="detail" tone="soft" className="web:break-after-avoid">
        {label}
      </Text>
      {children}
    </View>
  );
}
