import type {RecordEvent, RecordPlace} from '@crewline/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Push} from '../senders';
import type {Db} from './database';

export const SIGNAL_CHANNEL = 'crewline';

/** What server processes tell each other through NOTIFY. A payload must stay under 8,000 bytes. */
export type Signal =
  | ({
      type: 'record';
      event: RecordEvent;
      orgId: string;
      submissionId: string;
      /** Set when the change made new deliveries: senders wake, and these members get `alert.delivered`. */
      alerted?: {
        occasion: number;
        /** Null when too many to carry: read them from the occasion. */
        memberIds: string[] | null;
      };
    } & RecordPlace)
  | ({
      type: 'task';
      orgId: string;
      taskId: string;
      /** Who has it, and who had it until this change. */
      ownerIds: string[];
    } & RecordPlace)
  | {type: 'organisation'; orgId: string; revision: string}
  | {type: 'mailQueued'}
  | {type: 'sessionsEnded'; userId: string}
  | ({type: 'push'} & Push)
  /** A device confirmed a push that is not a stored delivery: an admin's test message. */
  | {type: 'pushConfirmed'; userId: string; deliveryId: string};

/** As an expression, for a statement that signals without a round trip of its own. */
export function signalExpression(
  json: string | RawBuilder<unknown>,
): RawBuilder<void> {
  return sql`pg_notify(${sql.lit(SIGNAL_CHANNEL)}, ${json})`;
}

/** Inside a transaction, the signal goes out when it commits. */
export async function sendSignal(db: Db, signal: Signal): Promise<void> {
  await sql`select ${signalExpression(JSON.stringify(signal))}`.execute(db);
}

export async function sendSignals(
  db: Db,
  signals: readonly Signal[],
): Promise<void> {
  const payloads = signals.map(signal => JSON.stringify(signal));
  await sql`
    select ${signalExpression(sql`payload`)}
    from unnest(${payloads}::text[]) payload`.execute(db);
}
