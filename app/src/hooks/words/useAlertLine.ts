import type {Alert} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../lib/lists';
import {useTimeWords} from './useTimeWords';

/** "Escalated from Crew 2 • 3 min ago" */
export function useAlertLine({kind, news, unitName, at}: Alert): string {
  const {t} = useTranslation('alerts');
  const {ago} = useTimeWords();
  return dotted(t(`occasion.${news ?? kind}`, {unit: unitName}), ago(at));
}
