export function sumOf(heights: readonly number[]): number {
  return heights.reduce((sum, height) => sum + height, 0);
}

/** Where a row lands after travelling this far. It passes a neighbour once it covers half of it. */
export function landingPlace(
  heights: readonly number[],
  from: number,
  travelPx: number,
): number {
  'worklet';
  const step = travelPx < 0 ? -1 : 1;
  let place = from;
  let leftPx = Math.abs(travelPx);
  for (;;) {
    const next = heights[place + step];
    if (next === undefined || leftPx <= next / 2) return place;
    leftPx -= next;
    place += step;
  }
}
