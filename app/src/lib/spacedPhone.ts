import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

/** "+64 21 555 0101". The country code stays, since the reader may be in another. */
export function spacedPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
