import {LANGUAGES, type Language} from '@crewline/domain';
import {
  createInstance,
  type i18n,
  type ParseKeys,
  type ResourceLanguage,
} from 'i18next';
import {en} from './locales/en';
import type {enMembers} from './locales/en/members';
import spanishName from './locales/es/language.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en & typeof enMembers;
  }
}

/** The first of the device's languages that Crewline speaks. */
export function preferredLanguage(tags: string[]): Language {
  const spoken = tags.flatMap(tag =>
    LANGUAGES.filter(language => tag.toLowerCase().split('-')[0] === language),
  );
  return spoken[0] ?? 'en';
}

/** A browser fetches any language but English on demand. */
export const TEXTS: Record<Language, () => Promise<ResourceLanguage>> = {
  en: async () => en,
  es: async () => (await import('./locales/es')).es,
};

export function speak(
  instance: i18n,
  language: Language,
  texts: ResourceLanguage,
): void {
  for (const [namespace, bundle] of Object.entries(texts))
    instance.addResourceBundle(language, namespace, bundle);
  void instance.changeLanguage(language);
}

/** With every text, for use away from the screens. */
export async function loadI18n(language: Language): Promise<i18n> {
  const {withMemberTexts} = await import('./memberTexts');
  const instance = withMemberTexts(createI18n());
  speak(instance, language, await TEXTS[language]());
  return instance;
}

/** It speaks the first screens' English, and knows what each language calls itself. */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    // i18next adds later texts to the object that it is given.
    resources: {en: {...en}, es: {language: spanishName}},
    initAsync: false,
    // React never reads text as markup.
    interpolation: {escapeValue: false},
    // A newer server's value has no text of its own, so `status.paused` reads as `status.unknown`.
    appendNamespaceToMissingKey: true,
    parseMissingKeyHandler(key, _defaultValue, values) {
      const path = key.split('.');
      const unknown = path
        .map((_, depth) => [...path.slice(0, depth), 'unknown'].join('.'))
        .findLast(candidate => instance.exists(candidate));
      return unknown ? instance.t(unknown as ParseKeys, values) : key;
    },
  });
  return instance;
}
