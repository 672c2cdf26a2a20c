import type {Invite} from '@crewline/domain';
import type {Db} from '../db/database';

export type InviteFilter = Pick<Invite, 'orgId'> &
  Partial<Pick<Invite, 'id' | 'email' | 'unitId'>>;

export async function deleteUnusedInvites(
  db: Db,
  filter: InviteFilter,
): Promise<void> {
  await db
    .deleteFrom('invites')
    .where(row => row.and({...filter, usedAt: null}))
    .execute();
}
