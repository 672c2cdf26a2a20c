import type {TextRange} from '../wire/search';
import {isDigits, typedWordsOf, wordsOf} from './words';

interface Spelling {
  word: string;
  /** It also matches every word that starts with it. */
  unfinished: boolean;
}

export interface Term {
  /** Any one will do. */
  spellings: Spelling[];
  /** It also matches the record with this number. */
  number: number | null;
}

/** A record is found when it meets every term. With no terms, nothing is found. */
export interface Search {
  terms: Term[];
  /** Set when a number is all that was typed. That record comes first. */
  number: number | null;
  /** `#214` asks for that record and no other. */
  numberOnly: boolean;
}

/** "No. 214" and "report 214" ask for 214. */
const WORD_FOR_NUMBER =
  /^\s*(n\.?[oº°]|nro?|n[uú]m(ber|ero)?|reporte?|record|informe|registro)[\s.:]+(?=#?\d+[\s.]*$)/i;

function numberIn(word: string): number | null {
  return isDigits(word) && Number.isSafeInteger(Number(word))
    ? Number(word)
    : null;
}

/** Each half of "fork lift" is also met by "forklift", and `EX-7` by "EX-07". */
function spellingsAt(words: string[], index: number): Spelling[] {
  const joined = (first: number, last: number): Spelling => ({
    word: words.slice(first, last + 1).join(''),
    unfinished: last === words.length - 1,
  });
  const typed = joined(index, index);
  const [, letters, digits] = /^(\D+)0*(\d+)$/.exec(typed.word) ?? [];
  const others = letters
    ? ['', '0', '00'].map(zeros => ({
        word: letters + zeros + digits,
        unfinished: false,
      }))
    : [index - 1, index]
        .filter(first => first >= 0 && first < words.length - 1)
        .map(first => joined(first, first + 1))
        .filter(({word}) => !/\d/.test(word));
  return [typed, ...others.filter(({word}) => word !== typed.word)];
}

export function parseSearch(asTyped: string): Search {
  const typed = asTyped.replace(WORD_FOR_NUMBER, '');
  const words = typedWordsOf(typed).map(({text}) => text);
  const terms = words.map((word, index) => ({
    spellings: spellingsAt(words, index),
    number: numberIn(word),
  }));
  const number = terms.length === 1 ? (terms[0]?.number ?? null) : null;
  return {terms, number, numberOnly: number !== null && /^\s*#/.test(typed)};
}

export function meetsTerm({spellings}: Term, found: string): boolean {
  return spellings.some(({word, unfinished}) =>
    unfinished ? found.startsWith(word) : found === word,
  );
}

/** Where a text has the search's words, in order and without overlaps. */
export function rangesIn(search: Search, text: string): TextRange[] {
  const ranges: TextRange[] = [];
  if (search.numberOnly) return ranges;
  for (const {text: word, start, end} of wordsOf(text)) {
    if (!search.terms.some(term => meetsTerm(term, word))) continue;
    const last = ranges.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else ranges.push({start, end});
  }
  return ranges;
}
