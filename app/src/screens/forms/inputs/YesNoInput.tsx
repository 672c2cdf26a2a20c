import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ClearButton, Question} from '../components/Question';
import type {InputProps} from './inputProps';
import {Options} from './Options';

export function YesNoInput({question, input, onChange}: InputProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Question
      {...question}
      aside={<ClearButton input={input} onPress={onChange} />}>
      <Options
        field={question.field}
        values={[true, false]}
        labelOf={answer => t(answer ? 'yes' : 'no')}
        chosen={[input]}
        onPress={onChange}
      />
    </Question>
  );
}
