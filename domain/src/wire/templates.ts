import * as z from 'zod';
import {fieldListSchema} from '../fieldList';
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

export const FORM_ICONS = [
  'form',
  'checklist',
  'injury',
  'hazard',
  'nearMiss',
  'wellbeing',
  'timer',
  'site',
  'vehicle',
  'tool',
  'fire',
  'environment',
] as const;
export type FormIcon = (typeof FORM_ICONS)[number];

export const templateContentSchema = z.object({
  name: nameSchema,
  description: typedText(LIMITS.comment),
  unitIds: z
    .array(idSchema)
    .max(2000)
    .overwrite(ids => [...new Set(ids)]),
  defaultPriority: prioritySchema,
  fields: fieldListSchema,
  icon: z.enum(FORM_ICONS).optional(),
  /** A low or medium report with nothing flagged and no matching rule waits for nobody. */
  filesItself: z.boolean().optional(),
  /** The unit that its reports go straight to. Null for the unit that they come from. */
  sendToUnitId: idSchema.nullable().optional(),
});
export type TemplateContent = z.infer<typeof templateContentSchema>;

/** With every setting spelt out, since a stored form may be older than some of them. */
export function contentOf(form: TemplateContent): TemplateContent {
  const {name, description, unitIds, defaultPriority, fields} = form;
  const {icon = 'form', filesItself = false, sendToUnitId = null} = form;
  return {
    name,
    description,
    unitIds,
    defaultPriority,
    fields,
    icon,
    filesItself,
    sendToUnitId,
  };
}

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
    .max(LIMITS.rulesWithForm)
    .default([]),
});
export type TemplateWithRules = z.infer<typeof templateWithRulesSchema>;

/** The form's `updatedAt` as the admin saw it. If it has changed since, the answer is `conflict`. */
const seenAt = instantSchema.optional();

export const templateChangeSchema = templateContentSchema
  .partial()
  .extend({seenAt});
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

/** What the next Publish would hold. */
export function latestContent(form: Template): TemplateContent {
  return contentOf(form.unpublished ?? form);
}

/** A row of `GET /templates/names`: a form that my records may be on, even if nobody can fill it now. */
export const templateNameSchema = z.object({
  id: idSchema,
  name: z.string(),
  archived: z.boolean(),
  /** The live version's. It and `everSentTo` are left out unless some version has been confidential. */
  sendToUnitId: idSchema.nullish(),
  /** Every version's `sendToUnitId`, whether or not a report went there. */
  everSentTo: z.array(idSchema).optional(),
});
export type TemplateName = z.infer<typeof templateNameSchema>;

/** A draft may be empty. A published form must reach someone and ask something. */
export function publishProblems({fields, unitIds}: TemplateContent): Problems {
  const problems: Problems = {};
  if (fields.length === 0) problems.fields = 'required';
  if (unitIds.length === 0) problems.unitIds = 'required';
  return problems;
}

export const publishSchema = z.object({
  seenAt,
  /** Rules named by a `breaks_rules` refusal that the admin confirms the new version does not need. */
  confirmRuleIds: z.array(idSchema).max(LIMITS.pageRows).default([]),
});
export type Publishing = z.infer<typeof publishSchema>;
