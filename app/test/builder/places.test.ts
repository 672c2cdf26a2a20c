import {expect, test} from 'vitest';
import {landingPlace} from '../../src/screens/builder/reorder/places';

test.each([
  [0, 1],
  [50, 1],
  [51, 2],
  [131, 3],
  [9000, 3],
  [-31, 0],
  [-9000, 0],
])(
  'among rows of uneven height, a drag of %i px lands at %i',
  (travelPx, place) => {
    expect(landingPlace([60, 60, 100, 60], 1, travelPx)).toBe(place);
  },
);
