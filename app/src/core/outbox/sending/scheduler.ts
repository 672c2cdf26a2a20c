import {priorityRank} from '@crewline/domain';
import type {Cancel, Runtime} from '../../../api/runtime';
import {commandOf, summaryOf, type OutboxItem} from '../commands';
import type {UploadProgress} from '../commands/command';

const MINUTE_MS = 60_000;
const LONGEST_GAP_MINUTES = 15;

/** `settled`: accepted or refused. `unanswered`: no connection. `failed`: any other cause to try again. */
type Outcome = 'settled' | 'unanswered' | 'failed';

/** It never rejects. */
export type Attempt = (
  id: string,
  onProgress: (progress: UploadProgress) => void,
) => Promise<Outcome>;

interface Job {
  id: string;
  /** Higher goes first. */
  rank: number;
  /** Jobs of one record go strictly by `order`. */
  recordId: string;
  order: number;
  failures: number;
  /** `mayHurry`: it found no connection, and has not had its one early try in this gap. */
  retry?: {atMs: number; cancel: Cancel; mayHurry: boolean};
  hurried?: boolean;
  /** A reset came while it was being tried. */
  resetInFlight?: boolean;
  progress?: UploadProgress;
}

export interface JobState extends Pick<Job, 'progress'> {
  sending: boolean;
  nextTryAtMs: number | undefined;
}

export interface Scheduler {
  add(item: OutboxItem): void;
  remove(id: string): void;
  states(): Map<string, JobState>;
  /** Forgets every backoff, and tries everything if `running`. */
  reset(running: boolean): void;
}

/** Decides what is tried when. Items go one at a time, except that a more urgent one starts beside those in flight. */
export function createScheduler(
  runtime: Pick<Runtime, 'now' | 'after'>,
  attempt: Attempt,
  onChange: () => void,
): Scheduler {
  const jobs = new Map<string, Job>();
  const inFlight = new Set<Job>();
  let running = false;

  function firstOfEachRecord(): Map<string, Job> {
    const latestFirst = [...jobs.values()].sort((a, b) => b.order - a.order);
    return new Map(latestFirst.map(job => [job.recordId, job]));
  }

  function startNext(): void {
    if (!running) return;
    const floor = Math.max(...[...inFlight].map(({rank}) => rank));
    const [next] = [...firstOfEachRecord().values()]
      .filter(({rank, retry}) => rank > floor && !retry)
      .sort((a, b) => b.rank - a.rank || a.order - b.order);
    if (next) void run(next);
  }

  /** Ends the wait of the chosen jobs. */
  function release(chosen: (job: Job) => unknown, change?: Partial<Job>): void {
    for (const job of [...jobs.values()].filter(chosen)) {
      job.retry?.cancel();
      Object.assign(job, change, {retry: undefined});
    }
    onChange();
    // After the present batch, so that the most urgent of it starts first.
    void Promise.resolve().then(startNext);
  }

  function backOff(job: Job, outcome: Outcome): void {
    const gapMs =
      Math.min(2 ** job.failures++, LONGEST_GAP_MINUTES) * MINUTE_MS;
    job.retry = {
      atMs: runtime.now() + gapMs,
      mayHurry: outcome === 'unanswered' && !job.hurried,
      cancel: runtime.after(gapMs, () =>
        release(other => other === job, {hurried: false}),
      ),
    };
  }

  async function run(job: Job): Promise<void> {
    job.resetInFlight = false;
    inFlight.add(job);
    onChange();
    const outcome = await attempt(job.id, progress => {
      job.progress = progress;
      onChange();
    });
    job.progress = undefined;
    inFlight.delete(job);
    if (jobs.get(job.id) === job && !job.resetInFlight) backOff(job, outcome);
    // An answer shows that the connection is back, whatever the network flag says.
    const answered = outcome === 'settled';
    release(({retry}) => answered && retry?.mayHurry, {hurried: true});
  }

  return {
    add(item) {
      const {id, order} = item;
      if (jobs.has(id)) return;
      const {id: recordId, priority} = summaryOf(item).record;
      const rank =
        priorityRank(priority) * 2 + Number(commandOf(item).goesFirst);
      jobs.set(id, {id, order, recordId, rank, failures: 0});
      // Something new on a record is a reason to try what is ahead of it again.
      if (running) release(job => job.recordId === recordId);
    },
    remove(id) {
      jobs.get(id)?.retry?.cancel();
      if (jobs.delete(id)) void Promise.resolve().then(startNext);
    },
    states() {
      const firsts = firstOfEachRecord();
      const stateOf = (job: Job): JobState => ({
        sending: inFlight.has(job),
        progress: job.progress,
        nextTryAtMs: firsts.get(job.recordId)?.retry?.atMs,
      });
      return new Map([...jobs.values()].map(job => [job.id, stateOf(job)]));
    },
    reset(next) {
      running = next;
      release(() => true, {failures: 0, hurried: false, resetInFlight: next});
    },
  };
}
