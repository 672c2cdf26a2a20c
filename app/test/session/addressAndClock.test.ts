import {expect, test} from 'vitest';
import {readServerAddress} from '../../src/api/serverAddress';
import {correctTime} from '../../src/core/people/serverClock';
import {DAY, HOUR, SECOND} from '../support/steeredTime';

test.each([
  [' Safety.Example.com ', {url: 'https://safety.example.com'}],
  ['HTTPS://safety.example.com:443/', {url: 'https://safety.example.com'}],
  [
    'https://safety.example.com/app/invite/abc?x=1',
    {url: 'https://safety.example.com'},
  ],
  [
    'example.com:8443/crewline/app/',
    {url: 'https://example.com:8443/crewline'},
  ],
  ['http://10.0.2.2:5173', {url: 'http://10.0.2.2:5173'}],
  ['http://localhost:5173/app/', {url: 'http://localhost:5173'}],
  ['http://safety.example.com', {problem: 'insecure'}],
  ['http://10.0.2.2.example.com', {problem: 'insecure'}],
  ['https://safety.example.com@other.example', {problem: 'invalid'}],
  ['example.com:99999', {problem: 'invalid'}],
  ['ftp://example.com', {problem: 'invalid'}],
  ['two words', {problem: 'invalid'}],
  ['', {problem: 'invalid'}],
])('the server address "%s" reads as %o', (typed, expected) => {
  expect(readServerAddress(typed)).toEqual(expected);
});

const NOON = Date.parse('2027-03-01T12:00:00Z');

test.each([
  ['right, but for the time a reply takes', NOON + 2 * SECOND, NOON + HOUR],
  ['three hours fast', NOON + 3 * HOUR, NOON + 4 * HOUR],
  ['a day slow', NOON - DAY, NOON - DAY + HOUR],
  ['at 1970', 0, HOUR],
  ['put right after being fast', NOON + 3 * HOUR, NOON + HOUR],
  ['put right after being at 1970', 0, NOON + HOUR],
])(
  'an hour on, a clock that was %s gives the true time',
  (_, deviceMs, deviceLaterMs) => {
    expect(correctTime(deviceLaterMs, {deviceMs, serverMs: NOON})).toBe(
      NOON + HOUR,
    );
  },
);
