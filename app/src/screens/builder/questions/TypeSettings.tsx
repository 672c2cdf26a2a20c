import {
  hasOptions,
  hasWheel,
  possibleRewordings,
  readOptions,
  wordingOf,
} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {ChipGroup} from '../../../components/basics/Chip';
import {Text} from '../../../components/basics/Text';
import {SelectField} from '../../../components/inputs/SelectField';
import {TextField} from '../../../components/inputs/TextField';
import {VERBATIM} from '../../../components/inputs/typing';
import type {FieldTyping} from './useTypedField';

/** Keypads that have a minus sign. A browser offers none that is sure to. */
const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
} as const);

/** What each option whose words have gone is taken to have become, for the admin to correct. */
function Rewordings({options, reword}: FieldTyping): ReactNode {
  const {t} = useTranslation('builder');
  const {gone, added} = possibleRewordings(options);
  if (gone.length === 0) return null;
  const choices = [
    ...added.map(text => ({
      value: text,
      label: t('question.rewordedTo', {text}),
    })),
    {value: '', label: t('question.optionRemoved')},
  ];
  return (
    <View className="gap-2">
      {gone.map(({id, text}) => (
        <SelectField
          key={id}
          label={t('question.became', {text})}
          choices={choices}
          chosen={wordingOf(options, id) ?? ''}
          onPress={wording => reword({id, text: wording})}
        />
      ))}
      <Text variant="detail" tone="soft">
        {t('question.rewordedHint')}
      </Text>
    </View>
  );
}

export function OptionsBox({typed, box}: FieldTyping): ReactNode {
  const {t} = useTranslation('builder');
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

/** The settings that only some types of question have. */
export function TypeSettings(typing: FieldTyping): ReactNode {
  const {typed, change, box} = typing;
  const {t} = useTranslation('builder');
  if (hasOptions(typed.type)) {
    return (
      <>
        <OptionsBox {...typing} />
        <Rewordings {...typing} />
      </>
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
        hint={typed.type === 'dateTime' ? t('question.neverFuture') : undefined}
        values={['popup', 'inline'] as const}
        labelOf={place => t(`question.${place}`)}
        chosen={typed.dateInput}
        onPress={dateInput => change({dateInput})}
      />
    )
  );
}
