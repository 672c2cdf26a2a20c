import type {Role} from './wire/common';
import type {Contact, RoleAssignment, Unit} from './wire/organisations';

export interface RoleHolder {
  id: string;
  roles: readonly RoleAssignment[];
}

/** Today's unit tree with the people on it. The server builds it from every member, the app from its contacts. */
export interface OrgChart<Person extends Contact = Contact> {
  units: readonly Unit[];
  people: readonly Person[];
  unit(id: string): Unit | undefined;
  person(id: string): Person | undefined;
  /** Null gives the top units. */
  childrenOf(id: string | null): readonly Unit[];
  /** The unit, then each ancestor. Empty for an unknown unit. */
  pathUp(id: string): readonly Unit[];
  /** The unit and its descendants, parents first. Null gives the whole tree. */
  subtree(id: string | null): Unit[];
  /** Active people with one of these roles, or else with any, on exactly this unit. Null is the organisation itself. */
  holders(unitId: string | null, roles?: readonly Role[]): Person[];
}

function append<Key, Value>(
  groups: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

export function createOrgChart<Person extends Contact>(
  units: readonly Unit[],
  people: readonly Person[],
): OrgChart<Person> {
  const unitsById = new Map(units.map(unit => [unit.id, unit]));
  const peopleById = new Map(people.map(person => [person.id, person]));
  const children = new Map<string | null, Unit[]>();
  const seats = new Map<string | null, {person: Person; role: Role}[]>();
  // Kept apart, so finding a unit's leaders never walks past its thousands of workers.
  const seniorSeats: typeof seats = new Map();
  const paths = new Map<string, readonly Unit[]>();

  for (const unit of units) append(children, unit.parentId, unit);
  for (const person of people.filter(({active}) => active)) {
    for (const {unitId, role} of person.roles) {
      append(seats, unitId, {person, role});
      if (role !== 'worker') append(seniorSeats, unitId, {person, role});
    }
  }

  function childrenOf(id: string | null): readonly Unit[] {
    return children.get(id) ?? [];
  }

  function pathUp(id: string): readonly Unit[] {
    const unit = unitsById.get(id);
    if (!unit) return [];
    let path = paths.get(id);
    if (!path) {
      path = [unit, ...(unit.parentId === null ? [] : pathUp(unit.parentId))];
      paths.set(id, path);
    }
    return path;
  }

  function subtree(id: string | null): Unit[] {
    const self = id === null ? undefined : unitsById.get(id);
    const below = childrenOf(id).flatMap(child => subtree(child.id));
    return self ? [self, ...below] : below;
  }

  return {
    units,
    people,
    unit: id => unitsById.get(id),
    person: id => peopleById.get(id),
    childrenOf,
    pathUp,
    subtree,
    holders: (unitId, roles) =>
      (
        (!roles || roles.includes('worker') ? seats : seniorSeats).get(
          unitId,
        ) ?? []
      )
        .filter(seat => !roles || roles.includes(seat.role))
        .map(seat => seat.person),
  };
}
