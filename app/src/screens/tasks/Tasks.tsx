import {
  holdsAnyRole,
  idSchema,
  READING_ROLES,
  type TaskView,
} from '@crewline/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chips} from '../../components/basics/Chip';
import {LiveChip} from '../../components/basics/LiveChip';
import {EmptyState} from '../../components/feedback/EmptyState';
import {CardList} from '../../components/layout/CardList';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {ListEnd} from '../../components/layout/ListEnd';
import {TapGuard, useHeldRows} from '../../components/layout/TapGuard';
import type {ShownTask} from '../../core/shownRecord';
import {useSelf} from '../../hooks/data/useOrganisation';
import {useTasks} from '../../hooks/data/useTasks';
import {dotted} from '../../lib/lists';
import {numberOf} from '../../lib/recordName';
import type {ScreenProps} from '../../navigation/routes';
import {MyTaskRow, TaskRow} from './components/TaskRow';
import {UnitFilter} from './components/UnitFilter';

const VIEWS: TaskView[] = ['open', 'overdue', 'mine'];

function UnitTaskRow({task}: {task: ShownTask}): ReactNode {
  const {ownerName, unitName, record} = task;
  return (
    <TaskRow
      task={task}
      detail={dotted(ownerName, unitName, record && numberOf(record))}
    />
  );
}

interface TaskListProps {
  view: TaskView;
  unitId: string | undefined;
  header: ReactNode;
}

function TaskList({view, unitId, header}: TaskListProps): ReactNode {
  const {t} = useTranslation('tasks');
  const list = useTasks(view, unitId);
  const held = useHeldRows(list.isKnown ? list.rows : undefined, {
    name: `${view}/${unitId}`,
    hasMore: list.hasMore,
  });
  const rows = list.isKnown ? held.rows : list.rows;
  const Row = view === 'mine' ? MyTaskRow : UnitTaskRow;
  return (
    <CardList
      items={rows}
      header={header}
      renderRow={task => <Row task={task} />}
      empty={
        list.isKnown && !list.hasMore ? (
          <EmptyState
            icon={CircleCheck}
            fill="done"
            title={t(`list.${view}.none`)}
            hint={t(`list.${view}.hint`)}
          />
        ) : null
      }
      footer={<ListEnd list={list} />}
      onEndReached={list.loadMore}
    />
  );
}

/** The open tasks of my units, or my own. */
export function Tasks({route, navigation}: ScreenProps<'Tasks'>): ReactNode {
  const {t} = useTranslation('tasks');
  const readsUnits = holdsAnyRole(useSelf(), READING_ROLES);
  // These can come from an address.
  const asked = VIEWS.find(name => name === route.params?.view) ?? 'open';
  const view = readsUnits ? asked : 'mine';
  const unitId =
    view === 'mine' ? undefined : idSchema.safeParse(route.params?.unitId).data;

  const choices = readsUnits && (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Chips
        on="gradient"
        className="max-w-full flex-wrap"
        label={t('list.show')}
        values={VIEWS}
        labelOf={name => t(`list.${name}.name`)}
        chosen={view}
        onPress={name => navigation.setParams({view: name})}
      />
      {view !== 'mine' && (
        <UnitFilter
          unitId={unitId}
          onChange={chosen => navigation.setParams({unitId: chosen})}
        />
      )}
    </View>
  );

  return (
    <InnerScreen
      title={t(readsUnits ? 'title' : 'cards.mine')}
      aside={<LiveChip />}
      scrolls={false}>
      <TapGuard>
        <TaskList view={view} unitId={unitId} header={choices} />
      </TapGuard>
    </InnerScreen>
  );
}
