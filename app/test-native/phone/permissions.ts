import {Platform} from 'react-native';
import type {PermissionStatus} from 'react-native-permissions';
import {phoneState} from './state';

export const consent = phoneState(() => ({
  /** The person's answer to each of the system's questions. */
  allows: (_permission: string): boolean => true,
  decided: new Map<string, boolean>(),
}));

export function changeAllInSettings(allowed: boolean): void {
  for (const permission of consent.decided.keys())
    consent.decided.set(permission, allowed);
}

function check(permission: string): PermissionStatus {
  const allowed = consent.decided.get(permission);
  if (allowed) return 'granted';
  return allowed === false && Platform.OS === 'ios' ? 'blocked' : 'denied';
}

function request(permission: string): PermissionStatus {
  if (!consent.decided.has(permission))
    consent.decided.set(permission, consent.allows(permission));
  return consent.decided.get(permission) ? 'granted' : 'blocked';
}

export const RNPermissions = {
  check: async (permission: string) => check(permission),
  request: async (permission: string) => request(permission),
  checkMultiple: async (all: string[]) =>
    Object.fromEntries(all.map(one => [one, check(one)])),
  requestMultiple: async (all: string[]) =>
    Object.fromEntries(all.map(one => [one, request(one)])),
  checkNotifications: async () => ({
    status: check('notifications'),
    settings: {},
  }),
  requestNotifications: async () => ({
    status: request('notifications'),
    settings: {},
  }),
  openSettings: jest.fn(),
};
