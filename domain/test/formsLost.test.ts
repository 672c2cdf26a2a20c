import {expect, test} from 'vitest';
import {createOrgChart, formsLost, type Contact, type Unit} from '../src';

const PARENTS = {
  hq: null,
  north: 'hq',
  south: 'hq',
  crew: 'north',
  gang: 'crew',
};

function worker(name: string, ...unitIds: string[]): Contact {
  const roles = unitIds.map(unitId => ({unitId, role: 'worker' as const}));
  return {id: name, name, phone: null, active: true, roles};
}

const chart = createOrgChart(
  Object.entries(PARENTS).map(([id, parentId]) => ({
    id,
    orgId: '',
    parentId,
    name: id,
    archived: false,
  })),
  [
    worker('Tama', 'crew'),
    worker('Ana', 'gang'),
    worker('Li', 'gang', 'south'),
    worker('Ravi', 'north', 'crew'),
    {...worker('Left', 'crew'), active: false},
  ],
);
const forms = [
  {id: 'hazard', unitIds: ['hq']},
  {id: 'felling', unitIds: ['north']},
  {id: 'roads', unitIds: ['north', 'south']},
];

function lossesOf(id: string, change: Partial<Unit>): string[] {
  return formsLost(chart, {...chart.unit(id)!, ...change}, forms).map(
    loss =>
      `${loss.people.map(({name}) => name)}: ${loss.forms.map(form => form.id)}`,
  );
}

test('a move takes the old parent’s forms from those who have them through no other role', () => {
  expect(lossesOf('crew', {parentId: 'hq'})).toEqual([
    'Tama,Ana: felling,roads',
    'Li: felling',
  ]);
  expect(lossesOf('crew', {parentId: 'south'})).toEqual([
    'Tama,Ana,Li: felling',
  ]);
  expect(lossesOf('gang', {parentId: 'north'})).toEqual([]);
});

test('archiving takes every form that came through the unit', () => {
  expect(lossesOf('gang', {archived: true})).toEqual([
    'Ana: hazard,felling,roads',
    'Li: felling',
  ]);
});
