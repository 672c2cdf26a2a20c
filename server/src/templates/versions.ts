import type {TemplateContent} from '@crewline/domain';
import {LRUCache} from 'lru-cache';
import type {Db} from '../db/database';
import type {Directories} from '../organisations/directories';

export interface VersionKey {
  orgId: string;
  templateId: string;
  templateVersion: number;
}

export interface TemplateVersions {
  /** Any version that was ever published. They never change, so they are kept in memory. */
  find(key: VersionKey): Promise<TemplateContent | undefined>;
}

export function createTemplateVersions(
  db: Db,
  directories: Directories,
): TemplateVersions {
  const cache = new LRUCache<string, TemplateContent, VersionKey>({
    max: 2000,
    ignoreFetchAbort: true,
    fetchMethod: async (_name, _stale, {context: key}) => {
      const row = await db
        .selectFrom('templateVersions')
        .innerJoin('templates', 'templates.id', 'templateId')
        .select('content')
        .where('orgId', '=', key.orgId)
        .where('templateId', '=', key.templateId)
        .where('templateVersions.version', '=', key.templateVersion)
        .executeTakeFirst();
      return row?.content;
    },
  });
  return {
    find(key) {
      // After a failover or a restore, a lost version's number is given out again, under another revision.
      const revision = directories.peek(key.orgId)?.revision;
      const name = [key.orgId, revision, key.templateId, key.templateVersion];
      return cache.fetch(name.join(), {context: key});
    },
  };
}
