import {addDays} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/data/useTasks';
import {dotted} from '../../lib/lists';
import {FirstTasks} from './components/FirstTasks';
import {MyTaskRow, TaskRow} from './components/TaskRow';

export function MyTasks(): ReactNode {
  const {t} = useTranslation('tasks');
  return (
    <FirstTasks
      title={t('cards.mine')}
      view="mine"
      renderRow={task => <MyTaskRow task={task} />}
    />
  );
}

/** Those of mine that I am reminded of: from the day before each is due. */
export function MyDueTasks(): ReactNode {
  const {t} = useTranslation('tasks');
  return (
    <FirstTasks
      title={t('cards.due')}
      view="mine"
      until={addDays(useToday(), 1)}
      renderRow={task => <MyTaskRow task={task} />}
    />
  );
}

export function OverdueTasks(): ReactNode {
  const {t} = useTranslation('tasks');
  return (
    <FirstTasks
      title={t('cards.overdue')}
      view="overdue"
      renderRow={task => (
        <TaskRow
          isAmongOverdue
          task={task}
          detail={dotted(task.ownerName, task.unitName)}
        />
      )}
    />
  );
}
