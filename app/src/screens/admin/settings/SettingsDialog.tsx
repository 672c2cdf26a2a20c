import {organisationChangeSchema, type Organisation} from '@crewline/domain';
import {type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {
  TextField,
  type TextBoxProps,
} from '../../../components/inputs/TextField';
import {showToast} from '../../../components/feedback/Toasts';
import {VERBATIM} from '../../../components/inputs/typing';
import {useChangeSettings} from '../../../hooks/data/useOrganisation';
import {useSave} from '../../../hooks/ui/useSave';
import {useUnsavedState} from '../../../hooks/ui/useUnsavedState';

export const SETTINGS = ['name', 'timeZone', 'country'] as const;

interface SettingsDialogProps {
  organisation: Organisation;
  onClose(): void;
}

export function SettingsDialog({
  organisation: {name, timeZone, country},
  onClose,
}: SettingsDialogProps): ReactNode {
  const {t} = useTranslation(['admin', 'common']);
  const [values, setValues] = useUnsavedState('settings', {
    name,
    timeZone,
    country,
  });
  const deviceZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  const save = useSave({
    schema: organisationChangeSchema,
    send: useChangeSettings(),
    onSaved() {
      onClose();
      showToast(t('settings.saved'));
    },
  });
  const submit = (): void => save.submit(values);
  const boxOf = (setting: (typeof SETTINGS)[number]): TextBoxProps => ({
    label: t(`settings.${setting}.label`),
    value: values[setting],
    onChangeText: text => setValues({...values, [setting]: text}),
    onSubmitEditing: submit,
  });

  return (
    <ConfirmDialog
      title={t('settings.edit')}
      confirmLabel={t('common:actions.save')}
      busy={save.busy}
      error={save.errorBeyond(...SETTINGS)}
      onConfirm={submit}
      onCancel={onClose}>
      <TextField {...boxOf('name')} error={save.problemAt('name')} />
      <TextField
        {...boxOf('timeZone')}
        {...VERBATIM}
        hint={t('settings.timeZone.hint')}
        error={save.problemAt('timeZone') && t('settings.timeZone.problem')}
      />
      {values.timeZone !== deviceZone && (
        <Button
          fill="tint"
          shape="small"
          label={t('settings.timeZone.useDevice', {zone: deviceZone})}
          onPress={() => setValues({...values, timeZone: deviceZone})}
        />
      )}
      <TextField
        {...boxOf('country')}
        {...VERBATIM}
        autoCapitalize="characters"
        hint={t('settings.country.hint')}
        error={save.problemAt('country') && t('settings.country.problem')}
      />
    </ConfirmDialog>
  );
}
