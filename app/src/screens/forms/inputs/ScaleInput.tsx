import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ScaleFace, SCORES} from '../../../components/basics/ScaleFace';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {ClearButton, Question} from '../components/Question';
import type {InputProps} from './inputProps';

export function ScaleInput({question, input, onChange}: InputProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Question
      {...question}
      aside={<ClearButton input={input} onPress={onChange} />}>
      <View role="radiogroup" className="flex-row flex-wrap gap-1">
        {SCORES.map(score => {
          const checked = input === score;
          const word = t(`scale.${score}`);
          const tone = checked ? 'on-action' : 'text';
          return (
            <Touchable
              key={score}
              role="radio"
              aria-label={`${score} ${word}`}
              aria-checked={checked}
              className={`min-h-20 grow basis-text-[3rem] items-center justify-center gap-1 rounded-xl py-2 ${checked ? 'bg-action' : 'bg-page'}`}
              onPress={() => onChange(score)}>
              <ScaleFace score={score} tone={tone} size={32} />
              <Text variant="caption" tone={tone} className="text-center">
                {`${score}\n${word}`}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Question>
  );
}
