import {canManageTasks, LIMITS} from '@crewline/domain';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/basics/Button';
import {Card} from '../../components/layout/Card';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {TaskQueue} from '../../core/outbox/taskQueue';
import type {ShownDetail, ShownTask} from '../../core/shownRecord';
import {useOrgChart, useSelf} from '../../hooks/data/useOrganisation';
import {useNearestOwners} from '../../hooks/data/useTaskOwners';
import {dotted} from '../../lib/lists';
import {Text} from '../../components/basics/Text';
import {TaskDialog} from './components/TaskDialog';
import {TaskRow} from './components/TaskRow';

type OpenRecord = Parameters<TaskQueue['addTask']>[0];

function photosOfWork({state, events}: ShownTask): number {
  const done = events.findLast(({action, late}) => action === 'done' && !late);
  return state === 'done' && done ? done.photoKeys.length : 0;
}

/** A record's tasks. Nothing for someone who has none to see and may add none. */
export function RecordTasks({record}: {record: ShownDetail}): ReactNode {
  const {t} = useTranslation('tasks');
  const {outbox} = useWorkspace();
  const chart = useOrgChart();
  const self = useSelf();
  const {id, status, tasks, originUnitId, originUnitName} = record;
  const arrived = status === 'queued' ? undefined : {...record, status};
  const manages = Boolean(
    chart && arrived && canManageTasks(chart, self, arrived),
  );
  const [addingTo, setAddingTo] = useState<OpenRecord>();
  useNearestOwners(originUnitId, manages);
  // The record is known only from its row in a list.
  const unseen =
    (record.openTasks ?? 0) -
    tasks.filter(({state}) => state === 'open').length;
  if (!manages && !addingTo && tasks.length === 0) return null;

  return (
    <Card
      role="region"
      aria-label={t('title')}
      title={t('title')}
      aside={
        manages &&
        tasks.length < LIMITS.tasksPerRecord && (
          <Button
            icon={Plus}
            fill="none"
            shape="small"
            className="-my-3 -mr-4"
            label={t('ask.add.title')}
            onPress={() => setAddingTo(arrived)}
          />
        )
      }>
      {tasks.map(task => {
        const count = photosOfWork(task);
        const detail = dotted(
          task.ownerName,
          count > 0 && t('photos', {count}),
        );
        return <TaskRow key={task.id} task={task} detail={detail} />;
      })}
      {unseen > 0 && (
        <Text variant="detail" tone="soft">
          {t('notLoaded', {count: unseen})}
        </Text>
      )}
      {addingTo && (
        <TaskDialog
          action="add"
          subject={{id, unitId: originUnitId, unitName: originUnitName}}
          isConfidential={record.confidential}
          send={async ({words: text, owner, dueOn}) =>
            owner && dueOn && outbox.addTask(addingTo, {text, owner, dueOn})
          }
          onClose={() => setAddingTo(undefined)}
        />
      )}
    </Card>
  );
}
