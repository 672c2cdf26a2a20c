import {useEffect, useReducer} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import {createTimeWords, type TimeWords} from '../../lib/timeWords';

const TICK_MS = 20_000;

/** Renders again as time passes, so "3 min" stays true. */
export function useTimeWords(): TimeWords & {nowMs: number} {
  const {t, i18n} = useTranslation();
  const nowMs = useWorkspace().now();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return {...createTimeWords(t, i18n.language, nowMs), nowMs};
}
