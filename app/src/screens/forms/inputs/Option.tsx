import type {ReactNode} from 'react';
import {MARKS} from '../../../components/dialogs/ChoiceDialog';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';

interface OptionProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  className?: string;
  onPress(): void;
}

/** One choice as a big button. */
export function Option({
  role,
  label,
  checked,
  className = '',
  onPress,
}: OptionProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      className={`min-h-[52px] flex-row items-center gap-2.5 rounded-xl px-3.5 py-2 ${checked ? 'bg-action' : 'bg-page'} ${className}`}
      onPress={onPress}>
      <Icon
        as={MARKS[role][checked ? 1 : 0]}
        tone={checked ? 'on-action' : 'soft'}
      />
      <Text tone={checked ? 'on-action' : 'text'} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
