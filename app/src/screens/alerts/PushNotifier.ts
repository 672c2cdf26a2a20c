import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {showToast} from '../../components/feedback/Toasts';
import {useDevice} from '../../contexts/DeviceContext';
import {useHeldLink} from '../../navigation/HeldLinkContext';
import type {Destination} from '../../navigation/routes';
import {useSession} from '../../contexts/SessionContext';
import type {OpenedNotification} from '../../device/ports';
import {useReceivePushes} from '../../hooks/data/usePush';
import {useErrorWords} from '../../hooks/words/useErrorWords';

function destinationOf({
  submissionId,
  taskId,
}: OpenedNotification): Destination | undefined {
  if (submissionId) return {name: 'Submission', params: {id: submissionId}};
  if (taskId) return {name: 'Task', params: {id: taskId}};
  return taskId === null ? {name: 'Tasks'} : undefined;
}

/** Mounted once inside the navigator while someone is signed in. */
export function PushNotifier(): null {
  const navigation = useNavigation();
  const {notifications} = useDevice();
  const {session, state} = useSession();
  const held = useHeldLink();
  const words = useErrorWords();
  useReceivePushes();

  const open = useEffectEvent((tap: OpenedNotification) => {
    const {orgId} = tap;
    const destination = destinationOf(tap);
    if (!destination || state.status !== 'signedIn') return;
    if (orgId === state.membership.orgId)
      return navigation.dispatch(
        CommonActions.navigate(destination.name, destination.params),
      );
    if (!state.me.memberships.some(other => other.orgId === orgId)) return;

    held.destination = destination;
    session.chooseOrganisation(orgId).catch((error: unknown) => {
      held.destination = undefined;
      showToast(words.error(error), 'error');
    });
  });
  useEffect(() => notifications.onOpen(tap => open(tap)), [notifications]);
  return null;
}
