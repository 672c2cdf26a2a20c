import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../themes/ThemeProvider';
import {FILLS, type Fill} from './fills';
import {Icon} from './Icon';
import {Text, type Tone} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const SHAPES = {
  main: 'min-h-14 rounded-2xl px-4',
  snug: 'min-h-14 rounded-2xl px-3',
  small: 'min-h-12 rounded-2xl px-4',
  pill: 'min-h-14 rounded-full px-6',
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  /** `action` for the main action, `tint` beside it, `critical` to destroy, `none` for a link. */
  fill?: Fill;
  tone?: Tone;
  shape?: keyof typeof SHAPES;
  busy?: boolean;
}

export function Button({
  label,
  icon,
  fill = 'action',
  tone = FILLS[fill].tone,
  shape = 'main',
  busy = false,
  disabled,
  className = '',
  ...rest
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Touchable
      caption={label}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`max-w-full flex-row items-center justify-center gap-2 py-2 ${SHAPES[shape]} ${FILLS[fill].background} ${className}`}
      {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon as={icon} tone={tone} size={20} />
      )}
      <Text variant="label" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<ButtonProps, 'shape' | 'busy'> & {icon: LucideIcon};

/** Round. Its label is for screen readers. */
export function IconButton({
  label,
  icon,
  fill = 'page',
  tone = FILLS[fill].tone,
  className = '',
  ...rest
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={`size-12 items-center justify-center rounded-full ${FILLS[fill].background} ${className}`}
      {...rest}>
      <Icon as={icon} tone={tone} />
    </Touchable>
  );
}
