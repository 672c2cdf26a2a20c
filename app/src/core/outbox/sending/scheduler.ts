import type {Cancel, Runtime} from '../../../api/runtime';

const MINUTE_MS = 60_000;
const LONGEST_GAP_MINUTES = 15;

export interface Ticket {
  id: string;
  /** Higher goes first. */
  rank: number;
  /** Tickets of one record go strictly by `order`. */
  recordId: string;
  order: number;
}

/** `settled`: accepted or refused. `unanswered`: no connection. `failed`: any other cause to try again. */
export type Outcome = 'settled' | 'unanswered' | 'failed';

interface Job extends Ticket {
  sending: boolean;
  failures: number;
  retry: {atMs: number; cancel: Cancel} | null;
  /** A reset came while it was being tried. */
  resetInFlight: boolean;
  /** It has had its one early try in this gap. */
  hurried: boolean;
}

export interface Scheduler {
  add(ticket: Ticket): void;
  remove(id: string): void;
  stateOf(id: string): {sending: boolean; nextTryAtMs: number | null};
  /** Forgets every backoff and tries everything, the most urgent first. */
  reset(): void;
  setRunning(running: boolean): void;
}

/**
 * Decides what is tried when. Items go one at a time, except that a more urgent one starts beside
 * those in flight. Apart from `reset`, no step looks at the whole queue.
 */
export function createScheduler(
  runtime: Runtime,
  attempt: (id: string) => Promise<Outcome>,
  onChange: (id: string) => void,
): Scheduler {
  const jobs = new Map<string, Job>();
  const byRecord = new Map<string, Job[]>();
  const readyByRank: Set<Job>[] = [];
  const inFlight = new Set<Job>();
  const unanswered = new Set<Job>();
  let running = false;

  const lineOf = ({recordId}: Ticket): Job[] => byRecord.get(recordId) ?? [];

  function startNext(): void {
    if (!running) return;
    const floor = Math.max(-1, ...[...inFlight].map(job => job.rank));
    for (let rank = readyByRank.length - 1; rank > floor; rank--) {
      const job = readyByRank[rank]?.values().next().value;
      if (job) return void run(job);
    }
  }

  function park(job: Job): void {
    job.retry?.cancel();
    job.retry = null;
    unanswered.delete(job);
    readyByRank[job.rank]?.delete(job);
  }

  function release(job: Job): void {
    park(job);
    if (!job.sending && lineOf(job)[0] === job)
      (readyByRank[job.rank] ??= new Set()).add(job);
    for (const {id} of lineOf(job)) onChange(id);
    // After the present batch, so that the most urgent of it starts first.
    void Promise.resolve().then(startNext);
  }

  function backOff(job: Job, outcome: Outcome): void {
    const gapMs =
      Math.min(2 ** job.failures++, LONGEST_GAP_MINUTES) * MINUTE_MS;
    job.retry = {
      atMs: runtime.now() + gapMs,
      cancel: runtime.after(gapMs, () => {
        job.hurried = false;
        release(job);
      }),
    };
    if (outcome === 'unanswered' && !job.hurried) unanswered.add(job);
    for (const {id} of lineOf(job)) onChange(id);
  }

  async function run(job: Job): Promise<void> {
    park(job);
    job.sending = true;
    job.resetInFlight = false;
    inFlight.add(job);
    onChange(job.id);

    const outcome = await attempt(job.id);
    job.sending = false;
    inFlight.delete(job);
    // An answer shows that the connection is back, whatever the network flag says.
    for (const other of outcome === 'settled' ? [...unanswered] : []) {
      other.hurried = true;
      release(other);
    }
    if (jobs.get(job.id) === job) {
      if (job.resetInFlight) release(job);
      else backOff(job, outcome);
    }
    startNext();
  }

  return {
    add(ticket) {
      if (jobs.has(ticket.id)) return;
      const job: Job = {
        ...ticket,
        sending: false,
        failures: 0,
        retry: null,
        resetInFlight: false,
        hurried: false,
      };
      const line = [...lineOf(job), job];
      line.sort((a, b) => a.order - b.order);
      jobs.set(job.id, job);
      byRecord.set(job.recordId, line);
      // Something new on a record is a reason to try what is ahead of it again.
      line.forEach(release);
    },
    remove(id) {
      const job = jobs.get(id);
      if (!job) return;
      park(job);
      jobs.delete(id);
      const line = lineOf(job);
      line.splice(line.indexOf(job), 1);
      if (line[0]) release(line[0]);
      else byRecord.delete(job.recordId);
    },
    stateOf(id) {
      const job = jobs.get(id);
      const firstInLine = job && lineOf(job)[0];
      return {
        sending: job?.sending ?? false,
        nextTryAtMs: firstInLine?.retry?.atMs ?? null,
      };
    },
    reset() {
      for (const job of [...jobs.values()].sort((a, b) => a.order - b.order)) {
        job.failures = 0;
        job.hurried = false;
        job.resetInFlight = job.sending;
        release(job);
      }
    },
    setRunning(next) {
      running = next;
      if (!running) jobs.forEach(park);
    },
  };
}
