import {withPlainDigits} from '@crewline/domain';
import {readServerAddress} from '../api/serverAddress';

export interface InviteAddress {
  code: string;
  /** The server that a link named. */
  server?: string;
}

const INVITE_LINK =
  /(?:(https?:\/\/[^\s/?#]+)\/|crewline:\/\/)app\/invite\/([\w-]+)/i;

/** Reads a typed code, or a link pasted with whatever came along. Null when it can be neither. */
export function readInvite(typed: string): InviteAddress | null {
  const [, server, linked] = INVITE_LINK.exec(typed) ?? [];
  if (linked) return {code: linked, server};
  const code = withPlainDigits(typed.normalize('NFKC'))
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
  return /^\w{1,64}$/.test(code) && !/[/@]/.test(typed) ? {code} : null;
}

export type LinkedServer =
  {kind: 'present' | 'unsafe'} | {kind: 'other'; url: string};

/** Anyone can send a link, so one to another server must use HTTPS, even on a private network. */
export function judgeServer(
  named: string | undefined,
  present: string | null,
): LinkedServer {
  if (named === undefined || named === present) return {kind: 'present'};
  const address = readServerAddress(named);
  if ('problem' in address) return {kind: 'unsafe'};
  if (address.url === present) return {kind: 'present'};
  return address.url.startsWith('https://')
    ? {kind: 'other', url: address.url}
    : {kind: 'unsafe'};
}

/** Plain HTTP stays in view. */
export function serverName(url: string): string {
  return url.replace(/^https:\/\//, '');
}
