import {hash} from 'node:crypto';
import {DeviceEventEmitter, Platform} from 'react-native';
import type {ReactNativeBlobUtilConfig} from 'react-native-blob-util';
import {CACHE_DIR, disk} from './disk';
import {link} from './network';
import {phoneState} from './state';

type Done = (error: string | null, ...results: unknown[]) => void;

interface Part {
  name: string;
  filename: string;
  type: string;
  data: string;
}

interface Transfer {
  options: ReactNativeBlobUtilConfig;
  method: string;
  url: string;
  headers: Record<string, string>;
  /** Each with the contents of its file as `data`. */
  parts: Part[];
  cancelled: boolean;
  progress(written: number, total: number): void;
  answer(status: number, body: string): void;
  fail(message: string): void;
}

export const uploads = phoneState(() => ({
  byTask: new Map<string, Transfer>(),
}));

export const downloads = phoneState(() => ({
  answer: {status: 200, body: ''},
  isCut: false,
  asked: [] as Pick<Transfer, 'options' | 'url' | 'headers'>[],
  /** What other apps can see: contents by folder and name. */
  saved: {} as Record<string, string | undefined>,
  opened: [] as string[],
}));

export const ReactNativeBlobUtil = {
  getConstants: () => ({
    CacheDir: CACHE_DIR,
    get DocumentDir() {
      return disk.documentDir;
    },
  }),
  exists(path: string, done: (exists: boolean, isDirectory: boolean) => void) {
    done(disk.files.has(path), false);
  },
  ls: async (folder: string) =>
    [...disk.files.keys()]
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1)),
  async writeFile(path: string, encoding: BufferEncoding, data: string) {
    disk.files.set(
      path,
      disk.full ? '' : Buffer.from(data, encoding).toString(),
    );
    if (disk.full) throw new Error('No space left on device');
  },
  cp(from: string, to: string, done: Done) {
    const contents = disk.files.get(from);
    if (contents === undefined) return done('No such file');
    if (Platform.OS === 'ios' && disk.files.has(to)) return done('File exists');
    disk.files.set(to, disk.full ? '' : contents);
    done(disk.full ? 'No space left on device' : null);
  },
  stat(path: string, done: Done) {
    done(null, {path, size: String(disk.files.get(path)!.length)});
  },
  hash: async (path: string, algorithm: string) =>
    hash(algorithm, disk.files.get(path)!),
  async slice(from: string, to: string, start: number, end: number) {
    disk.files.set(to, disk.files.get(from)!.slice(start, end));
  },
  unlink(path: string, done: Done) {
    done(
      disk.files.delete(path) || Platform.OS === 'ios'
        ? null
        : 'Failed to delete',
    );
  },
  fetchBlobForm(
    options: ReactNativeBlobUtilConfig,
    taskId: string,
    method: string,
    url: string,
    headers: Record<string, string>,
    form: Part[],
    done: Done,
  ) {
    if (!link.isConnected) return done('Unable to resolve host');
    uploads.byTask.set(taskId, {
      options,
      method,
      url,
      headers,
      parts: form.map(part => ({
        ...part,
        data:
          disk.files.get(
            part.data.replace('ReactNativeBlobUtil-file://', ''),
          ) ?? '',
      })),
      cancelled: false,
      progress: (written, total) =>
        DeviceEventEmitter.emit('ReactNativeBlobUtilProgress-upload', {
          taskId,
          written: String(written),
          total: String(total),
        }),
      answer: (status, body) => done(null, 'utf8', body, {status}),
      fail: done,
    });
  },
  cancelRequest(taskId: string) {
    uploads.byTask.get(taskId)!.cancelled = true;
  },
  async fetchBlob(
    options: ReactNativeBlobUtilConfig,
    _taskId: string,
    _method: string,
    url: string,
    headers: Record<string, string>,
    _body: unknown,
    done: Done,
  ) {
    const {status, body} = await Promise.resolve(downloads.answer);
    downloads.asked.push({options, url, headers});
    disk.files.set(options.path!, body);
    if (downloads.isCut) done('Download interrupted.');
    else done(null, 'path', options.path, {status});
  },
  readFile: async (path: string) => disk.files.get(path),
  async copyToMediaStore({name}: {name: string}, folder: string, path: string) {
    downloads.saved[`${folder}/${name}`] = disk.files.get(path);
  },
  actionViewIntent: async (path: string) => downloads.opened.push(path) > 0,
  enableUploadProgressReport: jest.fn(),
  emitExpiredEvent: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
