import {expect, test} from 'vitest';
import {codeIn, readSignInLink} from '../../src/lib/signInLinks';

const server = 'https://safety.example.org';
const email = "jo+o'neil&co@example.org";
const code = '0123'.repeat(8);
const fragment = `#${new URLSearchParams({email, code})}`;
const link = `${server}/app/sign-in${fragment}`;

test.each([link, `${server}/app/sign-in?utm_source=mail${fragment}`])(
  '%s is read',
  url => expect(readSignInLink(url)).toEqual({server, email, code}),
);

test.each([
  `${server}/app/sign-in`,
  `${server}/app/sign-in#email=%E0%A4%A`,
  `${server}/app/home${fragment}`,
])('%s is no sign-in link', url => expect(readSignInLink(url)).toBeNull());

test.each([
  ` <${link}>. `,
  `https://filter.example/?url=${encodeURIComponent(link)}&data=05`,
])('the code is found in %s', pasted => expect(codeIn(pasted)).toBe(code));
