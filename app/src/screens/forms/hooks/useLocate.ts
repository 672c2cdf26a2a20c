import type {Position} from '@crewline/domain';
import {useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {ignore} from '../../../api/store';
import {useDevice} from '../../../contexts/DeviceContext';

const WAIT_MS = 15_000;
/** An older fix may be from somewhere else. */
const FRESH_MS = 60_000;

type LocateState = 'idle' | 'searching' | 'off' | 'noFix';

/** Asks for permission only on a tap, so opening a form records nothing about where someone is. */
export function useLocate(onFix: (position: Position) => void): {
  state: LocateState;
  locate(): void;
} {
  const {permissions, locator} = useDevice();
  const [state, setState] = useState<LocateState>('idle');
  const listener = useRef(onFix);
  useEffect(() => {
    listener.current = onFix;
    return () => void (listener.current = ignore);
  });

  useEffect(() => {
    async function followPermission(): Promise<void> {
      const permission = await permissions.check('location');
      if (permission === 'denied') setState('off');
      if (permission === 'granted')
        setState(before => (before === 'off' ? 'idle' : before));
    }
    followPermission().catch(ignore);
    const watch = AppState.addEventListener('change', appState => {
      if (appState === 'active') followPermission().catch(ignore);
    });
    return () => watch.remove();
  }, [permissions]);

  async function search(): Promise<LocateState> {
    const allowed =
      (await permissions.check('location')) === 'granted' ||
      (await permissions.request('location')) === 'granted';
    if (!allowed) return 'off';
    setState('searching');
    const {takenAtMs, ...position} = await locator.locate(WAIT_MS);
    if (Date.now() - takenAtMs > FRESH_MS) return 'noFix';
    listener.current(position);
    return 'idle';
  }

  return {
    state,
    locate: () => void search().then(setState, () => setState('noFix')),
  };
}
