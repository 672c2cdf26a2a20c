import type {Contact} from '@crewline/domain';
import type {PlannedInvite} from '../../../lib/invites/planInvites';

/** Those whom Send would invite, as they will be once they accept. */
export function inviteesOf(rows: readonly PlannedInvite[]): Contact[] {
  return rows.flatMap(row => {
    if (row.kind !== 'ready') return [];
    const {email, role, unitId} = row.invite;
    const name = row.person.name || email;
    return {
      id: email,
      name,
      phone: null,
      active: true,
      roles: [{role, unitId}],
    };
  });
}
