import type {DeliveryState, FailureCause} from '@crewline/domain';
import {sql} from 'kysely';
import {secondsAfter} from '../../clock';
import type {Db} from '../../db/database';
import type {Services} from '../../services';
import {handOver} from '../channels/handOver';
import {SendFailure} from '../channels/sendFailure';
import {writeAlert} from '../messages';
import type {Claim} from './claim';
import {PUSH_RECEIPT_SECONDS, RETRIED_CAUSES, RETRY_SECONDS} from './policy';

/** What an attempt leaves in its delivery's row. Whatever is absent is cleared. */
export interface Outcome {
  id: string;
  submissionId: string;
  attempts: number;
  state: DeliveryState;
  cause?: FailureCause;
  lastError?: string;
  dueAt?: Date;
  offeredAt?: Date;
  sentAt?: Date;
}

function outcomeOf(
  {id, submissionId, attempts, channel}: Claim,
  failure: SendFailure | null,
  now: Date,
): Outcome {
  const tried = {id, submissionId, attempts};
  if (!failure && channel !== 'push')
    return {...tried, state: 'sent', sentAt: now};
  if (!failure) {
    const dueAt = secondsAfter(now, PUSH_RECEIPT_SECONDS);
    return {...tried, state: 'pending', offeredAt: now, dueAt};
  }

  const failed = {...tried, cause: failure.reason, lastError: failure.message};
  const wait = RETRY_SECONDS[attempts - 1];
  return wait && RETRIED_CAUSES.includes(failure.reason)
    ? {...failed, state: 'pending', dueAt: secondsAfter(now, wait)}
    : {...failed, state: 'failed', dueAt: now};
}

export async function attempt(
  services: Services,
  claim: Claim,
): Promise<Outcome> {
  const failure = claim.exhausted
    ? new SendFailure(
        'timed_out',
        'The server stopped during the last attempt.',
      )
    : await handOver(services, claim, await writeAlert(services, claim));
  if (failure && RETRIED_CAUSES.includes(failure.reason)) {
    const {id: deliveryId, channel, attempts} = claim;
    services.log.warn({deliveryId, channel, attempts}, failure.message);
  }
  return outcomeOf(claim, failure, services.clock.now());
}

/** A sender whose lease has passed to another can still report a success, and nothing else. */
export async function recordOutcomes(
  db: Db,
  outcomes: Outcome[],
): Promise<void> {
  await sql`
    update deliveries
    set state = outcome.state, cause = outcome.cause, last_error = "lastError",
      due_at = "dueAt", offered_at = "offeredAt", sent_at = "sentAt"
    from json_to_recordset(${JSON.stringify(outcomes)}) as outcome (
      id uuid, attempts integer, state text, cause text, "lastError" text,
      "dueAt" timestamptz, "offeredAt" timestamptz, "sentAt" timestamptz
    )
    where deliveries.id = any(${outcomes.map(({id}) => id)}) and deliveries.id = outcome.id
      and deliveries.state = 'pending'
      and (deliveries.attempts = outcome.attempts or outcome.state = 'sent')`.execute(
    db,
  );
}
