import * as z from 'zod';
import {LIMITS} from '../limits';
import {STATUSES} from '../status';
import {TASK_ACTIONS, TASK_STATES} from '../tasks';
import {
  idSchema,
  instantSchema,
  pageQuerySchema,
  prioritySchema,
  requiredText,
  roleSchema,
  typedText,
} from './common';
import {smallCopySchema} from './media';
import {MOST_CHECKED} from './recovery';

/** A day in the organisation's time zone. A past one is taken, since the request may have waited for a signal. */
const dueOnSchema = z.iso
  .date()
  .refine(day => day >= '2000', 'below_min')
  .refine(day => day < '2100', 'above_max');

/** `PUT /submissions/{id}/tasks/{taskId}` */
export const newTaskSchema = z.object({
  text: requiredText(LIMITS.text),
  ownerId: idSchema,
  dueOn: dueOnSchema,
});
export type NewTask = z.infer<typeof newTaskSchema>;

/** `POST /tasks/{id}/events` */
export const taskChangeSchema = z
  .object({
    id: idSchema,
    action: z.enum(TASK_ACTIONS),
    /** The task's owner reads it. */
    note: typedText(LIMITS.longText).nullish(),
    photoKeys: z.array(idSchema).max(LIMITS.photosPerTaskEvent).optional(),
    ownerId: idSchema.nullish(),
    dueOn: dueOnSchema.nullish(),
    /** The task's `updatedAt` as the person saw it. */
    seenAt: instantSchema.nullish(),
  })
  .refine(change => change.action !== 'reassign' || change.ownerId, {
    path: ['ownerId'],
    error: 'required',
  })
  .refine(change => change.action !== 'redate' || change.dueOn, {
    path: ['dueOn'],
    error: 'required',
  });
export type TaskChange = z.infer<typeof taskChangeSchema>;

/** A row of `GET /tasks`. */
export const taskSchema = z.object({
  id: idSchema,
  text: z.string(),
  state: z.enum(TASK_STATES),
  dueOn: z.iso.date(),
  ownerId: idSchema,
  ownerName: z.string(),
  /** Who added it, or last gave it to someone else. */
  givenById: idSchema,
  givenByName: z.string(),
  /** Where its record was written. */
  unitId: idSchema,
  unitName: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** Null for someone who cannot read the record. */
  record: z
    .object({
      id: idSchema,
      number: z.int().nullish(),
      templateName: z.string(),
      confidential: z.boolean(),
      priority: prioritySchema,
      status: z.enum(STATUSES),
      unitId: idSchema,
    })
    .nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const taskEventSchema = z.object({
  /** That of `add` is the task's own. */
  id: idSchema,
  /** `return`: its owner was deactivated, and it passed to someone who answers for the record. */
  action: z.enum(['add', ...TASK_ACTIONS, 'return']),
  /** Null for `return`, and for the `cancel` that follows a record's withdrawal. */
  byMemberId: idSchema.nullable(),
  byName: z.string().nullable(),
  at: instantSchema,
  note: z.string().nullable(),
  photoKeys: z.array(z.string()),
  /** These three are the task's, after the event. */
  ownerId: idSchema,
  ownerName: z.string(),
  dueOn: z.iso.date(),
  /** The task had moved on by the time it arrived. It changed nothing, and is kept for its note and photos. */
  late: z.boolean(),
});
export type TaskEvent = z.infer<typeof taskEventSchema>;

/** `GET /tasks/{id}`, and the answer to adding or changing a task. */
export const taskDetailSchema = taskSchema.extend({
  /** Oldest first. */
  events: z.array(taskEventSchema),
  /** Its photos whose full size has not arrived. */
  smallCopies: z.array(smallCopySchema),
});
export type TaskDetail = z.infer<typeof taskDetailSchema>;

export const TASK_VIEWS = ['mine', 'open', 'overdue'] as const;
export type TaskView = (typeof TASK_VIEWS)[number];

/** Every view holds open tasks only, the earliest day first. */
export const taskFiltersSchema = z.object({
  view: z.enum(TASK_VIEWS).default('mine'),
  /** With its descendants. */
  unitId: idSchema.optional(),
});
export type TaskFilters = z.infer<typeof taskFiltersSchema>;

export const taskQuerySchema = taskFiltersSchema.extend(pageQuerySchema.shape);
export type TaskQuery = z.infer<typeof taskQuerySchema>;

/** `GET /task-owners` */
export const taskOwnerQuerySchema = z.object({
  /** Words of the name, in any order, case and accents. */
  q: typedText(LIMITS.name).default(''),
  /** The people nearest to this unit come first. By default, to my own. */
  unitId: idSchema.optional(),
  limit: pageQuerySchema.shape.limit,
});
export type TaskOwnerQuery = z.infer<typeof taskOwnerQuerySchema>;

/** An active member, with no more than it takes to choose the right one. */
export const taskOwnerSchema = z.object({
  id: idSchema,
  name: z.string(),
  unitName: z.string().nullable(),
  role: roleSchema.nullable(),
  /** Only where the rest would not tell two people apart. */
  email: z.string().nullable(),
});
export type TaskOwner = z.infer<typeof taskOwnerSchema>;

/** `POST /tasks/check`: changes that I made. That which added a task has the task's own id. */
export const taskCheckSchema = z.object({
  ids: z.array(idSchema).max(MOST_CHECKED),
});
export const taskCheckResultSchema = z.object({missing: z.array(idSchema)});
