import type {
  FormerMembership,
  Me,
  Membership,
  PasswordChange,
} from '@crewline/domain';
import type {Db} from '../db/database';
import {ApiError, refuseFields} from '../http/errors';
import {withPrimaryUnit} from '../organisations/primaryUnit';
import type {Services} from '../services';
import type {SignIn} from './accessTokens';
import {endCodes, withCode} from './oneTimeCodes';
import {hashPassword, withPassword} from './passwords';
import {endOtherSessions} from './sessions';

async function readAccount(
  db: Db,
  userId: string,
): Promise<Omit<Me, 'memberships'>> {
  const {email, passwordHash} = await db
    .selectFrom('users')
    .select(['email', 'passwordHash'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {email, hasPassword: passwordHash !== null};
}

export async function readMe(
  {db, directories}: Services,
  userId: string,
): Promise<Me> {
  const organisations = await db
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .select(['orgId', 'organisations.name as orgName', 'revision'])
    .where('userId', '=', userId)
    .orderBy('organisations.name')
    .execute();

  const memberships: Membership[] = [];
  const former: FormerMembership[] = [];
  for (const {orgId, orgName, revision} of organisations) {
    const directory = await directories.at(orgId, revision);
    const member = directory.memberOfUser(userId);
    if (member?.active)
      memberships.push({
        ...withPrimaryUnit(directory.chart, member),
        orgName,
        memberId: member.id,
      });
    else if (member)
      former.push({orgId, orgName, memberId: member.id, name: member.name});
  }
  return {
    ...(await readAccount(db, userId)),
    memberships,
    formerMemberships: former.length > 0 ? former : undefined,
  };
}

export async function changePassword(
  services: Services,
  signIn: SignIn,
  {password, currentPassword, code}: PasswordChange,
): Promise<void> {
  const {email} = await readAccount(services.db, signIn.userId);

  async function store(transaction: Db): Promise<void> {
    const passwordHash = await hashPassword(password);
    await transaction
      .updateTable('users')
      .set({passwordHash})
      .where('id', '=', signIn.userId)
      .execute();
    await endOtherSessions(transaction, signIn);
    await endCodes(transaction, email);
  }

  if (code) return withCode(services, {email, code}, store);
  if (!currentPassword)
    throw new ApiError(
      'invalid_values',
      'Give your current password or a fresh one-time code.',
      {fields: {currentPassword: 'required'}},
    );
  const refusal = refuseFields(
    {currentPassword: 'incorrect'},
    'bad_credentials',
  );
  return withPassword(
    services,
    {email, password: currentPassword},
    refusal,
    store,
  );
}
