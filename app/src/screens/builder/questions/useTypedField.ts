import {
  LIMITS,
  openOptions,
  readOptions,
  readTypedField,
  retypeOptions,
  stateRewording,
  writeField,
  type Field,
  type Option,
  type TypedField,
  type TypedOptions,
} from '@crewline/domain';
import {useEffect, useRef, useState, type Ref, type RefCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView, TextInput} from 'react-native';
import {sameJson} from '../../../api/json';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';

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
  options: TypedOptions;
  /** Says what an option has become. */
  reword(option: Option): void;
  edited: boolean;
  scrollRef: Ref<ScrollView>;
  change(part: Partial<TypedField>): void;
  box(name: Box): BoxProps;
  /** The field, or undefined after going to the first box with a problem. */
  finish(): Field | undefined;
}

export function useTypedField(
  opened: Field,
  live: Field | undefined,
): FieldTyping {
  const {t} = useTranslation('builder');
  const words = useErrorWords();
  const language = useLanguage();
  const [start] = useState(() => writeField(opened, language));
  const [typed, setTyped] = useUnsavedState(`typed/${opened.key}`, start);
  const [refusal, setRefusal] = useState<{at: Box}>();
  const scrollRef = useRef<ScrollView>(null);
  const inputs = useRef<Partial<Record<Box, TextInput | null>>>({});
  const {field, problems} = readTypedField(typed, language);
  const [options, setOptions] = useUnsavedState(`options/${opened.key}`, () =>
    openOptions(opened, live),
  );

  function identify(next: TypedOptions): void {
    setOptions(next);
    // A new list has no earlier options to tell its own from.
    if (opened.options.length > 0)
      setTyped(now => ({...now, optionIds: next.optionIds}));
  }

  function change(part: Partial<TypedField>): void {
    setTyped(now => ({...now, ...part}));
    if (part.options !== undefined)
      identify(retypeOptions(options, readOptions(part.options)));
  }

  // A problem shows under its box, and a list of options can be longer than the screen.
  useEffect(() => {
    if (!refusal) return;
    inputs.current[refusal.at]?.focus();
    if (refusal.at === 'label') scrollRef.current?.scrollTo({y: 0});
    else scrollRef.current?.scrollToEnd();
  }, [refusal]);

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
    options,
    reword: option => identify(stateRewording(options, option)),
    edited: !sameJson(typed, start),
    scrollRef,
    change,
    box: name => ({
      ref: input => void (inputs.current[name] = input),
      label: t(`question.${name}`),
      value: typed[name],
      error: refusal && wordsFor(name),
      onChangeText: text => change({[name]: text}),
    }),
    finish() {
      const first = BOXES.find(box => box in problems);
      if (first) setRefusal({at: first});
      return field;
    },
  };
}
