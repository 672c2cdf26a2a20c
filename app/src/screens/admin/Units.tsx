import type {Member, OrgChart, Unit} from '@crewline/domain';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import {useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/basics/Button';
import {CardList} from '../../components/layout/CardList';
import {Chip} from '../../components/basics/Chip';
import {COLUMN} from '../../components/layout/column';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {NoMatches} from '../../components/feedback/NoMatches';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {SearchBox} from '../../components/inputs/SearchBox';
import {useMemberChart} from '../../hooks/data/useMembers';
import {useSelf} from '../../hooks/data/useOrganisation';
import {topUnitsOf, treeRows} from './units/treeRows';
import {UnitDialog} from './units/UnitDialog';
import {UnitRow} from './units/UnitRow';
import {useIsLeaderless} from './units/useIsLeaderless';

/** A larger tree starts with only its top level open. */
const ALL_OPEN_UP_TO = 40;

function Tree({chart}: {chart: OrgChart<Member>}): ReactNode {
  const {t} = useTranslation('admin');
  const self = useSelf();
  const isLeaderless = useIsLeaderless();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const [showArchived, setShowArchived] = useState(false);
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const [adding, setAdding] = useState(false);

  const tops = useMemo(() => topUnitsOf(chart, self), [chart, self]);
  const mine = useMemo(
    () => tops.flatMap(({id}) => chart.subtree(id)),
    [chart, tops],
  );
  const [startsOpen] = useState(mine.length <= ALL_OPEN_UP_TO);
  const rows = useMemo(
    () =>
      treeRows(chart, tops, {
        query,
        showArchived,
        isOpen: (id, depth) => opened[id] ?? (startsOpen || depth === 0),
      }),
    [chart, tops, query, showArchived, opened, startsOpen],
  );
  const liveCount = mine.filter(({archived}) => !archived).length;

  function reveal({parentId}: Unit): void {
    const above = parentId === null ? [] : chart.pathUp(parentId);
    setOpened({
      ...opened,
      ...Object.fromEntries(above.map(({id}) => [id, true])),
    });
    setTyped('');
  }

  return (
    <InnerScreen
      title={t('menu.Units.title')}
      subtitle={
        liveCount > 0 ? t('units.count', {count: liveCount}) : undefined
      }
      scrolls={false}
      aside={
        liveCount < mine.length && (
          <Chip
            role="checkbox"
            label={t('units.showArchived')}
            selected={showArchived}
            onPress={() => setShowArchived(!showArchived)}
          />
        )
      }
      footer={
        <Button
          icon={Plus}
          label={t('units.add')}
          className="grow"
          onPress={() => setAdding(true)}
        />
      }>
      {mine.length > 0 && (
        <View className={`${COLUMN} pb-2.5`}>
          <SearchBox
            on="gradient"
            label={t('units.search')}
            value={typed}
            onChangeText={setTyped}
          />
        </View>
      )}
      <CardList
        key={query}
        items={rows}
        renderRow={row => (
          <UnitRow
            chart={chart}
            row={row}
            leaderless={isLeaderless(row)}
            onToggle={() => setOpened({...opened, [row.id]: !row.open})}
          />
        )}
        empty={
          query.trim() ? (
            <NoMatches query={query} />
          ) : (
            <EmptyState
              icon={Network}
              title={t('units.empty.title')}
              hint={t('units.empty.hint')}
            />
          )
        }
      />
      {adding && (
        <UnitDialog
          chart={chart}
          unit={{
            name: '',
            parentId: tops.find(({archived}) => !archived)?.id ?? null,
          }}
          onSaved={reveal}
          onClose={() => setAdding(false)}
        />
      )}
    </InnerScreen>
  );
}

export function Units(): ReactNode {
  const {t} = useTranslation('admin');
  const {chart, queries} = useMemberChart();
  if (chart) return <Tree chart={chart} />;
  return (
    <InnerScreen title={t('menu.Units.title')}>
      <NotLoaded queries={queries} />
    </InnerScreen>
  );
}
