import {
  foldForSearch,
  ROLES,
  type Member,
  type OrgChart,
  type TaskOwner,
  type TaskOwnerQuery,
} from '@crewline/domain';
import type {Caller} from '../../http/authentication';
import {accessDenied} from '../../http/errors';
import {withPrimaryUnit} from '../../organisations/primaryUnit';
import {reachOf} from '../read/units';

interface Candidate {
  owner: TaskOwner;
  unitId: string | null;
  foldedName: string;
}

// A chart never changes, and this is asked at every keystroke.
const candidatesByChart = new WeakMap<OrgChart, Candidate[]>();

function candidatesIn(chart: OrgChart<Member>): Candidate[] {
  const known = candidatesByChart.get(chart);
  if (known) return known;

  const candidates = chart.people
    .filter(({active}) => active)
    .map((member): Candidate => {
      const {id, name, email, roles} = member;
      const unitId = withPrimaryUnit(chart, member).primaryUnitId;
      const unitName = (unitId && chart.unit(unitId)?.name) || null;
      const role =
        ROLES.findLast(one => roles.some(held => held.role === one)) ?? null;
      const owner = {id, name, unitName, role, email};
      return {owner, unitId, foldedName: foldForSearch(name)};
    });
  const lookOf = ({foldedName, owner}: Candidate): string =>
    JSON.stringify([foldedName, owner.unitName, owner.role]);
  const alike = new Map<string, number>();
  for (const look of candidates.map(lookOf))
    alike.set(look, (alike.get(look) ?? 0) + 1);
  for (const candidate of candidates)
    if (alike.get(lookOf(candidate)) === 1) candidate.owner.email = null;
  candidatesByChart.set(chart, candidates);
  return candidates;
}

/** The active members whose names hold these words, nearest in the tree first, and then by name. */
export function findTaskOwners(
  caller: Caller,
  {q, unitId, limit}: TaskOwnerQuery,
): TaskOwner[] {
  if (reachOf(caller).responds.length === 0)
    throw accessDenied('This is for those who can give tasks.');
  const {chart} = caller.directory;
  const pathOf = (id: string | null) => (id === null ? [] : chart.pathUp(id));
  const here = pathOf(
    unitId ?? withPrimaryUnit(chart, caller.member).primaryUnitId,
  );
  const stepsTo = (id: string | null): number => {
    const there = pathOf(id);
    const shared = there.filter(unit => here.includes(unit)).length;
    return here.length + there.length - 2 * shared;
  };

  const words = foldForSearch(q).split(' ');
  return candidatesIn(chart)
    .filter(({foldedName}) => words.every(word => foldedName.includes(word)))
    .map(({owner, unitId: id}) => ({owner, steps: stepsTo(id)}))
    .sort((one, other) => one.steps - other.steps)
    .slice(0, limit)
    .map(({owner}) => owner);
}
