import type {LucideIcon} from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {
  ChoiceDialog,
  isChosen,
  type ChoiceProps,
} from '../dialogs/ChoiceDialog';
import {Icon} from '../basics/Icon';
import {Labelled, type LabelledProps} from './Labelled';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

interface SelectBoxProps {
  /** For screen readers. */
  label: string;
  /** Empty while nothing is chosen. */
  summary: string;
  placeholder: string;
  icon?: LucideIcon;
  invalid?: boolean;
  onPress(): void;
}

/** Shows a value that is chosen somewhere else. */
export function SelectBox({
  label,
  summary,
  placeholder,
  icon = ChevronDown,
  invalid = false,
  onPress,
}: SelectBoxProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${summary || placeholder}`}
      className={`min-h-[52px] flex-row items-center gap-2 rounded-xl border-2 bg-page px-3 py-2 ${invalid ? 'border-error' : 'border-transparent'}`}
      onPress={onPress}>
      <Text
        tone={summary ? 'text' : 'soft'}
        numberOfLines={3}
        className="flex-1">
        {summary || placeholder}
      </Text>
      <Icon as={icon} tone="soft" />
    </Touchable>
  );
}

/** Shows what is chosen, and opens the full list. */
export function SelectField<Value extends string | number | null | undefined>({
  choices,
  chosen,
  onPress,
  placeholder = '',
  ...labelled
}: ChoiceProps<Value> & LabelledProps & {placeholder?: string}): ReactNode {
  const [open, setOpen] = useState(false);
  const summary = choices
    .filter(({value}) => isChosen(chosen, value))
    .map(({label}) => label)
    .join(', ');
  return (
    <Labelled {...labelled}>
      <SelectBox
        label={labelled.label}
        summary={summary}
        placeholder={placeholder}
        invalid={Boolean(labelled.error)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title={labelled.label}
          choices={choices}
          chosen={chosen}
          onPress={onPress}
          onDismiss={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
