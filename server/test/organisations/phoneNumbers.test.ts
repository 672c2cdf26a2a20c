import {getCountries, getExampleNumber} from 'libphonenumber-js/max';
import mobiles from 'libphonenumber-js/mobile/examples';
import {expect, test} from 'vitest';
import {readPhone} from '../../src/organisations/phoneNumbers';

test.each([
  ['NZ', '(+33) 6 12 34 56 78', '+33612345678'],
  ['NZ', '(+33) (0)6\u202f12\u202f34\u202f56\u202f78', '+33612345678'],
  ['NZ', '(0033) 6 12 34 56 78', '+33612345678'],
  ['NZ', 'tel:+33-6-12-34-56-78', '+33612345678'],
  ['US', '+52 1 55 1234 5678', '+525512345678'],
  ['US', '011 52 1 55 1234 5678', '+525512345678'],
  ['MX', '044 55 1234 5678', '+525512345678'],
  ['MX', '55 1234 5678', '+525512345678'],
  ['AE', '٠٥٠ ١٢٣ ٤٥٦٧', '+971501234567'],
  ['IN', '९८७६५ ४३२१०', '+919876543210'],
  ['US', '+৮৮০ ১৮১২-৩৪৫৬৭৮', '+8801812345678'],
  ['TH', '๐๘๑ ๒๓๔ ๕๖๗๘', '+66812345678'],
  ['US', '＋８１　９０－１２３４－５６７８', '+819012345678'],
  // A range that the library does not know.
  ['GB', '07700 900123', '+447700900123'],
])('in %s, %s is %s', (country, typed, phone) => {
  expect(readPhone(typed, country)).toBe(phone);
});

test.each([
  ['NZ', '027 123 456'],
  ['AU', '0412 345 67'],
  ['GB', '07400 12345'],
  ['GB', '07700 90012'],
  ['FR', '06 12 34 56 7'],
  ['DE', '0151 2345678'],
  ['IE', '085 012 345'],
  ['BR', '(11) 96123-456'],
  ['IN', '98765 4321'],
  ['ZA', '+27 60 123 456'],
  ['PH', '0905 123 456'],
  ['RU', '8 912 345 67 8'],
  ['US', '1 202 555 014'],
  ['MX', '+52 1 55 1234 567'],
  ['ES', '612 34 56 7'],
])('in %s, %s lacks a digit', (country, typed) => {
  expect(() => readPhone(typed, country)).toThrow('not a possible phone');
  expect(readPhone(`${typed}9`, country)).toMatch(/^\+\d+9$/);
});

test('every country’s mobile is read as it is written at home and abroad', () => {
  for (const country of getCountries()) {
    const mobile = getExampleNumber(country, mobiles)!;
    expect(readPhone(mobile.formatNational(), country)).toBe(mobile.number);
    expect(readPhone(mobile.formatInternational(), 'NZ')).toBe(mobile.number);
  }
});
