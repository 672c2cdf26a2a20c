import {idSchema, type Page} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import * as z from 'zod';
import {decodeCursor, encodeCursor} from '../http/cursor';

const keySchema = z.tuple([z.int().min(0).max(Date.UTC(9999)), idSchema]);

/** For lists that page backwards by `(at, id)`: the rows that follow the cursor. */
export function olderThan(cursor: string | undefined): RawBuilder<boolean> {
  if (!cursor) return sql`true`;
  const [atMs, id] = decodeCursor(keySchema, cursor);
  return sql`(at, id) < (${new Date(atMs)}, ${id})`;
}

/** `rows` were read with one to spare, which tells whether another page follows. */
export function takePage<Row extends {at: string; id: string}>(
  rows: Row[],
  size: number,
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    nextCursor: last ? encodeCursor([Date.parse(last.at), last.id]) : null,
  };
}
