import {useEffect, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';
import type {CameraControlsProps, CameraLayout, LooseImage} from '../../ports';

interface ViewfinderProps {
  layout: CameraLayout;
  isActive: boolean;
  onPhoto(image: LooseImage): void;
}

/** Undefined while the cameras load, and null if there is none. The library's own hook does not tell those apart. */
function useLens(): CameraDevice | null | undefined {
  const [lens, setLens] = useState<CameraDevice | null>();
  useEffect(() => {
    getDefaultCameraDevice('back')
      .then(back => back ?? getDefaultCameraDevice('front'))
      .then(
        found => setLens(found ?? null),
        () => setLens(null),
      );
  }, []);
  return lens;
}

export function Viewfinder({
  layout: {Controls, NoCamera},
  isActive,
  onPhoto,
}: ViewfinderProps): ReactNode {
  const lens = useLens();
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

  if (lens === null) return <NoCamera />;
  return (
    <Controls
      running={running}
      step={step}
      flash={lens?.hasFlash ? flash : undefined}
      onFlash={setFlash}
      onTake={takePhoto}>
      {lens && (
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
      )}
    </Controls>
  );
}
