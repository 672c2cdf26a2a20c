import type * as z from 'zod';
import {refuseFields} from './errors';

/** The sort key of a page's last row, in a form that is safe in an address. */
export function encodeCursor(key: readonly (string | number)[]): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Key>(schema: z.ZodType<Key>, cursor: string): Key {
  try {
    return schema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw refuseFields({cursor: 'invalid'}, 'malformed');
  }
}
