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
  /** A copy at least as new as a revision that the caller has read. */
  atLeast(orgId: string, revision: number): Promise<Directory>;
  /** Asks the database for the revision first. */
  current(orgId: string): Promise<Directory>;
}

export function createDirectories(db: Db): Directories {
  const copies = new LRUCache<string, Directory>({
    max: 1000,
    ignoreFetchAbort: true,
    fetchMethod: (orgId, older) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(transaction => readDirectory(transaction, orgId, older)),
  });

  async function atLeast(orgId: string, revision: number): Promise<Directory> {
    let copy = copies.get(orgId);
    // A reload that was already under way may have begun before this revision.
    while (!copy || copy.revision < revision) {
      copy = await copies.forceFetch(orgId, {forceRefresh: true});
    }
    return copy;
  }

  return {
    peek: orgId => copies.get(orgId),
    atLeast,
    async current(orgId) {
      const {revision} = await db
        .selectFrom('organisations')
        .select('revision')
        .where('id', '=', orgId)
        .executeTakeFirstOrThrow();
      return atLeast(orgId, revision);
    },
  };
}
