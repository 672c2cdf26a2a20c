import {useState} from 'react';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useFillableForms} from '../../../hooks/data/useTemplates';
import {useWatchedPart} from '../../../hooks/data/useWatched';
import type {Drafts} from '../../../core/outbox/drafts/createDrafts';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {canFill} from '../../../lib/understood';
import {useFormUnits} from './useFormUnits';

export type OpenEditor = (drafts: Drafts) => DraftEditor;

/** With none of these, there is no such draft and the form cannot be filled. */
interface Opening {
  open?: OpenEditor;
  needsUpdate?: true;
  awaited?: {error: unknown; refetch(): unknown}[];
}

/** Finds the draft, or else the form to start one from. Once found it holds, whatever becomes of either. */
export function useOpening(templateId: string, draftId?: string): Opening {
  const {drafts} = useWorkspace();
  const status = useWatchedPart(drafts, view => view.status);
  const {forms, queries} = useFillableForms();
  const form = forms?.find(({id}) => id === templateId);
  const {usual} = useFormUnits(form);
  const [held, hold] = useState<Opening>();

  function find(): Opening {
    const draft = drafts.get().drafts.find(({id}) => id === draftId);
    if (draft)
      return canFill(draft.form)
        ? {open: ({edit}) => edit(draft)}
        : {needsUpdate: true};
    if (draftId !== undefined && status !== 'ready')
      return {awaited: [{error: status === 'failed', refetch: drafts.reload}]};
    if (!forms) return {awaited: queries};
    if (form && !canFill(form)) return {needsUpdate: true};
    return {open: form && usual && (({start}) => start(form, usual.id))};
  }

  if (held) return held;
  const opening = find();
  if (opening.open) hold(opening);
  return opening;
}
