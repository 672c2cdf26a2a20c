import Download from 'lucide-react-native/icons/download';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevice} from '../../contexts/DeviceContext';
import type {Installer} from '../../device/ports';
import {useWatched} from '../../hooks/data/useWatched';
import {Button} from '../basics/Button';
import {IconDisc} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Dialog} from '../dialogs/Dialog';
import {Card} from '../layout/Card';

interface InstallOfferProps {
  /** Then only iOS is asked, where the installed app starts with storage of its own. */
  beforeSignIn?: boolean;
}

function Offer({
  installer,
  beforeSignIn,
}: InstallOfferProps & {installer: Installer}): ReactNode {
  const {t} = useTranslation();
  const way = useWatched(installer);
  const [explaining, setExplaining] = useState(false);
  const finish = (): void => setExplaining(false);

  if (!way || (beforeSignIn && way !== 'homeScreen')) return null;
  return (
    <Card>
      <View className="flex-row items-center gap-2.5">
        <IconDisc as={Download} fill="tint" />
        <Text variant="detail" className="flex-1">
          {t(beforeSignIn ? 'install.beforeSignIn' : 'install.why')}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-end gap-2.5">
        <Button
          fill="none"
          shape="small"
          label={t('install.decline')}
          onPress={installer.decline}
        />
        <Button
          fill="tint"
          shape="small"
          label={t(way === 'prompt' ? 'install.go' : 'install.how')}
          onPress={
            way === 'prompt' ? installer.prompt : () => setExplaining(true)
          }
        />
      </View>
      {explaining && way !== 'prompt' && (
        <Dialog
          title={t('install.title')}
          onDismiss={finish}
          footer={
            <Button
              label={t('actions.done')}
              className="grow"
              onPress={finish}
            />
          }>
          <Text>{t(`install.${way}`)}</Text>
          {!beforeSignIn && (
            <Text tone="soft">
              {t(way === 'menu' ? 'install.noMenu' : 'install.startsEmpty')}
            </Text>
          )}
        </Dialog>
      )}
    </Card>
  );
}

/** Shown while a browser may erase the outbox, until the app is installed or the person declines. */
export function InstallOffer(props: InstallOfferProps): ReactNode {
  const {installer} = useDevice();
  return installer && <Offer installer={installer} {...props} />;
}
