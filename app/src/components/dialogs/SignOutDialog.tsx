import {useMutation} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from './ConfirmDialog';
import {Banner} from '../feedback/Banner';
import {Text} from '../basics/Text';
import {useSession} from '../../contexts/SessionContext';
import {useErrorWords} from '../../hooks/words/useErrorWords';
import {useWatchedPart} from '../../hooks/data/useWatched';

interface SignOutDialogProps {
  /** Runs just before the sign-in ends. */
  onConfirm?(): void;
  onClose(): void;
}

export function SignOutDialog({
  onConfirm,
  onClose,
}: SignOutDialogProps): ReactNode {
  const {t} = useTranslation(['account', 'outbox']);
  const words = useErrorWords();
  const {session, outboxes, state} = useSession();
  const signInId = 'me' in state ? state.signInId : '';
  const signOut = useMutation({mutationFn: () => session.signOut(signInId)});
  const count = useWatchedPart(outboxes, all => {
    const views = all.get(signInId)?.map(outbox => outbox.get()) ?? [];
    return views.every(({status}) => status === 'ready')
      ? views.reduce((sum, view) => sum + view.count, 0)
      : null;
  });
  const photoCount = useWatchedPart(outboxes, all =>
    (all.get(signInId) ?? []).reduce(
      (sum, outbox) => sum + outbox.get().photoCount,
      0,
    ),
  );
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
      {photoCount > 0 && (
        <Banner
          icon={Images}
          message={t('outbox:photos.atSignOut', {count: photoCount})}
        />
      )}
      <Text>{t('signOut.message')}</Text>
    </ConfirmDialog>
  );
}
