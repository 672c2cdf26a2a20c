import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {KeyValueStore, PermissionName, Permissions} from '../ports';

const {ANDROID, IOS} = PERMISSIONS;

/** Any one of a list is enough. Android asks for both locations at once, and may grant only the coarse one. */
const SYSTEM_NAMES: Record<'camera' | 'location', Permission[]> =
  Platform.OS === 'ios'
    ? {camera: [IOS.CAMERA], location: [IOS.LOCATION_WHEN_IN_USE]}
    : {
        camera: [ANDROID.CAMERA],
        location: [
          ANDROID.ACCESS_FINE_LOCATION,
          ANDROID.ACCESS_COARSE_LOCATION,
        ],
      };

async function lookUp(name: PermissionName): Promise<PermissionStatus[]> {
  return name === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(SYSTEM_NAMES[name]));
}

async function ask(name: PermissionName): Promise<PermissionStatus[]> {
  return name === 'notifications'
    ? [(await requestNotifications(['alert', 'sound'])).status]
    : Object.values(await requestMultiple(SYSTEM_NAMES[name]));
}

/**
 * The library's `denied` means "may be asked". Android also says it after a refusal,
 * so there we remember the refusal ourselves.
 */
export function createPermissions(
  storage: KeyValueStore,
): Required<Permissions> {
  const refusalKey = (name: PermissionName): string =>
    `permission-refused:${name}`;

  async function wasRefused(name: PermissionName): Promise<boolean> {
    return (
      Platform.OS === 'android' &&
      (await storage.get(refusalKey(name))) === 'true'
    );
  }

  return {
    async check(name) {
      const statuses = await lookUp(name);
      if (statuses.includes('granted')) return 'granted';
      return statuses.includes('denied') && !(await wasRefused(name))
        ? 'unasked'
        : 'denied';
    },
    async request(name) {
      const granted = (await ask(name)).includes('granted');
      // On a full disk the answer still stands, and we only risk asking again.
      await storage.set(refusalKey(name), String(!granted)).catch(() => {});
      return granted ? 'granted' : 'denied';
    },
    openSettings: () => openSettings('application'),
  };
}
