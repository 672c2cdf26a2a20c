import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {ChoiceDialog, isChosen, type ChoiceProps} from './ChoiceDialog';
import {Icon} from './Icon';
import {Labelled, type LabelledProps} from './Labelled';
import {Text} from './Text';
import {Touchable} from './Touchable';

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
      <Touchable
        aria-label={`${labelled.label}: ${summary || placeholder}`}
        className={`min-h-[52px] flex-row items-center gap-2 rounded-xl border-2 bg-page px-3 py-2 ${labelled.error ? 'border-error' : 'border-transparent'}`}
        onPress={() => setOpen(true)}>
        <Text
          tone={summary ? 'text' : 'soft'}
          numberOfLines={3}
          className="flex-1">
          {summary || placeholder}
        </Text>
        <Icon as={ChevronDown} tone="soft" />
      </Touchable>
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
