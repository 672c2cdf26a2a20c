import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import type {Language} from '@crewline/domain';
import {queueAccountMail} from '../alerts/queue/accountMail';
import {furthestEnd, secondsAfter} from '../clock';
import {ApiError} from '../http/errors';
import {composeMail} from '../messages/composeMail';
import {translate} from '../messages/translate';
import type {Mail} from '../senders';
import type {Services} from '../services';
import {countAttempt, inTurn, refuseOverLimit, type OnProof} from './attempts';
import {languageOf} from './languageOf';

const LIFETIME_MINUTES = 10;
const TRIES = 5;

/** Keyed, because a plain hash of six digits falls to a million guesses. */
function hashCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret)
    .update(`one-time code ${email} ${code}`)
    .digest();
}

function codeMail(to: string, language: Language, code: string): Mail {
  const t = translate(language);
  return composeMail({
    to,
    subject: t('accounts:code.subject'),
    paragraphs: [
      t('accounts:code.code', {code}),
      t('accounts:code.use', {minutes: LIFETIME_MINUTES}),
      t('accounts:code.ignore'),
    ],
  });
}

/** Replaces the address's live code. An address without an account costs the same work, and gets no mail. */
export async function requestCode(
  services: Services,
  email: string,
): Promise<void> {
  const {db, clock, jwtSecret} = services;
  const now = clock.now();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    hash: hashCode(jwtSecret, email, code),
    triesLeft: TRIES,
    expiresAt: secondsAfter(now, LIFETIME_MINUTES * 60),
  };

  await inTurn(db, email, async transaction => {
    await refuseOverLimit(transaction, 'codeRequest', email, now);
    await countAttempt(transaction, 'codeRequest', email, now);
    await transaction
      .insertInto('oneTimeCodes')
      .values({email, ...fresh})
      .onConflict(conflict => conflict.column('email').doUpdateSet(fresh))
      .execute();
    const language = await languageOf(transaction, email);
    await queueAccountMail(transaction, services, {
      kind: 'code',
      secretHash: fresh.hash,
      mail: codeMail(email, language ?? 'en', code),
      isWanted: Boolean(language),
    });
  });
}

/** Spends the address's live code and runs `onProof`, or throws `bad_code`. */
export function withCode<Result>(
  {db, clock, jwtSecret}: Services,
  {email, code}: {email: string; code: string},
  onProof: OnProof<Result>,
): Promise<Result> {
  const now = clock.now();
  const furthest = furthestEnd(now, LIFETIME_MINUTES * 60);
  return inTurn(db, email, async transaction => {
    await refuseOverLimit(transaction, 'wrongCode', email, now);
    const live = await transaction
      .updateTable('oneTimeCodes')
      .set(row => ({triesLeft: row('triesLeft', '-', 1)}))
      .where('email', '=', email)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', now.toISOString())
      .where('expiresAt', '<=', furthest.toISOString())
      .returning(query => [
        'hash',
        query
          .selectFrom('users')
          .select('id')
          .where('users.email', '=', email)
          .as('userId'),
      ])
      .executeTakeFirst();

    if (
      live?.userId &&
      timingSafeEqual(live.hash, hashCode(jwtSecret, email, code))
    ) {
      await transaction
        .deleteFrom('oneTimeCodes')
        .where('email', '=', email)
        .execute();
      return onProof(transaction, live.userId);
    }
    await countAttempt(transaction, 'wrongCode', email, now);
    return new ApiError(
      'bad_code',
      'That code is wrong or no longer works. Check it, or ask for a new one.',
      {fields: {code: 'incorrect'}},
    );
  });
}
