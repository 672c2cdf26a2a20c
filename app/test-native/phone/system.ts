import {AppRegistry, AppState, type AppStateStatus} from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

AppState.currentState = 'active';
jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
  if (type === 'change') appStateListeners.add(listener);
  return {remove: () => appStateListeners.delete(listener)};
});

export function moveApp(state: AppStateStatus): void {
  AppState.currentState = state;
  appStateListeners.forEach(listener => listener(state));
}

const headlessTasks = new Map<
  string,
  Parameters<typeof AppRegistry.registerHeadlessTask>[1]
>();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation(
    (name, provider) => void headlessTasks.set(name, provider),
  );

export function runHeadlessTask(name: string, data: object): Promise<void> {
  return headlessTasks.get(name)!()(data);
}
