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

// The group takes what needs no folding. Chinese and Japanese have no spaces, so each character is a word.
const PIECE =
  /([a-z]+(?![A-Za-z\x80-\u{10ffff}]))|[\u3041-\u30fa\u3400-\u9fff]|\p{Nd}+|(?:(?![\u02bb\u02bc\u3041-\u30fa\u3400-\u9fff])\p{L}\p{M}*)+/gu;
const PLAIN = /^[a-z0-9]*$/i;
const TAG_GAP = /^[-\u2010-\u2015_./# ]{0,3}$/;
const JOINERS = "-\u2010\u2011'\u2019\u02bb\u02bc";

function fold(piece: string): string {
  if (PLAIN.test(piece)) return piece.slice(0, MOST_LETTERS).toLowerCase();
  const folded = foldForSearch(withPlainDigits(piece).normalize('NFKD'));
  const spelt = folded.replace(/[^\p{L}\p{M}\d]/gu, '');
  return spelt.length > MOST_LETTERS
    ? Array.from(spelt).slice(0, MOST_LETTERS).join('')
    : spelt;
}

export function isDigits(word: string): boolean {
  return /^\d+$/.test(word);
}

/** Each run of letters and each run of digits. */
function piecesOf(text: string): Word[] {
  const pieces: Word[] = [];
  // Every report passes through here, and `matchAll` takes twice as long.
  for (let match; (match = PIECE.exec(text));) {
    const folded = match[1]?.slice(0, MOST_LETTERS) ?? fold(match[0]);
    if (folded)
      pieces.push({text: folded, start: match.index, end: PIECE.lastIndex});
  }
  return pieces;
}

function isTag(text: string, first: Word, second: Word): boolean {
  return (
    isDigits(second.text) &&
    !/\d/.test(first.text) &&
    TAG_GAP.test(text.slice(first.end, second.start))
  );
}

function isCompound(text: string, first: Word, second: Word): boolean {
  return (
    second.start === first.end + 1 && JOINERS.includes(text.charAt(first.end))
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
      (isCompound(text, before, piece) || isTag(text, before, piece))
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
