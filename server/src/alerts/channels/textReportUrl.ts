import {createHmac, timingSafeEqual} from 'node:crypto';
import type {Services} from '../../services';

const SIGNATURE_PATTERN = /^[0-9a-f]{32}$/;

function signatureOf(secret: string, textId: string): string {
  return createHmac('sha256', secret)
    .update(`delivery report ${textId}`)
    .digest('hex')
    .slice(0, 32);
}

/** Where the gateway reports on one text. It puts the report's type in place of `%d`. */
export function reportUrlOf(
  {publicUrl, jwtSecret}: Services,
  textId: string,
): string {
  return `${publicUrl}/texts/reports/${textId}?signature=${signatureOf(jwtSecret, textId)}&type=%d`;
}

export function isSignedFor(
  {jwtSecret}: Services,
  textId: string,
  signature: string,
): boolean {
  return (
    SIGNATURE_PATTERN.test(signature) &&
    timingSafeEqual(
      Buffer.from(signature),
      Buffer.from(signatureOf(jwtSecret, textId)),
    )
  );
}
