import type {FieldType} from '@crewline/domain';
import type {ComponentType} from 'react';
import {ChoiceInput} from './ChoiceInput';
import type {InputProps} from './inputProps';
import {LocationInput} from './LocationInput';
import {NumberInput} from './NumberInput';
import {PhotoInput} from './PhotoInput';
import {ScaleInput} from './ScaleInput';
import {SignatureInput} from './SignatureInput';
import {WheelInput} from './WheelInput';
import {WordsInput} from './WordsInput';
import {YesNoInput} from './YesNoInput';

export const INPUTS: Record<FieldType, ComponentType<InputProps>> = {
  text: WordsInput,
  longText: WordsInput,
  number: NumberInput,
  yesNo: YesNoInput,
  singleChoice: ChoiceInput,
  multiChoice: ChoiceInput,
  date: WheelInput,
  time: WheelInput,
  dateTime: WheelInput,
  photo: PhotoInput,
  location: LocationInput,
  signature: SignatureInput,
  scale: ScaleInput,
};
