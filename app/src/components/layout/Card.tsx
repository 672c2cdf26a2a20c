import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {Heading} from '../basics/Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Sits across from the title. */
  aside?: ReactNode;
  /** Labelled fields need more room between them than rows do. */
  holdsFields?: boolean;
}

export function Card({
  title,
  aside,
  holdsFields = false,
  className = '',
  children,
  ...rest
}: CardProps): ReactNode {
  return (
    <View
      className={`rounded-2xl bg-card p-4 ${holdsFields ? 'gap-4' : 'gap-2.5'}  ${className}`}
      {...rest}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <Heading className="max-w-full grow web:basis-[min-content]">
            {title}
          </Heading>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
