import {exactKindOf, type Alert} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {dotted} from '../../lib/lists';
import {useTimeWords} from './useTimeWords';

/** "Escalated from Crew 2 • 3 min ago" */
export function useAlertLine(alert: Alert): string {
  const {unitName, at} = alert;
  const {t} = useTranslation('alerts');
  const {ago} = useTimeWords();
  return dotted(t(`occasion.${exactKindOf(alert)}`, {unit: unitName}), ago(at));
}
