import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Modal, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, IconButton} from '../../components/basics/Button';
import {TapShield} from '../../components/basics/TapShield';
import {Heading} from '../../components/basics/Text';
import {Banner} from '../../components/feedback/Banner';
import {EmptyState} from '../../components/feedback/EmptyState';
import type {
  CameraControlsProps,
  CameraFrameProps,
  CameraLayout,
} from '../../device/ports';
import {ThemeProvider, ThemeScope} from '../../themes/ThemeProvider';

function Frame({
  denied,
  onOpenSettings,
  onClose,
  children,
}: CameraFrameProps): ReactNode {
  const {t} = useTranslation('camera');
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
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
                onPress={onClose}
              />
              <Heading level={1} className="flex-1">
                {t('title')}
              </Heading>
            </View>
            {children}
            {denied && (
              <EmptyState
                icon={CameraOff}
                title={t('off.title')}
                hint={t('off.hint')}
                action={{
                  label: t('off.openSettings'),
                  onPress: onOpenSettings,
                }}
              />
            )}
          </View>
          <TapShield />
        </ThemeScope>
      </ThemeProvider>
    </Modal>
  );
}

function Controls({
  running,
  step,
  flash,
  onFlash,
  onTake,
  children,
}: CameraControlsProps): ReactNode {
  const {t} = useTranslation('camera');
  return (
    <>
      <View className="flex-1 justify-center overflow-hidden rounded-2xl bg-black">
        {children}
        {!running && step === 'aiming' && (
          <ActivityIndicator
            size="large"
            color="white"
            aria-label={t('starting')}
          />
        )}
      </View>
      {step === 'failed' && (
        <Banner icon={CameraOff} fill="high" message={t('failed')} />
      )}
      <View className="flex-row items-center gap-3">
        <Button
          className="flex-1"
          icon={Camera}
          label={t('takePhoto')}
          disabled={!running}
          busy={step === 'taking'}
          onPress={onTake}
        />
        {flash !== undefined && (
          <IconButton
            role="switch"
            aria-checked={flash}
            icon={flash ? Zap : ZapOff}
            fill={flash ? 'action' : 'card'}
            label={t('flash')}
            onPress={() => onFlash(!flash)}
          />
        )}
      </View>
    </>
  );
}

function NoCamera(): ReactNode {
  const {t} = useTranslation('camera');
  return (
    <EmptyState
      icon={CameraOff}
      title={t('none.title')}
      hint={t('none.hint')}
    />
  );
}

export const cameraLayout: CameraLayout = {Frame, Controls, NoCamera};
