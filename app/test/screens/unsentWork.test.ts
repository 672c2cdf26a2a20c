import {fieldListSchema} from '@crewline/domain';
import {expect, test} from 'vitest';
import {fitStrokes} from '../../src/device/browser/fitStrokes';
import {gistOf} from '../../src/lib/gist';

const PRE_START = fieldListSchema.parse([
  {
    key: 'machine',
    label: 'Machine',
    type: 'singleChoice',
    options: ['Loader', 'Hauler'],
  },
  {key: 'hours', label: 'Hours', type: 'number'},
  {key: 'photo', label: 'Photo', type: 'photo'},
  {key: 'faults', label: 'Faults', type: 'longText'},
]);

test('two drafts of one form are told apart by their first answers', () => {
  expect(
    gistOf(PRE_START, {machine: 'Loader', hours: '12,', photo: ['id']}),
  ).toBe('Loader • Hours 12,');
  expect(gistOf(PRE_START, {faults: ` Oil\n${'🦺'.repeat(99)}`})).toBe(
    `Oil ${'🦺'.repeat(56)}…`,
  );
});

test('a wellbeing draft shows none of its words', () => {
  const mood = fieldListSchema.parse([
    {key: 'mood', label: 'Mood', type: 'scale'},
  ]);
  expect(gistOf([...PRE_START, ...mood], {faults: 'Not sleeping'})).toBe('');
});

test('a signature keeps its shape, and all of its ink, on a pad that has been turned', () => {
  const strokes = [
    {
      points: [
        {x: 20, y: 340},
        {x: 340, y: 20},
      ],
    },
  ];
  expect(fitStrokes(strokes, {width: 360, height: 360})).toBe(strokes);

  const [from, to] = fitStrokes(strokes, {width: 700, height: 168})[0]!.points;
  expect([from, to]).toEqual([
    {x: 270, y: 164},
    {x: 430, y: 4},
  ]);
});
