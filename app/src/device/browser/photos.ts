import type {LooseImage, Photos} from '../ports';
import {blobOf, looseImageOf} from './looseImages';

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

    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    // JPEG has no transparency, and would show it as black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();

    const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality});
    return {...looseImageOf(jpeg), bytes: jpeg.size};
  },
};
