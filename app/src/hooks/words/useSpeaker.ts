import {useTranslation} from 'react-i18next';
import {preferredLanguage} from '../../i18n';
import type {Speaker} from '../../lib/answerWords';

/** In the language on screen, so it serves someone with no membership too. */
export function useSpeaker(): Speaker {
  const {t, i18n} = useTranslation(['outbox', 'common']);
  return {t, language: preferredLanguage([i18n.language])};
}
