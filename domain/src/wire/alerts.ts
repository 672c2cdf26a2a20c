import * as z from 'zod';
import {FIELD_TYPES} from '../fields';
import {LIMITS} from '../limits';
import {
  channelSchema,
  idSchema,
  prioritySchema,
  roleSchema,
  typedText,
} from './common';
import {conditionSchema} from './conditions';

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
