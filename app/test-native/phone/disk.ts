import {phoneState} from './state';

export const CACHE_DIR = '/app/Caches';

export const disk = phoneState(() => ({
  documentDir: '/app/first install/Documents',
  /** Contents by path. */
  files: new Map<string, string>(),
  full: false,
}));

/** Returns the file's URI. */
export function writeCacheFile(name: string, contents: string): string {
  disk.files.set(`${CACHE_DIR}/${name}`, contents);
  return encodeURI(`file://${CACHE_DIR}/${name}`);
}

export function contentsAt(uri: string): string | undefined {
  return uri.startsWith('data:')
    ? atob(uri.split(',')[1]!)
    : disk.files.get(decodeURI(uri).replace('file://', ''));
}

export function purgeCache(): void {
  for (const path of disk.files.keys())
    if (path.startsWith(CACHE_DIR)) disk.files.delete(path);
}

/** As iOS does on an update. */
export function renameAppFolder(): void {
  const renamed = '/app/updated/Documents';
  disk.files = new Map(
    [...disk.files].map(([path, contents]) => [
      path.replace(disk.documentDir, renamed),
      contents,
    ]),
  );
  disk.documentDir = renamed;
}
