import {sql} from 'kysely';
import * as z from 'zod';
import type {Services} from '../services';
import type {Api} from './api';

export function registerHealth(api: Api, {db}: Services): void {
  api.get(
    '/health',
    {
      config: {access: 'public'},
      schema: {
        summary: 'Answers 200 when the database does',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return {status: 'ok'} as const;
    },
  );
}
