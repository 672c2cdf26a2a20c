import {
  memberSchema,
  type Member,
  type MemberChange,
  type RoleAssignment,
} from '@crewline/domain';
import type {Client} from '../http/client';

export interface MemberCalls {
  list(): Promise<Member[]>;
  update(id: string, change: MemberChange): Promise<Member>;
  setRole(id: string, assignment: RoleAssignment): Promise<Member>;
  /** A null unit is the admin role above the tree. */
  removeRole(id: string, unitId: string | null): Promise<Member>;
}

export function createMemberCalls(client: Client, orgId: string): MemberCalls {
  const path = `/orgs/${orgId}/members`;
  const rolePath = (id: string, unitId: string | null): string =>
    `${path}/${id}/roles/${unitId ?? 'organisation'}`;
  return {
    list: () => client.getAll(memberSchema, path),
    update: (id, change) => client.patch(memberSchema, `${path}/${id}`, change),
    setRole: (id, {unitId, role}) =>
      client.put(memberSchema, rolePath(id, unitId), {role}),
    removeRole: (id, unitId) =>
      client.delete(memberSchema, rolePath(id, unitId)),
  };
}
