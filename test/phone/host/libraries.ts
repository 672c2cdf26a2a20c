// The native side of the app's libraries, as we read their source. Their own JavaScript runs on top.
import {randomBytes} from 'node:crypto';
import {createAlertModules} from './alerts';
import {createBlobUtil} from './files';
import {createNitro, createPhotoModules} from './photos';
import type {AppProcess} from './process';
import {EMITTER, ignore, inert} from './standIn';
import {INSETS, WINDOW, type PhoneState} from './state';

export const REPEATING_TASK = 'react-native-background-fetch';
export const POSITION = {latitude: -35.652, longitude: 174.052, accuracy: 8};
const STATUS_DENIED = 1;
const STATUS_AVAILABLE = 2;

function createStores({databases, keystore}: PhoneState): object {
  const open = (name: string) => (databases[name] ??= new Map());
  type Entry = {service: string};
  return {
    RNAsyncStorage: {
      getKeys: async (name: string) => [...open(name).keys()],
      getValues: async (name: string, keys: string[]) =>
        keys.map(key => ({key, value: open(name).get(key) ?? null})),
      async setValues(name: string, values: {key: string; value: string}[]) {
        for (const {key, value} of values) open(name).set(key, value);
        return values;
      },
      removeValues: async (name: string, keys: string[]) =>
        keys.forEach(key => open(name).delete(key)),
    },
    RNKeychainManager: {
      async setGenericPasswordForOptions(
        entry: Entry,
        _user: string,
        password: string,
      ) {
        keystore.set(entry.service, password);
        return entry;
      },
      getGenericPasswordForOptions: async ({service}: Entry) =>
        keystore.has(service) && {password: keystore.get(service)},
      resetGenericPasswordForOptions: async ({service}: Entry) =>
        keystore.delete(service),
    },
  };
}

function createPermissions(state: PhoneState): object {
  const {permissions} = state;
  function check(name: string): string {
    if (permissions.get(name)) return 'granted';
    // Android tells a refusal from a question not yet asked only when it is asked again.
    const isBlocked = permissions.has(name) && state.platform === 'ios';
    return isBlocked ? 'blocked' : 'denied';
  }
  function request(name: string): string {
    if (!permissions.has(name)) permissions.set(name, state.allows);
    return permissions.get(name) ? 'granted' : 'blocked';
  }
  const each = (answer: typeof check) => async (names: string[]) =>
    Object.fromEntries(names.map(name => [name, answer(name)]));
  return {
    check: async (name: string) => check(name),
    request: async (name: string) => request(name),
    shouldShowRequestRationale: async () => false,
    checkMultiple: each(check),
    requestMultiple: each(request),
    checkNotifications: async () => ({status: check('notifications')}),
    requestNotifications: async () => ({status: request('notifications')}),
    openSettings: async () => void state.opened.push('app settings'),
  };
}

function createGeolocation(app: AppProcess): object {
  const fix = () => ({coords: POSITION, timestamp: app.clock.now});
  return {
    ...EMITTER,
    setConfiguration: ignore,
    startObserving: () =>
      queueMicrotask(() => app.emit('geolocationDidChange', fix())),
    stopObserving: ignore,
    getCurrentPosition: (_options: object, found: (fix: object) => void) =>
      found(fix()),
  };
}

function createBackgroundFetch(state: PhoneState, app: AppProcess): object {
  const {tasks, runningTasks} = state;
  async function ask(taskId: string, config?: object): Promise<void> {
    if (runningTasks.delete(taskId))
      app.reportError(`${taskId} was replaced while it ran, which ends it`);
    if (config) tasks.set(taskId, config);
    else tasks.delete(taskId);
  }
  return {
    ...EMITTER,
    configure: (config: object) => ask(REPEATING_TASK, config),
    scheduleTask: (config: {taskId: string}) => ask(config.taskId, config),
    stop: (taskId: string | null) => ask(taskId ?? REPEATING_TASK),
    finish(taskId: string) {
      runningTasks.delete(taskId);
      if (taskId !== REPEATING_TASK) tasks.delete(taskId);
    },
    status: async () => (state.isRestricted ? STATUS_DENIED : STATUS_AVAILABLE),
  };
}

export function createLibraries(state: PhoneState, app: AppProcess): object {
  return {
    ...createStores(state),
    ...createPhotoModules(state, app),
    ...createAlertModules(state, app),
    ReactNativeBlobUtil: createBlobUtil(state, app),
    RNPermissions: createPermissions(state),
    RNCGeolocation: createGeolocation(app),
    RNBackgroundFetch: createBackgroundFetch(state, app),
    NitroModules: {
      install: () => app.install({NitroModulesProxy: createNitro(state, app)}),
    },
    RNLocalize: {getLocales: () => [{languageTag: state.language}]},
    RNGetRandomValues: {
      getRandomBase64: (count: number) => randomBytes(count).toString('base64'),
    },
    RNCSafeAreaContext: inert({
      initialWindowMetrics: {frame: {x: 0, y: 0, ...WINDOW}, insets: INSETS},
    }),
    // Worklets run on a thread of their own, which is left out: nothing is dragged here.
    WorkletsModule: inert({
      installTurboModule() {
        app.install({__workletsModuleProxy: inert({}, () => ({}))});
        return true;
      },
    }),
    ReanimatedModule: inert({
      installTurboModule() {
        const proxy = inert({getSettledUpdates: () => []});
        app.install({__reanimatedModuleProxy: proxy});
        return true;
      },
    }),
    RNGestureHandlerModule: inert({installUIRuntimeBindings: () => true}),
    RNSModule: inert(),
    RNSVGRenderableModule: inert(),
    RNSVGSvgViewModule: inert(),
    RNMapsAirModule: inert(),
    RNCWebViewModule: inert(),
  };
}
