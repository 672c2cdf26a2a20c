import {createCipheriv, createDecipheriv, createHmac} from 'node:crypto';
import type {Priority} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../../db/database';
import {signalExpression, type Signal} from '../../db/signals';
import type {Mail} from '../../senders';
import type {Services} from '../../services';

export type AccountMailKind = 'invite' | 'code';

/** Behind serious alerts. Someone is waiting for a code, so it goes before invites. */
const PRIORITY: Record<AccountMailKind, Priority> = {
  code: 'medium',
  invite: 'low',
};
const QUEUED: Signal = {type: 'mailQueued'};
const TAG_BYTES = 16;

/** Each mail has a key of its own, so the nonce can be constant. */
function keyOf(secret: string, id: string): ['aes-256-gcm', Buffer, Buffer] {
  const key = createHmac('sha256', secret).update(`queued mail ${id}`).digest();
  return ['aes-256-gcm', key, Buffer.alloc(12)];
}

/** The mail holds a code, which a copy of the database must not give away. */
function seal(secret: string, id: string, mail: Mail): Buffer {
  const cipher = createCipheriv(...keyOf(secret, id));
  const sealed = [cipher.update(JSON.stringify(mail)), cipher.final()];
  return Buffer.concat([cipher.getAuthTag(), ...sealed]);
}

/** Null when the secret has changed since. */
export function unseal(
  secret: string,
  id: string,
  sealed: Buffer,
): Mail | null {
  const decipher = createDecipheriv(...keyOf(secret, id));
  decipher.setAuthTag(sealed.subarray(0, TAG_BYTES));
  const json = decipher.update(sealed.subarray(TAG_BYTES), undefined, 'utf8');
  try {
    return JSON.parse(json + decipher.final('utf8')) as Mail;
  } catch {
    return null;
  }
}

interface AccountMail {
  kind: AccountMailKind;
  /** The invite's or the code's own hash. */
  secretHash: Buffer;
  mail: Mail;
  /** False queues nothing, for the same work. */
  isWanted?: boolean;
}

export async function queueAccountMail(
  transaction: Db,
  {jwtSecret, clock}: Services,
  {kind, secretHash, mail, isWanted = true}: AccountMail,
): Promise<void> {
  const id = crypto.randomUUID();
  const now = clock.now();
  await sql`
    with queued as (
      insert into deliveries (id, kind, channel, priority, at, due_at, secret_hash, sealed_mail)
      select ${id}, ${kind}, 'email', ${PRIORITY[kind]}, ${now}, ${now}, ${secretHash}, ${seal(jwtSecret, id, mail)}
      where ${isWanted}
    )
    select ${signalExpression(JSON.stringify(QUEUED))}`.execute(transaction);
}

/** Whether the invite or code in a table named `delivery` can still be used. An address's newest code is worth sending for as long as its link works. */
export const SECRET_IS_LIVE = sql`case delivery.kind
  when 'invite' then exists (
    select from invites where code_hash = delivery.secret_hash and used_at is null and not ended
  )
  when 'code' then exists (
    select from sign_in_links link
    where short_hash = delivery.secret_hash and expires_at > delivery.tried_at
      and not exists (select from one_time_codes where email = link.email and hash <> link.short_hash)
  )
end`;

/** Whether the mail with this hash is still to go. With `untroubled`, not if an attempt has failed. */
export function isQueued(
  secretHash: RawBuilder<unknown>,
  untroubled = false,
): RawBuilder<boolean> {
  return sql`exists (
    select from deliveries where secret_hash = ${secretHash} and (cause is null or ${!untroubled})
  )`;
}

/** Takes mail that is done with out of the queue, and marks the invites that went. */
export async function finishAccountMail(
  db: Db,
  finished: {id: string; state: string}[],
): Promise<void> {
  if (finished.length === 0) return;
  const sentIds = finished
    .filter(({state}) => state === 'sent')
    .map(({id}) => id);
  await sql`
    with gone as (
      delete from deliveries where id = any(${finished.map(({id}) => id)}) returning id, secret_hash
    )
    update invites set emailed = true
    where code_hash = any(array(select secret_hash from gone where id = any(${sentIds})))`.execute(
    db,
  );
}
