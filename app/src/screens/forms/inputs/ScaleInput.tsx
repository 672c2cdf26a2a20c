import type {ReactNode} from 'react';
import {ScalePicker} from '../../../components/inputs/ScalePicker';
import {ClearButton, Question} from '../components/Question';
import type {InputProps} from './inputProps';

export function ScaleInput({question, input, onChange}: InputProps): ReactNode {
  return (
    <Question
      {...question}
      aside={<ClearButton input={input} onPress={onChange} />}>
      <ScalePicker chosen={input} onPress={onChange} />
    </Question>
  );
}
