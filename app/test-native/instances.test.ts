import {createInstances} from '../src/device/native/instances';
import {settle} from './support/settle';

test('tasks of one name take turns, also after a failure, while others go on', async () => {
  const {exclusive} = createInstances();
  const ran: string[] = [];
  const results = await Promise.allSettled([
    exclusive('outbox', async () => {
      await settle();
      ran.push('slow');
      throw new Error('failed');
    }),
    exclusive('outbox', async () => ran.push('next')),
    exclusive('refresh', async () => ran.push('other')),
  ]);

  expect(ran).toEqual(['other', 'slow', 'next']);
  expect(results.map(result => result.status)).toEqual([
    'rejected',
    'fulfilled',
    'fulfilled',
  ]);
});
