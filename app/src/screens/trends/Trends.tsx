import {
  daysBetween,
  holdsAnyRole,
  READING_ROLES,
  TRENDS_MOST_DAYS,
  trendsQuerySchema,
  type TrendsQuery,
} from '@crewline/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessDenied} from '../../components/feedback/AccessDenied';
import {IconButton} from '../../components/basics/Button';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {Banner} from '../../components/feedback/Banner';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/layout/Card';
import {FilterFields} from '../../components/records/FilterFields';
import {useListZone} from '../../hooks/data/useListZone';
import {useSelf} from '../../hooks/data/useOrganisation';
import {useTrends} from '../../hooks/data/useTrends';
import {useTimeWords} from '../../hooks/words/useTimeWords';
import {dayOf} from '../../lib/zonedTime';
import {readParams} from '../../navigation/readParams';
import type {ScreenProps} from '../../navigation/routes';
import {Charts} from './components/Charts';
import {Figures} from './components/Figures';
import {listsBehind} from './listsBehind';

/** Why the server would refuse this range. */
function useRangeError({from, to}: TrendsQuery): string | undefined {
  const {t} = useTranslation('trends');
  const today = dayOf(useTimeWords().nowMs, useListZone().zone);
  const days = from ? daysBetween(from, to ?? today) : 0;
  if (days < 0) return t('backwards');
  return days < TRENDS_MOST_DAYS
    ? undefined
    : t('tooLong', {weeks: TRENDS_MOST_DAYS / 7});
}

function MyTrends({route, navigation}: ScreenProps<'Trends'>): ReactNode {
  const {t} = useTranslation(['trends', 'common']);
  const {date, dayAndTime} = useTimeWords();
  const filters = readParams(trendsQuerySchema, route.params);
  const rangeError = useRangeError(filters);
  const query = useTrends(filters, !rangeError);
  const trends = query.data;
  const behind = trends && listsBehind(filters, trends);

  return (
    <InnerScreen
      wide
      title={t('common:tabs.Trends')}
      subtitle={
        trends && t('range', {from: date(trends.from), to: date(trends.to)})
      }
      aside={
        <IconButton
          icon={RefreshCw}
          label={t('refresh')}
          disabled={query.isFetching || Boolean(rangeError)}
          onPress={query.refetch}
        />
      }>
      <Card>
        <FilterFields
          filters={filters}
          roles={READING_ROLES}
          unset={{
            from: trends ? date(trends.from) : '…',
            to: t('common:time.today'),
          }}
          errors={{from: rangeError}}
          onChange={navigation.setParams}
        />
      </Card>
      {trends && behind ? (
        <>
          {query.isError && (
            <Banner
              icon={CloudOff}
              fill="high"
              message={t('stale', {time: dayAndTime(query.dataUpdatedAt)})}
            />
          )}
          <Figures trends={trends} behind={behind} />
          <Charts trends={trends} behind={behind} />
          <Text variant="detail" tone="soft" className="px-4">
            {t('footnote')}
          </Text>
        </>
      ) : (
        !rangeError && <NotLoaded queries={[query]} />
      )}
    </InnerScreen>
  );
}

export function Trends(props: ScreenProps<'Trends'>): ReactNode {
  const {t} = useTranslation();
  const self = useSelf();
  if (holdsAnyRole(self, ['manager', 'admin'])) return <MyTrends {...props} />;
  return (
    <InnerScreen title={t('tabs.Trends')}>
      <AccessDenied />
    </InnerScreen>
  );
}
