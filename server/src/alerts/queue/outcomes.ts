import {
  isFailure,
  type FailureCause,
  type StoredDeliveryState,
} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import {secondsAfter} from '../../clock';
import type {Db} from '../../db/database';
import {CHANNEL_TABLE} from '../channels/channels';
import type {SendFailure} from '../channels/sendFailure';
import {wakeTimers} from '../chase/timers';
import {finishAccountMail} from './accountMail';
import type {Claim} from './claim';
import {secondsToRetry} from './retries';

/** With no receipt by then, the device is taken to be away. */
const PUSH_RECEIPT_SECONDS = 3;

/** What an attempt leaves in its delivery's row. Whatever is absent is cleared. */
interface Result {
  state: StoredDeliveryState;
  cause?: FailureCause;
  lastError?: string;
  mayPass?: boolean;
  dueAt?: Date;
  offeredAt?: Date;
  sentAt?: Date;
  /** It was put off, and that is not one of its attempts. */
  isPutOff?: boolean;
  /** It may have left, so it counts against the member's allowance of texts. */
  mayHaveLeft?: boolean;
}

export type Outcome = Result & {
  claim: Claim;
  /** What its other times count from, so that it shows when a fast clock set them. */
  triedAt: Date;
};

export function resultOf(
  claim: Claim,
  failure: SendFailure | null,
  now: Date,
): Result {
  const awaitReceipt = (seconds: number): Result => ({
    state: 'pending',
    offeredAt: now,
    dueAt: secondsAfter(now, seconds),
    mayHaveLeft: true,
  });
  if (!failure) {
    return claim.channel === 'push'
      ? awaitReceipt(PUSH_RECEIPT_SECONDS)
      : {state: 'sent', sentAt: now, mayHaveLeft: true};
  }

  const {reason: cause, message: lastError, mayPass} = failure;
  if (!isFailure(cause)) return {state: 'skipped', cause};
  const fault = {cause, lastError, mayPass, mayHaveLeft: cause === 'timed_out'};
  if (cause === 'no_carrier')
    return {...fault, ...awaitReceipt(CHANNEL_TABLE.sms.receiptSeconds)};
  const wait = secondsToRetry(failure, claim);
  return wait
    ? {...fault, state: 'pending', dueAt: secondsAfter(now, wait)}
    : {...fault, state: 'failed'};
}

/**
 * Runs an update of deliveries that returns whole rows, with what follows from it: their records are
 * looked at again, and a success takes the same person's other failures off the admins' list.
 */
export async function changeDeliveries(
  db: Db,
  update: RawBuilder<unknown>,
  now: Date,
): Promise<{submissionId: string}[]> {
  // An arrival that goes at the first attempt is what its timer already counted on.
  // Nor does an absent device change the plan for someone whom another channel has reached.
  const unforeseen = sql`submission_id = any(array(
    select submission_id from changed
    where case when cause = 'device_away' then not exists (
      select from deliveries other
      where (other.submission_id, other.occasion, other.member_id) = (changed.submission_id, changed.occasion, changed.member_id)
        and other.state in ('sent', 'read')
    ) else cause is not null or attempts > 1 or kind <> 'arrival' end
  ))`;
  const {rows} = await sql<{submissionId: string}>`
    with changed as (${update} returning deliveries.*),
    woken as (${wakeTimers(unforeseen, now)}),
    mended as (
      update deliveries set dismissed = true
      where id = any(array(
        select other.id from changed join deliveries other using (submission_id, member_id, channel)
        where changed.state = 'sent' and other.state = 'failed'
      ))
    )
    select distinct submission_id from changed where submission_id is not null`.execute(
    db,
  );
  return rows;
}

/** A sender whose delivery was called off or passed to another can still report a success, and nothing else. */
export async function recordOutcomes(
  db: Db,
  outcomes: Outcome[],
  now: Date,
): Promise<{submissionId: string}[]> {
  const rows = outcomes.map(
    ({claim: {id, attempts, sealedMail}, ...result}) => ({
      ...result,
      id,
      attempts,
      isFinishedMail: sealedMail !== null && result.state !== 'pending',
    }),
  );
  await finishAccountMail(
    db,
    rows.filter(row => row.isFinishedMail),
  );
  const update = sql`
    update deliveries
    set state = outcome.state, cause = outcome.cause, last_error = "lastError", may_pass = "mayPass" is true,
      due_at = "dueAt", offered_at = "offeredAt", sent_at = "sentAt", tried_at = "triedAt",
      attempts = deliveries.attempts - ("isPutOff" is true)::integer,
      held = "isPutOff" is true and channel = 'sms',
      allowance = case when "mayHaveLeft" then allowance end
    from json_to_recordset(${JSON.stringify(rows)}) as outcome (
      id uuid, attempts integer, state text, cause text, "lastError" text, "mayPass" boolean, "triedAt" timestamptz,
      "dueAt" timestamptz, "offeredAt" timestamptz, "sentAt" timestamptz, "isPutOff" boolean, "mayHaveLeft" boolean
    )
    where deliveries.id = any(${rows.map(({id}) => id)}) and deliveries.id = outcome.id
      and case when outcome.state = 'sent' then deliveries.state in ('pending', 'skipped')
        else deliveries.state = 'pending' and deliveries.attempts = outcome.attempts end`;
  return changeDeliveries(db, update, now);
}
