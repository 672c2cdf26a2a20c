import {Linking} from 'react-native';
import type {Links} from '../ports';

export const links: Links = {
  follow(listener) {
    void Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  forget() {},
};
