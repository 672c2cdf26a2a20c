import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {showToast} from '../../components/feedback/Toasts';
import {useDevice} from '../../contexts/DeviceContext';
import {useHeldLink} from '../../navigation/HeldLinkContext';
import {useSession} from '../../contexts/SessionContext';
import type {OpenedNotification} from '../../device/ports';
import {useReceivePushes} from '../../hooks/data/usePush';
import {useErrorWords} from '../../hooks/words/useErrorWords';

/** Mounted once inside the navigator while someone is signed in. */
export function PushNotifier(): null {
  const navigation = useNavigation();
  const {notifications} = useDevice();
  const {session, state} = useSession();
  const held = useHeldLink();
  const words = useErrorWords();
  useReceivePushes();

  const open = useEffectEvent(
    ({orgId, submissionId: id}: OpenedNotification) => {
      if (id === null || state.status !== 'signedIn') return;
      if (orgId === state.membership.orgId)
        return navigation.navigate('Submission', {id});
      if (!state.me.memberships.some(other => other.orgId === orgId)) return;

      held.destination = {name: 'Submission', params: {id}};
      session.chooseOrganisation(orgId).catch((error: unknown) => {
        held.destination = undefined;
        showToast(words.error(error), 'error');
      });
    },
  );
  useEffect(() => notifications.onOpen(tap => open(tap)), [notifications]);
  return null;
}
