import type {OrgChart, Unit} from '@crewline/domain';
import type {Choice} from '../components/ChoiceDialog';

/** "HQ › North Region › Crew 4" */
export function unitTrail(chart: OrgChart, unitId: string): string {
  return chart
    .pathUp(unitId)
    .map(unit => unit.name)
    .reverse()
    .join(' › ');
}

/** Each with the units above it, since two crews can share a name. */
export function unitChoices(
  chart: OrgChart,
  units: readonly Unit[],
): Choice<string>[] {
  return units.map(({id, name, parentId}) => ({
    value: id,
    label: name,
    detail: parentId === null ? undefined : unitTrail(chart, parentId),
  }));
}
