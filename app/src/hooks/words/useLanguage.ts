import type {Language} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {preferredLanguage} from '../../i18n';

/** The member's language, or the one on screen when this release does not speak theirs. */
export function useLanguage(): Language {
  const {i18n} = useTranslation();
  return preferredLanguage([useWorkspace().membership.language, i18n.language]);
}
