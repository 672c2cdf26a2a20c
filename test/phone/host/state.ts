import type {PLATFORMS} from '../../../scripts/native/project';

export type Platform = (typeof PLATFORMS)[number];

/** A small phone, in points. Yoga rounds again at each pass, so at a scale of 3, which is inexact, a text creeps taller. */
export const WINDOW = {width: 360, height: 720, scale: 2};
/** The system's bars. */
export const INSETS = {top: 32, bottom: 24, left: 0, right: 0};

export interface Settings {
  platform: Platform;
  textScale: number;
  scheme: 'light' | 'dark';
  language: string;
  /** The person's answer when the system asks for a permission. */
  allows: boolean;
}

export interface ShownNotification {
  id: string;
  title: string;
  body: string;
  android?: {asForegroundService?: boolean; actions?: {title: string}[]};
}

/** All that outlives the app's process. */
export interface PhoneState extends Settings {
  appState: 'active' | 'background';
  online: boolean;
  /** Android's setting for the app's use of the battery. */
  isRestricted: boolean;
  /** While true, an upload is taken and never answered. */
  uploadsHang: boolean;
  uploads: {url: string; cancelled: AbortSignal}[];
  databases: Record<string, Map<string, string>>;
  keystore: Map<string, string>;
  files: Map<string, Buffer>;
  permissions: Map<string, boolean>;
  /** Background tasks that the app has asked for, by id. */
  tasks: Map<string, {delay?: number}>;
  runningTasks: Set<string>;
  notifications: Map<string, ShownNotification>;
  ringing: boolean;
  /** The system's screens that the app has opened. */
  opened: string[];
}

export function newPhoneState(
  settings: Pick<Settings, 'platform'> & Partial<Settings>,
): PhoneState {
  return {
    textScale: 1,
    scheme: 'light',
    language: 'en-NZ',
    allows: true,
    ...settings,
    appState: 'background',
    online: true,
    isRestricted: false,
    uploadsHang: false,
    uploads: [],
    databases: {},
    keystore: new Map(),
    files: new Map(),
    permissions: new Map(),
    tasks: new Map(),
    runningTasks: new Set(),
    notifications: new Map(),
    ringing: false,
    opened: [],
  };
}
