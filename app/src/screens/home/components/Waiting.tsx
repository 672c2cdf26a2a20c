import {
  holdsAnyRole,
  priorityRank,
  READING_ROLES,
  RESPONDING_ROLES,
  type Alert,
} from '@crewline/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatCount, PriorityBadge} from '../../../components/basics/Badge';
import {Card} from '../../../components/layout/Card';
import {FILLS} from '../../../components/basics/fills';
import {ListRow} from '../../../components/layout/ListRow';
import {
  useHeldRows,
  useHeldPresence,
} from '../../../components/layout/TapGuard';
import {Text} from '../../../components/basics/Text';
import {Touchable} from '../../../components/basics/Touchable';
import {
  useAlerts,
  useUnacknowledgedAlertCount,
} from '../../../hooks/data/useAlerts';
import {useSelf} from '../../../hooks/data/useOrganisation';
import {useRecordCounts} from '../../../hooks/data/useSubmissions';
import {useAlertLine} from '../../../hooks/words/useAlertLine';

const SHOWN = 3;

function CountTile({
  count,
  screen,
}: {
  count: number | undefined;
  screen: 'Submissions' | 'Alerts';
}): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const {background, tone} = FILLS[count ? 'high' : 'page'];
  return (
    <Touchable
      className={`min-h-16 max-w-full grow basis-text-[8.5rem] rounded-xl px-3.5 py-2.5 ${background}`}
      onPress={() =>
        navigation.navigate(
          'Tabs',
          screen === 'Submissions'
            ? {screen, params: {view: 'needsAction'}}
            : {screen},
        )
      }>
      <Text variant="title" tone={tone}>
        {count === undefined ? '–' : formatCount(count)}
      </Text>
      <Text variant="detail" tone={tone}>
        {t(`waiting.${screen}`, {count: count ?? 0})}
      </Text>
    </Touchable>
  );
}

function AlertRow({alert}: {alert: Alert}): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={alert.templateName}
      detail={useAlertLine(alert)}
      badge={<PriorityBadge priority={alert.priority} />}
      onPress={() =>
        navigation.navigate('Submission', {id: alert.submissionId})
      }
    />
  );
}

/** What waits for me, with the most urgent of my alerts. Leaders and managers see it even when nothing does. */
export function Waiting(): ReactNode {
  const {t} = useTranslation('home');
  const self = useSelf();
  const oversees = holdsAnyRole(self, READING_ROLES);
  const needingAction = useRecordCounts(oversees).data?.count;
  const unacknowledged = useUnacknowledgedAlertCount();
  const urgentFirst = useAlerts('unacknowledged').rows.toSorted(
    (a, b) => priorityRank(b.priority) - priorityRank(a.priority),
  );
  const alerts = useHeldRows(urgentFirst.slice(0, SHOWN)).rows;
  const shown = useHeldPresence(
    holdsAnyRole(self, RESPONDING_ROLES) ||
      Boolean(needingAction) ||
      alerts.length > 0,
  );

  if (!shown) return null;
  return (
    <Card title={t('waiting.title')}>
      <View className="flex-row flex-wrap gap-2">
        {oversees && <CountTile screen="Submissions" count={needingAction} />}
        <CountTile screen="Alerts" count={unacknowledged} />
      </View>
      {alerts.map(alert => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </Card>
  );
}
