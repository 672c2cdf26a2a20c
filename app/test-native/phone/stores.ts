import type {SetOptions} from 'react-native-keychain';
import {disk} from './disk';
import {phoneState} from './state';

export const stores = phoneState(() => ({
  databases: {} as Record<string, Map<string, string>>,
  keystore: new Map<
    string | undefined,
    {password: string; options: SetOptions}
  >(),
  unreadable: false,
}));

function database(name: string): Map<string, string> {
  if (stores.unreadable) throw new Error('Disk I/O error');
  return (stores.databases[name] ??= new Map());
}

export const RNAsyncStorage = {
  getValues: async (name: string, keys: string[]) =>
    keys.map(key => ({key, value: database(name).get(key) ?? null})),
  async setValues(name: string, values: {key: string; value: string}[]) {
    if (disk.full) throw new Error('Database or disk is full');
    values.forEach(({key, value}) => database(name).set(key, value));
    return values;
  },
  removeValues: async (name: string, keys: string[]) =>
    keys.forEach(key => database(name).delete(key)),
  getKeys: async (name: string) => [...database(name).keys()],
};

export const RNKeychainManager = {
  async setGenericPasswordForOptions(
    options: SetOptions,
    _username: string,
    password: string,
  ) {
    stores.keystore.set(options.service, {password, options});
    return {service: options.service};
  },
  async getGenericPasswordForOptions({service}: SetOptions) {
    if (stores.unreadable) throw new Error('The keystore is locked');
    return stores.keystore.get(service) ?? false;
  },
  resetGenericPasswordForOptions: async ({service}: SetOptions) =>
    stores.keystore.delete(service),
};
