import * as z from 'zod';
import {LIMITS} from '../limits';
import {idSchema} from './common';

/** The query of `POST /media`. All but `orgId` are for a small copy. */
export const mediaQuerySchema = z
  .object({
    orgId: idSchema,
    /** Says that the file is a small copy, and gives the photo this key. Sending it again is harmless. */
    smallCopyOf: idSchema.optional(),
    /** These two declare the full size that is to follow. */
    fullBytes: z.coerce.number().int().min(1).max(LIMITS.photoBytes).optional(),
    fullSha256: z.hash('sha256').toLowerCase().optional(),
  })
  .superRefine((query, context) => {
    if (!query.fullBytes && !query.fullSha256) return;
    for (const name of ['smallCopyOf', 'fullBytes', 'fullSha256'] as const)
      if (!query[name])
        context.addIssue({code: 'custom', path: [name], message: 'required'});
  });
export type MediaQuery = z.infer<typeof mediaQuerySchema>;

export const mediaKeySchema = z.object({key: idSchema});

/** How far the full size of a small copy has got. It has arrived when all its bytes are `received`. */
export const fullSizeSchema = mediaKeySchema.extend({
  bytes: z.number().int(),
  sha256: z.string(),
  received: z.number().int(),
});
export type FullSize = z.infer<typeof fullSizeSchema>;

export const smallCopySchema = mediaKeySchema.extend({
  /** False once its sender has given up, or has sent none of it for a week. */
  fullSizeComing: z.boolean(),
});
export type SmallCopy = z.infer<typeof smallCopySchema>;
