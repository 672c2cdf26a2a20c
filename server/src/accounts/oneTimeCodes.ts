import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import type {Language} from '@crewline/domain';
import {queueAccountMail} from '../alerts/queue/accountMail';
import {furthestEnd, secondsAfter} from '../clock';
import type {Db} from '../db/database';
import {ApiError} from '../http/errors';
import {composeMail} from '../messages/composeMail';
import {translate} from '../messages/translate';
import type {Mail} from '../senders';
import type {Services} from '../services';
import {
  countAttempt,
  forgetAttempts,
  inTurn,
  refuseOverLimit,
  type OnProof,
} from './attempts';
import {languageOf} from './languageOf';

const SHORT = {digits: 6, minutes: 10, tries: 5};
/**
 * The code in the email's link. It cannot be guessed, so no limit covers it. It lasts as long as its request
 * counts, and later ones do not end it: whoever is refused an email already has a link that works.
 * It is digits so that it can be typed where the short one is.
 */
const LONG = {digits: 32, minutes: 60};

function newCode({digits}: {digits: number}): string {
  return Array.from({length: digits}, () => randomInt(10)).join('');
}

/** Keyed, because a plain hash of six digits falls to a million guesses. */
function hashCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret)
    .update(`one-time code ${email} ${code}`)
    .digest();
}

function codeMail(
  to: string,
  language: Language,
  code: string,
  url: string,
): Mail {
  const t = translate(language);
  return composeMail({
    to,
    subject: t('accounts:code.subject'),
    paragraphs: [
      t('accounts:code.code', {code}),
      t('accounts:code.use', {minutes: SHORT.minutes}),
      t('accounts:code.orLink', {minutes: LONG.minutes}),
      t('accounts:code.ignore'),
    ],
    link: {label: t('accounts:code.link'), url},
  });
}

/** Replaces the address's short code. An address without an account costs the same work, and gets no mail. */
export async function requestCode(
  services: Services,
  email: string,
): Promise<void> {
  const {db, clock, jwtSecret, publicUrl} = services;
  const now = clock.now();
  const [short, long] = [newCode(SHORT), newCode(LONG)];
  const fresh = {
    hash: hashCode(jwtSecret, email, short),
    triesLeft: SHORT.tries,
    expiresAt: secondsAfter(now, SHORT.minutes * 60),
  };
  // Whatever fetches a link leaves out its fragment, so no proxy logs the code and no mail scanner spends it.
  const url = `${publicUrl}/app/sign-in#${new URLSearchParams({email, code: long})}`;

  await inTurn(db, email, async transaction => {
    await refuseOverLimit(transaction, 'codeRequest', email, now);
    await countAttempt(transaction, 'codeRequest', email, now);
    await transaction
      .insertInto('oneTimeCodes')
      .values({email, ...fresh})
      .onConflict(conflict => conflict.column('email').doUpdateSet(fresh))
      .execute();
    await transaction
      .insertInto('signInLinks')
      .values({
        email,
        hash: hashCode(jwtSecret, email, long),
        shortHash: fresh.hash,
        expiresAt: secondsAfter(now, LONG.minutes * 60),
      })
      .execute();
    const language = await languageOf(transaction, email);
    await queueAccountMail(transaction, services, {
      kind: 'code',
      secretHash: fresh.hash,
      mail: codeMail(email, language ?? 'en', short, url),
      isWanted: Boolean(language),
    });
  });
}

interface Guess {
  email: string;
  hash: Buffer;
  now: Date;
}

/** Names the email that held a right guess, by the hash of its short code. */
type Check = (transaction: Db, guess: Guess) => Promise<Buffer | undefined>;

const checkShort: Check = async (transaction, {email, hash, now}) => {
  await refuseOverLimit(transaction, 'wrongCode', email, now);
  const furthest = furthestEnd(now, SHORT.minutes * 60);
  const live = await transaction
    .updateTable('oneTimeCodes')
    .set(row => ({triesLeft: row('triesLeft', '-', 1)}))
    .where('email', '=', email)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', now.toISOString())
    .where('expiresAt', '<=', furthest.toISOString())
    .returning('hash')
    .executeTakeFirst();
  if (live && timingSafeEqual(live.hash, hash)) return hash;
  await countAttempt(transaction, 'wrongCode', email, now);
  return undefined;
};

const checkLong: Check = async (transaction, {email, hash, now}) => {
  const furthest = furthestEnd(now, LONG.minutes * 60);
  const link = await transaction
    .selectFrom('signInLinks')
    .select('shortHash')
    .where('email', '=', email)
    .where('hash', '=', hash)
    .where('expiresAt', '>', now.toISOString())
    .where('expiresAt', '<=', furthest.toISOString())
    .executeTakeFirst();
  return link?.shortHash;
};

/** Ends both codes of one email, or of all. The owner may then have no link left, so they may ask again. */
export async function endCodes(
  transaction: Db,
  email: string,
  shortHash?: Buffer,
): Promise<void> {
  await transaction
    .deleteFrom('oneTimeCodes')
    .where(row => row.and({email, hash: shortHash}))
    .execute();
  await transaction
    .deleteFrom('signInLinks')
    .where(row => row.and({email, shortHash}))
    .execute();
  await forgetAttempts(transaction, 'codeRequest', email);
}

/** Spends a short or long code and runs `onProof`, or throws `bad_code`. */
export function withCode<Result>(
  {db, clock, jwtSecret}: Services,
  {email, code}: {email: string; code: string},
  onProof: OnProof<Result>,
): Promise<Result> {
  const hash = hashCode(jwtSecret, email, code);
  // One with a few digits missed is still meant as a long one.
  const check = code.length > LONG.digits / 2 ? checkLong : checkShort;
  return inTurn(db, email, async transaction => {
    const shortHash = await check(transaction, {email, hash, now: clock.now()});
    const user = await transaction
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (!shortHash || !user)
      return new ApiError(
        'bad_code',
        'That code is wrong or no longer works. Check it, or ask for a new one.',
        {fields: {code: 'incorrect'}},
      );
    await endCodes(transaction, email, shortHash);
    return onProof(transaction, user.id);
  });
}
