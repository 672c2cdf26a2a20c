import BellOff from 'lucide-react-native/icons/bell-off';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePushPermission, useTurnOnPush} from '../../hooks/data/usePush';
import {useBesidesPush} from '../../hooks/data/useBesidesPush';
import {Button} from '../basics/Button';
import {Dialog} from '../dialogs/Dialog';
import {Banner} from './Banner';
import {Text} from '../basics/Text';

/** Shown until this device may show notifications. */
export function PushBanner(): ReactNode {
  const {t} = useTranslation(['alerts', 'common']);
  const {data: permission, refetch} = usePushPermission();
  const reach = useBesidesPush();
  const [explaining, setExplaining] = useState(false);
  const turnOn = useTurnOnPush(() => setExplaining(true));
  function finish(): void {
    setExplaining(false);
    void refetch();
  }

  if (!permission || permission === 'granted') return null;
  return (
    <>
      <Banner
        icon={BellOff}
        fill={reach === 'onlyCritical' ? 'high' : 'tint'}
        message={t(`push.off.${reach}`)}
        action={{label: t('push.turnOn'), onPress: turnOn}}
      />
      {explaining && (
        <Dialog
          title={t('push.blockedTitle')}
          onDismiss={finish}
          footer={
            <Button
              label={t('common:actions.done')}
              className="grow"
              onPress={finish}
            />
          }>
          <Text>{t('push.blockedSteps')}</Text>
          <Text tone="soft">{t('push.blockedOnApple')}</Text>
        </Dialog>
      )}
    </>
  );
}
