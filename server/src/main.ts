import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {createKannelSender} from './alerts/channels/kannelSender';
import {createSmtpMailer} from './alerts/channels/smtpMailer';
import {systemClock} from './clock';
import {openMigratedDatabase, runCommand} from './command';
import {createServer} from './createServer';
import {createLivePushSender} from './live/pushSender';
import {createLog} from './log';
import {readSettings, SettingsError} from './settings';

const CLIENT_FOLDER = fileURLToPath(new URL('../../app/dist', import.meta.url));
const LONGEST_SHUTDOWN_MS = 25_000;

await runCommand(async () => {
  const settings = readSettings(process.env);
  const log = createLog();
  const database = await openMigratedDatabase(settings.DATABASE_URL);
  // Left to the exit itself, the flush would retry for ever once the log's reader has gone.
  const exit = (code: number): void => log.flush(() => process.exit(code));

  // Node's own report would print every property of the error, and a database error holds whole rows.
  process.on('uncaughtException', err => {
    log.fatal({err}, 'Crashed');
    exit(1);
  });

  const hasClient = existsSync(CLIENT_FOLDER);
  if (!hasClient)
    log.warn('The browser client is not built: run "npm run build"');
  if (!settings.KANNEL_URL)
    log.warn('KANNEL_URL is not set, so no texts can be sent');

  const app = await createServer({
    database,
    log,
    clock: systemClock,
    mailer: createSmtpMailer({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
    }),
    smsSender: settings.KANNEL_URL
      ? createKannelSender(settings.KANNEL_URL, settings.KANNEL_CALLBACK_URL)
      : null,
    textReplyKey: settings.KANNEL_REPLY_KEY,
    pushSender: createLivePushSender(database.prepared),
    jwtSecret: settings.JWT_SECRET,
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUST_PROXY,
    clientFolder: hasClient ? CLIENT_FOLDER : undefined,
  });
  // A long backlog lets every device reconnect at once after a restart.
  await app
    .listen({host: settings.HOST, port: settings.PORT, backlog: 4096})
    .catch((error: Error) => {
      throw new SettingsError(
        `HOST and PORT cannot be listened on: ${error.message}.`,
      );
    });

  // The listeners stay, since a terminal and npm each pass on one Ctrl-C.
  await new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  log.info('Stopping');
  setTimeout(() => {
    log.warn('Stopped with work unfinished');
    exit(1);
  }, LONGEST_SHUTDOWN_MS);

  await app.close();
  await database.db.destroy();
  log.info('Stopped');
  // Idle connections to the mail server would hold the process open.
  exit(0);
});
