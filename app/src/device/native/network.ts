import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../ports';

/** `NetInfo.configure` drops every subscriber, so ours share one subscription. */
export function createNetwork(): Network {
  const listeners = new Set<(online: boolean) => void>();
  let probedUrl: string | undefined;
  let online: boolean | undefined;

  function report(next: boolean): void {
    if (next === online) return;
    online = next;
    listeners.forEach(listener => listener(next));
  }

  function probe(serverUrl: string): void {
    probedUrl = serverUrl;
    // First, because the default settings ask an address of Google's.
    NetInfo.configure({
      useNativeReachability: false,
      // Not `/health`: a server whose database is away is no sign of a lost signal.
      reachabilityUrl: `${serverUrl}/ping`,
      reachabilityMethod: 'GET',
      // A probe that is replaced as it starts would otherwise go on for ever.
      reachabilityShouldRun: () => probedUrl === serverUrl,
      async reachabilityTest({ok}) {
        // Android's verdict still comes through, and it calls a site's private network offline.
        if (ok) report(true);
        return ok;
      },
    });
    NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
      report(isConnected !== false && isInternetReachable !== false),
    );
  }

  function stopProbing(): void {
    NetInfo.configure({reachabilityShouldRun: () => false});
    probedUrl = undefined;
  }

  return {
    watch(serverUrl, onChange) {
      listeners.add(onChange);
      if (serverUrl !== probedUrl) {
        online = undefined;
        probe(serverUrl);
      } else if (online !== undefined) onChange(online);

      return () => {
        listeners.delete(onChange);
        if (listeners.size === 0) stopProbing();
      };
    },
  };
}
