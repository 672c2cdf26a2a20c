import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {AppState} from 'react-native';
import {ignore} from '../../api/store';
import {useDevice} from '../../contexts/DeviceContext';
import {useSession} from '../../contexts/SessionContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';
import type {PermissionState} from '../../device/ports';
import {showPushes} from '../../lib/showPushes';
import {useIsOnDuty} from './useDuty';

const keys = {permission: ['push', 'permission']} as const;

export function usePushPermission(): UseQueryResult<PermissionState> {
  const {permissions} = useDevice();
  return useQuery({
    queryKey: keys.permission,
    queryFn: () => permissions.check('notifications'),
  });
}

/** Asks, or after a refusal opens the settings. `onBlocked` is for a browser, whose settings no page can open. */
export function useTurnOnPush(onBlocked: () => void): () => void {
  const {permissions} = useDevice();
  const queryClient = useQueryClient();
  const {mutate} = useMutation({
    async mutationFn() {
      const refusedBefore =
        queryClient.getQueryData(keys.permission) === 'denied';
      const answer = await permissions.request('notifications');
      if (answer === 'denied' && refusedBefore)
        await (permissions.openSettings ?? onBlocked)();
    },
    onSettled: () => queryClient.invalidateQueries({queryKey: keys.permission}),
  });
  return () => mutate();
}

/** Keeps this device registered while it may show notifications, and shows what arrives. */
export function useReceivePushes(): void {
  const device = useDevice();
  const {session} = useSession();
  const {live} = useWorkspace();
  const gateway = useMemo(() => device.createPushGateway(live), [device, live]);
  const {dataUpdatedAt: checkedAt, refetch} = usePushPermission();
  const isOnDuty = useIsOnDuty();

  useEffect(() => {
    // The core shows them then, with or without screens.
    if (isOnDuty) return;
    function signInId(): string | null {
      // A push can wake a device whose timers have stood still.
      session.lock.lockIfIdle();
      const state = session.get();
      return state.status === 'signedIn' ? state.signInId : null;
    }
    const mine = signInId();
    return showPushes({
      gateway,
      notifications: device.notifications,
      confirm: live.confirmPush,
      stillSignedIn: () => signInId() === mine,
    });
  }, [device, gateway, live, session, isOnDuty]);

  useEffect(() => {
    gateway.register().then(live.setPushToken, ignore);
  }, [gateway, live, checkedAt]);

  // The permission can change in the system's settings.
  useEffect(() => {
    const watch = AppState.addEventListener('change', appState => {
      if (appState === 'active') void refetch();
    });
    return () => watch.remove();
  }, [refetch]);
}
