import type {TaskView} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {SeeAll} from '../../../components/layout/SeeAll';
import {useHeldRows} from '../../../components/layout/TapGuard';
import type {ShownTask} from '../../../core/shownRecord';
import {useTasks} from '../../../hooks/data/useTasks';

const SHOWN = 4;

interface FirstTasksProps {
  title: string;
  view: TaskView;
  /** Leaves out those that are due after this day. */
  until?: string;
  renderRow(task: ShownTask): ReactNode;
}

/** A card with the first few of a list. Nothing while there are none. */
export function FirstTasks({
  title,
  view,
  until,
  renderRow,
}: FirstTasksProps): ReactNode {
  const {t} = useTranslation('tasks');
  const navigation = useNavigation();
  const tasks = useTasks(view).rows.filter(
    ({dueOn}) => !until || dueOn <= until,
  );
  const {rows} = useHeldRows(tasks.slice(0, SHOWN));
  if (rows.length === 0) return null;
  return (
    <Card
      role="region"
      aria-label={title}
      title={title}
      aside={
        tasks.length > SHOWN && (
          <SeeAll
            title={title}
            onPress={() => navigation.navigate('Tasks', {view})}
          />
        )
      }>
      {rows.map(task => (
        <Fragment key={task.id}>
          {renderRow(
            task.record?.confidential
              ? {...task, text: t('cards.confidential')}
              : task,
          )}
        </Fragment>
      ))}
    </Card>
  );
}
