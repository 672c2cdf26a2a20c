import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type {CameraControlsProps, CameraLayout, LooseImage} from '../../ports';

interface ViewfinderProps {
  layout: CameraLayout;
  isActive: boolean;
  onPhoto(image: LooseImage): void;
}

export function Viewfinder({
  layout: {Controls, NoCamera},
  isActive,
  onPhoto,
}: ViewfinderProps): ReactNode {
  const back = useCameraDevice('back');
  const front = useCameraDevice('front');
  const lens = back ?? front;
  const output = usePhotoOutput({containerFormat: 'jpeg'});
  const [running, setRunning] = useState(false);
  const [flash, setFlash] = useState(false);
  const [step, setStep] = useState<CameraControlsProps['step']>('aiming');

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

  if (!lens) return <NoCamera />;
  return (
    <Controls
      running={running}
      step={step}
      flash={lens.hasFlash ? flash : undefined}
      onFlash={setFlash}
      onTake={takePhoto}>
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
    </Controls>
  );
}
