import {sql} from 'kysely';
import {isSupportedCountry, type CountryCode} from 'libphonenumber-js/max';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';

export function readCountry(typed: string): CountryCode {
  const country = typed.trim().toUpperCase();
  if (isSupportedCountry(country)) return country;
  throw new ApiError(
    'invalid_values',
    'The country must be a two-letter code, such as NZ, GB or US.',
    {fields: {country: 'invalid'}},
  );
}

function isKnownToIntl(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

/** Gives the zone's proper spelling. PostgreSQL takes short names such as CET as fixed offsets and Intl does not, so they are refused. */
export async function readTimeZone(db: Db, typed: string): Promise<string> {
  const {rows} = await sql<{name: string}>`
    select name from pg_timezone_names
    where lower(name) = lower(${typed.trim().replaceAll(' ', '_')})
      and (name like '%/%' or name in ('UTC', 'GMT'))`.execute(db);
  const name = rows[0]?.name;
  if (name && isKnownToIntl(name)) return name;
  throw new ApiError(
    'invalid_values',
    'The time zone must be a name such as Pacific/Auckland, or UTC.',
    {fields: {timeZone: 'invalid'}},
  );
}
