import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {LANGUAGES, readTypedNumber, switchSign, writeNumber} from '../../src';

describe.each(LANGUAGES)('a number typed in %s', language => {
  test.each([
    ['0', 0],
    ['-0', 0],
    [' 12 ', 12],
    ['007', 7],
    ['12.', 12],
    ['1,5', 1.5],
    ['1.5', 1.5],
    [',5', 0.5],
    ['0,125', 0.125],
    ['1234,567', 1234.567],
    ['1,2340', 1.234],
    ['+3', 3],
    ['− 4,5', -4.5],
    ['1 234', 1234],
    ['1\u202f234,567', 1234.567],
    ["1'234.5", 1234.5],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1.234.567', 1234567],
    ['\u200f١٢٣', 123],
    ['١٬٢٣٤٫٥', 1234.5],
    ['١٫٢٣٤', 1.234],
    ['४२', 42],
    ['１２', 12],
  ])('%j is %d', (typed, value) => {
    expect(readTypedNumber(typed, language)).toEqual({value});
  });

  test.each([
    '1,2,3',
    '12abc',
    '12 kg',
    '1 2',
    '1,23,456',
    '1..2',
    '5²',
    '1½',
    '1e3',
    '0x10',
    '3-',
    '--3',
    '-',
    '.',
    'Infinity',
  ])('%j is not a number', typed => {
    expect(readTypedNumber(typed, language)).toEqual({problem: 'not_a_number'});
  });

  test('one that would be rounded is refused', () => {
    expect(readTypedNumber('9007199254740993', language)).toEqual({
      problem: 'too_many_digits',
    });
  });

  test('1,234 is asked about', () => {
    expect(readTypedNumber('-1,234', language)).toEqual({
      problem: 'ambiguous_number',
      readings: [-1.234, -1234],
    });
  });

  test('whatever the app writes reads back the same', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.integer(), fc.integer({min: -999_999, max: 999_999})),
        fc.nat(12),
        (digits, decimals) => {
          const value = Number(`${digits}e-${decimals}`);
          const written = writeNumber(value, language);
          expect(readTypedNumber(written, language)).toEqual({value});
        },
      ),
      {seed: 23, numRuns: 500},
    );
  });
});

test('1.234 is a decimal in English, and is asked about in Spanish', () => {
  expect(readTypedNumber('1.234', 'en')).toEqual({value: 1.234});
  expect(readTypedNumber('1.234', 'es')).toMatchObject({
    readings: [1.234, 1234],
  });
});

test('the sign key adds a minus, or takes it away', () => {
  expect(['', '5', '+5', ' -5', '−5'].map(switchSign)).toEqual([
    '-',
    '-5',
    '-5',
    '5',
    '5',
  ]);
});
