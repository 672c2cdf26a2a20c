import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/ui/useAnnouncement';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';

/** A problem, shown beside its cause. */
export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactNode {
  if (!message) return null;
  return (
    <View role="alert" className="flex-row items-center gap-1.5">
      <Icon as={CircleAlert} tone="error" size={16} />
      <Text variant="detail" tone="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A control with its label above and its hint and error below. */
export function Labelled({
  label,
  hint,
  error,
  className = '',
  children,
}: LabelledProps & {children: ReactNode}): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="detailLabel">{label}</Text>
      {children}
      {hint !== undefined && (
        <Text variant="detail" tone="soft">
          {hint}
        </Text>
      )}
      <FieldError message={error} />
    </View>
  );
}
