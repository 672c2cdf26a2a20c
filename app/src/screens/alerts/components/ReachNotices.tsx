import {useNavigation} from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {PushBanner} from '../../../components/PushBanner';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {usePushPermission} from '../../../hooks/push';

/** How alerts reach me, and what stands in their way. */
export function ReachNotices(): ReactNode {
  const {t} = useTranslation('alerts');
  const navigation = useNavigation();
  const {phone, optIn} = useWorkspace().membership;
  const granted = usePushPermission().data === 'granted';
  const onPress = (): void => navigation.navigate('Profile');
  return (
    <>
      <PushBanner />
      {granted && optIn.push && (
        <Notice icon={BellRing} message={t('push.whileOpen')} />
      )}
      {granted && !optIn.push && (
        <Notice
          icon={BellOff}
          message={t('push.optedOut')}
          action={{label: t('push.change'), onPress}}
        />
      )}
      {phone === null && (
        <Notice
          icon={PhoneOff}
          fill="high"
          message={t('phone.missing')}
          action={{label: t('phone.add'), onPress}}
        />
      )}
    </>
  );
}
