import type {Invite} from '@crewline/domain';
import type {Db} from '../db/database';

export async function deleteUnusedInvites(
  db: Db,
  filter: {orgId: string} & Partial<Pick<Invite, 'id' | 'email' | 'unitId'>>,
): Promise<void> {
  await db
    .deleteFrom('invites')
    .where(row => row.and({...filter, usedAt: null}))
    .execute();
}
