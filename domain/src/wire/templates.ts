import * as z from 'zod';
import {fieldListSchema} from '../fields';
import {LIMITS} from '../limits';
import type {Problems} from '../problems';
import {newAlertRuleSchema} from './alerts';
import {
  idSchema,
  instantSchema,
  nameSchema,
  prioritySchema,
  typedText,
} from './common';

export const templateContentSchema = z.object({
  name: nameSchema,
  description: typedText(LIMITS.comment),
  unitIds: z
    .array(idSchema)
    .max(2000)
    .overwrite(ids => [...new Set(ids)]),
  defaultPriority: prioritySchema,
  fields: fieldListSchema,
});
export type TemplateContent = z.infer<typeof templateContentSchema>;

const {shape} = templateContentSchema;
export const newTemplateSchema = templateContentSchema.extend({
  description: shape.description.default(''),
  unitIds: shape.unitIds.default([]),
  defaultPriority: shape.defaultPriority.default('low'),
  fields: shape.fields.default([]),
});
export type NewTemplate = z.input<typeof newTemplateSchema>;

/** `POST /templates`. The form and its first alert rules are added together, or not at all. */
export const templateWithRulesSchema = newTemplateSchema.extend({
  /** With the client's own id, sending it again adds nothing. */
  id: idSchema.optional(),
  alertRules: z
    .array(newAlertRuleSchema.omit({id: true, templateId: true}))
    .max(20)
    .default([]),
});
export type TemplateWithRules = z.infer<typeof templateWithRulesSchema>;

export const templateChangeSchema = templateContentSchema.partial();
export type TemplateChange = z.infer<typeof templateChangeSchema>;

/**
 * `GET /templates` gives the published forms that reach my units, and to an admin also the draft
 * and archived ones in their scope. The content is the live version's, or before the first
 * Publish (version 0) the draft's.
 */
export const templateSchema = templateContentSchema.extend({
  id: idSchema,
  orgId: idSchema,
  status: z.enum(['draft', 'published', 'archived']),
  version: z.number().int(),
  updatedAt: instantSchema,
  /** For admins: edits saved since the live version. */
  unpublished: templateContentSchema.nullable(),
});
export type Template = z.infer<typeof templateSchema>;

/** A draft may be empty. A published form must reach someone and ask something. */
export function publishProblems({fields, unitIds}: TemplateContent): Problems {
  const problems: Problems = {};
  if (fields.length === 0) problems.fields = 'required';
  if (unitIds.length === 0) problems.unitIds = 'required';
  return problems;
}

export const publishSchema = z.object({
  /** Rules named by a `breaks_rules` refusal that the admin confirms the new version does not need. */
  confirmRuleIds: z.array(idSchema).max(LIMITS.pageRows).default([]),
});
