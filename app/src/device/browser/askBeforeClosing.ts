import type {Unsubscribe} from '../ports';

export function askBeforeClosing(): Unsubscribe {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
