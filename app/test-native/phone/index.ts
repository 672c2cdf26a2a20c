// Stand-ins for the native side of each library, written from its specification file and its Java and Objective-C.
// They agree with our reading of that source. Only a phone can show that the reading is right.
import {ReactNativeBlobUtil} from './blobUtil';
import {ImagePicker, ImageResizer} from './gallery';
import {RNCGeolocation} from './location';
import {RNCNetInfo} from './network';
import {NotifeeApiModule} from './notifications';
import {RNPermissions} from './permissions';
import {RNAsyncStorage, RNKeychainManager} from './stores';

export {resetPhone} from './state';

export const nativeModules = {
  ImagePicker,
  ImageResizer,
  NotifeeApiModule,
  ReactNativeBlobUtil,
  RNAsyncStorage,
  RNCGeolocation,
  RNCNetInfo,
  RNKeychainManager,
  RNPermissions,
};
