import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {ChoiceDialog, type ChoiceProps} from '../dialogs/ChoiceDialog';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

interface SelectChipProps {
  /** What is chosen now. */
  summary: string;
  /** For screen readers. */
  label: string;
  /** Of the list that it opens. */
  title: string;
  /** What it lies on, so that it stands out from it. */
  on: 'card' | 'page';
}

/** A `SelectField` small enough for a header. */
export function SelectChip<Value extends string | undefined>({
  summary,
  label,
  title,
  on,
  ...choice
}: SelectChipProps & ChoiceProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={label}
        disabled={choice.choices.length === 0}
        className={`min-h-12 max-w-full flex-row items-center gap-1 rounded-full pl-4 pr-3 ${on === 'card' ? 'bg-tint' : 'self-start bg-card'}`}
        onPress={() => setOpen(true)}>
        <Text tone="action" numberOfLines={1} className="shrink">
          {summary}
        </Text>
        <Icon as={ChevronDown} tone="action" size={18} />
      </Touchable>
      {open && (
        <ChoiceDialog
          title={title}
          onDismiss={() => setOpen(false)}
          {...choice}
        />
      )}
    </>
  );
}
