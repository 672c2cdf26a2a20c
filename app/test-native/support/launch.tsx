import {renderAsync} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import type * as CoreModule from '../../src/core/createCore';

// Jest loads the entry only once, so the core that it made is ended and made anew for each launch.
const mockProcess = {end: () => {}, begin: () => {}};
jest.mock('../../src/core/createCore', (): typeof CoreModule => {
  const {createCore} = jest.requireActual<typeof CoreModule>(
    '../../src/core/createCore',
  );
  return {
    createCore(...parts) {
      const core = createCore(...parts);
      mockProcess.end = () => core.stop();
      mockProcess.begin = () => Object.assign(core, createCore(...parts));
      return core;
    },
  };
});
afterEach(() => mockProcess.end());

const roots = new Map<
  string,
  Parameters<typeof AppRegistry.registerComponent>[1]
>();
jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation((name, provider) => {
    roots.set(name, provider);
    return name;
  });

/** Starts the app and mounts its root, as MainActivity and AppDelegate do. Import this before the entry. */
export async function launch(props: object = {}): Promise<void> {
  mockProcess.end();
  mockProcess.begin();
  const Root = roots.get('Crewline')!();
  await renderAsync(<Root {...props} />);
}

// On a phone the app's timers end with its process. Here they would keep Jest waiting.
const timers: NodeJS.Timeout[] = [];
const startTimer = setTimeout;
Object.assign(globalThis, {
  setTimeout(...timing: Parameters<typeof setTimeout>) {
    timers.push(startTimer(...timing));
    return timers.at(-1);
  },
});
afterAll(() => timers.forEach(timer => clearTimeout(timer)));
