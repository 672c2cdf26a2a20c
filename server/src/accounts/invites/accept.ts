import {outranks, type InviteAcceptance, type Tokens} from '@crewline/domain';
import type {Db} from '../../db/database';
import {accessDenied, ApiError} from '../../http/errors';
import {inNextRevision} from '../../organisations/changeOrganisation';
import {readPhone} from '../../organisations/phoneNumbers';
import {assignRole} from '../../organisations/roleAssignments';
import {sharePhone} from '../../organisations/sharePhone';
import type {Services} from '../../services';
import type {SignIn} from '../accessTokens';
import {languageOf} from '../languageOf';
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
  invite: OpenInvite,
  userId: string,
  {name, phone, language}: InviteAcceptance,
  now: Date,
): Promise<void> {
  const {id, orgId, email, unitId, role} = invite;
  const member = await transaction
    .insertInto('members')
    .values({
      orgId,
      userId,
      primaryUnitId: unitId,
      name,
      phone,
      // The one that is given is only the device's, so a language that the person has comes first.
      language: (await languageOf(transaction, email)) ?? language,
    })
    .onConflict(conflict =>
      conflict.columns(['orgId', 'userId']).doUpdateSet({name, phone}),
    )
    .returning(['id', 'active'])
    .executeTakeFirstOrThrow();
  if (!member.active)
    throw accessDenied(
      'Your membership is deactivated. Ask an admin to reactivate it.',
    );
  const seat = {orgId, memberId: member.id, unitId};
  const held = await transaction
    .selectFrom('roleAssignments')
    .select('role')
    .where(row => row.and({...seat, endedAt: null}))
    .executeTakeFirst();
  if (!held || outranks(role, held.role))
    await assignRole(transaction, seat, role, now);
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
    country,
    userId: accountId,
  } = await openInvite(services.db, code, now);
  const signIn = accountId
    ? requireSignInAs(services, accountId, accessToken)
    : null;
  // A member who accepts a further role and leaves the number blank keeps the one they have.
  const phone = readPhone(acceptance.phone ?? null, country) ?? undefined;
  const passwordHash =
    !signIn && acceptance.password
      ? await hashPassword(acceptance.password)
      : null;

  const tokens = await inNextRevision(services.db, orgId, async transaction => {
    // Read again under the lock, so that of two requests with one code, one wins.
    const invite = await openInvite(transaction, code, now);
    const userId =
      signIn?.userId ??
      (await createUser(transaction, {email, passwordHash, createdAt: now}));
    await join(transaction, invite, userId, {...acceptance, phone}, now);
    return signIn
      ? continueSession(services, transaction, signIn.sessionId)
      : startSession(services, transaction, userId);
  });
  if (signIn && phone && acceptance.phoneEverywhere)
    await sharePhone(services.db, {
      userId: signIn.userId,
      before: null,
      after: phone,
      everywhere: true,
    });
  return tokens;
}
