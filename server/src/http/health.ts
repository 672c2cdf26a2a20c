import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import * as z from 'zod';
import type {Services} from '../services';
import type {Api} from './api';
import {ApiError} from './errors';

/** Anyone may call, so one trial answers every call for this long. */
const VERDICT_MS = 2000;

/**
 * Needs what a report needs, and leaves nothing behind: the right and the lock to add a record, a
 * commit, and a new page of disk. A write to a table that exists can find room on a full disk.
 */
const TRIAL_WRITE = sql`
  insert into submissions (id) select gen_random_uuid() where false;
  create temporary table health_check on commit drop as select 1`;

const OK = {status: 'ok'} as const;
const response = {200: z.object({status: z.literal('ok')})};

export function registerHealth(
  api: Api,
  {wholePool, log, loops}: Services,
): void {
  const verdicts = new LRUCache<'canStore', boolean>({
    max: 1,
    ttl: VERDICT_MS,
    fetchMethod: () =>
      TRIAL_WRITE.execute(wholePool.db).then(
        () => true,
        (err: unknown) => {
          log.error({err}, 'The database cannot store a report');
          return false;
        },
      ),
  });

  api.get(
    '/health',
    {
      config: {access: 'public', line: 'none'},
      schema: {
        summary:
          'Answers 503 when this process cannot store a report, or its background work has stalled',
        response,
      },
    },
    async () => {
      if (!(await verdicts.fetch('canStore')))
        throw new ApiError(
          'unavailable',
          'The database cannot store a report.',
        );
      const stalled = loops.stalled().join(', ');
      if (stalled)
        throw new ApiError('unavailable', `This work has stalled: ${stalled}.`);
      return OK;
    },
  );

  api.get(
    '/ping',
    {
      config: {access: 'public', line: 'none'},
      schema: {
        summary: 'Answers 200 whenever the server can be reached',
        response,
      },
    },
    () => OK,
  );
}
