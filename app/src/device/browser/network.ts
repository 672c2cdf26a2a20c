import type {Network} from '../ports';

export const network: Network = {
  watch(_serverUrl, onChange) {
    const report = (): void => onChange(navigator.onLine);
    const watching = new AbortController();
    self.addEventListener('online', report, {signal: watching.signal});
    self.addEventListener('offline', report, {signal: watching.signal});
    report();
    return () => watching.abort();
  },
};
