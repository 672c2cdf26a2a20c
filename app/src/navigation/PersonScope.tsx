import {useQueryClient} from '@tanstack/react-query';
import {useEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {ignore} from '../api/store';
import {hideToast} from '../components/feedback/Toasts';
import {ActivityContext} from '../contexts/ActivityContext';
import {useDevice} from '../contexts/DeviceContext';
import {useSession} from '../contexts/SessionContext';
import type {SessionState} from '../core/people/session';
import {cameraLayout} from '../screens/camera/cameraLayout';

function personOf(state: SessionState): string | undefined {
  return 'me' in state ? state.signInId : undefined;
}

/** Notices that the device is in use, and clears away what would outlive a person's screens. */
export function PersonScope({children}: {children: ReactNode}): ReactNode {
  const {notifications, views} = useDevice();
  const {session, state} = useSession();
  const queryClient = useQueryClient();
  const person = personOf(state);
  const isLocked = state.status === 'locked';
  const {noteActivity} = session.lock;

  useEffect(
    () => () => {
      if (!person || personOf(session.get()) === person) return;
      hideToast();
      // A save that is still on its way would tell the next person how it went.
      for (const save of queryClient.getMutationCache().getAll())
        save.setOptions({...save.options, onSuccess: ignore, onError: ignore});
    },
    [person, session, queryClient],
  );
  // The app may have been closed while someone's were showing.
  useEffect(() => {
    if (isLocked) notifications.dismissAll().catch(ignore);
  }, [isLocked, notifications]);

  const inBrowsers = {onKeyDownCapture: noteActivity, onWheel: noteActivity};
  return (
    <ActivityContext value={noteActivity}>
      <View
        className="flex-1"
        onTouchStart={noteActivity}
        onPointerDown={noteActivity}
        {...inBrowsers}>
        {children}
        {views.CameraHost && (
          <views.CameraHost key={person} layout={cameraLayout} />
        )}
      </View>
    </ActivityContext>
  );
}
