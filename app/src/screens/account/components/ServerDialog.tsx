import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {readServerAddress} from '../../../api/serverAddress';
import {ConfirmDialog} from '../../../components/dialogs/ConfirmDialog';
import {TextField} from '../../../components/inputs/TextField';
import {VERBATIM} from '../../../components/inputs/typing';
import {useServerUrl} from '../../../hooks/data/useAccount';
import {useSession} from '../../../contexts/SessionContext';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import {serverName} from '../../../lib/inviteLinks';

export function ServerDialog({
  onSaved,
  onClose,
}: {
  onSaved?(): void;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation(['account', 'common']);
  const words = useErrorWords();
  const saving = useMutation({mutationFn: useSession().session.setServerUrl});
  const [typed, setTyped] = useState(serverName(useServerUrl() ?? ''));
  const [tried, setTried] = useState(false);
  const address = readServerAddress(typed);

  function save(): void {
    setTried(true);
    if ('problem' in address) return;
    saving.mutate(address.url, {
      onSuccess() {
        onClose();
        onSaved?.();
      },
    });
  }

  return (
    <ConfirmDialog
      title={t('server.title')}
      confirmLabel={t('common:actions.save')}
      busy={saving.isPending}
      error={saving.error ? words.error(saving.error) : undefined}
      onConfirm={save}
      onCancel={onClose}>
      <TextField
        {...VERBATIM}
        autoFocus
        inputMode="url"
        label={t('server.label')}
        hint={t('server.hint')}
        error={
          tried && 'problem' in address
            ? t(`server.${address.problem}`)
            : undefined
        }
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </ConfirmDialog>
  );
}
