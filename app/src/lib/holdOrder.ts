export type Held<Row> = Row & {
  /** It has left the list, and only keeps its place so that nothing moves. */
  left?: boolean;
};

export interface HeldRows<Row> {
  rows: Held<Row>[];
  /** Arrivals that would push rows down, or slip in unseen at the end. */
  withheld: Row[];
}

export interface Paging<Row> {
  /** Rows missing from the end were pushed on to the next page, and have not left. */
  hasMore: boolean;
  /** The rows on screen had a page after them, which may now have come. */
  hadMore: boolean;
  isUrgent?(row: Row): boolean;
}

/** The latest contents in the order that is on screen. Only the next page is added to them. */
export function holdOrder<Row extends {id: string}>(
  onScreen: readonly Held<Row>[],
  latest: readonly Row[],
  {hasMore, hadMore, isUrgent}: Paging<Row>,
): HeldRows<Row> {
  const shownIds = new Set(onScreen.map(({id}) => id));
  const latestById = new Map(latest.map(row => [row.id, row]));
  const end = latest.findLastIndex(({id}) => shownIds.has(id)) + 1;
  const lastStaying = onScreen.findLastIndex(({id}) => latestById.has(id));

  const inPlace = onScreen.map((row, index) => {
    const unchanged = row.left || (hasMore && index > lastStaying);
    return latestById.get(row.id) ?? (unchanged ? row : {...row, left: true});
  });
  // Once the last row has gone, an arrival that belongs above it cannot be told from the next page.
  const endHasGone = lastStaying < onScreen.length - 1;
  const followsOn = (row: Row): boolean =>
    onScreen.length === 0 || (hadMore && !(endHasGone && isUrgent?.(row)));
  const nextPage = latest.slice(end).filter(followsOn);
  return {
    rows: [...inPlace, ...nextPage],
    withheld: latest.filter(
      row => !shownIds.has(row.id) && !nextPage.includes(row),
    ),
  };
}

/** Whether some place now holds a different row. */
export function hasShifted(
  before: readonly {id: string}[],
  after: readonly {id: string}[],
): boolean {
  return before.some(({id}, index) => (after[index]?.id ?? id) !== id);
}
