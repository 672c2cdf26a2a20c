import {LANGUAGES, type Language} from '@crewline/domain';
import {createInstance, type i18n, type ParseKeys} from 'i18next';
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
