import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import Wrench from 'lucide-react-native/icons/wrench';
import {useTranslation} from 'react-i18next';
import type {ShownTaskEvent} from '../../core/shownRecord';
import {useTimeWords} from '../../hooks/words/useTimeWords';
import {dotted} from '../../lib/lists';
import type {Line, Wording} from '../submissions/history/wording';

type Action = ShownTaskEvent['action'];

const LOOKS: Record<Action | 'unsent', Pick<Line, 'icon' | 'tone'>> = {
  add: {icon: Wrench, tone: 'action'},
  done: {icon: CircleCheck, tone: 'on-done'},
  reopen: {icon: RotateCcw, tone: 'on-high'},
  redate: {icon: CalendarClock, tone: 'action'},
  reassign: {icon: UserRound, tone: 'action'},
  return: {icon: UserRound, tone: 'on-high'},
  cancel: {icon: Ban, tone: 'soft'},
  unsent: {icon: CloudOff, tone: 'on-medium'},
};

/** Words a change to a task. Given the task's `text`, it says which task. */
export function useTaskLine(when: Wording['when']): Wording['taskLine'] {
  const {t} = useTranslation(['tasks', 'submissions']);
  const {date} = useTimeWords();

  return (event, text) => {
    const {action, byName: name, ownerName: owner, late, unsent} = event;
    const look = LOOKS[unsent ? 'unsent' : action] ?? LOOKS.add;
    const task = text === undefined ? t('event.it') : t('event.named', {text});
    const leavesOpen = !late && action !== 'done' && action !== 'cancel';
    const count = event.photoKeys.length;

    function title(): string {
      if (action === 'cancel' && name === null)
        return t('event.withdrawn', {task});
      if (!late) return t(`event.${action}`, {name, owner, task});
      return t(action === 'done' ? 'event.lateDone' : 'event.lateNote', {
        name,
        task,
      });
    }
    return {
      icon: look.icon,
      tone: late ? 'on-high' : look.tone,
      title: title(),
      quote: event.note,
      detail: dotted(
        when(event.at),
        leavesOpen && t('due.on', {day: date(event.dueOn)}),
        count > 0 && t('photos', {count}),
        late && t('event.late'),
        unsent && t('submissions:progress.unsent'),
      ),
    };
  };
}
