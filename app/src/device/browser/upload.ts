import type {Upload} from '../ports';
import type {BrowserFileStore} from './files';

/** XMLHttpRequest, because `fetch` does not report how much has been sent. */
export function createUpload(files: BrowserFileStore): Upload {
  return async ({url, headers, fileId, type, onProgress, signal}) => {
    const blob = await files.read(fileId);
    if (!blob) throw new Error('The image is no longer on this device');
    signal.throwIfAborted();

    const form = new FormData();
    form.append('file', new File([blob], fileId, {type}));

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      const abort = (): void => request.abort();
      signal.addEventListener('abort', abort);
      request.upload.onprogress = ({loaded, total}) => {
        if (total > 0) onProgress(loaded / total);
      };
      request.onloadend = () => {
        signal.removeEventListener('abort', abort);
        const {status, responseText: body} = request;
        if (status === 0) reject(new Error('The upload got no answer'));
        else resolve({status, body});
      };
      request.open('POST', url);
      for (const [name, value] of Object.entries(headers))
        request.setRequestHeader(name, value);
      request.send(form);
    });
  };
}
