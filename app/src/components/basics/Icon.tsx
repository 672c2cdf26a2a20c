import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../themes/ThemeProvider';
import {FILLS, type Fill} from './fills';
import type {Tone} from './Text';
import {useIsNarrow} from '../../themes/useIsNarrow';

export function Icon({
  as: Drawing,
  tone = 'text',
  size = 22,
}: {
  as: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Drawing color={colors[tone]} size={size} />
    </View>
  );
}

export interface DiscProps {
  as: LucideIcon;
  fill?: Fill;
}

/** An icon on a round patch of colour, to lead a row or a message. */
export function IconDisc({as, fill = 'tint'}: DiscProps): ReactNode {
  return (
    <View
      className={`size-12 items-center justify-center rounded-full ${FILLS[fill].background}`}>
      <Icon as={as} tone={FILLS[fill].tone} />
    </View>
  );
}

/** For a row that has a badge or a button too. A narrow phone has no room for it. */
export function RowDisc(disc: DiscProps): ReactNode {
  return !useIsNarrow() && <IconDisc {...disc} />;
}
