import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ignore} from '../../../api/store';
import {showToast} from '../../../components/feedback/Toasts';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import type {EditorState} from '../../../core/outbox/drafts/workingCopy';

const PAUSE_MS = 700;

/** Until something is entered there is no draft. */
export function isBegun({draft, unsaved}: EditorState): boolean {
  return unsaved || draft.revision > 0;
}

/** Names the draft once something is entered. It also saves at each pause, since a page that is closing may get no time to. */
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

  useEffect(() => {
    let seen = editor.get().draft;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = editor.subscribe(() => {
      if (editor.get().draft === seen) return;
      seen = editor.get().draft;
      clearTimeout(timer);
      timer = setTimeout(() => void editor.save().catch(ignore), PAUSE_MS);
    });
    return () => {
      stop();
      clearTimeout(timer);
      editor.save().catch(() => showToast(t('leftUnsaved'), 'error'));
    };
  }, [editor, t]);
}
