import type {Problem, Problems} from '@crewline/domain';
import {useEffect, useState} from 'react';
import {createStore, type Watched} from '../../../api/store';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {
  readDraft,
  type DraftReading,
  type Entered,
} from '../../../core/outbox/drafts/readDraft';
import {sameItems} from '../../../lib/lists';
import {useReadInputs} from './useReadInputs';

export interface Reading extends Watched<DraftReading> {
  /** What it reads, which is a frame ahead of it. */
  source: Watched<{draft: Entered}>;
}

/** Reads the whole form only once a keystroke or a tap has been painted, so that neither waits for it. */
export function useReading(source: Reading['source']): Reading {
  const read = useReadInputs();
  const {now} = useWorkspace();
  const [reading] = useState(() => ({
    ...createStore(readDraft(source.get().draft, read, now())),
    source,
  }));

  useEffect(() => {
    let isDue = false;
    function refresh(): void {
      isDue = false;
      const {shown} = reading.get();
      const next = readDraft(source.get().draft, read, now());
      reading.set(sameItems(shown, next.shown) ? {...next, shown} : next);
    }
    refresh();
    return source.subscribe(() => {
      if (!isDue) requestAnimationFrame(() => setTimeout(refresh));
      isDue = true;
    });
  }, [reading, source, read, now]);
  return reading;
}

/** A missing answer is pointed out only once Submit has been refused over it, so a follow-up never opens in red. */
export function problemToShow(
  {problems}: DraftReading,
  refused: Problems | undefined,
  key: string,
): Problem | undefined {
  const problem = problems[key];
  return problem !== 'required' || refused?.[key] ? problem : undefined;
}
