import type {Unsubscribe} from '../ports';

export function askBeforeClosing(): Unsubscribe {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

export async function reload(): Promise<void> {
  // The service worker answers once it is installed. Until then, with no signal, an error page would replace the app.
  const {ok} = await fetch('/app/', {signal: AbortSignal.timeout(15_000)});
  if (!ok) throw new Error('The page would not load');
  location.reload();
}
