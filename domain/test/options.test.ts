import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  carryOver,
  createInputReader,
  fieldSchema,
  optionsOf,
  withOptionIds,
  type Field,
} from '../src';

const choice = (options: string, more = {}): Field =>
  fieldSchema.parse({
    key: 'care',
    label: 'Care',
    type: 'singleChoice',
    options: options.split('|'),
    ...more,
  });
const over = (saved: Field, field: Field, live = saved): Field =>
  withOptionIds([field], [saved], [live])[0]!;
const idsOf = (field: Field): string =>
  optionsOf(field)
    .map(({id}) => id)
    .join('|');

test.each([
  ['reworded', 'A|B|C', 'A|X|C', 'A|B|C'],
  ['all reworded', 'A|B|C', 'X|Y|Z', 'A|B|C'],
  ['reordered', 'A|B|C', 'C|A|B', 'C|A|B'],
  ['swapped', 'A|B', 'B|A', 'B|A'],
  ['inserted', 'A|B', 'A|X|B', 'A|X|B'],
  ['removed', 'A|B|C', 'A|C', 'A|C'],
  ['removed, and another added elsewhere', 'A|B|C', 'A|C|X', 'A|C|X'],
  ['reworded below an insert', 'A|B|C', 'X|A|Y|C', 'X|A|B|C'],
  ['reworded below a removal', 'A|B|C', 'B|X', 'B|C'],
  ['reworded while the others move', 'A|B|C', 'C|X|A', 'C|B|A'],
  ['replaced by two', 'A|B', 'A|X|Y', 'A|X|Y'],
  [
    'reworded beside an insert',
    'None|Hospital',
    'None|Doctor|Taken to hospital',
    'None|Doctor|Hospital',
  ],
  [
    'all reworded and turned round',
    'Minor|Fatal',
    'Fatality|Minor injury',
    'Fatal|Minor',
  ],
  [
    'reworded with a neighbour’s word',
    'Minor|Serious',
    'Not serious|Grave',
    'Minor|Serious',
  ],
])('an option %s: %s to %s', (_, before, after, ids) => {
  expect(idsOf(over(choice(before), choice(after)))).toBe(ids);
});

test('ids that are given settle what the places cannot', () => {
  const saved = choice('A|B');
  expect(idsOf(over(saved, choice('X|A', {optionIds: ['B', 'A']})))).toBe(
    'B|A',
  );
  expect(idsOf(over(saved, choice('A|X', {optionIds: ['A', 'X']})))).toBe(
    'A|X',
  );
});

test('ids that come back as they were read are not taken as meant', () => {
  const saved = choice('A|X|C', {optionIds: ['A', 'B', 'C']});
  const edited = (options: string): string =>
    idsOf(over(saved, {...saved, options: options.split('|')}));
  expect(edited('N|A|Y')).not.toBe('A|B|C');
  expect(edited('X|C|N')).toBe('B|C|N');
  expect(edited('N|A|Y|C')).toBe('N|A|B|C');
});

test('an option that is put back before publishing is the live one again', () => {
  const live = choice('A|X', {optionIds: ['A', 'B']});
  const reworded = over(live, choice('A|Y'));
  expect(idsOf(over(reworded, choice('A|Y|X'), live))).toBe('A|Y|B');
  expect(over(over(live, choice('A')), choice('A|X'), live)).toEqual(live);
});

test('whatever the edits, ids differ, unchanged text keeps its id, and saving again changes nothing', () => {
  const texts = ['A', 'B', 'A (2)', 'Fatal', 'Fatal fall', 'Minor fall'];
  const anyList = fc.shuffledSubarray(texts, {minLength: 1});
  const anyEdit = fc.tuple(anyList, fc.array(fc.constantFrom(...texts)));
  fc.assert(
    fc.property(fc.array(anyEdit, {maxLength: 6}), edits => {
      let live = choice('A|B');
      for (const [options, optionIds] of edits) {
        const next = over(live, choice(options.join('|'), {optionIds}));
        const now = optionsOf(next);
        expect(new Set(now.map(({id}) => id)).size).toBe(options.length);
        expect(now).toEqual(
          expect.arrayContaining(
            optionsOf(live).filter(({text}) => options.includes(text)),
          ),
        );
        expect(over(next, next, live)).toEqual(next);
        live = next;
      }
    }),
    {seed: 11, numRuns: 500},
  );
});

test('restarting a draft keeps an answer whose option was reworded, and names one whose option went', () => {
  const parts = {key: 'parts', type: 'multiChoice'};
  const from = [choice('A|B'), choice('A|B', parts), choice('A|B', {key: 'c'})];
  const to = withOptionIds(
    [choice('A|X'), choice('Y|B', parts), choice('A', {key: 'c'})],
    from,
    from,
  );
  const inputs = {care: 'B', parts: ['A', 'B'], c: 'B'};
  expect(carryOver({from, to, inputs}, createInputReader('en'), 0)).toEqual({
    carried: {care: 'X', parts: ['Y', 'B']},
    lost: [from[2]],
  });
});
