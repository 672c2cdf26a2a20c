import {meSchema, type Me} from '@crewline/domain';
import * as z from 'zod';
import {loose} from '../../api/http/loose';
import {clockReadingSchema} from './serverClock';

const issuedSchema = z.object({id: z.string(), serverUrl: z.string()});
/** Names a sign-in, and the only server that its tokens may go to. */
export type Issued = z.infer<typeof issuedSchema>;

const accountSchema = issuedSchema.extend({
  me: loose(meSchema),
  orgId: z.string().nullable(),
});
export type StoredAccount = z.infer<typeof accountSchema>;

/** Who is signed in is one record, so each change of it is whole. */
export const recordSchema = z.object({
  v: z.literal(1),
  serverUrl: z.string().nullable(),
  account: accountSchema.nullable(),
  expired: z.boolean(),
  /** Ended here, and not yet on their server. */
  toRevoke: z.array(issuedSchema),
  clock: clockReadingSchema.nullable(),
});
export type SessionRecord = z.infer<typeof recordSchema>;

export const BLANK: SessionRecord = {
  v: 1,
  serverUrl: null,
  account: null,
  expired: false,
  toRevoke: [],
  clock: null,
};

/** A person with one organisation is not asked to choose. */
export function withMe(
  account: Omit<StoredAccount, 'me'>,
  me: Me,
): StoredAccount {
  const only = me.memberships.length === 1 ? me.memberships[0] : undefined;
  return {...account, me, orgId: account.orgId ?? only?.orgId ?? null};
}

export function withoutAccount(record: SessionRecord): SessionRecord {
  const ended = record.account ? [issuedSchema.parse(record.account)] : [];
  return {
    ...record,
    account: null,
    expired: false,
    toRevoke: [...record.toRevoke, ...ended],
  };
}
