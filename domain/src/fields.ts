import * as z from 'zod';
import {LIMITS} from './limits';
import type {Problem} from './problems';
import {findOption} from './text';
import {requiredText, typedText} from './wire/common';
import {fieldKeySchema, showIfSchema} from './wire/conditions';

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

const YES_NO = ['yes', 'no'] as const;

/** What `flagged` may list. Empty for a question whose answers cannot be flagged. */
export function flaggableAnswers(field: {
  type: FieldType;
  options: readonly string[];
}): readonly string[] {
  if (field.type === 'yesNo') return YES_NO;
  return hasOptions(field.type) ? field.options : [];
}

const optionListSchema = z
  .array(requiredText(LIMITS.label))
  .max(LIMITS.optionsPerField);

/** A single answer may be given bare, and is kept as a list of one. */
const flaggedSchema = z
  .union([optionListSchema, requiredText(LIMITS.label)])
  .overwrite(given => [given].flat()) as z.ZodType<string[], string[] | string>;

export const fieldSchema = z
  .object({
    key: fieldKeySchema,
    label: requiredText(LIMITS.label),
    type: z.enum(FIELD_TYPES),
    required: z.boolean().default(false),
    options: optionListSchema.default([]),
    /** One for each option, which it keeps when it is reworded. Left out, an option's id is its text. */
    optionIds: z
      .array(requiredText(2 * LIMITS.label))
      .max(LIMITS.optionsPerField)
      .optional(),
    min: z.number().nullable().default(null),
    max: z.number().nullable().default(null),
    dateInput: z.enum(['inline', 'popup']).default('popup'),
    /** A heading that starts at this field. */
    section: typedText(LIMITS.name).optional(),
    /** Shown under that heading. */
    sectionHelp: typedText(LIMITS.label).optional(),
    help: typedText(LIMITS.label).optional(),
    /** The options, or `yes` or `no`, that are a concern. */
    flagged: flaggedSchema.optional(),
    /** Shown while the answer is flagged. */
    advice: typedText(LIMITS.label).optional(),
    showIf: showIfSchema.optional(),
  })
  .overwrite(field => {
    if (!field.flagged || field.flagged.length > LIMITS.optionsPerField)
      return field;
    const offered = flaggableAnswers(field);
    const meant = field.flagged.map(one => findOption(offered, one) ?? one);
    return {...field, flagged: [...new Set(meant)]};
  })
  .superRefine(({type, options, min, max, flagged}, context) => {
    const report = (path: string, message: Problem): void =>
      context.addIssue({code: 'custom', path: [path], message});
    if (hasOptions(type) && options.length === 0)
      report('options', 'options_required');
    if (new Set(options).size < options.length) report('options', 'duplicate');
    if (min !== null && max !== null && min > max)
      report('min', 'min_above_max');
    const offered = new Set(flaggableAnswers({type, options}));
    if (flagged?.some(answer => !offered.has(answer)))
      report('flagged', offered.size > 0 ? 'not_an_option' : 'cannot_flag');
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
