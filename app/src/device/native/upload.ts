import BlobUtil from 'react-native-blob-util';
import type {Upload, UploadRequest} from '../ports';
import {files, pathOf} from './files';

const {fs} = BlobUtil;

/** Unless told, the library gives up after 60 s. The outbox watches progress and aborts, within 4 minutes. */
const TIMEOUT_MS = 10 * 60_000;

let partsCut = 0;

async function post(
  path: string,
  {url, headers, fileId, type, onProgress, signal}: UploadRequest,
): ReturnType<Upload> {
  if (signal.aborted) throw new Error('The upload was cancelled');

  const task = BlobUtil
    // The token goes only to the server that issued it.
    .config({followRedirect: false, timeout: TIMEOUT_MS})
    .fetch('POST', url, {...headers, 'Content-Type': 'multipart/form-data'}, [
      {name: 'file', filename: fileId, type, data: BlobUtil.wrap(path)},
    ])
    .uploadProgress((sent, total) =>
      onProgress(total > 0 ? Math.min(sent / total, 1) : 0),
    );

  const cancel = (): void => void task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    const response = await task;
    return {status: response.info().status, body: await response.text()};
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

export const upload: Upload = async request => {
  const {fileId, range} = request;
  // Android would send an empty part, which the server would refuse for good.
  if (!(await files.has(fileId))) throw new Error('The image has gone');
  if (!range) return post(pathOf(fileId), request);

  // The library sends only whole files. If the app ends here, the system clears its cache.
  const part = `${fs.dirs.CacheDir}/${partsCut++}.part`;
  await fs.slice(pathOf(fileId), part, range.start, range.end);
  return post(part, request).finally(() => fs.unlink(part));
};
