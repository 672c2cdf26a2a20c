import type {ReactNode} from 'react';
import {Pressable, type PressableProps} from 'react-native';
import {useNoteTap} from './TapShield';

export type TouchableProps = Omit<PressableProps, 'children' | 'onPress'> & {
  children?: ReactNode;
  /** When this changes it counts as another control, which a double tap must not reach. */
  caption?: string;
  onPress?(): unknown;
};

/** The base of everything that can be tapped: it shows the press, and dims when disabled. */
export function Touchable({
  caption,
  className = '',
  disabled,
  onPress,
  role = 'button',
  ...rest
}: TouchableProps): ReactNode {
  const noteTap = useNoteTap(caption);
  // In a browser only buttons answer the space bar by themselves.
  const keyboard = role !== 'button' && {
    onKeyDown(event: {key: string; preventDefault(): void}): void {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress?.();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={event => {
        noteTap(event);
        onPress?.();
      }}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...(keyboard as object)}
      {...rest}
    />
  );
}
