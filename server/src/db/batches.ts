import DataLoader from 'dataloader';

interface Batching {
  atOnce: number;
  maxBatchSize?: number;
  /** So that a statement which is stuck holds up no other. */
  longestGatheringMs?: number;
}

/**
 * Lets calls share a statement. They leave with those of their turn of the event loop, or, while
 * `atOnce` statements are under way, with all that come until one is back. No answer is kept.
 */
export function inBatches<Question, Answer>(
  ask: (questions: readonly Question[]) => Promise<Answer[]>,
  {atOnce, maxBatchSize, longestGatheringMs = 3}: Batching,
): (question: Question) => Promise<Answer> {
  const gathering = new Set<() => void>();
  let underWay = 0;

  function schedule(dispatch: () => void): void {
    if (underWay < atOnce) return void setImmediate(dispatch);
    const timer = setTimeout(leave, longestGatheringMs);
    function leave(): void {
      clearTimeout(timer);
      gathering.delete(leave);
      setImmediate(dispatch);
    }
    gathering.add(leave);
  }

  async function send(questions: readonly Question[]): Promise<Answer[]> {
    underWay++;
    try {
      return await ask(questions);
    } finally {
      underWay--;
      for (const leave of gathering) leave();
    }
  }

  const loader = new DataLoader(send, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: schedule,
  });
  return question => loader.load(question);
}
