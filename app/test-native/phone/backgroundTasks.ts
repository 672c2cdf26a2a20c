import {DeviceEventEmitter} from 'react-native';
import type {TaskConfig} from 'react-native-background-fetch';
import {phoneState} from './state';
import {runHeadlessTask} from './system';

export const REPEATING = 'react-native-background-fetch';

export const tasks = phoneState(() => ({
  asked: new Map<string, Partial<TaskConfig>>(),
  /** Each is told why it ended. */
  running: new Map<string, (by: 'finished' | 'replaced') => void>(),
  restricted: false,
}));

function end(taskId: string, by: 'finished' | 'replaced'): void {
  tasks.running.get(taskId)?.(by);
  tasks.running.delete(taskId);
}

async function ask(taskId: string, config?: object): Promise<void> {
  end(taskId, 'replaced');
  if (config) tasks.asked.set(taskId, config);
  else tasks.asked.delete(taskId);
}

export const RNBackgroundFetch = {
  configure: (config: object) => ask(REPEATING, config),
  scheduleTask: (config: TaskConfig) => ask(config.taskId, config),
  stop: (taskId: string | null) => ask(taskId ?? REPEATING),
  finish(taskId: string) {
    end(taskId, 'finished');
    if (taskId !== REPEATING) tasks.asked.delete(taskId);
  },
  status: async () => (tasks.restricted ? 1 : 2),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

type AppIs = 'paused' | 'ended';

export function tellApp(taskId: string, appIs: AppIs, timeout: boolean): void {
  if (appIs === 'paused') DeviceEventEmitter.emit('fetch', {taskId, timeout});
  else void runHeadlessTask('BackgroundFetch', {taskId, timeout});
}

/** Starts a task that the app has asked for, and resolves with how it ended. */
export function startTask(taskId: string, appIs: AppIs): Promise<string> {
  if (!tasks.asked.has(taskId)) throw new Error(`Nobody asked for ${taskId}`);
  return new Promise(resolve => {
    tasks.running.set(taskId, resolve);
    // An ended app hears of it only once its bundle has loaded.
    if (appIs === 'paused') tellApp(taskId, appIs, false);
  });
}
