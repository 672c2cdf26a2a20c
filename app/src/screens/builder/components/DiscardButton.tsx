import type {Template} from '@crewline/domain';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {ChangeDialog} from '../../../components/dialogs/ChangeDialog';
import type {FormSaving} from '../hooks/useFormSaving';

export function DiscardButton({
  form,
  discard,
}: {form: Template} & Pick<FormSaving, 'discard'>): ReactNode {
  const {t} = useTranslation('builder');
  // What someone saves behind the dialog is not what was asked about.
  const [asked, setAsked] = useState<Template>();
  const what = (asked ?? form).version > 0 ? 'edits' : 'form';
  return (
    <>
      {(form.version === 0 || form.unpublished) && (
        <Button
          label={t(`discard.${what}.action`)}
          icon={Trash}
          fill="none"
          tone="error"
          shape="small"
          className="self-center"
          onPress={() => setAsked(form)}
        />
      )}
      {asked && (
        <ChangeDialog
          destructive
          words={{
            title: t(`discard.${what}.title`, {name: asked.name}),
            message: t(`discard.${what}.message`, {version: asked.version}),
            confirm: t('discard.confirm'),
            done: t(`discard.${what}.done`),
          }}
          make={() => discard(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
