import {meSchema, type Me} from '@crewline/domain';
import * as z from 'zod';
import type {Device, Unsubscribe} from '../../device/ports';
import {loose} from '../../api/http/loose';
import {parseJson, sameJson} from '../../api/json';
import {ignore} from '../../api/store';
import {clockReadingSchema} from './serverClock';

const KEY = 'session';

const issuedSchema = z.object({id: z.string(), serverUrl: z.string()});
/** Names a sign-in, and the only server that its tokens may go to. */
export type Issued = z.infer<typeof issuedSchema>;

const accountSchema = issuedSchema.extend({
  me: loose(meSchema),
  orgId: z.string().nullable(),
});
export type StoredAccount = z.infer<typeof accountSchema>;

const recordSchema = z.object({
  v: z.literal(1),
  serverUrl: z.string().nullable(),
  account: accountSchema.nullable(),
  expired: z.boolean(),
  /** Ended here, and not yet on their server. */
  toRevoke: z.array(issuedSchema),
  clock: clockReadingSchema.nullable(),
});
export type SessionRecord = z.infer<typeof recordSchema>;

const BLANK: SessionRecord = {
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

export interface SessionStorage {
  read(): Promise<void>;
  change(edit: (record: SessionRecord) => SessionRecord): Promise<void>;
  followOthers(): Unsubscribe;
}

/** Who is signed in is one record, so each change of it is whole. Every tab sees each one. */
export function createSessionStorage(
  {storage, instances}: Pick<Device, 'storage' | 'instances'>,
  onRecord: (record: SessionRecord) => void,
): SessionStorage {
  const change: SessionStorage['change'] = edit =>
    instances.exclusive(KEY, async () => {
      const text = await storage.get(KEY);
      const stored = parseJson(recordSchema, text ?? '') ?? BLANK;
      const next = edit(stored);
      if (!sameJson(next, stored)) {
        await storage.set(KEY, JSON.stringify(next));
        instances.announce(KEY);
      }
      onRecord(next);
    });
  const read = (): Promise<void> => change(record => record);

  return {
    read,
    change,
    followOthers: () =>
      instances.onAnnounce(message => {
        if (message === KEY) read().catch(ignore);
      }),
  };
}
