import * as z from 'zod';
import {LIMITS} from './limits';
import type {Problem} from './problems';
import {cleanText} from './text';
import {requiredText} from './wire/common';

export const FIELD_TYPES = [
  'text',
  'longText',
  'number',
  'yesNo',
  'singleChoice',
  'multiChoice',
  'date',
  'time',
  'dateTime',
  'photo',
  'location',
  'signature',
  'scale',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export function hasOptions(type: FieldType): boolean {
  return type === 'singleChoice' || type === 'multiChoice';
}

export function hasWheel(type: FieldType): boolean {
  return type === 'date' || type === 'time' || type === 'dateTime';
}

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

export const fieldSchema = z
  .object({
    key: fieldKeySchema,
    label: requiredText(LIMITS.label),
    type: z.enum(FIELD_TYPES),
    required: z.boolean().default(false),
    options: z
      .array(requiredText(LIMITS.label))
      .max(LIMITS.optionsPerField)
      .default([]),
    /** One for each option, which it keeps when it is reworded. Left out, an option's id is its text. */
    optionIds: z
      .array(requiredText(2 * LIMITS.label))
      .max(LIMITS.optionsPerField)
      .optional(),
    min: z.number().nullable().default(null),
    max: z.number().nullable().default(null),
    dateInput: z.enum(['inline', 'popup']).default('popup'),
  })
  .superRefine(({type, options, min, max}, context) => {
    const report = (path: string, message: Problem): void =>
      context.addIssue({code: 'custom', path: [path], message});
    if (hasOptions(type) && options.length === 0)
      report('options', 'options_required');
    if (new Set(options).size < options.length) report('options', 'duplicate');
    if (min !== null && max !== null && min > max)
      report('min', 'min_above_max');
  });
export type Field = z.infer<typeof fieldSchema>;
export type FieldInput = z.input<typeof fieldSchema>;

/**
 * Tells two sets of questions apart, since a restored server gives a lost version's number out again.
 * It is FNV-1a over what a person reads. Released apps send it, so it can never change.
 */
export function fingerprintOf(fields: readonly Field[]): string {
  const text = JSON.stringify(
    fields.map(({key, type, label, options}) => [key, type, label, options]),
  );
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16);
}

export const fieldListSchema = z
  .array(fieldSchema)
  .max(LIMITS.fieldsPerForm)
  .superRefine((fields, context) => {
    const seen = new Set<string>();
    fields.forEach(({key}, index) => {
      if (seen.has(key))
        context.addIssue({
          code: 'custom',
          path: [index, 'key'],
          message: 'duplicate',
        });
      seen.add(key);
    });
  });
