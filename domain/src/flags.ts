import type {Answers} from './answers';
import type {Field} from './fields';

/** The parts of an answer that are a concern, as the field's `flagged` lists them. */
export function concernsIn(
  {flagged}: Pick<Field, 'flagged'>,
  answer: unknown,
): string[] {
  if (!flagged?.length) return [];
  const chosen = new Set(
    typeof answer === 'boolean' ? [answer ? 'yes' : 'no'] : [answer].flat(),
  );
  return flagged.filter(concern => chosen.has(concern));
}

/** Takes a whole answer, or one option of it. */
export function isFlagged(
  field: Pick<Field, 'flagged'>,
  answer: unknown,
): boolean {
  return concernsIn(field, answer).length > 0;
}

/** The questions whose checked answers are flagged, in the form's order. */
export function flaggedFields(
  fields: readonly Field[],
  answers: Answers,
): Field[] {
  return fields.filter(field => isFlagged(field, answers[field.key]));
}
