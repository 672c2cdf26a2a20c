import {useNavigation} from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/feedback/Banner';
import {DutyCard} from '../../../components/feedback/DutyCard';
import {PushBanner} from '../../../components/feedback/PushBanner';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useIsOnDuty} from '../../../hooks/data/useDuty';
import {usePushPermission} from '../../../hooks/data/usePush';
import {useBesidesPush} from '../../../hooks/data/useBesidesPush';

/** How alerts reach me, and what stands in their way. */
export function ReachBanners(): ReactNode {
  const {t} = useTranslation('alerts');
  const navigation = useNavigation();
  const {phone, optIn} = useWorkspace().membership;
  const granted = usePushPermission().data === 'granted';
  const isOnDuty = useIsOnDuty();
  const onPress = (): void => navigation.navigate('Profile');
  const change = {label: t('push.change'), onPress};
  const reach = useBesidesPush();
  const onlyCritical = reach === 'onlyCritical';
  const fill = onlyCritical ? 'high' : 'tint';
  return (
    <>
      <DutyCard />
      <PushBanner />
      {granted && optIn.push && !isOnDuty && (
        <Banner
          icon={BellRing}
          fill={fill}
          message={t(`push.whileOpen.${reach}`)}
          action={onlyCritical ? change : undefined}
        />
      )}
      {granted && !optIn.push && (
        <Banner
          icon={BellOff}
          fill={fill}
          message={t(onlyCritical ? 'push.allOff' : 'push.optedOut')}
          action={change}
        />
      )}
      {phone === null && (
        <Banner
          icon={PhoneOff}
          fill="high"
          message={t('phone.missing')}
          action={{label: t('phone.add'), onPress}}
        />
      )}
    </>
  );
}
