import {ignore} from '../../../api/store';
import type {Device} from '../../../device/ports';
import {
  draftSchema,
  itemSchema,
  type Draft,
  type OutboxItem,
  type QueuedReport,
} from './format';
import {imagesIn} from './imageIds';
import {createCollection, type Collection} from './collection';

/** One member of one organisation on one server. */
export interface Owner {
  serverUrl: string;
  orgId: string;
  memberId: string;
}

/** An owner's drafts and outbox items, and the files that they share. */
export interface MemberStorage {
  /** Begins each of the owner's keys. */
  prefix: string;
  drafts: Collection<Draft>;
  items: Collection<OutboxItem>;
  /** Removes the files that no record holds, other than one that is about to go. */
  releaseFiles(
    fileIds: readonly string[],
    leavingItemId?: string,
  ): Promise<void>;
  /** The app can be ended between queueing a report and removing its draft. */
  dropLeftoverDraft(report: QueuedReport): Promise<void>;
}

export function filesOfDraft({form, inputs}: Draft): string[] {
  return imagesIn(form.fields, inputs).map(image => image.fileId);
}

export function filesOfItem(item: OutboxItem): string[] {
  if (item.kind !== 'report') return [];
  return imagesIn(item.form.fields, item.answers).map(image => image.fileId);
}

export function createMemberStorage(
  {storage, instances, files}: Pick<Device, 'storage' | 'instances' | 'files'>,
  {serverUrl, orgId, memberId}: Owner,
): MemberStorage {
  const prefix = `member/${encodeURIComponent(serverUrl)}/${orgId}/${memberId}/`;
  const drafts = createCollection({
    storage,
    instances,
    prefix: `${prefix}draft/`,
    schema: draftSchema,
    filesOf: filesOfDraft,
  });
  const items = createCollection({
    storage,
    instances,
    prefix: `${prefix}outbox/`,
    schema: itemSchema,
    filesOf: filesOfItem,
  });

  return {
    prefix,
    drafts,
    items,
    async releaseFiles(fileIds, leavingItemId) {
      // A record that has not been read may need any of them.
      if ([drafts, items].some(({status}) => status.get() !== 'ready')) return;
      const unneeded = fileIds.filter(
        fileId =>
          drafts.holdersOf(fileId).length === 0 &&
          items.holdersOf(fileId).every(id => id === leavingItemId),
      );
      await Promise.all(unneeded.map(id => files.remove(id).catch(ignore)));
    },
    async dropLeftoverDraft({id, draftRevision}) {
      await drafts.change(id, draft =>
        draft?.revision === draftRevision ? null : undefined,
      );
    },
  };
}
