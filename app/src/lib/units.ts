import type {OrgChart, Unit} from '@crewline/domain';

/** "HQ › North Region › Crew 4" */
export function unitTrail(chart: OrgChart, unitId: string): string {
  return chart
    .pathUp(unitId)
    .map(unit => unit.name)
    .reverse()
    .join(' › ');
}

/** The same, without the middle of a deep one: "HQ › … › Block 7 › Crew 4" */
export function shortTrail(chart: OrgChart, unitId: string): string {
  const [own, parent, ...higher] = chart.pathUp(unitId).map(({name}) => name);
  return higher.length > 2
    ? [higher.at(-1), '…', parent, own].join(' › ')
    : unitTrail(chart, unitId);
}

/** Each with the units above it, since two crews can share a name. */
export function unitChoices(
  chart: OrgChart,
  units: readonly Unit[],
): {value: string; label: string; detail?: string}[] {
  return units.map(({id, name, parentId}) => ({
    value: id,
    label: name,
    detail: parentId === null ? undefined : shortTrail(chart, parentId),
  }));
}
