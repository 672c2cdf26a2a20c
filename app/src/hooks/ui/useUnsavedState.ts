import {useRoute} from '@react-navigation/native';
import {useEffect, useState, type Dispatch, type SetStateAction} from 'react';
import {useSession} from '../../contexts/SessionContext';
import {useWorkspace} from '../../contexts/WorkspaceContext';

const setAside = new Map<string, unknown>();

/** `useState` for edits that are not stored. If the device locks or another organisation opens, they are there when that member next opens this. */
export function useUnsavedState<Value>(
  name: string,
  first: Value | (() => Value),
): [Value, Dispatch<SetStateAction<Value>>] {
  const {session} = useSession();
  const {memberId} = useWorkspace().membership;
  const route = useRoute();
  const key = JSON.stringify([memberId, route.name, route.params, name]);
  const [value, setValue] = useState(
    setAside.has(key) ? (setAside.get(key) as Value) : first,
  );

  useEffect(() => {
    setAside.delete(key);
    return () => {
      const now = session.get();
      const hasSwitched =
        now.status === 'signedIn' && now.membership.memberId !== memberId;
      if (hasSwitched || now.status === 'locked') setAside.set(key, value);
    };
  }, [session, memberId, key, value]);
  return [value, setValue];
}
