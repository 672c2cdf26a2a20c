import {
  canManageMember,
  coveredUnits,
  covers,
  fillableUnits,
  holdsAnyRole,
  READING_ROLES,
  RESPONDING_ROLES,
  runsWholeOrganisation,
  type Contact,
  type Member,
  type OrgChart,
  type Unit,
} from '@crewline/domain';
import type {Directory} from './directory';
import {withPrimaryUnit} from './primaryUnit';

/** Oneself, and the people of the units that one leads, manages or runs. */
export function membersSeenBy(
  chart: OrgChart<Member>,
  viewer: Member,
): Member[] {
  const seesAll = runsWholeOrganisation(chart, viewer);
  return chart.people
    .filter(
      person =>
        seesAll ||
        person.id === viewer.id ||
        canManageMember(chart, viewer, person) ||
        person.roles.some(({unitId}) =>
          covers(chart, viewer, unitId, READING_ROLES),
        ),
    )
    .map(person => withPrimaryUnit(chart, person));
}

/** The units that a member's roles cover, and those above them. Some come twice. */
export function unitsInLine(chart: OrgChart, member: Member): Unit[] {
  const above = member.roles.flatMap(({unitId}) =>
    unitId === null ? [] : chart.pathUp(unitId),
  );
  return [...above, ...coveredUnits(chart, member)];
}

/** The units that a member's confidential reports would go to, and those above them. */
export function confidentialLines(
  {chart, confidentialForms}: Directory,
  member: Member,
): Unit[] {
  return [...confidentialForms.values()]
    .filter(({unitIds}) => fillableUnits(chart, member, unitIds).length > 0)
    .flatMap(({sendToUnitId}) => chart.pathUp(sendToUnitId));
}

/**
 * Who reads reports above and within the viewer's units, or the viewer's confidential ones.
 * Only those who respond to them show a phone number.
 */
export function contactsOf(directory: Directory, viewer: Member): Contact[] {
  const {chart} = directory;
  const inLine = new Set([
    null,
    ...unitsInLine(chart, viewer).map(unit => unit.id),
    ...confidentialLines(directory, viewer).map(unit => unit.id),
  ]);
  const readers = new Set(
    [...inLine].flatMap(unitId => chart.holders(unitId, READING_ROLES)),
  );
  const byName = chart.people.filter(person => readers.has(person));

  return byName.map(({id, name, phone, active, roles: held}) => {
    const roles = held.filter(
      ({role, unitId}) => READING_ROLES.includes(role) && inLine.has(unitId),
    );
    const responds = holdsAnyRole({roles}, RESPONDING_ROLES);
    return {id, name, phone: responds ? phone : null, active, roles};
  });
}
