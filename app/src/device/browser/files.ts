import {del, get, keys, promisifyRequest, set, type UseStore} from 'idb-keyval';
import type {FileStore} from '../ports';
import {blobOf} from './looseImages';

/** Bytes and not a Blob, which Safari cannot store in a private window. */
interface StoredFile {
  type: string;
  bytes: ArrayBuffer;
}

export interface BrowserFileStore extends FileStore {
  read(id: string): Promise<Blob | null>;
}

export function createFileStore(store: UseStore): BrowserFileStore {
  const shown = new Map<string, string>();

  async function read(id: string): Promise<Blob | null> {
    const file = await get<StoredFile>(id, store);
    return file ? new Blob([file.bytes], {type: file.type}) : null;
  }

  async function has(id: string): Promise<boolean> {
    const count = await store('readonly', files =>
      promisifyRequest(files.count(id)),
    );
    return count > 0;
  }

  function stopShowing(id: string): void {
    const uri = shown.get(id);
    if (uri) URL.revokeObjectURL(uri);
    shown.delete(id);
  }

  return {
    read,
    has,
    ids: () => keys<string>(store),
    async measure(id) {
      const blob = await read(id);
      if (!blob) return null;
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await blob.arrayBuffer(),
      );
      const sha256 = Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
      return {bytes: blob.size, sha256};
    },
    async keep(id, image) {
      const blob = await blobOf(image);
      const file = {type: blob.type, bytes: await blob.arrayBuffer()};
      await set(id, file satisfies StoredFile, store);
      stopShowing(id);
    },
    async uri(id) {
      const blob = await read(id);
      if (!blob) return null;
      const uri = shown.get(id) ?? URL.createObjectURL(blob);
      shown.set(id, uri);
      return uri;
    },
    async remove(id) {
      await del(id, store);
      stopShowing(id);
    },
  };
}
