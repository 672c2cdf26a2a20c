import * as z from 'zod';
import {withPlainDigits} from '../entry/digits';
import {LIMITS} from '../limits';
import {
  emailSchema,
  idSchema,
  instantSchema,
  languageSchema,
  nameSchema,
  roleSchema,
} from './common';
import {
  optInSchema,
  roleAssignmentSchema,
  typedPhoneSchema,
} from './organisations';

const typedPassword = z.string().min(1, 'required').max(LIMITS.passwordMax);
const newPassword = z
  .string()
  .min(LIMITS.passwordMin, 'password_too_short')
  .max(LIMITS.passwordMax);
const oneTimeCode = z
  .string()
  .max(40)
  .overwrite(code => withPlainDigits(code).replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .min(1, 'required');

export const tokensSchema = z.object({
  accessToken: z.string().min(1),
  refreshToken: z.string().min(1),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const loginSchema = z.object({
  email: emailSchema,
  password: typedPassword,
});
export const codeRequestSchema = z.object({email: emailSchema});
export const codeVerifySchema = z.object({
  email: emailSchema,
  code: oneTimeCode,
});
export const logoutSchema = z.object({
  refreshToken: z.string().min(1).max(200),
});
export const refreshSchema = logoutSchema.extend({
  /** The same on every refresh from one device, so that a request of its own that arrives late is not taken for a copy. */
  deviceId: z.string().max(200).optional(),
});
export type Refresh = z.infer<typeof refreshSchema>;

/** `PUT /me/password` → 204. Needs the current password or a fresh one-time code. */
export const passwordChangeSchema = z.object({
  password: newPassword,
  currentPassword: typedPassword.optional(),
  code: oneTimeCode.optional(),
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const membershipSchema = z.object({
  orgId: idSchema,
  orgName: z.string(),
  memberId: idSchema,
  name: z.string(),
  phone: z.string().nullable(),
  language: languageSchema,
  optIn: optInSchema,
  primaryUnitId: idSchema.nullable(),
  roles: z.array(roleAssignmentSchema),
});
export type Membership = z.infer<typeof membershipSchema>;

const formerMembershipSchema = membershipSchema.pick({
  orgId: true,
  orgName: true,
  memberId: true,
  name: true,
});
export type FormerMembership = z.infer<typeof formerMembershipSchema>;

/** `GET /me` */
export const meSchema = z.object({
  email: z.string(),
  hasPassword: z.boolean(),
  /** Active ones only. */
  memberships: z.array(membershipSchema),
  /** Deactivated ones, if any. A device may still hold their unsent reports. */
  formerMemberships: z.array(formerMembershipSchema).optional(),
});
export type Me = z.infer<typeof meSchema>;

export const newInviteSchema = z
  .object({
    email: emailSchema,
    role: roleSchema,
    /** Null only for an admin of the whole organisation. */
    unitId: idSchema.nullable(),
  })
  .refine(({role, unitId}) => unitId !== null || role === 'admin', {
    path: ['unitId'],
    error: 'required',
  });
export type NewInvite = z.infer<typeof newInviteSchema>;

/**
 * Under an organisation: `GET /invites` (unused ones), `POST /invites`, `POST /invites/{id}/resend`
 * and `DELETE /invites/{id}`. The code travels by email only.
 */
export const inviteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  email: z.string(),
  role: roleSchema,
  unitId: idSchema.nullable(),
  /** The mail server has taken the invite's email. */
  emailed: z.boolean(),
  /** The email is still in the queue. When it is neither, tell the admin, and offer Resend. */
  sending: z.boolean().default(false),
  /** Its sender no longer runs its unit, so it cannot be accepted until another admin resends it. */
  ended: z.boolean().default(false),
  expiresAt: instantSchema,
  usedAt: instantSchema.nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePreviewSchema = z.object({
  email: z.string(),
  orgName: z.string(),
  role: roleSchema,
  unitName: z.string().nullable(),
  hasAccount: z.boolean(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const inviteAcceptanceSchema = z.object({
  name: nameSchema,
  phone: typedPhoneSchema.optional(),
  /** As in a member's change. */
  phoneEverywhere: z.boolean().optional(),
  password: newPassword.optional(),
  language: languageSchema.optional(),
});
export type InviteAcceptance = z.infer<typeof inviteAcceptanceSchema>;
