import {daysBetween} from '@crewline/domain';
import dayjs from 'dayjs';
import {useTranslation} from 'react-i18next';
import type {Fill} from '../../components/basics/fills';
import {showToast} from '../../components/feedback/Toasts';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {ShownTask} from '../../core/shownRecord';
import {useToday} from '../../hooks/data/useTasks';
import {useKeepOpen} from '../../hooks/words/useKeepOpen';

interface TaskProgress {
  label: string;
  fill: Fill;
}

/** "Due Friday", "3 days overdue", "Done". Under a heading that says overdue, the days alone. */
export function useTaskProgress(
  {state, dueOn}: ShownTask,
  isAmongOverdue = false,
): TaskProgress {
  const {t, i18n} = useTranslation('tasks');
  const today = useToday();
  const days = daysBetween(today, dueOn);

  if (state !== 'open')
    return {
      label: t(`state.${state}`),
      fill: state === 'done' ? 'done' : 'low',
    };
  if (days < 0) {
    const key = isAmongOverdue ? 'due.days' : 'due.overdue';
    return {label: t(key, {count: -days}), fill: 'high'};
  }
  if (days === 0) return {label: t('due.today'), fill: 'high'};
  if (days === 1) return {label: t('due.tomorrow'), fill: 'low'};
  const date = dayjs(dueOn).isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY';
  const day = dayjs(dueOn)
    .locale(i18n.language)
    .format(days < 7 ? 'dddd' : date);
  return {label: t('due.on', {day}), fill: 'low'};
}

/** With signal the screen shows the change arrive, so only its absence needs saying. */
export function useTellIfUnsent(): () => void {
  const {t} = useTranslation('submissions');
  const {live} = useWorkspace();
  const keepOpen = useKeepOpen();
  return () => {
    if (live.get() === 'offline')
      showToast(keepOpen(t('toast.saved')), 'unsent');
  };
}
