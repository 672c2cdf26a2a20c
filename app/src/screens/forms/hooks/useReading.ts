import type {Problem, Problems} from '@crewline/domain';
import {useMemo} from 'react';
import type {Watched} from '../../../api/store';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {
  readDraft,
  type DraftReading,
  type Entered,
} from '../../../core/outbox/drafts/readDraft';
import {sameItems} from '../../../lib/lists';
import {useReadInputs} from './useReadInputs';

export type Reading = Watched<DraftReading>;

/** Reads the form once for each change, however many parts watch it. `shown` stays the same list until it differs. */
export function useReading(source: Watched<{draft: Entered}>): Reading {
  const read = useReadInputs();
  const {now} = useWorkspace();
  return useMemo(() => {
    let last: DraftReading | undefined;
    function get(): DraftReading {
      const {draft} = source.get();
      if (last?.inputs === draft.inputs && last.form === draft.form)
        return last;
      const next = readDraft(draft, read, now());
      if (last && sameItems(last.shown, next.shown)) next.shown = last.shown;
      return (last = next);
    }
    return {get, subscribe: source.subscribe};
  }, [source, read, now]);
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
