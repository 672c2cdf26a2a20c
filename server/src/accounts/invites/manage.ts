import {
  administers,
  outranks,
  type Invite,
  type NewInvite,
} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {notFound, refuseFields} from '../../http/errors';
import {betweenChanges} from '../../organisations/changeOrganisation';
import {deleteUnusedInvites} from '../../organisations/endInvites';
import {requireAdminOf, requireLiveUnit} from '../../organisations/guards';
import type {Services} from '../../services';
import {emailInvite} from './mail';
import {findUnusedInvites, issueInvite} from './queries';

export async function listInvites(
  db: Db,
  {member, directory}: Caller,
): Promise<Invite[]> {
  const invites = await findUnusedInvites(db, {orgId: member.orgId});
  return invites.filter(({unitId}) =>
    administers(directory.chart, member, unitId),
  );
}

/** The invite as it can be made. A member keeps a higher role, so that is the one that it names. */
function checkInvite(caller: Caller, invite: NewInvite): NewInvite {
  const {chart} = caller.directory;
  requireLiveUnit(chart, invite.unitId, 'unitId');
  requireAdminOf(caller, invite.unitId);

  const existing = chart.people.find(({email}) => email === invite.email);
  if (existing && !existing.active)
    throw refuseFields({email: 'deactivated'}, 'conflict');
  const held = existing?.roles.find(({unitId}) => unitId === invite.unitId);
  if (held?.role === invite.role)
    throw refuseFields({email: 'already_member'}, 'conflict');
  return held && outranks(held.role, invite.role)
    ? {...invite, ...held}
    : invite;
}

/** An invite is not in the directory until it is accepted, so a pasted list of addresses reloads nothing. */
export async function sendInvite(
  services: Services,
  admin: Caller,
  invite: NewInvite,
): Promise<Invite> {
  const issued = await betweenChanges(
    services.db,
    admin,
    (transaction, caller) =>
      issueInvite(
        transaction,
        caller.member.orgId,
        {...checkInvite(caller, invite), senderId: caller.member.id},
        services.trustedTime.bounds().latest,
      ),
  );
  return emailInvite(services, admin, issued);
}

async function inviteInScope(
  db: Db,
  caller: Caller,
  id: string,
): Promise<Invite> {
  const [invite] = await findUnusedInvites(db, {
    orgId: caller.member.orgId,
    id,
  });
  if (!invite) throw notFound('unused invite');
  requireAdminOf(caller, invite.unitId);
  return invite;
}

export async function resendInvite(
  services: Services,
  caller: Caller,
  id: string,
): Promise<Invite> {
  return sendInvite(
    services,
    caller,
    await inviteInScope(services.db, caller, id),
  );
}

export async function revokeInvite(
  db: Db,
  caller: Caller,
  id: string,
): Promise<void> {
  const {orgId} = await inviteInScope(db, caller, id);
  await deleteUnusedInvites(db, {orgId, id});
}
