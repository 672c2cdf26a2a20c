import {ACTIONS, TASK_ACTIONS} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {UPLOAD_BLOCKED} from '../../core/outbox/commands/command';
import type {Attention} from '../../core/outbox/storage/format';
import {useErrorWords} from './useErrorWords';
import {useTimeWords} from './useTimeWords';

const CHANGES = [
  ...ACTIONS,
  'comment',
  ...TASK_ACTIONS.map(action => `task_${action}` as const),
] as const;

/** Why the server refused an item of the outbox. The loser of a race learns who did what. */
export function useRefusalWords(): (attention: Attention) => string {
  const {t} = useTranslation(['submissions', 'outbox']);
  const {refusal} = useErrorWords();
  const {dayAndTime} = useTimeWords();
  return ({code, message, details: {actedFirst, noteAdded}}) => {
    if (code === UPLOAD_BLOCKED)
      return t('outbox:reason.blocked') + (message && ` (${message})`);
    const action = CHANGES.find(known => known === actedFirst?.action);
    if (!actedFirst || !action) return refusal(code, message);
    const who = t(`actedFirst.${action}`, {
      name: actedFirst.byName,
      time: dayAndTime(actedFirst.at),
    });
    return noteAdded ? `${who} ${t('refused.noteAdded')}` : who;
  };
}
