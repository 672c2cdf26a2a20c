import type {TextRange} from '../wire/search';
import {isDigits, typedWordsOf, wordsOf} from './words';

export interface Term {
  word: string;
  /** It also matches every word that starts with it. */
  unfinished: boolean;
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

function numberIn(word: string): number | null {
  return isDigits(word) && Number.isSafeInteger(Number(word))
    ? Number(word)
    : null;
}

export function parseSearch(typed: string): Search {
  const terms = typedWordsOf(typed).map(({text}, index, all) => ({
    word: text,
    unfinished: index === all.length - 1,
    number: numberIn(text),
  }));
  const number = terms.length === 1 ? (terms[0]?.number ?? null) : null;
  return {terms, number, numberOnly: number !== null && /^\s*#/.test(typed)};
}

export function meetsTerm({word, unfinished}: Term, found: string): boolean {
  return unfinished ? found.startsWith(word) : found === word;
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
