import {useMutation} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useShallow} from 'zustand/react/shallow';
import {ConfirmDialog} from './ConfirmDialog';
import {Banner} from '../feedback/Banner';
import {Text} from '../basics/Text';
import {useSession} from '../../contexts/SessionContext';
import {outlookAtSignOut} from '../../core/people/finishSignOut';
import {useErrorWords} from '../../hooks/words/useErrorWords';
import {useKeepOpen} from '../../hooks/words/useKeepOpen';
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
  const keepOpen = useKeepOpen();
  const {isKnown, going, photosGoing, staying} = useWatchedPart(
    outboxes,
    useShallow(all =>
      outlookAtSignOut(all.get(signInId)?.map(({get}) => get()) ?? []),
    ),
  );
  const warns = !isKnown || going + staying > 0;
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
      {!isKnown && (
        <Banner fill="high" icon={CloudOff} message={t('signOut.unknown')} />
      )}
      {staying > 0 && (
        <Banner
          fill="high"
          icon={CloudOff}
          message={t('outbox:stayingAtSignOut', {count: staying})}
        />
      )}
      {going > 0 && (
        <Banner
          fill="high"
          icon={CloudOff}
          message={keepOpen(t('signOut.unsent', {count: going}))}
        />
      )}
      {photosGoing > 0 && (
        <Banner
          icon={Images}
          message={keepOpen(t('outbox:photos.atSignOut', {count: photosGoing}))}
        />
      )}
      <Text>{t('signOut.message')}</Text>
    </ConfirmDialog>
  );
}
