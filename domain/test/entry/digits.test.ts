import {expect, test} from 'vitest';
import {codeVerifySchema, readTypedNumber, withPlainDigits} from '../../src';

// Chinese numerals are words, and a newer script may be missing from this Node's Unicode.
const SPELLINGS = Intl.supportedValuesOf('numberingSystem')
  .map(numberingSystem =>
    (9876543210).toLocaleString('en', {numberingSystem, useGrouping: false}),
  )
  .filter(digits => !/[\p{Script=Han}\p{Cn}]/u.test(digits));

test('the digits of every script are read, in a number and in a code', () => {
  expect(SPELLINGS.length).toBeGreaterThan(60);
  for (const digits of SPELLINGS) {
    expect(readTypedNumber(digits, 'en'), digits).toEqual({value: 9876543210});
    expect(
      codeVerifySchema.parse({email: 'a@example.com', code: `\u200f${digits}`})
        .code,
    ).toBe('9876543210');
  }
});

test('a full-width keyboard’s sign and point are read too', () => {
  expect(readTypedNumber('－１．５', 'en')).toEqual({value: -1.5});
});

test('what only looks like a digit is left', () => {
  expect(withPlainDigits('5² ½ ① Ⅳ')).toBe('5² ½ ① Ⅳ');
});
