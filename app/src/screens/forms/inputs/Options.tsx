import {isFlagged, type Field} from '@crewline/domain';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {FILLS} from '../../../components/basics/fills';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {MARKS} from '../../../components/dialogs/ChoiceDialog';
import {widthInRow} from '../cards';

const IN_LIST = 'min-h-[52px] gap-2.5 px-3.5 py-2';
/** Where the mark does not fit beside the words, it goes above them. */
const IN_ROW =
  'min-h-12 max-w-full grow flex-wrap content-center justify-center gap-x-1.5 py-0.5';

interface OptionsProps<Value> {
  field: Field;
  values: readonly Value[];
  labelOf(value: Value): string;
  chosen: readonly unknown[];
  onPress(value: Value): void;
}

/** A question's choices as big buttons: side by side when they are short, and otherwise in a list. */
export function Options<Value extends string | boolean>({
  field,
  values,
  labelOf,
  chosen,
  onPress,
}: OptionsProps<Value>): ReactNode {
  const several = field.type === 'multiChoice';
  const role = several ? 'checkbox' : 'radio';
  const width = widthInRow(values.map(labelOf), several);
  const [unmarked, marked] = width && !several ? [null, Check] : MARKS[role];

  function renderOption(value: Value): ReactNode {
    const checked = chosen.includes(value);
    const flagged = checked && isFlagged(field, value);
    const {background, tone} =
      FILLS[flagged ? 'critical' : checked ? 'action' : 'page'];
    const mark = flagged ? Flag : checked ? marked : unmarked;
    return (
      <Touchable
        key={String(value)}
        role={role}
        aria-checked={checked}
        className={`flex-row items-center rounded-xl ${background} ${width ? `${IN_ROW} ${width}` : IN_LIST}`}
        onPress={() => onPress(value)}>
        {mark && (
          <Icon
            as={mark}
            tone={checked ? tone : 'soft'}
            size={width ? 18 : 22}
          />
        )}
        <Text
          variant={checked && width ? 'label' : 'body'}
          tone={tone}
          className={width ? 'max-w-full text-center' : 'flex-1'}>
          {labelOf(value)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role={several ? undefined : 'radiogroup'}
      className={width ? 'flex-row flex-wrap gap-1.5' : 'gap-2'}>
      {values.map(renderOption)}
    </View>
  );
}
