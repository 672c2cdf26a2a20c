import {ACTIONS, TASK_ACTIONS} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import {isTaskItem, type OutboxItem} from '../../core/outbox/commands';
import {TAKEN_BACK, UPLOAD_BLOCKED} from '../../core/outbox/commands/command';
import type {Attention} from '../../core/outbox/storage/format';
import {useErrorWords} from './useErrorWords';
import {useTimeWords} from './useTimeWords';

const CHANGES = [
  ...ACTIONS,
  'comment',
  ...TASK_ACTIONS.map(action => `task_${action}` as const),
] as const;

/** Causes that the error's code alone would word falsely. */
function causeOf(item: OutboxItem, {code, fields, details}: Attention) {
  if (code === TAKEN_BACK) return 'takenBack';
  if (details.deactivated) return 'deactivated';
  if (code === 'not_found' && isTaskItem(item)) return 'taskGone';
  if (code === 'history_full' && isTaskItem(item)) return 'taskFull';
  if (code !== 'invalid_values') return undefined;
  if (fields.ownerId) return 'ownerGone';
  if (fields.templateVersion)
    return fields.templateVersion === 'not_found'
      ? 'formGone'
      : 'otherQuestions';
  return fields.unitId ? 'unitGone' : undefined;
}

/** Why the server refused an item of the outbox. The loser of a race learns who did what. */
export function useRefusalWords(): (
  item: OutboxItem,
  attention: Attention,
) => string {
  const {t} = useTranslation(['submissions', 'outbox']);
  const {refusal} = useErrorWords();
  const {dayAndTime} = useTimeWords();
  return (item, attention) => {
    const cause = causeOf(item, attention);
    if (cause) return t(`outbox:reason.${cause}`);
    const {code, message, details} = attention;
    const {actedFirst, noteAdded} = details;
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
