import {isBlank, shownFields} from '@crewline/domain';
import {v5 as derivedId} from 'uuid';
import {commandOf, filesOf, isReport, type OutboxItem} from './commands';
import {TAKEN_BACK} from './commands/command';
import {findLost, smallCopyOf, withoutImages} from './storage/imageIds';
import type {MemberStorage, OutboxParts} from './storage/memberStorage';

/** What the owner can do about an item that needs attention. On any other item these do nothing. */
export interface Repairs {
  retry(id: string): Promise<void>;
  /** Leaves out the images in `attention.fileIds`. */
  sendWithoutImages(id: string): Promise<void>;
  /** Resolves with the id of the new draft. */
  reopenAsDraft(id: string): Promise<string | null>;
  /** Takes a damaged entry too. */
  discard(id: string): Promise<void>;
  /** Discards it even if it needs no attention: for a former member, whose items cannot go. */
  abandon(id: string): Promise<void>;
}

function withoutUnsendable(item: OutboxItem): OutboxItem {
  return commandOf(item).without?.(item, item.attention?.fileIds ?? []) ?? item;
}

/** The server would refuse a report whose required photo or signature is left out. */
export function canGoWithoutImages(item: OutboxItem): boolean {
  const fileIds = item.attention?.fileIds ?? [];
  if (!isReport(item)) return fileIds.length > 0;
  const {form, answers} = item;
  const rest = withoutImages(form.fields, answers, fileIds);
  return (
    fileIds.length > 0 &&
    shownFields(form.fields, rest).every(
      ({key, required}) => !required || !isBlank(rest[key]),
    )
  );
}

/** Such a report is reopened unasked, so doing that again after a crash must not make a second draft. */
function draftIdOfTakenBack(id: string): string {
  return derivedId(id, derivedId.URL);
}

export function createRepairs(
  {device: {files, instances}, runtime, now}: OutboxParts,
  {prefix, items, drafts, releaseFiles, dropLeftoverDraft}: MemberStorage,
): Repairs {
  /** Null removes the item. Files that it no longer needs go after it. */
  async function replace(
    id: string,
    edit: (item: OutboxItem) => OutboxItem | null,
  ): Promise<void> {
    let held: string[] = [];
    await items.change(id, item => {
      if (!item?.attention) return undefined;
      held = filesOf(item);
      const next = edit(item);
      return next && {...next, attention: null};
    });
    await releaseFiles(held);
  }

  async function reopen(id: string): Promise<string | null> {
    const item = await items.read(id);
    if (!isReport(item) || !item.attention) return null;
    const {form, unitId, answers, createdAt, attention} = item;
    const lost = await findLost(files, filesOf(item));
    const isLost =
      attention.code === 'invalid_values' &&
      'templateVersion' in attention.fields;
    const draftId =
      attention.code === TAKEN_BACK ? draftIdOfTakenBack(id) : runtime.newId();
    await drafts.change(
      draftId,
      begun =>
        begun ?? {
          v: 1,
          id: draftId,
          form: isLost ? {...form, isLost} : form,
          unitId,
          inputs: withoutImages(form.fields, answers, [
            ...lost.filter(fileId => lost.includes(smallCopyOf(fileId))),
            ...attention.fileIds,
          ]),
          revision: 1,
          createdAt,
          updatedAt: new Date(now()).toISOString(),
        },
    );
    await dropLeftoverDraft(item);
    await replace(id, () => null);
    return draftId;
  }

  return {
    retry: id => replace(id, item => item),
    sendWithoutImages: id => replace(id, withoutUnsendable),
    reopenAsDraft: id =>
      instances.exclusive(`${prefix}reopening/${id}`, () => reopen(id)),
    async abandon(id) {
      const item = await items.read(id);
      await items.change(id, () => null);
      if (item) await releaseFiles(filesOf(item));
    },
    async discard(id) {
      if (await items.read(id)) await replace(id, () => null);
      else await items.change(id, () => null);
    },
  };
}
