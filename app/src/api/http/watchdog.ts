import type {Runtime} from '../runtime';
import {unreachable} from './apiError';

export const STALL_MS = 30_000;

/**
 * Runs a transfer, and cancels it once it has not moved for `patienceMs`. A slow one that keeps
 * calling `moved` may take as long as it needs. Any failure is `unreachable`.
 */
export function cancelIfStalled<Result>(
  runtime: Runtime,
  transfer: (signal: AbortSignal, moved: () => void) => Promise<Result>,
  patienceMs = STALL_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let settled = false;
    let cancelTimer = runtime.after(patienceMs, giveUp);

    function giveUp(): void {
      settled = true;
      controller.abort();
      reject(unreachable());
    }

    function moved(): void {
      cancelTimer();
      if (!settled) cancelTimer = runtime.after(patienceMs, giveUp);
    }

    transfer(controller.signal, moved)
      .finally(() => {
        settled = true;
        cancelTimer();
      })
      .then(resolve, () => reject(unreachable()));
  });
}
