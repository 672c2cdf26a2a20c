import {useMutation} from '@tanstack/react-query';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import BellOff from 'lucide-react-native/icons/bell-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../contexts/DeviceContext';
import type {Duty} from '../../core/duty/withDuty';
import {useIsShared} from '../../hooks/data/useAccount';
import {useDuty, useDutyObstacle, useIsOnDuty} from '../../hooks/data/useDuty';
import {useLiveState} from '../../hooks/data/useLive';
import {usePushPermission} from '../../hooks/data/usePush';
import {Text} from '../basics/Text';
import {FieldError} from '../inputs/Labelled';
import {SwitchRow} from '../inputs/SwitchRow';
import {Card} from '../layout/Card';
import {Banner} from './Banner';

const OBSTACLE_ICONS = {notifications: BellOff, battery: BatteryWarning};

function DutySwitch({duty}: {duty: Duty}): ReactNode {
  const {t} = useTranslation('alerts');
  const {permissions, dutyService} = useDevice();
  const isOnDuty = useIsOnDuty();
  const isShared = useIsShared();
  const obstacle = useDutyObstacle();
  const permission = usePushPermission();
  const connection = useLiveState() === 'live' ? 'connected' : 'notConnected';
  const change = useMutation({
    async mutationFn(on: boolean): Promise<'refused' | void> {
      if (!on) return duty.end();
      const answer = await permissions.request('notifications');
      void permission.refetch();
      return answer === 'granted' ? duty.start() : 'refused';
    },
  });
  const wasRefused = change.data === 'refused' && permission.data !== 'granted';
  const inTheWay = wasRefused ? 'notifications' : obstacle;
  const status =
    inTheWay === 'notifications' ? undefined : t(`duty.${connection}.body`);

  return (
    <Card>
      <SwitchRow
        title={t('duty.title')}
        detail={isOnDuty ? status : t('duty.offer')}
        value={isOnDuty}
        disabled={change.isPending}
        onChange={on => change.mutate(on)}
      />
      {change.isError && <FieldError message={t('duty.failed')} />}
      {isOnDuty && isShared && (
        <Text variant="detail" tone="soft">
          {t('duty.shared')}
        </Text>
      )}
      {inTheWay && (
        <Banner
          icon={OBSTACLE_ICONS[inTheWay]}
          fill="high"
          message={t(`duty.obstacle.${inTheWay}`)}
          action={{
            label: t('duty.obstacle.open'),
            onPress: () => dutyService?.openSettings(inTheWay),
          }}
        />
      )}
    </Card>
  );
}

/** For leaders and managers, on a device that can stay connected. */
export function DutyCard(): ReactNode {
  const duty = useDuty();
  return duty && <DutySwitch duty={duty} />;
}
