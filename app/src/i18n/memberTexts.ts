import type {Language} from '@crewline/domain';
import type {i18n, ResourceLanguage} from 'i18next';
import {enMembers} from './locales/en/members';
import {esMembers} from './locales/es/members';

const MEMBER_TEXTS: Record<Language, ResourceLanguage> = {
  en: enMembers,
  es: esMembers,
};

/** A browser gets these with the members' screens, so Sign in does not wait for them. */
export function withMemberTexts(instance: i18n): i18n {
  for (const [language, texts] of Object.entries(MEMBER_TEXTS))
    for (const [namespace, bundle] of Object.entries(texts))
      instance.addResourceBundle(language, namespace, bundle);
  return instance;
}
