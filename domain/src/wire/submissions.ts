import * as z from 'zod';
import {positionSchema, type Answers} from '../answers';
import {fieldSchema} from '../fields';
import {flagSummarySchema} from '../findings';
import {LIMITS} from '../limits';
import {ACTIONS, SHOWN_STATUSES, STATUSES} from '../status';
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  prioritySchema,
  requiredText,
  typedText,
} from './common';
import {
  deliverySchema,
  exactDeliverySchema,
  deliveryStateSchema,
  nextAlertSchema,
  reassignmentSchema,
} from './deliveries';
import {smallCopySchema} from './media';
import {taskDetailSchema} from './tasks';

const statusSchema = z.enum(STATUSES);
const rawAnswersSchema = z.record(z.string(), z.unknown());
/** Answers that `checkAnswers` has passed. Their shape depends on the form. */
export const answersSchema = rawAnswersSchema as z.ZodType as z.ZodType<
  Answers,
  Answers
>;

export const newSubmissionSchema = z.object({
  orgId: idSchema,
  templateId: idSchema,
  templateVersion: z.int32().min(1),
  /** `fingerprintOf` the questions that were answered. */
  fingerprint: z.string().max(64).nullish(),
  unitId: idSchema,
  /** The one unit that its author was told it would go to. The report is refused if it cannot go there. */
  sendToUnitId: idSchema.nullish(),
  answers: rawAnswersSchema,
  /** When the draft was started. */
  createdAt: instantSchema,
  /** When Submit was tapped. */
  filledAt: instantSchema,
  /** The device's clock as it sends. */
  deviceNow: instantSchema,
  /** The device is unsure of the times above, even if its clock is right by now. */
  clockSuspect: z.boolean().optional(),
});
export type NewSubmission = z.infer<typeof newSubmissionSchema>;

/** A list row, and the answer to `PUT /submissions/{id}`. */
export const submissionSchema = z.object({
  id: idSchema,
  /** Rises within the organisation. A queued report has none, nor has an old record until an upgrade reaches it. */
  number: z.int().nullish(),
  orgId: idSchema,
  templateId: idSchema,
  templateVersion: z.number().int(),
  templateName: z.string(),
  /** It was sent to its form's `sendToUnitId`. Keep its name and words from passers-by. */
  confidential: z.boolean().default(false),
  unitId: idSchema,
  unitName: z.string(),
  originUnitId: idSchema,
  originUnitName: z.string(),
  authorId: idSchema,
  authorName: z.string(),
  answers: answersSchema,
  excerpt: z.string().nullable(),
  /** Null or left out when no answer is flagged. */
  flags: flagSummarySchema.nullish(),
  location: positionSchema.nullable(),
  photoKeys: z.array(z.string()),
  priority: prioritySchema,
  status: statusSchema,
  /** A `submitted` record that does not wait is a clean check that filed itself. */
  waiting: z.boolean(),
  waitingSince: instantSchema.nullable(),
  /** Everyone on the path who can be reached has been, and it still waits. */
  overdue: z.boolean(),
  /** Who acknowledged, took or closed it. Null while it waits. */
  handlerId: idSchema.nullable(),
  handlerName: z.string().nullable(),
  openTasks: z.number().int().optional(),
  /** The device's clock was over 5 minutes out. */
  clockSuspect: z.boolean(),
  createdAt: instantSchema,
  filledAt: instantSchema,
  submittedAt: instantSchema,
  updatedAt: instantSchema,
});
export type Submission = z.infer<typeof submissionSchema>;

export const statusEventSchema = z.object({
  id: idSchema,
  submissionId: idSchema,
  action: z.enum(['submit', ...ACTIONS]),
  from: z.enum(['queued', ...STATUSES]),
  to: statusSchema,
  byMemberId: idSchema,
  byName: z.string(),
  at: instantSchema,
  note: z.string().nullable(),
  /** Set on a hop. */
  fromUnitId: idSchema.nullable(),
  toUnitId: idSchema.nullable(),
  /** The record's priority after the event. */
  priority: prioritySchema,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const commentSchema = z.object({
  id: idSchema,
  submissionId: idSchema,
  authorId: idSchema,
  authorName: z.string(),
  text: z.string(),
  at: instantSchema,
  /** Its writer had not seen the change of status that it came after. */
  late: z.boolean().default(false),
});
export type Comment = z.infer<typeof commentSchema>;

/** `GET /submissions/{id}`, and the answer to `POST /submissions/{id}/events`. Lists are oldest first. */
export const submissionDetailSchema = submissionSchema.extend({
  fields: z.array(fieldSchema),
  events: z.array(statusEventSchema),
  comments: z.array(commentSchema),
  tasks: z.array(taskDetailSchema).optional(),
  deliveries: z.array(deliverySchema),
  /** Messages that were planned and rightly never sent. Each `cause` says why. */
  skipped: z.array(exactDeliverySchema.omit({state: true})).default([]),
  /** Messages that told of a comment, a reply or its closing, sent or not. */
  news: z
    .array(
      exactDeliverySchema.extend({
        state: z.enum([...deliveryStateSchema.options, 'skipped']),
      }),
    )
    .default([]),
  reassignments: z.array(reassignmentSchema).default([]),
  nextAlert: nextAlertSchema.nullable(),
  /** Its photos whose full size has not arrived. */
  smallCopies: z.array(smallCopySchema).default([]),
  /** Its author has been deactivated. */
  authorHasLeft: z.boolean().default(false),
  authorContact: z.object({email: z.string(), phone: z.string().nullable()}),
});
export type SubmissionDetail = z.infer<typeof submissionDetailSchema>;

/** The record's `updatedAt` as the person saw it. */
const seenAtSchema = instantSchema.nullish();

export const newEventSchema = z
  .object({
    id: idSchema,
    action: z.enum(ACTIONS),
    note: typedText(LIMITS.comment).nullish(),
    /** The unit that held the record when the person chose to escalate. */
    fromUnitId: idSchema.optional(),
    /** Where to escalate it, for someone whose own role is at or above its unit's parent. By default, that parent. */
    toUnitId: idSchema.nullish(),
    /** Who had the record when the person chose to take it. Null if it was waiting. */
    fromHandlerId: idSchema.nullish(),
    seenAt: seenAtSchema,
  })
  .refine(event => event.action !== 'escalate' || event.fromUnitId, {
    path: ['fromUnitId'],
    error: 'required',
  });
export type NewEvent = z.infer<typeof newEventSchema>;

/** Answered with the comment. */
export const newCommentSchema = z.object({
  id: idSchema,
  text: requiredText(LIMITS.comment),
  seenAt: seenAtSchema,
});
export type NewComment = z.infer<typeof newCommentSchema>;

/** ISO has a year 0, and PostgreSQL does not. */
const daySchema = z.iso.date().refine(day => day >= '1000', 'below_min');

const flagSchema = z.enum(['true', 'false']);

export const submissionFiltersSchema = z
  .object({
    /** `needsAction` waits for me. `open` is what someone has and has not closed. */
    view: z.enum(['needsAction', 'open', 'all']),
    /** `unresolved` waits, or someone has it. */
    stage: z.enum(['waiting', 'unresolved']),
    /** Words, the author's name or the number. */
    q: typedText(LIMITS.search),
    /** `filed` is the part of `submitted` that does not wait. */
    status: z.enum(SHOWN_STATUSES),
    templateId: idSchema,
    /** With its descendants: records that came from there, or are held there now. */
    unitId: idSchema,
    /** Records that came from that very unit. */
    originUnitId: idSchema,
    authorId: idSchema,
    handlerId: idSchema,
    priority: prioritySchema,
    /** High or critical. */
    serious: flagSchema,
    /** Clean checks that filed themselves, and that nobody has acted on. */
    filed: flagSchema,
    /** What Trends counts, or the part of it behind a median or an average. `unitId` then goes by origin. */
    counted: z.enum(['reports', 'responded', 'closed', 'wellbeing']),
    /** Whole days of `submittedAt` in the organisation's time zone, both included. */
    from: daySchema,
    to: daySchema,
  })
  .partial();
export type SubmissionFilters = z.infer<typeof submissionFiltersSchema>;

export const submissionQuerySchema = submissionFiltersSchema.extend(
  pageQuerySchema.shape,
);

/** Counts stop here, and screens show "99+". */
export const COUNT_CAP = 100;

/** `GET /alerts/count`: my unacknowledged alerts. */
export const countSchema = z.object({count: z.number().int()});

/** `GET /submissions/count`, where `count` is my "Needs action". */
export const recordCountsSchema = countSchema.extend({
  /** `stage=unresolved&serious=true` */
  seriousUnresolved: z.int().default(0),
  /** `stage=waiting&serious=true` */
  seriousWaiting: z.int().default(0),
  /** `status=filed&from=` the day below */
  filedToday: z.int().default(0),
  /** In the organisation's time zone. */
  today: z.iso.date().optional(),
});
export type RecordCounts = z.infer<typeof recordCountsSchema>;
