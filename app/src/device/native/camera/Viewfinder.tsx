import CameraIcon from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {Button, IconButton} from '../../../components/basics/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Banner} from '../../../components/feedback/Banner';
import type {LooseImage} from '../../ports';

interface ViewfinderProps {
  isActive: boolean;
  onPhoto(image: LooseImage): void;
}

export function Viewfinder({isActive, onPhoto}: ViewfinderProps): ReactNode {
  const {t} = useTranslation('camera');
  const back = useCameraDevice('back');
  const front = useCameraDevice('front');
  const lens = back ?? front;
  const output = usePhotoOutput({containerFormat: 'jpeg'});
  const [running, setRunning] = useState(false);
  const [flash, setFlash] = useState(false);
  const [step, setStep] = useState<'aiming' | 'taking' | 'failed'>('aiming');

  async function takePhoto(): Promise<void> {
    setStep('taking');
    try {
      const {filePath} = await output.capturePhotoToFile(
        {flashMode: flash ? 'on' : 'off'},
        {},
      );
      onPhoto({uri: encodeURI(`file://${filePath}`)});
    } catch {
      setStep('failed');
    }
  }

  if (!lens)
    return (
      <EmptyState
        icon={CameraOff}
        title={t('none.title')}
        hint={t('none.hint')}
      />
    );

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-2xl bg-black">
        <Camera
          style={StyleSheet.absoluteFill}
          device={lens}
          outputs={[output]}
          isActive={isActive}
          resizeMode="contain"
          enableNativeZoomGesture
          enableNativeTapToFocusGesture
          onStarted={() => setRunning(true)}
          onStopped={() => setRunning(false)}
          onError={() => setStep('failed')}
        />
      </View>
      {step === 'failed' && (
        <Banner icon={CameraOff} fill="high" message={t('failed')} />
      )}
      <View className="flex-row items-center gap-3">
        <Button
          className="flex-1"
          icon={CameraIcon}
          label={t('takePhoto')}
          disabled={!running}
          busy={step === 'taking'}
          onPress={takePhoto}
        />
        {lens.hasFlash && (
          <IconButton
            role="switch"
            aria-checked={flash}
            icon={flash ? Zap : ZapOff}
            fill={flash ? 'action' : 'card'}
            label={t('flash')}
            onPress={() => setFlash(!flash)}
          />
        )}
      </View>
    </>
  );
}
