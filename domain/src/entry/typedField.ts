import {checkShowIf} from '../fieldList';
import {fieldSchema, flaggableAnswers, hasOptions, type Field} from '../fields';
import {optionsOf, type Option, type OptionList} from '../options';
import type {Problems} from '../problems';
import {problemsOf, type Language} from '../wire/common';
import {readTypedNumber, writeNumber} from './typedNumber';

/** The parts of a field that are typed as text. */
export type FieldBox =
  | 'label'
  | 'options'
  | 'min'
  | 'max'
  | 'advice'
  | 'help'
  | 'section'
  | 'sectionHelp';

/** A field as its designer types it. It keeps the settings of every type, so trying another type loses nothing. */
export type TypedField = Omit<Field, FieldBox | 'flagged'> &
  Record<FieldBox, string> & {
    /** Option ids, so that a flag stays with an option that is reworded. */
    flaggedIds: string[];
  };

/** A dash needs a space after it, so that -5 stays a number. U+F0B7 is a word processor's bullet. */
const BULLET = /^(?:[•◦▪·\uf0b7]|[-–*](?=\s))/;

/** One a line, or one a cell of a spreadsheet's row. */
export function readOptions(typed: string): string[] {
  const lines = typed
    .split(/[\n\r\v\u2028\u2029]/)
    .map(line => line.trim().replace(BULLET, '').trim())
    .filter(Boolean);
  return (lines.length === 1 ? lines.join('').split('\t') : lines)
    .map(option => option.replace(/\t+/g, ' ').trim())
    .filter(Boolean);
}

/** The answers that can be flagged, each with its id. */
export function flaggableOptions(
  type: Field['type'],
  {options, optionIds}: OptionList,
): Option[] {
  return optionsOf({
    options: [...flaggableAnswers({type, options})],
    optionIds: hasOptions(type) ? optionIds : undefined,
  });
}

export function writeField(field: Field, language: Language): TypedField {
  const write = (limit: number | null): string =>
    limit === null ? '' : writeNumber(limit, language);
  const {flagged = [], ...rest} = field;
  return {
    ...rest,
    flaggedIds: flaggableOptions(field.type, field)
      .filter(({text}) => flagged.includes(text))
      .map(({id}) => id),
    advice: field.advice ?? '',
    help: field.help ?? '',
    section: field.section ?? '',
    sectionHelp: field.sectionHelp ?? '',
    options: field.options.join('\n'),
    min: write(field.min),
    max: write(field.max),
  };
}

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');
const unlessBlank = (text: string): string | undefined =>
  text.trim() || undefined;

/** The field with only the settings that its type uses, or every problem with them. Its condition reads the fields `above` it. */
export function readTypedField(
  typed: TypedField,
  language: Language,
  above: readonly Field[] = [],
): {field?: Field; problems: Problems} {
  const problems: Problems = {};

  function readLimit(name: 'min' | 'max'): number | null {
    if (typed.type !== 'number' || typed[name].trim() === '') return null;
    const number = readTypedNumber(typed[name], language);
    if ('value' in number) return number.value;
    problems[name] = number.problem;
    return null;
  }

  function readShowIf(): Field['showIf'] {
    const {showIf} = typed;
    const source = above.find(({key}) => key === showIf?.fieldKey);
    if (source?.type !== 'number' || typeof showIf?.value !== 'string')
      return showIf;
    const number = readTypedNumber(showIf.value, language);
    if ('value' in number) return {...showIf, value: number.value};
    problems.showIf = number.problem;
    return showIf;
  }

  const list = hasOptions(typed.type)
    ? {options: readOptions(typed.options), optionIds: typed.optionIds}
    : {options: [], optionIds: undefined};
  const flagged = flaggableOptions(typed.type, list)
    .filter(({id}) => typed.flaggedIds.includes(id))
    .map(({text}) => text);
  const section = unlessBlank(oneLine(typed.section));
  const field: Field = {
    ...typed,
    ...list,
    label: oneLine(typed.label),
    min: readLimit('min'),
    max: readLimit('max'),
    section,
    sectionHelp: section && unlessBlank(typed.sectionHelp),
    help: unlessBlank(typed.help),
    flagged: flagged.length > 0 ? flagged : undefined,
    advice: flagged.length > 0 ? unlessBlank(typed.advice) : undefined,
    showIf: readShowIf(),
  };
  const [neverShown] = Object.values(
    checkShowIf([...above, field], above.length),
  );
  if (neverShown) problems.showIf ??= neverShown;

  const {data, error} = fieldSchema.safeParse(field);
  // The options share one box, so a problem with one of them is the list's.
  const issues = (error?.issues ?? []).map(issue => ({
    ...issue,
    path: issue.path.slice(0, 1),
  }));
  Object.assign(problems, problemsOf(issues));
  return Object.keys(problems).length > 0
    ? {problems}
    : {field: data, problems};
}
