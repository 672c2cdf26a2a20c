import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {constants, createContext, Script} from 'node:vm';
import {createClock} from '@sinonjs/fake-timers';
import {APP_DIR, BUNDLES} from '../../../scripts/native/project';
import type {Platform} from './state';

const LIKE_HERMES = join(APP_DIR, 'test-native/support/likeHermes.js');
const WARNING_LEVEL = 2;
const FRAME_MS = 16;

type Task = (...values: unknown[]) => void;

const compiled = new Map<string, Script>();
function scriptAt(filename: string): Script {
  if (!compiled.has(filename))
    compiled.set(
      filename,
      new Script(readFileSync(filename, 'utf8'), {filename}),
    );
  return compiled.get(filename)!;
}

/** One life of the app: a release bundle in a JavaScript world of its own, whose time passes only when told. */
export class AppProcess {
  readonly clock;
  private readonly world = createContext(constants.DONT_CONTEXTIFY);
  private readonly life = new AbortController();
  readonly ended = this.life.signal;
  private readonly callable = new Map<string, () => Record<string, Task>>();
  private readonly working = new Set<Promise<unknown>>();
  private taskCount = 0;

  constructor(
    nowMs: number,
    readonly reportError: (message: string) => void,
  ) {
    this.clock = createClock(nowMs);
  }

  install(globals: object): void {
    Object.assign(this.world, globals);
  }

  load(platform: Platform, nativeSide: object): void {
    const {clock} = this;
    const after = (task: Task, ms = 0, ...values: unknown[]): number =>
      Number(clock.setTimeout(task, ms, ...values));
    this.install({
      ...nativeSide,
      atob,
      btoa,
      TextEncoder,
      HermesInternal: {hasPromise: () => true},
      RN$Bridgeless: true,
      RN$registerCallableModule: this.callable.set.bind(this.callable),
      Date: clock.Date,
      nativePerformanceNow: () => clock.now,
      setTimeout: after,
      setInterval: (task: Task, ms: number) =>
        Number(clock.setInterval(task, ms)),
      requestAnimationFrame: (task: Task) =>
        after(() => task(clock.now), FRAME_MS),
      clearTimeout: clock.clearTimeout,
      clearInterval: clock.clearInterval,
      cancelAnimationFrame: clock.clearTimeout,
      nativeLoggingHook: (message: string, level: number) => {
        if (level >= WARNING_LEVEL) this.reportError(message);
      },
    });
    for (const file of [LIKE_HERMES, BUNDLES[platform]])
      scriptAt(file).runInContext(this.world, {displayErrors: false});
  }

  /** Calls JavaScript as the native side does. */
  call(module: string, method: string, ...values: unknown[]): void {
    if (!this.ended.aborted) this.callable.get(module)!()[method]!(...values);
  }

  emit(event: string, payload?: unknown): void {
    this.call('RCTDeviceEventEmitter', 'emit', event, payload);
  }

  /** Android's. */
  startHeadlessTask(name: string, data: object): void {
    this.call('AppRegistry', 'startHeadlessTask', ++this.taskCount, name, data);
  }

  /** Native work that takes real time. The app's clock waits for it, so a slow machine causes no timeouts. */
  track<Result>(work: Promise<Result>): Promise<Result> {
    this.working.add(work);
    return work.finally(async () => {
      this.working.delete(work);
      // An app that has ended hears no answer.
      if (this.ended.aborted) await new Promise(() => {});
    });
  }

  /** Lets all that needs no timer finish. */
  async idle(): Promise<void> {
    do {
      await Promise.allSettled(this.working);
      await setImmediate();
    } while (this.working.size > 0);
  }

  end(): void {
    this.life.abort();
  }
}
