import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {Unsubscribe} from '../ports';

const {fs} = BlobUtil;

/** As the camera, the picker and the resizer name their files. Android's picker makes a copy that it never tells of. */
const LOOSE_IMAGE =
  /^(VisionCamera_-?\d+|(rn_image_picker_lib_temp_)?[\da-f-]{36})\.(?!tmp$|image$)\w+$/i;

let holds = 0;

async function clearFolder(folder: string): Promise<void> {
  const names = await fs.ls(folder);
  if (holds > 0) return;
  await Promise.all(
    names
      .filter(name => LOOSE_IMAGE.test(name))
      .map(name => fs.unlink(`${folder}/${name}`)),
  );
}

/** An original still has its GPS tag. Whatever cannot be deleted now goes the next time. */
export async function clearLooseImages(): Promise<void> {
  const {CacheDir, DocumentDir} = fs.dirs;
  const folders =
    Platform.OS === 'ios'
      ? [CacheDir, DocumentDir.replace(/[^/]+$/, 'tmp')]
      : [CacheDir];
  await Promise.allSettled(folders.map(clearFolder));
}

export function holdLooseImages(): Unsubscribe {
  holds++;
  return () => {
    holds--;
    void clearLooseImages();
  };
}
