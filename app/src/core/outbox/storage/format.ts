import {
  errorDetailsSchema,
  fieldSchema,
  prioritySchema,
} from '@crewline/domain';
import * as z from 'zod';
import {loose} from '../../../api/http/loose';

// Whatever one release stores must open in every later one. Add optional fields, or add a `v`
// with its own schema and keep reading this one.
const stored = z.object({v: z.literal(1), id: z.string()});

/** The form as it was when the draft began. */
export const formCopySchema = z.object({
  id: z.string(),
  version: z.number(),
  name: z.string(),
  description: z.string(),
  unitIds: z.array(z.string()),
  sendToUnitId: z.string().nullish(),
  defaultPriority: loose(prioritySchema),
  fields: z.array(loose(fieldSchema)),
  /** The server has said that it does not have this version. */
  isLost: z.boolean().optional(),
});
export type FormCopy = z.infer<typeof formCopySchema>;

export const draftSchema = stored.extend({
  form: formCopySchema,
  unitId: z.string(),
  /** It is the note with which this task will be marked done, and not a report. */
  taskId: z.string().optional(),
  /** By field key, as entered, so not always valid yet. Images are ids in the `FileStore`. */
  inputs: z.record(z.string(), z.unknown()),
  /** Counts the saves. */
  revision: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Draft = z.infer<typeof draftSchema>;

const attentionSchema = z.object({
  /** The server's error code, or `image_lost`. */
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()),
  details: loose(errorDetailsSchema),
  /** Images that have gone or were refused. The report can be sent without them. */
  fileIds: z.array(z.string()),
});
export type Attention = z.infer<typeof attentionSchema>;

/** What every item of the outbox has. The rest is its command's. */
export const envelopeSchema = stored.extend({
  /** Rises with each item, whatever the clock does. */
  order: z.number(),
  queuedAt: z.string(),
  attention: attentionSchema.nullable(),
});
export type Envelope = z.infer<typeof envelopeSchema>;
