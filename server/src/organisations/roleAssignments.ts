import type {Role} from '@crewline/domain';
import type {Db} from '../db/database';

interface Seat {
  orgId: string;
  memberId: string;
  unitId: string | null;
}

/** Ends the member's role on the unit, keeping its row, and starts the new one unless it is null. */
export async function assignRole(
  transaction: Db,
  seat: Seat,
  role: Role | null,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('roleAssignments')
    .set({endedAt: now})
    .where(row => row.and({...seat, endedAt: null}))
    .execute();
  if (role === null) return;
  await transaction
    .insertInto('roleAssignments')
    .values({...seat, role, startedAt: now})
    .execute();
}
