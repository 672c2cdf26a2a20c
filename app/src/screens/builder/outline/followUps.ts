import {
  checkShowIf,
  flaggableAnswers,
  optionIdOf,
  wordingOf,
  type Field,
} from '@crewline/domain';
import {withoutFields} from './rows';

export function hasFlags({flagged = []}: Pick<Field, 'flagged'>): boolean {
  return flagged.length > 0;
}

/** The question that a follow-up names. */
export function sourceOf(
  {showIf}: Pick<Field, 'showIf'>,
  fields: readonly Field[],
): Field | undefined {
  return showIf && fields.find(({key}) => key === showIf.fieldKey);
}

export function awaitedOptionId(
  {showIf}: Field,
  source: Field | undefined,
): string | undefined {
  return source && showIf?.kind === 'equals'
    ? optionIdOf(source, String(showIf.value))
    : undefined;
}

/** "No" means the same as a choice and as a yes/no, but not as typed text. */
function takeSameAnswers(one: Field, other: Field): boolean {
  return (
    one.type === other.type ||
    [one, other].every(field => flaggableAnswers(field).length > 0)
  );
}

/** The field, still waiting for the same answer now that the question `was` has become `now`. */
export function following(
  field: Field,
  was: Field | undefined,
  now: Field | undefined,
): Field {
  const {showIf} = field;
  if (!was || !now || showIf?.fieldKey !== was.key) return field;
  if (!takeSameAnswers(was, now)) return field;
  const value = wordingOf(now, awaitedOptionId(field, was)) ?? showIf.value;
  return now.key === was.key && value === showIf.value
    ? field
    : {...field, showIf: {...showIf, fieldKey: now.key, value}};
}

export function withReplaced(
  fields: readonly Field[],
  was: Field,
  now: Field,
): Field[] {
  return fields.map(field =>
    field.key === was.key ? now : following(field, was, now),
  );
}

/** A question and the follow-ups right under it, which move and are copied as one. */
export function withItsFollowUps(
  fields: readonly Field[],
  key: string,
): Field[] {
  const group: Field[] = [];
  for (const field of fields) {
    if (field.key === key || (!field.section && sourceOf(field, group)))
      group.push(field);
    else if (group.length > 0) break;
  }
  return group;
}

/** Such as "What is wrong?" at the end of a checklist. */
export function followsAnyFlag({showIf}: Field): boolean {
  return showIf?.kind === 'flagged' && !showIf.fieldKey && !showIf.inSection;
}

/** At the end, but checks go above the last questions that follow any flagged answer, so that they lead to them too. */
export function withAdded(
  fields: readonly Field[],
  added: readonly Field[],
): Field[] {
  const follows = fields.map(followsAnyFlag);
  let place = follows.lastIndexOf(true);
  while (follows[place - 1]) place--;
  const below = fields.slice(place);
  const goesAbove =
    place > 0 &&
    added.some(hasFlags) &&
    added.every(({showIf}) => showIf === undefined);
  return goesAbove
    ? [...fields.slice(0, place), ...added, ...below]
    : [...fields, ...added];
}

/** The follow-ups that no answer above them can bring up. A form is not saved with any. */
export function strandedIn(fields: readonly Field[]): Field[] {
  return fields.filter(
    (_field, place) => Object.keys(checkShowIf(fields, place)).length > 0,
  );
}

export function strandedBy(
  before: readonly Field[],
  after: readonly Field[],
): Field[] {
  const already = new Set(strandedIn(before).map(({key}) => key));
  return strandedIn(after).filter(({key}) => !already.has(key));
}

export const FATES = ['remove', 'alwaysAsk'] as const;
export type Fate = (typeof FATES)[number];

/** Completes an edit by doing what the admin chose to the follow-ups that it strands. */
export function withoutStranded(
  before: readonly Field[],
  after: Field[],
  fate: Fate,
): Field[] {
  const stranded = strandedBy(before, after);
  if (stranded.length === 0) return after;
  return fate === 'remove'
    ? withoutStranded(before, withoutFields(after, stranded), fate)
    : after.map(field =>
        stranded.includes(field) ? {...field, showIf: undefined} : field,
      );
}
