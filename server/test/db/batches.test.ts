import {expect, onTestFinished, test, vi} from 'vitest';
import {inBatches} from '../../src/db/batches';

/** The first statement has left, and the second and third calls came in later turns of the event loop. */
async function behindAStatement() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const asked: (readonly number[])[] = [];
  const answer: (() => void)[] = [];
  const double = inBatches<number, number>(
    numbers => {
      asked.push(numbers);
      return new Promise(resolve => {
        answer.push(() => resolve(numbers.map(number => 2 * number)));
      });
    },
    {atOnce: 1},
  );
  const doubled: Promise<number>[] = [];
  for (const number of [1, 2, 3]) {
    doubled.push(double(number));
    await vi.advanceTimersByTimeAsync(0);
  }
  expect(asked).toEqual([[1]]);
  return {asked, answer, doubled};
}

test('calls that come during a statement share the next', async () => {
  const {asked, answer, doubled} = await behindAStatement();
  answer[0]?.();
  await vi.advanceTimersByTimeAsync(0);
  expect(asked).toEqual([[1], [2, 3]]);
  answer[1]?.();
  expect(await Promise.all(doubled)).toEqual([2, 4, 6]);
});

test('a statement that is stuck holds up no other', async () => {
  const {asked, answer} = await behindAStatement();
  await vi.advanceTimersByTimeAsync(5);
  expect(asked).toEqual([[1], [2, 3]]);
  answer[0]?.();
  await vi.advanceTimersByTimeAsync(5);
  expect(asked).toHaveLength(2);
});
