import {setImmediate as nextPass} from 'node:timers/promises';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {createLine, type Turn} from '../../src/limits/line';

test('organisations take turns, and so do their members, however much each asks for', async () => {
  const line = createLine({atOnce: [1]});
  const first = line.join(['A', '1']);
  const served: string[] = [];
  const all = 'A1 A1 A1 A1 A2 B1 B1'
    .split(' ')
    .map(taker => line.run([...taker], async () => served.push(taker)));
  first.end();
  await Promise.all(all);
  expect(served.join(' ')).toBe('A1 B1 A2 B1 A1 A1 A1');
});

test('a taker with too many waiting is refused, and nobody else is', () => {
  const line = createLine({atOnce: [1], waiting: {most: 1, refusal: 'Full.'}});
  line.join(['A']);
  const waiting = line.join(['A']);
  expect(() => line.join(['A'])).toThrow('Full.');
  expect(line.join(['B']).wait).not.toBeNull();
  waiting.end();
  expect(line.join(['A']).wait).not.toBeNull();
});

test('no limit is ever passed, and nobody waits while there is room for them', async () => {
  const atOnce = [4, 3, 2];
  const names = fc.tuple(fc.constantFrom(...'ABC'), fc.constantFrom(...'12'));
  const steps = fc.array(fc.oneof(names, names, fc.nat()), {size: 'medium'});

  await fc.assert(
    fc.asyncProperty(steps, async script => {
      const line = createLine({atOnce});
      const present: {names: string[]; turn: Turn; runs: boolean}[] = [];
      for (const step of script) {
        if (typeof step === 'number') {
          const [leaver] = present.splice(step % (present.length || 1), 1);
          leaver?.turn.end();
          leaver?.turn.end();
        } else {
          const turn = line.join(step);
          const taker = {names: step, turn, runs: !turn.wait};
          void turn.wait?.then(() => (taker.runs = true));
          present.push(taker);
        }
        await nextPass();

        for (const taker of present) {
          const spare = atOnce.map((most, level) => {
            const group = taker.names.slice(0, level).join();
            const running = present.filter(
              one => one.runs && one.names.join().startsWith(group),
            );
            return most - running.length;
          });
          if (taker.runs ? Math.min(...spare) < 0 : Math.min(...spare) !== 0)
            return false;
        }
      }
      return true;
    }),
    {seed: 16},
  );
});
