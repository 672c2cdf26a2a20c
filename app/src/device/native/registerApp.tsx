import type {ComponentType, ReactNode} from 'react';
import {AppRegistry, Platform} from 'react-native';
import {name} from '../../../app.json';
import type {Device} from '../ports';
import {MapPin} from './MapPin';

/** From Android's MainActivity. */
interface LaunchProps {
  hasMapsKey?: boolean;
}

export function registerApp<Props extends {device: Device}>(
  App: ComponentType<Props>,
  props: Props,
): void {
  const {device} = props;
  const withMap = {...device, views: {...device.views, MapPin}};

  function Root({hasMapsKey}: LaunchProps): ReactNode {
    // Apple's map needs no key. Google's ends the app without one.
    const hasMap = Platform.OS === 'ios' || hasMapsKey;
    return <App {...props} device={hasMap ? withMap : device} />;
  }

  AppRegistry.registerComponent(name, () => Root);
}
