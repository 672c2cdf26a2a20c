import type {Template} from '@crewline/domain';
import Archive from 'lucide-react-native/icons/archive';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/basics/Button';
import {ChangeDialog} from '../../../components/dialogs/ChangeDialog';
import {useTemplateChanges} from '../../../hooks/data/useTemplates';

export function ArchiveButton({form}: {form: Template}): ReactNode {
  const {t} = useTranslation('builder');
  const {archive} = useTemplateChanges();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {form.status !== 'archived' && (
        <Button
          icon={Archive}
          label={t('archive.confirm')}
          fill="none"
          shape="small"
          className="self-center"
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ChangeDialog
          destructive
          words={{
            title: t('archive.title', {name: form.name}),
            message: t('archive.message'),
            confirm: t('archive.confirm'),
            done: t('archive.done'),
          }}
          make={() => archive(form.id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
