import {LIMITS} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Question} from '../components/Question';
import type {InputProps} from './inputProps';
import {LimitedText} from './LimitedText';

export function WordsInput({question, input, onChange}: InputProps): ReactNode {
  const {t} = useTranslation('forms');
  const isLong = question.field.type === 'longText';
  const limit = isLong ? LIMITS.longText : LIMITS.text;
  return (
    <Question {...question} words={{too_long: t('problems.tooLong', {limit})}}>
      <LimitedText
        label={question.field.label}
        placeholder={t(isLong ? 'text.long' : 'text.short')}
        multiline={isLong}
        limit={limit}
        aria-invalid={question.problem !== undefined}
        value={typeof input === 'string' ? input : ''}
        onChangeText={onChange}
      />
    </Question>
  );
}
