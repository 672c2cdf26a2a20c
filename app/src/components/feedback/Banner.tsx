import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsNarrow} from '../../themes/useIsNarrow';
import {Button} from '../basics/Button';
import {FILLS} from '../basics/fills';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  fill?: 'tint' | 'high' | 'done';
  action?: {label: string; onPress(): unknown};
}

/** A banner: `tint` informs, `high` warns, `done` confirms. */
export function Banner({
  icon,
  message,
  fill = 'tint',
  action,
}: BannerProps): ReactNode {
  const tone = fill === 'tint' ? 'text' : FILLS[fill].tone;
  const isCrowded = useIsNarrow() && action !== undefined;
  return (
    <View
      role="status"
      className={`flex-row flex-wrap items-center justify-end rounded-2xl ${FILLS[fill].background}`}>
      <View className="grow basis-[66%] flex-row items-center gap-3 px-4 py-3">
        {!isCrowded && <Icon as={icon} tone={tone} />}
        <Text variant="detail" tone={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <Button
          fill="none"
          tone={FILLS[fill].tone}
          shape="small"
          className="min-w-12 !pl-0"
          {...action}
        />
      )}
    </View>
  );
}
