import {randomInt} from 'node:crypto';
import {withPlainDigits} from '@crewline/domain';
import {hashSecret} from '../hashSecret';

/** Crockford's alphabet, which leaves out the letters that look like digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const LENGTH = 28;

export function newInviteCode(): string {
  return Array.from(
    {length: LENGTH},
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
}

/** The same hash however the code was typed. */
export function hashInviteCode(typed: string): Buffer {
  return hashSecret(
    withPlainDigits(typed.normalize('NFKC'))
      .toUpperCase()
      .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  );
}

export function groupedForTyping(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

export function inviteLinkOf(publicUrl: string, code: string): string {
  return `${publicUrl}/app/invite/${code}`;
}
