import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Labelled, type LabelledProps} from '../inputs/Labelled';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';
import {useIsNarrow} from '../../themes/useIsNarrow';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: LucideIcon;
  /** What it lies on, so that it stands out from it. */
  on?: 'card' | 'gradient';
}

export function Chip({
  label,
  role = 'button',
  selected = false,
  icon,
  on = 'card',
  className = '',
  ...rest
}: ChipProps): ReactNode {
  const tone = selected ? 'on-action' : 'text';
  const padding = useIsNarrow() ? 'px-2.5' : 'px-3';
  const resting = on === 'card' ? 'bg-page' : 'bg-card';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl py-2 ${padding} ${selected ? 'bg-action' : resting} ${className}`}
      {...rest}>
      {icon && <Icon as={icon} tone={tone} size={18} />}
      <Text
        variant={selected ? 'label' : 'body'}
        tone={tone}
        className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  label: string;
  values: readonly Value[];
  labelOf(value: Value): string;
  /** A list makes them checkboxes. */
  chosen: Value | readonly Value[] | undefined;
  onPress(value: Value): void;
}

/** A short list of choices, all in view. Its label is for screen readers. */
export function Chips<Value extends string | number>({
  label,
  values,
  labelOf,
  chosen,
  onPress,
  on,
  className = 'flex-wrap',
}: ChipsProps<Value> & Pick<ChipProps, 'on' | 'className'>): ReactNode {
  const several = Array.isArray(chosen);
  return (
    <View
      role={several ? 'group' : 'radiogroup'}
      aria-label={label}
      className={`flex-row gap-1.5 ${className}`}>
      {values.map(value => (
        <Chip
          key={value}
          role={several ? 'checkbox' : 'radio'}
          on={on}
          label={labelOf(value)}
          selected={several ? chosen.includes(value) : chosen === value}
          onPress={() => onPress(value)}
        />
      ))}
    </View>
  );
}

/** The same as a field, under its label. */
export function ChipGroup<Value extends string | number>({
  values,
  labelOf,
  chosen,
  onPress,
  ...labelled
}: ChipsProps<Value> & LabelledProps): ReactNode {
  return (
    <Labelled {...labelled}>
      <Chips label={labelled.label} {...{values, labelOf, chosen, onPress}} />
    </Labelled>
  );
}
