import {LANGUAGES, type Language} from '@crewline/domain';
import {createInstance, type i18n} from 'i18next';
import {en} from './locales/en';
import {es} from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** The first of the device's languages that Crewline speaks. */
export function preferredLanguage(tags: string[]): Language {
  const spoken = tags.flatMap(tag =>
    LANGUAGES.filter(language => tag.toLowerCase().split('-')[0] === language),
  );
  return spoken[0] ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    resources: {en, es},
    initAsync: false,
    // React never reads text as markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
