import {hash, verify} from '@node-rs/argon2';
import type {Db} from '../db/database';
import type {ApiError} from '../http/errors';
import {createLine} from '../limits/line';
import type {Services} from '../services';
import {countAttempt, inTurn, refuseOverLimit, type OnProof} from './attempts';

/** The process has four worker threads, which images, compression and name look-ups need too. */
const hashing = createLine({atOnce: [2]});

/** Keyboards differ in how they encode an accented letter. */
function normalised(password: string): string {
  return password.normalize('NFKC');
}

/** The library's default is argon2id with 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hashing.run([], () => hash(normalised(password)));
}

async function matches(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (stored)
    return hashing.run([], () => verify(stored, normalised(password)));
  // The same work either way, so the time taken does not tell who has an account.
  await hashPassword(password);
  return false;
}

function findUser(
  db: Db,
  email: string,
): Promise<{id: string; passwordHash: string | null} | undefined> {
  return db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Runs `onProof` if the password is the address's own, and otherwise throws `refusal`. */
export async function withPassword<Result>(
  {db, clock}: Services,
  {email, password}: {email: string; password: string},
  refusal: ApiError,
  onProof: OnProof<Result>,
): Promise<Result> {
  const now = clock.now();
  await refuseOverLimit(db, 'wrongPassword', email, now);
  // Hashing is slow, so it holds no connection. The limit and the password may have moved on meanwhile.
  const checkedHash = (await findUser(db, email))?.passwordHash;
  const right = await matches(checkedHash, password);

  return inTurn(db, email, async transaction => {
    await refuseOverLimit(transaction, 'wrongPassword', email, now);
    const user = await findUser(transaction, email);
    if (right && user && user.passwordHash === checkedHash)
      return onProof(transaction, user.id);
    await countAttempt(transaction, 'wrongPassword', email, now);
    return refusal;
  });
}
