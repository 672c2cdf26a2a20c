import {priorityRank} from '@crewline/domain';
import type {Cancel, Runtime} from '../../../api/runtime';
import {createStore, type Watched} from '../../../api/store';
import {commandOf, laneOf, summaryOf, type OutboxItem} from '../commands';
import type {Lane, SendParts, UploadProgress} from '../commands/command';
import type {RightOfWay} from './rightOfWay';

const MINUTE_MS = 60_000;
const LONGEST_GAP_MINUTES = 15;
/** A weak link drops for seconds at a time. So soon after a Submit or any progress, a minute is too long to wait. */
const PROBE = {everyMs: 1000, forMs: 20_000};

/** `settled`: accepted or refused. `unanswered`: no connection. `failed`: any other cause to try again. */
type Outcome = 'settled' | 'unanswered' | 'failed';

/** It never rejects. */
export type Attempt = (
  id: string,
  controls: Pick<SendParts<OutboxItem>, 'onProgress' | 'signal'>,
) => Promise<Outcome>;

interface Retry {
  atMs: number;
  cancel: Cancel;
  after: Outcome;
  /** It may try once now, and leave this wait as it is if there is still no connection. */
  mayProbe?: boolean;
}

interface Job {
  id: string;
  lane: Lane;
  /** Higher goes first. */
  rank: number;
  /** Jobs of one record go strictly by `order`, except spare ones. */
  recordId: string;
  order: number;
  failures: number;
  retry?: Retry;
  /** It has had its one early try in this gap. */
  hurried?: boolean;
  /** A reset came while it was being tried. */
  resetInFlight?: boolean;
  needsAttention?: boolean;
  progress?: UploadProgress;
  /** The best `progress.fraction` of all its tries. */
  furthest: number;
}

export interface JobState extends Pick<Job, 'progress'> {
  sending: boolean;
  nextTryAtMs: number | undefined;
}

/** Full-size photos count. It never passes through `waiting` between two items. */
export type Activity = 'reading' | 'sending' | 'waiting' | 'idle';

export interface Scheduler {
  activity: Watched<Activity>;
  /** Also takes each change to an item that it has. */
  add(item: OutboxItem): void;
  remove(id: string): void;
  states(): Map<string, JobState>;
  /** Forgets every backoff, and tries everything if `running`. */
  reset(running: boolean): void;
  stop(): void;
}

/**
 * Decides what is tried when. Items go one at a time, except that a more urgent one starts at once,
 * and that no item waits for one of a slower lane.
 */
export function createScheduler(
  runtime: Pick<Runtime, 'now' | 'after'>,
  attempt: Attempt,
  rightOfWay: RightOfWay,
  onChange: () => void,
): Scheduler {
  const jobs = new Map<string, Job>();
  const inFlight = new Map<Job, AbortController>();
  const activity = createStore<Activity>('reading');
  let running = false;
  let stopped = false;
  /** When something was last queued, or got further. */
  let movedAtMs = -Infinity;
  let probeDue = false;
  /** Kept until a job comes, goes or changes lane. */
  let ordered: Job[] | undefined;

  const stopGivingWay = rightOfWay.subscribe(() => {
    if (rightOfWay.get()) interrupt('spare');
    else startSoon();
  });

  /** They go on later from their last whole upload. */
  function interrupt(lane: Lane, belowRank = Infinity): void {
    for (const [job, controller] of inFlight)
      if (job.lane === lane && job.rank < belowRank) controller.abort();
  }

  function firstOfEachRecord(): Map<string, Job> {
    const firsts = new Map<string, Job>();
    for (const job of jobs.values()) {
      const ahead = firsts.get(job.recordId)?.order ?? Infinity;
      if (job.lane !== 'spare' && job.order < ahead)
        firsts.set(job.recordId, job);
    }
    return firsts;
  }

  function mayStart({lane, rank}: Job): boolean {
    if (lane === 'spare') return inFlight.size === 0 && !rightOfWay.get();
    return [...inFlight.keys()]
      .filter(other => other.lane === 'words' || other.lane === lane)
      .every(other => rank > other.rank);
  }

  /** What could go, in the order that it should. */
  function line(): Job[] {
    if (ordered) return ordered;
    const spare = [...jobs.values()].filter(({lane}) => lane === 'spare');
    ordered = [[...firstOfEachRecord().values()], spare].flatMap(group =>
      group.sort((a, b) => b.rank - a.rank || a.order - b.order),
    );
    return ordered;
  }

  function startNext(): void {
    const waiting = line();
    // One that the server keeps failing has no use for the link, and must not hold photos back for ever.
    const needsLink = waiting.some(
      ({lane, retry}) => lane !== 'spare' && retry?.after !== 'failed',
    );
    rightOfWay.claim(jobs, needsLink && !stopped);
    if (!running) return;
    // If the best of a lane cannot start, or has just started, no other of it can.
    const asked = new Set<Lane>();
    for (const job of waiting) {
      if (asked.has(job.lane) || (job.retry && !job.retry.mayProbe)) continue;
      asked.add(job.lane);
      if (mayStart(job)) void run(job);
    }
    if (inFlight.size > 0) activity.set('sending');
    else activity.set(jobs.size > 0 ? 'waiting' : 'idle');
  }

  /** After the present batch, so that the most urgent of it starts first. */
  function startSoon(): void {
    void Promise.resolve().then(startNext);
  }

  /** Ends the wait of the chosen jobs. */
  function release(chosen: (job: Job) => unknown, change?: Partial<Job>): void {
    for (const job of [...jobs.values()].filter(chosen)) {
      job.retry?.cancel();
      Object.assign(job, change, {retry: undefined});
    }
    onChange();
    startSoon();
  }

  function backOff(job: Job, after: Outcome): void {
    const gapMs =
      Math.min(2 ** job.failures++, LONGEST_GAP_MINUTES) * MINUTE_MS;
    job.retry?.cancel();
    job.retry = {
      atMs: runtime.now() + gapMs,
      after,
      cancel: runtime.after(gapMs, () =>
        release(other => other === job, {hurried: false}),
      ),
    };
  }

  /** The head of the line finds out for all whether the link is back. */
  function probeSoon(): void {
    if (probeDue || Math.abs(runtime.now() - movedAtMs) > PROBE.forMs) return;
    probeDue = true;
    runtime.after(PROBE.everyMs, () => {
      probeDue = false;
      const head = line().find(({retry}) => retry?.after === 'unanswered');
      if (head?.retry) head.retry.mayProbe = true;
      startSoon();
    });
  }

  /** If that was a probe, the drop is over for everything that it held up. */
  function noteMoved({retry: probed}: Job): void {
    movedAtMs = runtime.now();
    if (probed)
      release(({retry}) => retry?.after === 'unanswered', {
        failures: 0,
        hurried: false,
      });
  }

  function noteProgress(job: Job, progress: UploadProgress): void {
    // A try first tells where it starts from, which is no news of the link.
    if (job.progress && progress.fraction > job.furthest) {
      job.failures = 0;
      noteMoved(job);
    }
    job.furthest = Math.max(job.furthest, progress.fraction);
    job.progress = progress;
    onChange();
  }

  async function run(job: Job): Promise<void> {
    const controller = new AbortController();
    const {signal} = controller;
    job.resetInFlight = false;
    if (job.retry) job.retry.mayProbe = false;
    // Sharing the link would double the wait for the more urgent alert.
    if (job.lane === 'pictures') interrupt('pictures', job.rank);
    inFlight.set(job, controller);
    onChange();
    const outcome = await attempt(job.id, {
      signal,
      onProgress: progress => noteProgress(job, progress),
    });
    job.progress = undefined;
    inFlight.delete(job);

    // An answer shows that the connection is back, whatever the network flag says.
    const answered = outcome === 'settled' && !signal.aborted;
    if (answered) noteMoved(job);
    if (jobs.get(job.id) === job && !job.resetInFlight && !signal.aborted) {
      if (job.retry?.after !== outcome) backOff(job, outcome);
      if (outcome === 'unanswered') probeSoon();
    }
    release(
      ({retry, hurried}) =>
        answered && retry?.after === 'unanswered' && !hurried,
      {hurried: true},
    );
  }

  function reset(next: boolean): void {
    running = next;
    if (!running) activity.set('reading');
    release(() => true, {failures: 0, hurried: false, resetInFlight: next});
  }

  return {
    activity,
    reset,
    add(item) {
      ordered = undefined;
      const {id, order} = item;
      const needsAttention = item.attention !== null;
      const lane = laneOf(item);
      const known = jobs.get(id);
      if (known) {
        const repaired = known.needsAttention && !needsAttention;
        Object.assign(known, {needsAttention, lane});
        if (repaired) release(job => job === known);
        return;
      }
      const {id: recordId, priority} = summaryOf(item).record;
      const rank =
        priorityRank(priority) * 2 + Number(commandOf(item).goesFirst);
      const job = {id, lane, order, recordId, rank, needsAttention};
      jobs.set(id, {...job, failures: 0, furthest: 0});
      if (!running) return;
      movedAtMs = runtime.now();
      // Something new on a record is a reason to try what is ahead of it again.
      release(other => other.recordId === recordId);
    },
    remove(id) {
      ordered = undefined;
      jobs.get(id)?.retry?.cancel();
      if (jobs.delete(id)) startSoon();
    },
    states() {
      const firsts = firstOfEachRecord();
      const stateOf = (job: Job): JobState => {
        const {retry} =
          (job.lane !== 'spare' && firsts.get(job.recordId)) || job;
        // A probe shows only once it gets through, or screens would flicker while there is no signal.
        const sending = inFlight.has(job) && !retry;
        const progress = sending ? job.progress : undefined;
        return {sending, progress, nextTryAtMs: retry?.atMs};
      };
      return new Map([...jobs.values()].map(job => [job.id, stateOf(job)]));
    },
    stop() {
      stopped = true;
      stopGivingWay();
      interrupt('spare');
      reset(false);
    },
  };
}
