import {
  idAfterEdit,
  LIMITS,
  openOptions,
  readOptions,
  readTypedField,
  retypeOptions,
  stateRewording,
  writeField,
  type Field,
  type FieldBox,
  type Option,
  type TypedField,
  type TypedOptions,
} from '@crewline/domain';
import {useEffect, useRef, useState, type Ref, type RefCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView, TextInput, View} from 'react-native';
import {sameJson} from '../../../api/json';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useLanguage} from '../../../hooks/words/useLanguage';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';

type Part = FieldBox | 'showIf';

/** In the dialog's order. */
const PARTS: Part[] = [
  'label',
  'options',
  'min',
  'max',
  'advice',
  'showIf',
  'help',
  'section',
  'sectionHelp',
];
/** How much of a part shows above its problem. */
const LEAD_PX = 140;

interface BoxProps {
  ref: RefCallback<TextInput>;
  label: string;
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface FieldTyping {
  typed: TypedField;
  /** Undefined while it has a problem. */
  field: Field | undefined;
  options: TypedOptions;
  /** Says what an option has become. */
  reword(option: Option): void;
  edited: boolean;
  scrollRef: Ref<ScrollView>;
  change(part: Partial<TypedField>): void;
  box(name: FieldBox): BoxProps;
  problemAt(part: Part): string | undefined;
  /** Gives the ref for the condition's view, or for the one that holds every part. */
  anchor(place: 'showIf' | 'page'): RefCallback<View>;
  /** The field, or undefined after going to the first part with a problem. */
  finish(): Field | undefined;
}

export function useTypedField(
  opened: Field,
  live?: Field,
  above?: readonly Field[],
): FieldTyping {
  const {t} = useTranslation('builder');
  const words = useErrorWords();
  const language = useLanguage();
  const [start] = useState(() => writeField(opened, language));
  const [typed, setTyped] = useUnsavedState(`typed/${opened.key}`, start);
  const [refusal, setRefusal] = useState<{at: Part}>();
  const scrollRef = useRef<ScrollView>(null);
  const inputs = useRef<Partial<Record<FieldBox, TextInput | null>>>({});
  const views = useRef<{showIf?: View | null; page?: View | null}>({});
  const {field, problems} = readTypedField(typed, language, above);
  const [options, setOptions] = useUnsavedState(`options/${opened.key}`, () =>
    openOptions(opened, live),
  );

  function identify(next: TypedOptions): void {
    setOptions(next);
    setTyped(now => ({
      ...now,
      flaggedIds: now.flaggedIds.map(id => idAfterEdit(id, options, next)),
      // A new list has no earlier options to tell its own from.
      optionIds: opened.options.length > 0 ? next.optionIds : undefined,
    }));
  }

  function change(part: Partial<TypedField>): void {
    setTyped(now => ({...now, ...part}));
    if (part.options !== undefined)
      identify(retypeOptions(options, readOptions(part.options)));
  }

  // A problem shows under its box, and a list of options can be longer than the screen.
  useEffect(() => {
    if (!refusal) return;
    const {page, showIf} = views.current;
    const input = refusal.at === 'showIf' ? null : inputs.current[refusal.at];
    input?.focus();
    if (!page) return;
    (input ?? showIf)?.measureLayout(page, (_left, top, _width, height) =>
      scrollRef.current?.scrollTo({y: Math.max(0, top + height - LEAD_PX)}),
    );
  }, [refusal]);

  function problemAt(part: Part): string | undefined {
    if (!refusal) return undefined;
    switch (problems[part]) {
      case 'too_long':
        return t('tooLong', {
          limit: part === 'section' ? LIMITS.name : LIMITS.label,
        });
      case 'too_many':
        return t('question.tooManyOptions', {limit: LIMITS.optionsPerField});
      case 'duplicate':
        return t('question.optionTwice', {
          option: readOptions(typed.options).find(
            (option, place, all) => all.indexOf(option) < place,
          ),
        });
      default:
        return words.problem(problems[part]);
    }
  }

  return {
    typed,
    field,
    options,
    reword: option => identify(stateRewording(options, option)),
    edited: !sameJson(typed, start),
    scrollRef,
    change,
    box: name => ({
      ref: input => void (inputs.current[name] = input),
      label: t(`question.${name}`),
      value: typed[name],
      error: problemAt(name),
      onChangeText: text => change({[name]: text}),
    }),
    problemAt,
    anchor: place => view => void (views.current[place] = view),
    finish() {
      const first = PARTS.find(part => part in problems);
      if (first) setRefusal({at: first});
      return field;
    },
  };
}
