import type {Answer, Answers} from '../answers';
import type {Field} from '../fields';
import type {FlagSummary} from '../findings';
import {flaggedFields} from '../flags';
import type {SearchMatch} from '../wire/search';
import {meetsTerm, rangesIn, type Search, type Term} from './search';
import {wordsOf} from './words';

/** One text of a record. */
export type Passage = Pick<SearchMatch, 'source' | 'text'>;

export interface Written {
  templateName: string;
  answers: Answers;
  fields?: readonly Field[];
  /** Stands in for `fields` in a list row. */
  flags?: FlagSummary | null;
  comments?: readonly {text: string}[];
  events?: readonly {note: string | null}[];
  tasks?: readonly ({text: string} & Pick<Written, 'events'>)[];
}

/** A list row fits, and so does an opened record. */
export interface Searchable extends Written {
  number?: number | null;
  authorName: string;
}

const LETTERS_BEFORE = 24;
const MOST_LETTERS = 140;
/** A long stretch between two found words, and the few words at each end of it. */
const LONG_GAP = /^(?=.{45})(.{0,12}) .+? (.{0,14})$/;
/** Of each source. A record can hold a megabyte, and no page or report should wait on that. */
const MOST_LETTERS_SEARCHED = 30_000;

// Told by their shape, since a list row comes without its questions.
const IMAGE_KEY = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const DATE_OR_TIME = /^(\d{4}-\d\d-\d\d(T[\d:.+Z-]+)?|\d\d:\d\d)$/;

function answerTexts(answer: Answer): string[] {
  if (typeof answer === 'number') return [String(answer)];
  if (typeof answer === 'string')
    return IMAGE_KEY.test(answer) || DATE_OR_TIME.test(answer) ? [] : [answer];
  if (Array.isArray(answer)) return answer.flatMap(answerTexts);
  return typeof answer === 'object' && answer?.description
    ? [answer.description]
    : [];
}

function from(source: Passage['source'], texts: string[]): Passage[] {
  let letters = 0;
  return texts
    .filter(text => (letters += text.length) <= MOST_LETTERS_SEARCHED)
    .map(text => ({source, text}));
}

/** All that was written in a record. A flagged answer also counts its question, since "Fail" alone says little. */
export function passagesOf(record: Written): Passage[] {
  const {answers, fields, flags, comments = [], tasks = []} = record;
  const flagged = fields ? flaggedFields(fields, answers) : [flags?.first];
  const notesOf = ({events = []}: Pick<Written, 'events'>): string[] =>
    events.flatMap(({note}) => note ?? []);
  return [
    ...from('answer', Object.values(answers).flatMap(answerTexts)),
    ...from(
      'answer',
      flagged.flatMap(field => field?.label ?? []),
    ),
    ...from(
      'comment',
      comments.map(({text}) => text),
    ),
    ...from('note', notesOf(record)),
    ...from(
      'task',
      tasks.flatMap(task => [task.text, ...notesOf(task)]),
    ),
  ];
}

/** What a record is found by, apart from its number and its author's name. */
export function textsOf(record: Written): string[] {
  return [record.templateName, ...passagesOf(record).map(({text}) => text)];
}

function termsMetBy({terms}: Search, texts: string[]): Term[] {
  const words = texts.flatMap(wordsOf);
  return terms.filter(term => words.some(({text}) => meetsTerm(term, text)));
}

/** The rule that the server follows in SQL, and the device with no signal. */
export function isFound(search: Search, record: Searchable): boolean {
  if (search.numberOnly) return record.number === search.number;
  const met = termsMetBy(search, [record.authorName, ...textsOf(record)]);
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

/** Shortens what lies between the places where each term is first met, so that one line can show them all. */
function closeGaps(search: Search, text: string): string {
  const words = wordsOf(text);
  const firsts = search.terms
    .flatMap(term => words.find(word => meetsTerm(term, word.text)) ?? [])
    .sort((a, b) => a.start - b.start);
  return firsts.reduceRight((closed, {start}, index) => {
    const end = Math.min(firsts[index - 1]?.end ?? start, start);
    const gap = text.slice(end, start).replace(LONG_GAP, '$1 … $2');
    return closed.slice(0, end) + gap + closed.slice(start);
  }, text);
}

/** The passage that has most of the search's words, cut to a line. Null if none has any. */
export function matchIn(
  search: Search,
  passages: readonly Passage[],
): SearchMatch | null {
  const scores = passages.map(({text}) => termsMetBy(search, [text]).length);
  const best = passages[scores.indexOf(Math.max(1, ...scores))];
  const whole = closeGaps(search, best?.text.trim().replace(/\s+/g, ' ') ?? '');
  const [first] = rangesIn(search, whole);
  if (!best || !first) return null;
  const text = lineAround(whole, first.start);
  return {source: best.source, text, ranges: rangesIn(search, text)};
}
