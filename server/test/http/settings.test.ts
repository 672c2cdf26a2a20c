import {expect, test} from 'vitest';
import {readSettings} from '../../src/settings';

const GOOD = {
  DATABASE_URL: 'postgres://crewline@/crewline?host=/var/run/postgresql',
  PUBLIC_URL: 'https://safety.example.com',
  JWT_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'safety@example.com',
};

test('stray spaces, a trailing slash and blank optional settings are forgiven', () => {
  expect(
    readSettings({
      ...GOOD,
      PUBLIC_URL: ' https://Safety.example.com/ ',
      PORT: '8080\r',
      KANNEL_URL: '',
      TRUST_PROXY: ' ',
    }),
  ).toEqual({...GOOD, HOST: '127.0.0.1', PORT: 8080, TRUST_PROXY: false});
});

test.each(Object.keys(GOOD))('%s must be set', name => {
  expect(() => readSettings({...GOOD, [name]: ''})).toThrow(
    `${name} is not set. It must be`,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://db/crewline'],
  ['HOST', 'http://0.0.0.0'],
  ['PORT', '70000'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'safety.example.com'],
  ['PUBLIC_URL', 'https://example.com/safety'],
  ['JWT_SECRET', 's'.repeat(31)],
  ['SMTP_URL', 'mail.example.com:25'],
  ['MAIL_FROM', 'Safety team'],
  ['KANNEL_URL', 'gateway:13013?password=hunter2'],
  ['KANNEL_CALLBACK_URL', 'http://127.0.0.1:3000/texts'],
  ['KANNEL_REPLY_KEY', 'k'.repeat(31)],
  ['TRUST_PROXY', 'nginx'],
])('%s=%s is refused by name, without repeating it', (name, value) => {
  const read = () => readSettings({...GOOD, [name]: value});
  expect(read).toThrow(
    new RegExp(`^${name} is not valid. It must be (?!Invalid)[^\n]+$`),
  );
  expect(read).not.toThrow(value);
});

test.each([
  ['false', false],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
  ['true', expect.any(Function)],
  ['1', expect.any(Function)],
])('TRUST_PROXY=%s is understood', (TRUST_PROXY, expected) => {
  expect(readSettings({TRUST_PROXY}, ['TRUST_PROXY'])).toEqual({
    TRUST_PROXY: expected,
  });
});
