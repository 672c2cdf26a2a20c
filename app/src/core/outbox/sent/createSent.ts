import {MOST_CHECKED, taskCheckResultSchema} from '@crewline/domain';
import AsyncLock from 'async-lock';
import {isRefusal, mayPass} from '../../../api/http/apiError';
import {ignore, type Watched} from '../../../api/store';
import {
  commandOf,
  filesOf,
  isReport,
  isTaskItem,
  laneOf,
  summaryOf,
  type OutboxItem,
} from '../commands';
import {withdrawalOf} from '../commands/action';
import {copiesSent} from '../commands/withImages';
import {createSnapshot} from '../snapshot';
import type {MemberStorage, OutboxParts} from '../storage/memberStorage';
import {createComparison} from './compare';
import {dropKeptOf, hasExpired, type Kept} from './kept';

const CHECK_EVERY_MS = 3600_000;

/** How many reports the server had lost and now has again, until their author has seen that. */
export interface Resent extends Watched<number> {
  dismiss(): Promise<void>;
}

/** A member's sent reports and changes to tasks, kept in case the server is restored to a time before them. */
export interface Sent {
  /**
   * Takes any item that is done with. Full storage must not hold up the outbox, so it rejects only for
   * a withdrawal: with that forgotten, a restore would bring its report back.
   */
  keep(item: OutboxItem): Promise<void>;
  /** Its author has withdrawn it, or is about to. */
  isWithdrawn(recordId: string): boolean;
  /** Queues again whatever the server lacks. */
  check(): void;
  /** After a check that got no answer, and hourly for a tablet that nobody unlocks. */
  checkIfDue(): void;
  forget(): Promise<void>;
  resent: Resent;
}

function isWithdrawal(item: OutboxItem): boolean {
  return summaryOf(item).name === 'withdraw';
}

function wasResent({item}: Kept): boolean {
  return isReport(item) && item.lostByServer === true;
}

export function createSent(
  parts: OutboxParts,
  {prefix, items, sent, releaseFiles}: MemberStorage,
): Sent {
  const {device, api, runtime, now} = parts;
  const compare = createComparison(parts, prefix);
  const checks = new AsyncLock({maxPending: 1});
  const resent = createSnapshot(
    runtime,
    () => sent.all().filter(wasResent).length,
  );
  const keeping = new Set<Promise<void>>();
  /** When a check last took in the tasks too. */
  let checkedAtMs = -Infinity;
  let isForgotten = false;
  sent.onChange(resent.outdate);

  /** Files that it no longer needs go after it. */
  const change: (
    ...edit: Parameters<typeof sent.change>
  ) => Promise<void> = async (id, edit) => {
    let held: string[] = [];
    await sent.change(id, kept => {
      held = kept?.fileIds ?? [];
      return edit(kept);
    });
    await releaseFiles(held);
  };

  async function retryNotFound(
    isChosen: (item: OutboxItem) => boolean,
  ): Promise<void> {
    for (const item of items.all().sort((a, b) => a.order - b.order)) {
      if (item.attention?.code === 'not_found' && isChosen(item))
        await items.change(item.id, held => held && {...held, attention: null});
    }
  }

  /** What was refused while the server lacked these records can go now. */
  function retryResponses(recordIds: string[]): Promise<void> {
    return retryNotFound(item => recordIds.includes(summaryOf(item).record.id));
  }

  async function dropPhotosOf(recordIds: string[]): Promise<void> {
    for (const item of items.all()) {
      if (
        laneOf(item) !== 'spare' ||
        !recordIds.includes(summaryOf(item).record.id)
      )
        continue;
      await items.change(item.id, () => null);
      await releaseFiles(filesOf(item));
    }
  }

  async function keep(item: OutboxItem): Promise<void> {
    const {id} = isWithdrawal(item) ? summaryOf(item).record : item;
    const kept: Kept = {v: 1, id, keptAtMs: now(), item, fileIds: []};
    if (isWithdrawal(item)) await change(id, () => kept);
    if (!commandOf(item).again) return;
    if (wasResent(kept)) await retryResponses([id]).catch(ignore);
    const fileIds = await copiesSent(device.files, filesOf(item));
    await change(id, held =>
      held && isWithdrawal(held.item) ? undefined : {...kept, fileIds},
    );
  }

  function isWithdrawn(recordId: string): boolean {
    return [sent.get(recordId)?.item, ...items.all()].some(
      item =>
        item?.kind === 'action' &&
        item.record.id === recordId &&
        isWithdrawal(item) &&
        !item.attention?.details.actedFirst,
    );
  }

  function sendAgain({id, item}: Kept): Promise<void> {
    const again = commandOf(item).again?.(item) ?? item;
    // Its next try waits for this lock, or the copy that is kept after it could be the one removed here.
    return device.instances.exclusive(
      `${prefix}sending/${item.id}`,
      async () => {
        if ((await sent.read(id))?.item.id !== item.id) return;
        if (isReport(item) && isWithdrawn(id)) return;
        await items.change(item.id, queued => (queued ? undefined : again));
        await sent.change(id, () => null);
      },
    );
  }

  async function dropOld(): Promise<Kept[]> {
    const staying = sent
      .all()
      .filter(({keptAtMs}) => !hasExpired(keptAtMs, now()))
      .sort((a, b) => b.keptAtMs - a.keptAtMs)
      .slice(0, MOST_CHECKED);
    const old = sent.all().filter(kept => !staying.includes(kept));
    for (const {id} of old) await change(id, () => null);
    return staying;
  }

  async function checkReports(kept: Kept[]): Promise<void> {
    if (kept.length === 0) return;
    const {lost, withdrawnElsewhere, gone} = await compare(kept);
    for (const {item} of withdrawnElsewhere)
      if (isReport(item)) await keep(withdrawalOf(item, runtime.newId()));
    for (const one of lost.reverse()) await sendAgain(one);
    await dropPhotosOf(gone.map(({id}) => id));
    const present = kept.filter(
      one => isReport(one.item) && !lost.includes(one),
    );
    await retryResponses(present.map(({id}) => id));
  }

  async function checkTasks(kept: Kept[]): Promise<void> {
    if (kept.length > 0) {
      const {missing} = await api.post(taskCheckResultSchema, '/tasks/check', {
        ids: kept.map(({id}) => id),
      });
      const lost = kept.filter(({id}) => missing.includes(id));
      for (const one of lost.sort((a, b) => a.item.order - b.item.order))
        await sendAgain(one);
    }
    // Their task or its record comes back from someone else's device.
    await retryNotFound(isTaskItem);
  }

  async function check(): Promise<void> {
    // No checkpoint stands for tasks, so they are named hourly and not at each reconnect.
    const withTasks = isDue();
    if (withTasks) checkedAtMs = now();
    if (sent.status.get() !== 'ready') await sent.load();
    const kept = await dropOld();
    await checkReports(kept.filter(({item}) => !isTaskItem(item)));
    if (withTasks) await checkTasks(kept.filter(({item}) => isTaskItem(item)));
  }

  function isDue(): boolean {
    return Math.abs(now() - checkedAtMs) >= CHECK_EVERY_MS;
  }

  function startCheck(): void {
    const noted = (): Promise<void> =>
      check().catch((error: unknown) => {
        if (mayPass(error) || !isRefusal(error)) checkedAtMs = -Infinity;
      });
    checks.acquire(prefix, noted).catch(ignore);
  }

  return {
    async keep(item) {
      if (isForgotten) return;
      const work: Promise<void> = keep(item).finally(() =>
        keeping.delete(work),
      );
      keeping.add(work);
      await (isWithdrawal(item) ? work : work.catch(ignore));
    },
    isWithdrawn,
    check: startCheck,
    checkIfDue() {
      if (isDue()) startCheck();
    },
    async forget() {
      isForgotten = true;
      await Promise.allSettled(keeping);
      await dropKeptOf(device, prefix);
    },
    resent: {
      get: resent.get,
      subscribe: resent.subscribe,
      async dismiss() {
        for (const {id} of sent.all().filter(wasResent))
          await sent.change(
            id,
            kept =>
              kept && {...kept, item: {...kept.item, lostByServer: false}},
          );
      },
    },
  };
}
