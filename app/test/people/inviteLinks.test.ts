import {expect, test} from 'vitest';
import {judgeServer, readInvite} from '../../src/lib/inviteLinks';

test.each([
  [' abcd-ef12 3456\n', {code: 'ABCDEF123456'}],
  ['ABCD–EF12.', {code: 'ABCDEF12'}],
  ['ＡＢcd-EF١२', {code: 'ABCDEF12'}],
  ['crewline://app/invite/ABCD', {code: 'ABCD'}],
  [
    'Accept the invite: <https://safety.example.org:8443/app/invite/ABCD?from=mail>',
    {code: 'ABCD', server: 'https://safety.example.org:8443'},
  ],
  ['https://safety.example.org/app/', null],
  ['tama@example.com', null],
  [' - ', null],
])('reads the invite %j', (typed, invite) => {
  expect(readInvite(typed)).toEqual(invite);
});

test.each([
  [undefined, null, {kind: 'present'}],
  ['HTTPS://A.example:443', 'https://a.example', {kind: 'present'}],
  ['http://localhost:5173', 'http://localhost:5173', {kind: 'present'}],
  [
    'https://b.example',
    'https://a.example',
    {kind: 'other', url: 'https://b.example'},
  ],
  ['https://a.example', null, {kind: 'other', url: 'https://a.example'}],
  ['http://a.example', 'https://a.example', {kind: 'unsafe'}],
  ['http://localhost:5173', null, {kind: 'unsafe'}],
  ['https://a.example@b.example', 'https://a.example', {kind: 'unsafe'}],
])('judges a link to %s on a phone that uses %s', (named, present, verdict) => {
  expect(judgeServer(named, present)).toEqual(verdict);
});
