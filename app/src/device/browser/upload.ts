import type {Upload} from '../ports';
import type {BrowserFileStore} from './files';

/** `fetch`, because a service worker has nothing else. Uploads are small enough to need no progress. */
export function createUpload(files: BrowserFileStore): Upload {
  return async ({url, headers, fileId, range, type, signal}) => {
    const blob = await files.read(fileId);
    if (!blob) throw new Error('The image is no longer on this device');

    const body = new FormData();
    body.append('file', blob.slice(range?.start, range?.end, type), fileId);
    const reply = await fetch(url, {method: 'POST', headers, body, signal});
    return {status: reply.status, body: await reply.text()};
  };
}
