import {LIMITS} from '@crewline/domain';
import sharp, {type Sharp} from 'sharp';
import {ApiError} from '../http/errors';
import {createLine} from '../limits/line';
import {formatOf} from './formats';

export interface Image {
  contentType: string;
  bytes: Buffer;
}

const UPRIGHT = 1;

// No image is seen twice, so the cache would only hold memory.
sharp.cache(false);

/** A file of a few kilobytes can take a worker thread for a second. One organisation never has both turns. */
const decoding = createLine({atOnce: [2, 1]});

/** Null when the image cannot be decoded. */
export function redraw(image: Sharp, orgId: string): Promise<Buffer | null> {
  return decoding.run([orgId], () => image.toBuffer().catch(() => null));
}

function refuseDamaged(): never {
  throw new ApiError('unsupported_media', 'The image is cut short or damaged.');
}

/** An upload as it is stored: upright, and with no tags. Only one that needs turning is decoded. */
export async function prepareImage(
  file: Buffer,
  orgId: string,
): Promise<Image> {
  if (file.length === 0)
    throw new ApiError('unsupported_media', 'The file is empty.');
  const format = formatOf(file);
  if (!format)
    throw new ApiError(
      'unsupported_media',
      'The file is not a JPEG or PNG image.',
    );
  const contentType = `image/${format.name}`;

  const parts = format.pictureParts(file) ?? refuseDamaged();
  const {width, height} = format.sizeOf(parts) ?? refuseDamaged();
  if (width * height === 0) refuseDamaged();
  if (Math.max(width, height) > LIMITS.photoEdgePx) {
    throw new ApiError(
      'too_large',
      `An image can be 2,048 px at most on its long edge. This one is ${width} × ${height}.`,
    );
  }

  // The app's own uploads have no tags, so nothing in them says to turn them.
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  if (length === file.length) return {contentType, bytes: file};

  const image = sharp(file, {limitInputPixels: width * height});
  const {orientation = UPRIGHT} = await image.metadata().catch(refuseDamaged);
  const bytes =
    orientation === UPRIGHT
      ? Buffer.concat(parts)
      : await redraw(image.autoOrient().toFormat(format.name), orgId);
  return {contentType, bytes: bytes ?? refuseDamaged()};
}
