import {fork, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';

/** The real server with the usual company, two waiting reports, and logins for its worker, leader and admin. */
export interface Workplace {
  serverUrl: string;
  email: string;
  leaderEmail: string;
  adminEmail: string;
  password: string;
  /** From a code email to the region's manager. */
  signInLink: string;
}

/** Serves for the length of the test file. The result is filled in before its first test. */
export function serveWorkplace(): Workplace {
  const workplace = {} as Workplace;
  let child: ChildProcess;
  let exited: Promise<unknown[]>;

  beforeAll(async () => {
    child = fork(join(__dirname, '../../../test/support/serveForPhone.ts'), {
      execArgv: ['--import', 'tsx'],
    });
    exited = once(child, 'exit');
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (!child.connected) throw new Error('The test server did not start');
    Object.assign(workplace, message);
  });
  afterAll(async () => {
    if (child.connected) child.disconnect();
    await exited;
  });
  return workplace;
}
