import type {Position, PushMessage} from '@crewline/domain';
import type {ComponentType, ReactNode, Ref} from 'react';

export type Unsubscribe = () => void;

/** A value to watch, in the shape that `useSyncExternalStore` takes. */
export interface Watched<Value> {
  get(): Value;
  subscribe(listener: () => void): Unsubscribe;
}

/** Null means that nothing is stored. A read or write that fails rejects. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Stored entries that the app also has in memory. */
export type Remembered = () => [key: string, value: string][];

export interface KeyValueStore extends SecretStore {
  keys(): Promise<string[]>;
  /** Only a browser erases a store under a running app. */
  putBackIfErased?(entries: Remembered): Unsubscribe;
  /** A write that needs no later task, which a closing page does not get. It may fail unnoticed. */
  setAtOnce?(key: string, value: string): void;
}

/** An image in a place that the system may purge: a cache file, an object URL or a data URL. */
export interface LooseImage {
  uri: string;
}

export type ImageType = 'image/jpeg' | 'image/png';

/** Our own copies of images, by UUID. They outlive cache purges and app updates. */
export interface FileStore {
  keep(id: string, image: LooseImage): Promise<void>;
  has(id: string): Promise<boolean>;
  ids(): Promise<string[]>;
  /** Its length, and its digest in lower-case hex. Null when the file has gone. */
  measure(id: string): Promise<{bytes: number; sha256: string} | null>;
  /** An address that `<Image>` can show, or null when the file has gone. */
  uri(id: string): Promise<string | null>;
  remove(id: string): Promise<void>;
}

export interface Network {
  /** Reports the present state, then each change. A hint only: the flag can be wrong either way. */
  watch(serverUrl: string, onChange: (online: boolean) => void): Unsubscribe;
}

/** Other running copies of the app that share this storage: browser tabs and the service worker. A phone has none. */
export interface Instances {
  /** Tasks of one name take turns, in this copy and across the others. */
  exclusive<Result>(name: string, task: () => Promise<Result>): Promise<Result>;
  /** True while a task of this name runs, in any copy. */
  isBusy(name: string): Promise<boolean>;
  /** True when no other copy has screens. */
  isAlone(): Promise<boolean>;
  /** Reaches the other copies, not this one. */
  announce(message: string): void;
  onAnnounce(listener: (message: string) => void): Unsubscribe;
}

/** Everyone's outboxes, as the system's background tasks need them. */
export interface Sender {
  /** Tells whether there is anything to send, once that is known and at each change. */
  onNeed(listener: (needed: boolean) => void): void;
  /** Tries everything, and resolves with whether nothing is left to try again. */
  sendAll(): Promise<boolean>;
}

/** What the outbox can count on once the app has left the screen: the system `sends` it, `tries` a few times, or it `waits`. */
export type OnceLeft = 'sends' | 'tries' | 'waits';

export interface Background extends Watched<OnceLeft> {
  /** From now on, has the system send whatever is left when the app is not on screen. */
  serve(sender: Sender): void;
}

/** By the browser's own prompt, by iOS's Add to Home Screen, or from the browser's menu. */
export type InstallWay = 'prompt' | 'homeScreen' | 'menu';

/** Null unless the browser may erase the app's storage, and the person has not declined. */
export interface Installer extends Watched<InstallWay | null> {
  prompt(): Promise<void>;
  decline(): void;
}

export interface Photos {
  /** Null when the person backs out. On a phone, `views.CameraHost` must be mounted. */
  capture(): Promise<LooseImage | null>;
  pick(limit: number): Promise<LooseImage[]>;
  /** An upright JPEG without metadata, never enlarged. Rejects what the device cannot decode. */
  shrink(
    image: LooseImage,
    to: {longEdgePx: number; /** 0 to 1. */ quality: number},
  ): Promise<LooseImage & {bytes: number}>;
  /** A phone's loose images are files. It deletes them all when the last hold is let go. */
  holdLooseImages?(): Unsubscribe;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** A file of the `FileStore`, sent as the multipart part `file`. */
  fileId: string;
  /** Only these bytes of it, without `end` itself. */
  range?: {start: number; end: number};
  type: ImageType;
  /** A browser cannot tell, and never calls it. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

/** Resolves with any HTTP answer. Rejects when there is none, or on abort. */
export type Upload = (
  request: UploadRequest,
) => Promise<{status: number; body: string}>;

export type PermissionState = 'granted' | 'denied' | 'unasked';
export type PermissionName = 'camera' | 'location' | 'notifications';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  request(name: PermissionName): Promise<PermissionState>;
  /** Absent where an app cannot open the settings, as in a browser. */
  openSettings?(): Promise<void>;
}

export interface Locator {
  /** A fresh fix with the time that it was taken. Rejects when none comes in time. */
  locate(timeoutMs: number): Promise<Position & {takenAtMs: number}>;
}

export type OpenedNotification = Pick<
  PushMessage,
  'orgId' | 'submissionId' | 'taskId'
>;

export interface Notifications {
  /** Rejects when it could not be shown. Showing one delivery twice leaves one notification. */
  show(push: PushMessage): Promise<void>;
  /** Also reports the tap that started the app. */
  onOpen(listener: (opened: OpenedNotification) => void): Unsubscribe;
  dismissAll(): Promise<void>;
}

export type NotificationWords = Pick<PushMessage, 'title' | 'body'>;

/** A setting of the phone that could keep an alarm from its owner. */
export type DutyObstacle = 'notifications' | 'battery';

/** Keeps the app running with no screen, and sounds alarms. `dismissAll` leaves its notifications alone. */
export interface DutyService {
  /** Starts it, or rewords its standing notification. Rejects if the system refuses. */
  run(status: NotificationWords): Promise<void>;
  /** Also ends every alarm, and leaves the notice in their place. */
  stop(notice?: NotificationWords): Promise<void>;
  /** Sounds until it is answered or silenced. Rejects when it could not be shown. */
  sound(push: PushMessage, button?: string): Promise<void>;
  silence(deliveryId: string): Promise<void>;
  /** Removes an ordinary notification, if it is shown. */
  dismiss(deliveryId: string): Promise<void>;
  /** The system lets the app run until the listener has finished. */
  onAnswer(
    listener: (submissionId: string, how: 'tap' | 'button') => Promise<void>,
  ): void;
  findObstacle(): Promise<DutyObstacle | null>;
  openSettings(obstacle: DutyObstacle): Promise<void>;
}

export interface PushGateway {
  /** This device's token, or null while it may not show notifications. Never prompts. */
  register(): Promise<string | null>;
  onMessage(listener: (push: PushMessage) => void): Unsubscribe;
}

/** Pushes arrive over `/live`. */
export interface PushSource {
  onPush(listener: (push: PushMessage) => void): Unsubscribe;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  type: string;
}

/** Among the person's downloads, or given to the system's share sheet or another app. */
export type HandedOver = 'saved' | 'offered';

export interface DownloadedFile {
  handOver(): Promise<HandedOver>;
}

/** Fetches the answer to a GET as a file, or else gives the refusal. It rejects unless the whole answer came. */
export type Download = (
  request: DownloadRequest,
) => Promise<DownloadedFile | {status: number; body: string}>;

/** The filed record. Only the browser client has it. */
export interface Filing {
  /** Takes over the browser's own Print. Its `menu` does not wait: it prints what the listener has rendered. */
  onPrint(listener: (by: 'shortcut' | 'menu') => void): Unsubscribe;
  /** Lays its children out as pages on their own, and opens the print dialog once `ready`. */
  PrintSheet: ComponentType<{
    children: ReactNode;
    title: string;
    ready: boolean;
    onDone(): void;
  }>;
}

export interface SignaturePadHandle {
  /** A PNG of dark ink on white, or null when the pad is empty. */
  read(): Promise<LooseImage | null>;
  clear(): void;
}

export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  label: string;
  onStroke(): void;
}

export interface DateWheelProps {
  mode: 'date' | 'time' | 'dateTime';
  value: Date;
  maximum?: Date;
  language: string;
  scheme: 'light' | 'dark';
  textColor: string;
  onChange(value: Date): void;
}

export interface CameraFrameProps {
  denied: boolean;
  onOpenSettings(): void;
  onClose(): void;
  children: ReactNode;
}

export interface CameraControlsProps {
  running: boolean;
  step: 'aiming' | 'taking' | 'failed';
  /** Undefined for a lens without one. */
  flash: boolean | undefined;
  onFlash(on: boolean): void;
  onTake(): void;
  /** The live picture, which fills its parent. */
  children: ReactNode;
}

/** The app draws what surrounds the camera, and the device works it. */
export interface CameraLayout {
  Frame: ComponentType<CameraFrameProps>;
  Controls: ComponentType<CameraControlsProps>;
  NoCamera: ComponentType;
}

export interface DeviceViews {
  /** Fills its parent. */
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Mounted once at the root. Shows the camera while `photos.capture` waits. */
  CameraHost?: ComponentType<{layout: CameraLayout}>;
  /** Fills its parent. Absent without a map that needs no vendor key: the app then draws the pin itself. */
  MapPin?: ComponentType<{position: Position}>;
  /** The system's own wheel, on iOS. Elsewhere the app's wheel serves. */
  DateWheel?: ComponentType<DateWheelProps>;
}

/** Whole links. Navigation sees them without their fragment. */
export interface Links {
  /** Hears the link that started the app, and each one after it. */
  follow(listener: (url: string) => void): Unsubscribe;
  /** Takes the fragment out of a browser's address bar. */
  forget(): void;
}

/** Everything that differs between a phone and a browser. An entry point hands it in. */
export interface Device {
  kind: 'phone' | 'browser';
  /** A browser talks only to the server that it came from. A phone is told one, so this is null. */
  fixedServerUrl: string | null;
  /** BCP 47 tags, most wanted first. */
  languages(): string[];
  /** Drafts, the outbox and who is signed in. */
  storage: KeyValueStore;
  /** The query cache, apart so that it can never crowd out a report. */
  cache: KeyValueStore;
  secrets: SecretStore;
  files: FileStore;
  network: Network;
  instances: Instances;
  background: Background;
  photos: Photos;
  upload: Upload;
  download: Download;
  locator: Locator;
  permissions: Permissions;
  notifications: Notifications;
  createPushGateway(source: PushSource): PushGateway;
  /** Opens the system's share sheet. Where there is none, it copies the text. */
  shareText(text: string): Promise<'offered' | 'copied'>;
  links: Links;
  views: DeviceViews;
  filing?: Filing;
  installer?: Installer;
  /** Only Android lets an app stay connected. */
  dutyService?: DutyService;
  /** The link that opened an iPhone's screens, which `Linking` does not know. */
  launchLink?: string;
  /** What one browser tab keeps through a reload, apart from the others. */
  tab?: {
    get(key: string): string | null;
    set(key: string, value: string): void;
  };
  /** A browser reloaded the page or took it from its history, so its address is not a link that someone followed. */
  wasReopened?: boolean;
  /** Until it is undone, a browser asks before its tab is closed or reloaded. */
  askBeforeClosing?(): Unsubscribe;
  /** A browser opens the page again, on the present release. It rejects, and stays, if that would not load. */
  reload?(): Promise<void>;
}

/** As much of it as the app needs without its screens. */
export type CoreDevice = Pick<
  Device,
  | 'fixedServerUrl'
  | 'storage'
  | 'cache'
  | 'secrets'
  | 'files'
  | 'network'
  | 'instances'
  | 'photos'
  | 'upload'
> &
  Partial<Pick<Device, 'tab' | 'background'>>;
