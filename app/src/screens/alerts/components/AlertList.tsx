import Bell from 'lucide-react-native/icons/bell';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {ListEnd} from '../../../components/layout/ListEnd';
import {useHeldRows} from '../../../components/layout/TapGuard';
import {TAB_CONTENT} from '../../../components/layout/TabScreen';
import {useAlerts} from '../../../hooks/data/useAlerts';
import {MyDueTasks} from '../../tasks/TaskCards';
import {AlertCard} from './AlertCard';
import {ReachBanners} from './ReachBanners';

const KEEP_PLACE = {minIndexForVisible: 0, autoscrollToTopThreshold: 8};

export function AlertList(): ReactNode {
  const {t} = useTranslation('alerts');
  const list = useAlerts();
  // Alerts arrive only at the top, so holding the first row holds them all.
  const [top] = useHeldRows(
    list.rows.length > 0 ? list.rows.slice(0, 1) : undefined,
  ).rows;
  const withheld = list.rows.findIndex(({id}) => id === top?.id);

  return (
    <FlatList
      tabIndex={0}
      contentContainerClassName={TAB_CONTENT}
      data={list.rows.slice(Math.max(withheld, 0))}
      renderItem={({item}) => <AlertCard alert={item} />}
      windowSize={7}
      maintainVisibleContentPosition={KEEP_PLACE}
      ListHeaderComponent={
        <View className="gap-2.5">
          <ReachBanners />
          <MyDueTasks />
        </View>
      }
      ListEmptyComponent={
        list.isKnown ? (
          <EmptyState
            icon={Bell}
            title={t('empty.title')}
            hint={t('empty.hint')}
          />
        ) : null
      }
      ListFooterComponent={<ListEnd list={list} />}
      onEndReached={list.loadMore}
    />
  );
}
