import {FIELD_TYPES, type Field} from '@crewline/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {Dialog} from '../../../components/dialogs/Dialog';
import {LeaveDialog} from '../../../components/dialogs/LeaveGuard';
import {SelectField} from '../../../components/inputs/SelectField';
import {SwitchRow} from '../../../components/inputs/SwitchRow';
import {TextField} from '../../../components/inputs/TextField';
import {TypeSettings} from './TypeSettings';
import {useTypedField} from './useTypedField';

interface QuestionDialogProps {
  field: Field;
  /** As the version in use has it, if it is there. */
  live: Field | undefined;
  onDone(field: Field): void;
  /** Undefined for a question that is not on the form yet. */
  onRemove: (() => void) | undefined;
  onClose(): void;
}

export function QuestionDialog({
  field,
  live,
  onDone,
  onRemove,
  onClose,
}: QuestionDialogProps): ReactNode {
  const {t} = useTranslation(['builder', 'common']);
  const typing = useTypedField(field, live);
  const {typed, change} = typing;
  const [asking, setAsking] = useState<'leave' | 'remove'>();

  function finish(): void {
    const finished = typing.finish();
    if (!finished) return;
    if (typing.edited) onDone(finished);
    onClose();
  }

  return (
    <Dialog
      title={t(onRemove ? 'question.edit' : 'question.new')}
      onDismiss={typing.edited ? () => setAsking('leave') : onClose}
      scrollRef={typing.scrollRef}
      footer={
        <>
          {onRemove && (
            <Button
              fill="page"
              tone="error"
              className="grow"
              label={t('common:actions.remove')}
              onPress={() => setAsking('remove')}
            />
          )}
          <Button
            className="grow"
            label={t(onRemove ? 'common:actions.done' : 'question.add')}
            onPress={finish}
          />
        </>
      }>
      <TextField
        multiline
        compact
        autoFocus={!onRemove}
        placeholder={t('question.labelPlaceholder')}
        {...typing.box('label')}
      />
      <SelectField
        label={t('question.type')}
        hint={
          live && live.type !== typed.type ? t('question.retyped') : undefined
        }
        choices={FIELD_TYPES.map(value => ({value, label: t(`type.${value}`)}))}
        chosen={typed.type}
        onPress={type => change({type})}
      />
      <TypeSettings {...typing} />
      <SwitchRow
        title={t('question.required')}
        detail={t('question.requiredHint')}
        value={typed.required}
        onChange={required => change({required})}
      />
      {asking === 'leave' && (
        <LeaveDialog onLeave={onClose} onStay={() => setAsking(undefined)} />
      )}
      {asking === 'remove' && (
        <ConfirmDialog
          destructive
          title={t('question.removeTitle', {label: field.label})}
          message={t('question.removeMessage')}
          confirmLabel={t('common:actions.remove')}
          onConfirm={() => {
            onRemove?.();
            onClose();
          }}
          onCancel={() => setAsking(undefined)}
        />
      )}
    </Dialog>
  );
}
