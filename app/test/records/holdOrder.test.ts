import fc from 'fast-check';
import {expect, test} from 'vitest';
import {hasShifted, holdOrder} from '../../src/lib/holdOrder';

const rowsOf = (ids: Iterable<string>) => [...ids].map(id => ({id}));

test('a row that leaves keeps its place, an arrival waits, and the next page follows on', () => {
  expect(holdOrder(rowsOf('abc'), rowsOf('nacd'), false)).toEqual({
    rows: [{id: 'a'}, {id: 'b', left: true}, {id: 'c'}, {id: 'd'}],
    withheld: [{id: 'n'}],
  });
});

test('a row that an arrival pushed on to the next page has not left', () => {
  expect(holdOrder(rowsOf('abc'), rowsOf('nab'), true).rows).toEqual(
    rowsOf('abc'),
  );
});

test('whatever changes, no row moves, and each is shown or withheld exactly once', () => {
  const list = fc.shuffledSubarray([...'abcdefgh']).map(rowsOf);
  fc.assert(
    fc.property(list, list, fc.boolean(), (before, latest, hasMore) => {
      const {rows, withheld} = holdOrder(before, latest, hasMore);
      const idsOf = (all: {id: string}[]) => all.map(({id}) => id).sort();
      expect(hasShifted(before, rows)).toBe(false);
      expect(idsOf([...rows, ...withheld])).toEqual([
        ...new Set(idsOf([...before, ...latest])),
      ]);
    }),
    {seed: 4},
  );
});
