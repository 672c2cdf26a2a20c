import {fitsLength, LIMITS} from '@crewline/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {TextField} from '../../../components/inputs/TextField';
import {useKeptText} from '../../../hooks/data/useKeptText';
import type {ShownRecord} from '../../../core/shownRecord';
import {useAction} from './useAction';

export type AskedAction = 'takeOver' | 'escalate' | 'close' | 'withdraw';

interface NoteDialogProps {
  action: AskedAction;
  /** Names the note, which waits under it until the action is taken. */
  subject: string;
  records: readonly ShownRecord[];
  onDone(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** Confirms an action that cannot be undone, and takes its note. */
export function NoteDialog({
  action,
  subject,
  records,
  onDone,
  onCancel,
  children,
}: NoteDialogProps): ReactNode {
  const {t} = useTranslation('submissions');
  const [note, setNote] = useKeptText(`${action}/${subject}`);
  const save = useAction(
    records,
    action === 'takeOver' ? 'take' : action,
    () => {
      setNote('');
      onDone();
    },
  );
  const problem = fitsLength(note, LIMITS.comment)
    ? t('ask.close.required')
    : t('tooLong', {limit: LIMITS.comment});
  return (
    <ConfirmDialog
      title={t(`ask.${action}.title`, {
        count: records.length,
        name: records[0]?.handlerName,
      })}
      confirmLabel={t(`action.${action}`)}
      destructive={action === 'withdraw'}
      busy={save.busy}
      error={save.errorBeyond('note')}
      onConfirm={() => save.submit({note})}
      onCancel={onCancel}>
      {children}
      <TextField
        multiline
        label={t(`ask.${action}.note`)}
        hint={t(`ask.${action}.hint`)}
        value={note}
        error={save.problemAt('note') && problem}
        onChangeText={text => {
          setNote(text);
          if (save.failure) save.reset();
        }}
      />
    </ConfirmDialog>
  );
}
