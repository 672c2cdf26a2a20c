import * as z from 'zod';
import {
  channelSchema,
  idSchema,
  instantSchema,
  languageSchema,
  nameSchema,
  roleSchema,
  typedText,
} from './common';

const chaseTime = z
  .number()
  .int()
  .min(1)
  .max(7 * 24 * 3600)
  .nullable();
/** A null time switches that priority's chase off. */
const chaseSecondsSchema = z.object({high: chaseTime, critical: chaseTime});

/** `GET` and `PATCH /orgs/{id}`. */
export const organisationSchema = z.object({
  id: idSchema,
  name: z.string(),
  timeZone: z.string(),
  country: z.string(),
  chaseSeconds: chaseSecondsSchema,
  chainChannels: z.array(channelSchema),
  /** Home leads its admins through set-up until one of them ends that. */
  settingUp: z.boolean().optional(),
  /** False when the server has no text gateway. */
  sendsTexts: z.boolean().optional(),
  createdAt: instantSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const organisationChangeSchema = z
  .object({
    name: nameSchema,
    timeZone: typedText(64),
    country: typedText(8),
    chaseSeconds: chaseSecondsSchema.partial(),
    chainChannels: z.array(channelSchema).min(1).max(3),
    settingUp: z.boolean(),
  })
  .partial();
export type OrganisationChange = z.infer<typeof organisationChangeSchema>;

export const unitSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  parentId: idSchema.nullable(),
  name: z.string(),
  archived: z.boolean(),
});
export type Unit = z.infer<typeof unitSchema>;

export const newUnitSchema = z.object({
  /** With the client's own id, sending it again adds nothing. */
  id: idSchema.optional(),
  name: nameSchema,
  parentId: idSchema.nullable().default(null),
});
export type NewUnit = z.infer<typeof newUnitSchema>;

export const unitChangeSchema = z
  .object({
    name: nameSchema,
    parentId: idSchema.nullable(),
    archived: z.boolean(),
  })
  .partial();
export type UnitChange = z.infer<typeof unitChangeSchema>;

/** A null `unitId` is the admin role above the whole tree. */
export const roleAssignmentSchema = z.object({
  unitId: idSchema.nullable(),
  role: roleSchema,
});
export type RoleAssignment = z.infer<typeof roleAssignmentSchema>;

export const roleChangeSchema = z.object({role: roleSchema});

export const optInSchema = z.object({
  email: z.boolean(),
  sms: z.boolean(),
  push: z.boolean(),
});
export type OptIn = z.infer<typeof optInSchema>;

/** As typed. The server reads it with the organisation's country. Blank or null is no number. */
export const typedPhoneSchema = typedText(40).nullable();

/**
 * `GET /contacts`: the active leaders, managers and admins above and within my units. With the
 * units it lets a device say offline who will read a report, who to call and who a hop would tell.
 */
export const contactSchema = z.object({
  id: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  active: z.boolean(),
  roles: z.array(roleAssignmentSchema),
});
export type Contact = z.infer<typeof contactSchema>;

export const memberSchema = contactSchema.extend({
  orgId: idSchema,
  authUserId: idSchema,
  email: z.string(),
  language: languageSchema,
  optIn: optInSchema,
  primaryUnitId: idSchema.nullable(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberChangeSchema = z
  .object({
    name: nameSchema,
    phone: typedPhoneSchema,
    /** Whether my other organisations get `phone` too. By default, those that had the number it replaces do. */
    phoneEverywhere: z.boolean(),
    language: languageSchema,
    optIn: optInSchema.partial(),
    active: z.boolean(),
    /** Null goes back to the unit of the oldest role. */
    primaryUnitId: idSchema.nullable(),
  })
  .partial();
export type MemberChange = z.infer<typeof memberChangeSchema>;
