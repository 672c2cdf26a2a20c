import {expect, test} from 'vitest';
import {readAddresses} from '../../src';

const BOTH = ['tama@example.com', "jo.o'neil@example.com"];

test.each([
  "tama@example.com, jo.o'neil@example.com",
  " TAMA@Example.com ;Jo.O'Neil@example.com; ",
  "tama@example.com\r\n\r\njo.o'neil@example.com\r\n",
  "tama@example.com\tjo.o'neil@example.com",
  "tama@example.com\u00A0jo.o'neil@example.com",
  "tama@example.com and jo.o'neil@example.com.",
  "Tama Reed <tama@example.com>, Jo <jo.o'neil@example.com>",
  "Tama Reed <tama@example.com> Jo <jo.o'neil@example.com>",
  "tama@example.com Jo <jo.o'neil@example.com>",
  "Reed, Tama <tama@example.com>; O'Neil, Jo <jo.o'neil@example.com>",
  `"Reed, Tama" <tama@example.com>, "old@example.com" <jo.o'neil@example.com>`,
  `'tama@example.com'; (jo.o'neil@example.com)`,
  "mailto:tama@example.com\n\u202Ajo.o'neil@example.com\u202C",
  "Tama\tReed\ttama@example.com\t021 555 0101\nJo\tO'Neil\tjo.o'neil@example.com\t",
  `"Tama Reed","tama@example.com"\n"Jo O'Neil","jo.o'neil@example.com"`,
  "Tama Reed tama@example.com\nJo O'Neil (jo.o'neil@example.com)",
  "1. tama@example.com\n- jo.o'neil@example.com",
  "tama@example.com, jo.o'neil@example.com, Tama <TAMA@example.com>",
])('reads %j as two addresses', pasted => {
  expect(readAddresses(pasted)).toEqual({addresses: BOTH, unreadable: []});
});

test.each([
  'ana.example.com',
  'ana@example',
  'ana ruiz@example.com',
  'ana @ example.com',
  'ana@@example.com',
  'Ana Ruiz',
])('hands %j back as typed, and never guesses at it', typo => {
  for (const separator of [', ', '\n']) {
    expect(readAddresses([BOTH[0], typo, BOTH[1]].join(separator))).toEqual({
      addresses: BOTH,
      unreadable: [typo],
    });
  }
});

test('separators alone hold nothing', () => {
  expect(readAddresses(' ,;\n\t')).toEqual({addresses: [], unreadable: []});
});
