import {expect, test} from 'vitest';
import {createOrgChart, escalationChoice} from '../src';

const PATH = ['crew', 'site', 'region', 'hq'];
const chart = createOrgChart(
  PATH.map((id, level) => ({
    id,
    orgId: 'org',
    name: id,
    parentId: PATH[level + 1] ?? null,
    archived: false,
  })),
  [],
);

test.each([
  {manages: ['crew'], units: ['site'], offered: 'site'},
  {manages: ['site'], units: PATH.slice(1), offered: 'region'},
  {manages: ['crew', 'region'], units: PATH.slice(1), offered: 'hq'},
  {manages: ['hq'], units: PATH.slice(1), offered: 'hq'},
])('the manager of $manages is offered $offered', ({manages, ...expected}) => {
  const roles = manages.map(unitId => ({unitId, role: 'manager' as const}));
  const {units, offered} = escalationChoice(chart, {id: 'me', roles}, 'crew');
  expect({units: units.map(({id}) => id), offered: offered?.id}).toEqual(
    expected,
  );
});
