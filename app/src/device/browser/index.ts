import {createLivePushGateway} from '../livePushGateway';
import type {Device} from '../ports';
import {createBackground} from './background';
import {download} from './download';
import {countThisPage} from './instances';
import {keepStorage} from './lastingStorage';
import {createLinks} from './links';
import {withLastWrites} from './lastWrites';
import {locator} from './locator';
import {createNotifications} from './notifications';
import {askBeforeClosing, reload} from './page';
import {permissions} from './permissions';
import {onPrint, PrintSheet} from './PrintSheet';
import {createSendingDevice} from './sendingDevice';
import {shareText} from './shareText';
import {SignaturePad} from './SignaturePad';
import {tab} from './tab';

export function createBrowserDevice(): Device {
  const sending = createSendingDevice(document);
  const {storage, installer} = keepStorage(withLastWrites(sending.storage));
  countThisPage();
  return {
    ...sending,
    kind: 'browser',
    languages: () => [...navigator.languages],
    storage,
    installer,
    background: createBackground(),
    locator,
    permissions,
    notifications: createNotifications(),
    createPushGateway: source =>
      createLivePushGateway({storage, permissions}, source),
    shareText,
    links: createLinks(),
    views: {SignaturePad},
    download,
    filing: {onPrint, PrintSheet},
    tab,
    // Only an entry that the app has written has a state.
    wasReopened: history.state !== null,
    askBeforeClosing,
    reload,
  };
}
