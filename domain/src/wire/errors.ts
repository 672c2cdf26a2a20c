import * as z from 'zod';
import {alertRuleSchema} from './alerts';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUS = {
  malformed: 400,
  bad_credentials: 400,
  bad_code: 400,
  unauthenticated: 401,
  /** The invited address has an account: sign in as it, then accept. */
  sign_in_required: 401,
  access_denied: 403,
  not_found: 404,
  conflict: 409,
  /** This id already holds other content. */
  id_taken: 409,
  /** Someone else acted first. `details` names them. */
  already_handled: 409,
  /** The record is at the top of the tree. */
  no_parent_unit: 409,
  /** Publishing would break active alert rules. `details` names them. */
  breaks_rules: 409,
  last_admin: 409,
  invite_used: 409,
  invite_expired: 409,
  /** The record holds all the comments that it can, or all that it can from this member. */
  comments_full: 409,
  /** The record has changed hands too often to be taken over again, or the task has been changed too often. */
  history_full: 409,
  /** The record holds all the tasks that it can. */
  tasks_full: 409,
  /** The record closes once its tasks are done or cancelled. */
  tasks_open: 409,
  /** After an upgrade, a search cannot be exported until older records are indexed. */
  indexing: 409,
  too_large: 413,
  unsupported_media: 415,
  invalid_answers: 422,
  invalid_values: 422,
  /** Upload the images of the named fields again. */
  media_missing: 422,
  /** The parts did not make up the declared image, and were dropped. */
  wrong_image: 422,
  too_many_tries: 429,
  /** Too much is under way or waiting. Nothing was done. */
  busy: 429,
  /** The member has uploaded all that they may for now. */
  upload_limit: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorDetailsSchema = z.object({
  /** With `already_handled`. */
  actedFirst: z
    .object({byName: z.string(), action: z.string(), at: z.string()})
    .optional(),
  /** With `already_handled`: the action's note has joined the history, marked as late. */
  noteAdded: z.boolean().optional(),
  /** With `access_denied`, for a deactivated member. `adminsTold`: they can see that this report was refused. */
  deactivated: z.object({adminsTold: z.boolean()}).optional(),
  /** With a 429 that ends at a known time. The `Retry-After` header says the same. */
  retryAfterSeconds: z.number().optional(),
  /** With `too_many_tries`: which limit was met, such as `wrongPassword`, `wrongCode` or `codeRequest`. */
  limit: z.string().optional(),
  /** With `breaks_rules`. */
  ruleIds: z.array(z.string()).optional(),
  /** The same rules whole, since the admin of one unit cannot list them. */
  rules: z.array(alertRuleSchema).optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

// Codes are plain strings here, so an older app still reads a newer server's refusal.
export const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    details: errorDetailsSchema.optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
