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
