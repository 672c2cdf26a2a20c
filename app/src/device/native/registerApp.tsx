import {useState, type ComponentType, type ReactNode} from 'react';
import {AppRegistry, Platform} from 'react-native';
import {name} from '../../../app.json';
import type {Device} from '../ports';
import {createLinks} from './links';
import {MapPin} from './MapPin';

interface LaunchProps {
  /** From Android's MainActivity. */
  hasMapsKey?: boolean;
  /** From iOS's SceneDelegate. */
  launchLink?: string;
}

/** iOS's AppDelegate mounts this to run the bundle without a scene. */
const NoScreens = (): null => null;

export function registerApp<Props extends {device: Device}>(
  App: ComponentType<Props>,
  props: Props,
): void {
  function Root({hasMapsKey, launchLink}: LaunchProps): ReactNode {
    // Apple's map needs no key. Google's ends the app without one.
    const hasMap = Platform.OS === 'ios' || hasMapsKey;
    const [device] = useState<Device>({
      ...props.device,
      launchLink,
      links: createLinks(launchLink),
      views: {...props.device.views, MapPin: hasMap ? MapPin : undefined},
    });
    return <App {...props} device={device} />;
  }

  AppRegistry.registerComponent(name, () => Root);
  AppRegistry.registerComponent('NoScreens', () => NoScreens);
}
