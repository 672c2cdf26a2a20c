import {createHash} from 'node:crypto';

/** For long random secrets, which need neither salt nor a slow hash. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
