import {hasOptions, hasWheel, readOptions} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {ChipGroup} from '../../../components/basics/Chip';
import {TextField} from '../../../components/inputs/TextField';
import {VERBATIM} from '../../../components/inputs/typing';
import type {FieldTyping} from './useTypedField';

/** Keypads that have a minus sign. A browser offers none that is sure to. */
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

/** The settings that only some types of question have. */
export function TypeSettings({typed, change, box}: FieldTyping): ReactNode {
  const {t} = useTranslation('builder');
  if (hasOptions(typed.type)) {
    const count = readOptions(typed.options).length;
    return (
      <TextField
        multiline
        hint={
          count > 0
            ? t('question.optionCount', {count})
            : t('question.optionsHint')
        }
        {...box('options')}
      />
    );
  }
  if (typed.type === 'number') {
    return (
      <View className="flex-row flex-wrap gap-2">
        {(['min', 'max'] as const).map(limit => (
          <TextField
            key={limit}
            className="min-w-[45%] max-w-full grow basis-text-[8rem]"
            placeholder={t('question.noLimit')}
            keyboardType={SIGNED_KEYPAD}
            {...VERBATIM}
            {...box(limit)}
          />
        ))}
      </View>
    );
  }
  return (
    hasWheel(typed.type) && (
      <ChipGroup
        label={t('question.wheel')}
        values={['popup', 'inline'] as const}
        labelOf={place => t(`question.${place}`)}
        chosen={typed.dateInput}
        onPress={dateInput => change({dateInput})}
      />
    )
  );
}
