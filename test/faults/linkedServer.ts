import {randomUUID} from 'node:crypto';
import {pino} from 'pino';
import {vi, type TestContext} from 'vitest';
import {runStatement} from '../../dev/postgres';
import {openDatabase} from '../../server/src/db/database';
import {DEADLINES, type Deadlines} from '../../server/src/db/deadlines';
import {addCompany} from '../support/company';
import {reportOf} from '../support/organisation';
import {startTestServer} from '../support/server';
import {openDatabaseLink} from './databaseLink';

/** `REAL_DEADLINES=1` runs these tests at the pace of production. */
const deadlines: Deadlines = process.env.REAL_DEADLINES
  ? DEADLINES
  : {...DEADLINES, connect: 1000, statement: 1000, answer: 300, idle: 2000};

/** For `expect.poll`: what the operations guide promises. */
export const RECOVERY = {timeout: 30_000, interval: 100};

/** A server with short deadlines that reaches its database through a link that can fail. */
export async function startLinkedServer({onTestFinished}: TestContext) {
  const link = await openDatabaseLink();
  let directUrl = '';
  const server = await startTestServer({log: pino({level: 'silent'})}, url => {
    directUrl = url;
    return openDatabase(link.to(url), deadlines);
  });
  onTestFinished(async () => {
    link.thaw();
    await server.stop();
    link.close();
  });
  const company = await addCompany(server);
  const {worker, hazard, units} = company;
  const report = reportOf(hazard, units.crew, {what: 'Washout'});

  return {
    link,
    server,
    company,
    putReport: (id = randomUUID()) =>
      worker.http.put(`/submissions/${id}`, report),
    /** Makes every wait that is under way this much older. Timers are not moved. */
    ageWaits(ms: number) {
      const realNow = performance.now.bind(performance);
      const now = vi.spyOn(performance, 'now');
      now.mockImplementation(() => realNow() + ms);
      onTestFinished(() => now.mockRestore());
    },
    /** Runs a statement on a connection that does not use the link. */
    directly: (statement: string) => runStatement(directUrl, statement),
  };
}
