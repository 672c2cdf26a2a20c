import {expect, test} from 'vitest';
import {codeIn} from '../../src/replies/codeIn';

test.each([
  '4821',
  ' 4821\r\n',
  'reply 4821',
  'Reply4821',
  'OK 48 21.',
  '48-21',
  '#4821',
  '“4821”',
  'sí 4821',
  'SI\u0301, 4821!',
  '4821 me encargo',
  'I’ll take it: 4821',
  '4821 👍🏽',
  '４８２１',
  '٤٨٢١',
  'ok ४८२१',
  '\u200e4821\u200e',
])('%j agrees', text => expect(codeIn(text)).toBe('4821'));

test.each([
  '',
  'ok',
  '482',
  "can't take 4821",
  'no 4821',
  'no me encargo 4821',
  '不 4821',
  '4821?',
  '4821 👎',
  'Ravi will take 4821',
  '48 ok 21',
  '4821 7599',
  '021 555 4821 00',
  'Driving, will reply later. > Critical: Hazard. Reply 4821 to take it.',
  'Liked “Reply 4821 to take it.”',
])('%j does not', text => expect(codeIn(text)).toBeNull());
