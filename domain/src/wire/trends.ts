import * as z from 'zod';
import {idSchema, prioritySchema} from './common';
import {submissionFiltersSchema} from './submissions';

/** Without dates: the last 12 weeks. */
export const trendsQuerySchema = submissionFiltersSchema.pick({
  unitId: true,
  templateId: true,
  from: true,
  to: true,
});
export type TrendsQuery = z.infer<typeof trendsQuerySchema>;

/** The longest range: 53 weeks. */
export const TRENDS_MOST_DAYS = 371;

/** A week's wellbeing average is hidden when fewer people than this answered. */
export const WELLBEING_MIN_PEOPLE = 5;

const count = z.number().int();
/** Largest first. */
const namedCounts = z.array(z.object({id: idSchema, name: z.string(), count}));

/** `GET /trends`, for managers and admins. Counts by origin unit, without withdrawn records. */
export const trendsSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  total: count,
  /** Every week of the range, named by its Monday. */
  weeks: z.array(
    z.object({week: z.iso.date(), count, wellbeing: z.number().nullable()}),
  ),
  byTemplate: namedCounts,
  byUnit: namedCounts,
  byPriority: z.array(z.object({priority: prioritySchema, count})),
  /** Open now, whenever they arrived. */
  backlog: z.object({open: count, waiting: count}),
  medianSecondsToAcknowledge: z.number().nullable(),
  medianSecondsToClose: z.number().nullable(),
});
export type Trends = z.infer<typeof trendsSchema>;
