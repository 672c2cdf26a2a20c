import type {Invite, NewInvite} from '@crewline/domain';
import {sql} from 'kysely';
import {isQueued} from '../../alerts/queue/accountMail';
import {secondsAfter} from '../../clock';
import type {Db} from '../../db/database';
import {ApiError} from '../../http/errors';
import type {InviteFilter} from '../../organisations/endInvites';
import {hashInviteCode, newInviteCode} from './codes';

export const INVITE_DAYS = 14;

const COLUMNS = [
  'id',
  'orgId',
  'email',
  'role',
  'unitId',
  'emailed',
  'ended',
  'expiresAt',
  'usedAt',
  isQueued(sql`code_hash`).as('sending'),
] as const;

export interface IssuedInvite {
  invite: Invite;
  code: string;
}

/** An address has one unused invite for a unit. Issuing it again replaces its role, code, sender and expiry. */
export async function issueInvite(
  db: Db,
  orgId: string,
  {email, role, unitId, senderId}: NewInvite & {senderId?: string},
  now: Date,
): Promise<IssuedInvite> {
  const code = newInviteCode();
  const fresh = {
    role,
    codeHash: hashInviteCode(code),
    emailed: false,
    senderId: senderId ?? null,
    ended: false,
    expiresAt: secondsAfter(now, INVITE_DAYS * 24 * 3600),
  };
  const invite = await db
    .insertInto('invites')
    .values({orgId, email, unitId, ...fresh})
    .onConflict(conflict =>
      conflict
        .columns(['orgId', 'email', 'unitId'])
        .where('usedAt', 'is', null)
        .doUpdateSet(fresh),
    )
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  return {invite, code};
}

export function findUnusedInvites(
  db: Db,
  filter: InviteFilter,
): Promise<Invite[]> {
  return db
    .selectFrom('invites')
    .select(COLUMNS)
    .where(row => row.and({...filter, usedAt: null}))
    .orderBy('email')
    .orderBy('id')
    .execute();
}

export interface OpenInvite extends Omit<Invite, 'sending'> {
  orgName: string;
  country: string;
  unitName: string | null;
  /** The account that the address already has. */
  userId: string | null;
}

/** Refuses a code that cannot be accepted. In a transaction, the invite stays locked. */
export async function openInvite(
  db: Db,
  code: string,
  now: Date,
): Promise<OpenInvite> {
  const invite = await db
    .selectFrom('invites')
    .innerJoin('organisations', 'organisations.id', 'invites.orgId')
    .leftJoin('units', 'units.id', 'invites.unitId')
    .leftJoin('users', 'users.email', 'invites.email')
    .selectAll('invites')
    .select([
      'organisations.name as orgName',
      'country',
      'units.name as unitName',
      'users.id as userId',
    ])
    .where('codeHash', '=', hashInviteCode(code))
    .forUpdate('invites')
    .executeTakeFirst();
  if (!invite)
    throw new ApiError(
      'not_found',
      'No invite has this code. It may be mistyped, revoked or replaced by a newer one.',
    );
  if (invite.usedAt)
    throw new ApiError(
      'invite_used',
      'This invite has been used. Sign in instead.',
    );
  if (invite.ended || new Date(invite.expiresAt) <= now)
    throw new ApiError(
      'invite_expired',
      'This invite has expired. Ask your admin to send it again.',
    );
  return invite;
}
