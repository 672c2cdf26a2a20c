import {hash, randomUUID} from 'node:crypto';
import {LIMITS} from '@crewline/domain';
import sharp from 'sharp';
import {
  createEmitter,
  createStore,
  type Emitter,
} from '../../app/src/api/store';
import {createInstances} from '../../app/src/device/native/instances';
import type {
  CoreDevice,
  KeyValueStore,
  LooseImage,
  Instances,
} from '../../app/src/device/ports';

type StoreName = 'storage' | 'cache' | 'secrets';

/** What outlives a run of the app. Two devices on one disk are two tabs. */
export interface NodeDisk extends Record<StoreName, Map<string, string>> {
  files: Map<string, Buffer>;
  /** The system's cache folder, by address. */
  loose: Map<string, Buffer>;
  locks: Instances;
  running: Set<NodeDevice>;
  announcements: Emitter<{from: NodeDevice; message: string}>;
}

interface DiskAccess {
  store: StoreName | 'files';
  kind: 'read' | 'write' | 'remove';
  key: string;
}

export interface NodeDevice extends CoreDevice {
  disk: NodeDisk;
  /** Runs before each read and write. Replace it to fail one, or to end the app there. */
  beforeAccess(access: DiskAccess): void;
  /** What the camera or the gallery gives next. */
  offered: LooseImage[];
  setOnline(online: boolean): void;
  /** The system ends the app: nothing that it began goes any further, and its locks are freed. */
  kill(): void;
  killed: Promise<void>;
}

export function createNodeDisk(): NodeDisk {
  return {
    storage: new Map(),
    cache: new Map(),
    secrets: new Map(),
    files: new Map(),
    loose: new Map(),
    locks: createInstances(),
    running: new Set(),
    announcements: createEmitter(),
  };
}

export function looseImage(
  disk: NodeDisk,
  bytes: Buffer,
  name: string = randomUUID(),
): LooseImage {
  const uri = `file:///cache/${name}`;
  disk.loose.set(uri, bytes);
  return {uri};
}

export function never<Result>(): Promise<Result> {
  return new Promise(() => {});
}

const smallCopies = new Map<string, Promise<Buffer>>();

/** Made once, since tests attach the same few photos again and again. */
function smallCopyOf(photo: Buffer, quality: number): Promise<Buffer> {
  const name = `${hash('sha1', photo)} ${quality}`;
  const edge = LIMITS.smallCopyEdgePx;
  const copy =
    smallCopies.get(name) ??
    sharp(photo)
      .resize(edge, edge, {fit: 'inside', withoutEnlargement: true})
      .jpeg({quality: Math.round(quality * 100)})
      .toBuffer();
  smallCopies.set(name, copy);
  return copy;
}

/** The ports that the session and the outbox need, in memory, with a real upload. */
export function createNodeDevice(
  fixedServerUrl: string | null,
  disk = createNodeDisk(),
): NodeDevice {
  const online = createStore(true);
  const death = createEmitter();
  let alive = true;

  function accessTo(store: DiskAccess['store']) {
    return async <Result>(
      kind: DiskAccess['kind'],
      key: string,
      act: () => Result,
    ): Promise<Result> => {
      await new Promise(setImmediate);
      if (alive) device.beforeAccess({store, kind, key});
      return alive ? act() : never();
    };
  }
  const accessFile = accessTo('files');

  function storeOf(name: StoreName): KeyValueStore {
    const values = disk[name];
    const access = accessTo(name);
    return {
      get: key => access('read', key, () => values.get(key) ?? null),
      keys: () => access('read', '', () => [...values.keys()]),
      set: (key, value) =>
        access('write', key, () => void values.set(key, value)),
      remove: key => access('remove', key, () => void values.delete(key)),
    };
  }

  function bytesIn(folder: Map<string, Buffer>, name: string): Buffer {
    const bytes = folder.get(name);
    if (!bytes) throw new Error(`No such file: ${name}`);
    return bytes;
  }

  const device: NodeDevice = {
    fixedServerUrl,
    disk,
    beforeAccess: () => {},
    offered: [],
    setOnline: online.set,
    killed: new Promise(resolve => death.on(resolve)),
    kill() {
      alive = false;
      disk.running.delete(device);
      death.emit();
    },
    storage: storeOf('storage'),
    cache: storeOf('cache'),
    secrets: storeOf('secrets'),
    files: {
      keep: (id, {uri}) =>
        accessFile(
          'write',
          id,
          () => void disk.files.set(id, bytesIn(disk.loose, uri)),
        ),
      has: id => accessFile('read', id, () => disk.files.has(id)),
      ids: () => accessFile('read', '', () => [...disk.files.keys()]),
      measure: id =>
        accessFile('read', id, () => {
          const file = disk.files.get(id);
          return file
            ? {bytes: file.length, sha256: hash('sha256', file)}
            : null;
        }),
      uri: id =>
        accessFile('read', id, () =>
          disk.files.has(id) ? `file:///${id}` : null,
        ),
      remove: id => accessFile('remove', id, () => void disk.files.delete(id)),
    },
    network: {
      watch(_serverUrl, onChange) {
        onChange(online.get());
        return online.subscribe(() => onChange(online.get()));
      },
    },
    instances: {
      exclusive: (name, task) =>
        new Promise((resolve, reject) => {
          void disk.locks.exclusive(name, async () => {
            if (alive)
              await Promise.race([task().then(resolve, reject), device.killed]);
          });
        }),
      isBusy: disk.locks.isBusy,
      isAlone: async () => disk.running.size === 1,
      announce: message => disk.announcements.emit({from: device, message}),
      onAnnounce: listener =>
        disk.announcements.on(({from, message}) => {
          if (from !== device && alive) setImmediate(listener, message);
        }),
    },
    photos: {
      capture: async () => device.offered.shift() ?? null,
      pick: async () => device.offered.splice(0),
      // A photo is kept as it was offered, so that tests know its bytes. Its small copy is a real one.
      async shrink({uri}, {longEdgePx, quality}) {
        const photo = bytesIn(disk.loose, uri);
        if (longEdgePx > LIMITS.smallCopyEdgePx)
          return {uri, bytes: photo.length};
        const small = await smallCopyOf(photo, quality);
        return {...looseImage(disk, small), bytes: small.length};
      },
    },
    async upload({url, headers, fileId, range, type, onProgress, signal}) {
      const body = new FormData();
      const bytes = new Uint8Array(
        bytesIn(disk.files, fileId).subarray(range?.start, range?.end),
      );
      body.append('file', new Blob([bytes], {type}), fileId);
      const reply = await fetch(url, {method: 'POST', headers, body, signal});
      onProgress(1);
      return {status: reply.status, body: await reply.text()};
    },
  };
  disk.running.add(device);
  return device;
}
