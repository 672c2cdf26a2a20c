import {useMutation} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';
import {Banner} from '../feedback/Banner';
import {Text} from '../basics/Text';
import {useSession} from '../../contexts/SessionContext';
import {useErrorWords} from '../../hooks/words/useErrorWords';
import {useWatched} from '../../hooks/data/useWatched';

interface SignOutDialogProps {
  /** Runs just before the sign-in ends. */
  onConfirm?(): void;
  onClose(): void;
}

export function SignOutDialog({
  onConfirm,
  onClose,
}: SignOutDialogProps): ReactNode {
  const {t} = useTranslation('account');
  const words = useErrorWords();
  const {session, unsentCount} = useSession();
  const signOut = useMutation({mutationFn: session.signOut});
  const count = useWatched(unsentCount);
  const warns = count !== 0;
  const warning =
    count === null ? t('signOut.unknown') : t('signOut.unsent', {count});
  return (
    <ConfirmDialog
      destructive={warns}
      title={t('signOut.ask')}
      confirmLabel={t(warns ? 'signOut.anyway' : 'signOut.label')}
      cancelLabel={t('signOut.stay')}
      busy={signOut.isPending}
      error={signOut.error ? words.error(signOut.error) : undefined}
      onConfirm={() => {
        onConfirm?.();
        signOut.mutate();
      }}
      onCancel={onClose}>
      {warns && <Banner fill="high" icon={CloudOff} message={warning} />}
      <Text>{t('signOut.message')}</Text>
    </ConfirmDialog>
  );
}
