import {
  isSerious,
  LIMITS,
  newEventSchema,
  requiredText,
  type Action,
} from '@crewline/domain';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {showToast} from '../../../components/feedback/Toasts';
import {useWorkspace} from '../../../contexts/WorkspaceContext';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {useKeepOpen} from '../../../hooks/words/useKeepOpen';
import {useSave, type Save} from '../../../hooks/ui/useSave';
import {isAction} from '../../../core/outbox/commands';
import type {ShownRecord} from '../../../core/shownRecord';

const choicesSchema = z.object({
  note: newEventSchema.shape.note,
  toUnitId: z.string().optional(),
});
const withNoteSchema = choicesSchema.extend({
  note: requiredText(LIMITS.comment),
});

/** The app's rule, not the server's: programs and items queued by an older release close without one. */
function needsNote(records: readonly ShownRecord[], action: Action): boolean {
  return (
    action === 'close' && records.some(({priority}) => isSerious(priority))
  );
}

/** Puts an action in the outbox, for each record as the person saw it. */
export function useAction(
  records: readonly ShownRecord[],
  action: Action,
  onSaved?: () => void,
): Save<z.input<typeof choicesSchema>> {
  const {t} = useTranslation('submissions');
  const {outbox, live} = useWorkspace();
  const words = useErrorWords();
  const keepOpen = useKeepOpen();

  // A screen can lag the outbox by a moment, and still offer what has just been done.
  const isNew = ({id, unitId, handlerId}: ShownRecord): boolean =>
    !outbox
      .get()
      .responses.some(
        ({item}) =>
          isAction(item) &&
          !item.attention &&
          item.record.id === id &&
          item.action === action &&
          item.fromUnitId === unitId &&
          (action !== 'take' || (item.fromHandlerId ?? null) === handlerId),
      );

  return useSave({
    schema: needsNote(records, action) ? withNoteSchema : choicesSchema,
    onSaved,
    async send({note, toUnitId}) {
      try {
        await Promise.all(
          records
            .filter(isNew)
            .map(record =>
              outbox.act(record, action, note ?? undefined, toUnitId),
            ),
        );
      } catch (error) {
        showToast(words.error(error), 'error');
        throw error;
      }
      if (live.get() === 'offline')
        showToast(keepOpen(t('toast.saved')), 'unsent');
    },
  });
}
