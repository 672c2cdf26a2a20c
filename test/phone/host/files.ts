import {hash} from 'node:crypto';
import {exchange} from './network';
import type {AppProcess} from './process';
import {EMITTER, ignore} from './standIn';
import type {PhoneState} from './state';

export const CACHE_DIR = '/app/Caches';
const DOCUMENT_DIR = '/app/Documents';

type Done = (error: string | null, ...results: unknown[]) => void;

interface FormPart {
  name: string;
  filename: string;
  type: string;
  data: string;
}

/** Takes a path, or a `file:` or `data:` address. */
export function bytesAt({files}: PhoneState, address: string): Buffer {
  const bytes = address.startsWith('data:')
    ? Buffer.from(address.split(',')[1]!, 'base64')
    : files.get(decodeURI(address).replace(/^.*file:\/\//, ''));
  if (!bytes) throw new Error(`No such file: ${address}`);
  return bytes;
}

/** react-native-blob-util: files in memory, and uploads to the real server. */
export function createBlobUtil(state: PhoneState, app: AppProcess): object {
  const {files} = state;
  const transfers = new Map<string, AbortController>();

  async function fetchBlobForm(
    _options: object,
    taskId: string,
    method: string,
    url: string,
    {'Content-Type': _withoutBoundary, ...headers}: Record<string, string>,
    parts: FormPart[],
    done: Done,
  ): Promise<void> {
    const transfer = new AbortController();
    const {signal} = transfer;
    transfers.set(taskId, transfer);
    if (state.online) state.uploads.push({url, cancelled: signal});
    if (state.uploadsHang) return;

    const body = new FormData();
    for (const {name, filename, type, data} of parts) {
      const bytes = new Uint8Array(bytesAt(state, data));
      body.append(name, new Blob([bytes], {type}), filename);
    }
    const request = {method, headers, body, signal};
    const reply = await exchange(state, app, url, request);
    if (reply) done(null, 'utf8', String(reply.body), {status: reply.status});
    else done('Unable to resolve host');
  }

  return {
    ...EMITTER,
    getConstants: () => ({CacheDir: CACHE_DIR, DocumentDir: DOCUMENT_DIR}),
    exists: (path: string, done: (exists: boolean) => void) =>
      done(files.has(path)),
    ls: async (folder: string) =>
      [...files.keys()]
        .filter(path => path.startsWith(`${folder}/`))
        .map(path => path.slice(folder.length + 1)),
    writeFile: async (path: string, encoding: BufferEncoding, data: string) =>
      void files.set(path, Buffer.from(data, encoding)),
    cp(from: string, to: string, done: Done) {
      files.set(to, bytesAt(state, from));
      done(null);
    },
    stat: (path: string, done: Done) =>
      done(null, {path, size: String(bytesAt(state, path).length)}),
    hash: async (path: string, algorithm: string) =>
      hash(algorithm, bytesAt(state, path)),
    slice: async (from: string, to: string, start: number, end: number) =>
      void files.set(to, bytesAt(state, from).subarray(start, end)),
    unlink(path: string, done: Done) {
      files.delete(path);
      done(null);
    },
    fetchBlobForm,
    fetchBlob: ignore,
    cancelRequest: (taskId: string) => transfers.get(taskId)!.abort(),
    enableUploadProgressReport: ignore,
    emitExpiredEvent: ignore,
  };
}
