export type Held<Row> = Row & {
  /** It has left the list, and only keeps its place so that nothing moves. */
  left?: boolean;
};

export interface HeldRows<Row> {
  rows: Held<Row>[];
  /** Arrivals that would push rows down. */
  withheld: Row[];
}

/**
 * The latest contents in the order that is on screen. Only rows that sort after all of those are
 * added. With `hasMore`, rows missing from the end were pushed on to the next page, and have not left.
 */
export function holdOrder<Row extends {id: string}>(
  onScreen: readonly Held<Row>[],
  latest: readonly Row[],
  hasMore: boolean,
): HeldRows<Row> {
  const shownIds = new Set(onScreen.map(({id}) => id));
  const latestById = new Map(latest.map(row => [row.id, row]));
  const end = latest.findLastIndex(({id}) => shownIds.has(id)) + 1;
  const lastStaying = onScreen.findLastIndex(({id}) => latestById.has(id));

  const inPlace = onScreen.map((row, index) => {
    const unchanged = row.left || (hasMore && index > lastStaying);
    return latestById.get(row.id) ?? (unchanged ? row : {...row, left: true});
  });
  return {
    rows: [...inPlace, ...latest.slice(end)],
    withheld: latest.slice(0, end).filter(({id}) => !shownIds.has(id)),
  };
}

/** Whether some place now holds a different row. */
export function hasShifted(
  before: readonly {id: string}[],
  after: readonly {id: string}[],
): boolean {
  return before.some(({id}, index) => (after[index]?.id ?? id) !== id);
}
