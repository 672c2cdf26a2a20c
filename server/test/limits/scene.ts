import type {Socket} from 'node:net';
import {sql} from 'kysely';
import {afterAll, beforeAll, beforeEach, expect, onTestFinished} from 'vitest';
import {addCompany, type Company} from '../../../test/support/company';
import {startRequest} from '../../../test/support/rawRequest';
import {startTestServer, type TestServer} from '../../../test/support/server';
import {openDatabase} from '../../src/db/database';
import {DEADLINES} from '../../src/db/deadlines';
import {settled} from '../alerts/story';

/** What is stuck stays so for as long as a test needs. */
const PATIENT = {...DEADLINES, connect: 120_000, statement: 120_000};

interface Scene {
  server: TestServer;
  /** The one that asks for too much. */
  greedy: Company;
  other: Company;
  /** Waits until this many of the test's requests are in line or past it. */
  arrived(count: number): Promise<void>;
  /** Whatever reads this table is stuck until the task has ended. */
  whileLocked<Result>(
    table: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
  stuckQueries(): Promise<number>;
  /** Its connection is cut when the test ends. */
  start(request: Parameters<typeof startRequest>[1]): Socket;
}

/** One server for the file, and two fresh organisations for each test. */
export function setScene(): Scene {
  let arrivals = 0;
  const methods: Omit<Scene, 'server' | 'greedy' | 'other'> = {
    arrived: async count =>
      await expect.poll(() => arrivals).toBeGreaterThanOrEqual(count),
    whileLocked: (table, task) =>
      scene.server.database.db.transaction().execute(async transaction => {
        await sql`set local idle_in_transaction_session_timeout = 0; lock table ${sql.table(table)}`.execute(
          transaction,
        );
        return task();
      }),
    async stuckQueries() {
      const {rows} = await sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`.execute(
        scene.server.database.db,
      );
      return rows.length;
    },
    start(request) {
      const socket = startRequest(scene.server, request);
      onTestFinished(() => void socket.destroy());
      return socket;
    },
  };
  const scene = methods as Scene;

  beforeAll(async () => {
    scene.server = await startTestServer(
      {
        beforeRoutes: app =>
          app.addHook('preHandler', async () => void arrivals++),
      },
      url => openDatabase(url, PATIENT),
    );
  });
  beforeEach(async () => {
    scene.greedy = await addCompany(scene.server);
    scene.other = await addCompany(scene.server);
    // A directory that has still to be read would be stuck too.
    await settled(scene.server);
    arrivals = 0;
  });
  afterAll(() => scene.server.stop());
  return scene;
}

export function times<Result>(length: number, make: () => Result): Result[] {
  return Array.from({length}, make);
}

/** How many answers had each status. */
export async function tally(
  calls: Promise<{status: number}>[],
): Promise<Record<number, number>> {
  const counts: Record<number, number> = {};
  for (const {status} of await Promise.all(calls))
    counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
