import type {Instances} from '../ports';

/** A phone runs one copy of the app, so tasks only take turns within it. */
export function createInstances(): Instances {
  const lastInLine = new Map<string, Promise<unknown>>();
  return {
    async exclusive(name, task) {
      const run = (): ReturnType<typeof task> => task();
      const turn = Promise.resolve(lastInLine.get(name)).then(run, run);
      lastInLine.set(name, turn);
      try {
        return await turn;
      } finally {
        if (lastInLine.get(name) === turn) lastInLine.delete(name);
      }
    },
    announce: () => {},
    onAnnounce: () => () => {},
  };
}
