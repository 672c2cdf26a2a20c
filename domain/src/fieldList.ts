import * as z from 'zod';
import {checkCondition} from './checkCondition';
import {fieldSchema, type Field} from './fields';
import {LIMITS} from './limits';
import type {Problems} from './problems';
import type {ShowIf} from './wire/conditions';

/** The questions that the follow-up at this place can read. */
export function fieldsAbove<Question extends Pick<Field, 'section'>>(
  fields: readonly Question[],
  place: number,
  {fieldKey, inSection}: Pick<ShowIf, 'fieldKey' | 'inSection'>,
): Question[] {
  let start = inSection && fieldKey === null ? place : 0;
  while (start > 0 && !fields[start]?.section) start--;
  return fields.slice(start, place);
}

/** Why the question at this place could never be asked, keyed by the part of its `showIf`: `kind`, `fieldKey` or `value`. */
export function checkShowIf(fields: readonly Field[], place: number): Problems {
  const showIf = fields[place]?.showIf;
  if (!showIf) return {};
  // A report has no priority until it arrives.
  if (showIf.kind === 'priorityAtLeast') return {kind: 'not_an_option'};
  if (fields.findIndex(({key}) => key === showIf.fieldKey) >= place)
    return {fieldKey: 'not_earlier'};
  return checkCondition(showIf, fieldsAbove(fields, place, showIf), '');
}

export const fieldListSchema = z
  .array(fieldSchema)
  .max(LIMITS.fieldsPerForm, {abort: true})
  .superRefine((fields, context) => {
    const seen = new Set<string>();
    fields.forEach(({key}, place) => {
      const report = (message: string, ...path: string[]): void =>
        context.addIssue({code: 'custom', path: [place, ...path], message});
      if (seen.has(key)) report('duplicate', 'key');
      seen.add(key);
      for (const [part, problem] of Object.entries(checkShowIf(fields, place)))
        report(problem, 'showIf', part);
    });
  });
