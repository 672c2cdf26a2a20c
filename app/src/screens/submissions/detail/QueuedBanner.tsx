import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {useKeepOpen} from '../../../hooks/words/useKeepOpen';

export function QueuedBanner({refused}: {refused: boolean}): ReactNode {
  const {t} = useTranslation('submissions');
  const navigation = useNavigation();
  const keepOpen = useKeepOpen();
  return (
    <Banner
      icon={CloudOff}
      fill="high"
      message={refused ? t('queued.refused') : keepOpen(t('queued.waiting'))}
      action={{
        label: t('queued.outbox'),
        onPress: () => navigation.navigate('Outbox', undefined, {pop: true}),
      }}
    />
  );
}
