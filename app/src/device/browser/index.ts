import {createLivePushGateway} from '../livePushGateway';
import type {Device} from '../ports';
import {download} from './download';
import {createFileStore} from './files';
import {locator} from './locator';
import {network} from './network';
import {createNotifications} from './notifications';
import {askBeforeClosing, reload} from './page';
import {permissions} from './permissions';
import {photos} from './photos';
import {PrintSheet} from './PrintSheet';
import {createInstances} from './instances';
import {SignaturePad} from './SignaturePad';
import {createKeyValueStore, openStore, persistOnFirstWrite} from './stores';
import {createUpload} from './upload';

export function createBrowserDevice(): Device {
  const storage = createKeyValueStore(
    persistOnFirstWrite(openStore('storage', 'strict')),
  );
  const files = createFileStore(openStore('files', 'strict'));
  return {
    kind: 'browser',
    fixedServerUrl: location.origin,
    languages: () => [...navigator.languages],
    storage,
    cache: createKeyValueStore(openStore('cache', 'relaxed')),
    secrets: createKeyValueStore(openStore('secrets', 'strict')),
    files,
    network,
    instances: createInstances(),
    photos,
    upload: createUpload(files),
    locator,
    permissions,
    notifications: createNotifications(),
    createPushGateway: source =>
      createLivePushGateway({storage, permissions}, source),
    views: {SignaturePad},
    filing: {download, PrintSheet},
    askBeforeClosing,
    reload,
  };
}
