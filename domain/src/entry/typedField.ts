import {fieldSchema, hasOptions, type Field} from '../fields';
import type {Problems} from '../problems';
import {problemsOf, type Language} from '../wire/common';
import {readTypedNumber, writeNumber} from './typedNumber';

/** A field as its designer types it. It keeps the settings of every type, so trying another type loses nothing. */
export type TypedField = Omit<Field, 'options' | 'min' | 'max'> &
  Record<'options' | 'min' | 'max', string>;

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

export function writeField(field: Field, language: Language): TypedField {
  const write = (limit: number | null): string =>
    limit === null ? '' : writeNumber(limit, language);
  return {
    ...field,
    options: field.options.join('\n'),
    min: write(field.min),
    max: write(field.max),
  };
}

/** The field with only the settings that its type uses, or every problem with them. */
export function readTypedField(
  typed: TypedField,
  language: Language,
): {field?: Field; problems: Problems} {
  const problems: Problems = {};

  function readLimit(name: 'min' | 'max'): number | null {
    if (typed.type !== 'number' || typed[name].trim() === '') return null;
    const number = readTypedNumber(typed[name], language);
    if ('value' in number) return number.value;
    problems[name] = number.problem;
    return null;
  }

  const {data, error} = fieldSchema.safeParse({
    ...typed,
    label: typed.label.replace(/\s+/g, ' '),
    options: hasOptions(typed.type) ? readOptions(typed.options) : [],
    optionIds: hasOptions(typed.type) ? typed.optionIds : undefined,
    min: readLimit('min'),
    max: readLimit('max'),
  });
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
