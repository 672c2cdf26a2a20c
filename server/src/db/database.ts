import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import type {Tables} from './tables';

/** The pool or a transaction. */
export type Db = Kysely<Tables>;

export interface Database {
  url: string;
  db: Db;
  /**
   * The same pool, but each connection parses and plans a statement only once. For hot statements
   * that take a few fixed shapes: every distinct text is kept.
   */
  prepared: Db;
}

export const POOL_SIZE = 16;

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

function queryThrough(pool: PostgresPool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({pool}),
    // Keys inside JSON columns are the organisation's own field keys.
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

/** `pg` prepares the statements that have a name. */
function preparing(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  return {
    async connect() {
      const client = await pool.connect();
      function query(text: string, values: unknown[]): Promise<unknown> {
        if (!names.has(text)) names.set(text, `crewline_${names.size}`);
        return client.query({name: names.get(text), text, values});
      }
      return {query, release: client.release} as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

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

  return {url, db: queryThrough(pool), prepared: queryThrough(preparing(pool))};
}
