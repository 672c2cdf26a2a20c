import * as z from 'zod';
import {FIELD_TYPES, fieldKeySchema} from '../fields';
import {LIMITS} from '../limits';
import {STATUSES} from '../status';
import {
  channelSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  prioritySchema,
  roleSchema,
  typedText,
} from './common';

export const CONDITION_KINDS = [
  'always',
  'equals',
  'scaleAtMost',
  'priorityAtLeast',
] as const;

export const conditionSchema = z.object({
  kind: z.enum(CONDITION_KINDS),
  fieldKey: fieldKeySchema
    .or(z.literal(''))
    .nullable()
    .default(null)
    .overwrite(key => key || null),
  value: z
    .union(
      [typedText(LIMITS.text), z.number()],
      'Expected text or a number. A yes/no takes "yes" or "no"',
    )
    .nullable()
    .default(null),
});
export type Condition = z.infer<typeof conditionSchema>;

const ruleContentSchema = z.object({
  templateId: idSchema.nullable(),
  condition: conditionSchema,
  /** The question's latest wording. On any form, it says which of the questions that share the key is meant. */
  fieldLabel: typedText(LIMITS.label).nullable().optional(),
  priority: prioritySchema,
  channels: z.array(channelSchema).max(3),
  recipientMemberIds: z.array(idSchema).max(LIMITS.pageRows),
  recipientRoles: z.array(roleSchema).max(4),
  active: z.boolean(),
});
export type AlertRuleContent = z.infer<typeof ruleContentSchema>;

const {shape} = ruleContentSchema;
export const newAlertRuleSchema = ruleContentSchema.extend({
  /** With the client's own id, sending it again adds nothing. */
  id: idSchema.optional(),
  templateId: shape.templateId.default(null),
  recipientMemberIds: shape.recipientMemberIds.default([]),
  recipientRoles: shape.recipientRoles.default([]),
  active: shape.active.default(true),
});
export type NewAlertRule = z.input<typeof newAlertRuleSchema>;

export const alertRuleChangeSchema = ruleContentSchema.partial();

export const alertRuleSchema = ruleContentSchema.extend({
  id: idSchema,
  orgId: idSchema,
  /** Kept by the server: each form that asks the rule's question, and the options that it tests there. */
  follows: z
    .array(
      z.object({
        templateId: idSchema,
        type: z.enum(FIELD_TYPES),
        optionIds: z.array(z.string()),
      }),
    )
    .optional(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

/** Why people are told: the report arrived, was escalated, still waits, or is overdue. */
export const occasionKindSchema = z.enum([
  'arrival',
  'hop',
  'chase',
  'reminder',
]);
export type OccasionKind = z.infer<typeof occasionKindSchema>;

export const deliveryStateSchema = z.enum([
  'pending',
  'sent',
  'failed',
  'read',
]);
export type DeliveryState = z.infer<typeof deliveryStateSchema>;

/** `lastError` as a code that screens can translate and group by. */
export const failureCauseSchema = z.enum([
  'channel_not_set_up',
  'no_phone',
  'no_device',
  'device_away',
  'member_deactivated',
  'refused',
  'unreachable',
  'timed_out',
]);
export type FailureCause = z.infer<typeof failureCauseSchema>;

export const deliverySchema = z.object({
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
  kind: occasionKindSchema,
  /** Null when it falls to the admins. */
  unitName: z.string().nullable(),
  memberNames: z.array(z.string()),
});
export type NextAlert = z.infer<typeof nextAlertSchema>;

/** A row of `GET /alerts`. `POST /alerts/read` marks my alerts on one submission as read. */
export const alertSchema = z.object({
  id: z.string(),
  submissionId: idSchema,
  kind: occasionKindSchema,
  priority: prioritySchema,
  templateName: z.string(),
  /** Where the record was: for a hop, the unit that it came from. */
  unitName: z.string(),
  at: instantSchema,
  read: z.boolean(),
  /** These three describe the record as it now stands. */
  status: z.enum(STATUSES),
  waiting: z.boolean(),
  /** Null also for someone who cannot read the record. */
  handlerName: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertQuerySchema = pageQuerySchema.extend({
  /** `unacknowledged`: my newest alert on each record that still waits. */
  view: z.enum(['unacknowledged', 'all']).optional(),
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
});
export type ChannelStatus = z.infer<typeof channelStatusSchema>;

/** The answer to `POST /channels/{channel}/test`, which sends the admin a test message. */
export const channelTestSchema = z.object({
  sent: z.boolean(),
  cause: failureCauseSchema.nullable(),
  lastError: z.string().nullable(),
});
export type ChannelTest = z.infer<typeof channelTestSchema>;
