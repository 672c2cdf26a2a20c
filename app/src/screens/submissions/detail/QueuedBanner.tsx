import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';

export function QueuedBanner({refused}: {refused: boolean}): ReactNode {
  const {t} = useTranslation('submissions');
  const navigation = useNavigation();
  return (
    <Banner
      icon={CloudOff}
      fill="high"
      message={t(refused ? 'queued.refused' : 'queued.waiting')}
      action={{
        label: t('queued.outbox'),
        onPress: () => navigation.navigate('Outbox', undefined, {pop: true}),
      }}
    />
  );
}
