import {sql} from 'kysely';
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js';
import type {Db} from '../db/database';
import {ApiError, refuseFields} from '../http/errors';

export function readCountry(typed: string): CountryCode {
  const country = typed.trim().toUpperCase();
  if (isSupportedCountry(country)) return country;
  throw new ApiError(
    'invalid_values',
    'The country must be a two-letter code, such as NZ, GB or US.',
    {fields: {country: 'invalid'}},
  );
}

/** No +1 number starts this way. Another country's ten digits, read as +1, pass the check of length. */
const MISREAD_AS_NORTH_AMERICAN = /^\+1[01]/;

/** A range that the library does not know may be new, so it passes at an ordinary length. */
function isPlausible(phone: PhoneNumber): boolean {
  return (
    phone.isValid() ||
    (phone.isPossible() &&
      /^\d{8,11}$/.test(phone.nationalNumber) &&
      !MISREAD_AS_NORTH_AMERICAN.test(phone.number))
  );
}

/** Gives E.164, or null for a blank. An extension is refused, since a text cannot reach one. */
export function readPhone(
  typed: string | null,
  country: string,
): string | null {
  if (!typed) return null;
  // Numbers copied from a phone's contacts come wrapped in invisible direction marks.
  const phone = parsePhoneNumberFromString(typed.replace(/\p{Cf}/gu, ''), {
    defaultCountry: readCountry(country),
    extract: false,
  });
  if (!phone || phone.ext || !isPlausible(phone))
    throw refuseFields({phone: 'invalid_phone'});
  return phone.number;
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
