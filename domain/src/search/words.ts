import {withPlainDigits} from '../entry/digits';
import {foldForSearch} from '../text';

/** A folded word, and where it stands in its text. */
export interface Word {
  text: string;
  start: number;
  end: number;
}

/** Longer words are compared by their start. */
const MOST_LETTERS = 40;

// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const PIECE =
  /[\u3041-\u30fa\u3400-\u9fff]|\p{Nd}+|(?:(?![\u02bb\u02bc\u3041-\u30fa\u3400-\u9fff])\p{L}\p{M}*)+/gu;
const PLAIN = /^[a-z0-9]*$/i;
const TAG_GAP = /^[-\u2010-\u2015_./# ]{0,3}$/;
const COMPOUND_GAP = /^[-\u2010\u2011'\u2019\u02bb\u02bc]$/;

/** Letters that Unicode does not take apart into a plain one and its accent. */
const SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};

function fold(piece: string): string {
  if (PLAIN.test(piece)) return piece.slice(0, MOST_LETTERS).toLowerCase();
  const folded = foldForSearch(withPlainDigits(piece).normalize('NFKD'));
  return Array.from(folded.replace(/[^\p{L}\p{M}\d]/gu, ''))
    .flatMap(letter => Array.from(SPELLINGS[letter] ?? letter))
    .slice(0, MOST_LETTERS)
    .join('');
}

export function isDigits(word: string): boolean {
  return /^\d+$/.test(word);
}

/** Each run of letters and each run of digits. */
function piecesOf(text: string): Word[] {
  return Array.from(text.matchAll(PIECE), ({0: piece, index}) => ({
    text: fold(piece),
    start: index,
    end: index + piece.length,
  })).filter(piece => piece.text !== '');
}

function isTag(text: string, first: Word, second: Word): boolean {
  return (
    isDigits(second.text) &&
    !/\d/.test(first.text) &&
    TAG_GAP.test(text.slice(first.end, second.start))
  );
}

function joined(first: Word, second: Word): Word {
  return {text: first.text + second.text, start: first.start, end: second.end};
}

/** What a text can be found by. `EX-07`, `ex 07` and `ex07` each give `ex`, `07` and `ex07`. */
export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  let before: Word | undefined;
  for (const piece of piecesOf(text)) {
    if (
      before &&
      (COMPOUND_GAP.test(text.slice(before.end, piece.start)) ||
        isTag(text, before, piece))
    )
      words.push(joined(before, piece));
    words.push(piece);
    before = piece;
  }
  return words;
}

/** What a search asks for. A tag with no space in it is one word, so `EX-07` does not find "EX-12 at 07:00". */
export function typedWordsOf(text: string): Word[] {
  const words: Word[] = [];
  for (const piece of piecesOf(text)) {
    const before = words.at(-1);
    if (
      before &&
      isTag(text, before, piece) &&
      !text.slice(before.end, piece.start).includes(' ')
    )
      words.splice(-1, 1, joined(before, piece));
    else words.push(piece);
  }
  return words;
}
