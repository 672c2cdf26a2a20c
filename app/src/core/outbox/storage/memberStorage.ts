import type {Api} from '../../../api/createApi';
import type {Runtime} from '../../../api/runtime';
import type {Device} from '../../../device/ports';
import {createCollection, type Collection} from '../../collection';
import {filesOf, itemSchema, type OutboxItem} from '../commands';
import type {RightOfWay} from '../sending/rightOfWay';
import {keptSchema, type Kept} from '../sent/kept';
import {draftSchema, type Draft} from './format';
import {fileIdsIn} from './imageIds';
import {prefixOf, type Owner} from './owners';

/** What every part of one member's outbox works with. */
export interface OutboxParts {
  device: Pick<
    Device,
    'storage' | 'instances' | 'files' | 'photos' | 'network'
  >;
  owner: Owner;
  api: Api;
  runtime: Runtime;
  /** The same one for every outbox of the device. */
  rightOfWay: RightOfWay;
  /** The corrected clock. */
  now(): number;
}

/** An owner's drafts, outbox items and sent reports, and the files that they share. */
export interface MemberStorage {
  /** Begins each of the owner's keys. */
  prefix: string;
  drafts: Collection<Draft>;
  items: Collection<OutboxItem>;
  /** Read last, so that no report waits for it. */
  sent: Collection<Kept>;
  /** Removes the files that no record holds, other than one that is about to go. */
  releaseFiles(
    fileIds: readonly string[],
    leavingItemId?: string,
  ): Promise<void>;
  /** The app can be ended between queueing an item and removing its draft. */
  dropLeftoverDraft(item: OutboxItem | undefined): Promise<void>;
}

export function filesOfDraft({form, inputs}: Draft): string[] {
  return fileIdsIn(form.fields, inputs);
}

export function createMemberStorage({
  device,
  owner,
}: OutboxParts): MemberStorage {
  const prefix = prefixOf(owner);
  const drafts = createCollection(device, `${prefix}draft/`, draftSchema);
  const items = createCollection(device, `${prefix}outbox/`, itemSchema);
  const sent = createCollection(device, `${prefix}sent/`, keptSchema);

  async function releaseFiles(
    fileIds: readonly string[],
    leavingItemId?: string,
  ): Promise<void> {
    // A record that has not been read may need any of them.
    const unread = [drafts, items].some(all => all.status.get() !== 'ready');
    if (unread || fileIds.length === 0) return;
    if (sent.status.get() === 'loading') await sent.load();
    const staying = items.all().filter(({id}) => id !== leavingItemId);
    const needed = [
      ...drafts.all().flatMap(filesOfDraft),
      ...staying.flatMap(filesOf),
      ...sent.all().flatMap(kept => kept.fileIds),
    ];
    const unneeded = fileIds.filter(id => !needed.includes(id));
    await Promise.allSettled(unneeded.map(id => device.files.remove(id)));
  }

  return {
    prefix,
    drafts,
    items,
    sent,
    releaseFiles,
    async dropLeftoverDraft(item) {
      if (!item || !('draftRevision' in item)) return;
      let held: string[] = [];
      await drafts.change(item.id, draft => {
        if (!draft || draft.revision !== item.draftRevision) return undefined;
        held = filesOfDraft(draft);
        return null;
      });
      // The pictures of hidden questions were the draft's alone.
      const inReport = filesOf(item);
      await releaseFiles(held.filter(id => !inReport.includes(id)));
    },
  };
}
