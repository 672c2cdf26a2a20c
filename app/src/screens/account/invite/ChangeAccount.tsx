import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import LogIn from 'lucide-react-native/icons/log-in';
import Users from 'lucide-react-native/icons/users';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {showToast} from '../../../components/feedback/Toasts';
import {useHeldLink} from '../../../navigation/HeldLinkContext';
import {useIsShared, useMe} from '../../../hooks/data/useAccount';
import {useSession} from '../../../contexts/SessionContext';
import {useErrorWords} from '../../../hooks/words/useErrorWords';
import type {InviteAddress} from '../../../lib/inviteLinks';
import {SignOutDialog} from '../../../components/dialogs/SignOutDialog';

/** Gets the invited person signed in, or someone else signed out, and holds the invite meanwhile. */
export function ChangeAccount({
  address,
  email,
}: {
  address: InviteAddress;
  email: string;
}): ReactNode {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const words = useErrorWords();
  const held = useHeldLink();
  const me = useMe();
  const {session} = useSession();
  const isShared = useIsShared();
  const setServerUrl = useMutation({mutationFn: session.setServerUrl});
  const [signingOut, setSigningOut] = useState(false);

  function hold(): void {
    held.destination = {name: 'AcceptInvite', params: address};
  }
  function handOver(): Promise<void> {
    hold();
    return session.lock.handOver();
  }
  async function goToSignIn(): Promise<void> {
    if (address.server) await setServerUrl.mutateAsync(address.server);
    hold();
    navigation.reset({routes: [{name: 'SignIn', params: {email}}]});
  }

  if (!me) {
    return (
      <EmptyState
        icon={LogIn}
        title={t('invite.hasAccount.title')}
        hint={t('invite.hasAccount.hint', {email})}
        action={{
          label: t('invite.hasAccount.go'),
          onPress: () =>
            goToSignIn().catch((error: unknown) =>
              showToast(words.error(error), 'error'),
            ),
        }}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={Users}
        fill="high"
        title={t('invite.otherAccount.title')}
        hint={t(
          address.server && !isShared
            ? 'invite.otherAccount.otherServer'
            : 'invite.otherAccount.hint',
          {email, present: me.email},
        )}
        action={
          isShared
            ? {label: t('people.switch'), onPress: handOver}
            : {
                label: t('invite.otherAccount.go'),
                onPress: () => setSigningOut(true),
              }
        }
      />
      {signingOut && (
        <SignOutDialog onConfirm={hold} onClose={() => setSigningOut(false)} />
      )}
    </>
  );
}
