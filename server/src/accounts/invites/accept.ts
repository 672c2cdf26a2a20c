import type {InviteAcceptance, Tokens} from '@crewline/domain';
import type {Db} from '../../db/database';
import {accessDenied, ApiError} from '../../http/errors';
import {inNextRevision} from '../../organisations/changeOrganisation';
import {readPhone} from '../../organisations/regional';
import {assignRole} from '../../organisations/roleAssignments';
import type {Services} from '../../services';
import type {SignIn} from '../accessTokens';
import {hashPassword} from '../passwords';
import {continueSession, startSession} from '../sessions';
import {openInvite, type OpenInvite} from './queries';

function signInRequired(): ApiError {
  return new ApiError(
    'sign_in_required',
    'This address already has an account. Sign in with it, then accept the invite.',
  );
}

/** An invite must not open an account that has records in other organisations. */
function requireSignInAs(
  {accessTokens}: Services,
  userId: string,
  accessToken: string,
): SignIn {
  const signIn = accessToken ? accessTokens.verify(accessToken) : undefined;
  if (signIn?.userId !== userId) throw signInRequired();
  return signIn;
}

async function createUser(
  transaction: Db,
  user: {email: string; passwordHash: string | null; createdAt: Date},
): Promise<string> {
  // Another invite to the same address may have been accepted a moment ago.
  const {id} = await transaction
    .insertInto('users')
    .values(user)
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(signInRequired);
  return id;
}

async function join(
  transaction: Db,
  {id, orgId, unitId, role, country}: OpenInvite,
  userId: string,
  {name, phone, language}: InviteAcceptance,
  now: Date,
): Promise<void> {
  // A member who accepts a further role and leaves the number blank keeps the one they have.
  const profile = {
    name,
    language,
    phone: readPhone(phone ?? null, country) ?? undefined,
  };
  const member = await transaction
    .insertInto('members')
    .values({orgId, userId, primaryUnitId: unitId, ...profile})
    .onConflict(conflict =>
      conflict.columns(['orgId', 'userId']).doUpdateSet(profile),
    )
    .returning(['id', 'active'])
    .executeTakeFirstOrThrow();
  if (!member.active)
    throw accessDenied(
      'Your membership is deactivated. Ask an admin to reactivate it.',
    );
  await assignRole(
    transaction,
    {orgId, memberId: member.id, unitId},
    role,
    now,
  );
  await transaction
    .updateTable('invites')
    .set({usedAt: now})
    .where('id', '=', id)
    .execute();
}

/** `accessToken` is empty when nobody is signed in. */
export async function acceptInvite(
  services: Services,
  code: string,
  acceptance: InviteAcceptance,
  accessToken: string,
): Promise<Tokens> {
  const now = services.clock.now();
  const {
    orgId,
    email,
    userId: accountId,
  } = await openInvite(services.db, code, now);
  const signIn = accountId
    ? requireSignInAs(services, accountId, accessToken)
    : null;
  const passwordHash =
    !signIn && acceptance.password
      ? await hashPassword(acceptance.password)
      : null;

  return inNextRevision(services.db, orgId, async transaction => {
    // Read again under the lock, so that of two requests with one code, one wins.
    const invite = await openInvite(transaction, code, now);
    const userId =
      signIn?.userId ??
      (await createUser(transaction, {email, passwordHash, createdAt: now}));
    await join(transaction, invite, userId, acceptance, now);
    return signIn
      ? continueSession(services, transaction, signIn.sessionId)
      : startSession(services, transaction, userId);
  });
}
