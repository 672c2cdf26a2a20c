import type {Language} from '@crewline/domain';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {parsePhone} from '../organisations/phoneNumbers';

export interface PhoneOwner {
  id: string;
  phone: string;
  active: boolean;
  language: Language;
}

/** Carriers give `+6421…` also as `6421…`, `006421…` and `021…`. */
function isSameNumber(sender: string, phone: string): boolean {
  const defaultCallingCode = parsePhone(phone)?.countryCallingCode;
  return (
    sender.replace(/^(\+|00)?/, '+') === phone ||
    parsePhone(sender, {defaultCallingCode})?.number === phone
  );
}

/** Everyone with this number, in any organisation, those who have left included. */
export async function membersAt(db: Db, from: string): Promise<PhoneOwner[]> {
  const sender = from.replace(/[\s().-]/g, '');
  if (!/^\+?\d{4,20}$/.test(sender)) return [];
  const {rows} = await sql<PhoneOwner>`
    select id, phone, active, language from members
    where right(phone, 4) = ${sender.slice(-4)} order by id`.execute(db);
  return rows.filter(({phone}) => isSameNumber(sender, phone));
}
