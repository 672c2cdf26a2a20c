import {randomBytes} from 'node:crypto';
import {pino} from 'pino';
import {systemClock} from '../server/src/clock';
import {createServer} from '../server/src/createServer';
import {openDatabase, type Db} from '../server/src/db/database';
import {createLivePushSender} from '../server/src/live/pushSender';
import {readSettings} from '../server/src/settings';
import {consoleMailer, consoleSmsSender} from './consoleSenders';
import {seedDemo} from './demo/seed';
import {seedOnce} from './demo/seedOnce';
import {DEMO_LOGINS, DEMO_PASSWORD} from './logins';
import {createDatabase, runStatement} from './postgres';
import {serveClient} from './serveClient';
import {exitOnSetupError} from './setupError';

const DEV_DATABASE = 'crewline_dev';
const givenDatabaseUrl = process.env.DATABASE_URL;

async function printWelcome(db: Db, publicUrl: string): Promise<void> {
  // An earlier release's demo has fewer people.
  const users = await db.selectFrom('users').select('email').execute();
  const logins = Object.entries(DEMO_LOGINS)
    .filter(([, email]) => users.some(user => user.email === email))
    .map(
      ([role, email]) =>
        `  ${role.padEnd(16)}${email.padEnd(20)}${DEMO_PASSWORD}`,
    );
  const afresh = givenDatabaseUrl
    ? 'set DATABASE_URL to an empty database'
    : `run "dropdb ${DEV_DATABASE}"`;
  console.log(`
Crewline is running at ${publicUrl}/app/

  ${'Role'.padEnd(16)}${'Email address'.padEnd(20)}Password
${logins.join('\n')}

The demo is made once and then kept, also through upgrades.
For a fresh one with all that this release has, stop and ${afresh}.

Mail, one-time codes and texts are printed here. Ctrl-C stops everything.`);
}

async function start(): Promise<void> {
  const {PORT} = readSettings({PORT: process.env.PORT || '5173'}, ['PORT']);
  const publicUrl = `http://localhost:${PORT}`;
  const url = givenDatabaseUrl || (await createDatabase(DEV_DATABASE));
  await runStatement(url, 'select 1');
  const database = openDatabase(url);
  await seedOnce(database, () => {
    console.log('Making the demo organisation. This happens once.');
    return seedDemo(database);
  });

  const api = await createServer({
    database,
    clock: systemClock,
    mailer: consoleMailer,
    smsSender: consoleSmsSender,
    pushSender: createLivePushSender(database.db),
    log: pino({level: 'warn'}),
    jwtSecret: randomBytes(32).toString('hex'),
    publicUrl,
  });
  await serveClient(PORT, await api.listen({host: '127.0.0.1', port: 0}));
  await printWelcome(database.db, publicUrl);
}

// Everything runs in this one process and holds nothing that is not in the database, so it can simply end.
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => process.exit(0));

await start().catch(exitOnSetupError);
