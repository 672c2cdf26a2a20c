import {ERROR_STATUS, PROBLEMS} from '@crewline/domain';
import {expect, test} from 'vitest';
import {loadI18n, preferredLanguage} from '../src/i18n';
import {en} from '../src/i18n/locales/en';
import {enMembers} from '../src/i18n/locales/en/members';
import {es} from '../src/i18n/locales/es';
import {esMembers} from '../src/i18n/locales/es/members';

/** Each text replaced by the names of the values that it takes. */
function outline(texts: object | string): unknown {
  if (typeof texts === 'string')
    return [...new Set(texts.match(/\{\{\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(texts).map(([key, inner]) => [key, outline(inner)]),
  );
}

test('Spanish has every English text, with the same values in it', async () => {
  // Loading must leave the texts as they were.
  await loadI18n('en');
  expect(outline(es)).toEqual(outline(en));
  expect(outline(esMembers)).toEqual(outline(enMembers));
});

test('every refusal and problem has words', () => {
  expect(Object.keys(en.common.problems)).toEqual(
    expect.arrayContaining(Object.keys(PROBLEMS)),
  );
  expect(Object.keys(en.common.errors)).toEqual(
    expect.arrayContaining(Object.keys(ERROR_STATUS)),
  );
});

test("the app starts in the device's first language that it speaks", () => {
  expect(preferredLanguage(['mi-NZ', 'ES-mx', 'en'])).toBe('es');
  expect(preferredLanguage(['et'])).toBe('en');
});
