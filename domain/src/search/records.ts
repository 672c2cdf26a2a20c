import type {Answer, Answers} from '../answers';
import type {SearchMatch} from '../wire/search';
import {meetsTerm, rangesIn, type Search, type Term} from './search';
import {wordsOf} from './words';

/** One text of a record. */
export type Passage = Pick<SearchMatch, 'source' | 'text'>;

/** A list row fits, and so does an opened record. */
export interface Searchable {
  number?: number | null;
  authorName: string;
  templateName: string;
  answers: Answers;
  comments?: readonly {text: string}[];
  events?: readonly {note: string | null}[];
}

const LETTERS_BEFORE = 24;
const MOST_LETTERS = 140;

// Told by their shape, since a list row comes without its questions.
const IMAGE_KEY = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const DATE_OR_TIME = /^(\d{4}-\d\d-\d\d(T[\d:.+Z-]+)?|\d\d:\d\d)$/;

function textsOf(answer: Answer): string[] {
  if (typeof answer === 'number') return [String(answer)];
  if (typeof answer === 'string')
    return IMAGE_KEY.test(answer) || DATE_OR_TIME.test(answer) ? [] : [answer];
  if (Array.isArray(answer)) return answer.flatMap(textsOf);
  return typeof answer === 'object' && answer?.description
    ? [answer.description]
    : [];
}

/** All that was written in a record. */
export function passagesOf({
  answers,
  comments = [],
  events = [],
}: Pick<Searchable, 'answers' | 'comments' | 'events'>): Passage[] {
  const from = (source: Passage['source'], texts: string[]): Passage[] =>
    texts.map(text => ({source, text}));
  return [
    ...from('answer', Object.values(answers).flatMap(textsOf)),
    ...from(
      'comment',
      comments.map(({text}) => text),
    ),
    ...from(
      'note',
      events.flatMap(({note}) => note ?? []),
    ),
  ];
}

function termsMetBy({terms}: Search, texts: string[]): Term[] {
  const words = texts.flatMap(wordsOf);
  return terms.filter(term => words.some(({text}) => meetsTerm(term, text)));
}

/** The rule that the server follows in SQL, and the device with no signal. */
export function isFound(search: Search, record: Searchable): boolean {
  if (search.numberOnly) return record.number === search.number;
  const met = termsMetBy(search, [
    record.authorName,
    record.templateName,
    ...passagesOf(record).map(({text}) => text),
  ]);
  const isMet = (term: Term): boolean =>
    met.includes(term) ||
    (term.number !== null && term.number === record.number);
  return search.terms.length > 0 && search.terms.every(isMet);
}

/** One line of a text, from shortly before a place in it. */
function lineAround(text: string, place: number): string {
  const space = text.indexOf(' ', place - LETTERS_BEFORE);
  const cut = space >= 0 && space < place ? space + 1 : place;
  const start = place <= LETTERS_BEFORE ? 0 : cut;
  const letters = Array.from(text.slice(start, start + 2 * MOST_LETTERS + 1));
  return [
    start > 0 ? '…' : '',
    letters.slice(0, MOST_LETTERS).join(''),
    letters.length > MOST_LETTERS ? '…' : '',
  ].join('');
}

/** The passage that has most of the search's words, cut to a line. Null if none has any. */
export function matchIn(
  search: Search,
  passages: readonly Passage[],
): SearchMatch | null {
  const scores = passages.map(({text}) => termsMetBy(search, [text]).length);
  const best = passages[scores.indexOf(Math.max(1, ...scores))];
  const whole = best?.text.trim().replace(/\s+/g, ' ') ?? '';
  const [first] = rangesIn(search, whole);
  if (!best || !first) return null;
  const text = lineAround(whole, first.start);
  return {source: best.source, text, ranges: rangesIn(search, text)};
}
