import {confidentialUnitId} from '@crewline/domain';
import {useLayoutEffect} from 'react';
import type {DraftEditor} from '../../../core/outbox/drafts/draftEditor';
import {useKnownForms} from '../../../hooks/data/useFormNames';
import {useTemplates} from '../../../hooks/data/useTemplates';
import {useWatchedPart} from '../../../hooks/data/useWatched';

/** An open draft becomes confidential when its form does, even one that is no longer offered, as it would on arrival. */
export function useKeepConfidential(editor: DraftEditor): void {
  const form = useWatchedPart(editor, ({draft}) => draft.form);
  const isRetired = useTemplates().data?.every(({id}) => id !== form.id);
  const live = useKnownForms(isRetired === true).find(({id}) => id === form.id);
  const unitId = confidentialUnitId(form, live);
  useLayoutEffect(() => {
    if (unitId && unitId !== form.sendToUnitId) editor.keepConfidential(unitId);
  }, [editor, form, unitId]);
}
