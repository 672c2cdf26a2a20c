import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type RawBuilder,
} from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type {Tables} from './tables';

/** The pool or a transaction. */
export type Db = Kysely<Tables>;

export interface Database {
  url: string;
  db: Db;
  /**
   * Runs a statement that each connection plans only once, and counts its rows. For hot statements
   * that take a few fixed shapes: every distinct text is kept.
   */
  runPrepared(statement: RawBuilder<unknown>): Promise<number>;
}

const POOL_SIZE = 16;

const {builtins, getTypeParser} = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ) as (
  text: string,
) => Date;

// Rows come back in their wire form: times as ISO strings, days as written, counts as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.INT8, Number);

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    types,
  });
  // A lost connection fails the query that was using it. Unheard, the event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({pool, cursor: Cursor}),
    // Keys inside JSON columns are the organisation's own field keys.
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
  const compiler = db.withoutPlugins();
  const names = new Map<string, string>();

  async function runPrepared(statement: RawBuilder<unknown>): Promise<number> {
    const {sql: text, parameters} = statement.compile(compiler);
    const name = names.get(text) ?? `crewline_${names.size}`;
    names.set(text, name);
    const {rowCount} = await pool.query({name, text, values: [...parameters]});
    return rowCount ?? 0;
  }

  return {url, db, runPrepared};
}
