import {isDeepStrictEqual} from 'node:util';
import {
  canManageMember,
  covers,
  holdsAnyRole,
  type Member,
  type MemberChange,
} from '@crewline/domain';
import type {Db} from '../db/database';
import type {Caller} from '../http/authentication';
import {accessDenied, ApiError} from '../http/errors';
import {changeOrganisation} from './changeOrganisation';
import {deleteUnusedInvites, endUnauthorisedInvites} from './endInvites';
import {refuseLastAdmin, requireLiveUnit, requireMember} from './guards';
import {readPhone} from './phoneNumbers';
import {withPrimaryUnit} from './primaryUnit';
import {sharePhone} from './sharePhone';

/** A client may send back the whole member. Only what differs needs a right. */
function differences(shown: Member, given: MemberChange): MemberChange {
  return Object.fromEntries(
    Object.entries(given).filter(
      ([key, value]) => !isDeepStrictEqual(value, shown[key as keyof Member]),
    ),
  );
}

function checkChange(
  caller: Caller,
  member: Member,
  {active, primaryUnitId, ...profile}: MemberChange,
): void {
  const {chart} = caller.directory;
  const isSelf = member.id === caller.member.id;
  const needsAdmin =
    !isSelf || active !== undefined || primaryUnitId !== undefined;
  if (needsAdmin && !canManageMember(chart, caller.member, member))
    throw accessDenied(
      'This needs an admin of every unit where the member has a role, or had their last.',
    );
  if (!isSelf && Object.keys(profile).length > 0)
    throw accessDenied(
      'Only members themselves change their name, phone, language and opt-ins.',
    );

  if (active === false) refuseLastAdmin(chart, member.id, 'active');
  if (!primaryUnitId) return;
  requireLiveUnit(chart, primaryUnitId, 'primaryUnitId');
  if (!covers(chart, member, primaryUnitId)) {
    throw new ApiError(
      'invalid_values',
      'The member needs a role on their primary unit or above it.',
      {fields: {primaryUnitId: 'invalid'}},
    );
  }
}

function storeChange(
  db: Db,
  by: Caller,
  id: string,
  given: MemberChange,
): Promise<Member> {
  return changeOrganisation(db, by, async (transaction, caller) => {
    const {chart, organisation} = caller.directory;
    const member = requireMember(chart, id);
    const change = differences(withPrimaryUnit(chart, member), given);
    checkChange(caller, member, change);

    const phone =
      change.phone === undefined
        ? member.phone
        : readPhone(change.phone, organisation.country);
    const optIn = {...member.optIn, ...change.optIn};
    await transaction
      .updateTable('members')
      .set({...change, phone, optIn: JSON.stringify(optIn)})
      .where('id', '=', id)
      .execute();
    if (change.active === false) {
      await deleteUnusedInvites(transaction, {
        orgId: member.orgId,
        email: member.email,
      });
      if (holdsAnyRole(member, ['admin']))
        await endUnauthorisedInvites(transaction, member.orgId);
    }
    return withPrimaryUnit(chart, {...member, ...change, phone, optIn});
  });
}

export async function changeMember(
  db: Db,
  by: Caller,
  id: string,
  {phoneEverywhere, ...given}: MemberChange,
): Promise<Member> {
  const member = await storeChange(db, by, id, given);
  if (id === by.member.id && given.phone !== undefined)
    await sharePhone(db, {
      userId: by.userId,
      before: by.member.phone,
      after: member.phone,
      everywhere: phoneEverywhere,
    });
  return member;
}
