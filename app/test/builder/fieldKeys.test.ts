import {fieldListSchema, fieldSchema} from '@crewline/domain';
import {expect, test} from 'vitest';
import {withField} from '../../src/screens/builder/fieldKeys';

const safe = fieldSchema.parse({key: 'safe', label: 'Safe?', type: 'yesNo'});
const live = [safe];

test('a reworded field keeps its key', () => {
  const reworded = {...safe, label: 'Is it safe?'};
  expect(withField(live, reworded, live)).toEqual([reworded]);
});

test('a new type takes a new key, and changing back regains the live one', () => {
  const retyped = withField(live, {...safe, type: 'text'}, live);
  expect(retyped).toHaveLength(1);
  expect(retyped[0]!.key).not.toBe('safe');
  expect(withField(retyped, {...retyped[0]!, type: 'yesNo'}, live)).toEqual(
    live,
  );
});

test('a twin of a live field gets a valid key of its own', () => {
  const twins = withField(live, {...safe, key: 'fresh'}, live);
  expect(fieldListSchema.parse(twins)).toHaveLength(2);
});
