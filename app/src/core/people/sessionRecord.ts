import {meSchema, type Me} from '@crewline/domain';
import * as z from 'zod';
import {loose} from '../../api/http/loose';
import {pinSchema} from './pin';
import {clockReadingSchema} from './serverClock';

const issuedSchema = z.object({id: z.string(), serverUrl: z.string()});
/** Names a sign-in, and the only server that its tokens may go to. */
export type Issued = z.infer<typeof issuedSchema>;

const accountSchema = issuedSchema.extend({
  me: loose(meSchema),
  orgId: z.string().nullable(),
});
export type StoredAccount = z.infer<typeof accountSchema>;

const sharerSchema = accountSchema.extend({
  /** Null until one is chosen, and after too many wrong ones. Only a full sign-in then lets them in. */
  pin: pinSchema.nullable(),
  /** The server ended it. They stay listed, so that they learn of it. */
  expired: z.boolean(),
});
export type Sharer = z.infer<typeof sharerSchema>;

/** Who is signed in is one record, so each change of it is whole. */
export const recordSchema = z.object({
  v: z.literal(1),
  serverUrl: z.string().nullable(),
  /** The one person on a device that is not shared. */
  account: accountSchema.nullable(),
  /** Null unless the device is shared. */
  sharers: z.array(sharerSchema).nullable().default(null),
  /** The sharer who unlocked last, until they hand over. No tab may show anyone else. */
  unlockedId: z.string().nullable().default(null),
  /** Signed out here, while their outboxes finish. */
  leaving: z.array(accountSchema.extend({leftAtMs: z.number()})).default([]),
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
  sharers: null,
  unlockedId: null,
  leaving: [],
  expired: false,
  toRevoke: [],
  clock: null,
};

/** A person with one organisation is not asked to choose. */
export function withMe(
  {orgId}: Pick<StoredAccount, 'orgId'>,
  me: Me,
): Pick<StoredAccount, 'me' | 'orgId'> {
  const only = me.memberships.length === 1 ? me.memberships[0] : undefined;
  return {me, orgId: orgId ?? only?.orgId ?? null};
}

export function isSamePerson(
  one: Pick<StoredAccount, 'serverUrl' | 'me'>,
  other: Pick<StoredAccount, 'serverUrl' | 'me'>,
): boolean {
  return one.serverUrl === other.serverUrl && one.me.email === other.me.email;
}

export function accountsIn({
  account,
  sharers,
  leaving,
}: SessionRecord): (StoredAccount & {expired?: boolean; leftAtMs?: number})[] {
  return [...(account ? [account] : []), ...(sharers ?? []), ...leaving];
}

/** Does nothing once that sign-in has ended. */
export function withAccount(
  record: SessionRecord,
  id: string,
  edit: (account: StoredAccount) => Partial<StoredAccount>,
): SessionRecord {
  const edited = <Held extends StoredAccount>(held: Held): Held =>
    held.id === id ? {...held, ...edit(held)} : held;
  return {
    ...record,
    account: record.account && edited(record.account),
    sharers: record.sharers && record.sharers.map(edited),
  };
}

export function withSharer(
  record: SessionRecord,
  id: string,
  change: Pick<Sharer, 'pin'> & Partial<Sharer>,
): SessionRecord {
  const {sharers, unlockedId} = record;
  return {
    ...record,
    sharers:
      sharers &&
      sharers.map(one => (one.id === id ? {...one, ...change} : one)),
    // Left open with no PIN, they could be given one by whoever came next.
    unlockedId: unlockedId === id && !change.pin ? null : unlockedId,
  };
}

function without(record: SessionRecord, id: string): SessionRecord {
  const {account, sharers, unlockedId, leaving} = record;
  return {
    ...record,
    account: account?.id === id ? null : account,
    sharers: sharers && sharers.filter(one => one.id !== id),
    unlockedId: unlockedId === id ? null : unlockedId,
    leaving: leaving.filter(one => one.id !== id),
  };
}

/** The sign-in is over here, and its server is to be told. */
export function afterEnd(record: SessionRecord, id: string): SessionRecord {
  const ended = accountsIn(record)
    .filter(held => held.id === id && !held.expired)
    .map(held => issuedSchema.parse(held));
  return {...without(record, id), toRevoke: [...record.toRevoke, ...ended]};
}

export function afterExpiry(record: SessionRecord, id: string): SessionRecord {
  return {
    ...afterEnd(record, id),
    sharers: withSharer(record, id, {pin: null, expired: true}).sharers,
    expired: record.expired || record.account?.id === id,
  };
}

export function afterSignOut(
  record: SessionRecord,
  id: string | undefined,
  leftAtMs: number,
): SessionRecord {
  const held = accountsIn(record).find(one => one.id === id);
  if (!held) return record;
  const rest = without(record, held.id);
  if (held.expired) return rest;
  const {serverUrl, me, orgId} = held;
  const leaver = {id: held.id, serverUrl, me, orgId, leftAtMs};
  return {...rest, leaving: [...rest.leaving, leaver]};
}

/** The new sign-in takes over the outboxes of any earlier one of the same person. */
export function afterSignIn(
  record: SessionRecord,
  account: StoredAccount,
  nowMs: number,
): SessionRecord {
  const rest = accountsIn(record)
    .filter(held => isSamePerson(held, account))
    .reduce((so, {id}) => afterEnd(so, id), {
      ...record,
      serverUrl: account.serverUrl,
      expired: false,
    } as SessionRecord);
  if (!rest.sharers)
    return {...afterSignOut(rest, rest.account?.id, nowMs), account};
  const sharer = {...account, pin: null, expired: false};
  return {...rest, sharers: [...rest.sharers, sharer]};
}
