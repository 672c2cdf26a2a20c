import {parseJson} from '../../../api/json';
import {ignore} from '../../../api/store';
import type {Device, KeyValueStore, Unsubscribe} from '../../../device/ports';
import {isReport, itemSchema} from '../commands';

interface Person {
  serverUrl: string;
  email: string;
}

export interface Owner extends Person {
  orgId: string;
  memberId: string;
}

/** Begins each of the owner's keys. */
export function prefixOf({serverUrl, orgId, memberId}: Owner): string {
  return `member/${encodeURIComponent(serverUrl)}/${orgId}/${memberId}/`;
}

/** Followed by an organisation's id, it is the key of the prefix that this person last had there. */
function claimsOf({serverUrl, email}: Person): string {
  return `owner/${encodeURIComponent(serverUrl)}/${encodeURIComponent(email)}/`;
}

async function entriesUnder(
  storage: KeyValueStore,
  ...prefixes: string[]
): Promise<{key: string; text: string}[]> {
  const keys = (await storage.keys()).filter(key =>
    prefixes.some(prefix => key.startsWith(prefix)),
  );
  const texts = await Promise.all(keys.map(key => storage.get(key)));
  return keys.flatMap((key, at) => (texts[at] ? {key, text: texts[at]} : []));
}

/** Ties a member's records to their person, who may come back as another member. */
interface Claim {
  /**
   * Someone who joined after a restored server's dump is invited again, as a new member. This gives
   * them what they had stored as the old one. If it is cut short, the next start finishes it.
   */
  make(): Promise<void>;
  putBackIfErased(): Unsubscribe;
  drop(): Promise<void>;
}

export function createClaim(
  {storage, instances}: Pick<Device, 'storage' | 'instances'>,
  owner: Owner,
): Claim {
  const claim = claimsOf(owner) + owner.orgId;
  const prefix = prefixOf(owner);

  async function make(): Promise<void> {
    const earlier = await storage.get(claim);
    if (earlier === prefix) return;
    if (earlier) {
      for (const {key, text} of await entriesUnder(storage, earlier)) {
        await storage.set(prefix + key.slice(earlier.length), text);
        await storage.remove(key);
      }
    }
    await storage.set(claim, prefix);
  }

  return {
    make: () => instances.exclusive(claim, make),
    putBackIfErased: () =>
      storage.putBackIfErased?.(() => [[claim, prefix]]) ?? ignore,
    drop: () => storage.remove(claim),
  };
}

/** For someone whose outboxes are not running, because their sign-in has ended. */
export async function countUnsentReports(
  storage: KeyValueStore,
  person: Person,
): Promise<number> {
  const claims = await entriesUnder(storage, claimsOf(person));
  const outboxes = claims.map(({text: prefix}) => `${prefix}outbox/`);
  const items = await entriesUnder(storage, ...outboxes);
  return items.filter(({text}) => isReport(parseJson(itemSchema, text))).length;
}
