import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {Permissions, PermissionState} from '../../ports';

interface CameraAccess {
  permission: PermissionState;
  /** An app in the background must let the camera go. */
  inForeground: boolean;
}

/** Asks once, and looks again whenever the person comes back, as they do from the settings. */
export function useCameraAccess(permissions: Permissions): CameraAccess {
  const [permission, setPermission] = useState<PermissionState>('unasked');
  const [inForeground, setInForeground] = useState(true);

  useEffect(() => {
    permissions
      .request('camera')
      .then(setPermission, () => setPermission('denied'));

    const subscription = AppState.addEventListener('change', async state => {
      setInForeground(state !== 'background');
      if (
        state === 'active' &&
        (await permissions.check('camera')) === 'granted'
      )
        setPermission('granted');
    });
    return () => subscription.remove();
  }, [permissions]);

  return {permission, inForeground};
}
