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
  const {reads, responds} = reachOf(caller);
  const at = (units: Units, ...others: string[]): Choice | undefined =>
    units === 'all'
      ? undefined
      : [...units.map(id => idMark('unit', id)), ...others];
  return [
    filters.view === 'needsAction'
      ? at(responds)
      : at(reads, idMark('author', caller.member.id)),
    at(filteredUnits(caller, filters)),
    filters.originUnitId && at([filters.originUnitId]),
    stagesOf(filters)?.map(stage => mark('stage', stage)),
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

function lexemesOf({numberOnly}: Search, term: Term): Choice {
  const word = lexeme(term.word) + (term.unfinished ? ':*' : '');
  const number = term.number === null ? [] : [lexeme(`#${term.number}`)];
  return numberOnly ? number : [word, ...number];
}

/** A test on the `search_entries` of one shelf: `isFound` in SQL, less most of what the list would drop. */
export function meetsSearch(
  caller: Caller,
  filters: SubmissionFilters,
  search: Search,
  shelfName: RawBuilder<string>,
): Condition {
  function hasAll(choices: Choice[]): Condition {
    if (choices.some(choice => choice.length === 0)) return sql`false`;
    const query = choices.map(choice => `(${choice.join('|')})`).join('&');
    return sql`words @@ replace(${query}, ${SHELF}, ${shelfName})::tsquery`;
  }

  if (search.terms.length === 0) return sql`false`;
  const terms = search.terms.map(term => ({
    lexemes: lexemesOf(search, term),
    authorIds: search.numberOnly ? [] : authorsNamed(caller, term),
  }));
  const lookUps = [
    ...terms.map(({lexemes, authorIds}) => [
      ...lexemes,
      ...authorIds.map(id => idMark('author', id)),
    ]),
    ...marksOf(caller, filters),
  ].filter(choice => choice.length <= MOST_IN_A_CHOICE);

  return allOf(
    hasAll(lookUps.length > 0 ? lookUps : [[lexeme('@')]]),
    isReadable(caller),
    touches(filteredUnits(caller, filters)),
    ...terms
      .filter(({authorIds}) => authorIds.length > 0)
      .map(
        ({lexemes, authorIds}): Condition =>
          sql`((author_id in (select unnest(${authorIds}::uuid[]))) or ${hasAll([lexemes])})`,
      ),
  );
}
