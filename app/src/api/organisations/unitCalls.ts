import {
  unitSchema,
  type NewUnit,
  type Unit,
  type UnitChange,
} from '@crewline/domain';
import type {Client} from '../http/client';

export interface UnitCalls {
  list(): Promise<Unit[]>;
  create(unit: NewUnit): Promise<Unit>;
  update(id: string, change: UnitChange): Promise<Unit>;
}

export function createUnitCalls(client: Client, orgId: string): UnitCalls {
  const path = `/orgs/${orgId}/units`;
  return {
    list: () => client.getAll(unitSchema, path),
    create: unit => client.post(unitSchema, path, unit),
    update: (id, change) => client.patch(unitSchema, `${path}/${id}`, change),
  };
}
