import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPoolClient,
} from 'kysely';
import pTimeout from 'p-timeout';
import pg from 'pg';
import {createLine} from '../limits/line';
import {
  DEADLINES,
  sessionSettings,
  WaitedTooLong,
  type Deadlines,
} from './deadlines';
import {isDatabaseOutage} from './outage';
import type {Tables} from './tables';

/** The pool or a transaction. */
export type Db = Kysely<Tables>;

interface Connections {
  db: Db;
  /**
   * The same pool, but each connection parses and plans a statement only once. For hot statements
   * that take a few fixed shapes: every distinct text is kept.
   */
  prepared: Db;
  /** The same pool, for work whose statements may rightly outlast the usual deadline. */
  allowing(statementMs: number): Db;
}

export interface Database extends Connections {
  url: string;
  deadlines: Deadlines;
  /** The same pool, less the connections that are reserved for reports and alerts. */
  unreserved: Connections;
}

export const POOL_SIZE = 16;
export const RESERVED_CONNECTIONS = 4;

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

type NameOf = (text: string) => string;
type Lend = (wanted: Deadlines, nameOf?: NameOf) => Promise<PostgresPoolClient>;

/** Lends no more than the unreserved connections at once. */
function sparingReserve(lend: Lend): Lend {
  const line = createLine({atOnce: [POOL_SIZE - RESERVED_CONNECTIONS]});
  return async (wanted, nameOf) => {
    const turn = line.join([]);
    try {
      if (turn.wait)
        await pTimeout(turn.wait, {
          milliseconds: wanted.connect,
          fallback: () =>
            Promise.reject(
              new WaitedTooLong('No connection came free in time'),
            ),
        });
      const client = await lend(wanted, nameOf);
      return {
        ...client,
        release() {
          client.release();
          turn.end();
        },
      };
    } catch (error) {
      turn.end();
      throw error;
    }
  };
}

/** One use of a pooled connection. `pg` prepares the statements that `nameOf` gives a name. */
function borrow(
  client: pg.PoolClient,
  {statement, answer}: Deadlines,
  nameOf?: NameOf,
): PostgresPoolClient {
  let outage: Error | undefined;

  async function query(text: string, values: unknown[]): Promise<unknown> {
    // The rollback that follows must neither wait again nor hide the cause.
    if (outage) throw outage;
    const name = nameOf?.(text);
    const config = {name, text, values, query_timeout: statement + answer};
    try {
      return await client.query(config);
    } catch (error) {
      // It may be silent, or lead to a server that has become a standby. A new one may do better.
      if (isDatabaseOutage(error as Error)) {
        outage = error as Error;
        void client.end();
      }
      throw error;
    }
  }
  return {query, release: client.release} as PostgresPoolClient;
}

export function openDatabase(url: string, deadlines = DEADLINES): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: deadlines.connect,
    idleTimeoutMillis: deadlines.idle,
    keepAlive: true,
    keepAliveInitialDelayMillis: deadlines.idle,
    types,
  });
  // A lost connection fails the query that was using it. Unheard, the event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));

  const inForce = new WeakMap<pg.PoolClient, Deadlines>();
  async function connect(wanted: Deadlines): Promise<pg.PoolClient> {
    const client = await pool.connect();
    if (inForce.get(client) === wanted) return client;
    try {
      await borrow(client, deadlines).query(sessionSettings(wanted), []);
    } catch (error) {
      client.release(true);
      throw error;
    }
    inForce.set(client, wanted);
    return client;
  }

  const lendAny: Lend = async (wanted, nameOf) =>
    borrow(await connect(wanted), wanted, nameOf);

  function queryWithin(lend: Lend, wanted: Deadlines, nameOf?: NameOf): Db {
    return new Kysely<Tables>({
      dialect: new PostgresDialect({
        pool: {
          connect: () => lend(wanted, nameOf),
          end: () => pool.end(),
        },
      }),
      // Keys inside JSON columns are the organisation's own field keys.
      plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
    });
  }

  const names = new Map<string, string>();
  function nameOf(text: string): string {
    const name = names.get(text) ?? `crewline_${names.size}`;
    names.set(text, name);
    return name;
  }

  const connectionsFrom = (lend: Lend): Connections => ({
    db: queryWithin(lend, deadlines),
    prepared: queryWithin(lend, deadlines, nameOf),
    allowing: statement => queryWithin(lend, {...deadlines, statement}),
  });

  return {
    url,
    deadlines,
    ...connectionsFrom(lendAny),
    unreserved: connectionsFrom(sparingReserve(lendAny)),
  };
}
