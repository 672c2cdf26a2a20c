import type {Links} from '../ports';

export function createLinks(): Links {
  // Navigation rewrites the address as it starts.
  let launchedAt = location.href;
  return {
    follow(listener) {
      // A link to the page that is already open does not load it again.
      const pass = ({newURL}: HashChangeEvent): void => listener(newURL);
      window.addEventListener('hashchange', pass);
      if (launchedAt) listener(launchedAt);
      return () => window.removeEventListener('hashchange', pass);
    },
    forget() {
      launchedAt = '';
      const {pathname, search, hash} = location;
      if (hash) history.replaceState(history.state, '', pathname + search);
    },
  };
}
