import type {Problems} from '@crewline/domain';
import {useMemo} from 'react';
import {sameJson} from '../../../api/json';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import type {Draft} from '../../../core/outbox/storage/format';
import {useReadInputs} from './useReadInputs';

/**
 * What is wrong with the answers as they stand. A missing answer counts only once Submit has been
 * refused. It renders again when the problems change, and not at every keystroke.
 */
export function useProblems(
  editor: DraftEditor,
  refused: Problems | undefined,
): Problems {
  const read = useReadInputs();
  const {now} = useWorkspace();
  const select = useMemo(() => {
    let checked: Draft | undefined;
    let shown: Problems = {};
    return ({draft}: {draft: Draft}): Problems => {
      if (draft === checked) return shown;
      checked = draft;
      const {problems} = read(draft.form.fields, draft.inputs, now());
      const due = Object.fromEntries(
        Object.entries(problems).filter(
          ([, problem]) => refused || problem !== 'required',
        ),
      );
      if (!sameJson(due, shown)) shown = due;
      return shown;
    };
  }, [read, now, refused]);
  return useWatchedPart(editor, select);
}
