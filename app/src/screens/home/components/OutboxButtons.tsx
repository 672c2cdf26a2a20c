import {useNavigation} from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/basics/Button';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useOrgChart} from '../../../hooks/data/useOrganisation';
import {useOutbox} from '../../../hooks/data/useOutbox';
import {useConfidentialUnitId} from '../../../hooks/data/useTemplates';
import {useOpenLink} from '../../../components/feedback/useOpenLink';
import {useSendNow} from '../../outbox/useSendNow';
import {personToCall, type OutboxNews} from '../outboxNews';

/** With no report queued, the nearest leader of `unitId`. */
export function CallLeader({unitId}: {unitId?: string}): ReactNode {
  const {t} = useTranslation('home');
  const {memberId, primaryUnitId} = useWorkspace().membership;
  const chart = useOrgChart();
  const outbox = useOutbox();
  const openLink = useOpenLink();
  const confidentialUnitOf = useConfidentialUnitId();
  const me = {memberId, primaryUnitId: unitId ?? primaryUnitId};
  const leader = chart && personToCall(chart, outbox, me, confidentialUnitOf);
  return (
    leader && (
      <Button
        icon={Phone}
        shape="snug"
        label={t('outbox.call', {name: leader.name})}
        className="grow-[3]"
        onPress={() => openLink(`tel:${leader.phone}`)}
      />
    )
  );
}

export function OutboxButtons({news}: {news: OutboxNews}): ReactNode {
  const {t} = useTranslation(['home', 'outbox', 'common']);
  const navigation = useNavigation();
  const sendNow = useSendNow();

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {news.worthACall && <CallLeader />}
      {news.state === 'stuck' ? (
        <Button
          fill="tint"
          shape="snug"
          label={t('outbox.open')}
          className="grow"
          onPress={() => navigation.navigate('Outbox')}
        />
      ) : (
        <Button
          icon={RefreshCw}
          fill="tint"
          shape="snug"
          label={t(
            news.state === 'unreadable'
              ? 'common:actions.retry'
              : 'outbox:sendNow',
          )}
          className="grow"
          {...sendNow}
        />
      )}
    </View>
  );
}
