import type {LucideIcon} from 'lucide-react-native';
import {useContext, useState, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {ActivityContext} from '../../contexts/ActivityContext';
import {useTheme} from '../../themes/ThemeProvider';
import {Icon} from '../basics/Icon';
import {Labelled, type LabelledProps} from './Labelled';

export interface TextBoxProps extends Omit<TextInputProps, 'className'> {
  /** For screen readers. `TextField` also shows it. */
  label: string;
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  trailing?: ReactNode;
  invalid?: boolean;
  /** Keeps a multiline box one line high. */
  compact?: boolean;
  /** What it lies on: a grey box on a card, a pill on the gradient or a plain page. */
  on?: 'card' | 'gradient';
}

export function TextBox({
  label,
  icon,
  trailing,
  invalid = false,
  compact = false,
  on = 'card',
  onFocus,
  onBlur,
  ...input
}: TextBoxProps): ReactNode {
  const {colors} = useTheme();
  const noteActivity = useContext(ActivityContext);
  const [focused, setFocused] = useState(false);
  const restingBorder = invalid ? 'border-error' : 'border-transparent';
  return (
    <View
      className={`flex-row items-center border-2 ${focused ? 'border-action' : restingBorder} ${
        on === 'card'
          ? 'rounded-xl bg-page'
          : 'min-h-14 rounded-full bg-card px-0.5'
      } ${icon ? 'pl-3' : ''}`}>
      {icon && <Icon as={icon} tone="soft" size={20} />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        numberOfLines={compact ? 1 : undefined}
        // A phone's box grows with its text, and iOS then scrolls the page to the caret.
        scrollEnabled={false}
        placeholderTextColor={colors.soft}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 p-3 font-rubik text-[1rem] text-text web:outline-none ${input.multiline && !compact ? 'min-h-24' : 'min-h-12'} ${input.multiline ? 'web:max-h-72 web:[field-sizing:content]' : ''}`}
        onChange={noteActivity}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </View>
  );
}

export function TextField({
  label,
  hint,
  error,
  className,
  ...box
}: TextBoxProps & LabelledProps): ReactNode {
  return (
    <Labelled label={label} hint={hint} error={error} className={className}>
      <TextBox label={label} invalid={Boolean(error)} {...box} />
    </Labelled>
  );
}
