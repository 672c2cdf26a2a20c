import {priorityRank, type Alert} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount, PriorityBadge} from '../../../components/basics/Badge';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {SeeAll} from '../../../components/layout/SeeAll';
import {useHeldRows} from '../../../components/layout/TapGuard';
import {
  useUnacknowledgedAlertCount,
  useUnacknowledgedAlerts,
} from '../../../hooks/data/useAlerts';
import {useAlertLine} from '../../../hooks/words/useAlertLine';
import {recordName} from '../../../lib/recordName';

const SHOWN = 3;

function AlertRow({alert}: {alert: Alert}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={recordName(alert)}
      detail={useAlertLine(alert)}
      badge={<PriorityBadge priority={alert.priority} />}
      onPress={() =>
        navigation.navigate('Submission', {id: alert.submissionId})
      }
    />
  );
}

/** The most urgent of my alerts whose records still wait. */
export function MyAlerts(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const count = useUnacknowledgedAlertCount() ?? 0;
  const urgentFirst = useUnacknowledgedAlerts().rows.toSorted(
    (a, b) => priorityRank(b.priority) - priorityRank(a.priority),
  );
  const alerts = useHeldRows(urgentFirst.slice(0, SHOWN)).rows;

  if (alerts.length === 0) return null;
  const title = t('alerts', {count, total: formatCount(count)});
  return (
    <Card
      title={title}
      aside={
        <SeeAll
          title={title}
          onPress={() => navigation.navigate('Tabs', {screen: 'Alerts'})}
        />
      }>
      {alerts.map(alert => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </Card>
  );
}
