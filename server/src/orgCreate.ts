import {parseArgs} from 'node:util';
import {systemClock} from './clock';
import {openMigratedDatabase, runCommand} from './command';
import {ApiError} from './http/errors';
import {createOrganisation} from './accounts/createOrganisation';
import {readSettings, SettingsError} from './settings';

const USAGE =
  'Usage: npm run org:create -- --name NAME --email ADMIN_EMAIL [--time-zone ZONE] [--country CC]';

function readArguments(): Parameters<typeof createOrganisation>[1] {
  const text = {type: 'string'} as const;
  try {
    const {
      name,
      email,
      country,
      'time-zone': timeZone,
    } = parseArgs({
      options: {name: text, email: text, country: text, 'time-zone': text},
    }).values;
    if (!name) throw new Error('--name is missing.');
    if (!email) throw new Error('--email is missing.');
    return {name, email, country, timeZone};
  } catch (error) {
    throw new SettingsError(`${(error as Error).message}\n${USAGE}`);
  }
}

await runCommand(async () => {
  const given = readArguments();
  const settings = readSettings(process.env, ['DATABASE_URL', 'PUBLIC_URL']);
  const {db} = await openMigratedDatabase(settings.DATABASE_URL);
  try {
    const {orgId, isNew, inviteLink} = await createOrganisation(
      {db, clock: systemClock, publicUrl: settings.PUBLIC_URL},
      given,
    );
    process.stdout.write(
      (isNew
        ? `Made ${given.name} (${orgId}).\n`
        : `${given.name} (${orgId}) already exists, and nobody has joined it. Its earlier link no longer works.\n`) +
        `Give this link to ${given.email} alone. It works once, for 14 days:\n` +
        `${inviteLink}\n`,
    );
  } catch (error) {
    throw error instanceof ApiError ? new SettingsError(error.message) : error;
  } finally {
    await db.destroy();
  }
});
