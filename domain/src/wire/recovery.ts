import * as z from 'zod';
import {idSchema, instantSchema} from './common';

/** The most reports that one check names. */
export const MOST_CHECKED = 1000;

/** Stands for which of my records the server had between two times, and which of those were withdrawn. */
export const checkpointSchema = z.object({
  fromMs: z.int().min(0).max(1e14),
  toMs: z.int().min(0).max(1e14),
  digest: z.string().max(64),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** `POST /submissions/check` */
export const sentCheckSchema = z.object({
  /** Reports of mine that the checkpoint does not stand for. */
  ids: z.array(idSchema).max(MOST_CHECKED),
  checkpoint: checkpointSchema.nullish(),
});
export type SentCheck = z.infer<typeof sentCheckSchema>;

export const sentCheckResultSchema = z.object({
  /** The checkpoint no longer holds, and nothing else was looked at. Ask without it, naming every report. */
  changed: z.boolean(),
  missing: z.array(idSchema),
  withdrawn: z.array(idSchema),
  /** Stands for the named reports that are there, and for all that the given one stood for. */
  checkpoint: checkpointSchema.nullable(),
});
export type SentCheckResult = z.infer<typeof sentCheckResultSchema>;

/** A row of `GET /refused-reports`, for admins: a deactivated member tried to send this. */
export const refusedReportSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  /** Null when the server does not know the form. */
  templateName: z.string().nullable(),
  refusedAt: instantSchema,
});
export type RefusedReport = z.infer<typeof refusedReportSchema>;
