import {renderAsync} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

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

/** Mounts the registered root, as MainActivity and AppDelegate do. Import this before the entry. */
export async function launch(props: object = {}): Promise<void> {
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
