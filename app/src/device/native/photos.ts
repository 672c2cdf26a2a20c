import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchImageLibrary} from 'react-native-image-picker';
import type {LooseImage, Photos} from '../ports';

const NO_EXTRA_ROTATION = 0;
const IN_CACHE_FOLDER = null;
const KEEP_METADATA = false;

/** The system's picker, which needs no permission. */
export const pick: Photos['pick'] = async limit => {
  // To the library, a limit of 0 means any number.
  if (limit < 1) return [];
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: limit,
  });
  if (errorCode) throw new Error(errorMessage ?? errorCode);
  // Older Android pickers ignore the limit.
  return assets.flatMap(({uri}) => (uri ? [{uri}] : [])).slice(0, limit);
};

/** The resizer applies the EXIF orientation by itself. */
export async function shrink(
  image: LooseImage,
  {longEdgePx, quality}: Parameters<Photos['shrink']>[1],
  format: 'JPEG' | 'PNG' = 'JPEG',
): Promise<LooseImage & {bytes: number}> {
  const {uri, size} = await ImageResizer.createResizedImage(
    image.uri,
    longEdgePx,
    longEdgePx,
    format,
    Math.round(quality * 100),
    NO_EXTRA_ROTATION,
    IN_CACHE_FOLDER,
    KEEP_METADATA,
    {mode: 'contain', onlyScaleDown: true},
  );
  return {uri, bytes: size};
}
