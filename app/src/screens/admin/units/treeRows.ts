import {
  administers,
  matchesSearch,
  type OrgChart,
  type RoleHolder,
  type Unit,
} from '@crewline/domain';

export interface TreeRow extends Unit {
  /** Counted from the highest unit shown. */
  depth: number;
  /** Null when there is nothing under it to open. */
  open: boolean | null;
}

interface TreeView {
  query: string;
  showArchived: boolean;
  isOpen(id: string, depth: number): boolean;
}

const collator = new Intl.Collator(undefined, {numeric: true});

/** The highest of the units that this admin runs. */
export function topUnitsOf(chart: OrgChart, admin: RoleHolder): Unit[] {
  const topsUnder = (parentId: string | null): Unit[] =>
    chart
      .childrenOf(parentId)
      .flatMap(unit =>
        administers(chart, admin, unit.id) ? unit : topsUnder(unit.id),
      );
  return topsUnder(null);
}

/** The tree as a list, parents first. A search gives its matches alone, from every branch. */
export function treeRows(
  chart: OrgChart,
  tops: readonly Unit[],
  {query, showArchived, isOpen}: TreeView,
): TreeRow[] {
  const searching = query.trim() !== '';
  const isShown = ({archived}: Unit): boolean => showArchived || !archived;

  function rowsOf(units: readonly Unit[], depth: number): TreeRow[] {
    return units
      .filter(isShown)
      .sort((a, b) => collator.compare(a.name, b.name))
      .flatMap(unit => {
        const children = chart.childrenOf(unit.id);
        if (searching)
          return [{...unit, depth, open: null}, ...rowsOf(children, depth)];
        const open = children.some(isShown) ? isOpen(unit.id, depth) : null;
        return [
          {...unit, depth, open},
          ...(open ? rowsOf(children, depth + 1) : []),
        ];
      });
  }
  const rows = rowsOf(tops, 0);
  if (!searching) return rows;
  // Of names that hold the same words, the shortest is the closest.
  return rows
    .filter(({name}) => matchesSearch(query, name))
    .sort((a, b) => a.name.length - b.name.length);
}
