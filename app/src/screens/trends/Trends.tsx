import {holdsAnyRole} from '@crewline/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessDenied} from '../../components/feedback/AccessDenied';
import {IconButton} from '../../components/basics/Button';
import {InnerScreen} from '../../components/layout/InnerScreen';
import {Banner} from '../../components/feedback/Banner';
import {NotLoaded} from '../../components/feedback/NotLoaded';
import {Text} from '../../components/basics/Text';
import {useSelf} from '../../hooks/data/useOrganisation';
import {useTrends} from '../../hooks/data/useTrends';
import {useTimeWords} from '../../hooks/words/useTimeWords';
import {Charts} from './components/Charts';
import {Figures} from './components/Figures';
import {UnitFilter} from './components/UnitFilter';

function MyTrends(): ReactNode {
  const {t} = useTranslation(['trends', 'common']);
  const {date, dayAndTime} = useTimeWords();
  const [unitId, setUnitId] = useState<string>();
  const query = useTrends({unitId});
  const trends = query.data;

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
          disabled={query.isFetching}
          onPress={query.refetch}
        />
      }>
      <UnitFilter unitId={unitId} onChange={setUnitId} />
      {trends ? (
        <>
          {query.isError && (
            <Banner
              icon={CloudOff}
              fill="high"
              message={t('stale', {time: dayAndTime(query.dataUpdatedAt)})}
            />
          )}
          <Figures trends={trends} />
          <Charts trends={trends} />
          <Text variant="detail" tone="soft" className="px-4">
            {t('footnote')}
          </Text>
        </>
      ) : (
        <NotLoaded queries={[query]} />
      )}
    </InnerScreen>
  );
}

export function Trends(): ReactNode {
  const {t} = useTranslation();
  const self = useSelf();
  if (holdsAnyRole(self, ['manager', 'admin'])) return <MyTrends />;
  return (
    <InnerScreen title={t('tabs.Trends')}>
      <AccessDenied />
    </InnerScreen>
  );
}
