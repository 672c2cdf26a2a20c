import {administers, type Invite, type NewInvite} from '@crewline/domain';
import type {Db} from '../../db/database';
import type {Caller} from '../../http/authentication';
import {notFound, refuseFields} from '../../http/errors';
import {deleteUnusedInvites} from '../../organisations/deleteUnusedInvites';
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

/** An invite is not in the directory until it is accepted, so a pasted list of addresses reloads nothing. */
export async function sendInvite(
  services: Services,
  caller: Caller,
  invite: NewInvite,
): Promise<Invite> {
  const {chart} = caller.directory;
  requireLiveUnit(chart, invite.unitId, 'unitId');
  requireAdminOf(caller, invite.unitId);

  const existing = chart.people.find(({email}) => email === invite.email);
  if (existing && !existing.active)
    throw refuseFields({email: 'deactivated'}, 'conflict');
  if (
    existing?.roles.some(
      ({role, unitId}) => role === invite.role && unitId === invite.unitId,
    )
  )
    throw refuseFields({email: 'already_member'}, 'conflict');

  const issued = await issueInvite(
    services.db,
    caller.member.orgId,
    invite,
    services.trustedTime.bounds().latest,
  );
  return emailInvite(services, caller, issued);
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
