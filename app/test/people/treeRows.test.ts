import {createOrgChart} from '@crewline/domain';
import {expect, test} from 'vitest';
import {topUnitsOf, treeRows} from '../../src/screens/admin/units/treeRows';

const PARENTS = {
  HQ: null,
  Whangārei: 'HQ',
  'Crew 10': 'Whangārei',
  'Crew 2': 'Whangārei',
  'Old yard': 'Crew 2',
};
const chart = createOrgChart(
  Object.entries(PARENTS).map(([name, parentId]) => ({
    id: name,
    orgId: '',
    name,
    parentId,
    archived: name === 'Old yard',
  })),
  [],
);

function outline(
  view: Partial<Parameters<typeof treeRows>[2]>,
  adminOf: (string | null)[] = [null],
): string[] {
  const tops = topUnitsOf(chart, {
    id: '',
    roles: adminOf.map(unitId => ({role: 'admin', unitId})),
  });
  return treeRows(chart, tops, {
    query: '',
    showArchived: false,
    isOpen: () => true,
    ...view,
  }).map(({depth, name}) => '-'.repeat(depth) + name);
}

test('lists parents first, and numbers in their order', () => {
  expect(outline({})).toEqual(['HQ', '-Whangārei', '--Crew 2', '--Crew 10']);
  expect(outline({showArchived: true})).toContain('---Old yard');
});

test('a search finds what a closed branch hides', () => {
  const isOpen = (): boolean => false;
  expect(outline({isOpen})).toEqual(['HQ']);
  expect(outline({isOpen, query: 're'})).toEqual([
    'Crew 2',
    'Crew 10',
    'Whangārei',
  ]);
  expect(outline({isOpen, query: ' WHANGAREI'})).toEqual(['Whangārei']);
});

test('an admin of nested units sees each once, and nothing above', () => {
  expect(outline({}, ['Crew 2', 'Whangārei'])).toEqual([
    'Whangārei',
    '-Crew 2',
    '-Crew 10',
  ]);
});
