import {
  holdersAtOrAbove,
  holdsAnyRole,
  READING_ROLES,
  type Member,
  type OrgChart,
} from '@crewline/domain';
import type {Db} from '../db/database';
import type {Directory} from '../organisations/directory';
import {unitsInLine} from '../organisations/people';

/** What members' devices keep a copy of. */
export interface Snapshot {
  directory: Directory;
  publishedForms: {id: string; version: number}[];
}

export async function takeSnapshot(
  db: Db,
  directory: Directory,
): Promise<Snapshot> {
  const publishedForms = await db
    .selectFrom('templates')
    .select(['id', 'version'])
    .where('orgId', '=', directory.organisation.id)
    .where('status', '=', 'published')
    .orderBy('id')
    .execute();
  return {directory, publishedForms};
}

/** Every member is compared at every change. One query gave both values, so their keys are in one order. */
function differ(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) !== JSON.stringify(other);
}

function sharedPart({directory, publishedForms}: Snapshot): unknown {
  const {organisation, chart, confidentialForms} = directory;
  const confidants = [...confidentialForms.values()].map(({sendToUnitId}) =>
    holdersAtOrAbove(chart, sendToUnitId, READING_ROLES).map(contactPart),
  );
  return [organisation, chart.units, publishedForms, confidants];
}

/** Others keep a person's details only while that person reads their reports. */
function contactPart(member: Member | undefined): unknown {
  return member?.active && holdsAnyRole(member, READING_ROLES)
    ? [member.name, member.phone, member.roles]
    : null;
}

function unitsAround(chart: OrgChart, member: Member | undefined): string[] {
  return member ? unitsInLine(chart, member).map(unit => unit.id) : [];
}

/**
 * Says how soon each member should hear of a change: `now` if it is about them or what they may
 * read, or they are an admin; `soon` if their device holds something that changed; otherwise never.
 */
export function judgeChange(
  earlier: Snapshot,
  later: Snapshot,
): (member: Member) => 'now' | 'soon' | 'never' {
  const before = earlier.directory.chart;
  const after = later.directory.chart;

  const edited = after.people.filter(member =>
    differ(before.person(member.id), member),
  );
  const overMovedUnits = after.units
    .filter(({id, parentId}) => {
      const unit = before.unit(id);
      return unit && unit.parentId !== parentId;
    })
    .flatMap(unit =>
      [before, after].flatMap(chart =>
        holdersAtOrAbove(chart, unit.id, READING_ROLES),
      ),
    );
  const concerned = new Set([...edited, ...overMovedUnits].map(({id}) => id));

  const reachesAll = differ(sharedPart(earlier), sharedPart(later));
  const unitsWithNewContacts = new Set<string | null>(
    edited.flatMap(member => {
      const was = before.person(member.id);
      return differ(contactPart(was), contactPart(member))
        ? [...unitsAround(before, was), ...unitsAround(after, member)]
        : [];
    }),
  );

  // A record says whether its author has left.
  const overLeavers = new Set(
    edited
      .filter(({id, active}) => before.person(id)?.active === !active)
      .flatMap(({roles}) => roles.flatMap(({unitId}) => unitId ?? []))
      .flatMap(unitId => holdersAtOrAbove(after, unitId, READING_ROLES))
      .map(({id}) => id),
  );

  return member => {
    if (concerned.has(member.id) || holdsAnyRole(member, ['admin']))
      return 'now';
    return reachesAll ||
      overLeavers.has(member.id) ||
      member.roles.some(({unitId}) => unitsWithNewContacts.has(unitId))
      ? 'soon'
      : 'never';
  };
}
