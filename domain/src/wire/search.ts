import * as z from 'zod';
import {pageOf} from './common';
import {submissionSchema} from './submissions';

/** In UTF-16 units, as `slice` takes them. */
const textRangeSchema = z.object({start: z.int(), end: z.int()});
export type TextRange = z.infer<typeof textRangeSchema>;

/** A line of plain text from a record, and where the words that were searched for stand in it. */
export const searchMatchSchema = z.object({
  source: z.enum(['answer', 'comment', 'note', 'task']),
  text: z.string(),
  ranges: z.array(textRangeSchema),
});
export type SearchMatch = z.infer<typeof searchMatchSchema>;

/** `GET /submissions`. Only a search has the last two. */
export const submissionPageSchema = pageOf(submissionSchema).extend({
  /** By record id. There is none for a wellbeing record, or one found only by its number, form or author. */
  matches: z.record(z.string(), searchMatchSchema).optional(),
  /** Older records are still being indexed after an upgrade, so some may be missing. */
  indexing: z.boolean().optional(),
});
export type SubmissionPage = z.infer<typeof submissionPageSchema>;
