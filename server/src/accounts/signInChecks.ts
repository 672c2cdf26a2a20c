import {sql} from 'kysely';
import {inBatches} from '../db/batches';
import type {Database} from '../db/database';

interface Question {
  sessionId: string;
  orgId: string | null;
}

interface Finding {
  /** Null once the sign-in has ended. */
  lasts: true | null;
  /** Null unless the organisation exists. */
  revision: string | null;
}

export interface SignInChecks {
  load(question: Question): Promise<Finding>;
}

/**
 * Every request begins with this query, so those that arrive together share it.
 * No answer is kept: each request's is read after it arrived.
 */
export function createSignInChecks({prepared}: Database): SignInChecks {
  async function check(questions: readonly Question[]): Promise<Finding[]> {
    const {rows} = await sql<Finding>`
      select
        (select true from sessions where id = (question ->> 'sessionId')::uuid) as lasts,
        (select revision from organisations where id = (question ->> 'orgId')::uuid)
      from json_array_elements(${JSON.stringify(questions)}) with ordinality as asked (question, place)
      order by place`.execute(prepared);
    return rows;
  }

  return {load: inBatches(check, {atOnce: 1})};
}
