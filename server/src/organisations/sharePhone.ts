import type {Db} from '../db/database';
import {inNextRevision} from './changeOrganisation';

export interface PhoneChange {
  userId: string;
  before: string | null;
  after: string | null;
  /** Undefined means wherever the old number was. */
  everywhere: boolean | undefined;
}

/** Gives a person's new number to the other organisations that they are active in, so that none goes on texting the old one. */
export async function sharePhone(
  db: Db,
  {userId, before, after, everywhere}: PhoneChange,
): Promise<void> {
  const memberships = await db
    .selectFrom('members')
    .select(['id', 'orgId', 'phone'])
    .where('userId', '=', userId)
    .where('active', '=', true)
    .execute();
  for (const {id, orgId, phone} of memberships) {
    const isWanted = everywhere ?? (phone !== null && phone === before);
    if (!isWanted || phone === after) continue;
    // One at a time, since two changes that each locked several organisations could deadlock.
    await inNextRevision(db, orgId, transaction =>
      transaction
        .updateTable('members')
        .set({phone: after})
        .where('id', '=', id)
        .execute(),
    );
  }
}
