import type {PermissionName, Permissions, PermissionState} from '../ports';
import {currentPosition} from './locator';

type Permission = Record<'check' | 'request', () => Promise<PermissionState>>;

function stateOf(answer: string): PermissionState {
  return answer === 'granted' || answer === 'denied' ? answer : 'unasked';
}

function always(state: PermissionState): Permission {
  const answer = (): Promise<PermissionState> => Promise.resolve(state);
  return {check: answer, request: answer};
}

const location: Permission = {
  check: async () =>
    stateOf((await navigator.permissions.query({name: 'geolocation'})).state),
  // Asking for a position is the only way to prompt. The timeout starts once the person has answered.
  request: () =>
    currentPosition({maximumAge: Infinity, timeout: 1000}).then(
      () => 'granted',
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
    ),
};

const notifications: Permission = {
  check: () => Promise.resolve(stateOf(Notification.permission)),
  request: async () => stateOf(await Notification.requestPermission()),
};

const PERMISSIONS: Record<PermissionName, Permission> = {
  // A file input hands over to the system's camera app, which needs no leave from us.
  camera: always('granted'),
  location,
  // Safari on iOS has notifications only once the app is on the home screen.
  notifications: 'Notification' in window ? notifications : always('denied'),
};

export const permissions: Permissions = {
  check: name => PERMISSIONS[name].check(),
  request: name => PERMISSIONS[name].request(),
};
