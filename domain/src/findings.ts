import * as z from 'zod';
import {excerptOf, isWellbeingForm} from './answerParts';
import type {Answers} from './answers';
import {testableFields} from './conditions';
import type {Field} from './fields';
import {concernsIn, flaggedFields, isFlagged} from './flags';
import {shownFields} from './followUps';

/** What a list row says of a record's flagged answers. */
export const flagSummarySchema = z.object({
  count: z.number().int(),
  /** Null on a wellbeing form. */
  first: z
    .object({label: z.string(), answer: z.union([z.string(), z.boolean()])})
    .nullable(),
});
export type FlagSummary = z.infer<typeof flagSummarySchema>;

/** A flagged answer without the options in it that are no concern. */
export function flaggedPartOf(
  field: Field,
  answers: Answers,
): string | boolean {
  const answer = answers[field.key];
  return typeof answer === 'boolean'
    ? answer
    : concernsIn(field, answer).join(', ');
}

/** Null when nothing is flagged. */
export function flagSummaryOf(
  fields: readonly Field[],
  answers: Answers,
): FlagSummary | null {
  const flagged = flaggedFields(fields, answers);
  const [field] = flagged;
  if (!field) return null;
  return {
    count: flagged.length,
    first: isWellbeingForm(fields)
      ? null
      : {label: field.label, answer: flaggedPartOf(field, answers)},
  };
}

/** What a list shows of a record's answers. Of a confidential one's, that is only how many are flagged. */
export function glanceAt(
  fields: readonly Field[],
  answers: Answers,
  isConfidential: boolean,
): {excerpt: string | null; flags: FlagSummary | null} {
  const flags = flagSummaryOf(fields, answers);
  return isConfidential
    ? {excerpt: null, flags: flags && {...flags, first: null}}
    : {excerpt: excerptOf(fields, answers), flags};
}

export interface Findings {
  /** How many of the questions that were asked could have been flagged. */
  checks: number;
  flagged: number;
  /** The flagged questions, and the answered ones that were asked because of them, in the form's order. */
  withFollowUps: Field[];
}

/** What a record leads with. Null when nothing is flagged. */
export function findingsOf(
  fields: readonly Field[],
  answers: Answers,
): Findings | null {
  const flagged = flaggedFields(fields, answers).length;
  if (flagged === 0) return null;
  const shown = shownFields(fields, answers);
  const keys = new Set<string>();
  for (const field of shown) {
    const {key, showIf} = field;
    const follows =
      showIf?.kind === 'flagged' || keys.has(showIf?.fieldKey ?? '');
    if (follows || isFlagged(field, answers[key])) keys.add(key);
  }
  return {
    checks: testableFields('flagged', shown).length,
    flagged,
    withFollowUps: shown.filter(({key}) => keys.has(key) && key in answers),
  };
}
