import {useEffect, useEffectEvent, useState} from 'react';
import {AppState} from 'react-native';
import {createStore} from '../../api/store';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {Drafts, DraftsView} from '../../core/outbox/drafts/createDrafts';
import type {DraftEditor} from '../../core/outbox/drafts/draftEditor';
import {useWatched, useWatchedPart} from './useWatched';

export function useDrafts(): DraftsView {
  return useWatched(useWorkspace().drafts);
}

/** One editor for the life of a screen. It saves on leaving, and when the app goes to the background or its page closes. */
export function useDraftEditor(
  open: (drafts: Drafts) => DraftEditor,
): DraftEditor {
  const {drafts} = useWorkspace();
  const [editor] = useState(() => open(drafts));

  useEffect(() => editor.open(), [editor]);
  useEffect(() => {
    const watch = AppState.addEventListener('change', appState => {
      if (appState !== 'active') editor.saveAtOnce();
    });
    return () => watch.remove();
  }, [editor]);
  return editor;
}

/** A draft that was left while Submit waited, and has been opened again, still ends on this screen. */
export function useRejoinSubmit(
  editor: DraftEditor,
  submit: () => unknown,
): void {
  const rejoin = useEffectEvent(submit);
  useEffect(() => {
    if (editor.isSubmitWaiting()) rejoin();
  }, [editor]);
}

const NONE_UNDER_WAY: DraftEditor['underWay'] = createStore([]);

/** Whether this question's answer is still being fetched or prepared. */
export function useIsUnderWay(
  editor: DraftEditor | undefined,
  key: string,
): boolean {
  return useWatchedPart(editor?.underWay ?? NONE_UNDER_WAY, all =>
    all.some(({fieldKey}) => fieldKey === key),
  );
}
