import type {Language} from '../wire/common';
import {withPlainDigits} from './digits';

type TypedNumber =
  | {value: number}
  | {problem: 'not_a_number' | 'too_many_digits'}
  | {problem: 'ambiguous_number'; readings: number[]};

/** With more, a number would be stored as one of its neighbours. */
const MOST_DIGITS = 15;

/** `certain`: no writer of the language groups thousands with it. Spain and Mexico use the two marks the opposite way. */
const DECIMAL_MARKS: Record<Language, {mark: string; certain: boolean}> = {
  en: {mark: '.', certain: true},
  es: {mark: ',', certain: false},
};

/** Each captures the sign, the whole part and the decimals. The last has the Arabic decimal mark. */
const SPELLINGS = [
  /^([+-]?) ?(\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+))(?:\.(\d*))?$/,
  /^([+-]?) ?(\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?: \d{3})+))(?:,(\d*))?$/,
  /^([+-]?) ?(\d*|[1-9]\d{0,2}(?: \d{3})+)\u066b(\d*)$/,
];

function inPlainCharacters(typed: string): string {
  return withPlainDigits(typed)
    .replace(/[\u061c\u200e\u200f]/g, '')
    .trim()
    .replace(/[\u2013\u2212]/g, '-')
    .replace(/[\s'\u2019\u066c]/g, ' ')
    .replace(/[\uff0b-\uff0e]/g, fullWidth => fullWidth.normalize('NFKC'));
}

/** The number that a person typed, or why it is not certain. It never guesses. */
export function readTypedNumber(
  typed: string,
  language: Language,
): TypedNumber {
  const text = inPlainCharacters(typed);
  const values = new Set<number>();
  for (const spelling of SPELLINGS) {
    const [, sign, grouped = '', decimals = ''] = spelling.exec(text) ?? [];
    const whole = grouped.replace(/\D/g, '');
    if (whole + decimals === '') continue;
    if (whole.replace(/^0+/, '').length + decimals.length > MOST_DIGITS)
      return {problem: 'too_many_digits'};
    // Adding zero turns -0 into 0.
    values.add(Number(`${sign}0${whole}.${decimals}`) + 0);
  }

  const readings = [...values].sort((a, b) => Math.abs(a) - Math.abs(b));
  const [value] = readings;
  if (value === undefined) return {problem: 'not_a_number'};
  const {mark, certain} = DECIMAL_MARKS[language];
  return readings.length === 1 || (certain && text.includes(mark))
    ? {value}
    : {problem: 'ambiguous_number', readings};
}

/** A spelling that `readTypedNumber` reads back as the same number. */
export function writeNumber(value: number, language: Language): string {
  const text = value
    .toLocaleString('en-US', {
      useGrouping: false,
      maximumSignificantDigits: MOST_DIGITS,
    })
    .replace('.', DECIMAL_MARKS[language].mark);
  return 'readings' in readTypedNumber(text, language) ? `${text}0` : text;
}

export function switchSign(typed: string): string {
  const text = inPlainCharacters(typed);
  return text.startsWith('-') ? text.slice(1) : text.replace(/^\+?/, '-');
}
