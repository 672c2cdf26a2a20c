import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {isReport} from '../../../core/outbox/commands';
import {usePending} from '../../../hooks/data/useOutbox';
import {useKeepOpen} from '../../../hooks/words/useKeepOpen';

export function QueuedBanner({recordId}: {recordId: string}): ReactNode {
  const {t} = useTranslation(['submissions', 'outbox']);
  const navigation = useNavigation();
  const keepOpen = useKeepOpen();
  const report = usePending(recordId).find(isReport);

  function message(): string {
    if (report?.takenBack) return t('outbox:takeBack.pending');
    if (report?.lostByServer) return t('outbox:lostByServer');
    return report?.attention
      ? t('queued.refused')
      : keepOpen(t('queued.waiting'));
  }
  return (
    <Banner
      icon={CloudOff}
      fill="high"
      message={message()}
      action={{
        label: t('queued.outbox'),
        onPress: () => navigation.navigate('Outbox', undefined, {pop: true}),
      }}
    />
  );
}
