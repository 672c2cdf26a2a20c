import type {CoreDevice} from '../ports';
import {createFileStore} from './files';
import {createInstances} from './instances';
import {network} from './network';
import {photos} from './photos';
import {openKeyValueStore, openStore} from './stores';
import {createUpload} from './upload';

/** What a page and the service worker both have. A page hands in its document, which tells when it is frozen. */
export function createSendingDevice(lifecycle?: EventTarget): CoreDevice {
  const files = createFileStore(openStore('files', 'strict'));
  return {
    fixedServerUrl: location.origin,
    storage: openKeyValueStore('storage', 'strict'),
    cache: openKeyValueStore('cache', 'relaxed'),
    secrets: openKeyValueStore('secrets', 'strict'),
    files,
    network,
    instances: createInstances(lifecycle),
    photos,
    upload: createUpload(files),
  };
}
