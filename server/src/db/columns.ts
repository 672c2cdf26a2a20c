import type {ColumnType} from 'kysely';

/** Read as an ISO string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** Written with `JSON.stringify`, since `pg` would send an array as a PostgreSQL array. */
export type Json<Value> = ColumnType<Value, string, string>;
