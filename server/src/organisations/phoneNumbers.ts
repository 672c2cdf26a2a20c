import {withPlainDigits} from '@crewline/domain';
import {
  getExampleNumber,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import mobiles from 'libphonenumber-js/mobile/examples';
import {refuseFields} from '../http/errors';
import {readCountry} from './regional';

/** Mexico dropped these in 2019. People, and some carriers, still give them. */
const OLD_MEXICAN_PREFIX = /^\+52(?:1|01|04[45])(?=\d{10}$)/;

/** `home` is where a number without a country code is from. */
export function parsePhone(
  typed: string,
  home: {defaultCountry?: CountryCode; defaultCallingCode?: string} = {},
): PhoneNumber | undefined {
  const text = withPlainDigits(typed)
    // Numbers copied from a phone's contacts come wrapped in invisible direction marks.
    .replace(/\p{Cf}/gu, '')
    .replace(/\s/g, ' ')
    .replace(/^(?:tel:)?[ ([]*[+＋]/i, '+');
  const phone = parsePhoneNumberFromString(text, {...home, extract: false});
  return phone && !phone.ext && OLD_MEXICAN_PREFIX.test(phone.number)
    ? parsePhone(phone.number.replace(OLD_MEXICAN_PREFIX, '+52'))
    : phone;
}

/** A range that the library does not know may be new, so it passes if it is shaped like that country's mobiles. */
function couldBeNewRange(phone: PhoneNumber): boolean {
  const {nationalNumber, number} = phone;
  // Another country's number, read as a local one, keeps its trunk prefix.
  if (nationalNumber.startsWith('0') || number.startsWith('+11')) return false;
  return phone
    .getPossibleCountries()
    .some(
      country =>
        getExampleNumber(country, mobiles)?.nationalNumber.length ===
        nationalNumber.length,
    );
}

/** Gives E.164, or null for a blank. An extension is refused, since a text cannot reach one. */
export function readPhone(
  typed: string | null,
  country: string,
): string | null {
  if (!typed) return null;
  const home = {defaultCountry: readCountry(country)};
  const phone = parsePhone(typed, home);
  const lacksADigit = parsePhone(`${typed}0`, home)?.isValid();
  if (
    phone &&
    !phone.ext &&
    (phone.isValid() || (couldBeNewRange(phone) && !lacksADigit))
  )
    return phone.number;
  throw refuseFields({phone: 'invalid_phone'});
}
