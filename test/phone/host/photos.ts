import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {makeJpeg} from '../../support/images';
import {bytesAt, CACHE_DIR} from './files';
import type {AppProcess} from './process';
import {ignore, inert} from './standIn';
import type {PhoneState} from './state';

const LENS = {id: 'back', position: 'back', hasFlash: true};

/** One of VisionCamera's objects. Most of their calls add a listener. */
const hybrid = (given?: object): object =>
  inert(given, () => ({remove: ignore}));

function cache({files}: PhoneState, bytes: Buffer, ending: string): string {
  const path = `${CACHE_DIR}/${randomUUID()}.${ending}`;
  files.set(path, bytes);
  return path;
}

async function newPhoto(state: PhoneState, app: AppProcess): Promise<string> {
  return cache(state, await app.track(makeJpeg()), 'jpg');
}

function createCameraSession(): object {
  let onStarted = ignore;
  return hybrid({
    configure: async () => [hybrid()],
    start: async () => onStarted(),
    addOnStartedListener(listener: () => void) {
      onStarted = listener;
      return {remove: ignore};
    },
  });
}

/** What Nitro installs, through which VisionCamera reaches one lens. */
export function createNitro(state: PhoneState, app: AppProcess): object {
  const cameraFactory = inert(
    {
      createDeviceFactory: async () =>
        hybrid({
          cameraDevices: [LENS],
          getDefaultCamera: (position: string) =>
            position === LENS.position ? LENS : undefined,
        }),
      createCameraSession: async () => createCameraSession(),
      createOrientationManager: () => hybrid({currentOrientation: 'up'}),
      createPhotoOutput: () => ({
        capturePhotoToFile: async () => ({
          filePath: await newPhoto(state, app),
        }),
      }),
    },
    () => ({}),
  );
  return inert({
    createHybridObject: (name: string) =>
      name === 'CameraFactory' ? cameraFactory : hybrid(),
  });
}

export function createPhotoModules(state: PhoneState, app: AppProcess): object {
  return {
    ImagePicker: {
      async launchImageLibrary(
        _options: object,
        done: (choice: object) => void,
      ) {
        done({assets: [{uri: `file://${await newPhoto(state, app)}`}]});
      },
    },
    ImageResizer: {
      async createResizedImage(
        uri: string,
        width: number,
        height: number,
        format: 'JPEG' | 'PNG',
      ) {
        const bytes = await app.track(
          sharp(bytesAt(state, uri))
            .resize(width, height, {fit: 'inside', withoutEnlargement: true})
            .toFormat(format === 'PNG' ? 'png' : 'jpeg')
            .toBuffer(),
        );
        const path = cache(state, bytes, format);
        return {path, uri: `file://${path}`, size: bytes.length};
      },
    },
  };
}
