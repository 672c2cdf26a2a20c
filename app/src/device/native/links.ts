import {Linking} from 'react-native';
import type {Links} from '../ports';

/** On iOS the link that started the app comes from its scene, and `Linking` never hears of it. */
export function createLinks(launchLink?: string): Links {
  return {
    follow(listener) {
      void Linking.getInitialURL()
        .then(url => launchLink ?? url)
        .then(url => url && listener(url));
      const subscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      return () => subscription.remove();
    },
    forget() {},
  };
}
