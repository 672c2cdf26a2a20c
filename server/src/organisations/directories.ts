import {LRUCache} from 'lru-cache';
import type {Db} from '../db/database';
import {readDirectory, type Directory} from './directory';

/**
 * This process's copies of the directories, so that scope and alerts cost no queries.
 * A reload takes a connection of its own: ask before opening a transaction, or a full pool waits on itself.
 */
export interface Directories {
  /** The copy in memory, which may be stale. */
  peek(orgId: string): Directory | undefined;
  /** The directory at a revision that the caller has read, or as it is now if it has changed since. */
  at(orgId: string, revision: string): Promise<Directory>;
  /** Asks the database for the revision first. */
  current(orgId: string): Promise<Directory>;
}

export function createDirectories(db: Db): Directories {
  const copies = new LRUCache<string, Directory>({
    max: 1000,
    ignoreFetchAbort: true,
    fetchMethod: orgId =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(transaction => readDirectory(transaction, orgId)),
  });

  function copyAt(orgId: string, revision: string): Directory | undefined {
    const copy = copies.get(orgId);
    return copy?.revision === revision ? copy : undefined;
  }

  async function reload(orgId: string, revision: string): Promise<Directory> {
    const read = () => copies.forceFetch(orgId, {forceRefresh: true});
    // Callers share a read, so the first may have begun before the revision was seen. The second cannot have.
    const first = await read();
    return first.revision === revision ? first : read();
  }

  async function current(orgId: string): Promise<Directory> {
    const {revision} = await db
      .selectFrom('organisations')
      .select('revision')
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
    return copyAt(orgId, revision) ?? reload(orgId, revision);
  }

  return {
    peek: orgId => copies.get(orgId),
    at: async (orgId, revision) => copyAt(orgId, revision) ?? current(orgId),
    current,
  };
}
