import * as z from 'zod';
import {idSchema, prioritySchema} from './common';

export const clientMessageSchema = z.discriminatedUnion('type', [
  /** Opens the connection. Sent again on the same socket, it renews the token. */
  z.object({
    type: z.literal('hello'),
    accessToken: z.string().max(2000),
    orgId: idSchema,
    pushToken: z
      .string()
      .regex(/^[\x21-\x7e]{1,200}$/)
      .nullish(),
  }),
  z.object({type: z.literal('ping')}),
  z.object({type: z.literal('push.received'), deliveryId: idSchema}),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const pushMessageSchema = z.object({
  type: z.literal('push'),
  deliveryId: idSchema,
  orgId: idSchema,
  /** Null unless it is about one record. */
  submissionId: idSchema.nullable(),
  /** The task that it is about. Null on a reminder of several things, which opens Tasks. */
  taskId: idSchema.nullish(),
  priority: prioritySchema,
  title: z.string(),
  body: z.string(),
  /** It tells of a late comment, and asks for no response. */
  isComment: z.boolean().optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** Sent to everyone who may read the record. `submission.alerts`: its deliveries or its chase moved on. `submission.media`: its `smallCopies` changed. */
export const RECORD_EVENTS = [
  'submission.created',
  'submission.status',
  'submission.comment',
  'submission.alerts',
  'submission.media',
  'submission.tasks',
] as const;
export type RecordEvent = (typeof RECORD_EVENTS)[number];

/** While it stays the same, so do the organisation's settings, units, members, forms and rules. It has no order. */
const revision = z.string().optional();

export const serverMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('ready'), revision}),
  z.object({type: z.literal('pong')}),
  z.object({type: z.enum(RECORD_EVENTS), submissionId: idSchema}),
  /** Sent to the member who was alerted. */
  z.object({type: z.literal('alert.delivered'), submissionId: idSchema}),
  /** Sent to its owner, to whoever had it until this change, and to the readers of its record. */
  z.object({type: z.literal('task.changed'), taskId: idSchema}),
  /** Units, roles, forms or settings changed, and with them perhaps what I may read. */
  z.object({type: z.literal('organisation.changed'), revision}),
  /** Events may have been missed. */
  z.object({type: z.literal('refetch')}),
  pushMessageSchema,
]);
export type ServerMessage = z.infer<typeof serverMessageSchema>;

/** Why the server closed a socket. */
export const LIVE_CLOSE = {
  stopping: 1001,
  tryAgain: 1013,
  malformed: 4400,
  unauthenticated: 4401,
  accessDenied: 4403,
} as const;
