import type {LocationAnswer} from '@crewline/domain';
import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {ignore} from '../../../api/store';
import {useDevice} from '../../../contexts/DeviceContext';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {useIsUnderWay} from '../../../hooks/data/useDrafts';

const WAIT_MS = 15_000;
/** An older fix may be from somewhere else. */
const FRESH_MS = 60_000;

type LocateState = 'idle' | 'searching' | 'off' | 'noFix';

/** Asks for permission only on a tap, so opening a form records nothing about where someone is. */
export function useLocate(
  editor: DraftEditor | undefined,
  fieldKey: string,
): {
  state: LocateState;
  locate(): void;
} {
  const {permissions, locator} = useDevice();
  const [state, setState] = useState<LocateState>('idle');
  const isSearching = useIsUnderWay(editor, fieldKey);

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
    const {takenAtMs, ...position} = await locator.locate(WAIT_MS);
    if (Date.now() - takenAtMs > FRESH_MS) return 'noFix';
    const answer = editor?.get().draft.inputs[fieldKey] as
      LocationAnswer | undefined;
    editor?.setInput(fieldKey, {...answer, ...position});
    return 'idle';
  }

  async function find(): Promise<boolean> {
    const outcome = await search().catch(() => 'noFix' as const);
    setState(outcome);
    return outcome === 'idle';
  }

  return {
    state: isSearching ? 'searching' : state,
    // The form itself says when a save fails.
    locate: () => void editor?.awaitInput(fieldKey, find).catch(ignore),
  };
}
