import BlobUtil from 'react-native-blob-util';
import type {Upload} from '../ports';
import {files, pathOf} from './files';

/** The library's own timeout cannot be relied on. The outbox watches progress, and aborts. */
export const upload: Upload = async ({
  url,
  headers,
  fileId,
  type,
  onProgress,
  signal,
}) => {
  // Android would send an empty part, which the server would refuse for good.
  if (!(await files.has(fileId))) throw new Error('The image has gone');
  if (signal.aborted) throw new Error('The upload was cancelled');

  const task = BlobUtil
    // The token goes only to the server that issued it.
    .config({followRedirect: false})
    .fetch('POST', url, {...headers, 'Content-Type': 'multipart/form-data'}, [
      {
        name: 'file',
        filename: fileId,
        type,
        data: BlobUtil.wrap(pathOf(fileId)),
      },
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
};
