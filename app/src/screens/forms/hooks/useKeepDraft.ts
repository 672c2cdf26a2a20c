import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/Toasts';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import type {EditorState} from '../../../core/outbox/drafts/workingCopy';

/** Until something is entered there is no draft. */
export function isBegun({draft, unsaved}: EditorState): boolean {
  return unsaved || draft.revision > 0;
}

/** Names the draft once something is entered, and says so if it is left unsaved. */
export function useKeepDraft(
  editor: DraftEditor,
  onDraft: (id: string) => void,
): void {
  const {t} = useTranslation('forms');
  const draftId = useWatchedPart(editor, state =>
    isBegun(state) ? state.draft.id : undefined,
  );
  useEffect(() => {
    if (draftId) onDraft(draftId);
  }, [draftId, onDraft]);

  useEffect(
    () => () =>
      void editor.save().catch(() => showToast(t('leftUnsaved'), 'error')),
    [editor, t],
  );
}
