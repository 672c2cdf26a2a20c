import {Platform, Share} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {Download, DownloadRequest, HandedOver} from '../ports';

const {fs} = BlobUtil;

/** From Android 10, an app adds to Downloads without asking for the whole of storage. */
const ANDROID_10 = 29;

/** The file holds health data, so no copy is left behind. */
async function discard(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function handOver(
  path: string,
  {fileName, type}: DownloadRequest,
): Promise<HandedOver> {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_10) {
    // The other app reads our copy, which the system clears with the cache.
    await BlobUtil.android.actionViewIntent(path, type);
    return 'offered';
  }
  try {
    if (Platform.OS === 'ios') {
      await Share.share({url: encodeURI(`file://${path}`)});
      return 'offered';
    }
    await BlobUtil.MediaCollection.copyToMediaStore(
      {name: fileName, parentFolder: '', mimeType: type},
      'Download',
      path,
    );
    return 'saved';
  } finally {
    await discard(path);
  }
}

export const download: Download = async request => {
  const path = `${fs.dirs.CacheDir}/${request.fileName}`;
  try {
    const response = await BlobUtil
      // The token goes only to the server that issued it.
      .config({path, followRedirect: false})
      .fetch('GET', request.url, request.headers);
    const {status} = response.info();
    if (status === 200) return {handOver: () => handOver(path, request)};
    const body = String(await fs.readFile(path, 'utf8'));
    await discard(path);
    return {status, body};
  } catch (error) {
    await discard(path);
    throw error;
  }
};
