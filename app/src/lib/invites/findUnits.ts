import {foldForSearch, type OrgChart, type Unit} from '@crewline/domain';

/** The units that a row's cells could mean. Each cell is a name or a path, and all must lie on the unit's own path. */
export type FindUnits = (cells: readonly string[]) => Unit[];

export function createUnitFinder(chart: OrgChart): FindUnits {
  const byName = new Map<string, Unit[]>();
  for (const unit of chart.units) {
    const name = foldForSearch(unit.name);
    byName.set(name, [...(byName.get(name) ?? []), unit]);
  }

  return cells => {
    const named = cells
      .flatMap(cell =>
        byName.has(foldForSearch(cell)) ? cell : cell.split(/[›>/]/),
      )
      .map(name => byName.get(foldForSearch(name)) ?? []);
    return [...new Set(named.flat())].filter(({id}) =>
      named.every(units => chart.pathUp(id).some(unit => units.includes(unit))),
    );
  };
}
