import type {LooseImage, Photos} from '../ports';
import {blobOf, looseImageOf} from './looseImages';

/** Safari on iOS draws nothing on a larger canvas. */
const MOST_CANVAS_PIXELS = 16_000_000;

/** Must be called straight from a tap, or the browser opens nothing. */
function chooseImages(options: {
  multiple?: boolean;
  capture?: 'environment';
}): Promise<LooseImage[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.hidden = true;
  input.multiple = options.multiple ?? false;
  if (options.capture) input.setAttribute('capture', options.capture);
  // Safari drops the answer of an input that is not in the page.
  document.body.append(input);

  return new Promise(resolve => {
    const finish = (): void => {
      resolve(Array.from(input.files ?? [], looseImageOf));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

function draw(
  source: ImageBitmap | OffscreenCanvas,
  width: number,
  height: number,
): OffscreenCanvas {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas;
}

/** By halves, because Firefox and WebKit skip pixels in a larger step, and a hairline crack goes with them. */
function scaleDown(
  source: ImageBitmap | OffscreenCanvas,
  width: number,
  height: number,
): OffscreenCanvas {
  if (source.width <= width * 2 && source.height <= height * 2)
    return draw(source, width, height);
  const step = Math.max(
    2,
    Math.sqrt((source.width * source.height) / MOST_CANVAS_PIXELS),
  );
  const half = draw(
    source,
    Math.ceil(source.width / step),
    Math.ceil(source.height / step),
  );
  const scaled = scaleDown(half, width, height);
  // Safari counts a canvas against its memory limit until it is emptied or collected.
  half.width = 0;
  return scaled;
}

export const photos: Photos = {
  capture: async () =>
    (await chooseImages({capture: 'environment'}))[0] ?? null,

  // A file input has no limit. Every choice is passed on, so that the form can say how many did not fit.
  pick: limit => chooseImages({multiple: limit > 1}),

  async shrink(image, {longEdgePx, quality}) {
    // Decoding applies the EXIF orientation, and a canvas writes no metadata.
    const bitmap = await createImageBitmap(await blobOf(image));
    const scale = Math.min(
      1,
      longEdgePx / Math.max(bitmap.width, bitmap.height),
    );
    const width = Math.max(1, Math.round(bitmap.width * scale));
    const height = Math.max(1, Math.round(bitmap.height * scale));

    const canvas = scaleDown(bitmap, width, height);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality});
    return {...looseImageOf(jpeg), bytes: jpeg.size};
  },
};
