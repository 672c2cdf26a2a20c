import {LIMITS} from '@crewline/domain';
import type {LooseImage, Photos} from '../../../device/ports';

type Shrunk = Awaited<ReturnType<Photos['shrink']>>;

/** About a minute at 50 kbit/s. */
const SMALL_ENOUGH_BYTES = 350 * 1024;

const STEPS = [
  {longEdgePx: LIMITS.photoEdgePx, quality: 0.7},
  {longEdgePx: 1600, quality: 0.6},
  {longEdgePx: 1280, quality: 0.55},
  {longEdgePx: 1024, quality: 0.5},
];

/**
 * Small copies go before their record, so on a weak signal their size is the alert's delay. With
 * its headers and its reply, one of this size takes just under 2 s at 50 kbit/s.
 */
const SMALL_COPY_BYTES = 9000;
const SMALL_COPY_QUALITIES = [0.6, 0.45, 0.35, 0.25, 0.2];

/** An upright JPEG of about 300 kB. Null when the device cannot make one from this file. */
export async function shrinkPhoto(
  photos: Pick<Photos, 'shrink'>,
  original: LooseImage,
): Promise<Shrunk | null> {
  let usable: Shrunk | null = null;
  for (const step of STEPS) {
    const shrunk = await photos.shrink(original, step).catch(() => null);
    if (!shrunk?.bytes) break;
    if (shrunk.bytes <= LIMITS.photoBytes) usable = shrunk;
    if (shrunk.bytes <= SMALL_ENOUGH_BYTES) break;
  }
  return usable;
}

/** A JPEG of about 9 kB. Null when the photo is that small itself, or the device fails: it then goes whole. */
export async function makeSmallCopy(
  photos: Pick<Photos, 'shrink'>,
  photo: Shrunk,
): Promise<LooseImage | null> {
  let copy: Shrunk | null = null;
  for (const quality of SMALL_COPY_QUALITIES) {
    if ((copy ?? photo).bytes <= SMALL_COPY_BYTES) break;
    const to = {longEdgePx: LIMITS.smallCopyEdgePx, quality};
    const shrunk = await photos.shrink(photo, to).catch(() => null);
    if (!shrunk?.bytes) break;
    copy = shrunk;
  }
  return copy;
}
