import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClearButton, Question} from '../components/Question';
import type {InputProps} from './inputProps';
import {Option} from './Option';

export function YesNoInput({question, input, onChange}: InputProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Question
      {...question}
      aside={<ClearButton input={input} onPress={onChange} />}>
      <View role="radiogroup" className="flex-row gap-2">
        {[true, false].map(answer => (
          <Option
            key={String(answer)}
            role="radio"
            label={t(answer ? 'yes' : 'no')}
            checked={input === answer}
            className="flex-1"
            onPress={() => onChange(answer)}
          />
        ))}
      </View>
    </Question>
  );
}
