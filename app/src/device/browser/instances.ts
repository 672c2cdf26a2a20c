import type {Instances} from '../ports';

const OPEN_PAGES = 'open pages';

/** Makes this page count in `isAlone` for as long as it lives. */
export function countThisPage(): void {
  void navigator.locks.request(
    OPEN_PAGES,
    {mode: 'shared'},
    () => new Promise(() => {}),
  );
}

async function countHolders(name: string): Promise<number> {
  const {held = []} = await navigator.locks.query();
  return held.filter(lock => lock.name === name).length;
}

/**
 * A frozen page would keep its locks, and its place in their queues, until it is opened again. So it
 * gives both up when `lifecycle` says `freeze`. A task that had begun goes on without its lock on
 * `resume`, and one that had not queues again.
 */
export function createInstances(lifecycle?: EventTarget): Instances {
  // One channel both sends and listens, because a channel never hears itself.
  const channel = new BroadcastChannel('crewline');
  const turns = new Set<AbortController>();
  let thawed: Promise<unknown> | undefined;

  lifecycle?.addEventListener('freeze', () => {
    thawed = new Promise(resolve =>
      lifecycle.addEventListener('resume', resolve, {once: true}),
    );
    for (const turn of turns) turn.abort();
  });

  async function exclusive<Result>(
    name: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    await thawed;
    const turn = new AbortController();
    const {signal} = turn;
    let result: Promise<Result> | undefined;
    turns.add(turn);
    try {
      await navigator.locks.request(
        name,
        {signal},
        () =>
          new Promise(release => {
            signal.addEventListener('abort', release);
            result = task();
            result.then(release, release);
          }),
      );
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      turns.delete(turn);
    }
    return result ?? exclusive(name, task);
  }

  return {
    exclusive,
    isBusy: async name => (await countHolders(name)) > 0,
    isAlone: async () => (await countHolders(OPEN_PAGES)) === 1,
    announce: message => channel.postMessage(message),
    onAnnounce(listener) {
      const pass = (event: MessageEvent<string>): void => listener(event.data);
      channel.addEventListener('message', pass);
      return () => channel.removeEventListener('message', pass);
    },
  };
}
