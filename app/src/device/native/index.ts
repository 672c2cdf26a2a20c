import {Platform, Share} from 'react-native';
import {getLocales} from 'react-native-localize';
import {createLivePushGateway} from '../livePushGateway';
import type {Device} from '../ports';
import {createBackground} from './background';
import {createCamera} from './camera/createCamera';
import {DateWheel} from './DateWheel';
import {download} from './download';
import {createDutyService} from './dutyService';
import {files} from './files';
import {createLinks} from './links';
import {createLocator} from './locator';
import {clearLooseImages, holdLooseImages} from './looseImages';
import {createNetwork} from './network';
import {listenToNotifications} from './notificationEvents';
import {createNotifications} from './notifications';
import {createPermissions} from './permissions';
import {pick, shrink} from './photos';
import {createInstances} from './instances';
import {SignaturePad} from './SignaturePad';
import NativeDuty from './specs/NativeDuty';
import {openStore, secrets} from './stores';
import {upload} from './upload';

function languages(): string[] {
  return getLocales().map(locale => locale.languageTag);
}

/** Call it as the bundle loads: a tap on a notification can arrive before any screen exists. */
export function createNativeDevice(): Device {
  const storage = openStore('storage');
  const permissions = createPermissions(storage);
  const {capture, CameraHost} = createCamera(permissions);
  const onNotificationEvent = listenToNotifications();
  // The app may have ended while it held some.
  void clearLooseImages();
  return {
    kind: 'phone',
    fixedServerUrl: null,
    languages,
    storage,
    cache: openStore('cache'),
    secrets,
    files,
    network: createNetwork(),
    instances: createInstances(),
    background: createBackground(),
    photos: {capture, pick, shrink, holdLooseImages},
    upload,
    download,
    locator: createLocator(),
    permissions,
    notifications: createNotifications(
      {permissions, languages},
      onNotificationEvent,
    ),
    dutyService: NativeDuty
      ? createDutyService(
          NativeDuty,
          {permissions, languages},
          onNotificationEvent,
        )
      : undefined,
    createPushGateway: source =>
      createLivePushGateway({storage, permissions}, source),
    shareText: message => Share.share({message}).then(() => 'offered'),
    links: createLinks(),
    views: {
      SignaturePad,
      CameraHost,
      // Android's picker is only a dialog, and has no date-time mode.
      DateWheel: Platform.OS === 'ios' ? DateWheel : undefined,
    },
  };
}
