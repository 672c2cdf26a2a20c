import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import type {KeyValueStore, SecretStore} from '../ports';

/** A SQLite database of its own. The library's default export is the old store, which Android caps at 6 MB. */
export function openStore(name: string): KeyValueStore {
  const database = createAsyncStorage(name);
  return {
    get: key => database.getItem(key),
    set: (key, value) => database.setItem(key, value),
    remove: key => database.removeItem(key),
    keys: () => database.getAllKeys(),
  };
}

/** The keystore holds one password a service, so each key is a service. */
export const secrets: SecretStore = {
  async get(key) {
    const found = await Keychain.getGenericPassword({service: key});
    return found ? found.password : null;
  },
  async set(key, value) {
    const saved = await Keychain.setGenericPassword('crewline', value, {
      service: key,
      // Readable in a locked pocket with no prompt, and never restored to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error('The keystore did not save the secret');
  },
  async remove(key) {
    await Keychain.resetGenericPassword({service: key});
  },
};
