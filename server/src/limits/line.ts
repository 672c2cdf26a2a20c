import {WaitedTooLong} from '../db/deadlines';
import {ApiError} from '../http/errors';

/** After a restart, every device's reads stand in one line. */
const LONGEST_WAIT_MS = 60_000;

export interface LineRules {
  /** How many turns can be under way: in all, and then for each of a taker's names. */
  atOnce: readonly number[];
  /** How many of one taker can wait, and what the next is told. */
  waiting?: {most: number; refusal: string};
}

export interface Turn {
  /** Null if it began at once. Rejects when it comes too late, so a line behind a dead database stays short. */
  wait: Promise<void> | null;
  /** Ends it, or gives up its place. A second call does nothing. */
  end(): void;
}

/**
 * Bounded, fair turns. A taker has names from the widest in, such as an organisation and then a
 * member. Those who wait are served in rotation at each level, however much each has asked for.
 */
export interface Line {
  join(names: readonly string[]): Turn;
  run<Result>(
    names: readonly string[],
    task: () => Promise<Result>,
  ): Promise<Result>;
}

/** Everyone, or all who have one name. */
class Group {
  running = 0;
  /** Running or waiting. */
  present = 0;
  readonly parts = new Map<string, Group>();
  /** In the order of serving: parts that hold a waiting turn, or the starts of the turns themselves. */
  readonly queue = new Set<Group | (() => void)>();

  constructor(
    readonly most: number,
    readonly name = '',
    readonly parent?: Group,
  ) {}

  /** Takes the next turn that can start off the queue, and sends its part to the back. */
  takeNext(): (() => void) | undefined {
    if (this.running >= this.most) return undefined;
    for (const entry of this.queue) {
      const start = entry instanceof Group ? entry.takeNext() : entry;
      if (!start) continue;
      this.queue.delete(entry);
      if (entry instanceof Group && entry.queue.size > 0) this.queue.add(entry);
      return start;
    }
    return undefined;
  }
}

export function createLine({atOnce, waiting}: LineRules): Line {
  const everyone = new Group(atOnce[0] ?? Infinity);

  /** The taker's own group comes first. */
  function groupsOf(names: readonly string[]): [Group, ...Group[]] {
    const groups: [Group, ...Group[]] = [everyone];
    for (const name of names) {
      const [parent] = groups;
      const group =
        parent.parts.get(name) ??
        new Group(atOnce[groups.length] ?? Infinity, name, parent);
      parent.parts.set(name, group);
      groups.unshift(group);
    }
    return groups;
  }

  function join(names: readonly string[]): Turn {
    const groups = groupsOf(names);
    const [own] = groups;
    let state: 'waiting' | 'running' | 'ended' = 'waiting';
    let start = occupy;

    function occupy(): void {
      state = 'running';
      for (const group of groups) group.running++;
    }

    function end(): void {
      if (state === 'ended') return;
      own.queue.delete(start);
      for (const group of groups) {
        if (state === 'running') group.running--;
        if (group.queue.size === 0) group.parent?.queue.delete(group);
        if (--group.present === 0) group.parent?.parts.delete(group.name);
      }
      state = 'ended';
      everyone.takeNext()?.();
    }

    for (const group of groups) group.present++;
    if (groups.every(({running, most}) => running < most)) {
      occupy();
      return {wait: null, end};
    }
    if (waiting && own.queue.size >= waiting.most) {
      end();
      throw new ApiError('busy', waiting.refusal);
    }

    const tooLateMs = performance.now() + LONGEST_WAIT_MS;
    const wait = new Promise<void>((resolve, reject) => {
      start = () => {
        occupy();
        if (performance.now() <= tooLateMs) resolve();
        else reject(new WaitedTooLong('Waited too long for a turn'));
      };
    });
    own.queue.add(start);
    for (const group of groups) group.parent?.queue.add(group);
    return {wait, end};
  }

  return {
    join,
    async run(names, task) {
      const {wait, end} = join(names);
      return Promise.resolve(wait).then(task).finally(end);
    },
  };
}
