import {ACTIONS} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {UPLOAD_BLOCKED} from '../../core/outbox/commands/command';
import type {Attention} from '../../core/outbox/storage/format';
import {useErrorWords} from './useErrorWords';
import {useTimeWords} from './useTimeWords';

/** Why the server refused an item of the outbox. The loser of a race learns who did what. */
export function useRefusalWords(): (attention: Attention) => string {
  const {t} = useTranslation(['submissions', 'outbox']);
  const {refusal} = useErrorWords();
  const {dayAndTime} = useTimeWords();
  return ({code, message, details: {actedFirst}}) => {
    if (code === UPLOAD_BLOCKED)
      return t('outbox:reason.blocked') + (message && ` (${message})`);
    const action = ACTIONS.find(known => known === actedFirst?.action);
    return actedFirst && action
      ? t(`actedFirst.${action}`, {
          name: actedFirst.byName,
          time: dayAndTime(actedFirst.at),
        })
      : refusal(code, message);
  };
}
