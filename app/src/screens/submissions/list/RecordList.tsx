import {isSerious, type SubmissionFilters} from '@crewline/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {TAB_CONTENT} from '../../../components/layout/TabScreen';
import {useHeldRows} from '../../../components/layout/TapGuard';
import {isUrgentFirst} from '../../../core/listed';
import type {ShownRecord} from '../../../core/shownRecord';
import {useOrgChart, useSelf} from '../../../hooks/data/useOrganisation';
import {useShownRecords} from '../../../hooks/data/useShownRecords';
import {mayRead} from '../../../lib/understood';
import {BulkBar} from './BulkBar';
import {DayHeading} from './DayHeading';
import {ListCaveat, ListFoot, mayLackRows} from './ListEdges';
import {RecordRow} from './RecordRow';
import type {ListChoices} from './useListChoices';
import {useSelection, type Chosen, type SelectingOffer} from './useSelection';

const AT_TOP_PX = 8;

const isUrgent = (row: ShownRecord): boolean => isSerious(row.priority);

interface RecordListProps {
  filters: SubmissionFilters;
  openId: string | undefined;
  choices: ListChoices;
  onOpen(id: string): void;
  /** Hands the toolbar a way to start selecting, while there are several rows to choose from. */
  offerSelecting(offer: SelectingOffer | undefined): void;
}

/** Mount it in a `TapGuard`, under a new key for each set of filters. */
export function RecordList({
  filters,
  openId,
  choices,
  onOpen,
  offerSelecting,
}: RecordListProps): ReactNode {
  const {t} = useTranslation('submissions');
  const chart = useOrgChart();
  const self = useSelf();
  const scroller = useRef<FlatList>(null);
  const [scrolled, setScrolled] = useState(false);
  const [barHeight, setBarHeight] = useState(0);
  const [chosen, choose] = useState<Chosen[] | null>(null);

  const list = useShownRecords(filters);
  const held = useHeldRows(list.isKnown ? list.rows : undefined, {
    busy: scrolled || chosen !== null,
    hasMore: list.hasMore,
    isUrgent,
    // Not a record that I may no longer read, nor a discarded report.
    mayStay: row =>
      (row.status !== 'queued' && chart && mayRead(chart, self, row)) ||
      list.rows.some(({id}) => id === row.id),
  });
  const {withheld, catchUp} = held;
  // What the device holds gives way at once to the server's answer.
  const rows = list.isKnown ? held.rows : list.rows;
  const selection = useSelection(rows, chosen, choose);
  const maySelect = !selection.active && selection.eligible.length > 1;
  useEffect(
    () => offerSelecting(maySelect ? {start: () => choose([])} : undefined),
    [maySelect, offerSelecting],
  );
  const edge = {list, choices, isEmpty: rows.length === 0};

  return (
    <>
      <FlatList
        ref={scroller}
        tabIndex={0}
        contentContainerClassName={TAB_CONTENT}
        data={rows}
        windowSize={7}
        renderItem={({item, index}) => (
          <>
            {!isUrgentFirst(filters) && (
              <DayHeading row={item} above={rows[index - 1]} />
            )}
            <RecordRow
              row={item}
              typed={filters.q}
              match={list.matches[item.id]}
              isMine={item.authorId === self.id}
              isOpen={item.id === openId}
              choice={selection.choiceOf(item.id)}
              onPress={selection.active ? selection.toggle : onOpen}
            />
          </>
        )}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          mayLackRows(edge) ? <ListCaveat {...edge} /> : null
        }
        ListFooterComponent={<ListFoot {...edge} />}
        ListFooterComponentStyle={{paddingBottom: barHeight}}
        onEndReached={list.loadMore}
        scrollEventThrottle={50}
        onScroll={({nativeEvent}) =>
          setScrolled(nativeEvent.contentOffset.y > AT_TOP_PX)
        }
      />
      {withheld.length > 0 && (
        <Button
          shape="pill"
          icon={ArrowUp}
          fill={withheld.some(isUrgent) ? 'critical' : 'action'}
          label={t('list.arrivals', {count: withheld.length})}
          className="absolute top-1 self-center shadow-lg"
          onPress={() => {
            catchUp();
            scroller.current?.scrollToOffset({offset: 0, animated: false});
          }}
        />
      )}
      <View
        className="absolute inset-x-0 bottom-0"
        onLayout={({nativeEvent}) => setBarHeight(nativeEvent.layout.height)}>
        <BulkBar
          selection={selection}
          moreRemain={list.hasMore || withheld.length > 0}
        />
      </View>
    </>
  );
}
