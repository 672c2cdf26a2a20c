import fc from 'fast-check';
import {expect, test} from 'vitest';
import {hasShifted, holdOrder} from '../../src/lib/holdOrder';

const rowsOf = (ids: Iterable<string>) => [...ids].map(id => ({id}));

test('a row that leaves keeps its place, an arrival waits, and the next page follows on', () => {
  expect(
    holdOrder(rowsOf('abc'), rowsOf('nacd'), {hadMore: true, hasMore: false}),
  ).toEqual({
    rows: [{id: 'a'}, {id: 'b', left: true}, {id: 'c'}, {id: 'd'}],
    withheld: [{id: 'n'}],
  });
});

test('a row that an arrival pushed on to the next page has not left', () => {
  expect(
    holdOrder(rowsOf('abc'), rowsOf('nab'), {hadMore: true, hasMore: true})
      .rows,
  ).toEqual(rowsOf('abc'));
});

test('an arrival at the end of a whole list is announced, and one in an empty list is shown', () => {
  const whole = {hadMore: false, hasMore: false};
  for (const latest of ['abn', 'an', 'n'])
    expect(holdOrder(rowsOf('ab'), rowsOf(latest), whole).withheld).toEqual(
      rowsOf('n'),
    );
  expect(holdOrder([], rowsOf('n'), whole).rows).toEqual(rowsOf('n'));
});

test('an urgent arrival does not pass for the next page once the rows above it have left', () => {
  const isUrgent = ({id}: {id: string}): boolean => id === '!';
  const {rows, withheld} = holdOrder(rowsOf('ab'), rowsOf('!cd'), {
    hadMore: true,
    hasMore: false,
    isUrgent,
  });
  expect([rows.map(({id}) => id).join(''), withheld]).toEqual([
    'abcd',
    rowsOf('!'),
  ]);
});

test('whatever changes, no row moves, and each is shown or withheld exactly once', () => {
  const list = fc.shuffledSubarray([...'abcdefgh']).map(rowsOf);
  const pages = fc.record({hadMore: fc.boolean(), hasMore: fc.boolean()});
  fc.assert(
    fc.property(list, list, pages, (before, latest, paging) => {
      const {rows, withheld} = holdOrder(before, latest, paging);
      const idsOf = (all: {id: string}[]) => all.map(({id}) => id).sort();
      expect(hasShifted(before, rows)).toBe(false);
      expect(idsOf([...rows, ...withheld])).toEqual([
        ...new Set(idsOf([...before, ...latest])),
      ]);
    }),
    {seed: 4},
  );
});
