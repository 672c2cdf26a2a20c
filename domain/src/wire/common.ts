import * as z from 'zod';
import {LIMITS} from '../limits';
import {PRIORITIES} from '../priority';
import {isProblem, type Problem, type Problems} from '../problems';
import {cleanText, fitsLength} from '../text';

export const idSchema = z.guid().toLowerCase();
export const instantSchema = z.iso.datetime({offset: true});
export const prioritySchema = z.enum(PRIORITIES);

export const ROLES = ['worker', 'leader', 'manager', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const CHANNELS = ['email', 'sms', 'push'] as const;
export const channelSchema = z.enum(CHANNELS);
export type Channel = z.infer<typeof channelSchema>;

export const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** False for a value that a newer server has added to the list. */
export function isKnown(values: readonly string[], value: string): boolean {
  return values.includes(value);
}

/** Typed text: cleaned, trimmed and limited in code points. May be empty. */
export function typedText(limit: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .trim()
    .refine(text => fitsLength(text, limit), {
      error: 'too_long',
      params: {limit},
    })
    .meta({maxLength: limit});
}

export function requiredText(limit: number): z.ZodString {
  return typedText(limit).min(1, 'required');
}

export const nameSchema = requiredText(LIMITS.name).overwrite(name =>
  name.replace(/\s+/g, ' '),
);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .max(254, 'invalid_email')
  .regex(z.regexes.email, 'invalid_email');

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(LIMITS.pageRows).default(50),
  cursor: z.string().max(300).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> {
  return z.object({items: z.array(item), nextCursor: z.string().nullable()});
}

function problemOf(issue: z.core.$ZodIssue): Problem {
  if (isProblem(issue.message)) return issue.message;
  if (issue.code === 'too_big') {
    if (issue.origin === 'array') return 'too_many';
    return issue.origin === 'string' ? 'too_long' : 'above_max';
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'number' ? 'below_min' : 'required';
  }
  return 'invalid';
}

/** The first problem at each path, so a form and the server word a bad value alike. */
export function problemsOf(issues: readonly z.core.$ZodIssue[]): Problems {
  return Object.fromEntries(
    issues
      .map(issue => [issue.path.join('.'), problemOf(issue)] as const)
      .reverse(),
  );
}
