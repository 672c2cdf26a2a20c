import {
  idSchema,
  prioritySchema,
  type SubmissionFilters,
} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import * as z from 'zod';
import {decodeCursor, encodeCursor} from '../../http/cursor';
import type {SubmissionRow} from '../tables';
import {stagesOf, type Condition} from './conditions';

export type Position = Pick<SubmissionRow, 'priority' | 'submittedAt' | 'id'>;

interface ListOrder {
  columns: RawBuilder<unknown>;
  descending: RawBuilder<unknown>;
  follows(position: Position): Condition;
}

function orderBy(...keys: (keyof Position)[]): ListOrder {
  const columns = sql.join(keys.map(key => sql.ref(key)));
  return {
    columns,
    descending: sql.join(keys.map(key => sql`${sql.ref(key)} desc`)),
    follows: position =>
      sql`(${columns}) < (${sql.join(keys.map(key => position[key]))})`,
  };
}

const NEWEST_FIRST = orderBy('submittedAt', 'id');
const MOST_URGENT_FIRST = orderBy('priority', 'submittedAt', 'id');

export function orderOf(filters: SubmissionFilters): ListOrder {
  return stagesOf(filters) ? MOST_URGENT_FIRST : NEWEST_FIRST;
}

const LATEST_MS = Date.UTC(9999, 0);

/** Every row follows it. */
export const TOP: Position = {
  priority: 'critical',
  submittedAt: new Date(LATEST_MS).toISOString(),
  id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

const cursorSchema = z.tuple([
  prioritySchema,
  z.int().min(0).max(LATEST_MS),
  idSchema,
]);

export function cursorAt({priority, submittedAt, id}: Position): string {
  return encodeCursor([priority, Date.parse(submittedAt), id]);
}

export function positionOf(cursor: string): Position {
  const [priority, timeMs, id] = decodeCursor(cursorSchema, cursor);
  return {priority, submittedAt: new Date(timeMs).toISOString(), id};
}
