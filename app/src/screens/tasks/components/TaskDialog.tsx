import {
  fitsLength,
  LIMITS,
  newTaskSchema,
  taskChangeSchema,
  type TaskAction,
} from '@crewline/domain';
import Lock from 'lucide-react-native/icons/lock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {Banner} from '../../../components/feedback/Banner';
import {TextField} from '../../../components/inputs/TextField';
import {DateField} from '../../../components/wheel/DateField';
import {
  ownerLabelSchema,
  type OwnerLabel,
} from '../../../core/outbox/commands/task';
import type {ShownTask} from '../../../core/shownRecord';
import {useKeptText} from '../../../hooks/data/useKeptText';
import {useToday} from '../../../hooks/data/useTasks';
import {useSave} from '../../../hooks/ui/useSave';
import {useTellIfUnsent} from '../useTaskWords';
import {OwnerField} from './OwnerField';

export type HandlerAction = Exclude<TaskAction, 'done'>;

/** `words` are a new task's text, or a change's note. The others are absent where the action leaves them alone. */
interface Terms {
  words: string;
  owner?: OwnerLabel;
  dueOn?: string;
}

const ASKED: Record<'add' | HandlerAction, ('owner' | 'dueOn')[]> = {
  add: ['owner', 'dueOn'],
  reopen: ['owner', 'dueOn'],
  reassign: ['owner', 'dueOn'],
  redate: ['dueOn'],
  cancel: [],
};

interface TaskDialogProps {
  action: keyof typeof ASKED;
  /** The record that is getting a task, or the task that is changing. */
  subject: Pick<ShownTask, 'id' | 'unitId' | 'unitName'> & Partial<ShownTask>;
  isConfidential: boolean;
  send(terms: Terms): Promise<unknown>;
  onClose(): void;
}

/** Adds a task or changes one. What was typed waits under its subject until it is sent. */
export function TaskDialog({
  action,
  subject,
  isConfidential,
  send,
  onClose,
}: TaskDialogProps): ReactNode {
  const {t} = useTranslation(['tasks', 'submissions']);
  const today = useToday();
  const tellIfUnsent = useTellIfUnsent();
  const {ownerId, ownerName, dueOn: wasDueOn = ''} = subject;
  const isNew = action === 'add';
  const asksOwner = ASKED[action].includes('owner');
  const asksDay = ASKED[action].includes('dueOn');

  const [words, setWords] = useKeptText(`${action}Task/${subject.id}`);
  const [owner, setOwner] = useState(
    action === 'reopen' && ownerId && ownerName
      ? {id: ownerId, name: ownerName}
      : undefined,
  );
  // Nobody is handed a task that is overdue already.
  const [dueOn, setDueOn] = useState(
    asksDay && wasDueOn >= today ? wasDueOn : undefined,
  );
  const isSameOwner = action === 'reassign' && owner?.id === ownerId;
  const isSameDay = action === 'redate' && dueOn === wasDueOn;

  const save = useSave({
    schema: z.object({
      words: isNew
        ? newTaskSchema.shape.text
        : taskChangeSchema.shape.note.unwrap().unwrap(),
      owner: ownerLabelSchema
        .optional()
        .refine(given => !asksOwner || (given && !isSameOwner)),
      dueOn: newTaskSchema.shape.dueOn
        .optional()
        .refine((day = '') => !asksDay || (day >= today && !isSameDay)),
    }),
    send,
    onSaved() {
      setWords('');
      onClose();
      tellIfUnsent();
    },
  });
  const editing =
    <Value,>(set: (value: Value) => void) =>
    (value: Value): void => {
      set(value);
      if (save.failure) save.reset();
    };

  const limit = isNew ? LIMITS.text : LIMITS.longText;
  const wordsField = (
    <TextField
      multiline
      label={t(`ask.${action}.words`)}
      hint={t(isNew ? 'fields.textHint' : 'fields.noteHint')}
      value={words}
      error={
        save.problemAt('words') &&
        (fitsLength(words, limit)
          ? t('problems.text')
          : t('submissions:tooLong', {limit}))
      }
      onChangeText={editing(setWords)}
    />
  );

  return (
    <ConfirmDialog
      title={t(`ask.${action}.title`)}
      confirmLabel={t(`ask.${action}.confirm`)}
      cancelLabel={action === 'cancel' ? t('ask.cancel.keep') : undefined}
      destructive={action === 'cancel'}
      busy={save.busy}
      error={save.errorBeyond('words', 'owner', 'dueOn')}
      onConfirm={() => save.submit({words, owner, dueOn})}
      onCancel={onClose}>
      {isConfidential && (
        <Banner
          icon={Lock}
          fill="high"
          message={t('confidential', {unit: subject.unitName})}
        />
      )}
      {isNew && wordsField}
      {asksOwner && (
        <OwnerField
          unitId={subject.unitId}
          owner={owner}
          error={
            save.problemAt('owner') &&
            t(isSameOwner ? 'problems.sameOwner' : 'problems.owner')
          }
          onChange={editing(setOwner)}
        />
      )}
      {asksDay && (
        <DateField
          label={t('fields.dueOn')}
          value={dueOn}
          error={
            save.problemAt('dueOn') &&
            t(isSameDay ? 'problems.sameDay' : 'problems.dueOn')
          }
          onChange={editing(setDueOn)}
        />
      )}
      {!isNew && wordsField}
    </ConfirmDialog>
  );
}
