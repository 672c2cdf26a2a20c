import * as z from 'zod';
import {STATUSES} from '../status';
import {
  channelSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  prioritySchema,
} from './common';

/** The record's handler may no longer act on it, or its site is no longer under the unit where it waited. */
const REASSIGNMENT_KINDS = ['released', 'moved'] as const;

/** Why a record had to wait anew, with nobody acting on it. */
export const reassignmentSchema = z.object({
  kind: z.enum(REASSIGNMENT_KINDS),
  at: instantSchema,
  /** Who had it. */
  memberName: z.string().nullable(),
  fromUnitName: z.string(),
  toUnitName: z.string(),
  /** Its cause was older than an upgrade, so nobody was alerted. */
  inherited: z.boolean().optional(),
});
export type Reassignment = z.infer<typeof reassignmentSchema>;

/** What asks for no response: someone commented on your report or closed it, or its author replied to you. */
export const NEWS_KINDS = ['comment', 'closed', 'reply'] as const;
export type NewsKind = (typeof NEWS_KINDS)[number];

export function isNews(kind: string | undefined): kind is NewsKind {
  return NEWS_KINDS.some(news => news === kind);
}

/** Why people are told. A `retry` is a new round, between steps, for those whom an outage kept from hearing. */
export const occasionKindSchema = z.enum([
  'arrival',
  'hop',
  'chase',
  'reminder',
  'retry',
  ...REASSIGNMENT_KINDS,
  'lateComment',
  ...NEWS_KINDS,
]);
export type OccasionKind = z.infer<typeof occasionKindSchema>;

export const deliveryStateSchema = z.enum([
  'pending',
  'sent',
  'failed',
  'read',
]);
export type DeliveryState = z.infer<typeof deliveryStateSchema>;
export type StoredDeliveryState = DeliveryState | 'skipped';

/** Why a message was rightly never sent. */
const SKIP_CAUSES = [
  'no_device',
  'opted_out',
  'not_needed',
  'replaced',
] as const;

/** `lastError` as a code that screens can translate and group by. */
export const failureCauseSchema = z.enum([
  'channel_not_set_up',
  'no_phone',
  'device_away',
  'member_deactivated',
  'refused',
  'unreachable',
  'timed_out',
  'deferred',
  'tls',
  'no_carrier',
  'undeliverable',
  ...SKIP_CAUSES,
]);
export type FailureCause = z.infer<typeof failureCauseSchema>;

export function isFailure(
  cause: FailureCause,
): cause is Exclude<FailureCause, (typeof SKIP_CAUSES)[number]> {
  return SKIP_CAUSES.every(skip => skip !== cause);
}

/**
 * The first release's app cannot read a reply, even a receipt, with a `kind` or `cause` that it does not know.
 * So those two keep to its values, and `exactKind` and `exactCause` have the rest.
 */
const broadKindSchema = occasionKindSchema.extract([
  'arrival',
  'hop',
  'chase',
  'reminder',
]);
const broadCauseSchema = failureCauseSchema.extract([
  'channel_not_set_up',
  'no_phone',
  'no_device',
  'device_away',
  'member_deactivated',
  'refused',
  'unreachable',
  'timed_out',
]);

export const exactDeliverySchema = z.object({
  id: idSchema,
  ruleId: idSchema.nullable(),
  submissionId: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  /** Counts up within a submission. Deliveries that share it went out together. */
  occasion: z.number().int(),
  kind: occasionKindSchema,
  channel: channelSchema,
  priority: prioritySchema,
  state: deliveryStateSchema,
  attempts: z.number().int(),
  cause: failureCauseSchema.nullable(),
  lastError: z.string().nullable(),
  at: instantSchema,
  sentAt: instantSchema.nullable(),
  /** When the carrier reported that a text had reached the phone. */
  deliveredAt: instantSchema.nullable().default(null),
});
export type ExactDelivery = z.infer<typeof exactDeliverySchema>;

export const deliverySchema = exactDeliverySchema.extend({
  kind: broadKindSchema,
  exactKind: occasionKindSchema.optional(),
  cause: broadCauseSchema.nullable(),
  exactCause: failureCauseSchema.nullish(),
});
export type Delivery = z.infer<typeof deliverySchema>;

export const deliveryQuerySchema = pageQuerySchema.extend({
  state: deliveryStateSchema.optional(),
  submissionId: idSchema.optional(),
});
export type DeliveryQuery = z.infer<typeof deliveryQuerySchema>;

/** Who is told next, and when, unless someone responds first. */
export const nextAlertSchema = z.object({
  at: instantSchema,
  kind: broadKindSchema,
  /** Null when it falls to the admins. */
  unitName: z.string().nullable(),
  memberNames: z.array(z.string()),
});
export type NextAlert = z.infer<typeof nextAlertSchema>;

/** A row of `GET /alerts`. `POST /alerts/read` marks my alerts on one submission as read. */
export const alertSchema = z.object({
  id: z.string(),
  submissionId: idSchema,
  /** The record's. */
  number: z.int().nullish(),
  kind: broadKindSchema,
  exactKind: occasionKindSchema.optional(),
  priority: prioritySchema,
  /** For a confidential record, "Confidential report" in the member's language. */
  templateName: z.string(),
  /** Where the record was: for a hop, the unit that it came from. */
  unitName: z.string(),
  at: instantSchema,
  read: z.boolean(),
  /** The rest describe the record as it now stands. */
  status: z.enum(STATUSES),
  waiting: z.boolean(),
  overdue: z.boolean().default(false),
  /** Null also for someone who cannot read the record. */
  handlerName: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertQuerySchema = pageQuerySchema.extend({
  /** `unacknowledged`: my newest alert on each record that still waits. `news`: what I have not read of comments, replies and closings. `pending`: both. */
  view: z.enum(['unacknowledged', 'news', 'pending', 'all']).optional(),
});
export type AlertQuery = z.infer<typeof alertQuerySchema>;

/** Answered with `{count}`, the alerts that were unread. */
export const alertsReadSchema = z.object({submissionId: idSchema});

/** A row of `GET /deliveries/failures`, for admins. */
export const failureGroupSchema = z.object({
  memberId: idSchema,
  memberName: z.string(),
  channel: channelSchema,
  cause: failureCauseSchema,
  lastError: z.string(),
  /** Stops at `COUNT_CAP`. */
  count: z.number().int(),
  latestAt: instantSchema,
  /** The newest five that the admin may read. */
  records: z
    .array(
      z.object({
        id: idSchema,
        number: z.int().nullish(),
        templateName: z.string(),
        unitName: z.string(),
        submittedAt: instantSchema,
      }),
    )
    .default([]),
});
export type FailureGroup = z.infer<typeof failureGroupSchema>;

/** Names a group for `POST /deliveries/resend` and `POST /deliveries/dismiss`. Both answer `{count}`. */
export const failureGroupKeySchema = failureGroupSchema.pick({
  memberId: true,
  channel: true,
  cause: true,
});
export type FailureGroupKey = z.infer<typeof failureGroupKeySchema>;

/** A row of `GET /channels`, for admins. */
export const channelStatusSchema = z.object({
  channel: channelSchema,
  setUp: z.boolean(),
  /** Set from a fault of the mail server or gateway until a message gets through. */
  fault: z
    .object({
      since: instantSchema,
      cause: failureCauseSchema,
      lastError: z.string(),
    })
    .nullable()
    .default(null),
});
export type ChannelStatus = z.infer<typeof channelStatusSchema>;

/** The answer to `POST /channels/{channel}/test`, which sends the admin a test message. */
export const channelTestSchema = z.object({
  sent: z.boolean(),
  cause: failureCauseSchema.nullable(),
  lastError: z.string().nullable(),
});
export type ChannelTest = z.infer<typeof channelTestSchema>;

/** A row of `GET /members/{id}/held`, for admins. */
export const heldRecordsSchema = z.object({
  unitId: idSchema,
  count: z.number().int(),
});
