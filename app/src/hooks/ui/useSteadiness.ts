import {useCallback, useEffect, useRef, useState} from 'react';

const IDLE_AFTER_MS = 1500;
/** Nobody aims at a row this soon after it moves, so such a tap was meant for the one before. */
const REACTION_MS = 350;

/** True for a while after each call. */
function useRecently(spanMs: number): [boolean, () => void] {
  const [recent, setRecent] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  const note = useCallback(() => {
    setRecent(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setRecent(false), spanMs);
  }, [spanMs]);
  return [recent, note];
}

export interface Steadiness {
  /** A finger or a pointer has just moved here, so nothing should change place. */
  aiming: boolean;
  /** Something has just changed place, so a tap should be dropped. */
  justShifted: boolean;
  noteAim(): void;
  noteShift(): void;
}

export function useSteadiness(): Steadiness {
  const [aiming, noteAim] = useRecently(IDLE_AFTER_MS);
  const [justShifted, noteShift] = useRecently(REACTION_MS);
  return {aiming, justShifted, noteAim, noteShift};
}
