import {LIMITS} from '@crewline/domain';
import type {LooseImage, Photos} from '../../../device/ports';

/** Photos go before their record, so on a weak signal their size is the alert's delay. */
const SMALL_ENOUGH_BYTES = 350 * 1024;

const STEPS = [
  {longEdgePx: LIMITS.photoEdgePx, quality: 0.7},
  {longEdgePx: 1600, quality: 0.6},
  {longEdgePx: 1280, quality: 0.55},
  {longEdgePx: 1024, quality: 0.5},
];

/** An upright JPEG of about 300 kB. Null when the device cannot make one from this file. */
export async function shrinkPhoto(
  photos: Pick<Photos, 'shrink'>,
  original: LooseImage,
): Promise<LooseImage | null> {
  let usable: LooseImage | null = null;
  for (const step of STEPS) {
    const shrunk = await photos.shrink(original, step).catch(() => null);
    if (!shrunk?.bytes) break;
    if (shrunk.bytes <= LIMITS.photoBytes) usable = shrunk;
    if (shrunk.bytes <= SMALL_ENOUGH_BYTES) break;
  }
  return usable;
}
