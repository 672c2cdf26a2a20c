import {AppState, type AppStateStatus} from 'react-native';
import {phoneState} from './state';

export const system = phoneState(() => ({languages: ['en-NZ']}));

export const RNLocalize = {
  getLocales: () => system.languages.map(languageTag => ({languageTag})),
};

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
