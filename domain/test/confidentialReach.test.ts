import {expect, test} from 'vitest';
import {createOrgChart, reachChange, type OrgChart, type Role} from '../src';

interface Change {
  parents?: Record<string, string | null>;
  seats?: Record<string, [Role, string | null]>;
  gone?: string;
}

function chartWith({parents, seats, gone}: Change): OrgChart {
  const tree = {hq: null, region: 'hq', office: 'hq', people: 'office'};
  const cast: Change['seats'] = {
    alex: ['admin', null],
    mere: ['manager', 'hq'],
    ravi: ['manager', 'region'],
    dana: ['manager', 'people'],
  };
  return createOrgChart(
    Object.entries({...tree, ...parents}).map(([id, parentId]) => ({
      ...{id, parentId, name: id, orgId: 'org'},
      archived: id === gone,
    })),
    Object.entries({...cast, ...seats}).map(([id, [role, unitId]]) => ({
      ...{id, name: id, phone: null, roles: [{role, unitId}]},
      active: id !== gone,
    })),
  );
}

test.each<[Change, string[], string[]?]>([
  [{parents: {people: 'region'}}, ['ravi']],
  [{parents: {office: 'region'}}, ['ravi']],
  [{parents: {people: null}}, []],
  [{parents: {region: 'people'}}, []],
  [{seats: {ravi: ['leader', 'people']}}, ['ravi']],
  [{seats: {ravi: ['admin', null]}}, ['ravi']],
  [{seats: {ravi: ['worker', 'people']}}, []],
  [{seats: {mere: ['leader', 'people']}}, []],
  [{seats: {dana: ['admin', 'people']}}, [], ['mere']],
  [{gone: 'dana'}, [], ['mere']],
  [{gone: 'people'}, [], ['mere']],
  [{gone: 'dana', parents: {people: null}}, [], ['alex']],
  [{gone: 'mere'}, []],
])('%j opens the People team’s reports to %j', (...[change, opens, fallTo]) => {
  const found = reachChange(chartWith({}), chartWith(change), 'people');
  expect(found.newReaders.map(({id}) => id)).toEqual(opens);
  expect(found.fallTo?.map(({id}) => id)).toEqual(fallTo);
});
