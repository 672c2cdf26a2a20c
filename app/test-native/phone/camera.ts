import {useEffect, useEffectEvent} from 'react';
import type {
  CameraDevice,
  CameraPhotoOutput,
  CameraViewProps,
  TargetCameraPosition,
} from 'react-native-vision-camera';
import {CACHE_DIR, disk, writeCacheFile} from './disk';
import {phoneState} from './state';

export const camera = phoneState(() => ({
  lenses: [{position: 'back', hasFlash: true}] as Pick<
    CameraDevice,
    'position' | 'hasFlash'
  >[],
  loaded: Promise.resolve(),
  running: false,
}));

const photoOutput: Pick<CameraPhotoOutput, 'capturePhotoToFile'> = {
  async capturePhotoToFile({flashMode}) {
    if (disk.full || !camera.running) throw new Error('The capture failed');
    writeCacheFile('new photo.jpg', `photo, flash ${flashMode}`);
    return {filePath: `${CACHE_DIR}/new photo.jpg`};
  },
};

function Camera({isActive, onStarted, onStopped}: CameraViewProps): null {
  const report = useEffectEvent(() => (isActive ? onStarted : onStopped)?.());
  useEffect(() => {
    camera.running = isActive;
    report();
    return () => void (camera.running = false);
  }, [isActive]);
  return null;
}

export const visionCamera = {
  Camera,
  usePhotoOutput: () => photoOutput,
  async getDefaultCameraDevice(position: TargetCameraPosition) {
    await camera.loaded;
    return camera.lenses.find(lens => lens.position === position);
  },
};
