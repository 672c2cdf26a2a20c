import {randomBytes} from 'node:crypto';
import {pino} from 'pino';
import {systemClock} from '../server/src/clock';
import {createServer} from '../server/src/createServer';
import {openDatabase} from '../server/src/db/database';
import {createLivePushSender} from '../server/src/live/pushSender';
import {consoleMailer, consoleSmsSender} from './consoleSenders';
import {seedDemo} from './demo/seed';
import {seedOnce} from './demo/seedOnce';
import {DEMO_LOGINS, DEMO_PASSWORD} from './logins';
import {createDatabase, runStatement} from './postgres';
import {DEV_PORT, serveClient} from './serveClient';
import {exitOnSetupError} from './setupError';

const PUBLIC_URL = `http://localhost:${DEV_PORT}`;

function printWelcome(): void {
  const logins = Object.entries(DEMO_LOGINS).map(
    ([role, email]) =>
      `  ${role.padEnd(16)}${email.padEnd(20)}${DEMO_PASSWORD}`,
  );
  console.log(`
Crewline is running at ${PUBLIC_URL}/app/

  ${'Role'.padEnd(16)}${'Email address'.padEnd(20)}Password
${logins.join('\n')}

Mail, one-time codes and texts are printed here. Ctrl-C stops everything.`);
}

async function start(): Promise<void> {
  const url =
    process.env.DATABASE_URL || (await createDatabase('crewline_dev'));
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
    publicUrl: PUBLIC_URL,
  });
  await serveClient(await api.listen({host: '127.0.0.1', port: 0}));
  printWelcome();
}

// Everything runs in this one process and holds nothing that is not in the database, so it can simply end.
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => process.exit(0));

await start().catch(exitOnSetupError);
