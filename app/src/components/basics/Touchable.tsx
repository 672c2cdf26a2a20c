import type {ReactNode} from 'react';
import {Pressable, type PressableProps} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'children' | 'onPress'> & {
  children?: ReactNode;
  onPress?(): unknown;
};

/** The base of everything that can be tapped: it shows the press, and dims when disabled. */
export function Touchable({
  className = '',
  disabled,
  onPress,
  role = 'button',
  ...rest
}: TouchableProps): ReactNode {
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
      onPress={() => onPress?.()}
      className={`active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...(keyboard as object)}
      {...rest}
    />
  );
}
