import {readTypedNumber, switchSign, writeNumber} from '@crewline/domain';
import Diff from 'lucide-react-native/icons/diff';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {Button, IconButton} from '../../../components/basics/Button';
import {Text} from '../../../components/basics/Text';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {Question} from '../components/Question';
import {AnswerBox} from './AnswerBox';
import type {InputProps} from './inputProps';

const TYPING_PAUSE_MS = 1200;

export function NumberInput({
  question,
  input,
  onChange,
  refused,
}: InputProps): ReactNode {
  const {t} = useTranslation('forms');
  const language = useLanguage();
  const {label, min, max} = question.field;
  const write = (value: number): string => writeNumber(value, language);
  const text = typeof input === 'number' ? write(input) : String(input ?? '');
  const typed = readTypedNumber(text, language);

  const box = useRef<TextInput>(null);

  // On the way to 15, a 1 is not too low. Waiting for blur instead would move the page under the next tap.
  const [settled, settle] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => settle(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const problem = refused || settled === text ? question.problem : undefined;

  function range(as: 'number' | 'limits'): string {
    if (min === null)
      return max === null
        ? t('number.any')
        : t(`${as}.atMost`, {max: write(max)});
    return max === null
      ? t(`${as}.atLeast`, {min: write(min)})
      : t(`${as}.between`, {min: write(min), max: write(max)});
  }
  const wanted = range('number');

  return (
    <Question
      {...question}
      problem={problem}
      words={{
        below_min: wanted,
        above_max: wanted,
        ambiguous_number: t('problems.ambiguous'),
      }}>
      {/* Not a placeholder, which a narrow box would cut to another number. */}
      {(min !== null || max !== null) && (
        <Text variant="detail" tone="soft" className="-mt-2.5">
          {range('limits')}
        </Text>
      )}
      <AnswerBox
        ref={box}
        label={label}
        placeholder={t('number.any')}
        inputMode="decimal"
        aria-invalid={problem !== undefined}
        value={text}
        onChangeText={onChange}
        trailing={
          // A phone's number pad has no minus key.
          (min === null || min < 0) && (
            <IconButton
              icon={Diff}
              fill="none"
              label={t('number.sign')}
              onPress={() => {
                onChange(switchSign(text));
                box.current?.focus();
              }}
            />
          )
        }
      />
      {problem && 'readings' in typed && (
        <View className="flex-row flex-wrap gap-2">
          {typed.readings.map(write).map(reading => (
            <Button
              key={reading}
              label={reading}
              fill="tint"
              className="grow"
              onPress={() => onChange(reading)}
            />
          ))}
        </View>
      )}
    </Question>
  );
}
