// Stand-ins for the native side of each library, written from its specification file and its Java and Objective-C.
// They agree with our reading of that source. Only a phone can show that the reading is right.
import {randomBytes} from 'node:crypto';
import {RNBackgroundFetch} from './backgroundTasks';
import {ReactNativeBlobUtil} from './blobUtil';
import {ImagePicker, ImageResizer} from './gallery';
import {RNCGeolocation} from './location';
import {RNCNetInfo} from './network';
import {NotifeeApiModule} from './notifications';
import {RNPermissions} from './permissions';
import {RNAsyncStorage, RNKeychainManager} from './stores';
import {RNLocalize} from './system';

export {resetPhone} from './state';

export const nativeModules = {
  ImagePicker,
  ImageResizer,
  NotifeeApiModule,
  ReactNativeBlobUtil,
  RNAsyncStorage,
  RNBackgroundFetch,
  RNCGeolocation,
  RNCNetInfo,
  RNKeychainManager,
  RNLocalize,
  RNPermissions,
  RNGetRandomValues: {
    getRandomBase64: (bytes: number) => randomBytes(bytes).toString('base64'),
  },
  // Their libraries insist that these exist. Crewline never calls them.
  RNMapsAirModule: {},
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};
