import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable, type TouchableProps} from '../basics/Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Drops under the text when there is no room beside it. */
  badge?: ReactNode;
  /** By default a chevron, on a row that can be tapped and has no badge. */
  trailing?: ReactNode;
}

/** A row inside a card. */
export function ListRow({
  title,
  detail,
  leading,
  badge,
  trailing,
  ...touch
}: ListRowProps): ReactNode {
  const content = (
    <View className="min-h-12 flex-row items-center gap-3">
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1 py-0.5">
        {/* Yoga wraps no row whose one flexible part can both grow and shrink. */}
        <View className="max-w-full grow basis-text-[7rem] web:min-w-[55%]">
          <Text>{title}</Text>
          {Boolean(detail) && (
            <Text variant="detail" tone="soft">
              {detail}
            </Text>
          )}
        </View>
        {badge}
      </View>
      {trailing ?? (touch.onPress && !badge && <Icon as={ChevronRight} />)}
    </View>
  );
  return touch.onPress ? <Touchable {...touch}>{content}</Touchable> : content;
}
