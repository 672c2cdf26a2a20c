import {inviteSchema, type Invite, type NewInvite} from '@crewline/domain';
import type {Client} from '../http/client';
import {noContent} from '../http/transport';

export interface InviteCalls {
  /** The unused ones. */
  list(): Promise<Invite[]>;
  create(invite: NewInvite): Promise<Invite>;
  resend(id: string): Promise<Invite>;
  revoke(id: string): Promise<void>;
}

export function createInviteCalls(client: Client, orgId: string): InviteCalls {
  const path = `/orgs/${orgId}/invites`;
  return {
    list: () => client.getAll(inviteSchema, path),
    create: invite => client.post(inviteSchema, path, invite),
    resend: id => client.post(inviteSchema, `${path}/${id}/resend`, {}),
    revoke: id => client.delete(noContent, `${path}/${id}`),
  };
}
