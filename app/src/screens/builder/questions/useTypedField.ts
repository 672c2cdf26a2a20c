import {
  LIMITS,
  readOptions,
  readTypedField,
  writeField,
  type Field,
  type TypedField,
} from '@crewline/domain';
import {useRef, useState, type RefCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {sameJson} from '../../../api/json';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useErrorWords} from '../../../hooks/useErrorWords';

const BOXES = ['label', 'options', 'min', 'max'] as const;
type Box = (typeof BOXES)[number];

interface BoxProps {
  ref: RefCallback<TextInput>;
  label: string;
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface FieldTyping {
  typed: TypedField;
  edited: boolean;
  change(part: Partial<TypedField>): void;
  box(name: Box): BoxProps;
  /** The field, or undefined after going to the first box with a problem. */
  finish(): Field | undefined;
}

export function useTypedField(opened: Field): FieldTyping {
  const {t} = useTranslation('builder');
  const words = useErrorWords();
  const {language} = useWorkspace().membership;
  const [start] = useState(() => writeField(opened, language));
  const [typed, setTyped] = useState(start);
  const [tried, setTried] = useState(false);
  const inputs = useRef<Partial<Record<Box, TextInput | null>>>({});
  const {field, problems} = readTypedField(typed, language);
  const change = (part: Partial<TypedField>): void =>
    setTyped(now => ({...now, ...part}));

  function wordsFor(box: Box): string | undefined {
    switch (problems[box]) {
      case 'too_long':
        return t('tooLong', {limit: LIMITS.label});
      case 'too_many':
        return t('question.tooManyOptions', {limit: LIMITS.optionsPerField});
      case 'duplicate':
        return t('question.optionTwice', {
          option: readOptions(typed.options).find(
            (option, place, all) => all.indexOf(option) < place,
          ),
        });
      default:
        return words.problem(problems[box]);
    }
  }

  return {
    typed,
    edited: !sameJson(typed, start),
    change,
    box: name => ({
      ref: input => void (inputs.current[name] = input),
      label: t(`question.${name}`),
      value: typed[name],
      error: tried ? wordsFor(name) : undefined,
      onChangeText: text => change({[name]: text}),
    }),
    finish() {
      const first = BOXES.find(box => box in problems);
      setTried(true);
      if (first) inputs.current[first]?.focus();
      return field;
    },
  };
}
