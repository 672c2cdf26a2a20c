import {administers, type Invite} from '@crewline/domain';
import type {Db} from '../db/database';
import {readDirectory} from './directory';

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

/** An invite rests on its sender's right to give that role. Call this in any change that may have taken such a right away. */
export async function endUnauthorisedInvites(
  transaction: Db,
  orgId: string,
): Promise<void> {
  const open = await transaction
    .selectFrom('invites')
    .select(['id', 'unitId', 'senderId'])
    .where(row => row.and({orgId, usedAt: null, ended: false}))
    .execute();
  if (open.length === 0) return;

  const {chart} = await readDirectory(transaction, orgId);
  const ids = open.flatMap(({id, unitId, senderId}) => {
    const sender = senderId && chart.person(senderId);
    return !sender || (sender.active && administers(chart, sender, unitId))
      ? []
      : id;
  });
  await transaction
    .updateTable('invites')
    .set({ended: true})
    .where(row => row('id', '=', row.fn.any(row.val(ids))))
    .execute();
}
