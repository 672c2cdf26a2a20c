import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {Heading} from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Sits across from the title. */
  aside?: ReactNode;
}

export function Card({
  title,
  aside,
  className = '',
  children,
  ...rest
}: CardProps): ReactNode {
  return (
    <View className={`gap-2.5 rounded-2xl bg-card p-4 ${className}`} {...rest}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading className="shrink">{title}</Heading>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
