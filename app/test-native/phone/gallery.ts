import {randomUUID} from 'node:crypto';
import type {
  ImageLibraryOptions,
  ImagePickerResponse,
} from 'react-native-image-picker';
import {contentsAt, writeCacheFile} from './disk';
import {phoneState} from './state';

export const gallery = phoneState(() => ({
  /** What the person does in the picker. */
  choice: {didCancel: true} as ImagePickerResponse,
}));

export const ImagePicker = {
  launchImageLibrary: jest.fn(
    (
      _options: ImageLibraryOptions,
      done: (response: ImagePickerResponse) => void,
    ) => done(gallery.choice),
  ),
};

export const ImageResizer = {
  /** The new file holds, as JSON, the old one's contents and what was asked for. */
  async createResizedImage(
    uri: string,
    width: number,
    height: number,
    format: string,
    quality: number,
    mode: string,
    onlyScaleDown: boolean,
    rotation: number,
    _outputPath: string | null,
    keepMeta: boolean,
  ) {
    const source = contentsAt(uri);
    if (!source) throw new Error('Unable to load source image from path');
    const contents = JSON.stringify({
      source,
      width,
      height,
      format,
      quality,
      mode,
      onlyScaleDown,
      rotation,
      keepMeta,
    });
    return {uri: writeCacheFile(randomUUID(), contents), size: contents.length};
  },
};
