import type {Language} from '@crewline/domain';
import {createInstance} from 'i18next';
import enAccounts from './locales/en/accounts.json' with {type: 'json'};
import enAlerts from './locales/en/alerts.json' with {type: 'json'};
import enExport from './locales/en/export.json' with {type: 'json'};
import enReplies from './locales/en/replies.json' with {type: 'json'};
import enTasks from './locales/en/tasks.json' with {type: 'json'};
import esAccounts from './locales/es/accounts.json' with {type: 'json'};
import esAlerts from './locales/es/alerts.json' with {type: 'json'};
import esExport from './locales/es/export.json' with {type: 'json'};
import esReplies from './locales/es/replies.json' with {type: 'json'};
import esTasks from './locales/es/tasks.json' with {type: 'json'};

/** Gives plain text. A value named `count` picks the plural form, and one named `context` a variant. */
export type Translate = (
  key: `${'accounts' | 'alerts' | 'export' | 'replies' | 'tasks'}:${string}`,
  values?: Record<string, string | number>,
) => string;

const i18n = createInstance();
void i18n.init({
  initAsync: false,
  fallbackLng: 'en',
  resources: {
    en: {
      accounts: enAccounts,
      alerts: enAlerts,
      export: enExport,
      replies: enReplies,
      tasks: enTasks,
    },
    es: {
      accounts: esAccounts,
      alerts: esAlerts,
      export: esExport,
      replies: esReplies,
      tasks: esTasks,
    },
  } satisfies Record<Language, object>,
  // Texts and pushes are not HTML. `composeMail` escapes what is.
  interpolation: {escapeValue: false},
});

export function translate(language: Language): Translate {
  // Values are what people typed, so they are never read as options or as `$t(...)` references.
  return (key, values = {}) =>
    i18n.t(key, {
      lng: language,
      replace: values,
      count: typeof values.count === 'number' ? values.count : undefined,
      context: values.context?.toString(),
      nest: false,
    });
}
