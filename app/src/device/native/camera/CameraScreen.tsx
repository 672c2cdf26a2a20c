import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/basics/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Heading} from '../../../components/basics/Text';
import {ThemeProvider, ThemeScope} from '../../../themes/ThemeProvider';
import type {LooseImage, Permissions} from '../../ports';
import {useCameraAccess} from './useCameraAccess';
import {Viewfinder} from './Viewfinder';

interface CameraScreenProps {
  permissions: Required<Permissions>;
  onDone(image: LooseImage | null): void;
}

export function CameraScreen({
  permissions,
  onDone,
}: CameraScreenProps): ReactNode {
  const {t} = useTranslation('camera');
  const insets = useSafeAreaInsets();
  const {permission, inForeground} = useCameraAccess(permissions);
  const close = (): void => onDone(null);

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={close}>
      <StatusBar barStyle="light-content" />
      <ThemeProvider scheme="dark">
        <ThemeScope className="flex-1 bg-page">
          <View
            className="flex-1 gap-3 p-3"
            style={{
              marginTop: insets.top,
              marginRight: insets.right,
              marginBottom: insets.bottom,
              marginLeft: insets.left,
            }}>
            <View className="flex-row items-center gap-3">
              <IconButton
                icon={X}
                fill="card"
                label={t('close')}
                onPress={close}
              />
              <Heading level={1} className="flex-1">
                {t('title')}
              </Heading>
            </View>
            {permission === 'granted' && (
              <Viewfinder isActive={inForeground} onPhoto={onDone} />
            )}
            {permission === 'denied' && (
              <EmptyState
                icon={CameraOff}
                title={t('off.title')}
                hint={t('off.hint')}
                action={{
                  label: t('off.openSettings'),
                  onPress: permissions.openSettings,
                }}
              />
            )}
          </View>
        </ThemeScope>
      </ThemeProvider>
    </Modal>
  );
}
