import {fitsLength, LIMITS} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {TextField} from '../../../components/inputs/TextField';
import {useKeptText} from '../../../hooks/data/useKeptText';
import type {ShownRecord} from '../../../core/shownRecord';
import {recordName} from '../../../lib/recordName';
import {useAction} from './useAction';

export type AskedAction = 'takeOver' | 'escalate' | 'close' | 'withdraw';

interface ActionDialogProps {
  action: AskedAction;
  note: string;
  onNote(note: string): void;
  records: readonly ShownRecord[];
  /** Where an escalation goes, if there was a choice. */
  toUnitId?: string;
  onDone(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Confirms an action that cannot be undone, and takes its note. */
export function ActionDialog({
  action,
  note,
  onNote,
  records,
  toUnitId,
  onDone,
  onCancel,
  children,
}: ActionDialogProps): ReactNode {
  const {t} = useTranslation('submissions');
  const save = useAction(
    records,
    action === 'takeOver' ? 'take' : action,
    () => {
      onNote('');
      onDone();
    },
  );
  const only = records.length === 1 ? records[0] : undefined;
  const problem = fitsLength(note, LIMITS.comment)
    ? t('ask.close.required')
    : t('tooLong', {limit: LIMITS.comment});
  return (
    <ConfirmDialog
      title={t(`ask.${action}.title`, {
        count: records.length,
        name: records[0]?.handlerName,
      })}
      message={only && recordName(only)}
      confirmLabel={t(`action.${action}`)}
      destructive={action === 'withdraw'}
      busy={save.busy}
      error={save.errorBeyond('note')}
      onConfirm={() => save.submit({note, toUnitId})}
      onCancel={onCancel}>
      {children}
      <TextField
        multiline
        label={t(`ask.${action}.note`)}
        hint={t(`ask.${action}.hint`, {count: records.length})}
        value={note}
        error={save.problemAt('note') && problem}
        onChangeText={text => {
          onNote(text);
          if (save.failure) save.reset();
        }}
      />
    </ConfirmDialog>
  );
}

/** The same, with a note that waits under `subject` until the action is taken. */
export function NoteDialog({
  subject,
  ...dialog
}: Omit<ActionDialogProps, 'note' | 'onNote'> & {subject: string}): ReactNode {
  const [note, setNote] = useKeptText(`${dialog.action}/${subject}`);
  return <ActionDialog note={note} onNote={setNote} {...dialog} />;
}
