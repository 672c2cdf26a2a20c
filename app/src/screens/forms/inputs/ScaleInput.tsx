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
          const tone = checked ? 'on-action' : 'text';
          return (
            <Touchable
              key={score}
              role="radio"
              aria-checked={checked}
              className={`min-h-20 min-w-[18%] grow items-center justify-center gap-1 rounded-xl px-0.5 py-2 ${checked ? 'bg-action' : 'bg-page'}`}
              onPress={() => onChange(score)}>
              <ScaleFace score={score} tone={tone} size={32} />
              <Text variant="caption" tone={tone}>
                {`${score} ${t(`scale.${score}`)}`}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Question>
  );
}
