import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {createStore} from 'zustand/vanilla';
import type {Background, OnceLeft, Sender} from '../ports';

const isAndroid = Platform.OS === 'android';

/** Android's. Its jobs wait for a network, and outlive the app and a restart of the phone. */
const JOB = {
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
};
const NEXT_RUN = 'app.crewline.send';
/** The library drops a job that starts within a second of being asked for. */
const AT_ONCE_MS = 1500;
/** The least that either system allows for the repeating task. */
const REPEAT_MINUTES = 15;

const isOnScreen = (): boolean => AppState.currentState === 'active';
const ignore = (): void => {};

/**
 * While anything is unsent, both systems have the library's repeating task. Android also gets a
 * single job as the app leaves the screen and after each run, which starts as soon as it has a network.
 */
function serve({onNeed, sendAll}: Sender): void {
  /** A mark for each task that the system is running, by its id. */
  const runs = new Map<string, symbol>();
  /** Undefined until the outboxes have been read. */
  let needed: boolean | undefined;
  let repeating: boolean | undefined;
  let failures = 0;

  // Asking for a task ends a run of it, so this waits until there is none.
  function arrange(delayMs = AT_ONCE_MS): void {
    if (runs.size > 0) return;
    if (needed === false && repeating !== false) {
      BackgroundFetch.stop().catch(ignore);
      if (isAndroid) BackgroundFetch.stop(NEXT_RUN).catch(ignore);
    }
    if (needed && !repeating) {
      const config = {...JOB, minimumFetchInterval: REPEAT_MINUTES};
      // iOS rejects when Background App Refresh is off.
      BackgroundFetch.configure(config, run, cutShort).catch(ignore);
    }
    repeating = needed;
    if (isAndroid && needed !== false && !isOnScreen()) {
      const config = {...JOB, taskId: NEXT_RUN, delay: delayMs};
      BackgroundFetch.scheduleTask(config).catch(ignore);
    }
  }

  function finish(taskId: string, nextInMs?: number): void {
    runs.delete(taskId);
    BackgroundFetch.finish(taskId);
    arrange(nextInMs);
  }

  /** What is in flight goes on, and the next run takes it over. */
  function cutShort(taskId: string): void {
    finish(taskId);
  }

  async function run(taskId: string): Promise<void> {
    const mark = Symbol(taskId);
    runs.set(taskId, mark);
    const allSent = await sendAll();
    if (runs.get(taskId) !== mark) return;
    // Android rations jobs, so a server that is down must not use them up.
    const minutes = Math.min(2 ** failures, REPEAT_MINUTES);
    failures = allSent ? 0 : failures + 1;
    finish(taskId, minutes * 60_000);
  }

  // With no screen, Android may have started the app for a job that has not reached JavaScript yet.
  let mayBeStartingJob = isAndroid && !isOnScreen();

  onNeed(next => {
    needed = next;
    if (!mayBeStartingJob) arrange();
  });
  AppState.addEventListener('change', () => {
    if (isOnScreen()) {
      mayBeStartingJob = false;
      failures = 0;
      for (const taskId of [...runs.keys()]) cutShort(taskId);
    }
    if (!mayBeStartingJob) arrange();
  });
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    mayBeStartingJob = false;
    return timeout ? cutShort(taskId) : run(taskId);
  });
}

export function createBackground(): Background {
  // iOS runs the task when it likes, and never once the app has been swiped away.
  const onceLeft = createStore<OnceLeft>(() => 'waits');

  /** The person can restrict the app's battery use in Settings. */
  function askAndroid(): void {
    BackgroundFetch.status().then(
      status =>
        onceLeft.setState(
          status === BackgroundFetch.STATUS_AVAILABLE ? 'sends' : 'waits',
        ),
      ignore,
    );
  }
  if (isAndroid) {
    askAndroid();
    AppState.addEventListener('change', askAndroid);
  }

  return {get: onceLeft.getState, subscribe: onceLeft.subscribe, serve};
}
