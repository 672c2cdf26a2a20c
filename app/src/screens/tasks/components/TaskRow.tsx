import {useNavigation} from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/basics/Badge';
import {RowDisc} from '../../../components/basics/Icon';
import {ListRow} from '../../../components/layout/ListRow';
import type {ShownTask} from '../../../core/shownRecord';
import {dotted} from '../../../lib/lists';
import {useTaskProgress} from '../useTaskWords';

interface TaskBadgeProps {
  task: ShownTask;
  isAmongOverdue?: boolean;
}

export function TaskBadge({task, isAmongOverdue}: TaskBadgeProps): ReactNode {
  const {t} = useTranslation(['outbox', 'submissions']);
  const progress = useTaskProgress(task, isAmongOverdue);
  if (task.needsAttention)
    return <Badge label={t('state.needsAttention')} fill="high" />;
  if (!task.unsent) return <Badge {...progress} />;
  const state = task.state !== 'open' && progress.label;
  return (
    <Badge
      label={dotted(state, t('submissions:progress.unsent'))}
      fill="medium"
    />
  );
}

export function TaskRow({
  task,
  isAmongOverdue,
  ...row
}: TaskBadgeProps & {detail: string; leading?: ReactNode}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={task.text}
      badge={<TaskBadge task={task} isAmongOverdue={isAmongOverdue} />}
      onPress={() => navigation.navigate('Task', {id: task.id})}
      {...row}
    />
  );
}

export function MyTaskRow({task}: {task: ShownTask}): ReactNode {
  const {t} = useTranslation('tasks');
  return (
    <TaskRow
      task={task}
      leading={<RowDisc as={Wrench} />}
      detail={dotted(t('from', {name: task.givenByName}), task.unitName)}
    />
  );
}
