import {
  meetsTerm,
  wordsOf,
  type OrgChart,
  type Search,
  type SubmissionFilters,
  type Term,
} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../../http/authentication';
import {
  allOf,
  filteredUnits,
  isReadable,
  SERIOUS,
  stagesOf,
  touches,
  type Condition,
} from '../read/conditions';
import {reachOf, type Units} from '../read/units';

/** Parts of a `tsquery`, of which an entry must have one. */
type Choice = string[];

/** A term, which an entry meets by its words or by its author. */
export interface Wanted {
  lexemes: Choice;
  authorIds: string[];
}

/** Each costs a look-up on each shelf, so a longer choice is left to the test of the rows. */
const MOST_IN_A_CHOICE = 100;
/** Stands for the shelf's name. Words hold only letters and digits, so nothing that is typed can be syntax. */
const SHELF = '~';

function lexeme(word: string): string {
  return `'${SHELF}${word}'`;
}

// These two are worded as in the database's `search_marks`.
function mark(kind: string, value: string): string {
  return lexeme(`@${kind}:${value}`);
}

function idMark(kind: string, id: string): string {
  return mark(kind, id.slice(0, 8));
}

/** Every listed record has these marks. Having them does not make a record listed. */
function marksOf(caller: Caller, filters: SubmissionFilters): Choice[] {
  const {status, priority, templateId, authorId, handlerId} = filters;
  const stages = stagesOf(filters);
  // Few records are unresolved, so looking their units up would cost more than it saves.
  const at = (units: Units, ...others: string[]): Choice | undefined =>
    units === 'all' || stages
      ? undefined
      : [...units.map(id => idMark('unit', id)), ...others];
  return [
    at(reachOf(caller).reads, idMark('author', caller.member.id)),
    at(filteredUnits(caller, filters)),
    filters.originUnitId && at([filters.originUnitId]),
    stages?.map(stage => mark('stage', stage)),
    status && [mark('status', status === 'filed' ? 'submitted' : status)],
    priority && [mark('priority', priority)],
    filters.serious === 'true' && SERIOUS.map(level => mark('priority', level)),
    templateId && [idMark('form', templateId)],
    authorId && [idMark('author', authorId)],
    handlerId && [idMark('handler', handlerId)],
  ].filter(choice => Array.isArray(choice));
}

// Names are matched as they are now, so a rename needs no indexing.
const namesByChart = new WeakMap<OrgChart, {id: string; words: string[]}[]>();

function authorsNamed({directory: {chart}}: Caller, term: Term): string[] {
  const names =
    namesByChart.get(chart) ??
    chart.people.map(({id, name}) => ({
      id,
      words: wordsOf(name).map(({text}) => text),
    }));
  namesByChart.set(chart, names);
  return names
    .filter(({words}) => words.some(word => meetsTerm(term, word)))
    .map(({id}) => id);
}

export function wantedBy(
  caller: Caller,
  {terms, numberOnly}: Search,
): Wanted[] {
  return terms.map(term => {
    const words = term.spellings.map(
      ({word, unfinished}) => lexeme(word) + (unfinished ? ':*' : ''),
    );
    const number = term.number === null ? [] : [lexeme(`#${term.number}`)];
    return numberOnly
      ? {lexemes: number, authorIds: []}
      : {lexemes: [...words, ...number], authorIds: authorsNamed(caller, term)};
  });
}

function hasAll(shelfName: RawBuilder<string>, choices: Choice[]): Condition {
  if (choices.some(choice => choice.length === 0)) return sql`false`;
  const query = choices.map(choice => `(${choice.join('|')})`).join('&');
  return sql`words @@ replace(${query}, ${SHELF}, ${shelfName})::tsquery`;
}

/** `isFound` in SQL, for a row of `search_entries`. */
export function meetsTerms(
  shelfName: RawBuilder<string>,
  terms: Wanted[],
): Condition {
  return allOf(
    ...terms.map(
      ({lexemes, authorIds}): Condition =>
        sql`(author_id in (select unnest(${authorIds}::uuid[])) or ${hasAll(shelfName, [lexemes])})`,
    ),
  );
}

/** The same as a look-up on one shelf, which also leaves out most of what the list would drop. */
export function lookUp(
  shelfName: RawBuilder<string>,
  terms: Wanted[],
  caller: Caller,
  filters: SubmissionFilters,
): Condition {
  const choices = [
    ...terms.map(({lexemes, authorIds}) => [
      ...lexemes,
      ...authorIds.map(id => idMark('author', id)),
    ]),
    ...marksOf(caller, filters),
  ].filter(choice => choice.length <= MOST_IN_A_CHOICE);

  return allOf(
    hasAll(shelfName, choices.length > 0 ? choices : [[lexeme('@')]]),
    isReadable(caller),
    touches(filteredUnits(caller, filters)),
    meetsTerms(
      shelfName,
      terms.filter(({authorIds}) => authorIds.length > 0),
    ),
  );
}
