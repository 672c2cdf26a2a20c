import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';
import {Banner} from '../feedback/Banner';
import {Text} from '../basics/Text';
import {useSession} from '../../contexts/SessionContext';
import {useSignOut} from '../../hooks/data/useAccount';
import {useErrorWords} from '../../hooks/words/useErrorWords';
import {useUnsentCount} from '../../hooks/data/useUnsentCount';

interface SignOutDialogProps {
  /** Runs just before the sign-in ends. */
  onConfirm?(): void;
  onClose(): void;
}

function Question({
  warning,
  onConfirm,
  onClose,
}: SignOutDialogProps & {warning?: string}): ReactNode {
  const {t} = useTranslation('account');
  const words = useErrorWords();
  const signOut = useSignOut();
  const warns = warning !== undefined;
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

function QuestionWithOutbox(props: SignOutDialogProps): ReactNode {
  const {t} = useTranslation('account');
  const count = useUnsentCount();
  const warning =
    count === null ? t('signOut.unknown') : t('signOut.unsent', {count});
  return <Question {...props} warning={count === 0 ? undefined : warning} />;
}

export function SignOutDialog(props: SignOutDialogProps): ReactNode {
  return useSession().state.status === 'signedIn' ? (
    <QuestionWithOutbox {...props} />
  ) : (
    <Question {...props} />
  );
}
