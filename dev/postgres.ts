import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';
import {SetupError} from './setupError';

const DEBIAN_SOCKET_FOLDER = '/var/run/postgresql';

/** A database on the server of `DATABASE_URL`, or else on the local one as the operating-system user. */
export function databaseUrl(name: string): string {
  const given = process.env.DATABASE_URL;
  if (given) {
    // Not `new URL`, which refuses the socket form `postgres://user@/name?host=...`.
    return given.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  }
  const user = encodeURIComponent(userInfo().username);
  const socket = existsSync(`${DEBIAN_SOCKET_FOLDER}/.s.PGSQL.5432`)
    ? `?host=${DEBIAN_SOCKET_FOLDER}`
    : '';
  return `postgres://${user}@localhost:5432/${name}${socket}`;
}

function remedyFor(
  error: Error & {code?: string},
  {user, host, port, database}: pg.Client,
): string | undefined {
  if (
    ['ECONNREFUSED', 'ENOENT', 'ENOTFOUND', 'EAI_AGAIN'].includes(
      error.code ?? '',
    )
  ) {
    return `PostgreSQL is not running at ${host}:${port}. Start it, or set DATABASE_URL to one that is.`;
  }
  if (error.code === '28000') {
    return `PostgreSQL does not accept the role "${user}". Run "sudo -u postgres createuser --createdb ${user}", or set DATABASE_URL.`;
  }
  if (error.code === '28P01' || error.message.startsWith('SASL')) {
    return `PostgreSQL needs the right password for "${user}". Set DATABASE_URL=postgres://${user}:PASSWORD@localhost:${port}/crewline_dev.`;
  }
  if (error.code === '42501') {
    return `The role "${user}" may not create databases. As a superuser, run: ALTER ROLE "${user}" CREATEDB;`;
  }
  if (error.code === '3D000') {
    return `PostgreSQL has no database "${database}". Run "createdb ${database}".`;
  }
  return undefined;
}

/** Runs one statement on a connection of its own. */
export async function runStatement<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new pg.Client({connectionString: url});
  try {
    await client.connect();
    return (await client.query<Row>(text, values)).rows;
  } catch (error) {
    const remedy = remedyFor(error as Error, client);
    throw remedy ? new SetupError(remedy) : error;
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<string> {
  const server = databaseUrl('postgres');
  const existing = await runStatement(
    server,
    'select from pg_database where datname = $1',
    [name],
  );
  if (existing.length === 0) {
    await runStatement(
      server,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  return databaseUrl(name);
}
