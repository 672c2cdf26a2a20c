import * as z from 'zod';
import {LIMITS} from '../limits';
import {cleanText} from '../text';
import {typedText} from './common';

/** Keys index plain objects, so the names that every object inherits are refused. */
export const fieldKeySchema = z
  .string()
  .max(LIMITS.name)
  .regex(/\S/, 'required')
  .refine(
    key => key === cleanText(key),
    'Holds a character that cannot be stored',
  )
  .refine(key => !(key in Object.prototype), 'This name is reserved');

export const CONDITION_KINDS = [
  'always',
  'flagged',
  'equals',
  'scaleAtMost',
  'priorityAtLeast',
] as const;

export const conditionSchema = z.object({
  kind: z.enum(CONDITION_KINDS),
  fieldKey: fieldKeySchema
    .or(z.literal(''))
    .nullable()
    .default(null)
    .overwrite(key => key || null),
  value: z
    .union(
      [typedText(LIMITS.text), z.number()],
      'Expected text or a number. A yes/no takes "yes" or "no"',
    )
    .nullable()
    .default(null),
});
export type Condition = z.infer<typeof conditionSchema>;

/** When a follow-up question is asked. It reads only the questions above it. */
export const showIfSchema = conditionSchema.extend({
  /** With no `fieldKey`: reads only the follow-up's own section, and not the whole form. */
  inSection: z.boolean().optional(),
});
export type ShowIf = z.infer<typeof showIfSchema>;
